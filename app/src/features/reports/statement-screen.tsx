import { msg } from '@erp/domain/core/text';
import { statementLabels as labels } from '@erp/domain/reports/statements';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useRead } from '../../data/use-read';
import { ListScreen } from '../../kit/list-screen';
import { PeriodPicker, usePeriod } from '../../kit/period-picker';
import type { PropsOf } from '../../kit/routes';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { words } from '../../ui/language';
import { Tile, Tiles } from '../../ui/tile';
import type { reportRoutes } from './routes';
import { usePdfTool } from './use-pdf-tool';

const empty = msg('Kỳ này không có hóa đơn hay thanh toán nào', 'No invoices or payments in this period');

export default function StatementScreen({ partyId, ...params }: PropsOf<typeof reportRoutes.statement>) {
  const go = useGo();
  const format = useFormat();
  const period = usePeriod(params, 'sixMonths');
  const input = { partyId, ...period };
  const statement = useRead('statements/get', input).data;
  const pdf = usePdfTool('statements/pdf', input);
  return (
    <ListScreen
      name="statements/lines"
      input={input}
      title={labels.title}
      subtitle={statement?.partyName}
      tools={[pdf.tool]}
      hasSearch={false}
      filters={<PeriodPicker period={period} />}
      header={
        <Tiles>
          {(['opening', 'charged', 'settled', 'closing'] as const).map((key) => (
            <Tile key={key} label={labels[key]} figure={format.money(statement?.[key])} />
          ))}
          {pdf.sheet}
        </Tiles>
      }
      empty={{ icon: ScrollText, title: empty }}
      open={(line) => go.recordLink(line.sourceType, line.sourceId)}
      columns={[
        { as: 'detail', label: words.date, value: (line) => format.date(line.date) },
        { as: 'detail', label: labels.document, value: (line) => line.reference },
        { as: 'title', label: labels.what, value: (line) => line.what },
        { as: 'figure', label: msg('Số tiền', 'Amount'), width: 1.3, value: (line) => format.money(line.amount) },
        { as: 'number', label: labels.balance, width: 1.3, value: (line) => format.money(line.balance) },
      ]}
    />
  );
}
