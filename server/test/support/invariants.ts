import { sql } from 'kysely';
import { inCompany } from '../../src/kernel/scopes';
import { booksAgree } from '../../src/modules/reports/books-agree';

/** The keys for which two lists of `(key, amount)` add up differently. */
const unequalSums = (left, right) => `
  select key from (select * from (${left}) l (key, amount) union all select key, -amount from (${right}) r (key, amount)) parts
  group by key having sum(amount) <> 0`;

/** A minimum has no history, so an item whose minimum changed after its first move cannot be judged. */
const hasKeptItsMinimum = `not exists (
  select from commands where not refused
    and (record_id = items.id and input::jsonb ?| '{minStock,archived}' or operation = 'imports/commit')
    and commands.id > (select id from stock_moves where item_id = items.id order by date, seq limit 1))`;

/** Each rule, with the query that finds what breaks it. They read all history, which "Books agree" has no time for. */
const rules = {
  'a lot equals its moves': unequalSums('select id, qty from stock_lots', 'select lot_id, qty from stock_moves'),
  'no lot is negative': 'select id from stock_lots where qty < 0',
  'only lots and serials expire': `
    select stock_lots.id from stock_lots join items on items.id = item_id
    where qty > 0 and expiry is not null and tracking = 'none'`,
  'an item equals its lots': unequalSums(
    'select item_id, on_hand from item_stock',
    'select item_id, qty from stock_lots',
  ),
  'an item is worth its moves': unequalSums(
    'select item_id, value from item_stock',
    'select item_id, value from stock_moves',
  ),
  'running balances follow from the moves, day by day': `
    select id from (
      select *, sum(qty) over running as qty_so_far, sum(value) over running as value_so_far
      from stock_moves window running as (partition by item_id order by date, seq)
    ) move where (on_hand_after, value_after) <> (qty_so_far, value_so_far) or on_hand_after < 0 or value_after < 0`,
  'stock and its account move on the same days': unequalSums(
    'select date, value from stock_moves',
    `select date, amount from journal_lines where account = 'stock'`,
  ),
  'no more of a receipt goes back than came in': `
    select coalesce(origin_id, id) from stock_moves group by 1
    having bool_or(type = 'receipt' and origin_id is null) and sum(qty) < 0`,
  'what is reserved is what confirmed orders wait for': unequalSums(
    'select item_id, reserved from item_stock',
    `select item_id, qty - delivered_qty from order_lines where (select status from orders where id = order_id) = 'confirmed'`,
  ),
  'every entry balances': 'select entry_id from journal_lines group by 1 having sum(amount) <> 0',
  'daily totals equal the journal': unequalSums(
    `select account || category || start, debit - credit from ledger_totals where span = 'day'`,
    'select account || category || date, amount from journal_lines',
  ),
  'monthly totals equal the journal': unequalSums(
    `select account || category || left(start::text, 7), debit - credit from ledger_totals where span = 'month'`,
    'select account || category || left(date::text, 7), amount from journal_lines',
  ),
  'each party owes what its documents say': unequalSums(
    `select party_id, amount - paid_amount from invoices where posted_on is not null
     union all select party_id, -unused from payments`,
    `select party_id, case account when 'payable' then -amount else amount end
     from journal_lines where account in ('receivable', 'payable')`,
  ),
  'an invoice is paid by its settlements': unequalSums(
    'select id, paid_amount from invoices',
    'select invoice_id, amount from settlements where invoice_id is not null',
  ),
  'a clientId has one outcome':
    'select client_id from commands where client_id is not null group by 1 having count(*) > 1',
  'an approval has one decision': unequalSums(
    `select id || status, 1 from approvals where approver_id is not null`,
    `select record_id || (input ->> 'decision'), 1 from commands where operation = 'approvals/decide' and not refused`,
  ),
  'a request stands as its approval does': `
    select id from requests where status <> (select status from approvals where id = approval_id)`,
  'an invoice is pending while its approval is': unequalSums(
    `select id, 1 from invoices where status = 'pending'`,
    `select ref_id, 1 from approvals where type = 'invoice' and status = 'pending'`,
  ),
  'low-stock alerts equal crossings': `select key from (${unequalSums(
    `select item_id, 1 from (
       select item_id, sum(qty) as moved, (array_agg(on_hand_after order by seq desc))[1] as left_over
       from stock_moves group by item_id, voucher_id
     ) voucher join items on items.id = item_id
     where not archived and left_over < min_stock and left_over - moved >= min_stock`,
    `select ref_id, max(told) from (
       select ref_id, created_at, count(*) as told from notifications where kind = 'lowStock' group by 1, 2, user_id
     ) each_person group by ref_id, created_at`,
  )}) unequal where (select ${hasKeptItsMinimum} from items where id = key)`,
  // A manager's correction supplies the times that punches lack, so corrected shifts are left out.
  'counted punches alternate': `
    select id from (
      select punch.id, kind, lag(kind, 1, 'out') over (
        partition by punch.user_id order by at, started_at, ended_at, shifts.id, kind
      ) as before
      from attendance punch join shifts on shifts.id = shift_id
      where state <> 'void' and shifts.id not in (select shift_id from shift_corrections)
    ) punches where kind = before`,
};

const findBreaches = sql.raw(
  Object.entries(rules)
    .map(([rule, query]) => `(select '${rule}: ' || key as breach from (${query}) found (key) limit 3)`)
    .join(' union all '),
);

/** What is wrong in a company at rest: first by "Books agree", then by the rules above. */
export const brokenInvariants = ({ services }, companyId) =>
  inCompany(services, companyId, async (ctx) => {
    const [{ checks }, { rows }] = await Promise.all([booksAgree(ctx), findBreaches.execute(ctx.db)]);
    return [
      ...checks
        .filter(({ agrees }) => !agrees)
        .map((check) => `${check.key} equals its account: off by ${check.difference}`),
      ...rows.map(({ breach }) => breach),
    ];
  });

/** Gives a function that checks every company in which a command has run since it was last called. */
export function invariantWatch(server) {
  const seen = new Map();
  return async () => {
    const { rows } = await server.services.pool.query('select company_id as id, count(*) from commands group by 1');
    const broken = [];
    for (const { id, count } of rows) {
      if (seen.get(id) !== count) broken.push(...(await brokenInvariants(server, id)));
      seen.set(id, count);
    }
    return broken;
  };
}
