import type { Refusal } from '@erp/domain/core/refusal';
import type { Generated, Kysely } from 'kysely';
import type { Write } from './pending-writes';

/** Each module adds the tables that it writes, in its own `tables.ts`. `companyId` fills itself in. */
export interface Tables {
  commands: {
    id: string;
    userId: string;
    operation: string;
    recordId: string | null;
    recordName: string | null;
    input: unknown;
    at: string;
    refused: boolean;
    clientId: string | null;
    fingerprint: string | null;
    outcome: string | null;
  };
  jobs: { companyId: Generated<string>; name: string; key: string; payload: unknown; runAt: string; attempts: number };
}

export type RefusalsByConstraint = Record<string, () => Refusal>;

export interface Writer {
  /** Sends a write ahead of the next statement, or of the commit. If it fails, so do they. */
  queue(write: Write): void;
  /** Gives the violation of a named constraint its own refusal, so that the loser of a race reads the same as anyone. */
  refuseViolations(refusals: RefusalsByConstraint): void;
}

export type Db = Kysely<Tables> & Writer;
export type TableName = keyof Tables;
