import { DAY, later } from '@erp/domain/core/dates';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import type { Tables } from '../../kernel/db/tables';
import { enqueue, type Job } from '../../kernel/jobs';
import { storeNameOf } from './vault';

/** Long enough to mend a refused request whose photos went through. */
const UNUSED_KEPT_FOR = 14 * DAY;

export const removeBytes: Job<{ names: string[] }> = {
  name: 'remove file bytes',
  async call({ ports }, { names }) {
    for (const name of names) await ports.files.remove(name);
  },
};

/** The rows go with the transaction, and the bytes once it has committed. */
export async function eraseFiles(ctx: CompanyCtx, which: ExpressionOrFactory<Tables, 'files', SqlBool>): Promise<void> {
  const files = await ctx.db.deleteFrom('files').where(which).returning(['id', 'sha256']).execute();
  const names = files.map((file) => storeNameOf(ctx.company.id, file));
  if (names.length) await enqueue(ctx, removeBytes, { payload: { names } });
}

export const eraseUnusedFiles: Job = {
  name: 'erase unused files',
  everyMinutes: 24 * 60,
  run: (ctx) =>
    eraseFiles(ctx, (eb) => eb('refType', 'is', null).and('createdAt', '<', later(ctx.now, -UNUSED_KEPT_FOR))),
};
