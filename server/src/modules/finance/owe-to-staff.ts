import type { Ctx } from '../../kernel/context';
import { insertRows } from '../../kernel/db/rows';
import { credit, debit, postEntries, postingDate } from '../ledger/post-entries';

interface ApprovedRequest {
  id: string;
  type: 'spend' | 'expense';
  number: string;
  /** Who asked. */
  userId: string;
  amount: number;
  /** An expense request has none, and counts as travel. */
  category?: string | null;
}

/** Posts an approved request's expense, and records that its amount is owed to whoever asked. */
export async function oweToStaff(ctx: Ctx, request: ApprovedRequest): Promise<void> {
  const { id, type, number, userId, amount } = request;
  const category = request.category ?? 'travel';
  const lines = [debit('opex', amount, { category }), credit('owedToStaff', amount, { partyId: userId })];
  const date = postingDate(ctx, ctx.today);
  await Promise.all([
    insertRows(ctx.db, 'staffDebts', [{ id, type, number, userId, amount, category, date }]),
    postEntries(ctx, [{ sourceType: 'request', sourceId: id, reference: number, lines }]),
  ]);
}
