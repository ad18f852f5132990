import { Refusal } from '@erp/domain/core/refusal';
import { msg } from '@erp/domain/core/text';
import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS, MEGABYTE, notAPhoto, PHOTO_SIDE } from '@erp/domain/files/entities';

const m = {
  tooHeavy: msg(
    'Ảnh quá lớn. Hãy chọn ảnh không quá {limit} MB.',
    'This photo is too large. Choose one of at most {limit} MB.',
  ),
  tooManyPixels: msg(
    'Ảnh quá lớn. Hãy chọn ảnh không quá {limit} megapixel.',
    'This photo is too large. Choose one of at most {limit} megapixels.',
  ),
  damaged: msg('Ảnh này bị hỏng. Hãy chụp lại.', 'This image is damaged. Take the photo again.'),
};

/** JPEG, PNG and WebP. sharp reads more, SVG among them, so nothing else is shown to it. */
const PHOTO_SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

function damaged(): never {
  throw new Refusal(400, 'not_an_image', m.damaged);
}

/** The picture alone, upright and shrunk, as a new JPEG: no position, camera or other metadata is carried over. */
export async function cleanPhoto(bytes: Buffer): Promise<Buffer> {
  if (bytes.length > MAX_PHOTO_MEGABYTES * MEGABYTE)
    throw new Refusal(413, 'too_large', m.tooHeavy({ limit: MAX_PHOTO_MEGABYTES }));
  if (!PHOTO_SIGNATURE.test(bytes.toString('hex', 0, 12))) throw new Refusal(400, 'not_an_image', notAPhoto);

  const { default: sharp } = await import('sharp');
  const photo = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await photo.metadata().catch(damaged);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6)
    throw new Refusal(413, 'too_large', m.tooManyPixels({ limit: MAX_PHOTO_MEGAPIXELS }));

  return photo
    .autoOrient()
    .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(damaged);
}
