import { DAY, later, MINUTE } from '@erp/domain/core/dates';
import { Refusal } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { sql } from 'kysely';
import type { Services } from '../../kernel/context';
import { inTransaction } from '../../kernel/db/transaction';

const limits = {
  codesForAddress: { most: 8, within: 10 * MINUTE },
  /** With five tries a code, this is what bounds guessing. */
  codesForAddressDaily: { most: 40, within: DAY },
  /** Room for a factory of 500 behind one router, at the start of a shift. */
  codesFromNetwork: { most: 1500, within: 10 * MINUTE },
  triesFromNetwork: { most: 3000, within: 10 * MINUTE },
};

const tooMany = msg(
  'Đã thử quá nhiều lần. Hãy thử lại sau {count} phút.',
  'Too many tries. Try again in {count} minutes.',
  'Too many tries. Try again in a minute.',
);

/** Counted in the database, so that the limits hold across processes. */
export async function countAgainst(
  { pool, ports, keys }: Services,
  limit: keyof typeof limits,
  who: string,
): Promise<void> {
  const now = ports.clock.now().toISOString();
  const { hits, resetsAt } = await inTransaction(pool, 'write', ({ db }) =>
    db
      .insertInto('rateLimits')
      .values({ key: keys.sign('rate limit', `${limit} ${who}`), hits: 1, resetsAt: later(now, limits[limit].within) })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          hits: sql`case when rate_limits.resets_at > ${now} then rate_limits.hits + 1 else 1 end`,
          resetsAt: sql`case when rate_limits.resets_at > ${now} then rate_limits.resets_at else excluded.resets_at end`,
        }),
      )
      .returning(['hits', 'resetsAt'])
      .executeTakeFirstOrThrow(),
  );
  if (hits > limits[limit].most) {
    throw new Refusal(
      429,
      'too_many',
      tooMany({ count: Math.ceil((Date.parse(resetsAt) - Date.parse(now)) / MINUTE) }),
    );
  }
}
