import type { Generated, Kysely } from 'kysely';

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

export type Db = Kysely<Tables>;
export type TableName = keyof Tables;
