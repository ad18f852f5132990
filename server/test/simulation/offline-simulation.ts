import assert from 'node:assert/strict';
import { MINUTE } from '@erp/domain/core/dates';
import { Person } from '../../dev/people';
import { Random } from '../../dev/random';
import { Phone } from '../../../app/test/support/phone';
import { brokenInvariants } from '../support/invariants';

const cut = () => new TypeError('Network request failed');

function badNetwork(random, counts) {
  return async (_name, send) => {
    const fault = random.pick([...Array(17).fill('none'), 'dropped', 'replyLost', 'repeated']);
    counts[fault] = (counts[fault] ?? 0) + 1;
    if (fault === 'dropped') throw cut();
    const [response] = await Promise.all(fault === 'repeated' ? [send(), send()] : [send()]);
    if (fault === 'replyLost') throw cut();
    return response;
  };
}

/** Every write carries a tag of its own in a text field, by which it is found again on the server. */
function randomWrite(random, tag, items, customerIds) {
  const itemId = random.pick(items).id;
  const qty = String(random.between(1, 9));
  const lotNo = `L${random.between(1, 3)}`;
  return random.pick([
    ['stock/move', { type: 'receipt', itemId, qty, lotNo, note: tag }],
    ['stock/move', { type: 'issue', itemId, qty, note: tag }],
    ['orders/submit', { customerId: random.pick(customerIds.slice(-3)), lines: [{ itemId, qty }], note: tag }],
    ['customers/save', { name: tag, code: random.chance(0.1) ? 'TAKEN' : undefined }],
  ]);
}

async function wholeList(read, name) {
  const rows = [];
  for (let cursor; cursor !== null;) {
    const page = await read(name, { limit: 200, cursor });
    rows.push(...page.rows);
    cursor = page.nextCursor;
  }
  return rows.sort((a, b) => a.id.localeCompare(b.id));
}

async function requireEqualToServer({ client }, person, items) {
  await client.copy.sync();
  const view = async (read) =>
    JSON.parse(
      JSON.stringify([
        await wholeList(read, 'items/list'),
        await wholeList(read, 'customers/list'),
        await Promise.all(items.map(({ id }) => read('stock/byItem', { itemId: id }))),
      ]),
    );
  assert.deepEqual(
    await view((...query) => client.readLocally(...query)),
    await view((...query) => person.call(...query)),
  );
}

/** Three phones, each shared by two people, write through a bad network. It throws if any promise is broken. */
export async function simulateOffline(server, { seed, writes }) {
  const random = new Random(seed);
  const counts = {};
  const admin = await (
    await Person.signIn(server, `admin-${seed}@test.example`)
  ).found({ name: 'Ban Mai', warehouseName: 'Kho' });
  const role = await admin.call('roles/save', { name: 'Field', rank: 20, modules: ['inventory', 'sales'] });
  const items = await Promise.all(
    ['A', 'B', 'C', 'D'].map((sku) =>
      admin.call('items/save', { sku, name: sku, unit: 'kg', price: 900, cost: '700', tracking: 'lot' }),
    ),
  );
  const regular = await admin.call('customers/save', { name: 'Regular', code: 'TAKEN' });

  const phones = [];
  for (const index of [0, 1, 2]) {
    const hire = async (name) =>
      Object.assign(await admin.hire(role, { email: `${name}${index}-${seed}@test.example`, fullName: name }), {
        customerIds: [regular.id],
      });
    phones.push(
      Object.assign(await new Phone(server).launch(), {
        people: [await hire('an'), await hire('binh')],
        bad: badNetwork(new Random(seed * 10 + index), counts),
      }),
    );
  }

  const shownAsRefused = [];
  async function discardRefused(phone) {
    for (const { clientId, refusal, summary } of phone.entries.filter((entry) => entry.refusal)) {
      assert.ok(refusal.message);
      shownAsRefused.push(summary);
      await phone.client.outbox.discard(clientId);
    }
  }

  async function changeUser(phone) {
    await phone.signOut();
    phone.people.reverse();
    phone.network = (_, send) => send();
    phone.device.setOffline(false);
    await server.services.pool.query('delete from rate_limits');
    await phone.signIn(phone.people[0]);
    phone.network = phone.bad;
  }

  const events = {
    signalChanged: (phone) => phone.device.setOffline(random.chance(0.5)),
    restarted: (phone) => phone.launch(),
    tokensExpired: () => server.clock.advance(16 * MINUTE),
    userChanged: changeUser,
    refusalsRead: discardRefused,
  };

  try {
    for (const phone of phones) await changeUser(phone);
    const authors = new Map();
    for (let index = 0; index < writes; index += 1) {
      const phone = random.pick(phones);
      if (random.chance(0.2)) {
        const event = random.pick(Object.keys(events));
        counts[event] = (counts[event] ?? 0) + 1;
        await events[event](phone);
      }
      const [author] = phone.people;
      const tag = `write ${index}`;
      const [name, input] = randomWrite(random, tag, items, author.customerIds);
      const { id } = await phone.client.write(name, input, { summary: tag });
      if (name === 'customers/save') author.customerIds.push(id);
      authors.set(tag, author.id);
    }

    for (const phone of [...phones, ...phones]) {
      await changeUser(phone);
      phone.network = (_, send) => send();
      do {
        await phone.client.outbox.send();
        await discardRefused(phone);
      } while (phone.entries.length);
    }

    const { rows: applied } = await server.services.pool.query(
      `select note as tag, user_id as author from stock_vouchers where company_id = $1
       union all select note, owner_id from orders where company_id = $1
       union all select name, user_id from parties join commands on record_id = parties.id and not refused
         where parties.company_id = $1 and name like 'write%'`,
      [(await admin.call('me/get')).company.id],
    );
    assert.deepEqual([...applied.map(({ tag }) => tag), ...shownAsRefused].sort(), [...authors.keys()].sort());
    for (const { tag, author } of applied) assert.equal(author, authors.get(tag));
    assert.deepEqual(await brokenInvariants(server, (await admin.call('me/get')).company.id), []);
    for (const phone of phones) await requireEqualToServer(phone, phone.people[0], items);
    return { applied: applied.length, refused: shownAsRefused.length, ...counts };
  } finally {
    for (const phone of phones) phone.kill();
  }
}
