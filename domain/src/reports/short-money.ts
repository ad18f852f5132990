import Big from 'big.js';
import { currencyDigits, numberText, type Currency } from '../core/format';
import type { Text } from '../core/text';

const units = {
  vi: [
    [1e9, '\u00a0tỷ'],
    [1e6, '\u00a0tr'],
    [1e3, '\u00a0nghìn'],
  ],
  en: [
    [1e12, 'T'],
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'K'],
  ],
} as const;

/** "1,2 tỷ", for the axis of a chart. Wherever a figure is acted on it is shown whole. */
export function shortMoneyText(amount: number, currency: Currency): Text {
  const whole = Big(amount).div(10 ** currencyDigits[currency]);
  const write = (language: keyof Text) => {
    const [size, unit] = units[language].find(([least]) => whole.abs().gte(least)) ?? [1, ''];
    return numberText(whole.div(size).round(2))[language] + unit;
  };
  return { vi: write('vi'), en: write('en') };
}
