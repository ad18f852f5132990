import { monthOf } from '@erp/domain/core/dates';
import { monthText } from '@erp/domain/core/format';
import { msg } from '@erp/domain/core/text';
import Coins from 'lucide-react-native/icons/coins';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useRead } from '../../data/use-read';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Tile } from '../../ui/tile';
import { financeRoutes } from './routes';

export default function MonthTiles() {
  const { money, today } = useFormat();
  const month = useRead('finance/profitAndLoss', monthOf(today)).data;
  const shared = { detail: monthText(today), ...useGo().to(financeRoutes.profitAndLoss()) };
  return (
    <>
      <Tile label={msg('Doanh thu', 'Revenue')} icon={Coins} figure={money(month?.revenue)} {...shared} />
      <Tile label={msg('Lợi nhuận', 'Net profit')} icon={TrendingUp} figure={money(month?.netProfit)} {...shared} />
    </>
  );
}
