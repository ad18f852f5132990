import { id } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { purposes } from '@erp/domain/inventory/stock';
import { supplierReturnInput, type Voucher } from '@erp/domain/inventory/vouchers';
import { useState } from 'react';
import { useRead } from '../../../data/use-read';
import { TextField } from '../../../kit/fields';
import { FormScreen } from '../../../kit/form-screen';
import { Loaded } from '../../../kit/loaded';
import { useCommandForm } from '../../../kit/use-command-form';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { joined } from '../../../ui/language';
import { inventoryRoutes } from '../routes';
import { filledLines, QuantityLines, someLines } from './quantity-lines';

const title = purposes.supplierReturn.label;
const m = { send: msg('Xuất trả hàng', 'Return these goods'), why: msg('Lý do trả', 'Reason') };

function ReturnForm({ voucher }: { voucher: Voucher }) {
  const go = useGo();
  const [lines] = useState(() =>
    voucher.lines.flatMap(({ keptQty = '0', ...line }) => (keptQty === '0' ? [] : { ...line, most: keptQty })),
  );
  const form = useCommandForm('vouchers/returnToSupplier', {
    schema: supplierReturnInput.extend({ lines: someLines({ moveId: id }) }),
    initial: { id: voucher.id, lines: lines.map((line) => ({ moveId: line.id })) },
    prepare: filledLines,
    onDone: ({ result }) => (result ? go.replace(inventoryRoutes.voucher({ id: result.id })) : go.back()),
  });
  return (
    <FormScreen form={form} title={title} subtitle={joined(voucher.number, voucher.partyName)} action={m.send}>
      <QuantityLines form={form} lines={lines} />
      <Group padded>
        <TextField form={form} name="note" label={m.why} />
      </Group>
    </FormScreen>
  );
}

export default function ReturnScreen(params: { id: string }) {
  return (
    <Loaded read={useRead('vouchers/get', { id: params.id })} title={title} width="form">
      {(voucher) => <ReturnForm voucher={voucher} />}
    </Loaded>
  );
}
