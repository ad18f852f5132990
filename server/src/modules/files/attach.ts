import { unique } from '@erp/domain/core/collections';
import { Refusal, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { notAPhoto, type FileHolder, type StoredFile } from '@erp/domain/files/entities';
import { sql } from 'kysely';
import type { CompanyCtx, Ctx } from '../../kernel/context';
import { anyOf } from '../../kernel/db/rows';

const m = {
  missing: msg(
    'Không tìm thấy một tệp đính kèm. Hãy xóa nó rồi thêm lại.',
    'An attached file was not found. Remove it and add it again.',
  ),
  used: msg(
    'Ảnh hoặc tệp này đã được dùng. Hãy chụp hoặc tải lên lại.',
    'This photo or file has been used already. Take or upload a new one.',
  ),
};

export const fileUsed = (field: string) => refused('file_used', m.used, { field });

/** Makes these the record's files, in this order. Each must be the caller's own unused upload, or the record's already. */
export async function attachFiles(
  ctx: Ctx,
  record: { refType: FileHolder; refId: string },
  fileIds: readonly string[],
  { field, photosOnly }: { field: string; photosOnly?: boolean },
): Promise<void> {
  const ids = unique(fileIds);
  const files = await ctx.db
    .selectFrom('files')
    .select(['id', 'ownerId', 'refType', 'refId', 'isPhoto'])
    .where((eb) => eb('id', '=', anyOf(ids)).or(eb.and(record)))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  for (const id of ids) {
    const file = files.find((each) => each.id === id);
    if (file?.refId === record.refId && file.refType === record.refType) continue;
    if (file?.ownerId !== ctx.user.id) throw new Refusal(404, 'not_found', m.missing, { field });
    if (file.refId) throw fileUsed(field);
    if (photosOnly && !file.isPhoto) throw refused('not_an_image', notAPhoto, { field });
  }

  const dropped = files.map((file) => file.id).filter((id) => !ids.includes(id));
  const update = (some: string[]) => ctx.db.updateTable('files').where('id', '=', anyOf(some));
  if (dropped.length) await update(dropped).set({ refType: null, refId: null }).execute();
  if (ids.length)
    await update(ids)
      .set({ ...record, position: sql`array_position(${ids}::uuid[], id)` })
      .execute();
}

export const filesOf = (ctx: CompanyCtx, refId: string): Promise<StoredFile[]> =>
  ctx.db
    .selectFrom('files')
    .select(['id', 'name', 'contentType', 'size', 'isPhoto'])
    .where('refId', '=', refId)
    .orderBy('position')
    .execute();

/** Selects the ids of the files of the record whose id is in this column. */
export const fileIdsOf = (column: string) =>
  sql<string[]>`array(select files.id::text from files where files.ref_id = ${sql.ref(column)} order by position)`;
