import type { Input } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import { failsWith } from '@erp/domain/core/validation';
import { partyKindOf, type DebtKind } from '@erp/domain/finance/debts';
import { invoiceWords } from '@erp/domain/finance/invoices';
import * as z from 'zod';
import { DateField, TextField } from '../../../kit/fields';
import type { Form } from '../../../kit/use-command-form';
import { Columns } from '../../../ui/layout';
import { useLockHint } from '../../ledger/use-lock-hint';
import { PartyField } from '../../parties/party-field';

const m = {
  byTerms: msg('Theo hạn của đối tác', 'By their terms'),
  dueEarly: msg('Không được trước ngày hóa đơn', 'Cannot be before the invoice date'),
};

type Header = Partial<Input<'invoices/saveOpening'>>;

/** On a form this is a slip of the finger. The API allows it, for invoices that were overdue when they were raised. */
export const dueAfterDate = z.refine<Header>(
  ({ date, dueDate }) => !date || !dueDate || date <= dueDate,
  failsWith(m.dueEarly, 'dueDate'),
);

export function HeaderFields<Values extends Header>({ kind, ...props }: { form: Form<Values>; kind: DebtKind }) {
  const form = props.form as unknown as Form<Header>;
  return (
    <>
      <PartyField form={form} name="partyId" kind={partyKindOf[kind]} />
      <Columns>
        <TextField form={form} name="series" label={invoiceWords.series} autoCapitalize="characters" />
        <TextField form={form} name="number" />
      </Columns>
      <Columns least={200}>
        <DateField form={form} name="date" label={invoiceWords.date} hint={useLockHint(form.watch('date'))} />
        <DateField form={form} name="dueDate" placeholder={m.byTerms} />
      </Columns>
    </>
  );
}
