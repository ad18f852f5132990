import { registerRootComponent } from 'expo';
import { nativeDevice } from '../devices/native/device';
import { DevApp } from './dev-app';

// A phone reaches this address through "adb reverse", and the iOS simulator directly.
const device = { ...nativeDevice, server: { suggestedAddress: 'http://localhost:3000', allowsPlainHttp: true } };

registerRootComponent(() => <DevApp device={device} />);
