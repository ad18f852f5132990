import { unique } from '@erp/domain/core/collections';
import { msg } from '@erp/domain/core/text';
import { MAX_COUNT_AGE, moveType } from '@erp/domain/inventory/stock';
import type { VoucherInput } from '@erp/domain/inventory/vouchers';
import type { PropsOf } from '../../../kit/routes';
import { useCommandForm, type Form } from '../../../kit/use-command-form';
import { useSurvivingInput } from '../../../kit/use-surviving-input';
import { useGo } from '../../../kit/use-go';
import { itemCount } from '../labels';
import { HeaderFields, startingHeaders } from '../moves/header-fields';
import { voucherTitles } from '../moves/move-types';
import { inventoryRoutes as routes } from '../routes';
import { BuiltLines } from './built-lines';
import { useLineBuilder, type BuiltLine } from './use-line-builder';

const m = {
  post: msg('Lưu phiếu', 'Post voucher'),
  receipt: msg('Nhập {items}', 'Receive {items}'),
  issue: msg('Xuất {items}', 'Issue {items}'),
  count_adjust: msg('Ghi kiểm kê {items}', 'Post the count of {items}'),
  transfer: msg('Chuyển {items}', 'Transfer {items}'),
};

/** A count may take hours, so each line says how long ago it was counted. */
function withAges(input: VoucherInput, built: BuiltLine[]): VoucherInput {
  if (input.type !== 'count_adjust') return input;
  const ageOf = (since?: number) => since && Math.min(Math.max(Date.now() - since, 0), MAX_COUNT_AGE);
  return {
    ...input,
    lines: input.lines.map((line, index) => ({
      ...line,
      earlierByMs: ageOf(built[index]?.enteredAt) ?? line.earlierByMs,
    })),
  };
}

export default function NewVoucherScreen({ supplierId, ...params }: PropsOf<typeof routes.newVoucher>) {
  const go = useGo();
  const type = moveType.catch('receipt').parse(params.type);
  const isOpening = type === 'receipt' && params.purpose === 'opening';
  const header = isOpening ? ({ type, purpose: 'opening' } as const) : startingHeaders[type];
  const describe = (lines: BuiltLine[]) =>
    lines.length ? m[type]({ items: itemCount({ count: unique(lines.map((line) => line.itemId)).length }) }) : m.post;
  const form: Form<VoucherInput> = useCommandForm('vouchers/post', {
    initial: { ...header, ...(supplierId && { supplierId }), lines: [] },
    prepare: (input) => withAges(input, form.getValues('lines')),
    summary: ({ lines }) => describe(lines),
    onDone: ({ result }) => go.replace(result ? routes.voucher({ id: result.id }) : routes.vouchers()),
  });
  useSurvivingInput(form, `voucher ${type}`);
  const builder = useLineBuilder({
    type,
    getLines: () => form.getValues('lines'),
    setLines: (lines) => form.setValue('lines', lines as VoucherInput['lines'], { shouldDirty: true }),
  });
  return (
    <BuiltLines builder={builder} form={form} title={voucherTitles[type]} action={describe(form.watch('lines'))}>
      <HeaderFields form={form} type={type} />
    </BuiltLines>
  );
}
