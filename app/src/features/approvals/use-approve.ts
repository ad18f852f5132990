import { approvalStatusLabels, type Approval } from '@erp/domain/approvals/entities';
import { msg } from '@erp/domain/core/text';
import { useCommand } from '../../kit/use-command';
import { useFormat } from '../../kit/use-format';

const m = { approve: msg('Duyệt', 'Approve'), approveAmount: msg('Duyệt {amount}', 'Approve {amount}') };

/** Approving is final and asks nothing, so its label carries the amount. */
export function useApprove() {
  const format = useFormat();
  const { run, isBusy } = useCommand('approvals/decide');
  return ({ id, amount }: Approval) => ({
    label: typeof amount === 'number' ? m.approveAmount({ amount: format.money(amount) }) : m.approve,
    isBusy,
    onPress: () => void run({ id, decision: 'approved' }, { done: approvalStatusLabels.approved }),
  });
}
