import * as Location from 'expo-location';
import type { Locator } from '../../src/device';
import { answerOf, permissionOf } from './permission';

/** Under a metal roof a phone may search without end. */
const TIMEOUT_MS = 20_000;

export const locator: Locator = {
  permission: async () => permissionOf(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => answerOf(await Location.requestForegroundPermissionsAsync()),
  async position() {
    const { coords, mocked } = await new Promise<Location.LocationObject>((resolve, reject) => {
      setTimeout(() => reject(new Error('No position was found in time')), TIMEOUT_MS);
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(resolve, reject);
    });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, mocked };
  },
};
