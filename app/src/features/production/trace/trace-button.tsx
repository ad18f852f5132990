import type { LotName } from '@erp/domain/inventory/lots';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useGo } from '../../../kit/use-go';
import { Button } from '../../../ui/button';
import { traceLink } from '../routes';
import { titleOf } from '../title-of';

export function TraceButton({ lot }: { lot: LotName & { itemId: string } }) {
  const press = useGo().to(traceLink(lot));
  return press.href ? <Button label={titleOf('lots/trace')} icon={Waypoints} {...press} /> : null;
}
