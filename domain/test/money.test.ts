import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumMoney } from '../src/core/numbers';
import { shareBill } from '../src/finance/bill-shares';
import { taxCodeWarning } from '../src/parties/tax-code';
import { periodBefore } from '../src/reports/periods';
import { shortMoneyText } from '../src/reports/short-money';
import { bestPolicy } from '../src/sales/policies';
import { priceOrder } from '../src/sales/pricing';
import { addShare, sharesOf } from '../src/sales/shares';

const quantity = fc.integer({ min: 1, max: 99_000_000 }).map((millionths) => Big(millionths).div(1e6));
const policyOf = (percent, more = {}) => ({
  percent,
  minOrderAmount: 0,
  validFrom: '2027-01-01',
  validTo: '2027-12-31',
  ...more,
});

test('deliveries and returns of any sizes, in any order, add up to the order', () => {
  const line = fc.record({
    qty: quantity.map(String),
    unitPrice: fc.integer({ min: 0, max: 2e9 }),
    vatRate: fc.constantFrom(null, '5', '8', '10'),
  });
  const steps = fc.array(fc.tuple(fc.constantFrom('delivery', 'return'), quantity), { maxLength: 30, size: 'max' });
  const nothing = (sum) => ({ [`${sum}Qty`]: '0', [`${sum}Net`]: 0, [`${sum}Vat`]: 0, [`${sum}Cost`]: 0 });

  const addsUp = fc.property(
    fc.array(line, { minLength: 1 }),
    fc.integer({ min: 0, max: 10_000 }),
    steps,
    (wanted, basisPoints, moves) => {
      const order = priceOrder(wanted, policyOf(String(basisPoints / 100)), '2027-06-01');
      const lines = order.lines.map((each) => ({ ...each, ...nothing('delivered'), ...nothing('returned') }));
      const parts = { delivery: [], return: [] };
      for (const [type, qty] of [...moves, ['delivery', Big(1e9)], ['return', Big(1e9)]]) {
        for (const share of sharesOf(lines, type, qty)) {
          addShare(share.line, type, share);
          parts[type].push(share);
        }
      }
      for (const shares of Object.values(parts)) {
        expect(shares.filter(({ net, vat }) => net < 0 || vat < 0)).toEqual([]);
        expect([sumMoney(shares.map(({ net }) => net)), sumMoney(shares.map(({ vat }) => vat))]).toEqual([
          order.total,
          order.vat,
        ]);
      }
    },
  );
  fc.assert(addsUp, { seed: 7, numRuns: 300 });
});

test('the best policy is the largest that applies', () => {
  const policies = [
    policyOf('3'),
    policyOf('5'),
    policyOf('9', { minOrderAmount: 101 }),
    policyOf('20', { validTo: '2027-05-31' }),
  ];
  expect(bestPolicy(policies, 100, '2027-06-01').percent).toBe('5');
});

test('a bill is shared by value, or by quantity where goods came in at none', () => {
  const amounts = (net, lines) => shareBill(net, lines).lines.map((line) => line.amount);
  expect(
    amounts(1000, [
      { qty: '1', value: 1 },
      { qty: '1', value: 2 },
      { qty: '1', value: 9, amount: 400 },
    ]),
  ).toEqual([200, 400, 400]);
  expect(
    amounts(100, [
      { qty: '1', value: 0 },
      { qty: '2', value: 0 },
    ]),
  ).toEqual([33, 67]);
});

test('a tax code warns when its check digit or its shape is wrong', () => {
  for (const good of ['0100109106', '0100109106-011', '079123456789', '', null])
    expect(taxCodeWarning(good)).toBeUndefined();
  expect(taxCodeWarning('0100109107').en).toContain('check digit');
  for (const odd of ['100109106', '0100109106-000', 'DE123']) expect(taxCodeWarning(odd).en).toContain('10 digits');
});

test('the period before is as many months, or else as many days', () => {
  expect(periodBefore({ from: '2028-03-01', to: '2028-03-31' })).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(periodBefore({ from: '2027-01-01', to: '2027-03-31' })).toEqual({ from: '2026-10-01', to: '2026-12-31' });
  expect(periodBefore({ from: '2027-03-01', to: '2027-03-10' })).toEqual({ from: '2027-02-19', to: '2027-02-28' });
});

test('an axis shortens money', () => {
  expect(shortMoneyText(1_200_000_000, 'VND')).toEqual({ vi: '1,2\u00a0tỷ', en: '1.2B' });
  expect(shortMoneyText(-2_500_000_000_000, 'VND')).toEqual({ vi: '-2.500\u00a0tỷ', en: '-2.5T' });
  expect(shortMoneyText(250_000, 'USD').en).toBe('2.5K');
});
