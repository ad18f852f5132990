import { standardName } from '@erp/domain/setup/standard-names';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import { useRead } from '../../data/use-read';
import { ReportScreen } from '../../kit/loaded';
import { useFormat } from '../../kit/use-format';
import { useGo } from '../../kit/use-go';
import { Group } from '../../ui/group';
import { words } from '../../ui/language';
import { Fact, Row } from '../../ui/row';
import { financeRoutes, financeWords } from '../finance/routes';
import { ledgerRoutes } from '../ledger/routes';
import { reportWords } from './routes';

export default function CashScreen() {
  const go = useGo();
  const { money } = useFormat();
  return (
    <ReportScreen
      read={useRead('finance/cash', {})}
      width="form"
      title={reportWords.cash}
      action={{ label: financeWords.transfer, icon: ArrowLeftRight, ...go.to(financeRoutes.transfer()) }}
    >
      {({ accounts, total }) => (
        <Group>
          {accounts.map(({ key, code, name, balance }) => (
            <Row
              key={key}
              icon={key === 'cash' ? Wallet : Landmark}
              title={standardName(name)}
              detail={code}
              figure={money(balance)}
              {...go.to(ledgerRoutes.journal({ account: key }))}
            />
          ))}
          <Fact isStrong label={words.total} value={money(total)} />
        </Group>
      )}
    </ReportScreen>
  );
}
