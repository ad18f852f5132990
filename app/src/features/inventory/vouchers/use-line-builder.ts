import { decimal } from '@erp/domain/core/numbers';
import {
  isSameStock,
  likelyPlace,
  lineFrom,
  lotsNamedBy,
  needsNoQuestion,
  quantityKey,
  withLine,
  type DraftLine,
} from '@erp/domain/inventory/draft-lines';
import type { Item } from '@erp/domain/inventory/items';
import { totalOf } from '@erp/domain/inventory/lots';
import type { ScanMatch } from '@erp/domain/inventory/scan';
import type { Location, MoveType } from '@erp/domain/inventory/stock';
import { useState } from 'react';
import { useClient } from '../../../data/use-client';
import { useList } from '../../../data/use-read';
import { useCommandForm } from '../../../kit/use-command-form';
import { startingHeaders } from '../moves/header-fields';
import type { LineForm } from '../moves/line-form';
import { useKnownItems } from './use-known-items';

export interface BuiltLine extends DraftLine {
  /** By the device's clock. */
  enteredAt?: number;
  /** What the book held when it was counted. */
  bookQty?: string;
}

interface Options {
  type: MoveType;
  /** Read afresh for each change, since scans can come faster than the screen is drawn. */
  getLines: () => BuiltLine[];
  setLines: (lines: BuiltLine[]) => void;
  /** For a document with a target. A code that states no quantity then offers this one, instead of adding 1. */
  stillNeeded?: (itemId: string) => string | undefined;
}

/** Turns scans and picks into a document's lines. One that needs more than the scan said opens in an editor. */
export function useLineBuilder({ type, getLines, setLines, stillNeeded }: Options) {
  const client = useClient();
  const lines = getLines();
  const { items, remember } = useKnownItems(lines.map((line) => line.itemId));
  const locations = useList('locations/list', { limit: 200 }).data ?? [];
  const [location, setLocation] = useState<Location>();
  const [editing, setEditing] = useState<Pick<ScanMatch, 'item' | 'pack'> & { round: number; replaces?: BuiltLine }>();
  const fields = useCommandForm('stock/move', { onDone: () => {} });
  const close = () => setEditing(undefined);

  const lotsOf = (itemId: string) =>
    client.read('stock/byItem', { itemId }).then(
      ({ lots }) => lots,
      () => undefined,
    );
  const without = (line?: BuiltLine) =>
    getLines().filter((other) => !line || !isSameStock(other, line) || other.unitCost !== line.unitCost);

  async function add(line: DraftLine, replaces?: BuiltLine) {
    const lots = type === 'count_adjust' ? await lotsOf(line.itemId) : undefined;
    const bookQty = lots && decimal(totalOf(lotsNamedBy(line, lots)));
    setLines(withLine(without(replaces), { ...line, bookQty, enteredAt: Date.now() }));
  }

  function open(line: DraftLine, subject: Pick<ScanMatch, 'item' | 'pack'>, replaces?: BuiltLine) {
    fields.reset({ ...line, ...startingHeaders[type] });
    setEditing({ item: subject.item, pack: subject.pack, replaces, round: (editing?.round ?? 0) + 1 });
  }

  async function begin(match: ScanMatch, asks: boolean) {
    remember(match.item);
    const toLocationId = getLines()[0]?.toLocationId;
    const line = { ...lineFrom(type, match), locationId: location?.id, toLocationId };
    if (stillNeeded && !line.qty) return open({ ...line, qty: stillNeeded(line.itemId) }, match);
    if (asks || !needsNoQuestion(type, match.item, line)) return open(line, match);
    const place = likelyPlace(type, line, (await lotsOf(line.itemId)) ?? [], locations[0]?.id);
    await add({ ...line, ...place, [quantityKey(type)]: line[quantityKey(type)] ?? '1' });
  }

  const submit = () =>
    void fields.handleSubmit(async (line) => {
      await add(line, editing?.replaces);
      close();
    })();
  const form: LineForm = { ...fields, submit };

  return {
    ...{ type, lines, items, locations, location, editing, form, close },
    pick: (item: Item) => void begin({ item }, true),
    edit: (line: BuiltLine, item: Item) => open(line, { item }, line),
    remove() {
      setLines(without(editing?.replaces));
      close();
    },
    // While a line is being typed, a code that drifts into view must not replace it.
    onMatch: (match: ScanMatch) => editing ?? begin(match, false),
    onLocation(scanned: Location) {
      if (editing) fields.setValue(type === 'transfer' ? 'toLocationId' : 'locationId', scanned.id);
      else setLocation(scanned);
    },
    forgetLocation: () => setLocation(undefined),
  };
}

export type LineBuilder = ReturnType<typeof useLineBuilder>;
