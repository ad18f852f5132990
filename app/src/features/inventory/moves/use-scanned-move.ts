import { lineFrom } from '@erp/domain/inventory/draft-lines';
import type { ScanMatch } from '@erp/domain/inventory/scan';
import type { Location, MoveType } from '@erp/domain/inventory/stock';
import { useState } from 'react';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { useCommandForm } from '../../../kit/use-command-form';
import { joined } from '../../../ui/language';
import { startingHeaders } from './header-fields';
import type { LineForm } from './line-form';
import { moveSentence } from './move-types';

const identityOf = (match?: ScanMatch) => JSON.stringify({ ...match, item: match?.item.id });

/** The scan screen's state: what was scanned last, and the move being made of it. The kind of move is kept between scans. */
export function useScannedMove(onPosted?: () => void) {
  const mayMove = useMember().mayCall('stock/move');
  const [match, setMatch] = useState<ScanMatch>();
  const [location, setLocation] = useState<Location>();
  const [round, setRound] = useState(0);
  const [isPosted, setPosted] = useState(false);
  const form: LineForm = useCommandForm('stock/move', {
    summary: (move) => joined(item && moveSentence(move.type, move, item.unit), item?.name),
    onDone: onPosted ?? (() => setPosted(true)),
  });

  // Both are missing until the first scan, unless the form has reopened a refused move.
  const { type, itemId = match?.item.id }: { type?: MoveType; itemId?: string } = form.watch();
  const item = useRead('items/get', itemId ? { id: itemId } : undefined).data ?? match?.item;

  function begin(next: MoveType, scanned = match ?? (item && { item })) {
    if (!scanned) return;
    const { purpose, supplierId, toLocationId }: Record<string, unknown> = form.getValues();
    const kept: object = next === type ? { purpose, supplierId, toLocationId } : {};
    form.reset({ ...startingHeaders[next], ...kept, ...lineFrom(next, scanned), locationId: location?.id });
    setPosted(false);
    setRound(round + 1);
  }

  function onMatch(scanned: ScanMatch) {
    // The same code coming back into view must not wipe what has been typed for it.
    if (!isPosted && identityOf(scanned) === identityOf(match)) return;
    setMatch(scanned);
    const next = type ?? (mayMove && (scanned.lotNo ?? scanned.serialNo) ? 'receipt' : undefined);
    if (next) begin(next, scanned);
  }

  function onLocation(scanned: Location) {
    if (type === 'transfer' && !isPosted) return form.setValue('toLocationId', scanned.id);
    setLocation(scanned);
    form.setValue('locationId', scanned.id);
    setRound(round + 1);
  }

  const forgetLocation = () => setLocation(undefined);
  return {
    form,
    item,
    match,
    location,
    round,
    mayMove,
    type: isPosted ? undefined : type,
    begin,
    onMatch,
    onLocation,
    forgetLocation,
  };
}
