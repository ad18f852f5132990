import type { Output } from '@erp/domain/contract';
import { manages } from '@erp/domain/core/access';
import { dateText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { partyKindOf } from '@erp/domain/finance/debts';
import { paymentLabel } from '@erp/domain/finance/fields';
import { invoiceWords } from '@erp/domain/finance/invoices';
import { paymentTitle, staffDebtLabel } from '@erp/domain/finance/payments';
import { orderLabel } from '@erp/domain/sales/fields';
import { standardName } from '@erp/domain/setup/standard-names';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { Loaded } from '../../../kit/loaded';
import { Screen } from '../../../kit/screen';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Group } from '../../../ui/group';
import { words } from '../../../ui/language';
import { Fact, Row } from '../../../ui/row';
import { ReverseButton } from '../../ledger/reverse-button';
import { ledgerWords } from '../../ledger/routes';
import { financeRoutes as routes, financeWords, kindIn } from '../routes';
import { paymentWords } from './payment-fields';

const m = {
  reversed: msg('Đã hủy ngày {date}: {reason}', 'Reversed on {date}: {reason}'),
  use: msg('Chọn hóa đơn để cấn trừ', 'Choose an invoice to use it on'),
};

function PaymentView({ payment }: { payment: Output<'payments/get'> }) {
  const go = useGo();
  const format = useFormat();
  const { user, may } = useMember();
  const { id, partyId, requestId, orderId, reversedOn, accountName, toAccountName, allocations, unused } = payment;
  const kind = kindIn(payment);
  const mayReverse = payment.reversible && (payment.userId === user.id || may(manages('finance')));
  return (
    <Screen
      title={payment.number}
      subtitle={paymentTitle(payment)}
      action={!!unused && !!partyId && { label: m.use, ...go.to(routes.invoices({ kind, partyId, view: 'unpaid' })) }}
    >
      {reversedOn && (
        <Banner tone="quiet" label={m.reversed({ date: dateText(reversedOn), reason: payment.reversalReason ?? '' })} />
      )}
      <Group>
        {payment.partyName && (
          <Row title={payment.partyName} {...(partyId && go.toRecord(partyKindOf[kind], partyId))} />
        )}
        <Fact isStrong label={ledgerWords.amount} value={format.money(payment.amount)} />
        <Fact label={invoiceWords.vat} value={format.money(payment.vat || undefined)} />
        <Fact label={paymentWords.unused} value={format.money(unused || undefined)} />
        <Fact label={words.date} value={format.date(payment.date)} />
        <Fact label={paymentWords[payment.direction ?? 'out']} value={accountName && standardName(accountName)} />
        <Fact label={paymentWords.in} value={toAccountName && standardName(toAccountName)} />
        <Fact label={words.note} value={payment.note} />
        <Fact label={ledgerWords.enteredBy} value={payment.userName} />
        {requestId && <Row title={staffDebtLabel} {...go.to(routes.staffDebt({ id: requestId }))} />}
        {orderId && <Row title={orderLabel} {...go.toRecord('order', orderId)} />}
      </Group>
      {allocations.length > 0 && (
        <Group title={financeWords.invoices}>
          {allocations.map(({ invoiceId, number, amount }, index) => (
            <Row key={index} title={number} figure={format.money(amount)} {...go.toRecord('invoice', invoiceId)} />
          ))}
        </Group>
      )}
      {!!unused && partyId && <Button label={financeWords.refund} {...go.to(routes.refund({ partyId }))} />}
      {mayReverse && <ReverseButton name="payments/reverse" id={id} />}
    </Screen>
  );
}

export default function PaymentScreen({ id }: { id: string }) {
  return (
    <Loaded read={useRead('payments/get', { id })} title={paymentLabel}>
      {(payment) => <PaymentView payment={payment} />}
    </Loaded>
  );
}
