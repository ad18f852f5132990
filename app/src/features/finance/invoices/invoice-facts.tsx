import { msg } from '@erp/domain/core/text';
import { partyKindOf } from '@erp/domain/finance/debts';
import { invoiceFields } from '@erp/domain/finance/fields';
import { invoiceWords, type Invoice } from '@erp/domain/finance/invoices';
import { categoryLabel } from '@erp/domain/ledger/categories';
import { orderLabel } from '@erp/domain/sales/fields';
import { standardName } from '@erp/domain/setup/standard-names';
import { useState } from 'react';
import { TextField } from '../../../kit/fields';
import { FormSheet } from '../../../kit/form-screen';
import { useCommandForm } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { words } from '../../../ui/language';
import { Fact, Row } from '../../../ui/row';
import { financeRoutes, financeWords } from '../routes';
import { invoiceStatusOf } from './status';

const m = {
  legalNumber: msg('Số hóa đơn điện tử', 'E-invoice number'),
  legalHint: msg('Ký hiệu và số, ví dụ 1C27TBM-412', 'Series and number, such as 1C27TBM-412'),
  postedOn: msg('Ngày ghi sổ', 'Posted on'),
  history: msg('Xem lịch sử', 'See history'),
};

function LegalNumberSheet({ invoice: { id, legalNumber }, onClose }: { invoice: Invoice; onClose(): void }) {
  const form = useCommandForm('invoices/setLegalNumber', { initial: { id, legalNumber }, onDone: onClose });
  return (
    <FormSheet form={form} title={m.legalNumber} action={words.save} onClose={onClose}>
      <TextField
        form={form}
        name="legalNumber"
        label={m.legalNumber}
        hint={m.legalHint}
        autoCapitalize="characters"
        autoFocus
      />
    </FormSheet>
  );
}

export function InvoiceFacts({ invoice }: { invoice: Invoice }) {
  const go = useGo();
  const format = useFormat();
  const [isNumbering, setNumbering] = useState(false);
  const { kind, postedOn, orderId, requestId, approvalId, categoryName, legalNumber } = invoice;
  const isOwed = postedOn !== null && !invoice.reversed;
  return (
    <>
      <Group>
        <Row
          title={invoice.partyName}
          status={invoiceStatusOf(invoice, format.today)}
          {...go.toRecord(partyKindOf[kind], invoice.partyId)}
        />
        <Fact isStrong={!isOwed} label={invoiceFields.amount.label} value={format.money(invoice.amount)} />
        <Fact label={invoiceWords.vat} value={format.money(invoice.vat || undefined)} />
        {isOwed && <Fact label={financeWords.paid} value={format.money(invoice.paidAmount || undefined)} />}
        {isOwed && <Fact isStrong label={financeWords.left} value={format.money(invoice.unpaid)} />}
      </Group>
      <Group>
        <Fact label={invoiceWords.date} value={format.date(invoice.date)} />
        {postedOn !== invoice.date && <Fact label={m.postedOn} value={format.date(postedOn)} />}
        <Fact label={invoiceFields.dueDate.label} value={format.date(invoice.dueDate)} />
        <Fact label={categoryLabel} value={categoryName && standardName(categoryName)} />
        <Fact label={words.note} value={invoice.note} />
        {orderId && <Fact label={orderLabel} value={invoice.orderNumber} {...go.toRecord('order', orderId)} />}
        {requestId && (
          <Fact
            label={invoiceWords.request}
            value={invoice.requestNumber}
            {...go.to(financeRoutes.staffDebt({ id: requestId }))}
          />
        )}
        {kind === 'receivable' && isOwed && (
          <Fact
            label={m.legalNumber}
            value={legalNumber ?? words.add}
            tone={legalNumber ? undefined : 'accent'}
            onPress={() => setNumbering(true)}
          />
        )}
        {approvalId && (
          <Fact
            label={financeWords.approval}
            value={m.history}
            tone="accent"
            {...go.toRecord('approval', approvalId)}
          />
        )}
      </Group>
      {isNumbering && <LegalNumberSheet invoice={invoice} onClose={() => setNumbering(false)} />}
    </>
  );
}
