import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { World } from '../../../e2e/world';
import { nativeDriver } from './driver';
import { testPhone } from './test-phone';

const folder = join(__dirname, '../../../e2e/scenarios');
const scenarios = readdirSync(folder).flatMap((file) => jest.requireActual(join(folder, file)).default);

// A real server updates the app when it pleases, which no `act` can wrap.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

test.each(scenarios)('$name', ({ run }) =>
  run(nativeDriver(testPhone(process.env.STAGE_ADDRESS)), new World(process.env.STAGE_ADDRESS)),
);
