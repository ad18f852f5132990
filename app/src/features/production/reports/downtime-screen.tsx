import { groupBy } from '@erp/domain/core/collections';
import { msg } from '@erp/domain/core/text';
import { downStatuses } from '@erp/domain/production/lines';
import { reasonText } from '@erp/domain/production/reasons';
import type { DowntimeRow } from '@erp/domain/production/reports';
import Timer from 'lucide-react-native/icons/timer';
import { useRead } from '../../../data/use-read';
import { ReportScreen } from '../../../kit/loaded';
import { PeriodPicker, periodText, usePeriod } from '../../../kit/period-picker';
import type { PropsOf } from '../../../kit/routes';
import { useGo } from '../../../kit/use-go';
import { BarRow } from '../../../ui/charts/bar-row';
import { Group } from '../../../ui/group';
import { joined, type Label } from '../../../ui/language';
import { Empty } from '../../../ui/states';
import { Tile, Tiles } from '../../../ui/tile';
import { durationText, fractionOf, lineLooks, productionWords } from '../labels';
import { productionRoutes as routes } from '../routes';
import { titleOf } from '../title-of';

const m = {
  times: msg('{count} lần', '{count} times', 'Once'),
  mostly: msg('nhiều nhất: {what}', 'mostly {what}'),
  empty: msg('Kỳ này không có lần dừng máy nào', 'No downtime in this period'),
};

const sumOf = (rows: DowntimeRow[], key: 'minutes' | 'times') => rows.reduce((total, row) => total + row[key], 0);
const nameBy = {
  lineId: (row: DowntimeRow): Label => row.lineName,
  reason: (row: DowntimeRow) => reasonText(row.reason),
};

function Ranking({ rows, by, title }: { rows: DowntimeRow[]; by: keyof typeof nameBy; title: Label }) {
  const go = useGo();
  const groups = [...groupBy(rows, (row) => row[by]).values()].sort(
    (a, b) => sumOf(b, 'minutes') - sumOf(a, 'minutes'),
  );
  return (
    <Group title={title}>
      {groups.flatMap((group) =>
        group
          .slice(0, 1)
          .map((longest) => (
            <BarRow
              key={longest[by]}
              label={nameBy[by](longest)}
              figure={durationText(sumOf(group, 'minutes'))}
              share={fractionOf(sumOf(group, 'minutes'), sumOf(groups[0] ?? [], 'minutes'))}
              tone={lineLooks[longest.status].tone}
              detail={joined(
                m.times({ count: sumOf(group, 'times') }),
                m.mostly({ what: nameBy[by === 'lineId' ? 'reason' : 'lineId'](longest) }),
              )}
              {...go.to(routes.lineHistory({ id: longest.lineId }))}
            />
          )),
      )}
    </Group>
  );
}

export default function DowntimeScreen(params: PropsOf<typeof routes.downtime>) {
  const period = usePeriod(params);
  return (
    <ReportScreen
      read={useRead('productionLines/downtime', period)}
      title={titleOf('productionLines/downtime')}
      subtitle={periodText(period)}
      controls={<PeriodPicker period={period} />}
    >
      {({ rows }) =>
        rows.length ? (
          <>
            <Tiles>
              {downStatuses.map((status) => {
                const own = rows.filter((row) => row.status === status);
                return (
                  <Tile
                    key={status}
                    {...lineLooks[status]}
                    figure={durationText(sumOf(own, 'minutes'))}
                    detail={m.times({ count: sumOf(own, 'times') })}
                  />
                );
              })}
            </Tiles>
            <Ranking rows={rows} by="lineId" title={productionWords.byLine} />
            <Ranking rows={rows} by="reason" title={productionWords.byReason} />
          </>
        ) : (
          <Empty icon={Timer} tone="good" title={m.empty} />
        )
      }
    </ReportScreen>
  );
}
