import Big from 'big.js';
import { wallClock } from './dates';
import type { DecimalMark } from './parse-number';
import { inEachLanguage, type Language, type Text } from './text';

export const decimalMarks: Record<Language, DecimalMark> = { vi: ',', en: '.' };
const groupMarks: Text = { vi: '.', en: ',' };
const englishMonths = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** How many digits of a stored amount stand after the decimal mark. */
export const currencyDigits = { VND: 0, USD: 2, EUR: 2, CNY: 2, JPY: 0, KRW: 0, SGD: 2, THB: 2 } as const;
export type Currency = keyof typeof currencyDigits;

/** Works on the digits, since `Intl.NumberFormat` on Hermes would pass them through a float. */
export function numberText(value: Big.BigSource, places?: number): Text {
  const [whole = '', fraction] = Big(value).toFixed(places).split('.');
  return inEachLanguage(
    (language) =>
      whole.replace(/\B(?=(\d{3})+$)/g, groupMarks[language]) + (fraction ? decimalMarks[language] + fraction : ''),
  );
}

export function quantityText(quantity: Big.BigSource, unit: string): Text {
  const figure = numberText(quantity);
  return inEachLanguage((language) => `${figure[language]} ${unit}`);
}

export function percentText(percent: Big.BigSource): Text {
  const figure = numberText(percent);
  return inEachLanguage((language) => `${figure[language]}%`);
}

export const currencySign = (currency: Currency): string => (currency === 'VND' ? '₫' : currency);

export function moneyText(amount: Big.BigSource, currency: Currency): Text {
  const digits = currencyDigits[currency];
  const isWhole = Big(amount).mod(1).eq(0);
  const figure = numberText(Big(amount).div(10 ** digits), isWhole ? digits : undefined);
  return inEachLanguage((language) => `${figure[language]}\u00a0${currencySign(currency)}`);
}

export function monthText(date: string): Text {
  const [year, month] = date.split('-');
  return { vi: `Tháng ${Number(month)}/${year}`, en: `${englishMonths[Number(month) - 1]} ${year}` };
}

export function dateText(date: string): Text {
  const [year, month, day] = date.split('-');
  return { vi: `${day}/${month}/${year}`, en: `${Number(day)} ${monthText(date).en}` };
}

export function instantText(instant: string, timeZone: string): Text {
  const { date, time } = wallClock(instant, timeZone);
  const day = dateText(date);
  return { vi: `${time} ${day.vi}`, en: `${day.en}, ${time}` };
}
