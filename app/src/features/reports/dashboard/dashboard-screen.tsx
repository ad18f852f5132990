import { percentText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { debtKinds } from '@erp/domain/finance/debts';
import { ledgerViewLabels } from '@erp/domain/ledger/journal';
import { fitsByDay, spanFor, spans } from '@erp/domain/reports/periods';
import { profitLabels } from '@erp/domain/reports/profit-and-loss';
import Coins from 'lucide-react-native/icons/coins';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useRead } from '../../../data/use-read';
import { ReportScreen } from '../../../kit/loaded';
import { PeriodPicker, periodText, usePeriod } from '../../../kit/period-picker';
import type { PropsOf } from '../../../kit/routes';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Chips } from '../../../ui/inputs/choices';
import { Columns, Inline } from '../../../ui/layout';
import { Tile, Tiles } from '../../../ui/tile';
import { ledgerRoutes } from '../../ledger/routes';
import { requestRoutes } from '../../requests/routes';
import { AgingBars } from '../aging-bars';
import { CashTile } from '../home-figures';
import { reportRoutes, reportWords } from '../routes';
import { Attention } from './attention';
import { costLabel, FlowCharts, type Flows } from './flow-charts';

const m = {
  spend: msg('Tạo đề nghị chi', 'New spending request'),
  by: msg('Xem theo', 'Show by'),
  grossMargin: msg('Lãi gộp {percent}', '{percent} gross margin'),
  ofRevenue: msg('{percent} doanh thu', '{percent} of revenue'),
};
const spanLabels = { day: msg('Ngày', 'Day'), month: msg('Tháng', 'Month') };

function KeyFigures({ flows: { from, to, revenue, cost, grossProfit, netProfit } }: { flows: Flows }) {
  const go = useGo();
  const { money } = useFormat();
  const share = (text: typeof m.ofRevenue, part?: number) =>
    revenue && revenue > 0 && part !== undefined
      ? text({ percent: percentText(((part / revenue) * 100).toFixed(1)) })
      : undefined;
  const toReport = go.to(reportRoutes.profitAndLoss({ from, to }));
  return (
    <Tiles>
      {revenue !== undefined && (
        <Tile
          label={ledgerViewLabels.revenue}
          icon={Coins}
          figure={money(revenue)}
          detail={share(m.grossMargin, grossProfit)}
          {...go.to(ledgerRoutes.documents({ account: 'revenue', from, to }))}
        />
      )}
      {cost !== undefined && (
        <Tile
          label={costLabel}
          icon={ReceiptText}
          figure={money(cost)}
          detail={share(m.ofRevenue, cost)}
          {...toReport}
        />
      )}
      {netProfit !== undefined && (
        <Tile
          label={profitLabels.netProfit}
          icon={netProfit < 0 ? TrendingDown : TrendingUp}
          tone={netProfit < 0 ? 'bad' : netProfit > 0 ? 'good' : undefined}
          figure={money(netProfit)}
          detail={share(m.ofRevenue, netProfit)}
          {...toReport}
        />
      )}
      <CashTile />
    </Tiles>
  );
}

export default function DashboardScreen(params: PropsOf<typeof reportRoutes.dashboard>) {
  const go = useGo();
  const { today } = useFormat();
  const period = usePeriod(params, 'sixMonths');
  const by = spanFor(
    period,
    spans.find((span) => span === params.by),
  );
  return (
    <ReportScreen
      read={useRead('finance/flows', { ...period, by })}
      width="dashboard"
      title={reportWords.dashboard}
      subtitle={periodText(period)}
      action={{ label: m.spend, icon: Plus, ...go.to(requestRoutes.create({ type: 'spend' })) }}
      controls={
        <Inline wrap style={{ justifyContent: 'space-between' }}>
          <PeriodPicker period={period} />
          {fitsByDay(period) && (
            <Chips label={m.by} options={spanLabels} value={by} onChange={(span) => go.setParams({ by: span })} />
          )}
        </Inline>
      }
    >
      {(flows) => (
        <>
          <KeyFigures flows={flows} />
          <FlowCharts key={`${flows.from} ${flows.to} ${by}`} flows={flows} />
          <Columns least={340} gap={5}>
            {debtKinds.map((kind) => (
              <AgingBars key={kind} kind={kind} asOf={period.to < today ? period.to : today} />
            ))}
          </Columns>
          <Attention />
        </>
      )}
    </ReportScreen>
  );
}
