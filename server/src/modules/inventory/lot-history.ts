import { totalOf } from '@erp/domain/inventory/lots';
import Big from 'big.js';
import { sql } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { anyOf } from '../../kernel/db/rows';
import type { Lot } from './item-lots';

interface PastMove {
  lotId: string | null;
  at: string;
  qty: string;
  value: number;
  /** Null unless it is a count that still stands. */
  countedQty: string | null;
}

/** What has happened to some lots since an instant, for a document that arrives later than it happened. */
export class LotHistory {
  private readonly movesByLot = new Map<string | null, PastMove[]>();

  constructor(
    private readonly ctx: Ctx,
    private readonly since: string,
  ) {}

  async load(lots: readonly Lot[]): Promise<void> {
    const ids = lots.map((lot) => lot.id).filter((id) => !this.movesByLot.has(id));
    if (!ids.length || this.since >= this.ctx.now) return;
    for (const id of ids) this.movesByLot.set(id, []);
    const isReversed = sql`exists (select from stock_vouchers where reverses_id = stock_moves.voucher_id)`;
    const moves = await this.ctx.db
      .selectFrom('stockMoves')
      .select(['lotId', 'at', 'qty', 'value'])
      .select(
        sql<string | null>`case when counted_qty is not null and not ${isReversed} then counted_qty end`.as(
          'countedQty',
        ),
      )
      .where('lotId', '=', anyOf(ids))
      .where('at', '>', this.since)
      .execute();
    for (const move of moves) this.add(move);
  }

  add(move: PastMove): void {
    this.movesByLot.get(move.lotId)?.push(move);
  }

  /** The first count that has already seen what happened at this instant. */
  countAfter(lot: Lot, at: string): PastMove | undefined {
    return this.movesOf(lot, (move) => move.countedQty !== null && move.at > at).sort((a, b) =>
      a.at < b.at ? -1 : 1,
    )[0];
  }

  balanceAt(lot: Lot, at: string): Big {
    return Big(lot.qty).minus(totalOf(this.movesOf(lot, (move) => move.at > at)));
  }

  balanceBefore(lot: Lot, at: string): Big {
    return Big(lot.qty).minus(totalOf(this.movesOf(lot, (move) => move.at >= at)));
  }

  private movesOf(lot: Lot, wanted: (move: PastMove) => boolean): PastMove[] {
    return this.movesByLot.get(lot.id)?.filter(wanted) ?? [];
  }
}
