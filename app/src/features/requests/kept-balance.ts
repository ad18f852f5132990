import { useKeptForOffline } from '../../data/use-kept-for-offline';

/** Leave can be asked for offline, so its balance and the calendar that counts its days are read ahead. */
export default function KeptBalance() {
  useKeptForOffline([
    { name: 'requests/balance', input: {} },
    { name: 'calendar/get', input: {} },
  ]);
  return null;
}
