import { App } from '../src/app';
import type { Device } from '../src/device';
import { DemoSignIn } from './demo-sign-in';

export const DevApp = ({ device }: { device: Device }) => <App device={device} SignInAside={DemoSignIn} />;
