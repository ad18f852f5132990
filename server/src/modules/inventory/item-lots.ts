import { newId } from '../../kernel/db/rows';
import type { Tables } from '../../kernel/db/tables';

export type Lot = Tables['stockLots'];
type LotName = Pick<Lot, 'lotNo' | 'serialNo'>;
export type LotPlace = LotName & Pick<Lot, 'locationId' | 'expiry'>;

const placeKey = ({ locationId, lotNo, serialNo }: LotPlace) => [locationId, lotNo, serialNo].join('\0');
/** Serials that share a lot number share its expiry. */
const expiryKey = ({ lotNo, serialNo }: LotName) => lotNo ?? `\0${serialNo ?? ''}`;

function append(index: Map<string, Lot[]>, key: string, lot: Lot) {
  if (!index.get(key)?.push(lot)) index.set(key, [lot]);
}

/** One item's balances, indexed so that a document of many thousand lots or serials takes linear time. */
export class ItemLots {
  readonly all: Lot[] = [];
  private readonly byId = new Map<string, Lot>();
  private readonly byPlace = new Map<string, Lot>();
  private readonly byName = new Map<string, Lot[]>();
  private readonly bySerial = new Map<string, Lot[]>();

  constructor(
    private readonly itemId: string,
    lots: readonly Lot[] = [],
  ) {
    for (const lot of lots) this.add(lot);
  }

  private add(lot: Lot): Lot {
    this.all.push(lot);
    this.byId.set(lot.id, lot);
    this.byPlace.set(placeKey(lot), lot);
    append(this.byName, expiryKey(lot), lot);
    if (lot.serialNo) append(this.bySerial, lot.serialNo, lot);
    return lot;
  }

  withId(id: string): Lot | undefined {
    return this.byId.get(id);
  }

  /** This lot's balances, in every location. */
  withName(name: LotName): Lot[] {
    return this.byName.get(expiryKey(name)) ?? [];
  }

  withSerial(serialNo: string): Lot[] {
    return this.bySerial.get(serialNo) ?? [];
  }

  /** The balance of a lot in a location, begun at 0 if there is none yet. */
  at(place: LotPlace): Lot {
    const { locationId, lotNo, serialNo, expiry } = place;
    return (
      this.byPlace.get(placeKey(place)) ??
      this.add({ id: newId(), itemId: this.itemId, locationId, lotNo, serialNo, expiry, qty: '0', countedAt: null })
    );
  }
}
