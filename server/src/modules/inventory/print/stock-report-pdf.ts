import { keysOf } from '@erp/domain/core/collections';
import { dateText, moneyText, numberText } from '@erp/domain/core/format';
import { sumMoney } from '@erp/domain/core/numbers';
import { msg } from '@erp/domain/core/text';
import { itemFields } from '@erp/domain/inventory/items';
import { stageLabels, stageValueLabels, type StockReportRow } from '@erp/domain/inventory/stock-report';
import { letterhead, pdfFile, pdfTable, type PdfColumn } from '../../../kernel/documents/pdf';
import type { Handler } from '../../../kernel/handlers';
import { allRows } from './all-rows';

const m = {
  title: msg('BÁO CÁO NHẬP – XUẤT – TỒN', 'STOCK REPORT'),
  file: msg('nhap-xuat-ton', 'stock-report'),
  period: msg('Từ {from} đến {to}', 'From {from} to {to}'),
  ofWarehouse: msg('{name} · {period}', '{name} · {period}'),
  total: msg('Cộng', 'Total'),
  unit: msg('ĐVT', 'Unit'),
};

export const stockReportPdf: Handler<'stock/reportPdf'> = async (reader, input) => {
  const rows = await allRows((page) => reader.read('stock/report', { ...input, ...page }));
  const warehouse = input.warehouseId ? await reader.read('warehouses/get', { id: input.warehouseId }) : undefined;
  const hasValues = reader.sees(itemFields.cost) && !warehouse;
  const period = m.period({ from: dateText(input.from), to: dateText(input.to) });
  const money = (amount = 0) => moneyText(amount, reader.company.currency);
  const figures = keysOf(stageLabels).flatMap((stage): (PdfColumn<StockReportRow> | false)[] => [
    { label: stageLabels[stage], isFigure: true, value: (row) => numberText(row[`${stage}Qty`]) },
    hasValues && {
      label: stageValueLabels[stage],
      isFigure: true,
      value: (row) => money(row[`${stage}Value`]),
      total: money(sumMoney(rows.map((row) => row[`${stage}Value`] ?? 0))),
    },
  ]);
  const names: PdfColumn<StockReportRow>[] = [
    { label: itemFields.sku.label, value: (row) => row.sku },
    {
      label: itemFields.name.label,
      value: (row) => row.itemName,
      grows: true,
      total: hasValues ? m.total : undefined,
    },
    { label: m.unit, value: (row) => row.unit },
  ];
  return pdfFile(`${m.file[reader.language]}-${input.from}-${input.to}`, {
    pageOrientation: 'landscape',
    pageMargins: [24, 32, 24, 48],
    content: [
      letterhead(reader, m.title, warehouse ? m.ofWarehouse({ name: warehouse.name, period }) : period),
      { stack: [pdfTable(reader, [...names, ...figures], rows)], fontSize: 7.5 },
    ],
  });
};
