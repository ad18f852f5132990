import { MEGABYTE } from '@erp/domain/files/entities';
import { Refusal } from '@erp/domain/core/refusal';
import { msg, type Text } from '@erp/domain/core/text';

/** Room for a thousand lines and a signature. */
const MAX_MEGABYTES = 2;

const m = {
  notXml: msg(
    'Đây không phải tệp XML UTF-8 nguyên vẹn. Hãy tải lại tệp .xml gốc từ e-mail hoặc trang tra cứu của nhà cung cấp.',
    'This is not a whole XML file in UTF-8. Download the original .xml again from the supplier’s e-mail or look-up page.',
  ),
  doctype: msg(
    'Tệp có khai báo DOCTYPE mà hóa đơn điện tử không có. Hãy xin nhà cung cấp tệp gốc.',
    'The file has a DOCTYPE, which no e-invoice has. Ask the supplier for the original.',
  ),
  tooLarge: msg(
    'Tệp XML của một hóa đơn không quá {limit} MB. Hãy chọn tệp của một hóa đơn.',
    'An invoice’s XML is at most {limit} MB. Choose the file of a single invoice.',
  ),
};

export const unreadable = (text: Text) => new Refusal(400, 'unreadable_file', text);

/** Elements by their local names, with every value left as text: a tax code keeps its leading zero. */
export async function parseXml(bytes: Uint8Array): Promise<unknown> {
  if (bytes.length > MAX_MEGABYTES * MEGABYTE)
    throw new Refusal(413, 'too_large', m.tooLarge({ limit: MAX_MEGABYTES }));
  const { XMLParser } = await import('fast-xml-parser');
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    if (/<!DOCTYPE/i.test(text)) throw unreadable(m.doctype);
    return new XMLParser({ parseTagValue: false, removeNSPrefix: true, htmlEntities: true }).parse(text.trim(), true);
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable(m.notXml);
  }
}

/** The elements at a path such as `NDHDon/NBan`. */
export const elementsAt = (root: unknown, path: string): unknown[] =>
  path
    .split('/')
    .reduce<unknown[]>(
      (parents, name) => parents.flatMap((parent) => (parent as Record<string, unknown> | undefined)?.[name] ?? []),
      [root],
    );

export function textAt(root: unknown, path: string): string | undefined {
  const [text] = elementsAt(root, path);
  return (
    (typeof text === 'string' &&
      text
        .replace(/[\s\0]+/g, ' ')
        .trim()
        .normalize('NFC')) ||
    undefined
  );
}
