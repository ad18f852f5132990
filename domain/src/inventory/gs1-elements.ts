/** An application identifier and its data. */
export type Element = readonly [ai: string, data: string];

/** FNC1, as scanners send it. */
export const GROUP_SEPARATOR = '\u001d';

/** By an identifier's first two digits: how many digits it has and, where no separator follows, its data's length. */
const layouts: [prefix: RegExp, digits: number, fixedLength?: number][] = [
  [/^00/, 2, 18],
  [/^0[1-3]/, 2, 14],
  [/^1[1-9]/, 2, 6],
  [/^20/, 2, 2],
  [/^3[1-6]/, 4, 6],
  [/^41/, 3, 13],
  [/^(10|2[12]|3[07]|9\d)/, 2],
  [/^(2[3-5]|4[02]|71)/, 3],
  [/^(39|43|7[02]|8[0-2])/, 4],
];

const layoutOf = (text: string) => layouts.find(([prefix]) => prefix.test(text));
const isAi = (text: string) => /^\d+$/.test(text) && layoutOf(text)?.[1] === text.length;

/** `010893…10LOA7<GS>17280315` */
function fromElementString(text: string): Element[] | undefined {
  const elements: Element[] = [];
  for (let rest of text.split(GROUP_SEPARATOR)) {
    while (rest) {
      const [, digits = 0, length = rest.length - digits] = layoutOf(rest) ?? [];
      if (!digits || rest.length < digits + length) return undefined;
      elements.push([rest.slice(0, digits), rest.slice(digits, digits + length)]);
      rest = rest.slice(digits + length);
    }
  }
  return elements;
}

/** `(01)0893…(10)LOA7`, as printed under the symbol. */
function fromBrackets(text: string): Element[] | undefined {
  const parts = [...text.matchAll(/\((\d{2,4})\)((?:\\\(|[^(]|\((?!\d{2,4}\)))*)/g)];
  if (parts[0]?.index !== 0) return undefined;
  return parts.map(([, ai = '', data = '']) => [ai, data.replaceAll('\\(', '(')]);
}

/** The names that Digital Link used for identifiers before version 1.3. */
const linkNames = new Map(Object.entries({ gtin: '01', cpv: '22', lot: '10', ser: '21', exp: '17' }));
export const DIGITAL_LINK = /^https?:\/\/[^?#]*?\/(?:01|gtin)\/(\d{12,14}|\d{8})(\/[^?#]*)?(?:\?([^#]*))?(?:#.*)?$/i;

/** Text with its percent escapes read, or undefined if one of them is broken. */
export function unescaped(text: string): string | undefined {
  try {
    return decodeURIComponent(text);
  } catch {
    return undefined;
  }
}

/** `https://example.com/01/0893…/10/LOA7?17=280315`. A link may carry other parameters too. */
function fromDigitalLink([, gtin = '', path = '', query = '']: RegExpExecArray): Element[] {
  const pairs = [...path.matchAll(/\/([^/]+)\/([^/]+)/g), ...query.matchAll(/([^&;=]+)=([^&;]*)/g)];
  const others = pairs.map(([, key = '', data = '']): Element => [linkNames.get(key) ?? key, unescaped(data) ?? '']);
  return [['01', gtin.padStart(14, '0')], ...others.filter(([ai]) => isAi(ai))];
}

/** Splits any of the three ways to write GS1 data, or gives undefined when the text is not laid out as one. */
export function splitElements(text: string): Element[] | undefined {
  const link = DIGITAL_LINK.exec(text);
  const elements = link ? fromDigitalLink(link) : text.startsWith('(') ? fromBrackets(text) : fromElementString(text);
  return elements?.length && elements.every(([ai, data]) => isAi(ai) && data) ? elements : undefined;
}
