import { registerRootComponent } from 'expo';
import { nativeDevice } from './devices/native/device';
import { sentryMonitor } from './devices/sentry-monitor';
import { App } from './src/app';

const monitor = sentryMonitor(() => import('@sentry/react-native'));

registerRootComponent(() => <App device={nativeDevice} monitor={monitor} />);
