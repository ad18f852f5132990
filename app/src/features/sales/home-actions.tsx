import { contract } from '@erp/domain/contract';
import { msg } from '@erp/domain/core/text';
import Kanban from 'lucide-react-native/icons/kanban';
import Package from 'lucide-react-native/icons/package';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useMember } from '../../data/use-client';
import { HomeAction } from '../../kit/home-action';
import { inventoryRoutes } from '../inventory/routes';
import { partyKinds } from '../parties/party-kinds';
import { partyRoutes } from '../parties/routes';
import { salesRoutes as routes, salesWords } from './routes';

const checkStock = msg('Xem tồn kho', 'Check stock');

export default function HomeActions() {
  const isMainJob = useMember().role.modules.length === 1;
  const { customer } = partyKinds;
  return (
    <>
      <HomeAction label={salesWords.newOrder} icon={ShoppingCart} to={routes.newOrder()} leads={isMainJob} />
      {isMainJob && (
        <>
          <HomeAction label={checkStock} icon={Package} to={inventoryRoutes.items()} />
          <HomeAction label={customer.plural} icon={customer.icon} to={partyRoutes.customer.list()} />
          <HomeAction label={contract['opportunities/board'].title} icon={Kanban} to={routes.pipeline()} />
        </>
      )}
    </>
  );
}
