import { msg } from '@erp/domain/core/text';
import { lotsNamedBy, placeOf, type DraftLine } from '@erp/domain/inventory/draft-lines';
import { nameOfLot } from '@erp/domain/inventory/lots';
import type { StockLot } from '@erp/domain/inventory/stock';
import { useState } from 'react';
import { DateField, TextField } from '../../../kit/fields';
import { useFormat } from '../../../kit/use-format';
import { Button } from '../../../ui/button';
import { DataList } from '../../../ui/data-list';
import { Opener } from '../../../ui/inputs/choices';
import { joined, words } from '../../../ui/language';
import { Columns, Stack } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { space } from '../../../ui/theme';
import { stockWords } from '../labels';
import { expiryStatus, lotText, placeText } from '../lot-texts';
import { setPlace, type LineProps } from './line-form';
import { LocationField } from './location-field';

const m = {
  from: msg('Lấy từ', 'Take from'),
  counted: msg('Lô và vị trí được đếm', 'Lot and location counted'),
  firstExpiry: msg('Tự động: hết hạn trước, xuất trước', 'Automatic: first expiry first'),
  wherever: msg('Tự động: nơi đang có hàng', 'Automatic: wherever it is'),
  other: msg('Lô hoặc vị trí khác', 'Another lot or location'),
};

/** A lot by its number, which also serves for one that the server has not heard of yet. */
export function TypedLot({ form, type, item: { tracking } }: LineProps) {
  // A keyboard scanner may fill these in, and its Enter must not post the move.
  const typing = { form, autoCapitalize: 'characters', onSubmit: undefined } as const;
  const takesExpiry = type === 'receipt' || type === 'count_adjust';
  return (
    <>
      {tracking !== 'none' && (
        <Columns least={180}>
          {tracking === 'serial' && <TextField {...typing} name="serialNo" label={stockWords.serialNo} />}
          {tracking === 'lot' && <TextField {...typing} name="lotNo" label={stockWords.lotNo} />}
          {takesExpiry && <DateField form={form} name="expiry" label={stockWords.expiry} />}
        </Columns>
      )}
      <LocationField form={form} name="locationId" placeholder={type === 'issue' ? m.wherever : undefined} />
    </>
  );
}

/** One of the item's balances, from a list. */
export function ChosenLot({ lots, ...props }: LineProps & { lots: StockLot[] }) {
  const { form, type, item } = props;
  const format = useFormat();
  const line: DraftLine = form.watch();
  const [isOpen, setOpen] = useState(false);
  const [first, second] = lotsNamedBy(line, lots);
  const [isTyping, setTyping] = useState(!first);
  if (isTyping) return <TypedLot {...props} />;

  const label = type === 'count_adjust' ? m.counted : m.from;
  const automatic =
    type === 'issue' && item.tracking !== 'serial' && (item.tracking === 'lot' ? m.firstExpiry : m.wherever);
  const isNamed = item.tracking === 'none' ? line.locationId : nameOfLot(line);
  const place = first && (line.locationId || !second) && placeText(first);
  const chosen = isNamed
    ? joined(nameOfLot(line), place)
    : automatic && joined(automatic, line.locationId && first?.locationCode);

  function choose(lot?: StockLot) {
    setPlace(form.setValue, lot ? placeOf(lot) : {});
    setOpen(false);
  }

  return (
    <>
      <Opener label={label} chosen={chosen || undefined} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)} holdsList>
          <DataList
            items={lots}
            keyOf={(lot) => lot.id}
            pressOf={(lot) => ({ onPress: () => choose(lot) })}
            header={
              <Stack gap={2} style={{ paddingBottom: space(3) }}>
                {automatic && <Button label={automatic} onPress={() => choose()} />}
                <Button label={m.other} onPress={() => setTyping(true)} />
              </Stack>
            }
            columns={[
              { as: 'title', label, value: (lot) => (nameOfLot(lot) ? lotText(lot) : lot.locationCode) },
              { as: 'detail', label, value: (lot) => (nameOfLot(lot) ? placeText(lot) : lot.warehouseName) },
              { as: 'figure', label: words.quantity, value: (lot) => format.quantity(lot.qty, item.unit) },
              { as: 'status', label: words.status, value: (lot) => expiryStatus(lot, format.today) },
            ]}
          />
        </Sheet>
      )}
    </>
  );
}
