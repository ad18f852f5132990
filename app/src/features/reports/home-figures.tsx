import { monthOf } from '@erp/domain/core/dates';
import { monthText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import { debtLabels } from '@erp/domain/finance/debts';
import { seesFigures } from '@erp/domain/ledger/figures';
import { ledgerViewLabels } from '@erp/domain/ledger/journal';
import { profitLabels } from '@erp/domain/reports/profit-and-loss';
import { shortMoneyText } from '@erp/domain/reports/short-money';
import Coins from 'lucide-react-native/icons/coins';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMember } from '../../data/use-client';
import { useRead } from '../../data/use-read';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Tile } from '../../ui/tile';
import { ledgerRoutes } from '../ledger/routes';
import { reportRoutes, reportWords } from './routes';

const m = { overdue: msg('Quá hạn {amount}', '{amount} overdue'), today: msg('Hôm nay', 'Today') };

export function CashTile() {
  const go = useGo();
  const { money } = useFormat();
  const { sees } = useMember();
  const cash = useRead('finance/cash', {}).data;
  return (
    seesFigures(sees, 'books') && (
      <Tile
        label={reportWords.cash}
        icon={Wallet}
        figure={money(cash?.total)}
        detail={m.today}
        {...go.to(reportRoutes.cash())}
      />
    )
  );
}

export default function HomeFigures() {
  const go = useGo();
  const { money, today } = useFormat();
  const { sees, company } = useMember();
  const period = monthOf(today);
  const month = useRead('finance/flows', { ...period, by: 'month' }).data;
  const owed = useRead('finance/aging', { kind: 'receivable', asOf: today }).data;
  return (
    <>
      <CashTile />
      {seesFigures(sees, 'receivable', 'paid') && (
        <Tile
          label={debtLabels.receivable}
          icon={HandCoins}
          figure={money(owed?.total)}
          detail={owed?.overdue ? m.overdue({ amount: shortMoneyText(owed.overdue, company.currency) }) : m.today}
          {...go.to(reportRoutes.aging())}
        />
      )}
      {seesFigures(sees, 'revenue') && (
        <Tile
          label={ledgerViewLabels.revenue}
          icon={Coins}
          figure={money(month?.revenue)}
          detail={monthText(today)}
          {...go.to(ledgerRoutes.documents({ account: 'revenue', ...period }))}
        />
      )}
      {seesFigures(sees, 'revenue', 'opex') && (
        <Tile
          label={profitLabels.netProfit}
          icon={TrendingUp}
          figure={money(month?.netProfit)}
          detail={monthText(today)}
          {...go.to(reportRoutes.profitAndLoss())}
        />
      )}
    </>
  );
}
