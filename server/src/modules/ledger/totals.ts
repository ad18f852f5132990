import { groupBy } from '@erp/domain/core/collections';
import { addDays, monthOf, type Period } from '@erp/domain/core/dates';
import { overLimit } from '@erp/domain/core/refusal';
import type { AccountKind } from '@erp/domain/ledger/accounts';
import { slicesOf, type Span } from '@erp/domain/reports/periods';
import { sql } from 'kysely';
import type { CompanyCtx } from '../../kernel/context';

interface Total {
  account: string;
  kind: AccountKind;
  category: string;
  /** Text, since years of turnover can pass what a number holds exactly while the balance stays small. */
  debit: string;
  credit: string;
}

type Filter = Partial<Pick<Total, 'account' | 'kind' | 'category'>>;

/** What was posted in a period, to be added up by account, kind of account or category. */
export class Totals {
  constructor(readonly rows: readonly Total[]) {}

  /** Debits less credits. */
  net(filter: Filter): number {
    return this.sum(filter, (row) => BigInt(row.debit) - BigInt(row.credit));
  }

  /** Credits less debits. */
  netCredit(filter: Filter): number {
    return 0 - this.net(filter);
  }

  side(side: 'debit' | 'credit', filter: Filter = {}): number {
    return this.sum(filter, (row) => BigInt(row[side]));
  }

  private sum(filter: Filter, amountOf: (row: Total) => bigint): number {
    const keys = Object.keys(filter) as (keyof Filter)[];
    const rows = this.rows.filter((row) => keys.every((key) => row[key] === filter[key]));
    const total = Number(rows.reduce((sum, row) => sum + amountOf(row), 0n));
    if (!Number.isSafeInteger(total)) throw overLimit();
    return total;
  }
}

/** Reads whole months where it can, and days at each end. `by` also groups by the first day of each day or month. */
function readTotals(ctx: CompanyCtx, { from, to }: Period, by?: Span) {
  ctx.dependsOn('journalLines');
  const firstWholeMonth = monthOf(addDays(from, -1), 1).from;
  const end = addDays(to, 1);
  const afterWholeMonths = monthOf(end).from;
  const [monthsStart, monthsEnd] =
    by !== 'day' && firstWholeMonth < afterWholeMonths ? [firstWholeMonth, afterWholeMonths] : [end, end];

  const part = (span: Span, start: string, before: string) =>
    ctx.db
      .selectFrom('ledgerTotals')
      .select(['start', 'account', 'category', 'debit', 'credit'])
      .where('span', '=', span)
      .where('start', '>=', start)
      .where('start', '<', before);
  const parts = part('month', monthsStart, monthsEnd)
    .$if(from < monthsStart, (months) => months.unionAll(part('day', from, monthsStart)))
    .$if(monthsEnd < end, (months) => months.unionAll(part('day', monthsEnd, end)));

  return ctx.db
    .selectFrom(parts.as('parts'))
    .select([
      sql<string | null>`date_trunc(${by ?? null}, start::timestamp)::date`.as('slice'),
      'account',
      'category',
      sql<AccountKind>`(select kind from accounts where key = account)`.as('kind'),
      sql<string>`sum(debit)`.as('debit'),
      sql<string>`sum(credit)`.as('credit'),
    ])
    .groupBy(['slice', 'account', 'category'])
    .execute();
}

export const totalsOf = async (ctx: CompanyCtx, period: Period) => new Totals(await readTotals(ctx, period));

/** The totals of a whole period, and of each of its days or months. */
export async function totalsBy(ctx: CompanyCtx, period: Period, by: Span) {
  const rows = await readTotals(ctx, period, by);
  const bySlice = groupBy(rows, (row) => row.slice);
  const slices = slicesOf(period, by).map((slice) => ({
    period: slice,
    totals: new Totals(bySlice.get(by === 'day' ? slice.from : monthOf(slice.from).from) ?? []),
  }));
  return { whole: new Totals(rows), slices };
}
