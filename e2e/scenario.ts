import type { Driver } from './driver';
import type { World } from './world';

export interface Scenario {
  name: string;
  run(app: Driver, world: World): Promise<void>;
}
