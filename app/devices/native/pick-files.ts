import { documentTypes, shrunkSize, type DocumentType } from '@erp/domain/files/entities';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { Device, DeviceFile } from '../../src/device';

const JPEG_QUALITY = 0.85;

/** Android's file providers know these types by other names too. */
const otherNames: Partial<Record<DocumentType, string>> = { xml: 'text/xml', csv: 'text/comma-separated-values' };

/** Pickers and the camera leave unencrypted copies in the app's cache, which are removed once read. */
async function takeBytes(uri: string) {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

/** Encoding the picture anew turns HEIC into JPEG and leaves its metadata behind. */
export async function shrunkPhoto(uri: string): Promise<DeviceFile> {
  const editing = ImageManipulator.manipulate(uri);
  const original = await editing.renderAsync();
  const shrunk = await editing.resize(shrunkSize(original)).renderAsync();
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const held of [editing, original, shrunk]) held.release();
  new File(uri).delete();
  return { name: 'photo.jpg', contentType: 'image/jpeg', bytes: await takeBytes(saved.uri) };
}

export const pickPhoto: Device['pickPhoto'] = async (source) => {
  const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)({
    mediaTypes: 'images',
  });
  return assets?.[0] && shrunkPhoto(assets[0].uri);
};

export const pickDocument: Device['pickDocument'] = async (types) => {
  const { assets } = await getDocumentAsync({
    type: [...types.map((type) => documentTypes[type]), ...types.flatMap((type) => otherNames[type] ?? [])],
  });
  if (!assets?.[0]) return undefined;
  const { name, uri, mimeType = 'application/octet-stream' } = assets[0];
  return { name, contentType: mimeType, bytes: await takeBytes(uri) };
};
