import { contract } from '@erp/domain/contract';
import { percentText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { seesFigures } from '@erp/domain/ledger/figures';
import { ledgerViewLabels } from '@erp/domain/ledger/journal';
import { groupingLabels } from '@erp/domain/sales/shipments';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { ListScreen } from '../../../kit/list-screen';
import { PeriodPicker, periodText, usePeriod } from '../../../kit/period-picker';
import type { PropsOf } from '../../../kit/routes';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Chips } from '../../../ui/inputs/choices';
import { words } from '../../../ui/language';
import { Tile, Tiles } from '../../../ui/tile';
import { salesRoutes as routes, salesWords } from '../routes';
import { noSales } from './shipments-screen';

const m = {
  by: msg('Xem theo', 'Group by'),
  margin: msg('Lãi gộp', 'Margin'),
  rate: msg('Tỷ suất', 'Margin rate'),
  ofSales: msg('Lãi {percent}', '{percent} margin'),
  basis: msg('Đã giao trừ trả lại, trước thuế', 'Delivered less returned, before VAT'),
};
const filterNames = { rep: 'ownerId', customer: 'customerId', item: 'itemId' };

const rateOf = ({ net, margin }: { net?: number; margin?: number }) =>
  net && net > 0 && margin !== undefined
    ? m.ofSales({ percent: percentText(((margin / net) * 100).toFixed(1)) })
    : undefined;

export default function SalesReportScreen({ by = 'rep', ...params }: PropsOf<typeof routes.report>) {
  const go = useGo();
  const format = useFormat();
  const period = usePeriod(params);
  const totals = useRead('sales/totals', period).data;
  const seesCost = seesFigures(useMember().sees, 'cogs');
  return (
    <ListScreen
      name="sales/report"
      input={{ ...period, by }}
      title={contract['sales/report'].title}
      subtitle={periodText(period)}
      hasSearch={false}
      filters={
        <Chips
          label={m.by}
          options={groupingLabels}
          value={by}
          onChange={(chosen) => go.setParams({ by: chosen, open: undefined })}
        />
      }
      header={
        <>
          <PeriodPicker period={period} />
          <Tiles>
            <Tile
              label={salesWords.net}
              figure={format.money(totals?.net)}
              detail={m.basis}
              {...go.to(routes.shipments(period))}
            />
            {seesCost && (
              <Tile label={m.margin} figure={format.money(totals?.margin)} detail={totals && rateOf(totals)} />
            )}
          </Tiles>
        </>
      }
      empty={noSales}
      open={({ id }) => routes.shipments({ ...period, [filterNames[by]]: id })}
      columns={[
        { as: 'title', label: groupingLabels[by], value: (row) => row.name },
        by === 'item' && {
          as: 'detail',
          label: words.quantity,
          value: (row) => format.quantity(row.qty, row.unit ?? ''),
        },
        seesCost && { as: 'detail', label: m.rate, value: rateOf },
        { as: 'figure', label: salesWords.net, width: 1.2, value: (row) => format.money(row.net) },
        seesCost && { as: 'number', label: ledgerViewLabels.cogs, value: (row) => format.money(row.cost) },
        seesCost && { as: 'number', label: m.margin, value: (row) => format.money(row.margin) },
      ]}
    />
  );
}
