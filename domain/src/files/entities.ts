import * as z from 'zod';
import { id, name } from '../core/schemas';
import { msg } from '../core/text';

export const MEGABYTE = 1024 * 1024;
export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_PHOTO_MEGAPIXELS = 50;
export const MAX_DOCUMENT_MEGABYTES = 20;
export const MAX_FILES = 10;

/** Photos are shrunk to this many pixels on their longer side, at which a till receipt can still be read. */
export const PHOTO_SIDE = 1600;

/** The content type of each kind of document, by the ending of its name. */
export const documentTypes = {
  pdf: 'application/pdf',
  xml: 'application/xml',
  csv: 'text/csv',
  xls: 'application/vnd.ms-excel',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
export type DocumentType = keyof typeof documentTypes;

/** The records that can hold files. */
export const fileHolders = ['request', 'invoice', 'attendance', 'user'] as const;
export type FileHolder = (typeof fileHolders)[number];

export const fileLabel = msg('Tệp', 'File');
export const notAPhoto = msg(
  'Tệp này không phải là ảnh. Hãy chọn ảnh JPEG, PNG hoặc WebP.',
  'This file is not an image. Choose a JPEG, PNG or WebP photo.',
);

export const storedFile = z.object({ id, name, contentType: z.string(), size: z.int(), isPhoto: z.boolean() });
export type StoredFile = z.infer<typeof storedFile>;

export const fileIds = z.array(id).max(MAX_FILES);

/** The size that a picture has once it is shrunk. */
export function shrunkSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, PHOTO_SIDE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
