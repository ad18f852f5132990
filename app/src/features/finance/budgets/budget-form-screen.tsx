import { monthOf } from '@erp/domain/core/dates';
import { msg } from '@erp/domain/core/text';
import { categoryLabel } from '@erp/domain/ledger/categories';
import { useRead } from '../../../data/use-read';
import { MoneyField, TextField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { PickField } from '../../../kit/pick-field';
import type { PropsOf } from '../../../kit/routes';
import { useCommandForm } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { categorySource } from '../../ledger/sources';
import { financeRoutes as routes, financeWords } from '../routes';
import { MonthStepper, useMonth } from './month-stepper';

const before = msg('Tháng trước đó đã chi {amount}', '{amount} was spent the month before');

export default function BudgetFormScreen(params: PropsOf<typeof routes.newBudget>) {
  const go = useGo();
  const { money } = useFormat();
  const form = useCommandForm('budgets/submit', {
    initial: { period: useMonth(params.period), category: params.category },
    onDone: ({ id }) => (id ? go.replace(routes.budget({ id })) : go.back()),
  });
  const [period, category] = form.watch(['period', 'category']);
  const earlier = useRead('budgets/ofMonth', { period: monthOf(period, -1).from.slice(0, 7) }).data;
  const spent = earlier?.lines.find((line) => line.category === category)?.spent;
  return (
    <FormScreen form={form} title={financeWords.newBudget} action={financeWords.submit}>
      <MonthStepper period={period} onChange={(chosen) => form.setValue('period', chosen)} />
      <Group padded>
        <PickField form={form} name="category" label={categoryLabel} source={categorySource} />
        <MoneyField form={form} name="amount" hint={spent ? before({ amount: money(spent) }) : undefined} />
        <TextField form={form} name="note" multiline />
      </Group>
    </FormScreen>
  );
}
