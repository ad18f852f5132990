import { createHash } from 'node:crypto';
import { keysOf } from '@erp/domain/core/collections';
import { Refusal } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { documentTypes, type DocumentType } from '@erp/domain/files/entities';
import { newId } from '../../kernel/db/rows';
import type { Staged } from '../../kernel/handlers';
import { cleanPhoto } from './clean-photo';
import { storeBytes } from './vault';

const MAX_STEM_LENGTH = 140;

const empty = msg('Tệp này trống. Hãy chọn tệp khác.', 'This file is empty. Choose another.');

/** The name counts first, since Windows calls a CSV file an Excel one. Undefined means a photo. */
function documentTypeOf(name: string, contentType: string): DocumentType | undefined {
  const declared = contentType
    .toLowerCase()
    .replace(/\s*;.*/, '')
    .replace('text/xml', documentTypes.xml);
  if (declared.startsWith('image/')) return undefined;
  const types = keysOf(documentTypes);
  return (
    types.find((type) => name.toLowerCase().endsWith(`.${type}`)) ??
    types.find((type) => documentTypes[type] === declared)
  );
}

/** The ending always matches the type, so that a download cannot be opened as a program or a page. */
const withEnding = (name: string, ending: string) =>
  `${[...name.replace(/\.\w{1,5}$/, '')].slice(0, MAX_STEM_LENGTH).join('')}.${ending}`;

export const uploadFile: Staged<'files/upload'> = {
  async prepare(outside, { id = newId(), name = 'file' }) {
    if (!outside.bytes.length) throw new Refusal(400, 'empty_file', empty);
    const type = documentTypeOf(name, outside.contentType);
    const bytes = type ? outside.bytes : await cleanPhoto(outside.bytes);
    const file = {
      id,
      name: withEnding(name, type ?? 'jpg'),
      contentType: type ? documentTypes[type] : 'image/jpeg',
      size: bytes.length,
      isPhoto: !type,
      sha256: createHash('sha256').update(bytes).digest('hex'),
    };

    // With a taken id the insert fails, which must leave no bytes behind.
    const taken = await outside.look((ctx) =>
      ctx.db.selectFrom('files').select('id').where('id', '=', id).executeTakeFirst(),
    );
    if (!taken) await storeBytes(outside, file, bytes);

    return async (ctx) => {
      await ctx.db
        .insertInto('files')
        .values({ ...file, ownerId: ctx.user.id, createdAt: ctx.now })
        .execute();
      return file;
    };
  },
};
