import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import { useMember } from '../../data/use-client';
import { useGo } from '../../kit/use-go';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/layout';
import { stockWords } from './labels';
import { inventoryRoutes } from './routes';

export function MoveButtons({ itemId }: { itemId: string }) {
  const go = useGo();
  if (!useMember().mayCall('stock/move')) return null;
  return (
    <Columns>
      <Button
        kind="main"
        icon={ArrowDownToLine}
        label={stockWords.receive}
        {...go.to(inventoryRoutes.move({ itemId, type: 'receipt' }))}
      />
      <Button
        isTall
        icon={ArrowUpFromLine}
        label={stockWords.issue}
        {...go.to(inventoryRoutes.move({ itemId, type: 'issue' }))}
      />
    </Columns>
  );
}
