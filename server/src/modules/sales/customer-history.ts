import type { RowOf } from '@erp/domain/contract';
import { sql } from 'kysely';
import { pageOfRows } from '../../kernel/db/page';
import { foldsToWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';
import { getParty } from '../parties/read-parties';

/** Each part is put in order by its own index, so that they are merged and a page reads only its own rows. */
const eventsOf = (customerId: string) => sql<{ id: string; date: string }>`(
  (select 'order'::text as record, id, number, date, grand_total as amount,
    status, null::text as type, delivered, null::date as due_date, false as reversed
    from orders where customer_id = ${customerId} order by date desc, id desc)
  union all
  (select 'invoice'::text, id, number, date, amount, status, null::text, false, due_date, reversed
    from invoices where party_id = ${customerId} and posted_on is not null order by date desc, id desc)
  union all
  (select 'payment'::text, id, number, date, amount, null::text, type, false, null::date as due_date, reversed_on is not null
    from payments where party_id = ${customerId} order by date desc, id desc))`;

export const customerHistory: UseCase<'customers/history'> = async (ctx, { customerId, ...page }) => {
  const theirs = ctx.db
    .selectFrom(eventsOf(customerId).as('events'))
    .selectAll()
    .where(foldsToWords(['number'], page.search))
    .$castTo<RowOf<'customers/history'>>();
  const [history] = await Promise.all([
    pageOfRows(theirs, page, { by: ['date', 'id'], descending: true }),
    getParty(ctx, 'customer', customerId),
  ]);
  return history;
};
