import { operationOf, type ListName } from '@erp/domain/contract';
import { dateText, numberText } from '@erp/domain/core/format';
import { malformed, Refusal } from '@erp/domain/core/refusal';
import { date } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { MAX_EXPORT_ROWS } from '@erp/domain/exports/contract';
import { isExportable, isListName } from '@erp/domain/exports/exportable';
import { LongSheet, writeWorkbook } from '../../../kernel/documents/workbook';
import type { Handler, Reader } from '../../../kernel/handlers';
import { layouts } from './layouts';
import { pagesOf, recordLeaves, recordsOf } from './read-pages';
import { reportSheets } from './report-sheets';
import { tableOf } from './table';

const m = {
  notExportable: msg('Không phải là danh sách hay báo cáo', 'This is not a list or a report'),
  tooMany: msg(
    'Mỗi lần xuất được tối đa {limit} dòng. Hãy lọc bớt hoặc chọn kỳ ngắn hơn.',
    'At most {limit} rows can be exported at once. Narrow the filters or the period.',
  ),
};

async function listWorkbook(reader: Reader, fileName: string, list: ListName, input: Record<string, unknown>) {
  // A BOM is its lines, which its list leaves out.
  const getter = list === 'boms/list' ? 'boms/get' : undefined;
  const source = getter ?? list;
  const layout = layouts[source] ?? {};
  const omit = [...(layout.omit ?? []), ...(layout.lacks?.(input) ?? [])];
  const { headings, rowsOf } = tableOf(reader, recordLeaves(source), { ...layout, omit });
  const sheet = new LongSheet(reader, { name: operationOf(list).title[reader.language], headings });
  let count = 0;
  for await (const { records } of recordsOf(reader, pagesOf(reader, list, input), getter)) {
    count += records.length;
    await sheet.add(records.flatMap(rowsOf));
    // Packs and lines make more rows than there are records.
    if (count > MAX_EXPORT_ROWS || sheet.rowCount > 1.5 * MAX_EXPORT_ROWS)
      throw new Refusal(413, 'too_large', m.tooMany({ limit: numberText(MAX_EXPORT_ROWS) }));
  }
  return sheet.finish(fileName);
}

export const exportQuery: Handler<'exports/workbook'> = async (reader, { query, input = {}, title }) => {
  if (!isExportable(query)) throw malformed('query', m.notExportable);
  const asked = [input.from, input.to, input.asOf].flatMap((day) => date.safeParse(day).data ?? []);
  const days = (asked.length ? asked : [reader.today]).map((day) => dateText(day)[reader.language]);
  const fileName = `${title || operationOf(query).title[reader.language]} ${days.join(' – ')}`;
  return isListName(query)
    ? listWorkbook(reader, fileName, query, input)
    : writeWorkbook(reader, fileName, await reportSheets(reader, query, input));
};
