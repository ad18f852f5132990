import { refused } from '../core/refusal';
import { quantityIn, readGs1, withoutSymbology, type Gs1 } from './gs1';
import { expandUpcE, shortGtin } from './gtin';
import { barcodeKey, type Item } from './items';
import { readLabelCode } from './label-codes';
import type { Resolution, ScanMatch } from './scan';
import type { Location, StockLot } from './stock';

type Found<Value> = Value | Promise<Value>;
type NamedLot = { item: Item } & Pick<StockLot, 'lotNo' | 'serialNo' | 'expiry'>;

/** Where codes are looked up: in SQL on the server, and in the local copy on a device that is offline. */
export interface CodeIndex {
  /** The item that has a barcode with this `barcodeKey`, itself or on one of its packs. */
  itemByBarcode(key: string): Found<Item | undefined>;
  itemById(id: string): Found<Item | undefined>;
  itemBySku(sku: string): Found<Item | undefined>;
  /** Lots with this lot number or serial number. One that lies in several locations may come several times. */
  lotsByNumber(number: string): Found<NamedLot[]>;
  locationById(id: string): Found<Location | undefined>;
  locationsByCode(code: string): Found<Location[]>;
}

async function byBarcode(index: CodeIndex, barcode: string | undefined): Promise<ScanMatch | undefined> {
  if (!barcode) return undefined;
  const key = barcodeKey(barcode);
  const item = await index.itemByBarcode(key);
  const pack = item?.packs.find((each) => each.barcode && barcodeKey(each.barcode) === key);
  return item && { item, pack, qty: pack?.qty };
}

async function byGs1(index: CodeIndex, data: Gs1 | undefined): Promise<ScanMatch | undefined> {
  const match = await byBarcode(index, data?.gtin);
  if (!data || !match) return undefined;
  const { lotNo, serialNo, expiry } = data;
  return { ...match, lotNo, serialNo, expiry, qty: quantityIn(match.item.unit, data, match.qty) ?? match.qty };
}

function lotMatches(lots: NamedLot[], number: string): ScanMatch[] {
  const matches = lots.map(({ item, lotNo, serialNo, expiry }) => ({
    item,
    lotNo: lotNo ?? undefined,
    serialNo: serialNo === number ? serialNo : undefined,
    expiry: expiry ?? undefined,
  }));
  return [...new Map(matches.map((match) => [match.item.id, match])).values()];
}

/** What a scanned or typed code stands for. A known barcode takes one look-up. A flawed GS1 code is refused. */
export async function resolveCode(index: CodeIndex, code: string, today: string): Promise<Resolution> {
  const text = withoutSymbology(code);
  const label = readLabelCode(text);
  if (label) {
    const { kind, id, ...lot } = label;
    const item = kind === 'item' && (await index.itemById(id));
    const location = kind === 'location' && (await index.locationById(id));
    return { matches: item ? [{ item, ...lot }] : [], locations: location ? [location] : [] };
  }

  const known = await byBarcode(index, code);
  if (known) return { matches: [known], locations: [] };

  const { data, problem } = readGs1(code, today);
  const match =
    (await byGs1(index, data)) ??
    (await byBarcode(index, text === code ? undefined : text)) ??
    (await byBarcode(index, expandUpcE(text)));
  if (match) return { matches: [match], locations: [] };

  const [item, lots, locations] = await Promise.all([
    index.itemBySku(text),
    index.lotsByNumber(text),
    index.locationsByCode(text),
  ]);
  const matches = [...(item ? [{ item }] : []), ...lotMatches(lots, text)];
  if (matches.length || locations.length) return { matches, locations };
  if (problem) throw refused('bad_gs1', problem, { field: 'code' });
  return { matches, locations, newBarcode: data?.gtin ? shortGtin(data.gtin) : text };
}
