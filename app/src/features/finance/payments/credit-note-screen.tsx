import { msg } from '@erp/domain/core/text';
import { invoiceFields } from '@erp/domain/finance/fields';
import { invoiceWords } from '@erp/domain/finance/invoices';
import { useRead } from '../../../data/use-read';
import { MoneyField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import type { PropsOf } from '../../../kit/routes';
import { useCommandForm } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { TickBox } from '../../../ui/inputs/choices';
import { PartyField } from '../../parties/party-field';
import { useReceiptHint } from '../invoices/receipts-field';
import { financeRoutes as routes, financeWords } from '../routes';
import { TermsFields, useLabelWithAmount } from './payment-fields';

const m = {
  record: msg('Ghi giảm trừ', 'Record credit'),
  returns: msg('Cho hàng đã trả lại', 'For returned goods'),
  footnote: msg(
    'Phần không thuộc hàng trả lại được trừ vào giá vốn hàng bán.',
    'Any part that is not for returned goods lowers the cost of goods sold.',
  ),
};

export default function CreditNoteScreen({ moveId, ...params }: PropsOf<typeof routes.creditNote>) {
  const go = useGo();
  const hintOf = useReceiptHint();
  const form = useCommandForm('payments/recordCreditNote', {
    initial: { partyId: params.partyId, moveIds: moveId ? [moveId] : [], date: useFormat().today },
    onDone: ({ id }) => (id ? go.replace(routes.payment({ id })) : go.back()),
  });
  const [partyId, moveIds = []] = form.watch(['partyId', 'moveIds']);
  const returns =
    useRead('unbilledReceipts/list', partyId ? { partyId, returned: true, limit: 200 } : undefined).data?.rows ?? [];
  const choose = (ids: string[]) => form.setValue('moveIds', ids, { shouldDirty: true });
  return (
    <FormScreen form={form} title={financeWords.creditNote} action={useLabelWithAmount(m.record, form.watch('amount'))}>
      <Group padded footnote={m.footnote}>
        <PartyField form={form} name="partyId" kind="supplier" onPick={() => choose([])} />
        <MoneyField form={form} name="amount" label={invoiceFields.amount.label} />
        <MoneyField form={form} name="vat" label={invoiceWords.vat} />
        <TermsFields form={form} />
      </Group>
      {returns.length > 0 && (
        <Group padded title={m.returns}>
          {returns.map((line) => (
            <TickBox
              key={line.moveId}
              label={line.itemName}
              hint={hintOf(line)}
              value={moveIds.includes(line.moveId)}
              onChange={(isTicked) =>
                choose(isTicked ? [...moveIds, line.moveId] : moveIds.filter((id) => id !== line.moveId))
              }
            />
          ))}
        </Group>
      )}
    </FormScreen>
  );
}
