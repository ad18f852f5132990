import { msg } from '@erp/domain/core/text';
import { changeText, profitColumns, profitLines, type ProfitLine } from '@erp/domain/reports/profit-and-loss';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { View } from 'react-native';
import { useRead } from '../../data/use-read';
import { ReportScreen } from '../../kit/loaded';
import { PeriodPicker, periodText, usePeriod } from '../../kit/period-picker';
import type { PropsOf } from '../../kit/routes';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Divider, Group } from '../../ui/group';
import { joined } from '../../ui/language';
import { Stack } from '../../ui/layout';
import { Empty } from '../../ui/states';
import { size, space, themed, useLayout } from '../../ui/theme';
import { Touchable, type Press } from '../../ui/touchable';
import { Txt } from '../../ui/txt';
import { ledgerRoutes } from '../ledger/routes';
import { reportWords, type reportRoutes } from './routes';
import { usePdfTool } from './use-pdf-tool';

const m = {
  before: msg('Số màu xám là của kỳ trước: {period}.', 'Grey figures are of the period before: {period}.'),
  empty: msg('Kỳ này chưa có doanh thu hay chi phí', 'Nothing was earned or spent in this period'),
  emptyDetail: msg(
    'Báo cáo tự lập từ các chứng từ. Hãy thử chọn kỳ khác.',
    'The report compiles itself from documents. Try another period.',
  ),
};

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    minHeight: size.target,
    paddingHorizontal: space(4),
    paddingVertical: space(2),
  },
  result: { backgroundColor: colors.accentSoft },
  category: { paddingLeft: space(8) },
  account: {},
  current: { minWidth: space(44) },
  previous: { minWidth: space(44) },
  change: { minWidth: space(18) },
}));

const kinds = { result: 'strong', account: 'body', category: 'detail' } as const;

function Line({ line: { label, level, amount, previous }, ...press }: { line: ProfitLine } & Press) {
  const styles = useStyles();
  const { money } = useFormat();
  const Box = press.onPress ? Touchable : View;
  const current = {
    kind: kinds[level],
    align: 'right',
    color: level === 'result' && amount < 0 ? 'bad' : 'text',
  } as const;
  const quiet = { kind: 'detail', align: 'right', color: 'quiet' } as const;
  return (
    <Box {...press} style={[styles.row, styles[level]]}>
      <Divider />
      <Stack grow>
        <Txt kind={kinds[level]}>{label}</Txt>
      </Stack>
      {useLayout().hasTables ? (
        <>
          <Txt {...current} style={styles.current}>
            {money(amount)}
          </Txt>
          <Txt {...quiet} style={styles.previous}>
            {money(previous)}
          </Txt>
          <Txt {...quiet} style={styles.change}>
            {changeText(amount, previous) ?? ''}
          </Txt>
        </>
      ) : (
        <Stack style={{ maxWidth: '66%' }}>
          <Txt {...current}>{money(amount)}</Txt>
          <Txt {...quiet}>{joined(changeText(amount, previous), money(previous))}</Txt>
        </Stack>
      )}
    </Box>
  );
}

function Headings() {
  const styles = useStyles();
  return (
    <View style={[styles.row, { justifyContent: 'flex-end' }]}>
      {(['current', 'previous', 'change'] as const).map((column) => (
        <Txt key={column} kind="label" color="quiet" align="right" style={styles[column]}>
          {profitColumns[column]}
        </Txt>
      ))}
    </View>
  );
}

export default function ProfitAndLossScreen(params: PropsOf<typeof reportRoutes.profitAndLoss>) {
  const go = useGo();
  const { hasTables } = useLayout();
  const period = usePeriod(params);
  const pdf = usePdfTool('finance/profitAndLossPdf', period);
  return (
    <ReportScreen
      read={useRead('finance/profitAndLoss', period)}
      title={reportWords.profitAndLoss}
      subtitle={periodText(period)}
      tools={[pdf.tool]}
      controls={
        <>
          <PeriodPicker period={period} />
          {pdf.sheet}
        </>
      }
    >
      {(report) => {
        const lines = profitLines(report);
        return lines.some((line) => line.amount || line.previous) ? (
          <Group footnote={m.before({ period: periodText(report.previous) })}>
            {hasTables && <Headings />}
            {lines.map((line, index) => (
              <Line
                key={index}
                line={line}
                {...go.to(line.view && ledgerRoutes.documents({ ...line.view, ...period }))}
              />
            ))}
          </Group>
        ) : (
          <Empty icon={TrendingUp} title={m.empty} detail={m.emptyDetail} />
        );
      }}
    </ReportScreen>
  );
}
