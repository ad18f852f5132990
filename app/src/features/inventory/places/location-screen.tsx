import { msg } from '@erp/domain/core/text';
import { locationLabel } from '@erp/domain/inventory/stock';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { ListScreen } from '../../../kit/list-screen';
import { stockWords } from '../labels';
import { useLotColumns } from '../reports/lot-columns';
import { inventoryRoutes } from '../routes';
import { useLabelPrinting } from '../use-label-printing';
import { LocationSheet } from './place-sheets';

const empty = msg('Vị trí này đang trống', 'This location is empty');

export default function LocationScreen({ id }: { id: string }) {
  const mayArrange = useMember().mayCall('locations/save');
  const location = useRead('locations/get', { id }).data;
  const labels = useLabelPrinting({ of: 'location', id });
  const [isRenaming, setRenaming] = useState(false);
  return (
    <>
      <ListScreen
        name="stock/byLocation"
        input={{ locationId: id }}
        title={location?.code ?? locationLabel}
        subtitle={location?.warehouseName}
        tools={[
          labels.tool,
          mayArrange && location && { label: stockWords.rename, icon: Pencil, onPress: () => setRenaming(true) },
        ]}
        empty={{ icon: PackageOpen, tone: 'quiet', title: empty }}
        open={(lot) => inventoryRoutes.lot({ itemId: lot.itemId, id: lot.id })}
        columns={useLotColumns({ showsLocation: false })}
      />
      {labels.sheet}
      {isRenaming && <LocationSheet initial={location} onClose={() => setRenaming(false)} />}
    </>
  );
}
