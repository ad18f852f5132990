import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { HomeAction } from '../../kit/home-action';
import { Tiles } from '../../ui/tile';
import { salesRoutes, salesWords } from './routes';

export default function CustomerActions({ id: customerId }: { id: string }) {
  return (
    <Tiles>
      <HomeAction label={salesWords.newOrder} icon={ShoppingCart} to={salesRoutes.newOrder({ customerId })} />
      <HomeAction
        label={salesWords.newAppointment}
        icon={CalendarClock}
        to={salesRoutes.newAppointment({ customerId })}
      />
    </Tiles>
  );
}
