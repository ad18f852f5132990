/** The last digit of any GS1 key checks the others. */
export const hasValidCheckDigit = (digits: string): boolean =>
  /^\d+$/.test(digits) &&
  [...digits].reverse().reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0) % 10 === 0;

/** A GTIN-14 as it is printed under a retail barcode. */
export const shortGtin = (gtin: string): string => gtin.replace(/^(0{6}|0)/, '');

/** The twelve digits that an eight-digit UPC-E stands for, if it is one. */
export function expandUpcE(code: string): string | undefined {
  if (!/^[01]\d{7}$/.test(code)) return undefined;
  const pattern = Number(code[6]);
  const kept = pattern <= 2 ? 3 : Math.min(pattern + 1, 6);
  const maker = code.slice(0, kept) + (pattern <= 2 ? pattern : '');
  const product = pattern >= 5 ? String(pattern) : code.slice(kept, 6);
  const expanded = maker.padEnd(11 - product.length, '0') + product + code.slice(7);
  return hasValidCheckDigit(expanded) ? expanded : undefined;
}
