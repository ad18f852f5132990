import { operationOf, type ListName } from '@erp/domain/contract';
import { dateText, numberText } from '@erp/domain/core/format';
import { malformed, Refusal } from '@erp/domain/core/refusal';
import { date } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { MAX_EXPORT_ROWS } from '@erp/domain/exports/contract';
import { isExportable, isListName } from '@erp/domain/exports/exportable';
import { writeWorkbook } from '../../../kernel/documents/workbook';
import type { Handler, Reader } from '../../../kernel/handlers';
import type { Cell, Sheet } from '../../../ports';
import { layouts } from './layouts';
import { detailsOf, pagesOf, recordLeaves } from './read-pages';
import { reportSheets } from './report-sheets';
import { tableOf } from './table';

const m = {
  notExportable: msg('Không phải là danh sách hay báo cáo', 'This is not a list or a report'),
  tooMany: msg(
    'Mỗi lần xuất được tối đa {limit} dòng. Hãy lọc bớt hoặc chọn kỳ ngắn hơn.',
    'At most {limit} rows can be exported at once. Narrow the filters or the period.',
  ),
};

async function listSheet(reader: Reader, list: ListName, input: object): Promise<Sheet> {
  // A BOM is its lines, which its list leaves out.
  const source = list === 'boms/list' ? 'boms/get' : list;
  const pages = pagesOf(reader, list, input);
  const { headings, rowsOf } = tableOf(reader, recordLeaves(source), layouts[source] ?? {});
  const rows: Cell[][] = [];
  let count = 0;
  for await (const records of source === list ? pages : detailsOf(reader, source, pages)) {
    count += records.length;
    for (const row of records.flatMap(rowsOf)) rows.push(row);
    // Packs and lines make more rows than there are records.
    if (count > MAX_EXPORT_ROWS || rows.length > 1.5 * MAX_EXPORT_ROWS)
      throw new Refusal(413, 'too_large', m.tooMany({ limit: numberText(MAX_EXPORT_ROWS) }));
  }
  return { name: operationOf(list).title[reader.language], headings, rows };
}

export const exportQuery: Handler<'exports/workbook'> = async (reader, { query, input = {}, title }) => {
  if (!isExportable(query)) throw malformed('query', m.notExportable);
  const sheets = isListName(query) ? [await listSheet(reader, query, input)] : await reportSheets(reader, query, input);
  const asked = [input.from, input.to, input.asOf].flatMap((day) => date.safeParse(day).data ?? []);
  const days = (asked.length ? asked : [reader.today]).map((day) => dateText(day)[reader.language]);
  return writeWorkbook(reader, `${title || operationOf(query).title[reader.language]} ${days.join(' – ')}`, sheets);
};
