import { registerRootComponent } from 'expo';
import { ANDROID_CHANNEL } from '@erp/domain/notifications/push';
import { scheduleNotificationAsync } from 'expo-notifications';
import { nativeDevice } from '../devices/native/device';
import { DevApp } from './dev-app';
import { withSocketPush } from './socket-push';

const show = ({ title, body, data }) =>
  void scheduleNotificationAsync({ content: { title, body, data }, trigger: { channelId: ANDROID_CHANNEL } });

// A phone reaches this address through "adb reverse", and the iOS simulator directly.
const device = {
  ...withSocketPush(nativeDevice, 'fcm', show),
  server: { suggestedAddress: 'http://localhost:3000', allowsPlainHttp: true },
};

registerRootComponent(() => <DevApp device={device} />);
