import { webDevice } from '../devices/web/device';
import { App } from '../src/app';
import { mount } from './mount';

mount(<App device={webDevice} />);
