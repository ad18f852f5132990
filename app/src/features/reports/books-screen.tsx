import { contract } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import Percent from 'lucide-react-native/icons/percent';
import Scale from 'lucide-react-native/icons/scale';
import Table2 from 'lucide-react-native/icons/table-2';
import Tags from 'lucide-react-native/icons/tags';
import Wallet from 'lucide-react-native/icons/wallet';
import { Screen } from '../../kit/screen';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { ledgerRoutes, ledgerWords } from '../ledger/routes';
import { reportRoutes, reportWords } from './routes';

const sections = [
  {
    title: msg('Báo cáo', 'Reports'),
    rows: [
      { title: contract['finance/trialBalance'].title, icon: Table2, to: reportRoutes.trialBalance() },
      { title: contract['finance/balanceSheet'].title, icon: Scale, to: reportRoutes.balanceSheet() },
      { title: contract['finance/vatSummary'].title, icon: Percent, to: reportRoutes.vat() },
      { title: contract['finance/aging'].title, icon: Hourglass, to: reportRoutes.aging() },
      { title: reportWords.cash, icon: Wallet, to: reportRoutes.cash() },
    ],
  },
  {
    title: msg('Cuối tháng', 'Month end'),
    rows: [
      { title: contract['finance/booksAgree'].title, icon: BadgeCheck, to: reportRoutes.booksAgree() },
      { title: ledgerWords.lock, icon: Lock, to: ledgerRoutes.lock() },
    ],
  },
  {
    title: msg('Thiết lập', 'Setup'),
    rows: [
      { title: ledgerWords.opening, icon: Flag, to: ledgerRoutes.opening() },
      { title: contract['expenseCategories/list'].title, icon: Tags, to: ledgerRoutes.categories() },
      { title: ledgerWords.accounts, icon: Landmark, to: ledgerRoutes.accounts() },
    ],
  },
];

export default function BooksScreen() {
  const go = useGo();
  return (
    <Screen title={reportWords.books}>
      {sections.map(({ title, rows }) => (
        <Group key={title.en} title={title}>
          {rows.map(({ to, ...row }) => go.mayOpen(to) && <Row key={to.name} {...row} {...go.to(to)} />)}
        </Group>
      ))}
    </Screen>
  );
}
