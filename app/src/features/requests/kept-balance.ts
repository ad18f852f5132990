import { useKeptForOffline } from '../../data/use-kept-for-offline';

/** Leave can be asked for offline, so its balance must be on the device before it is ever looked at. */
export default function KeptBalance() {
  useKeptForOffline([{ name: 'requests/balance', input: {} }]);
  return null;
}
