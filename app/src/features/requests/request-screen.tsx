import type { Approval } from '@erp/domain/approvals/entities';
import { msg } from '@erp/domain/core/text';
import { requestLabel } from '@erp/domain/requests/entities';
import { requestTypes } from '@erp/domain/requests/fields';
import { match, P } from 'ts-pattern';
import { useMember } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import { Loaded } from '../../kit/loaded';
import { Slot } from '../../kit/screen-at';
import { useCommand } from '../../kit/use-command';
import { useGo } from '../../kit/use-go';
import type { Action } from '../../ui/button';
import { usePrompts } from '../../ui/prompts';
import { ApprovalView } from '../approvals/approval-view';
import { requestRoutes } from './routes';

const m = {
  cancel: msg('Hủy yêu cầu', 'Cancel request'),
  again: msg('Sửa và gửi lại', 'Change and send again'),
  question: {
    title: msg('Hủy yêu cầu này?', 'Cancel this request?'),
    detail: msg('Sau đó bạn có thể gửi yêu cầu mới.', 'You can send a new one afterwards.'),
    yes: msg('Đồng ý hủy', 'Yes, cancel it'),
    isDangerous: true,
  },
};

export default function RequestScreen({ id }: { id: string }) {
  const go = useGo();
  const { user } = useMember();
  const { confirm } = usePrompts();
  const cancel = useCommand('requests/cancel');

  const ownersAction = ({ status, type }: Approval) =>
    match({ status, type })
      .returnType<Action | false>()
      .with({ status: 'pending' }, () => ({
        label: m.cancel,
        kind: 'danger',
        isBusy: cancel.isBusy,
        onPress: () => void confirm(m.question).then((yes) => (yes ? cancel.run({ id }) : undefined)),
      }))
      .with({ status: P.union('rejected', 'cancelled'), type: P.union(...requestTypes) }, (request) => ({
        label: m.again,
        ...go.to(requestRoutes.create({ type: request.type, copyOf: id })),
      }))
      .otherwise(() => false);

  return (
    <Loaded read={useRead('approvals/forRecord', { id })} title={requestLabel} width="form">
      {(approval) => (
        <ApprovalView approval={approval} otherwise={approval.requesterId === user.id && ownersAction(approval)}>
          {approval.canDecide && <Slot name="approval" id={approval.id} />}
          <Slot name="request" id={id} />
        </ApprovalView>
      )}
    </Loaded>
  );
}
