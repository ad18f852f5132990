import { renameSync, writeFileSync } from 'node:fs';
import bwip from 'bwip-js';
import sharp from 'sharp';

const [WIDTH, HEIGHT] = [640, 480];

/** Writes the one-frame grey film that Chromium plays in place of a camera, the next time one is opened. */
export async function filmPicture(path, picture) {
  const luma = await sharp(picture)
    .flatten({ background: 'white' })
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  writeFileSync(`${path}.new`, Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, 128)]));
  renameSync(`${path}.new`, path);
}

export const barcodePicture = (text, bcid = /^\d{13}$/.test(text) ? 'ean13' : 'qrcode') =>
  bwip.toBuffer({ bcid, text, scale: 4, padding: 30 });
