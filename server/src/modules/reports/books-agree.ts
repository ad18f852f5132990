import type { Text } from '@erp/domain/core/text';
import type { DebtKind } from '@erp/domain/finance/debts';
import { standardAccounts, type StandardAccount } from '@erp/domain/ledger/accounts';
import { ALL_TIME } from '@erp/domain/reports/periods';
import { sql, type Expression } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';
import { unbilledLines } from '../finance/unbilled-receipts';
import { totalsOf, type Totals } from '../ledger/totals';

/** One figure that is kept twice: by its documents, and in the journal. */
export interface BookCheck {
  key: string;
  label: Text;
  documents(ctx: CompanyCtx): Expression<unknown>;
  ledger(totals: Totals): number;
}

function ofAccount(account: StandardAccount, documents: BookCheck['documents']): BookCheck {
  const { name, kind } = standardAccounts[account];
  const side = kind === 'liability' ? 'netCredit' : 'net';
  return { key: account, label: name, documents, ledger: (totals) => totals[side]({ account }) };
}

const ofDebts = (kind: DebtKind) =>
  ofAccount(
    kind,
    () => sql`
      (select coalesce(sum(amount - paid_amount), 0) from invoices where kind = ${kind} and open_until = 'infinity')
      - (select coalesce(sum(unused), 0) from payments where kind = ${kind} and unused > 0)`,
  );

export const bookChecks: BookCheck[] = [
  ofAccount('stock', () => sql`(select sum(value) from item_stock)`),
  // Materials issued less output received, on open orders only: a finished one must have left nothing behind.
  ofAccount(
    'wip',
    () => sql`(
      select -sum(coalesce(move.origin_value, move.value))
      from production_orders,
        lateral (select id from stock_vouchers
          where source_id = production_orders.id and source_type = 'productionOrder' offset 0) voucher,
        lateral (select * from stock_moves where voucher_id = voucher.id offset 0) move
      where is_open and move.type in ('receipt', 'issue'))`,
  ),
  ofDebts('receivable'),
  ofDebts('payable'),
  ofAccount(
    'unbilled',
    (ctx) => sql`${unbilledLines(ctx).select(sql`coalesce(sum(line.value), 0)`.as('value'))}
      - (select coalesce(sum(awaited), 0) from invoices where awaited > 0)`,
  ),
];

export async function booksAgree(ctx: CompanyCtx) {
  const documentsOf = async (check: BookCheck) => {
    const sum = sql<number>`coalesce(${check.documents(ctx)}, 0)::bigint`.as('sum');
    return { check, documents: (await ctx.db.selectNoFrom(sum).executeTakeFirstOrThrow()).sum };
  };
  const [totals, counted] = await Promise.all([totalsOf(ctx, ALL_TIME), Promise.all(bookChecks.map(documentsOf))]);
  const checks = counted.map(({ check, documents }) => {
    const ledger = check.ledger(totals);
    return {
      key: check.key,
      label: check.label,
      documents,
      ledger,
      difference: documents - ledger,
      agrees: documents === ledger,
    };
  });
  return { agree: checks.every((check) => check.agrees), checks };
}
