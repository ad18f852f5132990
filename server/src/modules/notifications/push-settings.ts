import { sql } from 'kysely';
import { upsertRows } from '../../kernel/db/rows';
import type { Staged, UseCase } from '../../kernel/handlers';

export const registerDevice: UseCase<'push/register'> = async (ctx, address) => {
  await sql`select release_push_token(${address.pushToken})`.execute(ctx.db);
  await upsertRows(
    ctx.db,
    'pushDevices',
    [{ ...address, sessionId: ctx.sessionId, userId: ctx.user.id }],
    ['sessionId'],
  );
  return {};
};

export const getPushSettings: Staged<'push/settings'> = {
  prepare:
    async ({ ports: { push } }) =>
    async (ctx) => {
      const [muted, device] = await Promise.all([
        ctx.db.selectFrom('mutedKinds').select('kind').where('userId', '=', ctx.user.id).execute(),
        ctx.db.selectFrom('pushDevices').select('pushToken').where('sessionId', '=', ctx.sessionId).executeTakeFirst(),
      ]);
      return {
        services: [...push.services],
        webKey: push.webKey ?? null,
        pushToken: device?.pushToken ?? null,
        muted: muted.map(({ kind }) => kind),
      };
    },
};

export const switchKind: UseCase<'push/switch'> = async (ctx, { kind, on }) => {
  const muted = { userId: ctx.user.id, kind };
  await (
    on
      ? ctx.db.deleteFrom('mutedKinds').where((eb) => eb.and(muted))
      : ctx.db
          .insertInto('mutedKinds')
          .values(muted)
          .onConflict((conflict) => conflict.doNothing())
  ).execute();
  return {};
};
