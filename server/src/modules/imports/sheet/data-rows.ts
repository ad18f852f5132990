import { msg } from '@erp/domain/core/text';
import type { ReadCell } from '../../../ports';
import { forEachInBatches } from '../batches';
import type { Review } from '../review';
import { holdsNumbers, plain, textOf } from './columns';

export interface DataRow {
  row: number;
  cells: ReadCell[];
  section?: string;
}

const m = {
  notData: msg('Không phải dòng dữ liệu: “{text}”', 'Not a data row: “{text}”'),
  scaled: msg(
    'Cột này tính theo “{text}”. Hãy đổi sang số đầy đủ rồi bỏ chữ đó.',
    'This column is in “{text}”. Write its figures out in full, and remove those words.',
  ),
  ragged: msg(
    'Dòng này có nhiều ô hơn dòng tiêu đề, có thể do dấu phẩy trong tên hoặc số. Hãy lưu tệp dạng Excel (.xlsx).',
    'This row has more cells than there are headings, perhaps from a comma in a name or number. Save the file as Excel (.xlsx).',
  ),
};

/** With their marks, since Công is a name and Tổng công ty begins many. */
const TOTAL =
  /^(tổng( cộng| số| tiền)?|tong cong|cộng( (nhóm|kho) .*)?|(sub-?|grand )?totals?|sum|số dòng|số bản ghi)\s*([:=(].*)?$/i;
const WAREHOUSE = /^(?:tên kho|mã kho|kho|warehouse)\s*:\s*(.*?)(\s*\(\s*\d+\s*\))?$/i;
const GROUP = /^((tên|mã) )?(nhóm[^:]{0,20}|group|category)\s*:/i;
const SIGNATURES = /^(người lập|\(ký|prepared by|(.{1,40}, )?ngày[\s.…\d]+tháng[\s.…\d]+năm[\s.…\d]*$)/i;
const UNIT = /^([([].*[)\]]|vn[dđ]|đồng|[đ₫%-]|usd|kg|pcs|ngày|days|text|[dmy/-]{8,10})$/i;
const SCALE = /\b(nghin|ngan|trieu|thousands?|millions?|1 ?000 ?(d|dong|vnd))\b/;

const hasWords = (text: string) => /\p{L}/u.test(text);

/** Under their headings, official forms have "A, B, C, 1, 2, 3". */
const numbersTheColumns = (texts: string[]) =>
  texts.length > 2 && /^(A B( [C-Z])*( 1 2.*| 1)?|1 2 3( \d+)*)$/.test(texts.join(' '));

/** The rows under the header that hold records. Each other row that holds anything is listed as skipped. */
export async function dataRows<Key extends string>(
  rows: ReadCell[][],
  { headerRow, isCsv }: { headerRow: number; isCsv: boolean },
  review: Review<Key>,
): Promise<DataRow[]> {
  const mapped = [...review.mapping].map(([key, { index, name }]) => ({ key, index, name, ...review.columns[key] }));
  const headerTexts = Array.from(rows[headerRow - 1] ?? [], textOf);
  const found: DataRow[] = [];
  let row = headerRow;
  let section: string | undefined;
  let isSigned = false;

  function refuseScales(textAt: (column: (typeof mapped)[number]) => string | undefined) {
    for (const column of mapped.filter(holdsNumbers)) {
      const text = textAt(column) ?? '';
      if (SCALE.test(plain(text))) review.error(row, column.key, m.scaled({ text }));
    }
  }

  function isData(texts: string[], filled: string[], first: string): boolean {
    if (row === headerRow + 1) {
      const isUnits = filled.every((text) => UNIT.test(text) || /^(nghìn|triệu) đồng$/i.test(text));
      if (isUnits) refuseScales(({ index }) => texts[index]);
      if (isUnits || numbersTheColumns(filled)) return false;
    }
    if (texts.every((text, index) => text === (headerTexts[index] ?? ''))) return false;
    const standsAlone = mapped.every(({ index }) => texts[index] === first || !hasWords(texts[index] ?? ''));
    if (standsAlone) section = WAREHOUSE.exec(first)?.[1] ?? section;
    if (standsAlone && [TOTAL, WAREHOUSE, GROUP].some((pattern) => pattern.test(first))) return false;
    const hasFigures = filled.some((text) => /[\d@]/.test(text) && !SIGNATURES.test(text));
    isSigned = !hasFigures && (isSigned || SIGNATURES.test(first));
    return !isSigned && mapped.some(({ index }) => texts[index]);
  }

  refuseScales(({ name }) => name);
  await forEachInBatches(rows.slice(headerRow), (cells) => {
    row += 1;
    const texts = Array.from(cells, textOf);
    const filled = texts.filter(Boolean);
    const [first] = filled;
    if (!first || !filled.some((text) => /[\p{L}\p{N}]/u.test(text))) return;
    if (mapped.length && !isData(texts, filled, first.slice(0, 300)))
      return review.skip(row, m.notData({ text: filled.join(' · ').slice(0, 80) }));
    if (isCsv && texts.slice(headerTexts.length).some(Boolean)) review.error(row, null, m.ragged);
    found.push({ row, cells, section });
  });
  return found;
}
