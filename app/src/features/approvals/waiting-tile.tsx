import { msg } from '@erp/domain/core/text';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useGo } from '../../kit/use-go';
import { Tile } from '../../ui/tile';
import { approvalRoutes } from './routes';
import { useIsApprover, useWaiting } from './use-waiting';

const m = {
  label: msg('Chờ bạn duyệt', 'To approve'),
  requests: msg('{count} yêu cầu', '{count} requests', '1 request'),
  urgent: msg('{count} khẩn', '{count} urgent'),
};

export default function WaitingTile() {
  const go = useGo();
  const waiting = useWaiting();
  if (!useIsApprover()) return null;
  return (
    <Tile
      label={m.label}
      icon={ClipboardCheck}
      figure={waiting && m.requests(waiting)}
      detail={waiting?.urgent ? m.urgent({ count: waiting.urgent }) : undefined}
      tone={waiting?.count ? 'warning' : undefined}
      {...go.to(approvalRoutes.pending())}
    />
  );
}
