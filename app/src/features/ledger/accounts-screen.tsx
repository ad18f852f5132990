import { accountKindLabels, accountLabel, accountWords } from '@erp/domain/ledger/accounts';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import { useMember } from '../../data/use-client';
import { ListScreen, noMatches } from '../../kit/list-screen';
import { useGo } from '../../kit/use-go';
import { ledgerRoutes as routes, ledgerWords } from './routes';
import { accountTitle } from './sources';

export default function AccountsScreen() {
  const go = useGo();
  return (
    <ListScreen
      name="accounts/list"
      title={ledgerWords.accounts}
      keyOf={(account) => account.key}
      action={
        useMember().mayCall('accounts/save') && { label: accountWords.add, icon: Plus, ...go.to(routes.account()) }
      }
      empty={{ ...noMatches, icon: Landmark }}
      open={({ key }) => routes.account({ account: key })}
      columns={[
        { as: 'title', label: accountLabel, value: accountTitle },
        { as: 'detail', label: accountWords.kind, value: (account) => accountKindLabels[account.kind] },
        { as: 'detail', label: accountWords.bankNumber, value: (account) => account.bankNumber },
      ]}
    />
  );
}
