import { useKeptForOffline } from '../../../data/use-kept-for-offline';
import { useList } from '../../../data/use-read';

const MOST_KEPT = 20;

export const toDeliver = { status: 'confirmed', delivered: false } as const;

/** Keeps the orders to deliver on a warehouse's devices, and what delivering the newest of them takes. */
export default function KeptDeliveries() {
  const { data, error } = useList('orders/list', toDeliver);
  const orders = error && !data ? [] : data;
  useKeptForOffline(
    orders?.slice(0, MOST_KEPT).flatMap(({ id }) => [
      { name: 'orders/get', input: { id } },
      { name: 'orders/planLots', input: { id, type: 'delivery' } },
    ]),
  );
  return null;
}
