import { contract } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { policyFields as fields } from '@erp/domain/sales/fields';
import { policyObstacle } from '@erp/domain/sales/pricing';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { match } from 'ts-pattern';
import { useMember } from '../../../data/use-client';
import { ListScreen } from '../../../kit/list-screen';
import { periodText } from '../../../kit/period-picker';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import type { Status } from '../../../ui/badge';
import { Chips } from '../../../ui/inputs/choices';
import { words } from '../../../ui/language';
import { salesRoutes as routes } from '../routes';

const m = {
  add: msg('Thêm chính sách', 'Add policy'),
  empty: msg('Chưa có chính sách chiết khấu', 'No discount policies yet'),
  detail: msg(
    'Mỗi đơn mới sẽ được gợi ý chính sách có lợi nhất.',
    'Each new order is offered the best one that applies.',
  ),
  from: msg('Đơn từ {amount}', 'From {amount}'),
};
const views = { active: msg('Đang dùng', 'In use'), archived: msg('Ngừng dùng', 'Archived') };

const standingOf = (obstacle: ReturnType<typeof policyObstacle>) =>
  match<typeof obstacle, Status>(obstacle)
    .with('notStarted', () => ({ tone: 'accent', label: msg('Sắp áp dụng', 'Upcoming') }))
    .with('ended', () => ({ tone: 'quiet', label: msg('Đã kết thúc', 'Ended') }))
    .otherwise(() => ({ tone: 'good', label: msg('Đang áp dụng', 'Running') }));

export default function PoliciesScreen() {
  const go = useGo();
  const { money, percent, today } = useFormat();
  const [view, setView] = useState<keyof typeof views>('active');
  return (
    <ListScreen
      name="discountPolicies/list"
      input={{ archived: view === 'archived' }}
      title={contract['discountPolicies/list'].title}
      action={
        useMember().mayCall('discountPolicies/save') && { label: m.add, icon: Plus, ...go.to(routes.newPolicy()) }
      }
      filters={<Chips label={words.status} options={views} value={view} onChange={setView} />}
      isFiltered={view !== 'active'}
      empty={{ icon: BadgePercent, title: m.empty, detail: m.detail }}
      open={({ id }) => routes.policy({ id })}
      columns={[
        { as: 'title', label: fields.name.label, value: (policy) => policy.name },
        {
          as: 'detail',
          label: fields.minOrderAmount.label,
          width: 1.4,
          value: (policy) => m.from({ amount: money(policy.minOrderAmount) }),
        },
        {
          as: 'detail',
          label: msg('Thời gian', 'Valid'),
          width: 1.8,
          value: (policy) => periodText({ from: policy.validFrom, to: policy.validTo }),
        },
        { as: 'figure', label: fields.percent.label, value: (policy) => percent(policy.percent) },
        {
          as: 'status',
          label: words.status,
          width: 1.4,
          value: (policy) => !policy.archived && standingOf(policyObstacle(policy, Infinity, today)),
        },
      ]}
    />
  );
}
