import { Parser } from 'htmlparser2';
import { fromBufferPromise, type Entry } from 'yauzl';

export type Attributes = Partial<Record<string, string>>;

/** Elements go by their names without a prefix. */
export interface Visitor {
  open?(name: string, attributes: Attributes): void;
  /** With the text since the last tag that opened. */
  close?(name: string, text: string): void;
  hasEnough?(): boolean;
}

const withoutPrefix = (name: string) => name.slice(name.indexOf(':') + 1);

function parserFor({ open, close }: Visitor) {
  let text = '';
  return new Parser(
    {
      onopentag(name, attributes) {
        text = '';
        open?.(withoutPrefix(name), attributes);
      },
      ontext: (more) => (text += more),
      onclosetag: (name) => close?.(withoutPrefix(name), text),
    },
    { xmlMode: true },
  );
}

/** A ZIP file of XML files, which are read as they are unpacked. One that outgrows its declared size fails. */
export async function openArchive(bytes: Buffer) {
  const zip = await fromBufferPromise(bytes);
  const entries = new Map<string, Entry>();
  for await (const entry of zip.eachEntry()) entries.set(entry.fileName.toLowerCase(), entry);

  /** A file that is missing has nothing to visit. */
  async function visit(path: string | undefined, visitor: Visitor): Promise<void> {
    const entry = entries.get(path?.toLowerCase() ?? '');
    if (!entry) return;
    const parser = parserFor(visitor);
    for await (const xml of (await zip.openReadStreamPromise(entry)).setEncoding('utf8')) {
      parser.write(xml as string);
      if (visitor.hasEnough?.()) return;
    }
    parser.end();
  }

  return { visit, unpackedBytes: [...entries.values()].reduce((sum, entry) => sum + entry.uncompressedSize, 0) };
}

export type XmlArchive = Awaited<ReturnType<typeof openArchive>>;
