import type { Access } from '@erp/domain/core/access';
import type { FieldName } from '@erp/domain/core/fields';
import type { Language } from '@erp/domain/core/text';
import type { Company, User } from '@erp/domain/identity/entities';
import type { Role } from '@erp/domain/identity/roles';
import type { LRUCache } from 'lru-cache';
import type pg from 'pg';
import type { Monitor } from '../monitor';
import type { Ports } from '../ports';
import type { AccessTokens } from './access-tokens';
import type { Changes } from './changes';
import type { Db, TableName } from './db/tables';
import type { Transaction } from './db/transaction';
import type { Keys } from './keys';

/** The settings that use cases read. */
export interface Deployment {
  isFounder: (email: string) => boolean;
  publicUrl?: string;
  appMonitoring?: { dsn: string; traceRate: number };
}

/** What lives as long as the server does. */
export interface Services extends Deployment, Monitor {
  pool: pg.Pool;
  ports: Ports;
  keys: Keys;
  tokens: AccessTokens;
  changes: Changes;
  /** By session. */
  identities: LRUCache<string, Identity>;
}

/** Requests share these, so nothing may change them. */
export interface Member {
  user: Readonly<User>;
  role: Readonly<Role>;
  company: Readonly<Company>;
}

/** Who a session was when it was last read. */
export interface Identity {
  email: string;
  member?: Member;
  /** Changes with anything in `member`. */
  version: string | null;
}

/** One transaction, confined to one company. It carries no ports: nothing waits on the network while rows are locked. */
export interface CompanyCtx {
  db: Db;
  company: Readonly<Company>;
  now: string;
  /** The company's date, never the server's. */
  today: string;
  /** Tells a live query of a table that its SQL does not name, such as the source of totals that a trigger keeps. */
  dependsOn(table: TableName): void;
  /** Tells a live query that, in these tables, only the rows about these records can change its answer. */
  dependsOnlyOn(tables: readonly TableName[], ids: readonly string[]): void;
  /** For writing rows that are all about these records, so that live queries of other records sit it out. */
  dbAbout(ids: readonly string[]): Db;
}

/** The first argument of every use case. */
export interface Ctx extends CompanyCtx, Member {
  sessionId: string;
  language: Language;
  clientId: string | null;
  may: (access: Access) => boolean;
  /** For searching, sorting and refusals. Outputs need no check: the pipeline strips them. */
  sees: (field: FieldName) => boolean;
}

/** For the few operations that serve a person who may have no company. */
export interface SessionCtx {
  tx: Transaction;
  services: Services;
  sessionId: string;
  email: string;
  member?: Member;
  language: Language;
  clientId: string | null;
}

/** For sign-in, which runs before there is a session. */
export interface Visit {
  services: Services;
  language: Language;
  networkAddress: string;
}
