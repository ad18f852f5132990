import { Readable } from 'node:stream';
import { operationOf } from '@erp/domain/contract';
import { dateText } from '@erp/domain/core/format';
import { Refusal } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { MEGABYTE } from '@erp/domain/files/entities';
import * as z from 'zod';
import { writeWorkbook } from '../../../kernel/documents/workbook';
import type { Handler, Reader } from '../../../kernel/handlers';
import type { Cell } from '../../../ports';
import { storedBytes } from '../../files/vault';
import { allParts, type Part } from './all-parts';
import { leavesOf } from './leaves';
import { recordLeaves } from './read-pages';
import { reportSheets } from './report-sheets';
import { tableOf } from './table';

/** A long table is cut into workbooks of this many rows, so that memory stays level. */
const ROWS_A_FILE = 50_000;
/** Within what a ZIP file can index. */
const MAX_ATTACHMENTS = 60_000;
const MAX_ATTACHED_BYTES = 2000 * MEGABYTE;

const m = {
  company: msg('Công ty', 'Company'),
  contents: msg('Mục lục', 'Contents'),
  attachments: msg('Tệp đính kèm', 'Attachments'),
  headings: [msg('Nội dung', 'Records'), msg('Số dòng', 'Rows'), msg('Ghi chú', 'Note')],
  refused: msg('Chưa đủ: vai trò của bạn không được xem hết.', 'Incomplete: your role may not see all of these.'),
  tooMany: msg('Chưa đủ: quá nhiều cho một tệp ZIP.', 'Incomplete: too many for one ZIP file.'),
};

type Entry = { name: string; body: Uint8Array };

/** What is gathered on the way, for the last entries. */
interface Gathered {
  contents: Cell[][];
  attachments: { id: string; holder: string }[];
}

function attachmentsOf(record: unknown) {
  const {
    number = '',
    photoIds = [],
    fileIds = [],
  } = record as { number?: string; photoIds?: string[]; fileIds?: string[] };
  return [...photoIds, ...fileIds].map((id) => ({ id, holder: number }));
}

async function* workbooksOf(reader: Reader, part: Part, { contents, attachments }: Gathered): AsyncGenerator<Entry> {
  const { language } = reader;
  const parent = part.parentKey ? leavesOf(z.object({ [part.parentKey]: z.string() })) : [];
  const tables = part.tables.map(({ title, layout }) => ({
    ...tableOf(reader, [...parent, ...recordLeaves(part.query)], layout),
    name: title[language],
    rows: [] as Cell[][],
    written: { files: 0, rows: 0 },
  }));

  function flush({ name, headings, rows, written }: (typeof tables)[number]) {
    written.rows += rows.length;
    written.files += 1;
    return writeWorkbook(reader, written.files > 1 ? `${name} ${written.files}` : name, [
      { name, headings, rows: rows.splice(0) },
    ]);
  }

  let note: string | undefined;
  try {
    for await (const records of part.pages(reader)) {
      attachments.push(...records.flatMap(attachmentsOf));
      for (const table of tables) {
        for (const row of records.flatMap(table.rowsOf)) table.rows.push(row);
        if (table.rows.length >= ROWS_A_FILE) yield await flush(table);
      }
    }
  } catch (error) {
    if (!(error instanceof Refusal && [403, 404].includes(error.status))) throw error;
    note = m.refused[language];
  }
  for (const table of tables) {
    if (table.rows.length) yield await flush(table);
    contents.push([table.name, table.written.rows, note]);
  }
}

async function* attachedFiles(reader: Reader, { contents, attachments }: Gathered): AsyncGenerator<Entry> {
  const folder = m.attachments[reader.language];
  let count = 0;
  let bytes = 0;
  for (const { id, holder } of attachments.slice(0, MAX_ATTACHMENTS)) {
    const file = await reader.read('files/get', { id });
    if ((bytes += file.size) > MAX_ATTACHED_BYTES) break;
    const name = `${(count += 1)} ${holder} ${file.name}`.replace(/[\\/:*?"<>|]/g, '-');
    yield { name: `${folder}/${name}`, body: await storedBytes(reader, file) };
  }
  contents.push([folder, count, count < attachments.length ? m.tooMany[reader.language] : null]);
}

async function* entriesOf(reader: Reader, withFiles: boolean): AsyncGenerator<Entry> {
  const { language } = reader;
  const gathered: Gathered = { contents: [], attachments: [] };
  yield await writeWorkbook(reader, m.company[language], await reportSheets(reader, 'me/get'));
  yield await writeWorkbook(
    reader,
    operationOf('calendar/get').title[language],
    await reportSheets(reader, 'calendar/get'),
  );
  for (const part of allParts) yield* workbooksOf(reader, part, gathered);
  if (withFiles) yield* attachedFiles(reader, gathered);
  const name = m.contents[language];
  yield await writeWorkbook(reader, name, [
    { name, headings: m.headings.map((heading) => heading[language]), rows: gathered.contents },
  ]);
}

/** Workbooks and photos are packed already, so they are only stored. */
async function* zipped(entries: AsyncIterable<Entry>): AsyncGenerator<Uint8Array> {
  const { Zip, ZipPassThrough } = await import('fflate');
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for await (const { name, body } of entries) {
    const file = new ZipPassThrough(name);
    archive.add(file);
    file.push(body, true);
    yield* chunks.splice(0);
  }
  archive.end();
  yield* chunks;
}

export const exportAll: Handler<'exports/all'> = async (reader, { withFiles = false }) => ({
  name: `${reader.company.name} ${dateText(reader.today)[reader.language]}.zip`.replace(/[\\/:]/g, '-'),
  contentType: 'application/zip',
  body: Readable.from(zipped(entriesOf(reader, withFiles)), { objectMode: false }),
});
