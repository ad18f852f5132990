import type { RowOf } from '@erp/domain/contract';
import { itemFields } from '@erp/domain/inventory/items';
import { lotLabel, nameOfLot } from '@erp/domain/inventory/lots';
import { locationLabel } from '@erp/domain/inventory/stock';
import { useFormat } from '../../../kit/use-format';
import type { ColumnList } from '../../../ui/columns';
import { words } from '../../../ui/language';
import { stockWords } from '../labels';
import { expiryStatus } from '../lot-texts';

export function useLotColumns({ showsLocation = true } = {}): ColumnList<RowOf<'stock/expiring'>> {
  const format = useFormat();
  return [
    { as: 'title', label: itemFields.name.label, value: (lot) => lot.itemName },
    { as: 'text', label: itemFields.sku.label, value: (lot) => lot.sku },
    { as: 'detail', label: lotLabel, width: 1.2, value: nameOfLot },
    showsLocation && { as: 'detail', label: locationLabel, width: 0.8, value: (lot) => lot.locationCode },
    { as: 'text', label: stockWords.expiry, value: (lot) => format.date(lot.expiry) },
    { as: 'figure', label: words.quantity, value: (lot) => format.quantity(lot.qty, lot.unit) },
    { as: 'status', label: words.status, width: 1.3, value: (lot) => expiryStatus(lot, format.today) },
  ];
}
