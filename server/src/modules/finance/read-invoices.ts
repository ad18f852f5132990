import { groupBy } from '@erp/domain/core/collections';
import { found } from '@erp/domain/core/refusal';
import { dueDatesAt } from '@erp/domain/finance/aging';
import { invoiceLabel } from '@erp/domain/finance/fields';
import { upTo } from '@erp/domain/reports/periods';
import { sql } from 'kysely';
import type { CompanyCtx, Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import { anyOf } from '../../kernel/db/rows';
import type { UseCase } from '../../kernel/handlers';
import { fileIdsOf, filesOf } from '../files/attach';
import { searchDocuments } from '../parties/search-documents';
import { billedBy, describeReceipts } from './bill-receipts';

const partyName = sql<string>`(select name from parties where id = invoices.party_id)`.as('partyName');
const unpaidNow = sql<number>`amount - paid_amount`;

/** What is unpaid now, plus what was settled after the date. */
export const unpaidAt = (date: string) => sql<number>`(${unpaidNow} + case when settled_on > ${date}
  then (select sum(amount) from settlements where invoice_id = invoices.id and date > ${date})::bigint else 0 end)`;

/** Those that may have been unpaid at a date. */
export const invoicesOpenAt = (ctx: CompanyCtx, date: string) =>
  ctx.db.selectFrom('invoices').where('openUntil', '>', date).where('postedOn', '<=', date);

async function searchInvoices(ctx: Ctx, search?: string) {
  const byLegalNumber = search
    ? await ctx.db
        .selectFrom('invoices')
        .select('id')
        .where(sql<boolean>`legal_digits = (select nullif(digits_of(${search}), ''))`)
        .execute()
    : [];
  return searchDocuments(
    ctx,
    'invoices',
    search,
    byLegalNumber.map(({ id }) => id),
  );
}

export const listInvoices: UseCase<'invoices/list'> = async (ctx, { kind, partyId, status, bucket, ...input }) => {
  const { matches } = await searchInvoices(ctx, input.search);
  const asOf = input.unpaidAt ?? (bucket && ctx.today);
  const invoices = (asOf ? invoicesOpenAt(ctx, asOf) : ctx.db.selectFrom('invoices'))
    .select(['id', 'kind', 'origin', 'partyId', partyName, 'series', 'number', 'legalNumber', 'date', 'dueDate'])
    .select(['amount', 'vat', 'paidAmount', (asOf ? unpaidAt(asOf) : unpaidNow).as('unpaid'), 'status', 'reversed'])
    .select(['category', 'note', 'approvalId', 'orderId', 'requestId', 'userId'])
    .where((eb) => eb.and({ kind, partyId, status }))
    .where(matches)
    .$if(status === 'approved' || status === 'partial', (all) => all.where('openUntil', '=', sql.lit('infinity')))
    .$if(status === 'draft' || status === 'pending', (all) => all.where('postedOn', 'is', null));
  if (!asOf) return pageOfRows(invoices, input, { by: ['date', 'id'], descending: input.descending ?? true });

  const due = bucket && (bucket === 'overdue' ? upTo(asOf) : dueDatesAt(asOf)[bucket]);
  const inBucket = due ? invoices.where('dueDate', '>=', due.from).where('dueDate', '<=', due.to) : invoices;
  return pageOfRows(inBucket.where(unpaidAt(asOf), '>', 0), input, {
    by: [input.sort ?? 'dueDate', 'id'],
    descending: input.descending,
  });
};

type Bill = Pick<Awaited<ReturnType<typeof describedInvoice>>, 'id' | 'kind' | 'postedOn' | 'receipts' | 'reversed'>;

/** The receipt lines that each bill covers, by its id. */
async function receiptsOn(ctx: Ctx, invoices: Bill[]) {
  const bills = invoices.filter(({ kind, reversed }) => kind !== 'receivable' && !reversed);
  const postedIds = bills.flatMap(({ id, postedOn }) => (postedOn ? id : []));
  const covered = [
    ...(postedIds.length ? await billedBy(ctx, postedIds) : []),
    ...bills.flatMap(({ id, postedOn, receipts }) =>
      postedOn ? [] : receipts.map((line) => ({ ...line, sourceId: id })),
    ),
  ];
  const described = await describeReceipts(
    ctx,
    covered.map((line) => line.moveId),
  );
  const lines = covered.flatMap((line) => {
    const receipt = described.get(line.moveId);
    return receipt ? { ...receipt, ...line } : [];
  });
  return groupBy(lines, (line) => line.sourceId);
}

const settlementsOf = (ctx: Ctx) =>
  ctx.db
    .selectFrom('settlements')
    .innerJoin('payments', 'payments.id', 'settlements.paymentId')
    .select(['invoiceId', 'paymentId', 'number', 'type', 'settlements.date', 'settlements.amount'])
    .orderBy('settlements.date')
    .orderBy('settlements.id');

export async function describedInvoice(ctx: Ctx, id: string) {
  const invoice = ctx.db
    .selectFrom('invoices')
    .selectAll()
    .select([
      partyName,
      unpaidNow.as('unpaid'),
      sql<string | null>`(select name from expense_categories where code = invoices.category)`.as('categoryName'),
      sql<string | null>`(select reason from approvals where id = invoices.approval_id and status = 'rejected')`.as(
        'rejectionReason',
      ),
      sql<string | null>`(select number from orders where id = invoices.order_id)`.as('orderNumber'),
      sql<string | null>`(select number from staff_debts where id = invoices.request_id)`.as('requestNumber'),
      sql<number>`(select coalesce(sum(unused), 0)::bigint from payments where party_id = invoices.party_id and unused > 0)`.as(
        'credits',
      ),
    ])
    .where('id', '=', id);
  return found(await invoice.executeTakeFirst(), invoiceLabel);
}

export const getInvoice: UseCase<'invoices/get'> = async (ctx, { id }) => {
  const [invoice, files, settlements] = await Promise.all([
    describedInvoice(ctx, id),
    filesOf(ctx, id),
    settlementsOf(ctx).where('invoiceId', '=', id).execute(),
  ]);
  return {
    ...invoice,
    files,
    fileIds: files.map((file) => file.id),
    settlements,
    receipts: (await receiptsOn(ctx, [invoice])).get(id) ?? [],
  };
};

export async function invoicesWithLines(ctx: Ctx, ids: string[]) {
  const [invoices, allSettlements] = await Promise.all([
    ctx.db
      .selectFrom('invoices')
      .select(['id', 'kind', 'series', 'number', 'lines', 'postedOn', 'receipts', 'reversed'])
      .select([partyName, fileIdsOf('invoices.id').as('fileIds')])
      .where('id', '=', anyOf(ids))
      .execute(),
    settlementsOf(ctx).where('invoiceId', '=', anyOf(ids)).execute(),
  ]);
  const settlements = groupBy(allSettlements, (settlement) => settlement.invoiceId);
  const receipts = await receiptsOn(ctx, invoices);
  return invoices.map((invoice) => ({
    ...invoice,
    settlements: settlements.get(invoice.id) ?? [],
    receipts: receipts.get(invoice.id) ?? [],
  }));
}
