import './no-eval';
import { sentryMonitor } from '../devices/sentry-monitor';
import { webDevice } from '../devices/web/device';
import { App } from '../src/app';
import { mount } from './mount';

// Asks the browser not to evict unsent work when the disk runs low.
void navigator.storage.persist();

mount(<App device={webDevice} monitor={sentryMonitor(() => import('../devices/web/sentry'))} />);
