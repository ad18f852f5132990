import { subjectLabels, type ApprovalDetail } from '@erp/domain/approvals/entities';
import { msg } from '@erp/domain/core/text';
import Check from 'lucide-react-native/icons/check';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../data/use-client';
import { Attachments } from '../../kit/attachments';
import { Screen } from '../../kit/screen';
import { needsConnection } from '../../kit/use-command';
import { useFormat } from '../../kit/use-format';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button, type Action } from '../../ui/button';
import { Group } from '../../ui/group';
import { Inline, Stack } from '../../ui/layout';
import { Fact } from '../../ui/row';
import { space } from '../../ui/theme';
import { Txt } from '../../ui/txt';
import { ApprovalHistory } from './approval-history';
import { ApprovalStanding } from './approval-standing';
import { approvalWords, statusOf } from './labels';
import { RejectSheet } from './reject-sheet';
import { useApprove } from './use-approve';

const ifApproved = msg('Nếu duyệt', 'If approved');

const Facts = ({ facts }: Pick<ApprovalDetail, 'facts'>) =>
  facts.map(({ label, value, isWarning }, index) => (
    <Fact key={index} label={label} value={value} isStrong={isWarning} tone={isWarning ? 'bad' : undefined} />
  ));

interface Props {
  approval: ApprovalDetail;
  /** The main action for someone who cannot decide it. */
  otherwise?: Action | false;
  children?: ReactNode;
}

/** An approval with all that is needed to decide it, and the buttons for those who may. */
export function ApprovalView({ approval, otherwise, children }: Props) {
  const approve = useApprove();
  const isOnline = useIsOnline();
  const amount = useFormat().money(approval.amount);
  const [isRejecting, setRejecting] = useState(false);
  return (
    <Screen
      width="form"
      title={subjectLabels[approval.subject]}
      action={approval.canDecide ? { ...approve(approval), icon: Check, isDisabled: !isOnline } : otherwise}
      footer={
        approval.canDecide &&
        (isOnline ? (
          <Button kind="danger" label={approvalWords.reject} onPress={() => setRejecting(true)} />
        ) : (
          <Banner tone="warning" label={needsConnection} />
        ))
      }
    >
      <ApprovalStanding approval={approval} />
      <Group>
        <Stack gap={1} style={{ padding: space(4) }}>
          <Inline wrap>
            <Badge {...statusOf(approval.status)} />
            {approval.urgent && <Badge tone="bad" icon={Zap} label={approvalWords.urgent} />}
          </Inline>
          {amount && <Txt kind="lead">{amount}</Txt>}
          <Txt kind={amount ? 'body' : 'title'}>{approval.title}</Txt>
        </Stack>
        <Fact label={approvalWords.requester} value={approval.requesterName} />
        <Facts facts={approval.facts} />
      </Group>
      {approval.consequences.length > 0 && (
        <Group title={ifApproved}>
          <Facts facts={approval.consequences} />
        </Group>
      )}
      {children}
      <Attachments files={approval.attachments} />
      <ApprovalHistory history={approval.history} />
      {isRejecting && <RejectSheet approval={approval} onClose={() => setRejecting(false)} />}
    </Screen>
  );
}
