import { OpenOrders } from '../orders/open-orders';

export default function OrdersInHand() {
  return <OpenOrders status="in_progress" />;
}
