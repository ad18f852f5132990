import { groupBy, indexById, unique } from '@erp/domain/core/collections';
import { decimal, MAX_MONEY, MAX_QUANTITY, shareOf } from '@erp/domain/core/numbers';
import { found, overLimit } from '@erp/domain/core/refusal';
import { isLow, itemLabel } from '@erp/domain/inventory/items';
import { availableOf } from '@erp/domain/inventory/lots';
import { locationLabel, type LotChoice } from '@erp/domain/inventory/stock';
import Big from 'big.js';
import type { Selectable } from 'kysely';
import type { Ctx } from '../../kernel/context';
import { anyOf, newId, upsertRows } from '../../kernel/db/rows';
import type { Tables } from '../../kernel/db/tables';
import { itemsOf } from './read-items';
import type { ItemRecord } from './tables';

export type Lot = Tables['stockLots'];

export interface StockedItem extends ItemRecord {
  onHand: string;
  value: number;
  reserved: string;
  /** Before this document, against which the low-stock crossing is judged. */
  readonly openingOnHand: string;
  /** Those with stock, and the empty ones that the document names. */
  lots: Lot[];
}

type Move = Selectable<Tables['stockMoves']>;
export type DraftMove = Pick<
  Move,
  'id' | 'type' | 'itemId' | 'lotId' | 'qty' | 'value' | 'onHandAfter' | 'valueAfter' | 'countedQty' | 'overrideReason'
>;

/** Locks in id order, so that documents naming the same items never deadlock. Lock the document's own row first. */
export async function lockItems(ctx: Ctx, itemIds: readonly string[]) {
  if (!itemIds.length) return [];
  return itemsOf(ctx)
    .select(['value', 'reserved'])
    .where('items.id', '=', anyOf(itemIds))
    .orderBy('items.id')
    .forNoKeyUpdate()
    .execute();
}

/** The locked items of one document. Its moves are worked out here, in memory, and written together. */
export class StockBook {
  /** Moves that no voucher has posted yet. */
  moves: DraftMove[] = [];
  private readonly changedLots = new Set<Lot>();

  private constructor(
    private readonly ctx: Ctx,
    readonly items: ReadonlyMap<string, StockedItem>,
    private readonly locations: ReadonlyMap<string, { id: string; warehouseId: string }>,
  ) {}

  static async open(ctx: Ctx, lines: readonly (LotChoice & { itemId: string })[]): Promise<StockBook> {
    const named = (key: keyof LotChoice | 'itemId') => unique(lines.flatMap((line) => line[key] ?? []));
    const [items, locations] = await Promise.all([
      lockItems(ctx, named('itemId')),
      ctx.db.selectFrom('locations').select(['id', 'warehouseId']).orderBy('seq').execute(),
    ]);
    // Only once the locks are held, or the balances could be those from before a rival's commit.
    const lots = await ctx.db
      .selectFrom('stockLots')
      .select(['id', 'itemId', 'locationId', 'lotNo', 'serialNo', 'expiry', 'qty'])
      .where('itemId', '=', anyOf(named('itemId')))
      .where((eb) =>
        eb.or([
          eb('qty', '>', '0'),
          eb('lotNo', 'is', null).and('serialNo', 'is', null),
          eb('id', '=', anyOf(named('lotId'))),
          eb('lotNo', '=', anyOf(named('lotNo'))),
          eb('serialNo', '=', anyOf(named('serialNo'))),
        ]),
      )
      .execute();
    const lotsByItem = groupBy(
      lots.sort((a, b) => (a.id < b.id ? -1 : 1)),
      (lot) => lot.itemId,
    );
    const stocked = items.map((item) => ({ ...item, openingOnHand: item.onHand, lots: lotsByItem.get(item.id) ?? [] }));
    return new StockBook(ctx, indexById(stocked), indexById(locations));
  }

  item(id: string): StockedItem {
    return found(this.items.get(id), itemLabel);
  }

  /** Without an id, the company's first location. */
  location(id?: string) {
    return found(id ? this.locations.get(id) : this.locations.values().next().value, locationLabel);
  }

  /** The balance of a lot in a location, begun at 0 if there is none yet. */
  lotAt(item: StockedItem, wanted: Pick<Lot, 'locationId' | 'lotNo' | 'serialNo' | 'expiry'>): Lot {
    const { locationId, lotNo, serialNo, expiry } = wanted;
    let lot = item.lots.find(
      (each) => each.locationId === locationId && each.lotNo === lotNo && each.serialNo === serialNo,
    );
    if (!lot) item.lots.push((lot = { id: newId(), itemId: item.id, locationId, lotNo, serialNo, expiry, qty: '0' }));
    return lot;
  }

  available(item: StockedItem): Big {
    return availableOf(item.lots, item.reserved, this.ctx.today);
  }

  /** What a quantity is worth at the moving average. All of the stock is worth exactly all of the value. */
  averageValue(item: StockedItem, qty: Big.BigSource): number {
    return item.onHand === '0' ? 0 : shareOf(item.value, qty, item.onHand);
  }

  /** A negative quantity frees what was reserved. */
  reserve(item: StockedItem, qty: Big.BigSource): void {
    item.reserved = decimal(Big(item.reserved).plus(qty));
  }

  /** `qty` and `value` are negative when stock leaves. Without a lot it only corrects the value. */
  move(
    item: StockedItem,
    lot: Lot | null,
    move: Pick<DraftMove, 'type' | 'value'> &
      Partial<Pick<DraftMove, 'countedQty' | 'overrideReason'>> & { qty: Big.BigSource },
  ): DraftMove {
    item.onHand = decimal(Big(item.onHand).plus(move.qty));
    item.value += move.value;
    if (item.value > MAX_MONEY || Big(item.onHand).gt(MAX_QUANTITY)) throw overLimit();
    if (lot) {
      lot.qty = decimal(Big(lot.qty).plus(move.qty));
      this.changedLots.add(lot);
    }
    const after = { onHandAfter: item.onHand, valueAfter: item.value };
    const drafted = {
      id: newId(),
      itemId: item.id,
      lotId: lot?.id ?? null,
      countedQty: null,
      overrideReason: null,
      ...move,
      qty: decimal(move.qty),
      ...after,
    };
    this.moves.push(drafted);
    return drafted;
  }

  /** Writes the balances. `postVoucher` calls it; call it yourself only when nothing but reservations changed. */
  async save(): Promise<void> {
    const stock = [...this.items.values()].map((item) => {
      const { id: itemId, onHand, value, reserved } = item;
      return { itemId, onHand, value, reserved, low: isLow(item, onHand) };
    });
    await Promise.all([
      upsertRows(this.ctx.db, 'itemStock', stock, ['itemId']),
      upsertRows(this.ctx.db, 'stockLots', [...this.changedLots]),
    ]);
  }
}
