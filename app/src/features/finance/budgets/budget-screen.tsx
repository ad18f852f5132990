import { approvalStatusLabels } from '@erp/domain/approvals/entities';
import { monthOf } from '@erp/domain/core/dates';
import { monthText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { budgetWords, type Budget } from '@erp/domain/finance/budgets';
import { budgetLabel } from '@erp/domain/finance/fields';
import { standardName } from '@erp/domain/setup/standard-names';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { Loaded } from '../../../kit/loaded';
import { Screen } from '../../../kit/screen';
import { useCommand } from '../../../kit/use-command';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import type { Status } from '../../../ui/badge';
import { Group } from '../../../ui/group';
import { joined, words } from '../../../ui/language';
import { Fact, Row } from '../../../ui/row';
import { ledgerRoutes } from '../../ledger/routes';
import { financeRoutes as routes, financeWords } from '../routes';

const m = {
  revise: msg('Điều chỉnh ngân sách', 'Revise budget'),
  replaced: msg('Đã được thay', 'Replaced'),
  others: msg('Các bản khác của tháng này', 'Other versions for this month'),
};
const tones = { pending: 'warning', approved: 'good', rejected: 'bad', cancelled: 'quiet' } as const;

const statusOf = ({ status, replaced }: Budget): Status =>
  replaced ? { tone: 'quiet', label: m.replaced } : { tone: tones[status], label: approvalStatusLabels[status] };

function BudgetView({ budget }: { budget: Budget }) {
  const go = useGo();
  const format = useFormat();
  const { user } = useMember();
  const withdraw = useCommand('budgets/withdraw');
  const { id, category, period, left = 0 } = budget;
  const others = useRead('budgets/list', { category, period }).data?.rows.filter((other) => other.id !== id) ?? [];
  return (
    <Screen
      title={standardName(budget.categoryName)}
      subtitle={joined(budgetLabel, monthText(period))}
      action={
        budget.status === 'pending'
          ? budget.userId === user.id && {
              label: financeWords.withdraw,
              kind: 'soft',
              isBusy: withdraw.isBusy,
              onPress: () => void withdraw.run({ id }),
            }
          : { label: m.revise, ...go.to(routes.newBudget({ category, period })) }
      }
    >
      <Group>
        <Row title={financeWords.approval} status={statusOf(budget)} {...go.toRecord('approval', budget.approvalId)} />
        <Fact label={budgetLabel} value={format.money(budget.amount)} />
        <Fact
          label={budgetWords.spent}
          value={format.money(budget.spent)}
          {...go.to(ledgerRoutes.documents({ account: 'opex', category, ...monthOf(period) }))}
        />
        <Fact isStrong label={budgetWords.left} tone={left < 0 ? 'bad' : undefined} value={format.money(budget.left)} />
        <Fact label={words.note} value={budget.note} />
      </Group>
      {others.length > 0 && (
        <Group title={m.others}>
          {others.map((other) => (
            <Row
              key={other.id}
              title={format.instant(other.createdAt)}
              figure={format.money(other.amount)}
              status={statusOf(other)}
              {...go.toRecord('budget', other.id)}
            />
          ))}
        </Group>
      )}
    </Screen>
  );
}

export default function BudgetScreen({ id }: { id: string }) {
  return (
    <Loaded read={useRead('budgets/get', { id })} title={budgetLabel}>
      {(budget) => <BudgetView budget={budget} />}
    </Loaded>
  );
}
