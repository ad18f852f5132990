import { contract } from '@erp/domain/contract';
import type { Page } from '@erp/domain/core/schemas';
import { msg } from '@erp/domain/core/text';
import { standardName } from '@erp/domain/setup/standard-names';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Target from 'lucide-react-native/icons/target';
import { useRead } from '../../../data/use-read';
import type { Link } from '../../../kit/routes';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Group } from '../../../ui/group';
import { Row, type RowProps } from '../../../ui/row';
import { financeRoutes, financeWords } from '../../finance/routes';

const FEW = { limit: 20 };

const m = {
  title: msg('Cần chú ý', 'Needs attention'),
  receivable: msg('Khách hàng nợ quá hạn', 'Overdue from customers'),
  payable: msg('Đến hạn trả nhà cung cấp', 'Due to suppliers'),
  overBudget: msg('Vượt ngân sách tháng này', 'Over this month’s budget'),
  nothing: msg('Không có gì cần xử lý', 'Nothing needs attention'),
};

const countOf = (page?: Page<unknown>) =>
  page?.rows.length ? `${page.rows.length}${page.nextCursor ? '+' : ''}` : undefined;

export function Attention({ hidesWhenEmpty }: { hidesWhenEmpty?: boolean }) {
  const go = useGo();
  const { money, today: asOf } = useFormat();
  const receivable = useRead('finance/aging', { kind: 'receivable', asOf }).data;
  const payable = useRead('finance/aging', { kind: 'payable', asOf }).data;
  const budgets = useRead('budgets/ofMonth', { period: asOf.slice(0, 7) }).data?.lines ?? [];
  const toPay = useRead('staffDebts/list', { unpaid: true, ...FEW }).data;
  const unbilled = useRead('unbilledReceipts/list', FEW).data;

  const matters: (RowProps & { to: Link })[] = [
    ...[receivable ?? [], payable ?? []].flat().map(({ kind, overdue }) => ({
      title: m[kind],
      icon: Clock,
      iconTone: 'warning' as const,
      figure: money(overdue || undefined),
      to: financeRoutes.invoices({ kind, view: 'overdue' }),
    })),
    ...budgets.map(({ categoryName, left }) => ({
      title: standardName(categoryName),
      detail: m.overBudget,
      icon: Target,
      iconTone: 'bad' as const,
      figure: left && left < 0 ? money(-left) : undefined,
      to: financeRoutes.budgets(),
    })),
    { title: financeWords.toPay, icon: HandCoins, figure: countOf(toPay), to: financeRoutes.staffDebts() },
    {
      title: contract['unbilledReceipts/list'].title,
      icon: PackageOpen,
      figure: countOf(unbilled),
      to: financeRoutes.unbilled(),
    },
  ];
  const open = matters.filter((matter) => matter.figure);
  if (hidesWhenEmpty && !open.length) return null;
  return (
    <Group title={m.title}>
      {open.map(({ to, ...row }, index) => (
        <Row key={index} {...row} {...go.to(to)} />
      ))}
      {!open.length && receivable && <Row title={m.nothing} icon={CircleCheck} iconTone="good" />}
    </Group>
  );
}
