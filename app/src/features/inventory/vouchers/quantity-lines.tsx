import { quantityText } from '@erp/domain/core/format';
import { positiveQuantity } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { failsWith } from '@erp/domain/core/validation';
import { nameOfLot, type LotName } from '@erp/domain/inventory/lots';
import type { FieldPath, FieldValues } from 'react-hook-form';
import * as z from 'zod';
import { DecimalField } from '../../../kit/fields';
import type { Form } from '../../../kit/use-command-form';
import { Group } from '../../../ui/group';
import { joined } from '../../../ui/language';

const m = {
  most: msg('Tối đa {quantity}', 'Up to {quantity}'),
  none: msg('Hãy nhập số lượng cho ít nhất một dòng.', 'Enter a quantity on at least one line.'),
};

/** The lines of a form that lists all that could go back, of which those left empty are not sent. */
export const someLines = (naming: z.ZodRawShape) =>
  z
    .array(z.object({ ...naming, qty: positiveQuantity.optional() }))
    .refine((lines) => lines.some((line) => line.qty), failsWith(m.none));

export const filledLines = <Input extends { lines: { qty?: string }[] }>(input: Input): Input => ({
  ...input,
  lines: input.lines.filter((line) => line.qty),
});

interface Props<Values extends FieldValues> {
  form: Form<Values>;
  lines: readonly (LotName & { itemName: string; unit: string; most: string })[];
}

export function QuantityLines<Values extends FieldValues>({ form, lines }: Props<Values>) {
  return (
    <Group padded>
      {lines.map((line, index) => (
        <DecimalField
          key={index}
          form={form}
          name={`lines.${index}.qty` as FieldPath<Values>}
          label={joined(line.itemName, nameOfLot(line))}
          unit={line.unit}
          hint={m.most({ quantity: quantityText(line.most, line.unit) })}
        />
      ))}
    </Group>
  );
}
