import * as z from 'zod';
import { worksIn } from '../core/access';
import { command, download, query } from '../core/operation';
import { dateOrders } from '../core/parse-date';
import { balance, date, figure, id, text } from '../core/schemas';
import { msg } from '../core/text';
import { invoice } from '../finance/invoices';
import { importKind, importsAnything } from './kinds';

const importInput = z.object({
  fileId: id,
  kind: importKind,
  /** The heading that each field is read from, or null to leave it out. Fields not named here are matched as usual. */
  mapping: z.record(text(100), text(400).nullable()).optional(),
  sheet: text(100).optional(),
  /** These two answer a preview's `questions`. They count only where the file leaves a reading open. */
  decimalMark: z.enum(['.', ',']).optional(),
  dateOrder: z.enum(dateOrders).optional(),
});

/** `row` is the sheet's own number, and `column` one of `headings`. */
const remark = z.object({ row: z.int(), column: z.string().nullable(), message: z.string() });
export type Remark = z.infer<typeof remark>;

const outcome = z.object({
  mapping: z.record(z.string(), z.string().nullable()),
  rowCount: z.int(),
  /** The first 1,000 of `errorCount`. */
  errors: z.array(remark),
  errorCount: z.int(),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
});

/** It needs no field tags: the column of a hidden field is never read, and only what was read is compared and shown. */
const preview = outcome.extend({
  sheet: z.string(),
  sheets: z.array(z.string()),
  headings: z.array(z.string()),
  fields: z.array(z.object({ key: z.string(), label: z.string() })),
  questions: z.array(
    z.object({
      input: z.enum(['decimalMark', 'dateOrder']),
      message: z.string(),
      options: z.record(z.string(), z.string()),
    }),
  ),
  warnings: z.array(remark),
  skipped: z.array(remark),
  totals: z.array(z.object({ label: z.string(), value: z.string() })),
  /** The first 200 records that will be created, and as many that will be changed. */
  changes: z.array(
    z.object({
      row: z.int(),
      isNew: z.boolean(),
      title: z.string(),
      values: z.array(z.object({ label: z.string(), value: z.string(), before: z.string().optional() })),
    }),
  ),
});
export type Preview = z.infer<typeof preview>;

const eInvoice = z.object({
  sellerTaxCode: z.string(),
  sellerName: z.string(),
  /** Null when importing will add the seller as a supplier. */
  supplierId: id.nullable(),
  /** The invoice that this one repeats. */
  duplicateId: id.nullable(),
  /** With the type's digit in front, as it is printed. */
  series: z.string(),
  number: z.string(),
  date,
  net: balance,
  vat: balance,
  amount: balance,
  lines: z.array(
    z.object({
      kind: z.enum(['goods', 'promotion', 'discount', 'note']),
      code: z.string().nullable(),
      name: z.string(),
      unit: z.string().nullable(),
      qty: figure.nullable(),
      unitPrice: figure.nullable(),
      amount: balance.nullable(),
      vatRate: figure.nullable(),
    }),
  ),
  warnings: z.array(z.string()),
});
export type EInvoice = z.infer<typeof eInvoice>;

const byFile = z.object({ fileId: id });

export const importsContract = {
  'imports/template': download({
    title: msg('Tải tệp mẫu', 'Download the template'),
    access: importsAnything,
    input: z.object({ kind: importKind }),
  }),
  'imports/preview': query({
    title: msg('Xem trước dữ liệu nhập', 'Preview an import'),
    access: importsAnything,
    input: importInput,
    output: preview,
  }),
  'imports/commit': command({
    title: msg('Nhập dữ liệu từ tệp', 'Import a file'),
    access: importsAnything,
    input: importInput,
    /** With errors, nothing is committed. */
    output: outcome.extend({ committed: z.boolean(), name: z.string() }),
  }),
  'imports/progress': query({
    title: msg('Tiến độ nhập dữ liệu', 'Progress of an import'),
    access: importsAnything,
    input: byFile,
    /** Null while the file is being read, and once it is done. */
    output: z.object({ percent: z.int().nullable() }),
  }),
  'invoices/readXml': query({
    title: msg('Đọc hóa đơn điện tử', 'Read an e-invoice'),
    access: worksIn('finance'),
    input: byFile,
    output: eInvoice,
  }),
  'invoices/importXml': command({
    title: msg('Nhập hóa đơn điện tử', 'Import an e-invoice'),
    access: worksIn('finance'),
    input: byFile,
    output: invoice,
  }),
};
