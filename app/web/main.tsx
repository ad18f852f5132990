import './no-eval';
import { sentryMonitor } from '../devices/sentry-monitor';
import { webDevice } from '../devices/web/device';
import { App } from '../src/app';
import { mount } from './mount';

// Asks the browser not to evict unsent work when the disk runs low.
void navigator.storage.persist();

// A private window may have no service workers, and then never becomes ready to start offline.
const installed = navigator.serviceWorker?.ready ?? new Promise(() => {});

mount(<App device={{ ...webDevice, installed }} monitor={sentryMonitor(() => import('../devices/web/sentry'))} />);
