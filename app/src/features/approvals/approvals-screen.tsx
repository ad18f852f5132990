import type { Approval } from '@erp/domain/approvals/entities';
import { worksIn } from '@erp/domain/core/access';
import { msg } from '@erp/domain/core/text';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { useMember } from '../../data/use-client';
import { ListScreen } from '../../kit/list-screen';
import type { PropsOf } from '../../kit/routes';
import { useGo } from '../../kit/use-go';
import { useLayout } from '../../ui/theme';
import type { Press } from '../../ui/touchable';
import RequestsScreen from '../requests/requests-screen';
import { myRequests, requestRoutes } from '../requests/routes';
import { approvalWords } from './labels';
import { RejectSheet } from './reject-sheet';
import { approvalRoutes as routes, approvalsLabel } from './routes';
import { useApprovalList } from './use-approval-list';
import { useApprove } from './use-approve';
import { useIsApprover, useWaiting } from './use-waiting';

/** The gesture library is large, and rows can be read and tapped before it has come. */
const SwipeRow = lazy(() => import('../../ui/swipe-row'));

const m = {
  swipe: msg('Vuốt để duyệt hoặc từ chối', 'Swipe to approve or reject'),
  empty: msg('Không còn gì chờ bạn duyệt', 'Nothing is waiting for you'),
  emptyDetail: msg('Yêu cầu mới sẽ hiện ngay ở đây.', 'New requests show here as they are sent.'),
};

function Queue({ type }: PropsOf<typeof routes.pending>) {
  const go = useGo();
  const approve = useApprove();
  const waiting = useWaiting();
  const { hasTables } = useLayout();
  const [rejected, setRejected] = useState<Approval>();

  function swipeable(row: ReactElement, approval: Approval) {
    if (!approval.canDecide || hasTables) return row;
    const { label, onPress } = approve(approval);
    return (
      <Suspense fallback={row}>
        <SwipeRow
          toRight={{ label, icon: Check, tone: 'good', onSwipe: onPress }}
          toLeft={{ label: approvalWords.reject, icon: X, tone: 'bad', onSwipe: () => setRejected(approval) }}
        >
          {row as ReactElement<Press>}
        </SwipeRow>
      </Suspense>
    );
  }

  return (
    <>
      <ListScreen
        name="approvals/listPending"
        {...useApprovalList(type)}
        title={approvalsLabel}
        subtitle={waiting?.count && !hasTables ? m.swipe : undefined}
        hasSearch={hasTables}
        tools={[
          { label: approvalWords.decided, icon: Archive, ...go.to(routes.decided()) },
          { label: myRequests, icon: Send, ...go.to(requestRoutes.list()) },
        ]}
        empty={{ icon: CircleCheck, tone: 'good', title: m.empty, detail: m.emptyDetail }}
        wrapRow={swipeable}
      />
      {rejected && <RejectSheet approval={rejected} onClose={() => setRejected(undefined)} />}
    </>
  );
}

/** For someone who approves nothing, the tab follows their own requests. */
export default function ApprovalsScreen(props: PropsOf<typeof routes.pending>) {
  const { may } = useMember();
  return useIsApprover() || may(worksIn('admin')) ? <Queue {...props} /> : <RequestsScreen />;
}
