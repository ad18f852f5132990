import { findCycle } from '@erp/domain/production/find-cycle';
import { expect, test } from 'vitest';
import { race, refusal, testServer } from '../support/test-server';
import { workshop } from './workshop';

const server = await testServer();

test('a cycle is refused with its path, and one part in two branches is fine', async () => {
  const { foreman, addItem, addBom } = await workshop(server);
  const [table, frame, leg, screw] = await Promise.all(
    ['Table', 'Frame', 'Leg', 'Screw'].map((name) => addItem({ name })),
  );
  const frameBom = await addBom(frame, [
    [leg, 4],
    [screw, 8],
  ]);
  expect((await addBom(table, [[frame], [screw, 4]])).lines).toMatchObject([{ bomId: frameBom.id }, { bomId: null }]);
  expect((await refusal(addBom(leg, [[table]]))).message).toContain('Leg → Table → Frame → Leg');
  expect((await refusal(addBom(frame, [[frame]], { id: frameBom.id }))).message).toContain('Frame → Frame');
  expect((await foreman.call('boms/list')).rows).toMatchObject([
    { itemName: 'Frame', componentCount: 2 },
    { itemName: 'Table' },
  ]);
});

test('two edits at once cannot close a cycle between them', async () => {
  const { addItem, addBom } = await workshop(server);
  for (let round = 0; round < 5; round += 1) {
    const [a, b] = [await addItem(), await addItem()];
    expect(await race([addBom(a, [[b]]), addBom(b, [[a]])])).toEqual({ ok: 1, bom_cycle: 1 });
  }
});

test('restoring an archived BOM cannot close one either', async () => {
  const { foreman, addItem, addBom } = await workshop(server);
  const [a, b] = [await addItem(), await addItem()];
  const { id } = await addBom(a, [[b]], { archived: true });
  await addBom(b, [[a]]);
  expect((await refusal(foreman.call('boms/save', { id, archived: false }))).code).toBe('bom_cycle');
});

test('bad components are refused by their cause', async () => {
  const { line, addItem, addBom } = await workshop(server);
  const [product, part, retired] = [await addItem(), await addItem(), await addItem({ archived: true })];
  const attempts = {
    'Cannot be negative': [[part, -1]],
    'Must be more than 0': [[part, 0]],
    'Must be 100 or less': [[part, 1, 101]],
    'only once': [[part], [part]],
    'Add at least 1': [],
    'Item not found': [[line]],
    'is archived': [[retired]],
  };
  for (const [cause, parts] of Object.entries(attempts))
    expect((await refusal(addBom(product, parts))).message).toContain(cause);
});

test('a chain of 50,000 levels, each used twice, is walked without overflowing', () => {
  const partsOf = (last) => (id) => (Number(id) < 50_000 ? Array(2).fill(String(Number(id) + 1)) : last);
  expect(findCycle(['0'], partsOf([]))).toBeUndefined();
  expect(findCycle(['0'], partsOf(['49999']))).toEqual(['49999', '50000', '49999']);
});
