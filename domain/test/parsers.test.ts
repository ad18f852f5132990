import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../src/core/dates';
import { decimalMarks, numberText } from '../src/core/format';
import { readDate } from '../src/core/parse-date';
import { readingsOf, readNumber } from '../src/core/parse-number';
import { quantityIn, readGs1 } from '../src/inventory/gs1';
import { GROUP_SEPARATOR } from '../src/inventory/gs1-elements';

const TODAY = '2027-06-01';
const GTIN = '08931234500016';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 13, numRuns: 3000 });
const madeOf = (...parts) =>
  fc.oneof(
    { weight: 9, arbitrary: fc.string({ unit: fc.constantFrom(...parts), maxLength: 8 }) },
    { weight: 1, arbitrary: fc.string({ unit: 'binary' }) },
  );
const daysFrom = (first, days) => fc.nat(days).map((offset) => addDays(first, offset));
const isRealDate = (date) => new Date(date).toISOString().startsWith(date);
const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');

test('a number reads back as it is shown, in each language', () =>
  holds(fc.bigInt(-(10n ** 21n), 10n ** 21n), fc.nat(6), (digits, places) => {
    const value = Big(`${digits}e-${places}`).toFixed();
    for (const [language, mark] of Object.entries(decimalMarks))
      expect(readNumber(numberText(value)[language].replace('−', '-'), mark)).toBe(value);
  }));

test('any text is no number, or an exact one with the digits that were written', () =>
  holds(madeOf('1', '0', '250', '000', '.', ',', ' ', '\u00a0', '-', '+', 'e', '٣', '²'), (text) => {
    for (const reading of readingsOf(text)) {
      expect(reading).toMatch(/^(?!-0$)-?\d+(\.\d+)?$/);
      expect(significant(reading)).toBe(significant(text.replace(/e[-+]\d+/, '')));
    }
  }));

test('a date reads back in each order and with each separator', () =>
  holds(daysFrom('1900-01-01', 109_500), fc.constantFrom('/', '-', '.', ' '), (date, mark) => {
    const [year, month, day] = date.split('-').map(Number);
    expect(readDate([day, month, year].join(mark))).toBe(date);
    expect(readDate([month, day, year].join(mark), 'monthFirst')).toBe(date);
    expect(readDate([year, month, day].join(mark), 'monthFirst')).toBe(date);
  }));

test('any text is no date, or one that the calendar has', () => {
  const part = fc.constantFrom('', '0', '2', '02', '13', '29', '31', '100', '2027', '2028', '2100', '9999', 'x');
  const written = fc.tuple(part, part, part).map((parts) => parts.join('/'));
  holds(fc.oneof(written, madeOf('29', '02', '2028', '/', '-')), (text) => {
    const date = readDate(text);
    return date === undefined || isRealDate(date);
  });
});

test('a GS1 code reads back in each of its three forms', () =>
  holds(fc.stringMatching(/^[A-Za-z0-9%&+./?_-]{1,20}$/), daysFrom('2000-01-01', 25_000), (lotNo, expiry) => {
    const digits = expiry.slice(2).replaceAll('-', '');
    for (const code of [
      `01${GTIN}10${lotNo}${GROUP_SEPARATOR}17${digits}`,
      `(01)${GTIN}(17)${digits}(10)${lotNo}`,
      `https://id.example/01/${GTIN}/10/${encodeURIComponent(lotNo)}?17=${digits}`,
    ])
      expect(readGs1(code, TODAY).data).toMatchObject({ gtin: GTIN, lotNo, expiry });
  }));

test('a damaged GS1 code gives no impossible date or quantity', () =>
  holds(
    fc.constantFrom('', ']C1', `01${GTIN}`, `(01)${GTIN}`, `https://id.example/01/${GTIN}?`),
    madeOf(
      '17',
      '15',
      '37',
      '3109',
      '310',
      '270229',
      '280200',
      '999999',
      '(',
      ')',
      '=',
      '&',
      '%',
      '%00',
      GROUP_SEPARATOR,
    ),
    (start, rest) => {
      const { data } = readGs1(start + rest, TODAY);
      if (data?.expiry) expect(isRealDate(data.expiry)).toBe(true);
      expect((data && quantityIn('kg', data)) ?? '1').toMatch(/^(?!0$)\d+(\.\d{1,6})?$/);
    },
  ));
