import { worksIn } from '@erp/domain/core/access';
import { msg } from '@erp/domain/core/text';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Truck from 'lucide-react-native/icons/truck';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { useGo } from '../../../kit/use-go';
import { Tile } from '../../../ui/tile';
import { salesRoutes, salesWords } from '../routes';

const m = { toConfirm: msg('Chờ xác nhận', 'To confirm'), orders: msg('{count} đơn', '{count} orders', '1 order') };

export default function WaitingTiles() {
  const go = useGo();
  const { may, mayCall } = useMember();
  const counts = useRead('orders/count', {}).data;
  const tileOf = (view: 'submitted' | 'toDeliver') => ({
    figure: counts && m.orders({ count: counts[view] }),
    ...go.to(salesRoutes.orders({ view })),
  });
  return (
    <>
      {mayCall('orders/confirm') && <Tile label={m.toConfirm} icon={ClipboardCheck} {...tileOf('submitted')} />}
      {may(worksIn('inventory')) && <Tile label={salesWords.toDeliver} icon={Truck} {...tileOf('toDeliver')} />}
    </>
  );
}
