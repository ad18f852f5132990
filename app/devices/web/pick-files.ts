import { shrunkSize } from '@erp/domain/files/entities';
import type { Device, DeviceFile } from '../../src/device';

const JPEG_QUALITY = 0.85;

const chooseFile = (accept: string) =>
  new Promise<File | undefined>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, accept });
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    // Safari sends no events to an input that is not in the page.
    document.body.append(input);
    input.click();
  });

const deviceFile = async (name: string, blob: Blob): Promise<DeviceFile> => ({
  name,
  contentType: blob.type || 'application/octet-stream',
  bytes: new Uint8Array(await blob.arrayBuffer()),
});

/** Drawing the picture anew leaves its metadata behind. */
export async function shrunkPhoto(source: ImageBitmapSource): Promise<DeviceFile> {
  const picture = await createImageBitmap(source);
  const { width, height } = shrunkSize(picture);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser cannot draw');
  Object.assign(context, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  context.fillRect(0, 0, width, height);
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  return deviceFile('photo.jpg', await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
}

export const pickPhoto: Device['pickPhoto'] = async () => {
  const file = await chooseFile('image/*');
  return file && shrunkPhoto(file);
};

export const pickDocument: Device['pickDocument'] = async (types) => {
  const file = await chooseFile(types.map((type) => `.${type}`).join());
  return file && deviceFile(file.name, file);
};
