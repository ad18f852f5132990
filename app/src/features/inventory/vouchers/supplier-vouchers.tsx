import { msg } from '@erp/domain/core/text';
import { useMember } from '../../../data/use-client';
import { useRead } from '../../../data/use-read';
import { Table } from '../../../kit/table';
import { useGo } from '../../../kit/use-go';
import { Button } from '../../../ui/button';
import { stockWords } from '../labels';
import { moveIcons } from '../moves/move-types';
import { inventoryRoutes as routes } from '../routes';
import { useVoucherColumns } from './voucher-columns';

const receive = msg('Nhập hàng của nhà cung cấp này', 'Receive from this supplier');

export default function SupplierVouchers({ id }: { id: string }) {
  const go = useGo();
  const { mayCall } = useMember();
  const columns = useVoucherColumns({ showsParty: false });
  const vouchers = useRead('vouchers/list', { partyId: id, limit: 5 }).data?.rows ?? [];
  return (
    <>
      {vouchers.length > 0 && (
        <Table
          title={stockWords.vouchers}
          action={{ label: stockWords.seeAll, ...go.to(routes.vouchers({ partyId: id })) }}
          items={vouchers}
          columns={columns}
          pressOf={(voucher) => go.toRecord('voucher', voucher.id)}
        />
      )}
      {mayCall('vouchers/post') && (
        <Button
          label={receive}
          icon={moveIcons.receipt}
          {...go.to(routes.newVoucher({ type: 'receipt', supplierId: id }))}
        />
      )}
    </>
  );
}
