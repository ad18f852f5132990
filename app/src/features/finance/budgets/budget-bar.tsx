import { approvalStatusLabels } from '@erp/domain/approvals/entities';
import { msg } from '@erp/domain/core/text';
import type { BudgetLine } from '@erp/domain/finance/budgets';
import { standardName } from '@erp/domain/setup/standard-names';
import { useFormat } from '../../../kit/use-format';
import { BarRow } from '../../../ui/charts/bar-row';
import type { Press } from '../../../ui/touchable';

const NEARLY_SPENT = 0.9;

const m = {
  none: msg('Chưa có ngân sách', 'No budget'),
  left: msg('Còn {left} trong {amount}', '{left} left of {amount}'),
  of: msg('Ngân sách {amount}', 'Budget {amount}'),
  over: msg('Vượt {amount}', '{amount} over'),
};

/** What a category has spent in a month, against its budget. */
export function BudgetBar({
  line: { categoryName, amount, spent, left, pendingId },
  ...press
}: { line: BudgetLine } & Press) {
  const { money } = useFormat();
  const row = { label: standardName(categoryName), figure: money(spent), ...press };
  const pending = pendingId !== null && ({ tone: 'warning', label: approvalStatusLabels.pending } as const);
  if (typeof amount !== 'number' || typeof left !== 'number')
    return <BarRow {...row} detail={amount === null ? m.none : undefined} status={pending} />;

  const share = left < 0 ? 1 : (amount - left) / (amount || 1);
  return left < 0 ? (
    <BarRow
      {...row}
      share={share}
      tone="bad"
      detail={m.of({ amount: money(amount) })}
      status={{ tone: 'bad', label: m.over({ amount: money(-left) }) }}
    />
  ) : (
    <BarRow
      {...row}
      share={share}
      tone={share >= NEARLY_SPENT ? 'warning' : 'accent'}
      detail={m.left({ left: money(left), amount: money(amount) })}
      status={pending}
    />
  );
}
