import { quantityText } from '@erp/domain/core/format';
import { decimal } from '@erp/domain/core/numbers';
import { quantity } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { quantityKey } from '@erp/domain/inventory/draft-lines';
import { itemFields, type Pack } from '@erp/domain/inventory/items';
import Big from 'big.js';
import { useState } from 'react';
import { DecimalField } from '../../../kit/fields';
import { Chips } from '../../../ui/inputs/choices';
import { words } from '../../../ui/language';
import { Stack } from '../../../ui/layout';
import type { LineProps } from './line-form';

const m = {
  counted: msg('Số đếm được', 'Counted quantity'),
  makes: msg('= {quantity}', '= {quantity}'),
  pack: msg('{name} ({quantity})', '{name} ({quantity})'),
};

/** A keyboard scanner types into whatever has the focus, and ends with Enter. */
const LOOKS_LIKE_BARCODE = /^\d{7,}$/;

/** Typed in the item's unit or in any of its packs, and kept in the unit. */
export function QuantityField({ form, type, item, scannedPack }: LineProps & { scannedPack?: Pack }) {
  const name = quantityKey(type);
  const units = [{ name: item.unit, qty: '1' }, ...item.packs];
  const [index, setIndex] = useState(item.packs.findIndex((pack) => pack.name === scannedPack?.name) + 1);
  const size = units[index]?.qty ?? '1';
  const value = quantity.safeParse(form.watch(name)).data;

  function changeUnit(next: number) {
    if (value)
      form.setValue(
        name,
        decimal(
          Big(value)
            .div(size)
            .times(units[next]?.qty ?? 1),
        ),
      );
    setIndex(next);
  }

  const labels = units.map((unit, at) =>
    at ? m.pack({ name: unit.name, quantity: quantityText(unit.qty, item.unit) }) : unit.name,
  );
  return (
    <Stack gap={2}>
      <DecimalField
        form={form}
        name={name}
        label={type === 'count_adjust' ? m.counted : words.quantity}
        unit={units[index]?.name}
        scale={Number(size)}
        hint={index > 0 && value ? m.makes({ quantity: quantityText(value, item.unit) }) : undefined}
        selectTextOnFocus
        autoFocus={item.tracking !== 'serial'}
        onSubmit={() => LOOKS_LIKE_BARCODE.test(form.getValues(name)) || form.submit()}
      />
      {item.packs.length > 0 && item.tracking !== 'serial' && (
        <Chips
          label={itemFields.unit.label}
          options={Object.fromEntries(labels.entries())}
          value={String(index)}
          onChange={(pressed) => changeUnit(Number(pressed))}
        />
      )}
    </Stack>
  );
}
