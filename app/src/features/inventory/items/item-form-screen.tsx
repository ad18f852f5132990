import { msg } from '@erp/domain/core/text';
import { itemDraft, itemLabel, trackingLabels, type Item } from '@erp/domain/inventory/items';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { ChoiceField, DecimalField, MoneyField, TickField, UnitCostField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { Loaded } from '../../../kit/loaded';
import { useCommandForm } from '../../../kit/use-command-form';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { Columns } from '../../../ui/layout';
import { stockWords } from '../labels';
import { inventoryRoutes } from '../routes';
import { BarcodeField } from './barcode-field';
import { NameFields } from './name-fields';
import { PackFields } from './pack-fields';

const m = {
  notTaxable: msg('Không chịu thuế', 'Not taxable'),
  minimumHint: msg(
    'Quản lý kho được báo khi tồn xuống dưới mức này.',
    'Warehouse managers are told when stock falls below this.',
  ),
};

function ItemForm({ item, barcode }: { item?: Item; barcode?: string }) {
  const go = useGo();
  const { company } = useMember();
  const form = useCommandForm('items/save', {
    schema: itemDraft,
    initial: item ?? { barcode, tracking: 'none', vatRate: company.defaultVatRate },
    // An item made for an unknown code goes back to the scanner that met it.
    onDone: ({ id }) => (id && !item && !barcode ? go.replace(inventoryRoutes.item({ id })) : go.back()),
  });
  return (
    <FormScreen form={form} title={item?.name ?? stockWords.addItem} action={stockWords.saveItem}>
      <Group padded>
        <NameFields form={form} autoFocus={!item} />
        <BarcodeField form={form} name="barcode" />
      </Group>
      <Group padded>
        <Columns least={170}>
          <MoneyField form={form} name="price" />
          <UnitCostField form={form} name="cost" />
          <DecimalField form={form} name="vatRate" unit="%" placeholder={m.notTaxable} />
        </Columns>
        <DecimalField form={form} name="minStock" unit={form.watch('unit') ?? undefined} hint={m.minimumHint} />
        <ChoiceField form={form} name="tracking" options={trackingLabels} />
        {item && <TickField form={form} name="archived" label={stockWords.archived} />}
      </Group>
      <PackFields form={form} />
    </FormScreen>
  );
}

export default function ItemFormScreen({ id, barcode }: { id?: string; barcode?: string }) {
  const read = useRead('items/get', id ? { id } : undefined);
  if (!id) return <ItemForm barcode={barcode} />;
  return (
    <Loaded read={read} title={itemLabel} width="form">
      {(item) => <ItemForm item={item} />}
    </Loaded>
  );
}
