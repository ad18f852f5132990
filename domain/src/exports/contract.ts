import * as z from 'zod';
import { worksIn } from '../core/access';
import { reveals } from '../core/fields';
import { download, query } from '../core/operation';
import { code, figure, id, listInput, pageOf, text } from '../core/schemas';
import { msg } from '../core/text';
import { itemFields, itemNames } from '../inventory/items';
import { stockLot } from '../inventory/stock';

export const MAX_EXPORT_ROWS = 100_000;

export const exportsContract = {
  'exports/workbook': download({
    title: msg('Xuất Excel', 'Export to Excel'),
    // The query's own access applies.
    access: 'member',
    input: z.object({
      /** A list or a report, with its usual input. */
      query: code,
      input: z.record(z.string(), z.unknown()).optional(),
      /** Names the file. */
      title: text(120).optional(),
    }),
  }),
  'exports/all': download({
    title: msg('Tải toàn bộ dữ liệu', 'Download all data'),
    access: worksIn('admin'),
    input: z.object({ withFiles: z.boolean().optional() }),
  }),
  'exports/stockLots': query({
    title: msg('Tồn kho theo lô', 'Stock by lot'),
    access: worksIn('inventory', 'finance'),
    input: listInput.omit({ search: true }),
    output: pageOf(itemNames.extend({ ...stockLot.shape, unitCost: reveals(figure, itemFields.cost) })),
  }),
  'exports/recordIds': query({
    title: msg('Mã của mọi bản ghi', 'The ids of all records'),
    access: worksIn('admin'),
    // Their own lists show each person only a part.
    input: listInput.omit({ search: true }).extend({ of: z.enum(['requests', 'approvals', 'shifts']) }),
    output: pageOf(z.object({ id })),
  }),
};
