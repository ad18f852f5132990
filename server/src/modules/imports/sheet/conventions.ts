import { dateText, numberText, type Currency } from '@erp/domain/core/format';
import { dateOrders, readDate, type DateOrder } from '@erp/domain/core/parse-date';
import { readNumber, type DecimalMark } from '@erp/domain/core/parse-number';
import { msg, type Text } from '@erp/domain/core/text';
import { forEachInBatches } from '../batches';
import type { Column } from './columns';

/** Something that is written in one of two ways, which a single cell may not show. */
export interface Convention<Way extends string> {
  input: 'decimalMark' | 'dateOrder';
  ways: readonly [Way, Way];
  read(text: string, way: Way, column: Column): string | undefined;
  /** Says what a reading means, in words that hold in either way. */
  describe(value: string, text: string, way: Way): Text;
}

const m = {
  whole: msg('{digits} (dấu ngăn hàng nghìn)', '{digits} (it separates thousands)'),
  decimal: msg('{digits} (dấu thập phân)', '{digits} (it marks decimals)'),
};

export const numbersIn = (currency: Currency): Convention<DecimalMark> => {
  const sign = currency === 'VND' ? 'vn[dđ]|đồng|[đ₫]' : currency;
  const currencySign = new RegExp(`^(${sign})|(${sign})$`, 'i');
  const units: Partial<Record<Column['type'], RegExp>> = {
    percent: /%$/,
    count: /(ngày|days?)$/i,
    money: currencySign,
    cost: currencySign,
  };
  return {
    input: 'decimalMark',
    ways: [',', '.'],
    read(text, mark, { type }) {
      const bare = text.replace(units[type] ?? '', '');
      // No amount has three decimals, so a price of 25.000 is in thousands.
      const isWhole = type === 'count' || type === 'money';
      if (isWhole && /^[1-9]\d{0,2}[.,]\d{3}$/.test(bare.trim()) && bare.includes(mark)) return undefined;
      return readNumber(bare, mark);
    },
    describe(value, text, mark) {
      if (!text.includes(mark)) return m.whole({ digits: value });
      return m.decimal({ digits: numberText(value) });
    },
  };
};

export const dates: Convention<DateOrder> = {
  input: 'dateOrder',
  ways: dateOrders,
  read: (text, order) => readDate(text, order),
  describe(value) {
    const [year, month, day] = value.split('-').map(Number);
    return { vi: `Ngày ${day} tháng ${month} năm ${year}`, en: dateText(value).en };
  },
};

/** The ways that these texts prove: each is the only one in which some text can be read. */
export async function waysShown<Way extends string>(convention: Convention<Way>, column: Column, texts: string[]) {
  const shown = new Set<Way>();
  await forEachInBatches(texts, (text) => {
    const [only, other] = convention.ways.filter((way) => convention.read(text, way, column) !== undefined);
    if (only && !other) shown.add(only);
  });
  return [...shown];
}
