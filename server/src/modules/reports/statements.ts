import { subjectLabels } from '@erp/domain/approvals/entities';
import { worksIn } from '@erp/domain/core/access';
import { found, notAllowed } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { asDebit, debtKindOf } from '@erp/domain/finance/debts';
import { paymentTitle, type PaymentRow } from '@erp/domain/finance/payments';
import { partyLabel } from '@erp/domain/parties/entities';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { pageOfRows } from '../../kernel/db/page';
import type { UseCase } from '../../kernel/handlers';
import { debtOf } from '../finance/debt-of';
import { lineOrder, postedLines } from '../ledger/list-ledger-entries';

const reversalOf = msg('Hủy: {what}', 'Reversed: {what}');

async function debtorOrCreditor(ctx: Ctx, partyId: string) {
  const party = found(
    await ctx.db.selectFrom('parties').select(['kind', 'name']).where('id', '=', partyId).executeTakeFirst(),
    partyLabel,
  );
  if (party.kind === 'supplier' && !ctx.may(worksIn('finance'))) throw notAllowed();
  const kind = debtKindOf[party.kind];
  // A supplier's goods not yet billed are no debt so far.
  const isTheirs = sql<boolean>`journal_lines.party_id = ${partyId} and account <> 'unbilled'`;
  return { kind, partyName: party.name, isTheirs };
}

const sumWhere = (condition: ReturnType<typeof sql>) =>
  sql<number>`coalesce(sum(amount) filter (where ${condition}), 0)::bigint`;

export const partyDebt: UseCase<'finance/debt'> = async (ctx, { partyId }) => {
  const [{ kind }, debt] = await Promise.all([debtorOrCreditor(ctx, partyId), debtOf(ctx, partyId)]);
  return { kind, ...debt };
};

export const getStatement: UseCase<'statements/get'> = async (ctx, { partyId, from, to }) => {
  const { kind, partyName, isTheirs } = await debtorOrCreditor(ctx, partyId);
  const sums = await ctx.db
    .selectFrom('journalLines')
    .select([
      sumWhere(sql`date < ${from}`).as('opening'),
      sumWhere(sql`date >= ${from} and (amount > 0) = ${kind === 'receivable'}`).as('charged'),
      sumWhere(sql`true`).as('closing'),
    ])
    .where(isTheirs)
    .where('date', '<=', to)
    .executeTakeFirstOrThrow();
  const [opening, charged, closing] = [
    asDebit(kind, sums.opening),
    asDebit(kind, sums.charged),
    asDebit(kind, sums.closing),
  ];
  return { kind, partyName, opening, charged, settled: opening + charged - closing, closing };
};

export const listStatementLines: UseCase<'statements/lines'> = async (ctx, { partyId, ...input }) => {
  const { kind, isTheirs } = await debtorOrCreditor(ctx, partyId);
  const lines = postedLines(ctx, input)
    .select([
      sql<PaymentRow['type'] | null>`(select type from payments where id = entry.source_id)`.as('type'),
      sql<string | null>`(select source_type from journal_entries where id = entry.reverses_id)`.as('reversed'),
    ])
    .where(isTheirs);
  const { rows, nextCursor } = await pageOfRows(lines, input, { by: lineOrder });
  if (!rows[0]) return { rows: [], nextCursor };

  const { date, entryId, lineNo } = rows[0];
  let { sum } = await ctx.db
    .selectFrom('journalLines')
    .select(sumWhere(sql`(date, entry_id, line_no) < (${date}, ${entryId}, ${lineNo})`).as('sum'))
    .where(isTheirs)
    .where('date', '<=', date)
    .executeTakeFirstOrThrow();
  const described = rows.map(({ type, reversed, ...row }) => {
    const what = type && reversed !== 'invoice' ? paymentTitle({ kind, type }) : subjectLabels[kind];
    sum += row.amount;
    return {
      ...row,
      kind,
      what: reversed ? reversalOf({ what }) : what,
      amount: asDebit(kind, row.amount),
      balance: asDebit(kind, sum),
    };
  });
  return { rows: described, nextCursor };
};
