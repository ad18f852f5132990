import type { Locator } from '../../src/device';
import { browserPermission } from './camera';

const locate = () =>
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy: true,
      maximumAge: 0,
      timeout: 20_000,
    }),
  );

export const locator: Locator = {
  permission: () => browserPermission('geolocation'),
  // A page can ask only by looking. Any failure other than a refusal is for `position` to report.
  requestPermission: () =>
    locate().then(
      () => 'granted',
      (error: GeolocationPositionError) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
    ),
  async position() {
    const { latitude, longitude, accuracy } = (await locate()).coords;
    return { lat: latitude, lng: longitude, accuracyM: accuracy };
  },
};
