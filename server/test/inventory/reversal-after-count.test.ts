import { expect, test } from 'vitest';
import { refusal, testServer } from '../support/test-server';

const server = await testServer();

test('a mistake that a count has corrected is not corrected again by its reversal', async () => {
  const { admin, addItem, receive } = await server.company();
  const item = await addItem();
  const onHand = async () => (await admin.call('items/get', { id: item.id })).onHand;
  await receive(item, 50);
  const { id } = await receive(item, 10);
  const count = await admin.call('stock/move', { type: 'count_adjust', itemId: item.id, countedQty: '50' });

  expect(await refusal(admin.call('vouchers/reverse', { id }))).toMatchObject({ code: 'counted_since' });
  expect(await onHand()).toBe('50');

  await admin.call('vouchers/reverse', { id: count.id });
  await admin.call('vouchers/reverse', { id });
  expect(await onHand()).toBe('50');
});
