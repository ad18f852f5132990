import { dateText } from '@erp/domain/core/format';
import { sumMoney } from '@erp/domain/core/numbers';
import { positiveMoney } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { partyKindOf, type DebtKind } from '@erp/domain/finance/debts';
import { invoiceName, type InvoiceRow } from '@erp/domain/finance/invoices';
import { paymentInput } from '@erp/domain/finance/payments';
import { takeInTurn } from '@erp/domain/finance/take-in-turn';
import { useState } from 'react';
import { useList, useRead } from '../../../data/use-read';
import { MoneyField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { Loaded } from '../../../kit/loaded';
import type { PropsOf } from '../../../kit/routes';
import { useCommandForm } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Group } from '../../../ui/group';
import { TickBox } from '../../../ui/inputs/choices';
import { joined } from '../../../ui/language';
import { PartyField } from '../../parties/party-field';
import { financeRoutes as routes, kindIn, payLabels } from '../routes';
import { TermsFields, useLabelWithAmount, useUsualTerms } from './payment-fields';

const m = {
  invoices: msg('Thanh toán cho hóa đơn', 'Invoices to settle'),
  due: msg('Hạn {date}', 'Due {date}'),
  gets: msg('trả {amount}', 'gets {amount}'),
  more: msg('Xem thêm', 'Show more'),
  all: msg('Chọn tất cả', 'Choose all'),
  deposit: msg(
    '{amount} không thuộc hóa đơn nào và được giữ làm tiền trả trước.',
    '{amount} is for no invoice, and will be kept as a deposit.',
  ),
};

const schema = paymentInput.required({ partyId: true });
/** Whatever is unpaid at the last date there is, is unpaid whenever its payments were dated. */
const EVER = '2199-12-31';

const unpaidOf = (invoice: InvoiceRow) => invoice.unpaid ?? 0;
const totalOf = (invoices: InvoiceRow[]) => sumMoney(invoices.map(unpaidOf));

function PaymentForm({ kind, invoice, ...given }: { kind: DebtKind; partyId?: string; invoice?: InvoiceRow }) {
  const go = useGo();
  const { money } = useFormat();
  const [chosen, setChosen] = useState(invoice ? [invoice] : []);
  const partsOf = (amount: number) => takeInTurn(chosen, unpaidOf, amount);
  const form = useCommandForm('payments/record', {
    schema,
    initial: { ...useUsualTerms(), partyId: given.partyId, amount: invoice?.unpaid },
    prepare: (input) => ({
      ...input,
      allocations: partsOf(input.amount).map(({ source, amount }) => ({ invoiceId: source.id, amount })),
    }),
    onDone: ({ id }) => (invoice || !id ? go.back() : go.replace(routes.payment({ id }))),
  });
  const partyId = form.watch('partyId');
  const amount = positiveMoney.safeParse(form.watch('amount')).data ?? 0;
  const list = useList('invoices/list', partyId ? { kind, partyId, unpaidAt: EVER } : undefined);
  const unpaid = list.data?.filter((each) => each.partyId === partyId) ?? [];
  const deposit = amount - totalOf(chosen);

  /** The amount follows the ticks until someone types another. */
  function choose(invoices: InvoiceRow[]) {
    if (!amount || !deposit) form.setValue('amount', totalOf(invoices), { shouldDirty: true });
    setChosen([...invoices].sort((a, b) => a.dueDate.localeCompare(b.dueDate)));
  }

  function tick(each: InvoiceRow) {
    const others = chosen.filter(({ id }) => id !== each.id);
    const isChosen = others.length < chosen.length;
    const part = partsOf(amount).find(({ source }) => source.id === each.id)?.amount ?? 0;
    const hint = joined(
      money(each.unpaid),
      m.due({ date: dateText(each.dueDate) }),
      isChosen && part < unpaidOf(each) && m.gets({ amount: money(part) }),
    );
    return (
      <TickBox
        key={each.id}
        label={invoiceName(each)}
        hint={hint}
        value={isChosen}
        onChange={(isTicked) => choose(isTicked ? [...others, each] : others)}
      />
    );
  }

  return (
    <FormScreen
      form={form}
      title={payLabels[kind]}
      action={useLabelWithAmount(payLabels[kind], amount)}
      footer={deposit > 0 && <Banner tone="warning" label={m.deposit({ amount: money(deposit) })} />}
    >
      <Group padded>
        <PartyField form={form} name="partyId" kind={partyKindOf[kind]} onPick={() => choose([])} />
        <MoneyField form={form} name="amount" />
        <TermsFields form={form} direction={kind === 'receivable' ? 'in' : 'out'} />
      </Group>
      {unpaid.length > 0 && (
        <Group padded title={m.invoices} action={unpaid.length > 1 && { label: m.all, onPress: () => choose(unpaid) }}>
          {unpaid.map(tick)}
          {list.hasMore && <Button label={m.more} onPress={list.loadMore} />}
        </Group>
      )}
    </FormScreen>
  );
}

export default function NewPaymentScreen({ invoiceId: id, partyId, ...params }: PropsOf<typeof routes.newPayment>) {
  const kind = kindIn(params);
  const read = useRead('invoices/get', id ? { id } : undefined);
  if (!id) return <PaymentForm kind={kind} partyId={partyId} />;
  return (
    <Loaded read={read} title={payLabels[kind]} width="form">
      {(invoice) => <PaymentForm kind={invoice.kind} partyId={invoice.partyId} invoice={invoice} />}
    </Loaded>
  );
}
