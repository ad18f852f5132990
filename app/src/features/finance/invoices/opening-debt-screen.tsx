import { msg } from '@erp/domain/core/text';
import { openingDebt } from '@erp/domain/finance/invoices';
import { MoneyField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { useCommandForm } from '../../../kit/use-command-form';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { financeWords, kindIn, openingLabels } from '../routes';
import { dueAfterDate, HeaderFields } from './header-fields';

const schema = openingDebt.check(dueAfterDate);
const save = msg('Lưu công nợ', 'Save debt');

export default function OpeningDebtScreen(params: { kind?: string }) {
  const kind = kindIn(params);
  const form = useCommandForm('invoices/saveOpening', { schema, initial: { kind }, onDone: useGo().back });
  return (
    <FormScreen form={form} title={openingLabels[kind]} action={save}>
      <Group padded>
        <HeaderFields form={form} kind={kind} />
        <MoneyField form={form} name="amount" label={financeWords.left} />
      </Group>
    </FormScreen>
  );
}
