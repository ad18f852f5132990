import { msg } from '@erp/domain/core/text';
import { locationFields, warehouseLabel } from '@erp/domain/inventory/stock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { ListScreen } from '../../../kit/list-screen';
import { stockWords } from '../labels';
import { inventoryRoutes } from '../routes';
import { useLabelPrinting } from '../use-label-printing';
import { LocationSheet, WarehouseSheet } from './place-sheets';

const m = {
  add: msg('Thêm vị trí', 'Add location'),
  empty: msg('Kho cần ít nhất một vị trí để chứa hàng', 'A warehouse needs a location before it can hold stock'),
};

export default function WarehouseScreen({ id }: { id: string }) {
  const mayArrange = useMember().mayCall('locations/save');
  const warehouse = useRead('warehouses/get', { id }).data;
  const labels = useLabelPrinting({ of: 'warehouse', id });
  const [sheet, setSheet] = useState<'rename' | 'add'>();
  const close = () => setSheet(undefined);
  return (
    <>
      <ListScreen
        name="locations/list"
        input={{ warehouseId: id }}
        title={warehouse?.name ?? warehouseLabel}
        tools={[
          labels.tool,
          mayArrange && warehouse && { label: stockWords.rename, icon: Pencil, onPress: () => setSheet('rename') },
        ]}
        action={mayArrange && { label: m.add, icon: Plus, onPress: () => setSheet('add') }}
        empty={{ icon: MapPin, title: m.empty }}
        open={(location) => inventoryRoutes.location({ id: location.id })}
        columns={[{ as: 'title', label: locationFields.code.label, value: (location) => location.code }]}
      />
      {labels.sheet}
      {sheet === 'rename' && <WarehouseSheet initial={warehouse} onClose={close} />}
      {sheet === 'add' && <LocationSheet initial={{ warehouseId: id }} onClose={close} />}
    </>
  );
}
