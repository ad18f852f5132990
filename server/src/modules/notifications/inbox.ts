import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import type { UseCase } from '../../kernel/handlers';

/** A badge says "99+", so counting further would be wasted. */
const MOST_COUNTED = 100;

function inboxOf(ctx: Ctx) {
  ctx.dependsOnlyOn(['notifications'], [ctx.user.id]);
  return ctx.db.selectFrom('notifications').where('userId', '=', ctx.user.id);
}

export const listNotifications: UseCase<'notifications/list'> = async (ctx, input) => {
  const page = await pageOfRows(inboxOf(ctx).selectAll(), input, { by: ['id'], descending: true });
  const rows = page.rows.map(({ title, body, detail, ...row }) => ({
    ...row,
    title: title[ctx.language],
    body: (detail?.reveals.every(ctx.sees) ? detail.text : body)[ctx.language],
  }));
  return { ...page, rows };
};

export const countUnread: UseCase<'notifications/unread'> = async (ctx) => {
  const unread = inboxOf(ctx)
    .select('id')
    .where((eb) => eb.not('read'))
    .limit(MOST_COUNTED);
  return ctx.db
    .selectFrom(unread.as('unread'))
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
};

export const markRead: UseCase<'notifications/markRead'> = async (ctx, { id }) => {
  await ctx.db
    .updateTable('notifications')
    .set({ read: true })
    .where((eb) => eb.and({ userId: ctx.user.id, read: false, id }))
    .execute();
  return {};
};
