import type { Driver } from './driver';
import type { World } from './world';

export interface Scenario {
  name: string;
  /** Detox leaves it out, since it cannot reach the system's file chooser. */
  choosesFiles?: true;
  run(app: Driver, world: World): Promise<void>;
}
