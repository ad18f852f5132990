import { manages } from '@erp/domain/core/access';
import { quantity } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import type { Item } from '@erp/domain/inventory/items';
import { orderWords, type OrderInput } from '@erp/domain/sales/orders';
import Big from 'big.js';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { DecimalField, MoneyField } from '../../../kit/fields';
import type { Form } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import { Badge } from '../../../ui/badge';
import { IconButton } from '../../../ui/button';
import { joined, words } from '../../../ui/language';
import { Inline, Stack } from '../../../ui/layout';
import { Row } from '../../../ui/row';
import { space } from '../../../ui/theme';
import { stockWords } from '../../inventory/labels';

export const availableText = msg('Còn {qty}', '{qty} available');

const m = {
  short: msg('Không đủ hàng, có thể phải giao sau', 'Not enough in stock: it may come later'),
  fewer: msg('Bớt 1', 'One fewer'),
  more: msg('Thêm 1', 'One more'),
  price: msg('Sửa đơn giá', 'Change price'),
};

export function addToLine(form: Form<OrderInput>, index: number, qty: Big.BigSource): void {
  const sum = Big(quantity.safeParse(form.getValues(`lines.${index}.qty`)).data ?? 0).plus(qty);
  if (sum.gt(0)) form.setValue(`lines.${index}.qty`, sum.toFixed(), { shouldDirty: true });
}

interface Props {
  form: Form<OrderInput>;
  index: number;
  itemId: string;
  item?: Item;
  amount?: number;
  /** Hands up the item as it is now, so that the totals follow its price. */
  onItem(item: Item): void;
  onRemove(): void;
}

export function OrderLine({ form, index, itemId, item, amount, onItem, onRemove }: Props) {
  const format = useFormat();
  const { may } = useMember();
  const { data: live, error } = useRead('items/get', { id: itemId });
  useEffect(() => live && onItem(live), [live, onItem]);

  const [isPricing, setPricing] = useState(typeof form.getValues(`lines.${index}.unitPrice`) === 'number');
  const qty = quantity.safeParse(form.watch(`lines.${index}.qty`)).data ?? 0;
  return (
    <Stack>
      <Row
        title={item?.name ?? error?.message ?? '…'}
        detail={
          item && joined(format.money(item.price), availableText({ qty: format.quantity(item.available, item.unit) }))
        }
        figure={format.money(amount)}
        status={item?.archived && { tone: 'bad', label: stockWords.archived }}
      />
      <Stack gap={2} style={{ paddingHorizontal: space(4), paddingBottom: space(3), marginTop: -space(1) }}>
        <Inline gap={0} style={{ alignItems: 'flex-start', marginRight: -space(3) }}>
          <Stack grow>
            <DecimalField
              form={form}
              name={`lines.${index}.qty`}
              label={words.quantity}
              unit={item?.unit}
              onSubmit={undefined}
            />
          </Stack>
          <Inline gap={0} style={{ marginTop: space(6) }}>
            <IconButton label={m.fewer} icon={Minus} onPress={() => addToLine(form, index, -1)} />
            <IconButton label={m.more} icon={Plus} onPress={() => addToLine(form, index, 1)} />
            {may(manages('sales')) && amount !== undefined && !isPricing && (
              <IconButton label={m.price} icon={Pencil} onPress={() => setPricing(true)} />
            )}
            <IconButton label={words.remove} icon={Trash2} kind="danger" onPress={onRemove} />
          </Inline>
        </Inline>
        {isPricing && (
          <MoneyField
            form={form}
            name={`lines.${index}.unitPrice`}
            label={orderWords.unitPrice}
            placeholder={format.money(item?.price)}
            onSubmit={undefined}
          />
        )}
        {item && Big(qty).gt(item.available) && <Badge tone="warning" label={m.short} />}
      </Stack>
    </Stack>
  );
}
