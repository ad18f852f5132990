import type { Input } from '@erp/domain/contract';
import { approvalTypes } from '@erp/domain/identity/roles';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { anyOf } from '../../kernel/db/rows';
import { holdsWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';
import { askedApprovals, concerns, isAmong, loadRouter, namedApprovals, oversees, presented } from './routes';

/** The caller's queue. Routing is not SQL's to do, so this reads a few columns of everything that is pending. */
async function queueOf(ctx: Ctx, { type, search }: Input<'approvals/listPending'>) {
  const held = ctx.role.modules.includes('admin') ? approvalTypes : ctx.role.approves;
  const [pending, router] = await Promise.all([
    askedApprovals(ctx)
      .select(['approvals.id', 'type', 'amount', 'requesterId', 'urgent'])
      .where('decidedAt', 'is', null)
      .where('type', '=', anyOf(held.filter((each) => !type || each === type)))
      .where(holdsWords('requester.searchText', search))
      .execute(),
    loadRouter(ctx),
  ]);
  const routed = pending.map((asked) => ({ id: asked.id, urgent: asked.urgent, route: router(asked) }));
  return { router, queue: routed.filter(({ route }) => concerns(ctx, route)) };
}

export const countPending: UseCase<'approvals/count'> = async (ctx) => {
  // Everyone's tab bar follows this, and most people approve nothing.
  if (!ctx.role.approves.length) return { count: 0, urgent: 0 };
  const decidable = (await queueOf(ctx, {})).queue.filter(({ route }) => isAmong(route.deciders, ctx));
  return { count: decidable.length, urgent: decidable.filter(({ urgent }) => urgent).length };
};

/** Those sent to the caller come first; then the urgent before the rest, and the oldest first. */
export const listPending: UseCase<'approvals/listPending'> = async (ctx, input) => {
  const { queue, router } = await queueOf(ctx, input);
  const ids = queue.map(({ id }) => id);
  const turns = queue.map(({ route, urgent }) => (isAmong(route.holders, ctx) ? 0 : 2) + (urgent ? 0 : 1));
  const ordered = sql<{
    id: string;
    turn: number;
  }>`(select * from unnest(${ids}::uuid[], ${turns}::int[]) as queue (id, turn))`;
  const page = await pageOfRows(ctx.db.selectFrom(ordered.as('queue')).select('id'), input, { by: ['turn', 'id'] });

  const shown = page.rows.map(({ id }) => id);
  const rows = await namedApprovals(ctx)
    .where('approvals.id', '=', anyOf(shown))
    .orderBy(sql`array_position(${shown}::uuid[], approvals.id)`)
    .execute();
  return { ...page, rows: rows.map((row) => presented(ctx, row, router(row))) };
};

/** The caller's own decisions, and everyone's on the types that they oversee. */
export const listDecided: UseCase<'approvals/listDecided'> = async (ctx, { type, ...input }) => {
  const overseen = approvalTypes.filter((each) => oversees(ctx, each));
  const decided = namedApprovals(ctx)
    .where('approverId', 'is not', null)
    .where((eb) => {
      const isOwn = eb('approverId', '=', ctx.user.id);
      return overseen.length ? isOwn.or('type', '=', anyOf(overseen)) : isOwn;
    })
    .where((eb) => eb.and({ type }))
    .where(holdsWords('requester.searchText', input.search))
    // Checked once, which spares walking every decision for a name that nobody has.
    .where(sql<boolean>`exists (select from users where ${holdsWords('searchText', input.search)})`);
  const [page, router] = await Promise.all([
    pageOfRows(decided, input, { by: ['decidedAt', 'approvals.id'], descending: true }),
    loadRouter(ctx),
  ]);
  return { ...page, rows: page.rows.map((row) => presented(ctx, row, router(row))) };
};
