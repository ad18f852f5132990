import { unique } from '@erp/domain/core/collections';
import { addDays } from '@erp/domain/core/dates';
import { MAX_MONEY } from '@erp/domain/core/numbers';
import type { RecordType } from '@erp/domain/core/records';
import { overLimit, refused } from '@erp/domain/core/refusal';
import { fold, msg } from '@erp/domain/core/text';
import type { StandardAccount } from '@erp/domain/ledger/accounts';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { anyOf, insertRows, newId } from '../../kernel/db/rows';

/** Smaller amounts skip the check of balances: it takes 100,000 of them to reach the limit. */
const LARGE_AMOUNT = 1e10;

const justClosed = msg('Kỳ này vừa được khóa sổ. Hãy gửi lại.', 'That period has just been closed. Send this again.');

export interface Line {
  /** A standard account, or the key of one that the company added. */
  account: StandardAccount | (string & {});
  /** Debits are positive and credits negative. */
  amount: number;
  category?: string;
  partyId?: string | null;
}

export interface Entry {
  id?: string;
  sourceType: RecordType;
  sourceId: string;
  /** The document's number. */
  reference: string;
  /** Today unless given. */
  date?: string;
  memo?: string | null;
  reversesId?: string;
  lines: Line[];
}

type Split = Pick<Line, 'category' | 'partyId'>;
export const debit = (account: Line['account'], amount: number, split?: Split): Line => ({ account, amount, ...split });
export const credit = (account: Line['account'], amount: number, split?: Split): Line => debit(account, -amount, split);

/** The category of an entry's cash and bank lines, from their sum. Money moved between own accounts is no cash flow. */
export const cashFlowOf = (netDebit: number) => (netDebit > 0 ? 'cash_in' : netDebit < 0 ? 'cash_out' : undefined);

/** A document's own date or, if that month is closed, the first day after the lock date. */
export const postingDate = ({ company: { lockDate } }: Ctx, date: string): string =>
  lockDate && date <= lockDate ? addDays(lockDate, 1) : date;

async function refuseBalancesOverLimit(ctx: Ctx, accounts: string[]) {
  // Large postings take turns from here to their commit, or each would see room for itself.
  await sql`select pg_advisory_xact_lock(hashtextextended('large amounts ' || current_company(), 0))`.execute(ctx.db);
  const over = await ctx.db
    .selectFrom('ledgerTotals')
    .select('account')
    .where('span', '=', 'month')
    .where('account', '=', anyOf(accounts))
    .groupBy('account')
    .having(sql<boolean>`abs(sum(debit - credit)) > ${MAX_MONEY}`)
    .executeTakeFirst();
  if (over) throw overLimit();
}

/** Lines of 0 are dropped, and so is an entry left with none. The database refuses an entry that does not balance. */
export async function postEntries(ctx: Ctx, entries: readonly Entry[]): Promise<void> {
  const posted = entries
    .map(({ id = newId(), date = ctx.today, lines, ...entry }) => ({
      id,
      date: postingDate(ctx, date),
      searchText: entry.sourceType === 'entry' ? fold(`${entry.reference} ${entry.memo ?? ''}`) : null,
      lines: lines.filter((line) => line.amount),
      ...entry,
    }))
    .filter((entry) => entry.lines.length);
  const lines = posted.flatMap(({ id, date, lines }) =>
    lines.map(({ account, amount, category = '', partyId = null }, lineNo) => ({
      entryId: id,
      lineNo,
      date,
      account,
      amount,
      category,
      partyId,
    })),
  );
  if (lines.some((line) => Math.abs(line.amount) > MAX_MONEY)) throw overLimit();

  ctx.db.refuseViolations({ journal_lines_open_period: () => refused('period_closed', justClosed) });
  await Promise.all([
    insertRows(
      ctx.db,
      'journalEntries',
      posted.map(({ lines: _lines, ...entry }) => ({ userId: ctx.user.id, createdAt: ctx.now, ...entry })),
    ),
    insertRows(ctx.db, 'journalLines', lines),
  ]);
  const large = lines.filter((line) => Math.abs(line.amount) >= LARGE_AMOUNT);
  if (large.length) await refuseBalancesOverLimit(ctx, unique(large.map((line) => line.account)));
}
