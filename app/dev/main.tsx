import { webDevice } from '../devices/web/device';
import { mount } from '../web/mount';
import { DevApp } from './dev-app';

mount(<DevApp device={webDevice} />);
