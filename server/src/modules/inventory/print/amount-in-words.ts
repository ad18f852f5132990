import { currencyDigits, type Currency } from '@erp/domain/core/format';
import type { Language } from '@erp/domain/core/text';

const UNITS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = Object.entries({ trillion: 1e12, billion: 1e9, million: 1e6, thousand: 1e3, hundred: 100 });

function inEnglish(number: number): string {
  const [name, size] = SCALES.find(([, each]) => number >= each) ?? [];
  if (size)
    return `${inEnglish(Math.floor(number / size))} ${name}${number % size ? ` ${inEnglish(number % size)}` : ''}`;
  return UNITS[number] ?? `${TENS[Math.floor(number / 10) - 2]}${number % 10 ? `-${UNITS[number % 10]}` : ''}`;
}

async function inVietnamese(number: number): Promise<string> {
  const { doReadNumber, ReadingConfig } = await import('read-vietnamese-number');
  return doReadNumber(String(number), Object.assign(new ReadingConfig(), { unit: [] }));
}

/** "Một triệu hai trăm nghìn đồng". Cents follow as a fraction, as on a cheque. */
export async function amountInWords(amount: number, currency: Currency, language: Language): Promise<string> {
  const perUnit = 10 ** currencyDigits[currency];
  const whole = await { vi: inVietnamese, en: inEnglish }[language](Math.floor(amount / perUnit));
  const unit = currency === 'VND' ? { vi: 'đồng', en: 'dong' }[language] : currency;
  const cents = amount % perUnit ? ` ${{ vi: 'và', en: 'and' }[language]} ${amount % perUnit}/${perUnit}` : '';
  return `${whole.charAt(0).toUpperCase()}${whole.slice(1)}${cents} ${unit}`;
}
