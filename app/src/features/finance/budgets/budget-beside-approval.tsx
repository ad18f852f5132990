import { monthText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { useRead } from '../../../data/use-read';
import { useFormat } from '../../../kit/use-format';
import { useGo } from '../../../kit/use-go';
import { Banner } from '../../../ui/banner';
import { Group } from '../../../ui/group';
import { joined } from '../../../ui/language';
import { Fact } from '../../../ui/row';
import { reportRoutes, reportWords } from '../../reports/routes';
import { financeRoutes } from '../routes';
import { BudgetBar } from './budget-bar';

const m = {
  title: msg('Ngân sách và tiền', 'Budget and cash'),
  over: msg(
    'Nếu duyệt, khoản mục này sẽ vượt ngân sách {amount}.',
    'Approving this takes its category {amount} over budget.',
  ),
};

export default function BudgetBesideApproval({ id }: { id: string }) {
  const go = useGo();
  const { money } = useFormat();
  const effect = useRead('budgets/effectOf', { approvalId: id }).data?.effect;
  const cash = useRead('finance/cash', effect ? {} : undefined).data;
  if (!effect) return null;
  const { period, line, overBy } = effect;
  return (
    <>
      {!!overBy && <Banner tone="warning" label={m.over({ amount: money(overBy) })} />}
      <Group title={joined(m.title, monthText(period))}>
        {line && <BudgetBar line={line} {...go.to(financeRoutes.budgets({ period }))} />}
        <Fact label={reportWords.cash} value={money(cash?.total)} {...go.to(reportRoutes.cash())} />
      </Group>
    </>
  );
}
