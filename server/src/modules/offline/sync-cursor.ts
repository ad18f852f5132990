import { id } from '@erp/domain/core/schemas';
import { sql } from 'kysely';
import * as z from 'zod';
import { brokenCursor } from '../../kernel/db/page';
import type { Db } from '../../kernel/db/tables';

const snapshot = z.string().regex(/^\d+:\d+:[\d,]*$/);

/**
 * A round sends the rows whose transaction the `since` snapshot could not see. Unlike a time or a counter,
 * a snapshot also names the transactions that were still open, so one that commits late is not missed.
 */
const cursorSchema = z.object({
  /** Which database, and since when it runs. A restore or a failover renumbers transactions, and changes this. */
  epoch: z.string(),
  since: snapshot.optional(),
  /** While a round has more pages: the snapshot of its first, and where each unfinished collection goes on. */
  round: z
    .object({ began: snapshot, after: z.record(z.string(), z.tuple([z.string().regex(/^\d{1,18}$/), id])) })
    .optional(),
});
export type SyncCursor = z.infer<typeof cursorSchema>;

export const writeCursor = (cursor: SyncCursor): string => Buffer.from(JSON.stringify(cursor)).toString('base64url');

function decode(text: string): SyncCursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw brokenCursor();
  }
}

export async function readCursor(db: Db, text?: string) {
  const given = text ? decode(text) : undefined;
  const started = sql<string>`(select oid || ' ' || extract(epoch from pg_postmaster_start_time()) from pg_database where datname = current_database())`;
  const { epoch, now } = await db
    .selectNoFrom([started.as('epoch'), sql<string>`pg_current_snapshot()::text`.as('now')])
    .executeTakeFirstOrThrow();
  const cursor = given?.epoch === epoch ? given : undefined;
  return {
    epoch,
    since: cursor?.since,
    began: cursor?.round?.began ?? now,
    after: cursor?.round?.after,
    startsOver: !cursor,
  };
}
