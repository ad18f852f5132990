import { contract } from '@erp/domain/contract';
import { sumMoney } from '@erp/domain/core/numbers';
import { msg } from '@erp/domain/core/text';
import type { UnbilledReceipt } from '@erp/domain/finance/invoices';
import { itemLabel } from '@erp/domain/inventory/items';
import { seesFigures } from '@erp/domain/ledger/figures';
import { partyLabels } from '@erp/domain/parties/entities';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Plus from 'lucide-react-native/icons/plus';
import { useMember } from '../../../data/use-client';
import { ListScreen } from '../../../kit/list-screen';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { words } from '../../../ui/language';
import { ledgerWords } from '../../ledger/routes';
import { financeRoutes as routes, newInvoiceLabels } from '../routes';

const m = {
  subtitle: msg('Chọn một dòng để nhập hóa đơn của nó', 'Choose a line to enter its bill'),
  empty: msg('Mọi phiếu nhập đều đã có hóa đơn', 'Every receipt has its bill'),
  returned: msg('Chờ giảm trừ', 'Awaits credit'),
  noCost: msg('Chưa có giá', 'No cost yet'),
  value: msg('Giá trị', 'Value'),
};

function paperFor({ returned, partyId: supplierId, voucherId, moveId }: UnbilledReceipt) {
  const partyId = supplierId ?? undefined;
  return returned ? routes.creditNote({ partyId, moveId }) : routes.newInvoice({ kind: 'payable', partyId, voucherId });
}

export default function UnbilledScreen() {
  const go = useGo();
  const format = useFormat();
  return (
    <ListScreen
      name="unbilledReceipts/list"
      title={contract['unbilledReceipts/list'].title}
      subtitle={m.subtitle}
      keyOf={(line) => line.moveId}
      action={{ label: newInvoiceLabels.payable, icon: Plus, ...go.to(routes.newInvoice({ kind: 'payable' })) }}
      empty={{ icon: PackageCheck, tone: 'good', title: m.empty }}
      open={() => undefined}
      onOpen={(line) => go.push(paperFor(line))}
      columns={[
        { as: 'title', label: itemLabel, value: (line) => line.itemName },
        { as: 'detail', label: partyLabels.supplier, width: 2, value: (line) => line.partyName },
        { as: 'detail', label: ledgerWords.document, value: (line) => line.voucherNumber },
        { as: 'text', label: words.date, value: (line) => format.date(line.date) },
        { as: 'number', label: words.quantity, value: (line) => format.quantity(line.qty, line.unit) },
        seesFigures(useMember().sees, 'payable') && {
          as: 'figure',
          label: m.value,
          width: 1.3,
          value: (line) => format.money(line.value),
          total: (lines) => format.money(sumMoney(lines.map((line) => line.value ?? 0))),
        },
        {
          as: 'status',
          label: '',
          width: 1.2,
          value: (line) =>
            (line.returned || line.value === 0) && { tone: 'warning', label: line.returned ? m.returned : m.noCost },
        },
      ]}
    />
  );
}
