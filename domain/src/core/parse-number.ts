import Big from 'big.js';

export type DecimalMark = '.' | ',';

const spellings: Record<DecimalMark, RegExp> = {
  '.': /^-?(\d+|[1-9]\d{0,2}(,\d{3})+|[1-9]\d{0,2}( \d{3})+|(?=\.\d))(\.\d*)?$/,
  ',': /^-?(\d+|[1-9]\d{0,2}(\.\d{3})+|[1-9]\d{0,2}( \d{3})+|(?=,\d))(,\d*)?$/,
};

/** The exact value of a number written with the given decimal mark, or undefined if it is not one. */
export function readNumber(text: string, mark: DecimalMark): string | undefined {
  const written = text.trim().replace(/\s/g, ' ');
  if (!spellings[mark].test(written)) return undefined;
  const [whole = '', fraction] = written.split(mark);
  return Big(`${whole.replace(/[., ]/g, '')}.${fraction || '0'}`).toFixed();
}

/** Every value that a written number can mean: none if it is no number, two if it is ambiguous, as `1.250` is. */
export function readingsOf(text: string): string[] {
  const readings = [readNumber(text, ','), readNumber(text, '.')];
  return [...new Set(readings.filter((reading) => reading !== undefined))];
}
