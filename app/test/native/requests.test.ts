import { screen, waitFor } from '@testing-library/react-native';
import { World } from '../../../e2e/world';
import { withSocketPush } from '../../dev/socket-push';
import { nativeDriver } from './driver';
import { testPhone } from './test-phone';

const world = new World(process.env.STAGE_ADDRESS);

beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

test('a push tapped while the app is closed opens its record once, and the next launch opens Home', async () => {
  const { admin, hire } = await world.company();
  const shown = [];
  const phone = withSocketPush(testPhone(world.address), 'fcm', (push) => shown.push(push));
  const answered = [];
  const app = nativeDriver({
    ...phone,
    fetch: (url, init) => phone.fetch(url, init).finally(() => answered.push(url)),
  });
  await world.signIn(app, admin);
  await waitFor(() => expect(answered).toContain(`${world.address}/push/register`));

  await (await hire('Employee')).call('requests/submit', { type: 'spend', amount: 500_000, category: 'other' });
  await waitFor(() => expect(shown).toMatchObject([{ title: 'Spend request from Lan' }]));

  // It stays set, as Android keeps it for an app that is reopened from the recent apps.
  phone.surroundings.tappedPush = shown[0].data;
  await app.restart();
  await app.see('Approve 500,000');
  await app.restart();
  await app.see('1 request');
  await app.notSee('Approve 500,000');
});

test('an expense with a photo, queued offline, survives a restart and a cleared cache', async () => {
  const worker = await (await world.company()).hire('Employee');
  const phone = testPhone(world.address);
  const app = nativeDriver(phone);
  await world.signIn(app, worker);
  await app.tap('New request');
  await app.setOffline(true);
  await app.tap('Expense');
  await app.type('Amount', '350000');
  await app.type('Trip', 'Huế');
  await app.tap('Take photo');
  await app.see('Photo 1');
  await app.tap('Send for approval');
  await app.see('My requests');

  screen.unmount();
  await phone.storage.cache.clear();
  phone.setOffline(false);
  const reopened = nativeDriver(phone);
  await reopened.tap('Approvals');
  await reopened.see('350,000');
  expect((await worker.call('requests/list')).rows).toMatchObject([{ trip: 'Huế', photoIds: [expect.any(String)] }]);
});
