import type * as z from 'zod';
import { numberText } from './format';
import { msg, type Language, type Text } from './text';

const m = {
  required: msg('Cần điền mục này', 'This is required'),
  wrongType: msg('Giá trị phải có kiểu {type}', 'Must be of type {type}'),
  number: msg('Không đọc được số này', 'This cannot be read as a number'),
  wholeNumber: msg('Hãy nhập số nguyên', 'Enter a whole number'),
  tooLong: msg('Tối đa {limit} ký tự', 'Use at most {limit} characters'),
  tooMany: msg('Tối đa {limit} mục', 'Use at most {limit} entries'),
  tooFew: msg('Cần ít nhất {limit} mục', 'Add at least {limit}'),
  tooBig: msg('Không được lớn hơn {limit}', 'Must be {limit} or less'),
  tooSmall: msg('Không được nhỏ hơn {limit}', 'Must be {limit} or more'),
  oneOf: msg('Hãy chọn một trong: {values}', 'Choose one of: {values}'),
  invalid: msg('Giá trị không hợp lệ', 'This value is not valid'),
};

const formats: Record<string, Text> = {
  email: msg('Hãy nhập e-mail dạng ten@congty.vn', 'Enter an e-mail like name@company.vn'),
  date: msg('Ngày này không hợp lệ', 'This is not a valid date'),
  datetime: msg('Thời điểm này không hợp lệ', 'This is not a valid date and time'),
  guid: msg('Phải là một UUID', 'Must be a UUID'),
};

/** The options that give a `refine` its message in both languages. */
export const failsWith = (text: Text, ...path: string[]) => ({ params: { text }, path, abort: true });

function describe(issue: z.core.$ZodRawIssue): Text {
  if (issue.code === 'custom') return (issue.params?.text as Text | undefined) ?? m.invalid;
  if (issue.input === undefined || issue.input === null || issue.input === '') return m.required;
  switch (issue.code) {
    case 'invalid_type':
      return Number.isNaN(issue.input)
        ? m.number
        : issue.expected === 'int'
          ? m.wholeNumber
          : m.wrongType({ type: issue.expected });
    case 'too_big': {
      const limit = numberText(String(issue.maximum));
      return (issue.origin === 'string' ? m.tooLong : issue.origin === 'array' ? m.tooMany : m.tooBig)({ limit });
    }
    case 'too_small':
      return (issue.origin === 'array' ? m.tooFew : m.tooSmall)({ limit: numberText(String(issue.minimum)) });
    case 'invalid_format':
      return formats[issue.format] ?? m.invalid;
    case 'invalid_value':
      return m.oneOf({ values: issue.values.join(', ') });
    default:
      return m.invalid;
  }
}

/** Parse options under which a schema words its issues for people. Forms and the server share them. */
export const wordedIn = (language: Language) => ({ error: (issue: z.core.$ZodRawIssue) => describe(issue)[language] });
