import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateIn, instantAt, monthOf } from '../src/core/dates';
import { moneyText, numberText } from '../src/core/format';
import { shareOf, spread, sumMoney } from '../src/core/numbers';
import { readDate } from '../src/core/parse-date';
import { readingsOf } from '../src/core/parse-number';
import { fold, msg } from '../src/core/text';

test('a share is rounded half-up, once', () => {
  expect([shareOf(30_001, 1, 3), shareOf(20_001, 1, 2), shareOf(999_999_999_999_999, '0.5', 1)]).toEqual([
    10_000, 10_001, 500_000_000_000_000,
  ]);
});

test('a spread adds up, and no part exceeds its weight', () => {
  const weights = fc.array(fc.integer({ min: 0, max: 1e13 }), { minLength: 1, maxLength: 20 });
  const property = fc.property(weights, fc.integer({ min: 0, max: 100 }), (each, percent) => {
    const amount = shareOf(sumMoney(each), percent, 100);
    const parts = spread(amount, each);
    expect(sumMoney(parts)).toBe(amount);
    expect(parts.every((part, index) => part >= 0 && part <= each[index])).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['1.250.000', ['1250000']],
  ['1,250,000.5', ['1250000.5']],
  ['1 250 000,5', ['1250000.5']],
  ['2,75', ['2.75']],
  ['0.125', ['0.125']],
  ['1.250', ['1250', '1.25']],
  ['1.2.3', []],
  ['1e5', []],
  ['', []],
])('the number %j can mean %j', (text, readings) => expect(readingsOf(text)).toEqual(readings));

test.each([
  ['5/3/2027', '2027-03-05'],
  ['05032027', '2027-03-05'],
  ['2027-03-05', '2027-03-05'],
  ['29.02.28', '2028-02-29'],
  ['29/02/2027', undefined],
  ['soon', undefined],
])('the date %j is %j', (text, date) => expect(readDate(text)).toBe(date));

test('the day turns at the company’s midnight', () => {
  expect(
    ['2027-03-31T16:59:59Z', '2027-03-31T17:00:00Z'].map((instant) => dateIn(instant, 'Asia/Ho_Chi_Minh')),
  ).toEqual(['2027-03-31', '2027-04-01']);
  expect(instantAt('2027-04-01', '00:00', 'Asia/Ho_Chi_Minh')).toBe('2027-03-31T17:00:00.000Z');
  expect(monthOf('2027-12-15', 2)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('figures are exact in both languages', () => {
  expect(numberText('-999999999999.123456')).toEqual({ vi: '-999.999.999.999,123456', en: '-999,999,999,999.123456' });
  expect([moneyText(1_250_000, 'VND').vi, moneyText(1250, 'USD').en]).toEqual(['1.250.000\u00a0₫', '12.50\u00a0USD']);
});

test('search folds marks and đ, and a value is never read as a placeholder', () => {
  expect(fold('Đường Cà Phê'.normalize('NFD'))).toBe('duong ca phe');
  expect(msg('{a} {b}', '{a} {b}')({ a: '{b} $&', b: 1 }).en).toBe('{b} $& 1');
});
