import { msg } from '@erp/domain/core/text';
import type { Item } from '@erp/domain/inventory/items';
import { bomDraft, bomFields, bomLabel, productLabel, type Bom } from '@erp/domain/production/boms';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { DecimalField, NumberField, TextField, TickField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { Loaded } from '../../../kit/loaded';
import { PickField } from '../../../kit/pick-field';
import { Picker } from '../../../kit/picker';
import { useCommandForm } from '../../../kit/use-command-form';
import { useGo } from '../../../kit/use-go';
import { Button } from '../../../ui/button';
import { Group } from '../../../ui/group';
import { words } from '../../../ui/language';
import { Columns } from '../../../ui/layout';
import { useNewItem } from '../../inventory/items/use-new-item';
import { itemSource, stockWords } from '../../inventory/labels';
import { productionWords } from '../labels';
import { productionRoutes } from '../routes';

const m = {
  save: msg('Lưu định mức', 'Save BOM'),
  add: msg('Thêm thành phần', 'Add component'),
  perUnit: msg('Cho mỗi sản phẩm', 'Quantity per unit'),
  loss: msg('Hao hụt cho phép', 'Allowed loss'),
  days: msg('ngày', 'days'),
  shelfLife: msg('Dùng để tính hạn dùng cho mỗi lô thành phẩm.', 'Gives each lot of output its expiry.'),
  version: msg('Chỉ cần khi sản phẩm có nhiều định mức.', 'Only needed when a product has several BOMs.'),
};

function BomForm({ bom }: { bom?: Bom }) {
  const go = useGo();
  const mayEditLines = useMember().mayWrite(bomFields.lines);
  const [parts, setParts] = useState(
    () => new Map(bom?.lines.map(({ itemId, itemName: name, unit }) => [itemId, { name, unit }])),
  );
  const [isPicking, setPicking] = useState(false);
  const newItem = useNewItem();
  const form = useCommandForm('boms/save', {
    schema: bomDraft,
    initial: {
      ...bom,
      lines: bom?.lines.map(({ itemId, qtyPerUnit, lossPct }) => ({ itemId, qtyPerUnit, lossPct })) ?? [],
    },
    onDone: ({ id }) => (id && !bom ? go.replace(productionRoutes.bom({ id })) : go.back()),
  });
  const lines = useFieldArray({ control: form.control, name: 'lines' });

  function add(item: Item) {
    if (lines.fields.some(({ itemId }) => itemId === item.id)) return;
    setParts(new Map(parts).set(item.id, item));
    lines.append({ itemId: item.id, qtyPerUnit: '1', lossPct: '0' }, { shouldFocus: false });
  }

  return (
    <FormScreen form={form} title={bom?.itemName ?? productionWords.addBom} action={m.save}>
      {!bom && (
        <Group padded>
          <PickField
            form={form}
            name="productItemId"
            label={productLabel}
            source={itemSource}
            extra={newItem.offer(({ id }) => form.setValue('productItemId', id, { shouldValidate: true }))}
          />
        </Group>
      )}
      {lines.fields.map(({ id, itemId }, index) => (
        <Group
          key={id}
          padded
          title={parts.get(itemId)?.name}
          action={mayEditLines && { label: words.remove, onPress: () => lines.remove(index) }}
        >
          <Columns>
            <DecimalField
              form={form}
              name={`lines.${index}.qtyPerUnit`}
              label={m.perUnit}
              unit={parts.get(itemId)?.unit}
              isDisabled={!mayEditLines}
            />
            <DecimalField
              form={form}
              name={`lines.${index}.lossPct`}
              label={m.loss}
              unit="%"
              isDisabled={!mayEditLines}
            />
          </Columns>
        </Group>
      ))}
      {mayEditLines && <Button icon={Plus} label={m.add} onPress={() => setPicking(true)} />}
      <Group padded>
        <NumberField form={form} name="shelfLifeDays" unit={m.days} hint={m.shelfLife} />
        <TextField form={form} name="name" hint={m.version} />
        {bom && <TickField form={form} name="archived" label={stockWords.archived} />}
      </Group>
      {isPicking && (
        <Picker
          title={m.add}
          source={itemSource}
          extra={newItem.offer(add)}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
      {newItem.sheet}
    </FormScreen>
  );
}

export default function BomFormScreen({ id }: { id?: string }) {
  const read = useRead('boms/get', id ? { id } : undefined);
  if (!id) return <BomForm />;
  return (
    <Loaded read={read} title={bomLabel} width="form">
      {(bom) => <BomForm bom={bom} />}
    </Loaded>
  );
}
