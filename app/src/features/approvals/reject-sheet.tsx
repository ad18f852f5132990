import type { Approval } from '@erp/domain/approvals/entities';
import { msg } from '@erp/domain/core/text';
import { TextField } from '../../kit/fields';
import { FormSheet } from '../../kit/form-screen';
import { useCommandForm } from '../../kit/use-command-form';
import { useFormat } from '../../kit/use-format';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { approvalWords } from './labels';

const m = {
  action: msg('Từ chối yêu cầu', 'Reject request'),
  hint: msg('Người gửi sẽ thấy lý do này.', 'The requester will see this.'),
  done: msg('Đã từ chối', 'Rejected'),
};

export function RejectSheet({ approval, onClose }: { approval: Approval; onClose: () => void }) {
  const format = useFormat();
  const form = useCommandForm('approvals/decide', {
    initial: { id: approval.id, decision: 'rejected' },
    done: m.done,
    onDone: onClose,
  });
  return (
    <FormSheet form={form} title={approvalWords.reject} action={m.action} kind="danger" onClose={onClose}>
      <Group>
        <Row title={approval.requesterName} detail={approval.title} figure={format.money(approval.amount)} />
      </Group>
      <TextField form={form} name="reason" hint={m.hint} multiline autoFocus />
    </FormSheet>
  );
}
