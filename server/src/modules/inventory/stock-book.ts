import { groupBy, indexById, unique } from '@erp/domain/core/collections';
import { decimal, MAX_MONEY, MAX_QUANTITY, shareOf } from '@erp/domain/core/numbers';
import { found, overLimit } from '@erp/domain/core/refusal';
import { isLow, itemLabel } from '@erp/domain/inventory/items';
import { isExpired, totalOf } from '@erp/domain/inventory/lots';
import { locationLabel } from '@erp/domain/inventory/stock';
import { latestOf } from '@erp/domain/reports/periods';
import Big from 'big.js';
import type { Selectable } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { newId, upsertRows } from '../../kernel/db/rows';
import type { Tables } from '../../kernel/db/tables';
import { postingDate } from '../ledger/post-entries';
import { ItemLots, type Lot } from './item-lots';
import { locationsWith, type Locations } from './known-locations';
import { loadLots, lockItems, type NamedStock } from './load-stock';
import { LotHistory } from './lot-history';
import type { ItemRecord } from './tables';

export interface StockedItem extends ItemRecord, Omit<Selectable<Tables['itemStock']>, 'itemId' | 'low'> {
  /** Before this document, against which the low-stock crossing is judged. */
  readonly openingOnHand: string;
  readonly lots: ItemLots;
}

export type DraftMove = Omit<Selectable<Tables['stockMoves']>, 'seq' | 'voucherId' | 'userId' | 'clientId' | 'date'>;

/** `qty` and `value` are negative when stock leaves. */
export type Change = Pick<DraftMove, 'type' | 'value'> &
  Partial<Pick<DraftMove, 'at' | 'countedQty' | 'overrideReason' | 'originId' | 'originValue'>> & {
    qty: Big.BigSource;
  };

/** The locked items of one document. Its moves are worked out here, in memory, and written together. */
export class StockBook {
  /** Moves that no voucher has posted yet. */
  moves: DraftMove[] = [];
  private readonly changedItems = new Set<StockedItem>();
  private readonly changedLots = new Set<Lot>();

  private constructor(
    private readonly ctx: Ctx,
    /** When the goods moved. */
    readonly at: string,
    /** The day that they are posted on. A request may have waited across midnight for a rival that is dated later. */
    readonly date: string,
    readonly items: ReadonlyMap<string, StockedItem>,
    private readonly locations: Locations,
    readonly history: LotHistory,
  ) {}

  static async open(ctx: Ctx, lines: readonly NamedStock[], happenedAt = ctx.now): Promise<StockBook> {
    const at = happenedAt < ctx.now ? happenedAt : ctx.now;
    const [items, lots] = await Promise.all([
      lockItems(ctx, unique(lines.map((line) => line.itemId))),
      // After the locks, or the balances could be those from before a rival's commit.
      loadLots(ctx, lines, at),
    ]);
    const named = lines.flatMap((line) => [line.locationId, line.toLocationId]);
    const locations = await locationsWith(ctx, [...named, ...lots.map((lot) => lot.locationId)]);
    const history = new LotHistory(ctx, at);
    await history.load(lots.filter((lot) => lot.countedAt && lot.countedAt > at));
    const lotsByItem = groupBy(lots, (lot) => lot.itemId);
    const stocked = items.map((item) => ({
      openingOnHand: item.onHand,
      lots: new ItemLots(item.id, lotsByItem.get(item.id)),
      ...item,
    }));
    const date = postingDate(ctx, latestOf(ctx.today, ...unique(items.flatMap((item) => item.lastMoved ?? []))));
    return new StockBook(ctx, at, date, indexById(stocked), locations, history);
  }

  item(id: string): StockedItem {
    return found(this.items.get(id), itemLabel);
  }

  /** Without an id, the company's first location. */
  location(id?: string) {
    return found(id ? this.locations.get(id) : this.locations.values().next().value, locationLabel);
  }

  /** What this document may take from a lot: its balance or, if it has been counted since, its balance before that. */
  held(lot: Lot): string {
    const count = this.history.countAfter(lot, this.at);
    return count ? decimal(this.history.balanceBefore(lot, count.at)) : lot.qty;
  }

