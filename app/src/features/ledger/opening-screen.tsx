import { msg } from '@erp/domain/core/text';
import { debtKinds } from '@erp/domain/finance/debts';
import { accountLabel } from '@erp/domain/ledger/accounts';
import Plus from 'lucide-react-native/icons/plus';
import { DateField, MoneyField } from '../../kit/fields';
import { FormScreen } from '../../kit/form-screen';
import { PickField } from '../../kit/pick-field';
import { useCommandForm } from '../../kit/use-command-form';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { words } from '../../ui/language';
import { Row } from '../../ui/row';
import { financeRoutes, openingLabels } from '../finance/routes';
import { ledgerRoutes, ledgerWords } from './routes';
import { manualAccountSource } from './sources';
import { useLockHint } from './use-lock-hint';

const m = {
  cash: msg('Tiền mặt, ngân hàng, tài sản và khoản vay', 'Cash, bank, assets and loans'),
  debts: msg('Hóa đơn chưa thanh toán', 'Unpaid invoices'),
  save: msg('Lưu số dư', 'Save balance'),
  footnote: msg(
    'Số dư đầu kỳ được ghi vào vốn chủ sở hữu, không tính là doanh thu hay dòng tiền.',
    'Opening balances go to equity. They count as neither revenue nor cash flow.',
  ),
};

export default function OpeningScreen() {
  const go = useGo();
  const form = useCommandForm('journal/postOpening', {
    initial: { account: 'bank', date: useFormat().today },
    onDone: ({ id }) => (id ? go.replace(ledgerRoutes.entry({ id })) : go.back()),
  });
  return (
    <FormScreen form={form} title={ledgerWords.opening} action={m.save}>
      <Group title={m.debts}>
        {debtKinds.map((kind) => (
          <Row key={kind} icon={Plus} title={openingLabels[kind]} {...go.to(financeRoutes.openingDebt({ kind }))} />
        ))}
      </Group>
      <Group padded title={m.cash} footnote={m.footnote}>
        <PickField form={form} name="account" label={accountLabel} source={manualAccountSource} />
        <MoneyField form={form} name="amount" label={ledgerWords.amount} />
        <DateField form={form} name="date" label={words.date} hint={useLockHint(form.watch('date'))} />
      </Group>
    </FormScreen>
  );
}
