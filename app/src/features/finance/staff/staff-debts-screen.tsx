import { msg } from '@erp/domain/core/text';
import { userLabel } from '@erp/domain/identity/entities';
import { categoryLabel } from '@erp/domain/ledger/categories';
import { standardName } from '@erp/domain/setup/standard-names';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { ListScreen } from '../../../kit/list-screen';
import type { PropsOf } from '../../../kit/routes';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Chips } from '../../../ui/inputs/choices';
import { words } from '../../../ui/language';
import { ledgerWords } from '../../ledger/routes';
import { financeRoutes as routes, financeWords } from '../routes';

const m = {
  empty: msg('Không có đề nghị nào chờ chi', 'No requests are waiting to be paid'),
  detail: msg(
    'Đề nghị chi và công tác phí hiện ở đây sau khi được duyệt.',
    'Spend requests and expense claims appear here once approved.',
  ),
};
const views = { unpaid: msg('Chờ chi', 'To pay'), all: words.all };

export default function StaffDebtsScreen({ view = 'unpaid' }: PropsOf<typeof routes.staffDebts>) {
  const go = useGo();
  const format = useFormat();
  const unpaid = view === 'unpaid' || undefined;
  return (
    <ListScreen
      name="staffDebts/list"
      input={{ unpaid }}
      title={financeWords.toPay}
      filters={
        <Chips
          label={words.status}
          options={views}
          value={view}
          onChange={(chosen) => go.setParams({ view: chosen })}
        />
      }
      empty={{ icon: HandCoins, title: m.empty, detail: m.detail }}
      open={({ id }) => routes.staffDebt({ id })}
      columns={[
        { as: 'title', label: userLabel, width: 1.5, value: (debt) => debt.userName },
        { as: 'detail', label: ledgerWords.document, value: (debt) => debt.number },
        { as: 'detail', label: categoryLabel, width: 1.5, value: (debt) => standardName(debt.categoryName) },
        { as: 'text', label: words.date, value: (debt) => format.date(debt.date) },
        {
          as: 'figure',
          label: unpaid ? financeWords.left : ledgerWords.amount,
          value: (debt) => format.money(unpaid ? debt.unpaid : debt.amount),
        },
      ]}
    />
  );
}
