import { refused } from '@erp/domain/core/refusal';
import { msg, translate, type Language } from '@erp/domain/core/text';
import type { Content } from 'pdfmake/interfaces';
import { pdfFile } from '../../../kernel/documents/pdf';
import type { Handler } from '../../../kernel/handlers';
import { requirePrintable } from './all-rows';
import { labelsFor, type Label } from './labels';

const m = {
  file: msg('tem-qr', 'qr-labels'),
  nothing: msg('Không có gì để in tem.', 'There is nothing to label.'),
};

const MM = 72 / 25.4;
const PADDING = 4 * MM;
const QR_SIZE = 27 * MM;

/** An A4 sheet of 24 stickers, or one label a page for a thermal printer. */
const papers = {
  sheet: { across: 3, down: 8, width: 70 * MM, height: (297 / 8) * MM },
  roll: { across: 1, down: 1, width: 70 * MM, height: 40 * MM },
};

const shortened = (text: string, length: number) =>
  [...text].length > length ? `${[...text].slice(0, length - 1).join('')}…` : text;

function drawn({ code, title, details }: Label, width: number, language: Language) {
  const lines = details.flatMap((detail) => (detail ? shortened(translate(detail, language), 30) : []));
  return {
    columnGap: 2 * MM,
    columns: [
      { width: QR_SIZE, stack: [{ qr: code, fit: QR_SIZE, eccLevel: 'M' as const }] },
      {
        width: width - QR_SIZE - 2 * PADDING - 2 * MM,
        lineHeight: 1,
        stack: [
          { text: shortened(title, 44), bold: true, fontSize: title.length > 8 ? 8.5 : 15, marginBottom: 2 },
          { text: lines.join('\n'), fontSize: 7.5 },
        ],
      },
    ],
  };
}

export const labelsPdf: Handler<'labels/pdf'> = async (reader, input) => {
  const { copies = 1, paper = 'sheet' } = input;
  const labels = await labelsFor(reader, input);
  if (!labels.length) throw refused('nothing_to_print', m.nothing);
  requirePrintable(labels.length * copies);

  const { across, down, width, height } = papers[paper];
  const content = labels
    .flatMap((label) => Array.from({ length: copies }, () => drawn(label, width, reader.language)))
    .map((label, index): Content => {
      const place = index % (across * down);
      const absolutePosition = {
        x: (place % across) * width + PADDING,
        y: Math.floor(place / across) * height + PADDING,
      };
      return { ...label, absolutePosition, pageBreak: index && !place ? 'before' : undefined };
    });
  const pageSize = { width: across * width, height: down * height };
  return pdfFile(m.file[reader.language], { pageSize, pageMargins: 0, footer: undefined, content });
};
