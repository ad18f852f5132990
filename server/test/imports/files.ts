import { read, utils, write } from '@e965/xlsx';
import { CallFailed } from '../../dev/people';

/** A workbook of named sheets, each rows of values or of SheetJS cells. */
export function workbook(sheets, bookType = 'xlsx') {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return write(book, { type: 'buffer', bookType, bookSST: true, compression: true });
}

/** `content` is CSV text, the rows of a sheet, or a workbook. */
async function send(person, verb, kind, content, more) {
  const file =
    typeof content === 'string'
      ? await person.upload('file.csv', Buffer.from(content))
      : await person.upload('file.xlsx', Array.isArray(content) ? workbook({ Sheet1: content }) : content);
  return person.call(`imports/${verb}`, { fileId: file.id, kind, ...more });
}

export const preview = (person, kind, content, more = {}) => send(person, 'preview', kind, content, more);
export const commit = (person, kind, content, more = {}) => send(person, 'commit', kind, content, more);

export const remarks = (list) => list.map(({ row, column, message }) => `${row} ${column}: ${message}`);

export const rowsOf = async (person, list, input = {}) => (await person.call(list, input)).rows;

export async function download(person, name, input = {}) {
  const reply = await person.post(name, input);
  if (reply.statusCode !== 200) throw new CallFailed(reply.statusCode, reply.json(), name);
  return reply.rawPayload;
}

export const exported = (person, query, input = {}) => download(person, 'exports/workbook', { query, input });

/** Each sheet's rows, as Excel shows them. */
export const sheetsOf = (bytes) =>
  Object.values(read(bytes).Sheets).map((sheet) => utils.sheet_to_json(sheet, { header: 1, raw: false, defval: '' }));
