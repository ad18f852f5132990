import type { Input } from '@erp/domain/contract';
import { indexById, unique } from '@erp/domain/core/collections';
import { addDays } from '@erp/domain/core/dates';
import { notFound } from '@erp/domain/core/refusal';
import { asDebit, partyKindOf } from '@erp/domain/finance/debts';
import { partyLabels } from '@erp/domain/parties/entities';
import type { Ctx } from '../../kernel/context';
import { anyOf, insertRows, newId } from '../../kernel/db/rows';
import { credit, debit, postEntries, postingDate } from '../ledger/post-entries';
import { duplicateInvoice } from './save-invoice';

type Debt = Input<'invoices/saveOpening'>;

/** One invoice is one party, series and number, whatever their case and the number's leading zeros. */
export const invoiceKey = ({ partyId, series, number }: Pick<Debt, 'partyId' | 'series' | 'number'>): string =>
  JSON.stringify([partyId, series ?? '', number.replace(/^0+/, '')]).toUpperCase();

/** The invoices that these parties have already, by `invoiceKey`. */
export async function invoicesByKey(ctx: Ctx, partyIds: string[]) {
  const invoices = await ctx.db
    .selectFrom('invoices')
    .select(['id', 'partyId', 'series', 'number', 'origin', 'amount'])
    .where('partyId', '=', anyOf(partyIds))
    .where('origin', '<>', 'delivery')
    .where('reversed', '=', false)
    .execute();
  return new Map(invoices.map((invoice) => [invoiceKey(invoice), invoice]));
}

/** Unpaid invoices from before the books were opened. One that is there already, for the same amount, is left alone. */
export async function saveOpeningDebts(ctx: Ctx, debts: Debt[]): Promise<{ id: string }[]> {
  const partyIds = unique(debts.map((debt) => debt.partyId));
  const [parties, known] = await Promise.all([
    ctx.db
      .selectFrom('parties')
      .select(['id', 'kind', 'paymentTermsDays'])
      .where('id', '=', anyOf(partyIds))
      .execute()
      .then(indexById),
    invoicesByKey(ctx, partyIds),
  ]);
  const stamp = { origin: 'opening', status: 'approved', vat: 0, userId: ctx.user.id, createdAt: ctx.now } as const;
  const invoices = debts.map((debt) => {
    const party = parties.get(debt.partyId);
    if (party?.kind !== partyKindOf[debt.kind]) throw notFound(partyLabels[partyKindOf[debt.kind]]);
    const twin = known.get(invoiceKey(debt));
    if (twin && (twin.origin !== 'opening' || twin.amount !== debt.amount)) throw duplicateInvoice();
    const dates = {
      dueDate: debt.dueDate ?? addDays(debt.date, party.paymentTermsDays),
      postedOn: postingDate(ctx, debt.date),
    };
    return { ...debt, ...dates, ...stamp, series: debt.series || null, id: twin?.id ?? newId() };
  });

  const fresh = invoices.filter((invoice) => !known.has(invoiceKey(invoice)));
  ctx.db.refuseViolations({ invoices_number: duplicateInvoice });
  await insertRows(ctx.db, 'invoices', fresh);
  await postEntries(
    ctx,
    fresh.map(({ id, kind, partyId, number, date, amount }) => ({
      sourceType: 'invoice',
      sourceId: id,
      reference: number,
      date,
      lines: [debit(kind, asDebit(kind, amount), { partyId }), credit('equity', asDebit(kind, amount))],
    })),
  );
  return invoices.map(({ id }) => ({ id }));
}
