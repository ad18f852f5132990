import { approvalLabel, recordTypeOf, type Approval } from '@erp/domain/approvals/entities';
import { msg } from '@erp/domain/core/text';
import FileText from 'lucide-react-native/icons/file-text';
import { useRead } from '../../data/use-read';
import { Loaded } from '../../kit/loaded';
import { Slot } from '../../kit/screen-at';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { ApprovalView } from './approval-view';

const opens = {
  invoice: msg('Mở hóa đơn', 'Open the invoice'),
  budget: msg('Mở ngân sách', 'Open the budget'),
  request: msg('Mở yêu cầu', 'Open the request'),
};

function RecordLink({ type, refId, canDecide }: Approval) {
  const recordType = recordTypeOf(type);
  const press = useGo().toRecord(recordType, refId);
  // A request's own screen would tell its decider nothing more.
  if (!press.onPress || (recordType === 'request' && canDecide)) return null;
  return (
    <Group>
      <Row icon={FileText} title={opens[recordType]} {...press} />
    </Group>
  );
}

export default function ApprovalScreen({ id }: { id: string }) {
  return (
    <Loaded read={useRead('approvals/get', { id })} title={approvalLabel} width="form">
      {(approval) => (
        <ApprovalView approval={approval}>
          <Slot name="approval" id={id} />
          <RecordLink {...approval} />
        </ApprovalView>
      )}
    </Loaded>
  );
}
