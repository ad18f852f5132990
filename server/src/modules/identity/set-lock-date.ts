import type { Ctx } from '../../kernel/context';

/** Answers the date that it replaced. */
export async function replaceLockDate(ctx: Ctx, lockDate: string | null): Promise<string | null> {
  const before = await ctx.db.selectFrom('companies').select('lockDate').forNoKeyUpdate().executeTakeFirstOrThrow();
  await ctx.db.updateTable('companies').set({ lockDate }).where('id', '=', ctx.company.id).execute();
  return before.lockDate;
}
