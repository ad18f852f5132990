import { moneyText } from '@erp/domain/core/format';
import { found, refused } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { staffDebtLabel } from '@erp/domain/finance/payments';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { foldsToWords } from '../../kernel/db/search';
import type { UseCase } from '../../kernel/handlers';
import { credit, debit, postEntries } from '../ledger/post-entries';
import { requireFigures } from './locks';
import { postCashFlow } from './post-payment';
import { getPayment } from './read-payments';

const m = {
  nothingLeft: msg('Đề nghị {number} không còn khoản nào chưa chi.', 'Request {number} has nothing left to pay.'),
  overpays: msg(
    'Đề nghị {number} chỉ còn {left} chưa chi. Hãy nhập số tiền không lớn hơn.',
    'Request {number} has only {left} left to pay. Enter that or less.',
  ),
};

const debtsOf = (ctx: Ctx) =>
  ctx.db
    .selectFrom('staffDebts')
    .innerJoin('users', 'users.id', 'staffDebts.userId')
    .selectAll('staffDebts')
    .select([
      'users.fullName as userName',
      sql<string>`(select name from expense_categories where code = category)`.as('categoryName'),
    ]);

export const listStaffDebts: UseCase<'staffDebts/list'> = (ctx, { unpaid, billable, requestId, ...page }) => {
  const debts = debtsOf(ctx)
    .where((eb) => eb.and({ 'staffDebts.id': requestId }))
    .where(foldsToWords(['number', 'users.fullName'], page.search))
    .$if(unpaid !== undefined, (all) => all.where('unpaid', unpaid ? '>' : '=', sql.lit(0)))
    .$if(Boolean(billable), (all) => all.where(sql<boolean>`type = 'spend' and billed + closed < amount`));
  return pageOfRows(debts, page, { by: ['staffDebts.date', 'staffDebts.id'], descending: true });
};

export const getStaffDebt: UseCase<'staffDebts/get'> = async (ctx, { id }) =>
  found(await debtsOf(ctx).where('staffDebts.id', '=', id).executeTakeFirst(), staffDebtLabel);

export const lockStaffDebt = async (ctx: Ctx, id: string) =>
  found(
    await ctx.db.selectFrom('staffDebts').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst(),
    staffDebtLabel,
  );

export const addToStaffDebt = (ctx: Ctx, id: string, { paid = 0, billed = 0, passedOn = 0, closed = 0 }) =>
  ctx.db
    .updateTable('staffDebts')
    .set((eb) => ({
      paid: eb('paid', '+', paid),
      billed: eb('billed', '+', billed),
      passedOn: eb('passedOn', '+', passedOn),
      closed: eb('closed', '+', closed),
    }))
    .where('id', '=', id)
    .execute();

/** Takes back this much of a request's expense, and of what is owed for it. */
export const releaseLines = ({ userId, category }: { userId: string; category: string }, amount: number) => [
  debit('owedToStaff', amount, { partyId: userId }),
  credit('opex', amount, { category }),
];

export const payStaffDebt: UseCase<'staffDebts/pay'> = async (ctx, { id, ...terms }) => {
  requireFigures(ctx, 'staff');
  const { number, unpaid, userId } = await lockStaffDebt(ctx, id);
  if (terms.amount > unpaid) {
    const text = unpaid
      ? m.overpays({ number, left: moneyText(unpaid, ctx.company.currency) })
      : m.nothingLeft({ number });
    throw refused('overpayment', text, { field: 'amount' });
  }
  const [payment] = await Promise.all([
    postCashFlow(
      ctx,
      terms,
      { kind: 'staff', type: 'payment', requestId: id },
      debit('owedToStaff', terms.amount, { partyId: userId }),
    ),
    addToStaffDebt(ctx, id, { paid: terms.amount }),
  ]);
  return getPayment(ctx, payment);
};

/** Dated with the request while its month is open, so that the month's budget gets the money back. */
export const closeStaffDebt: UseCase<'staffDebts/close'> = async (ctx, { id }) => {
  const debt = await lockStaffDebt(ctx, id);
  const { number, unpaid, date } = debt;
  if (!unpaid) throw refused('nothing_left', m.nothingLeft({ number }));
  await Promise.all([
    addToStaffDebt(ctx, id, { closed: unpaid }),
    postEntries(ctx, [
      { sourceType: 'request', sourceId: id, reference: number, date, lines: releaseLines(debt, unpaid) },
    ]),
  ]);
  return getStaffDebt(ctx, { id });
};
