import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { MINUTE } from '@erp/domain/core/dates';
import { dateText } from '@erp/domain/core/format';
import { Refusal } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import type { Handler } from '../../../kernel/handlers';
import { allFiles, type Entry } from './all-files';

/** Each holds a database connection until it ends. */
const MAX_AT_ONCE = 2;
/** A client that takes longer over one piece is dropped, since its snapshot keeps old rows from being vacuumed. */
const LONGEST_PAUSE = 2 * MINUTE;
const PIECE_BYTES = 256 * 1024;
/** In a file that says it is from DOS, `unzip` misreads Vietnamese names. */
const MADE_ON_UNIX = { os: 3, attrs: 0o644 << 16 };

const tooManyAtOnce = msg(
  'Máy chủ đang xuất toàn bộ dữ liệu cho người khác. Hãy thử lại sau ít phút.',
  'The server is busy with other downloads of all data. Try again in a few minutes.',
);

/** Workbooks and photos are packed already, so they are only stored. */
async function* zipped(entries: AsyncIterable<Entry>): AsyncGenerator<Uint8Array> {
  const { Zip, ZipPassThrough } = await import('fflate');
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for await (const { name, body } of entries) {
    const file = Object.assign(new ZipPassThrough(name), MADE_ON_UNIX);
    archive.add(file);
    for await (const piece of body) file.push(piece);
    file.push(new Uint8Array(), true);
    yield* chunks.splice(0);
  }
  archive.end();
  yield* chunks;
}

async function* watched(chunks: AsyncIterable<Uint8Array>, onStalled: () => void): AsyncGenerator<Uint8Array> {
  for await (const chunk of chunks) {
    for (let start = 0; start < chunk.length; start += PIECE_BYTES) {
      const timer = setTimeout(onStalled, LONGEST_PAUSE);
      try {
        yield chunk.subarray(start, start + PIECE_BYTES);
      } finally {
        clearTimeout(timer);
      }
    }
  }
}

export function exportAll(): Handler<'exports/all'> {
  let running = 0;
  return async (reader, { withFiles = false }) => {
    if (running >= MAX_AT_ONCE) throw new Refusal(429, 'too_many', tooManyAtOnce);
    running += 1;
    const body = new PassThrough();
    reader
      .atOneMoment((snapshot) =>
        pipeline(
          watched(zipped(allFiles(snapshot, withFiles)), () => body.destroy()),
          body,
        ),
      )
      .catch((error: Error) => body.destroy(error))
      .finally(() => (running -= 1));
    return {
      name: `${reader.company.name} ${dateText(reader.today)[reader.language]}.zip`.replace(/[\\/:]/g, '-'),
      contentType: 'application/zip',
      body,
    };
  };
}
