import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { device } from 'detox';
import { loopbackProxy } from '../../server/test/support/loopback-proxy';
import startStage from '../stage.cjs';
import { World } from '../world';
import { detoxDriver, launch } from './driver';

const folder = join(__dirname, '../scenarios');
const scenarios = readdirSync(folder).flatMap((file) => jest.requireActual(join(folder, file)).default);

let stage, network;

beforeAll(async () => {
  stage = await startStage();
  network = await loopbackProxy({ host: '127.0.0.1', port: Number(new URL(stage.address).port) });
  await device.reverseTcpPort(network.port);
});
afterAll(async () => {
  network.close();
  await stage.stop();
});

test.each(scenarios.filter(({ choosesFiles }) => !choosesFiles))('$name', async ({ run }) => {
  network.setOffline(false);
  await launch({ delete: true });
  const app = detoxDriver(network);
  await app.tap('English');
  await app.type('Server address', `http://127.0.0.1:${network.port}`);
  await run(app, new World(stage.address));
});
