import { once } from 'node:events';
import { crc32, createDeflateRaw } from 'node:zlib';
import { Zip, type ZipInputFile } from 'fflate';

const DEFLATED = 8;
/** Buffers this large go back to the system when they are freed. */
const CHUNK_BYTES = 256 * 1024;

/** One XML file of a workbook. It is packed as it is written, on zlib's own threads, and only kept packed. */
export class PackedPart {
  private readonly deflater = createDeflateRaw({ level: 4, chunkSize: CHUNK_BYTES });
  private readonly packed: Uint8Array<ArrayBuffer>[] = [];
  private readonly file: ZipInputFile;

  constructor(filename: string, opening = '') {
    this.file = { filename, compression: DEFLATED, size: 0, crc: 0 };
    this.deflater.on('data', (chunk: Uint8Array<ArrayBuffer>) => this.packed.push(chunk));
    this.write(`<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n${opening}`);
  }

  write(xml: string): void {
    if (!xml) return;
    const bytes = Buffer.from(xml);
    this.file.size += bytes.length;
    this.file.crc = crc32(bytes, this.file.crc);
    this.deflater.write(bytes);
  }

  async caughtUp(): Promise<void> {
    if (this.deflater.writableNeedDrain) await once(this.deflater, 'drain');
  }

  static async zip(parts: PackedPart[]): Promise<Uint8Array[]> {
    await Promise.all(parts.map(({ deflater }) => once(deflater.end(), 'end')));
    const chunks: Uint8Array[] = [];
    const archive = new Zip((error, chunk) => {
      if (error) throw error;
      chunks.push(chunk);
    });
    for (const { file, packed } of parts) {
      archive.add(file);
      packed.forEach((chunk, index) => file.ondata?.(null, chunk, index === packed.length - 1));
    }
    archive.end();
    return chunks;
  }
}
