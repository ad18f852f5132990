import { contract } from '@erp/domain/contract';
import { sumMoney } from '@erp/domain/core/numbers';
import { msg } from '@erp/domain/core/text';
import type { ReceiptChoice, UnbilledReceipt } from '@erp/domain/finance/invoices';
import { useFieldArray } from 'react-hook-form';
import { useList } from '../../../data/use-read';
import { DecimalField, MoneyField } from '../../../kit/fields';
import { NotLoaded } from '../../../kit/loaded';
import type { Form } from '../../../kit/use-command-form';
import { useFormat } from '../../../kit/use-format';
import { Button } from '../../../ui/button';
import { Group } from '../../../ui/group';
import { TickBox } from '../../../ui/inputs/choices';
import { joined, words } from '../../../ui/language';
import { Columns, Stack } from '../../../ui/layout';
import { Txt } from '../../../ui/txt';

const m = {
  none: msg(
    'Chưa có phiếu nhập nào chờ hóa đơn. Khi hàng về, hãy mở hóa đơn này để khớp.',
    'No receipts are waiting for a bill. When the goods arrive, open this bill to match them.',
  ),
  gone: msg('Một dòng đã chọn không còn chờ hóa đơn', 'A chosen line is no longer waiting'),
  amount: msg('Tiền trước thuế', 'Before VAT'),
  share: msg('Tự chia', 'Its share'),
  more: msg('Xem thêm', 'Show more'),
  received: msg(
    'Các dòng đã chọn đang ghi {value}. Chênh lệch với hóa đơn sẽ điều chỉnh giá vốn.',
    'The chosen lines stand at {value}. Any difference from the bill corrects their cost.',
  ),
};

type WithReceipts = { receipts?: ReceiptChoice[] };

export function useReceiptHint() {
  const format = useFormat();
  return (line: UnbilledReceipt) =>
    joined(line.voucherNumber, format.date(line.date), format.quantity(line.qty, line.unit), format.money(line.value));
}

/** A supplier's receipts not yet billed, to tick. A ticked line may take a quantity and an amount of its own. */
export function ReceiptsField<Values extends WithReceipts>({
  partyId,
  ...props
}: {
  form: Form<Values>;
  partyId: string;
}) {
  const form = props.form as unknown as Form<WithReceipts>;
  const { money } = useFormat();
  const hintOf = useReceiptHint();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'receipts' });
  const list = useList('unbilledReceipts/list', { partyId, returned: false, limit: 200 });
  const lines = list.data;
  if (!lines) return <NotLoaded read={list} />;

  const indexOf = ({ moveId }: { moveId: string }) => fields.findIndex((field) => field.moveId === moveId);
  const value = sumMoney(lines.map((line) => (indexOf(line) < 0 ? 0 : (line.value ?? 0))));
  const gone = list.hasMore ? [] : fields.filter((field) => !lines.some((line) => line.moveId === field.moveId));
  return (
    <Group
      padded
      title={contract['unbilledReceipts/list'].title}
      footnote={value ? m.received({ value: money(value) }) : undefined}
    >
      {!lines.length && <Txt color="quiet">{m.none}</Txt>}
      {gone.map((field) => (
        <TickBox key={field.id} label={m.gone} value onChange={() => remove(indexOf(field))} />
      ))}
      {lines.map((line) => {
        const index = indexOf(line);
        return (
          <Stack key={line.moveId} gap={2}>
            <TickBox
              label={line.itemName}
              hint={hintOf(line)}
              value={index >= 0}
              onChange={(isTicked) =>
                isTicked ? append({ moveId: line.moveId }, { shouldFocus: false }) : remove(index)
              }
            />
            {index >= 0 && (
              <Columns key={fields[index]?.id}>
                <DecimalField
                  form={form}
                  name={`receipts.${index}.qty`}
                  label={words.quantity}
                  unit={line.unit}
                  placeholder={words.all}
                />
                <MoneyField form={form} name={`receipts.${index}.amount`} label={m.amount} placeholder={m.share} />
              </Columns>
            )}
          </Stack>
        );
      })}
      {list.hasMore && <Button label={m.more} onPress={list.loadMore} />}
    </Group>
  );
}
