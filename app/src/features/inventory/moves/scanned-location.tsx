import { msg } from '@erp/domain/core/text';
import type { Location } from '@erp/domain/inventory/stock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { words } from '../../../ui/language';
import { Row } from '../../../ui/row';
import { inventoryRoutes } from '../routes';

const title = msg('Đang làm tại vị trí', 'Working at');

/** The shelf whose label was scanned last, which the next scans are taken to be at. */
export function ScannedLocation({ location, onClear }: { location?: Location; onClear: () => void }) {
  const go = useGo();
  if (!location) return null;
  return (
    <Group title={title} action={{ label: words.clear, onPress: onClear }}>
      <Row
        icon={MapPin}
        title={location.code}
        detail={location.warehouseName}
        {...go.to(inventoryRoutes.location({ id: location.id }))}
      />
    </Group>
  );
}
