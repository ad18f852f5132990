import { operationOf } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { MAX_IMPORT_ROWS } from '@erp/domain/imports/kinds';
import * as z from 'zod';
import { unlessWithheld } from '../../../kernel/documents/many-records';
import { LongSheet, writeWorkbook } from '../../../kernel/documents/workbook';
import type { Reader } from '../../../kernel/handlers';
import type { Cell } from '../../../ports';
import { storedBytes } from '../../files/vault';
import { allParts, type Part, type Source } from './all-parts';
import { leavesOf } from './leaves';
import { recordLeaves, recordsOf } from './read-pages';
import { reportSheets } from './report-sheets';
import { tableOf } from './table';

const m = {
  company: msg('Công ty', 'Company'),
  contents: msg('Mục lục', 'Contents'),
  attachments: msg('Tệp đính kèm', 'Attachments'),
  headings: [msg('Nội dung', 'Records'), msg('Số dòng', 'Rows'), msg('Ghi chú', 'Note')],
  withheld: msg('Chưa đủ: vai trò của bạn không được xem hết.', 'Incomplete: your role may not see all of these.'),
};

export type Entry = { name: string; body: AsyncIterable<Uint8Array> | Uint8Array[] };

/** What is gathered on the way, for the last entries. */
interface Gathered {
  contents: Cell[][];
  attachments: { id: string; holder: string }[];
}

function gatherAttachments(records: unknown[], { attachments }: Gathered) {
  const holders = records as { number?: string; photoIds?: string[]; fileIds?: string[] }[];
  for (const { number = '', photoIds = [], fileIds = [] } of holders)
    for (const id of [...photoIds, ...fileIds]) attachments.push({ id, holder: number });
}

/** A long table is cut, between records, into workbooks that can each be imported. */
function seriesOf(reader: Reader, name: string, { headings, rowsOf }: ReturnType<typeof tableOf>) {
  let sheet = new LongSheet(reader, { name, headings });
  const written = { files: 0, rows: 0 };

  async function* cut(): AsyncGenerator<Entry> {
    if (!sheet.rowCount) return;
    written.rows += sheet.rowCount;
    written.files += 1;
    const file = await sheet.finish(written.files > 1 ? `${name} ${written.files}` : name);
    sheet = new LongSheet(reader, { name, headings });
    yield file;
  }

  async function* add(records: unknown[]): AsyncGenerator<Entry> {
    const rows = records.flatMap(rowsOf);
    if (sheet.rowCount + rows.length > MAX_IMPORT_ROWS) yield* cut();
    await sheet.add(rows);
  }

  return { name, written, add, cut };
}

function tablesOf(reader: Reader, { query, tables, parentKey }: Source) {
  const leaves = [...(parentKey ? leavesOf(z.object({ [parentKey]: z.string() })) : []), ...recordLeaves(query)];
  return tables.map(({ title, layout }) => seriesOf(reader, title[reader.language], tableOf(reader, leaves, layout)));
}

async function* workbooksOf(reader: Reader, part: Part, gathered: Gathered): AsyncGenerator<Entry> {
  const { details } = part;
  const [ofRows, ofRecords] = [tablesOf(reader, part), details ? tablesOf(reader, details) : []];
  let note: string | undefined;
  const onWithheld = () => (note = m.withheld[reader.language]);

  for await (const { rows, records } of recordsOf(reader, part.pages(reader, onWithheld), details?.query)) {
    if (records.length < rows.length) onWithheld();
    gatherAttachments(records, gathered);
    for (const table of ofRows) yield* table.add(rows);
    for (const table of ofRecords) yield* table.add(records);
  }
  for (const table of [...ofRows, ...ofRecords]) {
    yield* table.cut();
    gathered.contents.push([table.name, table.written.rows, note]);
  }
}

async function* attachedFiles(reader: Reader, { contents, attachments }: Gathered): AsyncGenerator<Entry> {
  const folder = m.attachments[reader.language];
  let count = 0;
  for (const { id, holder } of attachments) {
    const file = await reader.read('files/get', { id }).catch(unlessWithheld);
    if (!file) continue;
    const name = `${(count += 1)} ${holder} ${file.name}`.replace(/[\\/:*?"<>|]/g, '-');
    yield { name: `${folder}/${name}`, body: [await storedBytes(reader, file)] };
  }
  contents.push([folder, count, count < attachments.length ? m.withheld[reader.language] : null]);
}

/** The files of the download of all data, each made when it is asked for. */
export async function* allFiles(reader: Reader, withAttachments: boolean): AsyncGenerator<Entry> {
  const { language } = reader;
  const gathered: Gathered = { contents: [], attachments: [] };
  yield await writeWorkbook(reader, m.company[language], await reportSheets(reader, 'me/get'));
  yield await writeWorkbook(
    reader,
    operationOf('calendar/get').title[language],
    await reportSheets(reader, 'calendar/get'),
  );
  for (const part of allParts) yield* workbooksOf(reader, part, gathered);
  if (withAttachments) yield* attachedFiles(reader, gathered);
  const name = m.contents[language];
  yield await writeWorkbook(reader, name, [
    { name, headings: m.headings.map((heading) => heading[language]), rows: gathered.contents },
  ]);
}
