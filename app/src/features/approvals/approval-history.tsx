import type { ApprovalDetail } from '@erp/domain/approvals/entities';
import { msg } from '@erp/domain/core/text';
import Send from 'lucide-react-native/icons/send';
import { useFormat } from '../../kit/use-format';
import { toneIcons } from '../../ui/badge';
import { Group } from '../../ui/group';
import { joined } from '../../ui/language';
import { Row } from '../../ui/row';
import { statusOf } from './labels';

const title = msg('Lịch sử', 'History');

const steps = {
  pending: msg('{name} đã gửi', 'Sent by {name}'),
  approved: msg('{name} đã duyệt', 'Approved by {name}'),
  rejected: msg('{name} đã từ chối', 'Rejected by {name}'),
  cancelled: msg('{name} đã hủy', 'Cancelled by {name}'),
};

export function ApprovalHistory({ history }: Pick<ApprovalDetail, 'history'>) {
  const format = useFormat();
  return (
    <Group title={title}>
      {history.map(({ status, at, byName, reason }, index) => (
        <Row
          key={index}
          icon={status === 'pending' ? Send : toneIcons[statusOf(status).tone]}
          iconTone={statusOf(status).tone}
          title={steps[status]({ name: byName })}
          detail={joined(format.instant(at), reason)}
        />
      ))}
    </Group>
  );
}
