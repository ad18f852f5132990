import { posix } from 'node:path';
import { SSF } from '@e965/xlsx';
import type { XmlArchive } from './xml-archive';

const unescaped = (text: string) =>
  text
    .replace(/_x([\da-f]{4})_/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replaceAll('\r\n', '\n');

/** Joins the runs of a text whose parts differ in style. How to pronounce them, in `rPh`, is no part of it. */
export class Runs {
  private text = '';
  private isPhonetic = false;

  open(name: string): void {
    if (name === 'rPh') this.isPhonetic = true;
  }

  close(name: string, text: string): void {
    if (name === 'rPh') this.isPhonetic = false;
    else if ((name === 't' || name === 'v') && !this.isPhonetic) this.text += text;
  }

  take(): string {
    const { text } = this;
    this.text = '';
    return unescaped(text);
  }
}

/** The files that a file refers to. The archive's own are those of the empty path. */
async function relationsOf({ visit }: XmlArchive, path: string) {
  const { dir, base } = posix.parse(path);
  const relations: { id?: string; type: string; path: string }[] = [];
  await visit(posix.join(dir, '_rels', `${base}.rels`), {
    open(_, { Id: id, Type = '', Target }) {
      if (Target) relations.push({ id, type: posix.basename(Type), path: posix.resolve('/', dir, Target).slice(1) });
    },
  });
  return (idOrType?: string) => relations.find(({ id, type }) => id === idOrType || type === idOrType)?.path;
}

async function textsIn({ visit }: XmlArchive, path?: string) {
  const texts: string[] = [];
  const runs = new Runs();
  await visit(path, {
    open: (name) => runs.open(name),
    close: (name, text) => (name === 'si' ? texts.push(runs.take()) : runs.close(name, text)),
  });
  return texts;
}

/** The number format of each style. */
async function formatsIn({ visit }: XmlArchive, path?: string) {
  const formats = new Map(Object.entries<string>(SSF.get_table()));
  const used: string[] = [];
  let isOfCells = false;
  await visit(path, {
    open(name, { numFmtId = '0', formatCode = '' }) {
      if (name === 'cellXfs') isOfCells = true;
      else if (name === 'numFmt') formats.set(numFmtId, formatCode);
      else if (name === 'xf' && isOfCells) used.push(formats.get(numFmtId) ?? localFormatOf(Number(numFmtId)));
    },
    close: (name) => (isOfCells &&= name !== 'cellXfs'),
  });
  return used;
}

/** East Asian editions of Excel have more formats of dates built in. */
const localFormatOf = (id: number) => ((id >= 27 && id <= 36) || (id >= 50 && id <= 58) ? 'yyyy/mm/dd' : 'General');

/** All of a workbook but its sheets' cells. */
export async function bookIn(archive: XmlArchive) {
  const path = (await relationsOf(archive, ''))('officeDocument') ?? 'xl/workbook.xml';
  const pathOf = await relationsOf(archive, path);
  const sheets: { name: string; path?: string }[] = [];
  let countsFrom1904 = false;
  await archive.visit(path, {
    open(element, { name = '', state = 'visible', date1904, ...others }) {
      if (element === 'workbookPr' && (date1904 === '1' || date1904 === 'true')) countsFrom1904 = true;
      if (element !== 'sheet' || state !== 'visible') return;
      const id = Object.entries(others).find(([key]) => key.endsWith(':id'))?.[1];
      sheets.push({ name: unescaped(name), path: pathOf(id) });
    },
  });
  const texts = await textsIn(archive, pathOf('sharedStrings'));
  return { sheets, countsFrom1904, texts, formats: await formatsIn(archive, pathOf('styles')) };
}

export type Book = Awaited<ReturnType<typeof bookIn>>;
