import { contract } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { warehouseFields } from '@erp/domain/inventory/stock';
import Plus from 'lucide-react-native/icons/plus';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';
import { useMember } from '../../../data/use-client';
import { ListScreen } from '../../../kit/list-screen';
import { inventoryRoutes } from '../routes';
import { WarehouseSheet } from './place-sheets';

const m = {
  add: msg('Thêm kho', 'Add warehouse'),
  empty: msg('Chưa có kho', 'No warehouses yet'),
  locations: msg('{count} vị trí', '{count} locations', '1 location'),
};

export default function WarehousesScreen() {
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <ListScreen
        name="warehouses/list"
        title={contract['warehouses/list'].title}
        action={useMember().mayCall('warehouses/save') && { label: m.add, icon: Plus, onPress: () => setAdding(true) }}
        empty={{ icon: Warehouse, title: m.empty }}
        open={({ id }) => inventoryRoutes.warehouse({ id })}
        columns={[
          { as: 'title', label: warehouseFields.name.label, value: (warehouse) => warehouse.name },
          {
            as: 'detail',
            label: contract['locations/list'].title,
            value: (warehouse) => m.locations({ count: warehouse.locationCount }),
          },
        ]}
      />
      {isAdding && <WarehouseSheet onClose={() => setAdding(false)} />}
    </>
  );
}
