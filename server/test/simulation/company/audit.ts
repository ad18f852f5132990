import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '@erp/domain/core/collections';
import { MINUTE } from '@erp/domain/core/dates';

const RECOVERY_MS = 30_000;

const TAGS = `select substr(tag, 5) as "clientId" from (
  ${['stock_vouchers', 'orders', 'invoices', 'payments', 'requests', 'production_orders'].map((table) => `select note from ${table}`).join(' union all ')}
  union all select reason from production_entries where reverses_id is null
  union all select memo from journal_entries
) documents (tag) where tag like 'tag %'`;

/** Compares what people were told with what the database holds. */
export async function lostOrDoubledWrites(rowsOf, acknowledged) {
  const byClientId = async (query) => groupBy(await rowsOf(query), (row) => row.clientId);
  const documents = await byClientId(TAGS);
  const logged = await byClientId('select client_id as "clientId", refused from commands');
  return [...acknowledged].flatMap(([clientId, { name, isApplied, isTagged }]) => {
    const told = `${name} ${clientId} was ${isApplied ? 'acknowledged' : 'refused'}`;
    const made = documents.get(clientId)?.length ?? 0;
    if (isTagged && made !== Number(isApplied)) return `${told}, and made ${made} documents`;
    return logged.get(clientId)?.[0].refused === !isApplied ? [] : `${told}, which the log does not say`;
  });
}

/** Waits for jobs and sockets to catch up with no help but the passing of time, and lists what never arrived. */
export async function undelivered(rowsOf, { deployment, invited, watchers, pallets }) {
  const deadline = Date.now() + RECOVERY_MS;
  const notifications = await rowsOf(
    'select id from notifications where user_id in (select user_id from push_devices)',
  );
  for (;;) {
    const mailed = new Set(deployment.mails.map(({ to }) => to));
    const missing = [
      ...notifications
        .filter(({ id }) => !deployment.pushed.has(id))
        .map(({ id }) => `Notification ${id} was never pushed`),
      ...invited.filter((email) => !mailed.has(email)).map((email) => `${email} was never invited`),
      ...watchers.filter(({ latest }) => !isDeepStrictEqual(latest, pallets)).map(() => 'A socket stayed behind'),
    ];
    if (!missing.length || Date.now() > deadline) return missing;
    deployment.advanceClock(5 * MINUTE);
    await sleep(250);
  }
}
