import type { NotificationKind } from '@erp/domain/notifications/kinds';
import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { anyOf } from '../../kernel/db/rows';
import { enqueue, type Job } from '../../kernel/jobs';

/** One stock count can raise hundreds of alerts. The inbox has them all, and a phone need not ring for each. */
const MOST_AT_ONCE = 5;

/** One job for each device, so that retrying one does not ring the others again. */
export const sendPush: Job<{ id: string; sessionId: string; urgent?: boolean }> = {
  name: 'send push',
  async call({ ports, inCompany }, { id, sessionId, urgent = false }) {
    // Read now and not when queued: the device may have changed hands meanwhile.
    const due = await inCompany((ctx) =>
      ctx.db
        .selectFrom('notifications')
        .innerJoin('pushDevices', 'pushDevices.userId', 'notifications.userId')
        .innerJoin('users', 'users.id', 'notifications.userId')
        .select(['title', 'body', 'refType', 'refId', 'service', 'pushToken', 'language'])
        .where((eb) => eb.and({ 'notifications.id': id, sessionId, read: false }))
        .executeTakeFirst(),
    );
    if (!due || !ports.push.services.includes(due.service)) return;

    const { title, body, language, refType, refId, service, pushToken } = due;
    const push = { service, to: pushToken, title: title[language], body: body[language], urgent };
    if ((await ports.push.send({ ...push, data: { id, refType, refId } })) === 'invalidToken')
      await inCompany((ctx) => ctx.db.deleteFrom('pushDevices').where('pushToken', '=', pushToken).execute());
  },
};

export async function queuePushes(
  ctx: CompanyCtx,
  kind: NotificationKind,
  byUser: Map<string, { id: string; urgent?: boolean }[]>,
): Promise<void> {
  const devices = await ctx.db
    .selectFrom('pushDevices')
    .select(['userId', 'sessionId'])
    .where('userId', '=', anyOf([...byUser.keys()]))
    .where(sql<boolean>`not exists (select from muted_kinds where user_id = push_devices.user_id and kind = ${kind})`)
    .execute();
  const pushes = devices.flatMap(({ userId, sessionId }) =>
    (byUser.get(userId) ?? []).slice(0, MOST_AT_ONCE).map(({ id, urgent }) => ({ payload: { id, sessionId, urgent } })),
  );
  await enqueue(ctx, sendPush, ...pushes);
}
