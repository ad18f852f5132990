import { manages } from '@erp/domain/core/access';
import { msg } from '@erp/domain/core/text';
import { isOpen, type ProductionEntry, type ProductionOrder } from '@erp/domain/production/orders';
import { reasonText } from '@erp/domain/production/reasons';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useMember } from '../../../data/use-client';
import { useList } from '../../../data/use-read';
import type { Link } from '../../../kit/routes';
import { useCommand } from '../../../kit/use-command';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Button } from '../../../ui/button';
import { Group } from '../../../ui/group';
import { joined } from '../../../ui/language';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { stockWords } from '../../inventory/labels';
import { traceLink } from '../routes';
import { titleOf } from '../title-of';

const m = {
  scrap: msg('Phế {quantity}', '{quantity} scrap'),
  voucher: msg('Phiếu nhập kho và tem', 'Stock receipt and labels'),
  undo: msg('Hủy lần ghi này', 'Undo this entry'),
  undone: msg('Đã hủy', 'Undone'),
};

export function OrderEntries({ order }: { order: ProductionOrder }) {
  const go = useGo();
  const format = useFormat();
  const { user, may } = useMember();
  const undo = useCommand('productionOrders/undoEntry');
  const entries = useList('productionOrders/entries', { orderId: order.id, limit: 10 });
  const [chosen, setChosen] = useState<ProductionEntry>();
  if (!entries.data?.length) return null;

  const closingThen = (next?: () => unknown) => () => {
    setChosen(undefined);
    next?.();
  };
  const opening = (link?: Link) => ({ onPress: closingThen(() => link && go.push(link)) });
  const rowOf = ({ at, userName, reason, goodQty, scrapQty, isUndone }: ProductionEntry) => ({
    title: format.instant(at),
    detail: joined(userName, reason && reasonText(reason)),
    figure: format.quantity(goodQty, order.unit),
    status: isUndone
      ? ({ tone: 'quiet', label: m.undone } as const)
      : scrapQty !== '0' &&
        ({ tone: 'warning', label: m.scrap({ quantity: format.quantity(scrapQty, order.unit) }) } as const),
  });
  const mayUndo =
    chosen && isOpen(order) && !chosen.isUndone && (chosen.userId === user.id || may(manages('production')));

  return (
    <Group title={titleOf('productionOrders/entries')}>
      {entries.data.map((entry) => (
        <Row key={entry.id} {...rowOf(entry)} onPress={() => setChosen(entry)} />
      ))}
      {entries.hasMore && <Button kind="plain" label={stockWords.showMore} onPress={entries.loadMore} />}
      {chosen && (
        <Sheet title={order.number} onClose={closingThen()}>
          <Group>
            <Row {...rowOf(chosen)} />
            {chosen.voucherId && <Row title={m.voucher} {...opening(go.recordLink('voucher', chosen.voucherId))} />}
            {chosen.lotNo && (
              <Row
                title={titleOf('lots/trace')}
                detail={chosen.lotNo}
                {...opening(traceLink({ ...chosen, itemId: order.productItemId }))}
              />
            )}
          </Group>
          {mayUndo && (
            <Button
              kind="danger"
              icon={Undo2}
              label={m.undo}
              onPress={closingThen(() => undo.run({ id: order.id, entryId: chosen.id }, { done: m.undone }))}
            />
          )}
        </Sheet>
      )}
    </Group>
  );
}
