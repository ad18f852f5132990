import { registerRootComponent } from 'expo';
import { nativeDevice } from './devices/native/device';
import { App } from './src/app';

registerRootComponent(() => <App device={nativeDevice} />);
