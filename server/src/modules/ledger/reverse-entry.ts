import type { Ctx } from '../../kernel/context';
import { postEntries, type Entry, type Line } from './post-entries';

/** The lines that undo an entry. Each keeps its category, so a reversed receipt lowers cash in and is not cash out. */
export async function mirrorOf(ctx: Ctx, entryId: string): Promise<Line[]> {
  const lines = await ctx.db
    .selectFrom('journalLines')
    .select(['account', 'amount', 'category', 'partyId'])
    .where('entryId', '=', entryId)
    .orderBy('lineNo')
    .execute();
  return lines.map((line) => ({ ...line, amount: -line.amount }));
}

/** Mirrors the entry with which a document was posted. Callers choose ids, so documents of two types may share one. */
export async function reverseEntryOf(
  ctx: Ctx,
  source: Pick<Entry, 'sourceType' | 'sourceId'>,
  reversal: Omit<Entry, 'lines'>,
): Promise<void> {
  const first = await ctx.db
    .selectFrom('journalEntries')
    .select('id')
    .where((eb) => eb.and(source))
    .where('reversesId', 'is', null)
    .executeTakeFirst();
  if (first) await postEntries(ctx, [{ ...reversal, reversesId: first.id, lines: await mirrorOf(ctx, first.id) }]);
}
