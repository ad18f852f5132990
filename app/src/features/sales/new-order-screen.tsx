import { positiveQuantity } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { itemFields, type Item } from '@erp/domain/inventory/items';
import { partyLabels } from '@erp/domain/parties/entities';
import { priceOrder } from '@erp/domain/sales/pricing';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useMember } from '../../data/use-client';
import { DecimalField } from '../../kit/fields';
import { FormScreen } from '../../kit/form-screen';
import { PickField } from '../../kit/pick-field';
import { Picker } from '../../kit/picker';
import type { PropsOf } from '../../kit/routes';
import { useCommandForm } from '../../kit/use-command-form';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { words } from '../../ui/language';
import { itemSource, stockWords } from '../inventory/labels';
import { partySource } from '../parties/party-kinds';
import { salesWords } from './labels';
import { OrderTotals } from './order-totals';
import { salesRoutes as routes } from './routes';

const submit = msg('Gửi đơn hàng', 'Submit order');

export default function NewOrderScreen({ customerId }: PropsOf<typeof routes.newOrder>) {
  const go = useGo();
  const format = useFormat();
  const seesPrices = useMember().sees(itemFields.price);
  const [items, setItems] = useState<Record<string, Item>>({});
  const [customerName, setCustomerName] = useState('');
  const [isPicking, setPicking] = useState(false);
  const form = useCommandForm('orders/submit', {
    initial: { customerId, lines: [] },
    summary: () => customerName,
    onDone: ({ result }) => go.replace(result ? routes.order({ id: result.id }) : routes.orders()),
  });
  const lines = useFieldArray({ control: form.control, name: 'lines' });
  const priced = form.watch('lines').map(({ itemId, qty }) => ({
    qty: positiveQuantity.safeParse(qty).data ?? '0',
    unitPrice: items[itemId]?.price ?? 0,
    vatRate: items[itemId]?.vatRate ?? null,
  }));

  function add(item: Item) {
    setItems({ ...items, [item.id]: item });
    lines.append({ itemId: item.id, qty: '1' });
  }

  return (
    <FormScreen form={form} title={salesWords.newOrder} action={submit}>
      <Group padded>
        <PickField
          form={form}
          name="customerId"
          label={partyLabels.customer}
          source={partySource('customer')}
          onPick={({ name }) => setCustomerName(name)}
        />
      </Group>
      {lines.fields.map(({ id, itemId }, index) => (
        <Group
          key={id}
          padded
          title={items[itemId]?.name ?? ''}
          action={{ label: words.remove, onPress: () => lines.remove(index) }}
        >
          <DecimalField
            form={form}
            name={`lines.${index}.qty`}
            label={words.quantity}
            unit={items[itemId]?.unit}
            hint={format.money(items[itemId]?.price)}
          />
        </Group>
      ))}
      <Button icon={Plus} label={stockWords.addItem} onPress={() => setPicking(true)} />
      {seesPrices && priced.length > 0 && <OrderTotals totals={priceOrder(priced, undefined, format.today)} />}
      {isPicking && (
        <Picker title={stockWords.items} source={itemSource} onPick={add} onClose={() => setPicking(false)} />
      )}
    </FormScreen>
  );
}
