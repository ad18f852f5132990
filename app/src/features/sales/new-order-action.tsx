import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useMember } from '../../data/use-client';
import { HomeAction } from '../../kit/home-action';
import { salesRoutes, salesWords } from './routes';

export default function NewOrderAction() {
  return (
    <HomeAction
      label={salesWords.newOrder}
      icon={ShoppingCart}
      to={salesRoutes.newOrder()}
      leads={useMember().role.modules.length === 1}
    />
  );
}
