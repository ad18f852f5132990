import type { Input, QueryName } from '@erp/domain/contract';
import { found, notFound } from '@erp/domain/core/refusal';
import { fileLabel, type FileHolder } from '@erp/domain/files/entities';
import { unlessWithheld } from '../../kernel/documents/many-records';
import type { Handler, Outside, Staged } from '../../kernel/handlers';
import { storedBytes } from './vault';

type Getter = { [Name in QueryName]: { id: string } extends Input<Name> ? Name : never }[QueryName];

/**
 * The queries that show each kind of record. A file is served to those who find its id in one of their answers,
 * so the record's own rules, field rules included, are the file's rules too.
 */
export type FileSources = Record<FileHolder, readonly Getter[]>;

const findFile = async (outside: Outside, id: string) =>
  found(
    await outside.look((ctx) => ctx.db.selectFrom('files').selectAll().where('id', '=', id).executeTakeFirst()),
    fileLabel,
  );

async function isShownBy(outside: Outside, getters: readonly Getter[], refId: string, fileId: string) {
  for (const getter of getters) {
    const answer = await outside.read(getter, { id: refId }).catch(unlessWithheld);
    if (answer && JSON.stringify(answer).includes(`"${fileId}"`)) return true;
  }
  return false;
}

export const getFile = (sources: FileSources): Staged<'files/get'> => ({
  async prepare(outside, { id }) {
    const file = await findFile(outside, id);
    const maySee =
      file.refType && file.refId
        ? await isShownBy(outside, sources[file.refType], file.refId, id)
        : file.ownerId === outside.user.id;
    if (!maySee) throw notFound(fileLabel);
    return async () => file;
  },
});

export const downloadFile: Handler<'files/download'> = async (reader, { id }) => {
  const file = await reader.read('files/get', { id });
  return { name: file.name, contentType: file.contentType, body: await storedBytes(reader, file) };
};

/** A file that the caller uploaded, with its bytes. */
export async function readUpload(outside: Outside, id: string) {
  const file = await findFile(outside, id);
  if (file.ownerId !== outside.user.id) throw notFound(fileLabel);
  return { ...file, bytes: await storedBytes(outside, file) };
}
