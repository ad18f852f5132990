import { DAY, later } from '@erp/domain/core/dates';
import type { Services } from '../../kernel/context';
import { newId } from '../../kernel/db/rows';
import { inTransaction } from '../../kernel/db/transaction';
import { notSignedIn } from '../../kernel/failures';
import type { Handler } from '../../kernel/handlers';

const IDLE_LIFETIME = 90 * DAY;

/** A refresh token is worked out and not stored, so the database holds nothing that signs anyone in. */
async function tokensOf(
  { keys, tokens }: Services,
  { id, email, generation }: { id: string; email: string; generation: number },
) {
  const named = `${id}.${generation}`;
  return {
    email,
    accessToken: await tokens.issue({ sid: id, gen: generation, email }),
    refreshToken: `${named}.${keys.sign('refresh token', named)}`,
  };
}

export async function startSession(services: Services, email: string, deviceName?: string) {
  const now = services.ports.clock.now().toISOString();
  const session = { id: newId(), email, deviceName, generation: 0, createdAt: now, lastSeenAt: now };
  await inTransaction(services.pool, 'write', ({ db }) => db.insertInto('sessions').values(session).execute());
  return tokensOf(services, session);
}

export const refreshSession: Handler<'auth/refresh'> = async ({ services }, { refreshToken = '' }) => {
  const [id = '', presented, signature = ''] = refreshToken.split('.');
  if (!services.keys.verify('refresh token', `${id}.${presented}`, signature)) throw notSignedIn();
  const now = services.ports.clock.now().toISOString();
  const generation = Number(presented) + 1;

  const { renewed, ended } = await inTransaction(services.pool, 'write', async ({ db }) => {
    const session = await db.selectFrom('sessions').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
    if (!session) return {};
    const isCurrent = session.generation === generation - 1;
    const replyWasLost = session.generation === generation && session.usedGeneration < generation;
    if ((isCurrent || replyWasLost) && later(session.lastSeenAt, IDLE_LIFETIME) > now) {
      await db.updateTable('sessions').set({ generation, lastSeenAt: now }).where('id', '=', id).execute();
      return { renewed: { ...session, generation } };
    }
    // Two holders of one token means that it was copied, and there is no telling which is the thief.
    await db.deleteFrom('sessions').where('id', '=', id).execute();
    return {
      ended: await db
        .selectFrom('users')
        .select('companyId')
        .where('email', '=', session.email)
        .where('active', '=', true)
        .executeTakeFirst(),
    };
  });

  if (ended) services.changes.announce(ended.companyId, ['sessions']);
  if (!renewed) throw notSignedIn();
  return tokensOf(services, renewed);
};

export const signOut: Handler<'auth/signout'> = async ({ tx, sessionId }) => {
  await tx.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  return {};
};
