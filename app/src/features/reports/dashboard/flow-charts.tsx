import type { Output } from '@erp/domain/contract';
import { dateText, monthText } from '@erp/domain/core/format';
import { msg, type Text } from '@erp/domain/core/text';
import { ledgerViewLabels, type LedgerView } from '@erp/domain/ledger/journal';
import type { Span } from '@erp/domain/reports/periods';
import { shortMoneyText } from '@erp/domain/reports/short-money';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMember } from '../../../data/use-client';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { TrendChart } from '../../../ui/charts/trend-chart';
import { Group } from '../../../ui/group';
import { joined } from '../../../ui/language';
import { Columns } from '../../../ui/layout';
import { Empty } from '../../../ui/states';
import type { Tone } from '../../../ui/theme';
import { ledgerRoutes } from '../../ledger/routes';

export type Flows = Output<'finance/flows'>;

export const costLabel = msg('Chi phí', 'Costs');
const soFar = msg('tính đến nay', 'so far');

interface Chart {
  title: Text;
  empty: { title: Text; detail: Text };
  series: { key: 'cashIn' | 'cashOut' | 'revenue' | 'cost'; label: Text; tone: Tone; opens: LedgerView }[];
}

const charts: Chart[] = [
  {
    title: msg('Doanh thu và chi phí', 'Revenue against cost'),
    empty: {
      title: msg('Kỳ này chưa có doanh thu hay chi phí', 'No revenue or cost in this period'),
      detail: msg(
        'Số liệu hiện ra khi giao hàng hoặc duyệt hóa đơn.',
        'They appear when an order is delivered or an invoice approved.',
      ),
    },
    series: [
      { key: 'revenue', label: ledgerViewLabels.revenue, tone: 'accent', opens: 'revenue' },
      { key: 'cost', label: costLabel, tone: 'warning', opens: 'cogs' },
    ],
  },
  {
    title: msg('Dòng tiền', 'Cash flow'),
    empty: {
      title: msg('Kỳ này chưa có tiền vào hay ra', 'No money moved in this period'),
      detail: msg('Hãy ghi một khoản thu chi, hoặc chọn kỳ khác.', 'Record a payment, or choose another period.'),
    },
    series: [
      { key: 'cashIn', label: ledgerViewLabels.cash_in, tone: 'good', opens: 'cash_in' },
      { key: 'cashOut', label: ledgerViewLabels.cash_out, tone: 'bad', opens: 'cash_out' },
    ],
  },
];

function tickText(date: string, by: Span, withYear: boolean): Text {
  const [year = '', month, day] = date.split('-');
  const name = monthText(date).en.slice(0, 3);
  if (by === 'day') return { vi: `${Number(day)}/${Number(month)}`, en: `${Number(day)} ${name}` };
  return withYear
    ? { vi: `${Number(month)}/${year.slice(2)}`, en: `${name} ${year.slice(2)}` }
    : { vi: `T${Number(month)}`, en: name };
}

function FlowChart({ flows, title, empty, series }: Chart & { flows: Flows }) {
  const go = useGo();
  const { money, today } = useFormat();
  const { currency } = useMember().company;
  const hasFigures = (point: Flows['points'][number]) => series.some(({ key }) => point[key]);
  // Days that have not come would drag the lines down to zero.
  const points = flows.points.slice(
    0,
    flows.points.map((point) => point.from <= today || hasFigures(point)).lastIndexOf(true) + 1,
  );
  const isRunning = ({ from, to }: { from: string; to: string }) => from <= today && today <= to;

  const lines = series.map(({ key, opens, ...look }) => ({
    ...look,
    values: points.map((point) => point[key] ?? 0),
    reading(index?: number) {
      const { from, to, [key]: amount = 0 } = points[index ?? -1] ?? flows;
      return { figure: money(amount), ...go.to(ledgerRoutes.documents({ account: opens, from, to })) };
    },
  }));
  return (
    <Group title={title} padded>
      {points.some(hasFigures) ? (
        <TrendChart
          lines={lines}
          ticks={points.map(({ from }) => tickText(from, flows.by, points.length > 12))}
          captions={points.map((point) =>
            joined((flows.by === 'day' ? dateText : monthText)(point.from), isRunning(point) && soFar),
          )}
          axisText={(amount) => shortMoneyText(amount, currency)}
          isUnfinished={points.slice(-1).some(isRunning)}
        />
      ) : (
        <Empty icon={ChartLine} tone="quiet" {...empty} />
      )}
    </Group>
  );
}

export function FlowCharts({ flows }: { flows: Flows }) {
  return (
    <Columns least={420} gap={5}>
      {charts.map((chart, index) => {
        const series = chart.series.filter(({ key }) => flows[key] !== undefined);
        return series.length > 0 && <FlowChart key={index} flows={flows} {...chart} series={series} />;
      })}
    </Columns>
  );
}
