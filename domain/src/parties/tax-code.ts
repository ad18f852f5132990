import { msg, type Text } from '../core/text';

const WEIGHTS = [31, 29, 23, 19, 17, 13, 7, 5, 3];

const m = {
  shape: msg(
    'Mã số thuế thường có 10 số, 10 số kèm -001 của chi nhánh, hoặc 12 số. Hãy kiểm tra lại.',
    'A tax code has 10 digits, 10 and a branch such as -001, or 12. Check it again.',
  ),
  checkDigit: msg(
    'Mã số thuế này sai số kiểm tra, có thể do gõ nhầm. Hãy kiểm tra lại.',
    'This tax code fails its check digit, so it may be mistyped. Check it again.',
  ),
};

/** Only a warning, since foreign firms have other forms. A household's 12-digit personal number has no check digit. */
export function taxCodeWarning(taxCode: string | null | undefined): Text | undefined {
  const typed = taxCode?.trim();
  if (!typed || /^\d{12}$/.test(typed)) return undefined;
  if (!/^\d{10}(-(?!000)\d{3})?$/.test(typed)) return m.shape;
  const sum = WEIGHTS.reduce((total, weight, index) => total + weight * Number(typed[index]), 0);
  return 10 - (sum % 11) === Number(typed[9]) ? undefined : m.checkDigit;
}
