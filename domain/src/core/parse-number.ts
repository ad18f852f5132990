import Big from 'big.js';

export type DecimalMark = '.' | ',';

const spellings: Record<DecimalMark, RegExp> = {
  '.': /^-?(\d+|[1-9]\d{0,2}(,\d{3})+|[1-9]\d{0,2}( \d{3})+|(?=\.\d))(\.\d*)?$/,
  ',': /^-?(\d+|[1-9]\d{0,2}(\.\d{3})+|[1-9]\d{0,2}( \d{3})+|(?=,\d))(,\d*)?$/,
};

/** Accountants write a negative as (5) or 5-, and typesetters with a longer minus. */
const withPlainSign = (text: string) =>
  text
    .normalize('NFKC')
    .trim()
    .replace(/\s/g, ' ')
    .replace(/^\((.+)\)$|^(.+)-$|^[−–](.+)$/, '-$1$2$3');

/**
 * The exact value of a number written with the given decimal mark, or undefined if it is not one.
 * Exponents stop at 10: Excel writes larger ones only where it has dropped digits.
 */
export function readNumber(text: string, mark: DecimalMark): string | undefined {
  const [, written = '', exponent = '0'] = /^(.*?)(?:e([-+]0?\d|\+10))?$/i.exec(withPlainSign(text)) ?? [];
  // Normalising makes plain digits of raised and circled ones, but 10² is not 102.
  if (/[²³¹⁰-₉①-⓿]/.test(text) || !spellings[mark].test(written)) return undefined;
  const [whole = '', fraction] = written.split(mark);
  return Big(`${whole.replace(/[., ]/g, '')}.${fraction || '0'}e${exponent}`).toFixed();
}

/** Every value that a written number can mean: none if it is no number, two if it is ambiguous, as `1.250` is. */
export function readingsOf(text: string): string[] {
  const readings = [readNumber(text, ','), readNumber(text, '.')];
  return [...new Set(readings.filter((reading) => reading !== undefined))];
}
