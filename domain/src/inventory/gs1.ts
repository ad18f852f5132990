import Big from 'big.js';
import { monthOf } from '../core/dates';
import { decimal } from '../core/numbers';
import { fold, msg, type Text } from '../core/text';
import { DIGITAL_LINK, GROUP_SEPARATOR, splitElements } from './gs1-elements';
import { hasValidCheckDigit } from './gtin';

const m = {
  unreadable: msg('Mã GS1 này sai cấu trúc. Hãy quét lại.', 'This GS1 code is malformed. Scan it again.'),
  checkDigit: msg(
    'Mã sản phẩm trong mã GS1 sai số kiểm tra. Hãy quét lại.',
    'The product number in this GS1 code fails its check digit. Scan it again.',
  ),
  date: msg(
    'Ngày trong mã GS1 này không có thật. Hãy tìm mặt hàng và tự nhập hạn dùng.',
    'This GS1 code holds an impossible date. Find the item and enter its expiry yourself.',
  ),
};

/** What a warehouse uses of a GS1 code. */
export interface Gs1 {
  gtin?: string;
  lotNo?: string;
  serialNo?: string;
  expiry?: string;
  count?: string;
  /** Net weight, length or volume, by the first three digits of its identifier. */
  measures: Map<string, Big>;
}

/** Scanners may put the kind of symbol before its text. These kinds hold GS1 data. */
const SYMBOLOGY = /^\][A-Za-z]\d/;
const GS1_SYMBOLOGY = /^\](C1|d2|Q3|e0|J1)/;

/** Also reads the stand-ins that keyboard scanners type for the separator. */
export const withoutSymbology = (code: string): string =>
  code.replace(SYMBOLOGY, '').replace(/<GS>|\{GS\}|␝/g, GROUP_SEPARATOR);

/** `YYMMDD`, in the century that puts it within 50 years of today. Day 00 is the month's last. */
function dateOf(digits: string, today: string): string | undefined {
  const [, shortYear, month, day] = /^(\d\d)(0[1-9]|1[0-2])(\d\d)$/.exec(digits) ?? [];
  if (!day) return undefined;
  const latestYear = Number(today.slice(0, 4)) + 50;
  const year = latestYear - ((latestYear - Number(shortYear)) % 100);
  const lastDay = monthOf(`${year}-${month}`).to;
  const date = day === '00' ? lastDay : `${year}-${month}-${day}`;
  return date <= lastDay ? date : undefined;
}

/** Only what we use is checked: a flaw in some other element is no reason to turn a delivery away. */
function problemWith(ai: string, data: string, today: string): Text | false {
  if (/^0[12]$/.test(ai)) return !(data.length === 14 && hasValidCheckDigit(data)) && m.checkDigit;
  if (/^1[57]$/.test(ai)) return !dateOf(data, today) && m.date;
  if (/^(10|21)$/.test(ai)) return !/^[!"%-?A-Z_a-z]{1,20}$/.test(data) && m.unreadable;
  if (/^3[07]$/.test(ai)) return !/^\d{1,8}$/.test(data) && m.unreadable;
  return ai.startsWith('31') && !/^\d{6}$/.test(data) && m.unreadable;
}

function claimsToBeGs1(code: string, text: string): boolean {
  const isMarked = GS1_SYMBOLOGY.test(code) || text.startsWith(GROUP_SEPARATOR) || /^\(\d{2,4}\)/.test(text);
  const opensWithGtin = /^0[12]\d{14}/.test(text) && hasValidCheckDigit(text.slice(2, 16));
  return isMarked || opensWithGtin || DIGITAL_LINK.test(text);
}

/** Gives neither `data` nor a `problem` for text that is simply not a GS1 code. */
export function readGs1(code: string, today: string): { data?: Gs1; problem?: Text } {
  const text = withoutSymbology(code);
  const elements = splitElements(text);
  const problem = elements ? elements.map(([ai, data]) => problemWith(ai, data, today)).find(Boolean) : m.unreadable;
  if (problem) return claimsToBeGs1(code, text) ? { problem } : {};

  const values = new Map(elements);
  const expiry = values.get('17') ?? values.get('15');
  const measures = [...values]
    .filter(([ai]) => ai.startsWith('31'))
    .map(([ai, data]) => [ai.slice(0, 3), Big(data).div(10 ** Number(ai[3]))] as const);
  return {
    data: {
      gtin: values.get('01') ?? values.get('02'),
      lotNo: values.get('10'),
      serialNo: values.get('21'),
      expiry: expiry && dateOf(expiry, today),
      count: values.get('30') ?? values.get('37'),
      measures: new Map(measures),
    },
  };
}

const measuredUnits: [names: RegExp, measure: string, perMeasure: string][] = [
  [/^(kg|kgs|ky|kilogam|kilogram)$/, '310', '1'],
  [/^(g|gam|gram)$/, '310', '1000'],
  [/^(tan|tonne)$/, '310', '0.001'],
  [/^(m|met|metre|meter)$/, '311', '1'],
  [/^(l|lit|litre|liter)$/, '315', '1'],
  [/^ml$/, '315', '1000'],
];

/** The quantity that a code states in an item's unit: its net measure, or else its count of packs of this size. */
export function quantityIn(unit: string, { measures, count }: Gs1, packSize = '1'): string | undefined {
  const [, measure = '', perMeasure = '1'] = measuredUnits.find(([names]) => names.test(fold(unit))) ?? [];
  const quantity = measures.get(measure)?.times(perMeasure) ?? Big(count ?? 0).times(packSize);
  return quantity.gt(0) ? decimal(quantity) : undefined;
}
