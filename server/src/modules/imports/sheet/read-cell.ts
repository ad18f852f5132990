import { addDays } from '@erp/domain/core/dates';
import { currencyDigits, type Currency } from '@erp/domain/core/format';
import { date } from '@erp/domain/core/schemas';
import { inEachLanguage, msg, type Text } from '@erp/domain/core/text';
import Big from 'big.js';
import { match } from 'ts-pattern';
import { EXCEL_DAY_ZERO, EXCEL_DIGITS } from '../../../kernel/documents/workbook';
import type { ReadCell } from '../../../ports';
import { plain, spellingsOf, type Column } from './columns';

const m = {
  formula: msg(
    'Ô này chứa lỗi công thức {text}. Hãy sửa công thức hoặc gõ giá trị.',
    'This cell holds the formula error {text}. Mend the formula, or type the value.',
  ),
  lostDigits: msg(
    'Excel đã đổi mã này sang dạng số khoa học {text} và làm mất chữ số. Hãy định dạng cột là Text rồi nhập lại mã.',
    'Excel turned this code into scientific notation, {text}, and lost digits. Format the column as Text and enter the code again.',
  ),
  madeDate: msg(
    'Excel đã đổi ô này thành ngày tháng. Hãy định dạng cột là Text rồi nhập lại.',
    'Excel turned this cell into a date. Format the column as Text and enter it again.',
  ),
  unprintable: msg('Ô này có ký tự ẩn. Hãy gõ lại.', 'This cell holds an invisible character. Type it again.'),
  notNumber: msg('“{text}” không phải là số. Hãy chỉ ghi con số.', '“{text}” is not a number. Write the figure alone.'),
  notDate: msg(
    '“{text}” không phải là ngày. Hãy ghi dạng 31/12/2027.',
    '“{text}” is not a date. Write it like 31/12/2027.',
  ),
  notChoice: msg(
    'Không hiểu “{text}”. Hãy ghi một trong: {choices}.',
    '“{text}” is not known. Write one of: {choices}.',
  ),
  fraction: msg(
    '{text} có phần lẻ mà tiền {currency} không có. Hãy làm tròn, hoặc kiểm tra đơn vị tiền.',
    '{text} has more decimals than {currency} does. Round it, or check its currency.',
  ),
};

const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|#+)$/;
/** 1954 to 2119, as Excel counts days. */
const isDaySerial = (text: string) => /^[2-7]\d{4}([.,]\d+)?$/.test(text);

/** A value in its wire form, nothing for a cell that counts as empty, or the words for what is wrong. */
export type Reading = string | undefined | Text;

/** Reads the cells of one column. `readWritten` reads a number or a date that the file holds as text. */
export function cellReader(column: Column, currency: Currency, readWritten: (text: string) => Reading) {
  const choices = Object.entries(column.choices ?? {});
  const chosen = new Map(
    choices.flatMap(([value, { label, words }]) => spellingsOf(label, words).map((word) => [word, value] as const)),
  );

  const readText = (text: string) => (/[^\P{Cc}\t\r\n]/u.test(text) ? m.unprintable : text);

  function readCode(written: string, cell: ReadCell): Reading {
    const text = written.replace(/[０-９]/g, (digit) => digit.normalize('NFKC'));
    if (typeof cell === 'object' && 'date' in cell) return m.madeDate;
    if (typeof cell === 'number' && cell >= 10 ** EXCEL_DIGITS) return m.lostDigits({ text: cell.toExponential(5) });
    return /^\d([.,]\d+)?e\+\d+$/i.test(text)
      ? m.lostDigits({ text })
      : readText(text.replace(/^="(.*)"$|^'(?=\d)/, '$1'));
  }

  function readChoice(text: string): Reading {
    const labels = inEachLanguage((language) => choices.map(([, { label }]) => label[language]).join(', '));
    return m.notChoice({ text, choices: labels });
  }

  function readDay(text: string): Reading {
    const day = isDaySerial(text) ? addDays(EXCEL_DAY_ZERO, parseInt(text)) : date.safeParse(text).data;
    return day ?? readWritten(text) ?? m.notDate({ text });
  }

  function readFigure(text: string, cell: ReadCell): Reading {
    if (typeof cell === 'number') return Big(cell).toFixed();
    if (typeof cell === 'string') return readWritten(text) ?? m.notNumber({ text });
    if ('date' in cell) return m.madeDate;
    return column.type === 'percent' ? Big(cell.percent).toFixed() : m.notNumber({ text });
  }

  function readAmount(text: string, cell: ReadCell): Reading {
    const figure = readFigure(text, cell);
    if (typeof figure !== 'string') return figure;
    const amount = Big(figure)
      .times(10 ** currencyDigits[currency])
      .toFixed();
    return column.type === 'money' && amount.includes('.') ? m.fraction({ text, currency }) : amount;
  }

  const read = match(column.type)
    .with('text', () => readText)
    .with('code', () => readCode)
    .with('choice', () => readChoice)
    .with('date', () => readDay)
    .with('quantity', 'percent', 'count', () => readFigure)
    .with('money', 'cost', () => readAmount)
    .exhaustive();
  const isTextual = column.type === 'text' || column.type === 'code';

  return (text: string, cell: ReadCell): Reading => {
    // Accountants write a dash for nothing.
    if (!text || (!isTextual && /^[-–—]$/.test(text))) return undefined;
    if (FORMULA_ERROR.test(text)) return m.formula({ text });
    return (chosen.size ? chosen.get(plain(text)) : undefined) ?? read(isTextual ? text : text.slice(0, 80), cell);
  };
}
