import { msg } from '@erp/domain/core/text';
import { expiresOn, nameOfLot } from '@erp/domain/inventory/lots';
import type { StockLot } from '@erp/domain/inventory/stock';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { joined } from '../../../ui/language';
import { LongGroup } from '../../../ui/long-group';
import { Row } from '../../../ui/row';
import { expiryStatus, placeText } from '../lot-texts';
import { inventoryRoutes } from '../routes';

const title = msg('Theo vị trí và lô', 'By location and lot');

export function ItemLots({ lots, unit }: { lots: readonly StockLot[]; unit: string }) {
  const go = useGo();
  const format = useFormat();
  const rowOf = (lot: StockLot) => (
    <Row
      title={nameOfLot(lot) ?? lot.locationCode}
      detail={
        nameOfLot(lot)
          ? joined(lot.expiry && expiresOn({ date: format.date(lot.expiry) }), placeText(lot))
          : lot.warehouseName
      }
      figure={format.quantity(lot.qty, unit)}
      status={expiryStatus(lot, format.today)}
      {...go.to(inventoryRoutes.lot({ itemId: lot.itemId, id: lot.id }))}
    />
  );
  return <LongGroup title={title} items={lots} rowOf={rowOf} />;
}
