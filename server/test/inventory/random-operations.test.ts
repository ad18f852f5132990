import { later, MINUTE } from '@erp/domain/core/dates';
import { expect, test } from 'vitest';
import { Random } from '../../dev/random';
import { testServer } from '../support/test-server';
import { expectStockToAddUp } from './invariants';
import { warehouse } from './warehouse';

const server = await testServer();

/** Anything else, such as `over_limit` or `duplicate`, would mean that only a constraint had caught the mistake. */
const plainRefusals =
  /^(insufficient_stock|not_found|duplicate_serial|same_location|count_overtaken|already_reversed|is_reversal|partly_returned|not_a_purchase|more_than_received|serial_quantity)$/;

test.each([1, 2, 3])('random operations keep lots, moves and the ledger in agreement (seed %i)', async (seed) => {
  const random = new Random(seed);
  const company = await warehouse(server);
  const { admin } = company;
  const items = await Promise.all(['none', 'lot', 'serial'].map((tracking) => company.addItem({ tracking })));
  const places = [company.first, await company.addLocation('B2')];
  const posted = [];

  function line() {
    const { id: itemId, tracking } = random.pick(items);
    const qty = tracking === 'serial' ? '1' : String(random.between(1, 60) / 4);
    const name = {
      none: {},
      lot: { lotNo: random.pick(['A', 'B']) },
      serial: { serialNo: `S${random.between(1, 4)}` },
    }[tracking];
    const [from, to] = random.some(places, 2);
    const unitCost = random.chance(0.8) ? String(random.between(0, 99_999) / 8) : undefined;
    return {
      itemId,
      ...name,
      qty,
      countedQty: random.chance(0.3) ? '0' : qty,
      unitCost,
      locationId: from.id,
      toLocationId: to.id,
    };
  }

  const post = (type) => () => {
    const at = random.chance(0.3)
      ? later(server.clock.now().toISOString(), -(random.between(1, 40) * 10 + 5) * MINUTE)
      : undefined;
    return admin.call('vouchers/post', { type, at, lines: Array.from({ length: random.between(1, 2) }, line) });
  };
  const operations = {
    receipt: post('receipt'),
    issue: post('issue'),
    transfer: post('transfer'),
    count: post('count_adjust'),
    reverse: () => admin.call('vouchers/reverse', { despiteCount: true, id: random.pick(posted.slice(-6)).id }),
    sendBack() {
      const { id, moves } = random.pick(posted.filter(({ number }) => number.startsWith('PN')).slice(-4));
      return admin.call('vouchers/returnToSupplier', {
        id,
        lines: [{ moveId: moves[0].id, qty: random.pick(['1', '0.75']) }],
      });
    },
  };

  const succeeded = new Set();
  for (let step = 0; step < 200; step += 1) {
    server.clock.advance(10 * MINUTE);
    const name = step < 8 ? 'receipt' : random.pick(Object.keys(operations));
    try {
      posted.push(await operations[name]());
      succeeded.add(name);
    } catch (error) {
      expect(error.failure?.code ?? error.stack, `step ${step}, ${name}`).toMatch(plainRefusals);
    }
    if (step % 40 === 39) await expectStockToAddUp(server, company);
  }
  expect(succeeded.size).toBe(Object.keys(operations).length);
});
