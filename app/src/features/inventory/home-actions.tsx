import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useMember } from '../../data/use-client';
import { HomeAction } from '../../kit/home-action';
import { stockWords } from './labels';
import { moveIcons, voucherTitles } from './moves/move-types';
import { inventoryRoutes as routes } from './routes';

export default function HomeActions() {
  const isMainJob = useMember().role.modules.length === 1;
  return (
    <>
      <HomeAction label={stockWords.scan} icon={ScanBarcode} to={routes.scan()} leads={isMainJob} />
      {isMainJob && (
        <>
          {(['receipt', 'issue', 'count_adjust'] as const).map((type) => (
            <HomeAction
              key={type}
              label={voucherTitles[type]}
              icon={moveIcons[type]}
              to={routes.newVoucher({ type })}
            />
          ))}
          <HomeAction label={stockWords.vouchers} icon={ClipboardList} to={routes.vouchers()} />
        </>
      )}
    </>
  );
}
