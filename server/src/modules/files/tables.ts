import type { FileHolder, StoredFile } from '@erp/domain/files/entities';
import type { Generated } from 'kysely';

declare module '../../kernel/db/tables' {
  interface Tables {
    files: StoredFile & {
      ownerId: string;
      sha256: string;
      /** Null until a record takes the file. */
      refType: FileHolder | null;
      refId: string | null;
      position: Generated<number>;
      createdAt: string;
    };
  }
}
