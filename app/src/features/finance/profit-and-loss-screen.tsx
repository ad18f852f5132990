import { msg } from '@erp/domain/core/text';
import { useRead } from '../../data/use-read';
import { ReportScreen } from '../../kit/loaded';
import { PeriodPicker, periodText, usePeriod } from '../../kit/period-picker';
import type { PropsOf } from '../../kit/routes';
import { useFormat } from '../../kit/use-format';
import { Group } from '../../ui/group';
import { Fact } from '../../ui/row';
import { profitAndLossLabel, type financeRoutes } from './routes';

export default function ProfitAndLossScreen(params: PropsOf<typeof financeRoutes.profitAndLoss>) {
  const { money } = useFormat();
  const period = usePeriod(params);
  return (
    <ReportScreen
      read={useRead('finance/profitAndLoss', period)}
      title={profitAndLossLabel}
      subtitle={periodText(period)}
      controls={<PeriodPicker period={period} />}
    >
      {(report) => (
        <Group>
          <Fact label={msg('Doanh thu', 'Revenue')} value={money(report.revenue)} />
          <Fact label={msg('Giá vốn hàng bán', 'Cost of goods sold')} value={money(report.cogs)} />
          <Fact label={msg('Lợi nhuận gộp', 'Gross profit')} value={money(report.grossProfit)} isStrong />
          <Fact label={msg('Chi phí hoạt động', 'Operating expenses')} value={money(report.opex)} />
          <Fact label={msg('Lợi nhuận ròng', 'Net profit')} value={money(report.netProfit)} isStrong />
        </Group>
      )}
    </ReportScreen>
  );
}
