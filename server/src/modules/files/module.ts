import type { filesContract } from '@erp/domain/files/contract';
import type { ServerModule } from '../../kernel/handlers';
import { eraseUnusedFiles, removeBytes } from './erase';
import { downloadFile, getFile, type FileSources } from './read-file';
import { uploadFile } from './upload';

export const files = (sources: FileSources): ServerModule<typeof filesContract> => ({
  handlers: { 'files/upload': uploadFile, 'files/get': getFile(sources), 'files/download': downloadFile },
  jobs: [removeBytes, eraseUnusedFiles],
});
