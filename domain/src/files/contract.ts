import * as z from 'zod';
import { command, download, query } from '../core/operation';
import { byId, id, name } from '../core/schemas';
import { msg } from '../core/text';
import { fileLabel, MAX_DOCUMENT_MEGABYTES, MEGABYTE, storedFile } from './entities';

export const filesContract = {
  'files/upload': command({
    title: msg('Tải tệp lên', 'Upload a file'),
    access: 'member',
    input: z.object({ id: id.optional(), name: name.optional() }),
    output: storedFile,
    uploadLimit: MAX_DOCUMENT_MEGABYTES * MEGABYTE,
    queued: true,
  }),
  'files/get': query({
    title: fileLabel,
    access: 'member',
    input: byId,
    output: storedFile.extend({ sha256: z.string() }),
  }),
  'files/download': download({ title: msg('Tải tệp về', 'Download a file'), access: 'member', input: byId }),
};
