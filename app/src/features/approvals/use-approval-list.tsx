import { type Approval } from '@erp/domain/approvals/entities';
import { sumMoney } from '@erp/domain/core/numbers';
import { msg } from '@erp/domain/core/text';
import { approvalTypeLabels, type ApprovalType } from '@erp/domain/identity/roles';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import UserRound from 'lucide-react-native/icons/user-round';
import Zap from 'lucide-react-native/icons/zap';
import { useMember } from '../../data/use-client';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import type { Status } from '../../ui/badge';
import type { ColumnList } from '../../ui/columns';
import { Chips } from '../../ui/inputs/choices';
import { words } from '../../ui/language';
import { ageText, approvalWords, namesOf, statusOf } from './labels';
import { approvalRoutes } from './routes';

const m = {
  type: msg('Loại', 'Type'),
  about: msg('Nội dung', 'For'),
  when: msg('Thời gian', 'When'),
  heldBy: msg('Chờ {names}', 'With {names}'),
  noApprover: msg('Chưa có người duyệt', 'No approver'),
};

const types = { all: words.all, ...approvalTypeLabels };

/** A request that is simply the reader's to decide needs no badge. */
function standingOf({ status, routedTo, urgent, canDecide }: Approval, userId: string): Status | false {
  if (status !== 'pending') return statusOf(status);
  if (!routedTo.length) return { tone: 'warning', label: m.noApprover };
  if (urgent && canDecide) return { tone: 'bad', icon: Zap, label: approvalWords.urgent };
  if (routedTo.some((person) => person.id === userId)) return false;
  // Vietnamese people go by the last word of their name, and a row has room for no more.
  const holders = routedTo.map(({ fullName }) => ({ fullName: fullName.replace(/.* /, '') }));
  return { tone: 'quiet', icon: canDecide ? UserRound : ArrowUp, label: m.heldBy({ names: namesOf(holders, 1) }) };
}

/** What the pending and the decided list have in common. */
export function useApprovalList(type: ApprovalType | undefined) {
  const go = useGo();
  const format = useFormat();
  const { user } = useMember();
  const columns: ColumnList<Approval> = [
    { as: 'title', label: approvalWords.requester, width: 1.5, value: (row) => row.requesterName },
    { as: 'detail', label: m.type, value: (row) => approvalTypeLabels[row.type] },
    {
      as: 'detail',
      label: m.when,
      width: 1.3,
      value: (row) => format.instant(row.decidedAt) ?? ageText(row.createdAt, format.now),
    },
    { as: 'detail', label: m.about, width: 2, value: (row) => row.title },
    {
      as: 'figure',
      label: words.amount,
      width: 2,
      value: (row) => format.money(row.amount),
      total: (rows) => format.money(sumMoney(rows.map((row) => row.amount ?? 0)) || null),
    },
    { as: 'status', label: words.status, width: 1.6, value: (row) => standingOf(row, user.id) },
  ];
  return {
    columns,
    input: { type },
    isFiltered: type !== undefined,
    open: ({ id }: Approval) => approvalRoutes.detail({ id }),
    filters: (
      <Chips
        label={m.type}
        options={types}
        value={type ?? 'all'}
        onChange={(chosen) => go.setParams({ type: chosen === 'all' ? undefined : chosen })}
      />
    ),
  };
}
