import { msg } from '@erp/domain/core/text';
import type { Item } from '@erp/domain/inventory/items';
import { orderFields } from '@erp/domain/sales/fields';
import { totalLabels, type OrderInput } from '@erp/domain/sales/orders';
import { useFieldArray } from 'react-hook-form';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { TextField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { useCommandForm, type Form } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Button } from '../../../ui/button';
import { Group } from '../../../ui/group';
import { Inline } from '../../../ui/layout';
import { usePrompts } from '../../../ui/prompts';
import { Txt } from '../../../ui/txt';
import { PartyField } from '../../parties/party-field';
import { OrderTotals } from '../orders/order-totals';
import { salesRoutes as routes, salesWords } from '../routes';
import { AddItems } from './add-items';
import { DraftList } from './draft-list';
import { useKeptDraft, type OrderDraft } from './drafts';
import { addToLine, OrderLine } from './order-line';
import { PolicyChoice } from './policy-choice';
import { useQuoting } from './use-quote';

const m = {
  submit: msg('Gửi đơn hàng', 'Submit order'),
  sent: msg('Đã gửi đơn hàng', 'Order submitted'),
  kept: msg('Tự lưu nháp trên máy này', 'Kept as a draft on this device'),
  discard: msg('Xóa đơn nháp', 'Discard draft'),
  askDiscard: msg('Xóa hẳn đơn nháp này?', 'Discard this draft for good?'),
};

interface Props {
  initial: Partial<OrderInput>;
  draftId?: string;
  /** A refused order stays in the outbox while it is edited, so it needs no draft. */
  retry?: string;
  otherDrafts?: OrderDraft[];
}

export function OrderForm({ initial, draftId, retry, otherDrafts = [] }: Props) {
  const go = useGo();
  const { money } = useFormat();
  const { confirm } = usePrompts();
  const mayDiscount = useMember().mayWrite(orderFields.discount);
  const { items, remember, quoteOf } = useQuoting();
  const quoteFor = (order: OrderInput) => quoteOf(mayDiscount ? order : { ...order, policyId: null });

  const form: Form<OrderInput> = useCommandForm('orders/submit', {
    initial: { lines: [], ...initial },
    prepare(order) {
      const { policyId, totals } = quoteFor(order);
      return { ...order, policyId: mayDiscount ? policyId : undefined, quotedTotal: totals.total };
    },
    summary: () => customer?.name ?? '',
    done: m.sent,
    onDone({ result }) {
      draft.discard();
      go.replace(result ? routes.order({ id: result.id }) : routes.orders());
    },
  });
  const order = form.watch();
  const customer = useRead('customers/get', order.customerId ? { id: order.customerId } : undefined).data;
  const draft = useKeptDraft(form, draftId, !retry);
  const lines = useFieldArray({ control: form.control, name: 'lines' });
  const quote = quoteFor(order);
  const hasLines = lines.fields.length > 0;

  function add(item: Item, qty: string) {
    remember(item);
    const index = form.getValues('lines').findIndex((line) => line.itemId === item.id);
    if (index < 0) lines.append({ itemId: item.id, qty }, { shouldFocus: false });
    else addToLine(form, index, qty);
  }

  async function discard() {
    if (!(await confirm({ title: m.askDiscard, yes: m.discard, isDangerous: true }))) return;
    draft.discard();
    go.back();
  }

  const total = quote.totals.grandTotal !== undefined && (
    <Inline style={{ justifyContent: 'space-between' }}>
      <Txt color="quiet">{totalLabels.grandTotal}</Txt>
      <Txt kind="title" align="right">
        {money(quote.totals.grandTotal)}
      </Txt>
    </Inline>
  );

  return (
    <FormScreen
      form={form}
      title={salesWords.newOrder}
      subtitle={hasLines && draft.isKept ? m.kept : undefined}
      action={m.submit}
      footer={total}
      keepsDraft={draft.isKept}
    >
      <Group padded>
        <PartyField form={form} name="customerId" kind="customer" />
      </Group>
      {hasLines && (
        <Group>
          {lines.fields.map(({ id, itemId }, index) => (
            <OrderLine
              key={id}
              {...{ form, index, itemId }}
              item={items[itemId]}
              amount={quote.amounts[index]}
              onItem={remember}
              onRemove={() => lines.remove(index)}
            />
          ))}
        </Group>
      )}
      <AddItems onAdd={add} />
      {hasLines ? (
        <>
          {mayDiscount && <PolicyChoice quote={quote} onChoose={(id) => form.setValue('policyId', id)} />}
          <OrderTotals totals={quote.totals} />
          <Group padded>
            <TextField form={form} name="note" multiline />
          </Group>
          {draft.isKept && <Button kind="plain" label={m.discard} onPress={() => void discard()} />}
        </>
      ) : (
        otherDrafts.length > 0 && <DraftList drafts={otherDrafts} onOpen={go.replace} />
      )}
    </FormScreen>
  );
}
