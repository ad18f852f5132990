import { contract } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { paymentTitle, type StaffDebt } from '@erp/domain/finance/payments';
import { useRead } from '../../../data/use-read';
import { useCommand } from '../../../kit/use-command';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Button } from '../../../ui/button';
import { Group } from '../../../ui/group';
import { joined } from '../../../ui/language';
import { Stack } from '../../../ui/layout';
import { usePrompts } from '../../../ui/prompts';
import { Fact, Row } from '../../../ui/row';
import { financeRoutes as routes, financeWords } from '../routes';

export const payOut = msg('Chi tiền', 'Pay');

const m = {
  title: msg('Thanh toán', 'Payment'),
  approved: msg('Được duyệt', 'Approved'),
  billed: msg('Đã thay bằng hóa đơn', 'Replaced by a bill'),
  closed: msg('Đã đóng, không chi', 'Closed unspent'),
  bill: msg('Nhập hóa đơn của nhà cung cấp', 'Enter the supplier’s bill'),
  close: contract['staffDebts/close'].title,
  closeDetail: msg(
    '{amount} sẽ không được chi nữa và được trừ khỏi chi phí.',
    '{amount} will no longer be paid, and comes off the expense.',
  ),
};

export function DebtAndPayments({ debt }: { debt: StaffDebt }) {
  const go = useGo();
  const format = useFormat();
  const { confirm } = usePrompts();
  const closing = useCommand('staffDebts/close');
  const { id, amount = 0, paid, billed = 0, closed = 0, unpaid = 0 } = debt;
  const payments = useRead('payments/list', { requestId: id }).data?.rows.filter((payment) => !payment.reversedOn);

  async function close() {
    const detail = m.closeDetail({ amount: format.money(unpaid) });
    if (await confirm({ title: m.close, detail, yes: m.close, isDangerous: true })) await closing.run({ id });
  }

  return (
    <>
      <Group title={m.title}>
        <Fact label={m.approved} value={format.money(debt.amount)} />
        <Fact label={financeWords.paid} value={format.money(paid || undefined)} />
        <Fact label={m.billed} value={format.money(billed || undefined)} />
        <Fact label={m.closed} value={format.money(closed || undefined)} />
        <Fact isStrong label={financeWords.left} value={format.money(debt.unpaid)} />
        {payments?.map((payment) => (
          <Row
            key={payment.id}
            title={paymentTitle(payment)}
            detail={joined(payment.number, format.date(payment.date))}
            figure={format.money(payment.amount)}
            {...go.toRecord('payment', payment.id)}
          />
        ))}
      </Group>
      <Stack gap={2}>
        {unpaid > 0 && <Button kind="main" label={payOut} {...go.to(routes.payStaff({ id }))} />}
        {debt.type === 'spend' && billed + closed < amount && (
          <Button label={m.bill} {...go.to(routes.newInvoice({ kind: 'payable', requestId: id }))} />
        )}
        {unpaid > 0 && <Button kind="plain" label={m.close} isBusy={closing.isBusy} onPress={() => void close()} />}
      </Stack>
    </>
  );
}

/** Under a request, once it has been approved. */
export default function RequestPayment({ id }: { id: string }) {
  const debt = useRead('staffDebts/list', { requestId: id }).data?.rows[0];
  return debt && <DebtAndPayments debt={debt} />;
}
