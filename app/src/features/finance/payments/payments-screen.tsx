import { msg } from '@erp/domain/core/text';
import { paymentTitle } from '@erp/domain/finance/payments';
import { ledgerViewLabels } from '@erp/domain/ledger/journal';
import { accountLabel } from '@erp/domain/ledger/accounts';
import { standardName } from '@erp/domain/setup/standard-names';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileMinus from 'lucide-react-native/icons/file-minus';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ListScreen } from '../../../kit/list-screen';
import type { PropsOf } from '../../../kit/routes';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { Chips } from '../../../ui/inputs/choices';
import { words } from '../../../ui/language';
import { Row } from '../../../ui/row';
import { Sheet } from '../../../ui/sheet';
import { ledgerWords } from '../../ledger/routes';
import { financeRoutes as routes, financeWords } from '../routes';
import { paymentStatusOf } from './payment-fields';

const m = {
  record: msg('Ghi thu chi', 'Record a payment'),
  empty: msg('Chưa có khoản thu chi nào', 'No payments yet'),
  who: msg('Đối tác', 'With'),
  type: msg('Loại', 'Type'),
};

const views = {
  all: words.all,
  in: ledgerViewLabels.cash_in,
  out: ledgerViewLabels.cash_out,
  unused: financeWords.credits,
};
const filters = { all: {}, in: { direction: 'in' }, out: { direction: 'out' }, unused: { unused: true } } as const;

const choices = [
  {
    title: msg('Thu tiền khách hàng', 'From a customer'),
    icon: ArrowDownLeft,
    to: routes.newPayment({ kind: 'receivable' }),
  },
  { title: msg('Trả nhà cung cấp', 'To a supplier'), icon: ArrowUpRight, to: routes.newPayment({ kind: 'payable' }) },
  { title: msg('Chi theo đề nghị đã duyệt', 'For an approved request'), icon: HandCoins, to: routes.staffDebts() },
  { title: financeWords.transfer, icon: ArrowLeftRight, to: routes.transfer() },
  { title: financeWords.creditNote, icon: FileMinus, to: routes.creditNote() },
];

function ChoiceSheet({ onClose }: { onClose(): void }) {
  const go = useGo();
  return (
    <Sheet title={m.record} onClose={onClose}>
      <Group>
        {choices.map(({ to, ...row }, index) => (
          <Row
            key={index}
            {...row}
            onPress={() => {
              onClose();
              go.push(to);
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}

export default function PaymentsScreen({ view = 'all', kind, partyId }: PropsOf<typeof routes.payments>) {
  const go = useGo();
  const format = useFormat();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <ListScreen
        name="payments/list"
        input={{ kind, partyId, ...filters[view] }}
        title={financeWords.payments}
        action={{ label: m.record, icon: Plus, onPress: () => setChoosing(true) }}
        filters={
          <Chips
            label={m.type}
            options={views}
            value={view}
            onChange={(chosen) => go.setParams({ view: chosen, kind: undefined })}
          />
        }
        isFiltered={view !== 'all'}
        empty={{ icon: ArrowLeftRight, title: m.empty }}
        open={({ id }) => routes.payment({ id })}
        columns={[
          { as: 'title', label: m.who, value: (payment) => payment.partyName ?? paymentTitle(payment) },
          { as: 'detail', label: ledgerWords.document, value: (payment) => payment.number },
          { as: 'detail', label: words.date, sort: 'date', width: 1.1, value: (payment) => format.date(payment.date) },
          { as: 'text', label: m.type, width: 1.4, value: paymentTitle },
          { as: 'text', label: accountLabel, value: ({ accountName }) => accountName && standardName(accountName) },
          {
            as: 'figure',
            label: ledgerWords.amount,
            width: 1.5,
            value: ({ amount, direction }) => format.money(amount && (direction === 'out' ? -amount : amount)),
          },
          { as: 'status', label: '', width: 1.2, value: paymentStatusOf },
        ]}
      />
      {isChoosing && <ChoiceSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
