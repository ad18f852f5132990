import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useMember } from '../../data/use-client';
import { HomeAction } from '../../kit/home-action';
import { stockWords } from './labels';
import { inventoryRoutes } from './routes';

export default function ScanAction() {
  return (
    <HomeAction
      label={stockWords.scan}
      icon={ScanBarcode}
      to={inventoryRoutes.scan()}
      leads={useMember().role.modules.length === 1}
    />
  );
}
