import { contract } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { partyLabels } from '@erp/domain/parties/entities';
import Truck from 'lucide-react-native/icons/truck';
import { ListScreen } from '../../../kit/list-screen';
import { periodText, usePeriod } from '../../../kit/period-picker';
import type { PropsOf } from '../../../kit/routes';
import { useFormat } from '../../../kit/use-format';
import { words } from '../../../ui/language';
import { salesRoutes as routes, salesWords } from '../routes';

export const noSales = { icon: Truck, title: msg('Kỳ này chưa giao đơn nào', 'Nothing was delivered in this period') };

export default function ShipmentsScreen({ ownerId, customerId, itemId, ...params }: PropsOf<typeof routes.shipments>) {
  const format = useFormat();
  const period = usePeriod(params);
  return (
    <ListScreen
      name="shipments/list"
      input={{ ...period, ownerId, customerId, itemId }}
      title={contract['shipments/list'].title}
      subtitle={periodText(period)}
      hasSearch={false}
      empty={noSales}
      open={({ id }) => routes.shipment({ id })}
      columns={[
        { as: 'title', label: partyLabels.customer, value: (shipment) => shipment.customerName },
        { as: 'detail', label: msg('Số phiếu', 'Number'), value: (shipment) => shipment.number },
        { as: 'detail', label: words.date, value: (shipment) => format.date(shipment.date) },
        { as: 'figure', label: salesWords.net, value: (shipment) => format.money(shipment.net) },
      ]}
    />
  );
}
