import { contract, type RowOf } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { invoiceLabel } from '@erp/domain/finance/fields';
import { paymentTitle } from '@erp/domain/finance/payments';
import { orderLabel } from '@erp/domain/sales/fields';
import { match } from 'ts-pattern';
import { useList } from '../../data/use-read';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { joined } from '../../ui/language';
import { Row, type RowProps } from '../../ui/row';
import { invoiceStatusOf } from '../finance/invoices/status';
import { ledgerWords } from '../ledger/routes';
import { orderStatusOf } from './orders/status';

const more = msg('Xem giao dịch cũ hơn', 'Show earlier');

const rowOf = (event: RowOf<'customers/history'>, today: string) =>
  match<typeof event, RowProps>(event)
    .with({ record: 'order' }, (order) => ({ title: orderLabel, status: orderStatusOf(order) }))
    .with({ record: 'invoice' }, (invoice) => ({ title: invoiceLabel, status: invoiceStatusOf(invoice, today) }))
    .with({ record: 'payment' }, ({ type, reversed }) => ({
      title: paymentTitle({ kind: 'receivable', type }),
      status: reversed && { tone: 'quiet', label: ledgerWords.reversed },
    }))
    .exhaustive();

export default function CustomerHistory({ id: customerId }: { id: string }) {
  const go = useGo();
  const format = useFormat();
  const history = useList('customers/history', { customerId, limit: 15 });
  if (!history.data?.length) return null;
  return (
    <Group title={contract['customers/history'].title}>
      {history.data.map((event) => (
        <Row
          key={event.id}
          {...rowOf(event, format.today)}
          detail={joined(event.number, format.date(event.date))}
          figure={format.money(event.amount)}
          {...go.toRecord(event.record, event.id)}
        />
      ))}
      {history.hasMore && <Button kind="plain" label={more} onPress={history.loadMore} />}
    </Group>
  );
}
