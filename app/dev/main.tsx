import type { ShownPush } from '@erp/domain/notifications/push';
import { webDevice } from '../devices/web/device';
import { mount } from '../web/mount';
import { tapAddress } from '../web/push-address';
import { DevApp } from './dev-app';
import { withSocketPush } from './socket-push';

function show({ title, body, data }: ShownPush) {
  new Notification(title, { body, tag: data.id }).onclick = () => {
    focus();
    location.assign(tapAddress(data));
  };
}

// Tabs share one sign-in, so they share one token.
const pushToken = localStorage.getItem('dev push token') ?? crypto.randomUUID();
localStorage.setItem('dev push token', pushToken);

mount(<DevApp device={withSocketPush(webDevice, 'web', show, pushToken)} />);
