import type { Input } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { locationDraft, locationLabel, warehouseDraft, warehouseLabel } from '@erp/domain/inventory/stock';
import { TextField } from '../../../kit/fields';
import { FormSheet } from '../../../kit/form-screen';
import { useCommandForm } from '../../../kit/use-command-form';

const m = {
  saveWarehouse: msg('Lưu kho', 'Save warehouse'),
  saveLocation: msg('Lưu vị trí', 'Save location'),
  codeHint: msg('Tên ngắn của kệ, dãy hoặc khu, ví dụ B2.', 'A short name for a shelf, aisle or bay, such as B2.'),
};

export function WarehouseSheet({ initial, onClose }: { initial?: Input<'warehouses/save'>; onClose: () => void }) {
  const form = useCommandForm('warehouses/save', { schema: warehouseDraft, initial, onDone: onClose });
  return (
    <FormSheet form={form} title={warehouseLabel} action={m.saveWarehouse} onClose={onClose}>
      <TextField form={form} name="name" autoFocus />
    </FormSheet>
  );
}

export function LocationSheet({ initial, onClose }: { initial?: Input<'locations/save'>; onClose: () => void }) {
  const form = useCommandForm('locations/save', { schema: locationDraft, initial, onDone: onClose });
  return (
    <FormSheet form={form} title={locationLabel} action={m.saveLocation} onClose={onClose}>
      <TextField form={form} name="code" hint={m.codeHint} autoCapitalize="characters" autoFocus />
    </FormSheet>
  );
}
