import { alreadyDecided, approvalStatusLabels, type Approval } from '@erp/domain/approvals/entities';
import { msg } from '@erp/domain/core/text';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { match } from 'ts-pattern';
import { useMember } from '../../data/use-client';
import { Banner } from '../../ui/banner';
import { joined } from '../../ui/language';
import { namesOf, statusOf } from './labels';

const MOST_NAMED = 4;

const m = {
  heldBy: msg('Chờ {names} duyệt', 'With {names}'),
  escalated: msg('Vượt hạn mức duyệt, đã chuyển lên {names}', 'Over the approval limit. Escalated to {names}'),
  noApprover: msg(
    'Chưa có ai đủ quyền duyệt yêu cầu này. Quản trị viên cần cấp quyền duyệt hoặc nâng hạn mức cho một vai trò.',
    'Nobody can approve this yet. An administrator needs to give a role this kind of approval, or a higher limit.',
  ),
};

/** Who has it, or that someone else got there first. The person it waits for needs neither. */
export function ApprovalStanding({ approval }: { approval: Approval }) {
  const { user } = useMember();
  const { routedTo, requesterId, approverId, approverName, reason } = approval;
  const names = namesOf(routedTo, MOST_NAMED);
  return match(approval)
    .with({ status: 'pending', routedTo: [] }, () => <Banner tone="warning" label={m.noApprover} />)
    .with({ status: 'pending' }, ({ escalated }) =>
      routedTo.some((person) => person.id === user.id) ? null : escalated ? (
        <Banner tone="accent" icon={ArrowUp} label={m.escalated({ names })} />
      ) : (
        <Banner tone="accent" label={m.heldBy({ names })} />
      ),
    )
    .with({ status: 'approved' }, { status: 'rejected' }, ({ status }) => {
      const isParty = [requesterId, approverId].includes(user.id);
      return (
        <Banner
          tone={statusOf(status).tone}
          label={joined(isParty ? approvalStatusLabels[status] : alreadyDecided, approverName, reason)}
        />
      );
    })
    .with({ status: 'cancelled' }, () => null)
    .exhaustive();
}
