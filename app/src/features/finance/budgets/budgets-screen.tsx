import { sumMoney } from '@erp/domain/core/numbers';
import { msg } from '@erp/domain/core/text';
import { budgetWords, type BudgetLine } from '@erp/domain/finance/budgets';
import { budgetLabel } from '@erp/domain/finance/fields';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useRead } from '../../../data/use-read';
import { ReportScreen } from '../../../kit/loaded';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { Empty } from '../../../ui/states';
import { Tile, Tiles } from '../../../ui/tile';
import { financeRoutes as routes, financeWords } from '../routes';
import { BudgetBar } from './budget-bar';
import { MonthStepper, useMonth } from './month-stepper';

const m = {
  empty: msg('Tháng này chưa có ngân sách', 'No budgets for this month'),
  detail: msg(
    'Người duyệt sẽ thấy ngân sách còn lại bên cạnh mỗi đề nghị chi.',
    'Approvers see what is left of a budget beside each request.',
  ),
  budgeted: msg('Đã chi so với ngân sách', 'Spent against budget'),
  unbudgeted: msg('Chi ngoài ngân sách', 'Spent without a budget'),
};
const totals = { amount: budgetLabel, left: budgetWords.left };

export default function BudgetsScreen(params: { period?: string }) {
  const go = useGo();
  const { money } = useFormat();
  const period = useMonth(params.period);

  const bars = (title: typeof m.empty, lines: BudgetLine[]) =>
    lines.length > 0 && (
      <Group title={title}>
        {lines.map((line) => {
          const id = line.budgetId ?? line.pendingId;
          return (
            <BudgetBar
              key={line.category}
              line={line}
              {...go.to(id ? routes.budget({ id }) : routes.newBudget({ period, category: line.category }))}
            />
          );
        })}
      </Group>
    );

  return (
    <ReportScreen
      read={useRead('budgets/ofMonth', { period })}
      title={financeWords.budgets}
      action={{ label: financeWords.newBudget, icon: Plus, ...go.to(routes.newBudget({ period })) }}
      controls={<MonthStepper period={period} onChange={(chosen) => go.setParams({ period: chosen })} />}
    >
      {({ lines }) => {
        const budgeted = lines.filter((line) => line.budgetId ?? line.pendingId);
        return (
          <>
            {!budgeted.length && <Empty icon={Target} title={m.empty} detail={m.detail} />}
            {budgeted[0]?.left !== undefined && (
              <Tiles>
                {(['amount', 'left'] as const).map((key) => (
                  <Tile
                    key={key}
                    label={totals[key]}
                    figure={money(sumMoney(budgeted.map((line) => line[key] ?? 0)))}
                  />
                ))}
              </Tiles>
            )}
            {bars(m.budgeted, budgeted)}
            {bars(
              m.unbudgeted,
              lines.filter((line) => line.spent && !budgeted.includes(line)),
            )}
          </>
        );
      }}
    </ReportScreen>
  );
}
