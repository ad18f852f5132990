import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import type { UseCase } from '../../kernel/handlers';

const labelOf = ({ user, company }: Ctx, fileId: string) =>
  `import ${createHash('sha256').update(`${company.id} ${user.id} ${fileId}`).digest('hex').slice(0, 32)} `;

/** No row that a transaction writes shows before it ends. Its connection's name does, and to every server process. */
export async function reportProgress(ctx: Ctx, fileId: string, share: number): Promise<void> {
  const name = labelOf(ctx, fileId) + Math.floor(share * 100);
  await sql`select set_config('application_name', ${name}, true)`.execute(ctx.db);
}

export const getProgress: UseCase<'imports/progress'> = async (ctx, { fileId }) => {
  const { rows } = await sql<{ percent: number | null }>`
    select max(split_part(application_name, ' ', 3)::int) as percent
    from pg_stat_activity where starts_with(application_name, ${labelOf(ctx, fileId)})`.execute(ctx.db);
  return { percent: rows[0]?.percent ?? null };
};
