import { PackedPart } from './packed-part';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
export const NAMESPACE = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;

/** Lower numbers name the formats that are built in. */
const FIRST_OWN_FORMAT = 164;

/** `_x0041_` is how a workbook holds a character that XML cannot, so text that looks like that is escaped in turn. */
const UNWRITABLE = /[&<>"]|[^\t\n -\ufffd]|_(?=x[\da-fA-F]{4}_)/g;
const entities: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export const escaped = (text: string) =>
  text.replace(
    UNWRITABLE,
    (mark) => entities[mark] ?? `_x${mark.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );

const each = <Item>(items: Item[], xmlOf: (item: Item, index: number) => string) => items.map(xmlOf).join('');

const relationsTo = (parts: { path: string; type: string }[]) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">` +
  each(parts, ({ path, type }, n) => `<Relationship Id="rId${n + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`) +
  '</Relationships>';

const contentTypesOf = (parts: { path: string; type: string }[]) =>
  `<Types xmlns="${SCHEMAS}/package/2006/content-types">` +
  '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
  '<Default Extension="xml" ContentType="application/xml"/>' +
  each(
    parts,
    ({ path, type }) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  ) +
  '</Types>';

const PLAIN = 'fontId="0" fillId="0" borderId="0"';

/** Style 0 has no format, and the others have these in turn. */
const stylesOf = (formats: string[]) =>
  `<styleSheet ${NAMESPACE}><numFmts count="${formats.length}">` +
  each(formats, (format, n) => `<numFmt numFmtId="${FIRST_OWN_FORMAT + n}" formatCode="${format}"/>`) +
  '</numFmts><fonts count="1"><font><sz val="12"/><name val="Calibri"/><family val="2"/></font></fonts>' +
  '<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>' +
  '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>' +
  `<cellStyleXfs count="1"><xf numFmtId="0" ${PLAIN}/></cellStyleXfs>` +
  `<cellXfs count="${formats.length + 1}"><xf numFmtId="0" ${PLAIN} xfId="0"/>` +
  each(formats, (_, n) => `<xf numFmtId="${FIRST_OWN_FORMAT + n}" ${PLAIN} xfId="0" applyNumberFormat="1"/>`) +
  '</cellXfs><cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>';

export interface FramedSheet {
  name: string;
  /** Within `xl/`. */
  path: string;
  /** Its cells, such as `A1:C20`. */
  range: string;
}

const filterOf = ({ name, range }: FramedSheet, n: number) =>
  `<definedName name="_xlnm._FilterDatabase" localSheetId="${n}" hidden="1">` +
  `'${escaped(name.replaceAll("'", "''"))}'!${range.replace(/[A-Z]+|\d+/g, '$$$&')}</definedName>`;

const indexOf = (sheets: FramedSheet[]) =>
  `<workbook ${NAMESPACE} xmlns:r="${RELATIONS}"><sheets>` +
  each(sheets, ({ name }, n) => `<sheet name="${escaped(name)}" sheetId="${n + 1}" r:id="rId${n + 1}"/>`) +
  `</sheets><definedNames>${each(sheets, filterOf)}</definedNames></workbook>`;

export const TEXTS_PATH = 'sharedStrings.xml';

/** The small files of a workbook, which tie its sheets and texts together. */
export function frameOf(sheets: FramedSheet[], formats: string[]): PackedPart[] {
  const parts = [
    ...sheets.map(({ path }) => ({ path, type: 'worksheet' })),
    { path: 'styles.xml', type: 'styles' },
    { path: TEXTS_PATH, type: 'sharedStrings' },
  ];
  return [
    new PackedPart('[Content_Types].xml', contentTypesOf([{ path: 'workbook.xml', type: 'sheet.main' }, ...parts])),
    new PackedPart('_rels/.rels', relationsTo([{ path: 'xl/workbook.xml', type: 'officeDocument' }])),
    new PackedPart('xl/workbook.xml', indexOf(sheets)),
    new PackedPart('xl/_rels/workbook.xml.rels', relationsTo(parts)),
    new PackedPart('xl/styles.xml', stylesOf(formats)),
  ];
}
