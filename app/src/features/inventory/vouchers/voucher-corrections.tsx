import { manages } from '@erp/domain/core/access';
import { msg } from '@erp/domain/core/text';
import { purposes } from '@erp/domain/inventory/stock';
import { belongsToDocument, type Voucher } from '@erp/domain/inventory/vouchers';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useMember } from '../../../data/use-client';
import { TextField } from '../../../kit/fields';
import { FormSheet } from '../../../kit/form-screen';
import { useCommandForm } from '../../../kit/use-command-form';
import { useGo } from '../../../kit/use-go';
import { Button } from '../../../ui/button';
import { Columns } from '../../../ui/layout';
import { Txt } from '../../../ui/txt';
import { inventoryRoutes } from '../routes';

const m = {
  reverse: msg('Đảo phiếu', 'Reverse'),
  reverseIt: msg('Đảo phiếu {number}', 'Reverse {number}'),
  explained: msg(
    'Một phiếu mới sẽ hoàn lại toàn bộ phiếu này. Cả hai đều được giữ trong sổ.',
    'A new voucher will undo all of this one. Both stay in the books.',
  ),
  why: msg('Lý do', 'Reason'),
  done: msg('Đã đảo phiếu', 'Voucher reversed'),
};

function ReverseSheet({ voucher: { id, number }, onClose }: { voucher: Voucher; onClose: () => void }) {
  const form = useCommandForm('vouchers/reverse', { initial: { id }, done: m.done, onDone: onClose });
  return (
    <FormSheet form={form} title={m.reverse} action={m.reverseIt({ number })} kind="danger" onClose={onClose}>
      <Txt>{m.explained}</Txt>
      <TextField form={form} name="note" label={m.why} />
    </FormSheet>
  );
}

export function VoucherCorrections({ voucher }: { voucher: Voucher }) {
  const go = useGo();
  const { user, may, mayCall } = useMember();
  const [isReversing, setReversing] = useState(false);
  if (!mayCall('vouchers/reverse') || belongsToDocument(voucher) || voucher.reversesId || voucher.reversedById)
    return null;
  return (
    <>
      <Columns least={200}>
        {voucher.lines.some(({ keptQty = '0' }) => keptQty !== '0') && (
          <Button
            label={purposes.supplierReturn.label}
            icon={Truck}
            {...go.to(inventoryRoutes.returnToSupplier({ id: voucher.id }))}
          />
        )}
        {(voucher.userId === user.id || may(manages('inventory'))) && (
          <Button kind="danger" label={m.reverse} icon={Undo2} onPress={() => setReversing(true)} />
        )}
      </Columns>
      {isReversing && <ReverseSheet voucher={voucher} onClose={() => setReversing(false)} />}
    </>
  );
}
