import { keysOf } from '@erp/domain/core/collections';
import { numberText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { itemFields } from '@erp/domain/inventory/items';
import { warehouseLabel } from '@erp/domain/inventory/stock';
import {
  stageLabels,
  stageValueLabels,
  stockReportLabel,
  type StockReportRow,
} from '@erp/domain/inventory/stock-report';
import Printer from 'lucide-react-native/icons/printer';
import Sheet from 'lucide-react-native/icons/sheet';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { ListScreen } from '../../../kit/list-screen';
import { PeriodPicker, periodText, usePeriod } from '../../../kit/period-picker';
import type { PropsOf } from '../../../kit/routes';
import { useDownload } from '../../../kit/use-command';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import type { Column, ColumnList } from '../../../ui/columns';
import { Chips } from '../../../ui/inputs/choices';
import { joined } from '../../../ui/language';
import { Inline } from '../../../ui/layout';
import { space, useLayout } from '../../../ui/theme';
import { Tile, Tiles } from '../../../ui/tile';
import { inventoryRoutes as routes } from '../routes';

const m = {
  print: msg('In báo cáo', 'Print'),
  everywhere: msg('Tất cả các kho', 'All warehouses'),
  empty: msg('Kỳ này không có hàng tồn hay nhập xuất', 'No stock and no moves in this period'),
  flow: msg('Đầu {opening} + nhập {in} − xuất {out}', 'Opening {opening} + in {in} − out {out}'),
};

const stages = keysOf(stageLabels);

function useReportColumns(hasValues: boolean): ColumnList<StockReportRow> {
  const format = useFormat();
  const name: Column<StockReportRow> = { as: 'title', label: itemFields.name.label, value: (row) => row.itemName };
  if (!useLayout().hasTables) {
    const flow = (row: StockReportRow) =>
      m.flow({ opening: numberText(row.openingQty), in: numberText(row.inQty), out: numberText(row.outQty) });
    return [
      name,
      { as: 'detail', label: stockReportLabel, value: flow },
      { as: 'figure', label: stageLabels.closing, value: (row) => format.quantity(row.closingQty, row.unit) },
    ];
  }
  const figures = stages.flatMap((stage): ColumnList<StockReportRow> => [
    { as: 'figure', label: stageLabels[stage], value: (row) => format.quantity(row[`${stage}Qty`], row.unit) },
    hasValues && {
      as: 'number',
      label: stageValueLabels[stage],
      width: 1.45,
      value: (row) => format.money(row[`${stage}Value`]),
    },
  ]);
  return [name, ...figures];
}

function WarehouseChoice({
  warehouses,
  chosen = 'all',
}: {
  warehouses: { id: string; name: string }[];
  chosen?: string;
}) {
  const go = useGo();
  if (warehouses.length < 2) return null;
  return (
    <Chips<string>
      label={warehouseLabel}
      options={{ all: m.everywhere, ...Object.fromEntries(warehouses.map(({ id, name }) => [id, name])) }}
      value={chosen}
      onChange={(id) => go.setParams({ warehouseId: id === 'all' ? undefined : id })}
    />
  );
}

export default function StockReportScreen(params: PropsOf<typeof routes.report>) {
  const format = useFormat();
  const period = usePeriod(params);
  const pdf = useDownload('stock/reportPdf');
  const { warehouseId } = params;
  const warehouses = useRead('warehouses/list', { limit: 200 }).data?.rows ?? [];
  const scope = { ...period, warehouseId };
  const hasValues = useMember().sees(itemFields.cost) && !warehouseId;
  const totals = useRead('stock/reportTotals', hasValues ? period : undefined).data;
  return (
    <ListScreen
      name="stock/report"
      input={scope}
      title={stockReportLabel}
      exportTitle={joined(stockReportLabel, warehouses.find(({ id }) => id === warehouseId)?.name)}
      subtitle={periodText(period)}
      tools={[{ label: m.print, icon: Printer, isBusy: pdf.isBusy, onPress: () => pdf.run(scope) }]}
      filters={
        <Inline wrap style={{ columnGap: space(6) }}>
          <PeriodPicker period={period} />
          <WarehouseChoice warehouses={warehouses} chosen={warehouseId} />
        </Inline>
      }
      header={
        hasValues && (
          <Tiles>
            {stages.map((stage) => (
              <Tile key={stage} label={stageValueLabels[stage]} figure={format.money(totals?.[`${stage}Value`])} />
            ))}
          </Tiles>
        )
      }
      empty={{ icon: Sheet, title: m.empty }}
      keyOf={(row) => row.itemId}
      open={(row) => routes.stockCard({ id: row.itemId, ...period })}
      columns={useReportColumns(hasValues)}
    />
  );
}
