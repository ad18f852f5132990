import type { Input } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { itemFields } from '@erp/domain/inventory/items';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { useMember } from '../../../data/use-client';
import { DecimalField, TextField } from '../../../kit/fields';
import type { Form } from '../../../kit/use-command-form';
import { Button } from '../../../ui/button';
import { Group } from '../../../ui/group';
import { words } from '../../../ui/language';
import { Columns } from '../../../ui/layout';
import { BarcodeField } from './barcode-field';

const m = {
  pack: msg('Quy cách {number}', 'Pack {number}'),
  name: msg('Tên quy cách', 'Pack name'),
  example: msg('thùng, lốc, bao', 'carton, sack'),
  holds: msg('Gồm', 'Holds'),
  add: msg('Thêm quy cách (thùng, bao…)', 'Add a pack (carton, sack…)'),
};

export function PackFields({ form }: { form: Form<Input<'items/save'>> }) {
  const packs = useFieldArray({ control: form.control, name: 'packs' });
  if (!useMember().mayWrite(itemFields.packs)) return null;
  return (
    <>
      {packs.fields.map(({ id }, index) => (
        <Group
          key={id}
          padded
          title={m.pack({ number: index + 1 })}
          action={{ label: words.remove, onPress: () => packs.remove(index) }}
        >
          <Columns>
            <TextField
              form={form}
              name={`packs.${index}.name`}
              label={m.name}
              placeholder={m.example}
              autoCapitalize="none"
            />
            <DecimalField
              form={form}
              name={`packs.${index}.qty`}
              label={m.holds}
              unit={form.watch('unit') ?? undefined}
            />
          </Columns>
          <BarcodeField form={form} name={`packs.${index}.barcode`} />
        </Group>
      ))}
      <Button icon={Plus} label={m.add} onPress={() => packs.append({ name: '', qty: '12' })} />
    </>
  );
}
