import { keysOf } from '@erp/domain/core/collections';
import { malformed } from '@erp/domain/core/refusal';
import { inEachLanguage, msg } from '@erp/domain/core/text';
import type { Reader } from '../../../kernel/handlers';
import type { Importer } from '../kinds/importer';
import type { Review } from '../review';
import type { Header } from './find-header';

const m = {
  noField: msg('Không có mục này. Hãy dùng: {fields}', 'There is no such field. Use one of: {fields}'),
  noHeading: msg('Tệp không có cột “{name}”', 'The file has no column “{name}”'),
  twice: msg(
    'Có nhiều cột có thể là “{label}”: {names}. Hãy chọn một cột.',
    'More than one column could be “{label}”: {names}. Choose one.',
  ),
  hidden: msg(
    'Vai trò của bạn không được dùng mục “{label}”. Hãy chọn không nhập cột này.',
    'Your role may not use “{label}”. Leave this column out.',
  ),
  missing: msg(
    'Không tìm thấy cột “{label}”. Hãy chọn cột tương ứng, hoặc thêm cột này vào tệp.',
    'No column was found for “{label}”. Choose its column, or add one to the file.',
  ),
};

/** Settles which heading each field is read from. It answers whether the rows can be read with that. */
export function mapColumns<Key extends string>(
  { sees }: Reader,
  { columns, required, notes = [] }: Importer<Key>,
  header: Header<Key>,
  chosen: Record<string, string | null>,
  review: Review<Key>,
): boolean {
  const row = header.row || 1;
  const unknown = Object.keys(chosen).find((key) => !Object.hasOwn(columns, key));
  if (unknown) throw malformed(`mapping.${unknown}`, m.noField({ fields: keysOf(columns).join(', ') }));

  function candidatesFor(key: Key) {
    const name = chosen[key];
    if (name === undefined)
      return header.matches.get(key)?.filter((each) => !Object.values(chosen).includes(each.name));
    const named = header.headings.filter((heading) => heading.name === name);
    if (name !== null && !named.length) throw malformed(`mapping.${key}`, m.noHeading({ name }));
    return named;
  }

  const present = new Set<Key>();
  for (const key of keysOf(columns)) {
    const { label, field, reveals = [] } = columns[key];
    const [heading, ...others] = candidatesFor(key) ?? [];
    if (!heading) continue;
    present.add(key);
    const names = [heading, ...others].map(({ name }) => name).join(', ');
    if (others.length) review.error(row, null, m.twice({ label, names }));
    else review.mapping.set(key, heading);
    if (![field ?? [], reveals].flat().every(sees)) review.error(row, key, m.hidden({ label }));
  }

  for (const anyOf of required.filter((keys) => !keys.some((key) => present.has(key)))) {
    const label = inEachLanguage((language) => anyOf.map((key) => columns[key].label[language]).join(' / '));
    review.error(row, null, m.missing({ label }));
  }
  for (const { heading, text } of notes) {
    if (header.headings.some(({ spellings }) => spellings.some((each) => heading.test(each))))
      review.warn(row, null, text);
  }
  return !review.hasErrors;
}
