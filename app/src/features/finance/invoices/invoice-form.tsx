import type { Input } from '@erp/domain/contract';
import { shareOf } from '@erp/domain/core/numbers';
import { id as anId, money } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import type { DebtKind } from '@erp/domain/finance/debts';
import { invoiceDraft, invoiceWords } from '@erp/domain/finance/invoices';
import { categoryLabel } from '@erp/domain/ledger/categories';
import { standardName } from '@erp/domain/setup/standard-names';
import { MoneyField, TextField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { PhotosField } from '../../../kit/photos-field';
import { PickField } from '../../../kit/pick-field';
import type { Source } from '../../../kit/picker';
import { useCommand } from '../../../kit/use-command';
import { useCommandForm, type Form } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Button } from '../../../ui/button';
import { Group } from '../../../ui/group';
import { Chips } from '../../../ui/inputs/choices';
import { joined, words, type Label } from '../../../ui/language';
import { categorySource } from '../../ledger/sources';
import { financeRoutes as routes, financeWords } from '../routes';
import { dueAfterDate, HeaderFields } from './header-fields';
import { InvoiceLines } from './invoice-parts';
import { ReceiptsField } from './receipts-field';

type Draft = Input<'invoices/submit'>;

const m = {
  rate: msg('Tính thuế theo thuế suất', 'Work out VAT at a rate'),
  purpose: msg('Hóa đơn này là cho', 'This bill is for'),
  none: msg('Không có', 'None'),
  replaces: msg('Hóa đơn sẽ thay cho chi phí của đề nghị đó.', 'The bill replaces that request’s expense.'),
  files: msg('Tệp đính kèm', 'Attachments'),
  draft: msg('Lưu nháp', 'Save as draft'),
};
const purposes = { goods: msg('Hàng nhập kho', 'Goods for stock'), expense: msg('Chi phí', 'An expense') };
const rates = ['0', '5', '8', '10'];
const rateLabels = Object.fromEntries(rates.map((rate) => [rate, `${rate}%`]));
const schema = invoiceDraft.extend({ id: anId.optional(), vat: invoiceDraft.shape.vat.default(0) }).check(dueAfterDate);
const dirty = { shouldDirty: true };

function VatRates({ form }: { form: Form<Draft> }) {
  const amount = money.safeParse(form.watch('amount')).data ?? 0;
  const vatAt = (rate: string) => shareOf(amount, rate, 100 + Number(rate));
  const chosen = rates.find((rate) => vatAt(rate) === (form.watch('vat') ?? 0));
  return (
    <Chips
      label={m.rate}
      options={rateLabels}
      value={chosen}
      onChange={(rate) => form.setValue('vat', vatAt(rate), dirty)}
    />
  );
}

function BillPurpose({ form }: { form: Form<Draft> }) {
  const format = useFormat();
  const [partyId, category] = form.watch(['partyId', 'category']);
  const requests: Source<'staffDebts/list'> = {
    list: 'staffDebts/list',
    input: { billable: true },
    columns: [
      { as: 'title', label: '', value: (request) => joined(request.number, request.userName) },
      {
        as: 'detail',
        label: '',
        value: (request) => joined(standardName(request.categoryName), format.date(request.date)),
      },
      { as: 'figure', label: '', value: (request) => format.money(request.amount) },
    ],
  };

  function choose(purpose: keyof typeof purposes) {
    form.setValue('category', purpose === 'goods' ? null : (category ?? 'other'), dirty);
    if (purpose === 'goods') form.setValue('requestId', null);
    else form.setValue('receipts', []);
  }

  return (
    <>
      <Group padded title={m.purpose}>
        <Chips label={m.purpose} options={purposes} value={category ? 'expense' : 'goods'} onChange={choose} />
        {!!category && (
          <>
            <PickField form={form} name="category" label={categoryLabel} source={categorySource} />
            <PickField
              form={form}
              name="requestId"
              label={invoiceWords.request}
              hint={m.replaces}
              source={requests}
              placeholder={m.none}
              onPick={(request) => form.setValue('category', request.category)}
            />
          </>
        )}
      </Group>
      {!category && !!partyId && <ReceiptsField form={form} partyId={partyId} />}
    </>
  );
}

export function InvoiceForm({ title, initial }: { title: Label; initial: Draft & { kind: DebtKind } }) {
  const go = useGo();
  const save = useCommand('invoices/save');
  const { kind } = initial;
  const leave = ({ result }: { result?: { id: string } }) =>
    initial.id ? go.back() : go.replace(result ? routes.invoice({ id: result.id }) : routes.invoices({ kind }));
  const form = useCommandForm('invoices/submit', {
    schema,
    initial,
    summary: (input) => input.number ?? '',
    onDone: leave,
  });

  const saveDraft = form.handleSubmit(async (draft) => {
    const written = await save.run(draft, { summary: draft.number, done: words.saved });
    form.isSaved.current = written !== undefined;
    if (written) leave(written);
  });

  return (
    <FormScreen form={form} title={title} action={financeWords.submit}>
      <Group padded>
        <HeaderFields form={form} kind={kind} />
      </Group>
      <Group padded>
        <MoneyField form={form} name="amount" />
        <MoneyField form={form} name="vat" label={invoiceWords.vat} />
        <VatRates form={form} />
      </Group>
      <InvoiceLines lines={initial.lines} />
      {kind === 'payable' && <BillPurpose form={form} />}
      <Group padded>
        <TextField form={form} name="note" multiline />
        <PhotosField form={form} name="fileIds" label={m.files} takesDocuments />
      </Group>
      <Button label={m.draft} isBusy={save.isBusy} onPress={() => void saveDraft()} />
    </FormScreen>
  );
}
