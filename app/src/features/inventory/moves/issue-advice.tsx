import { manages } from '@erp/domain/core/access';
import { positiveQuantity } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { lotsNamedBy, type DraftLine } from '@erp/domain/inventory/draft-lines';
import { inIssueOrder, inOneWarehouse, isExpired, nameOfLot, takeFrom } from '@erp/domain/inventory/lots';
import type { StockLot } from '@erp/domain/inventory/stock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMember } from '../../../data/use-client';
import { TextField } from '../../../kit/fields';
import { useFormat } from '../../../kit/use-format';
import { Banner } from '../../../ui/banner';
import { Icon } from '../../../ui/icon';
import { joined } from '../../../ui/language';
import { Inline, Stack } from '../../../ui/layout';
import { Txt } from '../../../ui/txt';
import { lotText } from '../lot-texts';
import type { LineProps } from './line-form';

const m = {
  askManager: msg(
    'Lô này đã hết hạn. Chỉ quản lý kho mới được xuất.',
    'This lot has expired. Only an inventory manager may issue it.',
  ),
  reason: msg('Lý do xuất hàng hết hạn', 'Reason for issuing expired stock'),
};

/** Until a quantity is typed, the least that there can be finds the first lot. */
const LEAST = '0.000001';

/** Says which lots an issue will take, and asks for a reason when one of them has expired. */
export function IssueAdvice({
  form,
  item,
  lots,
  firstWarehouseId,
}: LineProps & { lots: StockLot[]; firstWarehouseId?: string }) {
  const format = useFormat();
  const mayOverride = useMember().may(manages('inventory'));
  const line: DraftLine = form.watch();
  const qty = positiveQuantity.safeParse(line.qty).data;
  const sources = inOneWarehouse(lotsNamedBy(line, lots), qty ?? LEAST, format.today, firstWarehouseId);
  const picks = takeFrom(inIssueOrder(sources, format.today), qty ?? LEAST);
  if (!picks.length) return null;
  const takesExpired = picks.some(({ lot }) => isExpired(lot, format.today));
  return (
    <>
      <Stack gap={1}>
        {picks.map(({ lot, qty: taken }) => (
          <Inline key={lot.id}>
            <Icon glyph={MapPin} size={16} />
            <Txt kind="detail" color={isExpired(lot, format.today) ? 'bad' : 'quiet'} style={{ flex: 1 }}>
              {joined(lot.locationCode, nameOfLot(lot) ? lotText(lot) : lot.warehouseName)}
            </Txt>
            <Txt kind="label" align="right">
              {format.quantity(qty ? taken : lot.qty, item.unit)}
            </Txt>
          </Inline>
        ))}
      </Stack>
      {takesExpired &&
        (mayOverride ? (
          <TextField form={form} name="overrideReason" label={m.reason} />
        ) : (
          <Banner tone="warning" label={m.askManager} />
        ))}
    </>
  );
}
