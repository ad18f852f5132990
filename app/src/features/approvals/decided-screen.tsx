import { msg } from '@erp/domain/core/text';
import Archive from 'lucide-react-native/icons/archive';
import { ListScreen } from '../../kit/list-screen';
import type { PropsOf } from '../../kit/routes';
import { approvalWords } from './labels';
import type { approvalRoutes } from './routes';
import { useApprovalList } from './use-approval-list';

const empty = { icon: Archive, title: msg('Chưa có yêu cầu nào được xử lý', 'Nothing has been decided yet') };

export default function DecidedScreen({ type }: PropsOf<typeof approvalRoutes.decided>) {
  return (
    <ListScreen name="approvals/listDecided" {...useApprovalList(type)} title={approvalWords.decided} empty={empty} />
  );
}
