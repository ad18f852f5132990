import { msg } from '@erp/domain/core/text';
import { moveTypeLabels } from '@erp/domain/inventory/stock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useMember } from '../../../data/use-client';
import { ListScreen } from '../../../kit/list-screen';
import type { PropsOf } from '../../../kit/routes';
import { useGo } from '../../../kit/use-go';
import { Chips } from '../../../ui/inputs/choices';
import { words } from '../../../ui/language';
import { Sheet } from '../../../ui/sheet';
import { stockWords } from '../labels';
import { inventoryRoutes as routes } from '../routes';
import { NewVoucherRows } from './new-voucher-rows';
import { useVoucherColumns } from './voucher-columns';

const m = {
  create: msg('Lập phiếu', 'New voucher'),
  type: msg('Loại phiếu', 'Type'),
  empty: msg('Chưa có phiếu kho — hãy nhập lô hàng đầu tiên', 'No vouchers yet — receive your first goods'),
};

export default function VouchersScreen({ type = 'all', partyId }: PropsOf<typeof routes.vouchers>) {
  const go = useGo();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <ListScreen
        name="vouchers/list"
        input={{ type: type === 'all' ? undefined : type, partyId }}
        title={stockWords.vouchers}
        action={
          useMember().mayCall('vouchers/post') && { label: m.create, icon: Plus, onPress: () => setChoosing(true) }
        }
        empty={{ icon: ClipboardList, title: m.empty }}
        filters={
          <Chips
            label={m.type}
            options={{ all: words.all, ...moveTypeLabels }}
            value={type}
            onChange={(chosen) => go.setParams({ type: chosen })}
          />
        }
        isFiltered={type !== 'all' || !!partyId}
        pending={['vouchers/post', 'stock/move']}
        open={({ id }) => routes.voucher({ id })}
        columns={useVoucherColumns()}
      />
      {isChoosing && (
        <Sheet title={m.create} onClose={() => setChoosing(false)}>
          <NewVoucherRows onChoose={() => setChoosing(false)} />
        </Sheet>
      )}
    </>
  );
}
