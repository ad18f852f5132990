import { msg } from '@erp/domain/core/text';
import { expiresOn, nameOfLot } from '@erp/domain/inventory/lots';
import type { StockLot } from '@erp/domain/inventory/stock';
import { useState } from 'react';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Button } from '../../../ui/button';
import { Group } from '../../../ui/group';
import { joined } from '../../../ui/language';
import { Row } from '../../../ui/row';
import { expiryStatus, placeText } from '../lot-texts';
import { inventoryRoutes } from '../routes';

const m = {
  title: msg('Theo vị trí và lô', 'By location and lot'),
  more: msg('Xem thêm ({count})', 'Show more ({count})'),
};

const FIRST = 8;
const MORE = 50;

export function ItemLots({ lots, unit }: { lots: readonly StockLot[]; unit: string }) {
  const go = useGo();
  const format = useFormat();
  const [shown, setShown] = useState(FIRST);
  if (!lots.length) return null;
  return (
    <Group title={m.title}>
      {lots.slice(0, shown).map((lot) => (
        <Row
          key={lot.id}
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
      ))}
      {lots.length > shown && (
        <Button kind="plain" label={m.more({ count: lots.length - shown })} onPress={() => setShown(shown + MORE)} />
      )}
    </Group>
  );
}
