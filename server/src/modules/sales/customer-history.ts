import type { RowOf } from '@erp/domain/contract';
import { sql } from 'kysely';
import { pageOfRows } from '../../kernel/db/page';
import { foldsToWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';
import { getParty } from '../parties/read-parties';

/** With no condition of their own, the three indexes are merged in order and a page reads only its own rows. */
const events = sql<{ id: string; date: string; partyId: string }>`(
  select 'order'::text as record, customer_id as party_id, id, number, date, grand_total as amount,
    status, null::text as type, delivered, null::date as due_date, false as reversed from orders
  union all
  select 'invoice', party_id, id, number, date, amount, status, null, false, due_date, reversed from invoices
  union all
  select 'payment', party_id, id, number, date, amount, null, type, false, null, reversed_on is not null from payments)`;

export const customerHistory: UseCase<'customers/history'> = async (ctx, { customerId, ...page }) => {
  const theirs = ctx.db
    .selectFrom(events.as('events'))
    .selectAll()
    .where('partyId', '=', customerId)
    .where(foldsToWords(['number'], page.search))
    .$castTo<RowOf<'customers/history'>>();
  const [history] = await Promise.all([
    pageOfRows(theirs, page, { by: ['date', 'id'], descending: true }),
    getParty(ctx, 'customer', customerId),
  ]);
  return history;
};
