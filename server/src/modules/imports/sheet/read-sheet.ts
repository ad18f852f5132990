import type { Input } from '@erp/domain/contract';
import { numberText } from '@erp/domain/core/format';
import { malformed, notAllowed, Refusal } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { documentTypes } from '@erp/domain/files/entities';
import { importKinds, MAX_IMPORT_ROWS } from '@erp/domain/imports/kinds';
import { match } from 'ts-pattern';
import type { Outside } from '../../../kernel/handlers';
import type { SheetProblem } from '../../../ports';
import { readUpload } from '../../files/read-file';
import type { Importer } from '../kinds/importer';
import { Review } from '../review';
import { textOf } from './columns';
import { dataRows } from './data-rows';
import { findHeader } from './find-header';
import { mapColumns } from './map-columns';
import { readValues } from './read-values';

/** For titles, headings and subtotals. */
const SPARE_ROWS = 200;

const m = {
  unreadable: msg(
    'Không đọc được tệp này. Hãy mở bằng Excel, bỏ mật khẩu nếu có, rồi lưu lại dạng .xlsx.',
    'This file cannot be read as a spreadsheet. Open it in Excel, remove any password, and save it as .xlsx.',
  ),
  notUtf8: msg(
    'Tệp CSV này không phải UTF-8. Hãy mở bằng Excel rồi lưu lại dạng “CSV UTF-8” hoặc .xlsx.',
    'This CSV file is not in UTF-8. Open it in Excel and save it as “CSV UTF-8” or .xlsx.',
  ),
  openQuote: msg(
    'Dòng {row} có dấu nháy kép (") không đúng chỗ. Hãy sửa dòng đó, hoặc lưu tệp dạng .xlsx.',
    'Row {row} has a quotation mark (") out of place. Mend that row, or save the file as .xlsx.',
  ),
  tooManyRows: msg(
    'Mỗi tệp có tối đa {limit} dòng. Hãy chia thành nhiều tệp.',
    'A file may have at most {limit} rows. Split it into several.',
  ),
  tooLarge: msg(
    'Tệp này quá lớn khi giải nén. Hãy chép riêng các cột cần nhập sang tệp mới, hoặc chia nhỏ.',
    'This workbook is too large once unpacked. Copy only the columns to import into a new file, or split it.',
  ),
  noSheet: msg('Tệp không có trang tính này', 'The file has no such sheet'),
  noRows: msg(
    'Tệp chỉ có tiêu đề, chưa có dòng dữ liệu nào. Hãy điền dữ liệu bên dưới rồi chọn lại tệp.',
    'The file has headings but no rows. Fill in rows beneath them, and choose the file again.',
  ),
  otherSheet: msg(
    'Trang tính “{name}” cũng có dữ liệu loại này. Mỗi lần chỉ nhập một trang tính.',
    'The sheet “{name}” has such rows too. One sheet is imported at a time.',
  ),
};

const refusalFor = (problem: SheetProblem) =>
  match(problem)
    .with({ problem: 'unreadable' }, () => new Refusal(400, 'unreadable_file', m.unreadable))
    .with({ problem: 'notUtf8' }, () => new Refusal(400, 'unreadable_file', m.notUtf8))
    .with({ problem: 'openQuote' }, ({ row }) => new Refusal(400, 'unreadable_file', m.openQuote({ row })))
    .with({ problem: 'tooLarge' }, () => new Refusal(413, 'too_large', m.tooLarge))
    .with(
      { problem: 'tooManyRows' },
      () => new Refusal(413, 'too_large', m.tooManyRows({ limit: numberText(MAX_IMPORT_ROWS) })),
    )
    .exhaustive();

const formats = { [documentTypes.csv]: 'csv', [documentTypes.xls]: 'excel', [documentTypes.xlsx]: 'excel' } as const;

/** From an upload to rows of values: all of an import that needs no records. */
export async function readSheet<Key extends string>(
  outside: Outside,
  importer: Importer<Key>,
  input: Input<'imports/preview'>,
) {
  if (!outside.may(importKinds[input.kind].access)) throw notAllowed();
  const { name, bytes, contentType } = await readUpload(outside, input.fileId);
  const format = formats[contentType];
  if (!format) throw refusalFor({ problem: 'unreadable' });
  const reading = await outside.ports.spreadsheets.read(bytes, format, MAX_IMPORT_ROWS + SPARE_ROWS);
  if ('problem' in reading) throw refusalFor(reading);

  const sheets = reading.sheets.map(({ name, rows }) => ({
    name: textOf(name),
    rows,
    header: findHeader(rows, importer.columns),
  }));
  const filled = sheets.filter(({ rows, header }) => header.matches.size > 1 && rows.length > header.row);
  const [likeliest] = (filled.length ? filled : sheets).toSorted((a, b) => b.header.score - a.header.score);
  const sheet = input.sheet === undefined ? likeliest : sheets.find((each) => each.name === input.sheet);
  if (!sheet) throw malformed('sheet', m.noSheet);
  const { header } = sheet;

  const review = new Review(outside, importer.columns);
  for (const other of filled) if (other !== sheet) review.warn(header.row, null, m.otherSheet({ name: other.name }));
  const isMapped = mapColumns(outside, importer, header, input.mapping ?? {}, review);
  const data = await dataRows(sheet.rows, { headerRow: header.row, isCsv: format === 'csv' }, review);
  if (data.length > MAX_IMPORT_ROWS) throw refusalFor({ problem: 'tooManyRows' });
  if (isMapped && !data.length) review.warn(header.row, null, m.noRows);

  const layout = {
    name,
    rowCount: data.length,
    sheet: sheet.name,
    sheets: sheets.map((each) => each.name),
    headings: header.headings.map((heading) => heading.name),
  };
  return { layout, review, rows: isMapped ? await readValues(data, input, review) : [] };
}
