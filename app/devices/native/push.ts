import { ANDROID_CHANNEL } from '@erp/domain/notifications/push';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushReceiver } from '../../src/device';
import { answerOf, permissionOf } from './permission';

const service = Platform.OS === 'ios' ? 'apns' : 'fcm';

// Without this, a push that arrives while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission, and gives a token, only once a channel exists. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
    name: 'Thông báo · Notifications',
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
  });
}

export const push: PushReceiver = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannel();
    return answerOf(await Notifications.requestPermissionsAsync());
  },
  canUse: ({ services }) => services.includes(service),

  async address() {
    await createChannel();
    return { service, pushToken: String((await Notifications.getDevicePushTokenAsync()).data) };
  },

  onTap(listener) {
    function tapped(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(tapped);
    tapped(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
