import { keysOf, unique } from '@erp/domain/core/collections';
import type { ReadCell } from '../../../ports';
import { plain, spellingsOf, textOf, type Columns } from './columns';

const ROWS_SEARCHED = 50;
const LONGEST_HEADING = 150;
/** With fewer, a title or a data row could match by chance. */
const CONVINCING_MATCHES = 2;

export interface Heading {
  index: number;
  /** As the file has it, and unique in its sheet. */
  name: string;
  spellings: string[];
}

export interface Header<Key extends string> {
  /** The number of its last row. */
  row: number;
  headings: Heading[];
  /** More than one where the file has the heading twice. */
  matches: Map<Key, Heading[]>;
  score: number;
}

const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** "Giá bán (VND)" is also "gia ban". */
const spellingsOfHeading = (text: string) => [plain(text), plain(text.normalize('NFKC').replace(/[([].*?[)\]]/gs, ''))];

/** A heading in the upper row also stands over the empty cells to its right. */
function headingsOf(upper: string[], lower: string[]): Heading[] {
  let group = '';
  const headings = Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    group = upper[index] || (lower[index] ? group : '');
    const parts = unique([group, lower[index] ?? '']).filter(Boolean);
    const spellings = [parts.join(' '), parts.at(-1) ?? ''].flatMap(spellingsOfHeading);
    return { index, name: parts.join(' / '), spellings };
  }).filter(({ name }) => name);
  return headings.map((heading) =>
    headings.some((other) => other !== heading && other.name === heading.name)
      ? { ...heading, name: `${heading.name} [${letterOf(heading.index)}]` }
      : heading,
  );
}

function match<Key extends string>(headings: Heading[], wanted: Map<Key, string[]>): Map<Key, Heading[]> {
  const matches = new Map<Key, Heading[]>();
  const present = new Set(headings.flatMap((heading) => heading.spellings));
  let free = headings;
  for (const [key, spellings] of wanted) {
    const best = spellings
      .filter((spelling) => present.has(spelling))
      .map((spelling) => free.filter((heading) => heading.spellings.includes(spelling)))
      .find((found) => found.length);
    if (best) matches.set(key, best);
    free = free.filter((heading) => !best?.includes(heading));
  }
  return matches;
}

/** The row, or pair of rows, that names the most columns. Failing that, the first of the widest rows of words. */
export function findHeader<Key extends string>(rows: ReadCell[][], columns: Columns<Key>): Header<Key> {
  const wanted = new Map(keysOf(columns).map((key) => [key, spellingsOf(columns[key].label, columns[key].headings)]));
  const texts = rows
    .slice(0, ROWS_SEARCHED)
    .map((row) => Array.from(row, (cell) => textOf(cell).replace(/\s+/g, ' ').slice(0, LONGEST_HEADING).trim()));

  let best: Header<Key> = { row: 0, headings: [], matches: new Map(), score: 0 };
  texts.forEach((lower, index) => {
    for (const upper of [[], texts[index - 1] ?? []]) {
      const headings = headingsOf(upper, lower);
      const matches = match(headings, wanted);
      const certain = [...matches.values()].filter((found) => found.length === 1).length;
      const words = upper.length ? 0 : 2 * lower.filter((text) => /\p{L}/u.test(text)).length + matches.size;
      const score = matches.size >= CONVINCING_MATCHES ? 1000 * (matches.size + certain) : words;
      if (score > best.score) best = { row: index + 1, headings, matches, score };
    }
  });
  return best;
}
