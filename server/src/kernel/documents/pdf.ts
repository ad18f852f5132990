import { createRequire } from 'node:module';
import { msg, translate, type Text } from '@erp/domain/core/text';
import type { Content, TableCell, TDocumentDefinitions } from 'pdfmake/interfaces';
import type { FileReply, Reader } from '../handlers';

type Label = Text | string;

const ink = { text: '#14171F', quiet: '#596073', line: '#DFE2E9', fill: '#F2F3F7' };
const taxCode = msg('Mã số thuế: {code}', 'Tax code: {code}');

const fontFile = (weight: string) =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/be-vietnam-pro/${weight}/BeVietnamPro_${weight}.ttf`);

async function loadPdfMake() {
  const { default: pdfMake } = await import('pdfmake');
  const [normal, bold] = [fontFile('400Regular'), fontFile('600SemiBold')];
  pdfMake.setFonts({ Body: { normal, bold, italics: normal, bolditalics: bold } });
  // Left to itself it would fetch any address or file that a document names.
  pdfMake.setUrlAccessPolicy(() => false);
  pdfMake.setLocalAccessPolicy((path) => path === normal || path === bold);
  return pdfMake;
}

/** Loaded on first use, since most processes never print. */
let pdfMake: ReturnType<typeof loadPdfMake> | undefined;

/** An A4 document with page numbers, unless `definition` says otherwise. */
export async function pdfFile(name: string, definition: TDocumentDefinitions): Promise<FileReply> {
  const document = (await (pdfMake ??= loadPdfMake())).createPdf({
    info: { title: name },
    pageMargins: [44, 44, 44, 52],
    defaultStyle: { font: 'Body', fontSize: 9.5, color: ink.text, lineHeight: 1.1 },
    footer: (page, pages) => ({
      text: `${page}/${pages}`,
      alignment: 'center',
      fontSize: 8,
      color: ink.quiet,
      marginTop: 16,
    }),
    ...definition,
  });
  return { name: `${name}.pdf`, contentType: 'application/pdf', body: await document.getBuffer() };
}

/** The company, then the document's title and a line such as its number and date. */
export const letterhead = ({ company, language }: Reader, title: Label, subtitle: Label): Content => [
  { text: company.name, bold: true, fontSize: 11 },
  {
    text: [company.address, company.taxCode && taxCode({ code: company.taxCode })[language]].filter(Boolean).join('\n'),
    color: ink.quiet,
  },
  { text: translate(title, language), bold: true, fontSize: 17, alignment: 'center', marginTop: 18 },
  { text: translate(subtitle, language), color: ink.quiet, alignment: 'center', marginBottom: 16 },
];

/** Labels and values. One without a value is left out. */
export const pdfFacts = ({ language }: Reader, facts: [Label, Label | null | undefined][]): Content => ({
  marginBottom: 12,
  stack: facts.flatMap(([label, value]) =>
    value
      ? {
          columns: [
            { text: translate(label, language), width: 130, color: ink.quiet },
            { text: translate(value, language) },
          ],
          marginBottom: 2,
        }
      : [],
  ),
});

export interface PdfColumn<Row> {
  label: Label;
  value(row: Row, index: number): Label | null | undefined;
  /** Right-aligned, and never wrapped. */
  isFigure?: boolean;
  /** Takes the width that the others leave. */
  grows?: boolean;
  total?: Label;
}

/** A table whose heading repeats on each page. A column of `false` is left out. */
export function pdfTable<Row>(
  { language }: Reader,
  all: (PdfColumn<Row> | false)[],
  rows: readonly Row[],
  isStrong?: (row: Row) => boolean,
): Content {
  const columns = all.filter((column) => column !== false);
  const line = (
    textOf: (column: PdfColumn<Row>) => Label | null | undefined,
    style: { bold?: boolean; fillColor?: string; noWrap?: boolean },
  ): TableCell[] =>
    columns.map((column) => ({
      text: translate(textOf(column) ?? '', language),
      alignment: column.isFigure ? 'right' : 'left',
      noWrap: column.isFigure,
      ...style,
    }));
  const body = [
    line((column) => column.label, { bold: true, fillColor: ink.fill, noWrap: false }),
    ...rows.map((row, index) => line((column) => column.value(row, index), { bold: isStrong?.(row) })),
    ...(columns.some((column) => column.total) ? [line((column) => column.total, { bold: true })] : []),
  ];
  return {
    marginBottom: 12,
    table: { headerRows: 1, dontBreakRows: true, widths: columns.map((column) => (column.grows ? '*' : 'auto')), body },
    layout: {
      hLineWidth: () => 0.6,
      hLineColor: () => ink.line,
      vLineWidth: () => 0,
      paddingTop: () => 4,
      paddingBottom: () => 4,
      paddingLeft: () => 6,
      paddingRight: () => 6,
    },
  };
}

/** Places to sign, side by side. */
export const signatures = ({ language }: Reader, signers: Label[]): Content => ({
  unbreakable: true,
  marginTop: 16,
  columns: signers.map((signer) => ({
    alignment: 'center',
    stack: [
      { text: translate(signer, language), bold: true },
      { text: msg('(Ký, họ tên)', '(Signature and name)')[language], color: ink.quiet, fontSize: 8, marginBottom: 56 },
    ],
  })),
});
