import { dateText } from '@erp/domain/core/format';
import { invoiceLabel } from '@erp/domain/finance/fields';
import { paymentTitle } from '@erp/domain/finance/payments';
import { expiresOn, nameOfLot } from '@erp/domain/inventory/lots';
import { orderFields, orderLabel } from '@erp/domain/sales/fields';
import { shipmentLabels } from '@erp/domain/sales/shipments';
import Share from 'lucide-react-native/icons/share';
import { useRead } from '../../../data/use-read';
import { Loaded } from '../../../kit/loaded';
import { Screen } from '../../../kit/screen';
import { useDownload } from '../../../kit/use-command';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { joined, words } from '../../../ui/language';
import { Fact, Row } from '../../../ui/row';
import { stockWords } from '../../inventory/labels';
import { salesWords } from '../routes';

const papers = {
  delivery: { record: 'invoice', label: invoiceLabel },
  return: { record: 'payment', label: paymentTitle({ kind: 'receivable', type: 'creditNote' }) },
} as const;

export default function ShipmentScreen({ id }: { id: string }) {
  const go = useGo();
  const format = useFormat();
  const pdf = useDownload('shipments/pdf');
  return (
    <Loaded read={useRead('shipments/get', { id })} title={shipmentLabels.delivery}>
      {({ type, paper, lines, ...shipment }) => (
        <Screen
          title={shipmentLabels[type]}
          subtitle={joined(shipment.number, format.date(shipment.date), shipment.userName)}
          action={{ label: salesWords.share, icon: Share, isBusy: pdf.isBusy, onPress: () => pdf.run({ id }) }}
        >
          <Group>
            <Row title={shipment.customerName} detail={shipment.customerAddress} />
            <Fact label={orderFields.total.label} value={format.money(shipment.net)} />
            <Fact label={words.note} value={shipment.note} />
            <Fact label={orderLabel} value={shipment.orderNumber} {...go.toRecord('order', shipment.orderId)} />
            {paper && (
              <Fact label={papers[type].label} value={paper.number} {...go.toRecord(papers[type].record, paper.id)} />
            )}
          </Group>
          <Group title={stockWords.items}>
            {lines.map((line, index) => (
              <Row
                key={index}
                title={line.itemName}
                detail={joined(nameOfLot(line), line.expiry && expiresOn({ date: dateText(line.expiry) }))}
                figure={format.quantity(line.qty, line.unit)}
                {...go.toRecord('item', line.itemId)}
              />
            ))}
          </Group>
        </Screen>
      )}
    </Loaded>
  );
}