  available(item: StockedItem): Big {
    const expired = totalOf(item.lots.all.filter((lot) => isExpired(lot, this.ctx.today)));
    return Big(item.onHand).minus(expired).minus(item.reserved);
  }

  /**
   * What a quantity is worth at the moving average. All of the stock is worth exactly all of the value.
   * Where a later count of the lot left nothing to average, that count's own cost serves.
   */
  averageValue(item: StockedItem, qty: Big.BigSource, lot?: Lot): number {
    if (item.onHand !== '0') return shareOf(item.value, qty, item.onHand);
    const count = lot && this.history.countAfter(lot, this.at);
    return count && count.qty !== '0' ? shareOf(count.value, qty, count.qty) : 0;
  }

  /** A negative quantity frees what was reserved. */
  reserve(item: StockedItem, qty: Big.BigSource): void {
    item.reserved = decimal(Big(item.reserved).plus(qty));
    if (Big(item.reserved).gt(MAX_QUANTITY)) throw overLimit();
    this.changedItems.add(item);
  }

  setExpiry(lot: Lot, expiry: string): void {
    lot.expiry = expiry;
    this.changedLots.add(lot);
  }

  /** Without a lot it only corrects the value. A move that a count has already seen comes with its offset. */
  move(item: StockedItem, lot: Lot | null, change: Change): DraftMove {
    const { at = this.at } = change;
    const count = lot && this.history.countAfter(lot, at);
    const qty = Big(change.qty);
    if (!count || qty.eq(0)) return this.apply(item, lot, change, at);

    const offset = () =>
      this.apply(item, lot, { type: 'count_adjust', qty: qty.neg(), value: -change.value }, count.at);
    // Whichever of the two adds stock goes first, so that no balance dips below zero.
    if (qty.lt(0)) offset();
    const drafted = this.apply(item, lot, change, at);
    if (qty.gt(0)) offset();
    return drafted;
  }

  private apply(item: StockedItem, lot: Lot | null, change: Change, at: string): DraftMove {
    const qty = Big(change.qty);
    item.onHand = decimal(qty.plus(item.onHand));
    item.value += change.value;
    if (item.value > MAX_MONEY || Big(item.onHand).gt(MAX_QUANTITY)) throw overLimit();
    item.firstMoved ??= this.date;
    item.lastMoved = this.date;
    this.changedItems.add(item);
    if (change.type !== 'transfer') {
      if (qty.gt(0)) item.totalIn = decimal(qty.plus(item.totalIn));
      if (change.value > 0) item.totalInValue = decimal(Big(item.totalInValue).plus(change.value));
    }
    if (lot) {
      lot.qty = decimal(qty.plus(lot.qty));
      this.changedLots.add(lot);
    }
    const drafted = {
      id: newId(),
      itemId: item.id,
      lotId: lot?.id ?? null,
      countedQty: null,
      overrideReason: null,
      originId: null,
      originValue: null,
      ...change,
      qty: decimal(qty),
      at,
      onHandAfter: item.onHand,
      valueAfter: item.value,
      totalIn: item.totalIn,
      totalInValue: item.totalInValue,
    };
    this.moves.push(drafted);
    this.history.add(drafted);
    return drafted;
  }

  /** Writes the balances. `postVoucher` calls it; call it yourself only when nothing but reservations changed. */
  async save(): Promise<void> {
    const stock = [...this.changedItems].map((item) => {
      const { id: itemId, onHand, value, reserved, totalIn, totalInValue, firstMoved, lastMoved } = item;
      const low = isLow(item, onHand);
      return { itemId, onHand, value, reserved, totalIn, totalInValue, firstMoved, lastMoved, low };
    });
    const lots = [...this.changedLots];
    this.changedItems.clear();
    this.changedLots.clear();
    const db = this.ctx.dbAbout(unique([...stock, ...lots].map((row) => row.itemId)));
    await Promise.all([upsertRows(db, 'itemStock', stock, ['itemId']), upsertRows(db, 'stockLots', lots)]);
  }
}
