import { msg } from '@erp/domain/core/text';
import { reasonText } from '@erp/domain/production/reasons';
import type { ScrapRow } from '@erp/domain/production/reports';
import Recycle from 'lucide-react-native/icons/recycle';
import { useRead } from '../../../data/use-read';
import { ReportScreen } from '../../../kit/loaded';
import { PeriodPicker, periodText, usePeriod } from '../../../kit/period-picker';
import type { PropsOf } from '../../../kit/routes';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { BarRow } from '../../../ui/charts/bar-row';
import { Group } from '../../../ui/group';
import { joined, type Label } from '../../../ui/language';
import { Empty } from '../../../ui/states';
import { Tile, Tiles } from '../../../ui/tile';
import { fractionOf, productionWords } from '../labels';
import { productionRoutes as routes } from '../routes';
import { titleOf } from '../title-of';

const m = {
  total: msg('Giá trị phế phẩm', 'Value of scrap'),
  byProduct: msg('Theo sản phẩm', 'By product'),
  noReason: msg('Không ghi lý do', 'No reason given'),
  rate: msg('{rate} sản lượng', '{rate} of output'),
  empty: msg('Kỳ này không có phế phẩm', 'No scrap in this period'),
};

/** Money compares across units. A role without it compares rates. */
const weightOf = (row: ScrapRow) => row.value ?? Number(row.scrapPct);

function Ranking({ title, rows, opens }: { title: Label; rows: ScrapRow[]; opens?: 'productItemId' | 'lineId' }) {
  const go = useGo();
  const format = useFormat();
  const most = Math.max(...rows.map(weightOf));
  return (
    <Group title={title}>
      {[...rows]
        .sort((a, b) => weightOf(b) - weightOf(a))
        .map((row, index) => {
          const quantity = format.quantity(row.scrapQty, row.unit);
          const rate = row.scrapPct && m.rate({ rate: format.percent(row.scrapPct) });
          return (
            <BarRow
              key={index}
              label={row.name ? (opens ? row.name : reasonText(row.name)) : m.noReason}
              figure={format.money(row.value) ?? quantity}
              share={most ? fractionOf(weightOf(row), most) : undefined}
              detail={row.value === undefined ? rate || undefined : joined(quantity, rate)}
              {...(opens && go.to(routes.orders({ view: 'all', [opens]: row.id })))}
            />
          );
        })}
    </Group>
  );
}

export default function ScrapScreen(params: PropsOf<typeof routes.scrap>) {
  const { money } = useFormat();
  const period = usePeriod(params);
  return (
    <ReportScreen
      read={useRead('production/scrap', period)}
      title={titleOf('production/scrap')}
      subtitle={periodText(period)}
      controls={<PeriodPicker period={period} />}
    >
      {(report) =>
        report.byLine.length ? (
          <>
            {report.value !== undefined && (
              <Tiles>
                <Tile label={m.total} figure={money(report.value)} />
              </Tiles>
            )}
            <Ranking title={m.byProduct} rows={report.byProduct} opens="productItemId" />
            <Ranking title={productionWords.byLine} rows={report.byLine} opens="lineId" />
            <Ranking title={productionWords.byReason} rows={report.byReason} />
          </>
        ) : (
          <Empty icon={Recycle} tone="good" title={m.empty} />
        )
      }
    </ReportScreen>
  );
}
