import type { Readable } from 'node:stream';
import type { Contract, Input, OperationName, Output, QueryName } from '@erp/domain/contract';
import type { Ports } from '../ports';
import type { Ctx, SessionCtx, Visit } from './context';
import type { Job } from './jobs';
import type { Keys } from './keys';

export type UseCase<Name extends OperationName> = (ctx: Ctx, input: Input<Name>) => Promise<Output<Name>>;

/** What a download is made from. It has no database: it reads only what its caller could, hidden fields removed. */
export interface Reader extends Omit<Ctx, 'db' | 'dbAbout' | 'dependsOn' | 'dependsOnlyOn'> {
  ports: Ports;
  keys: Keys;
  read<Name extends QueryName>(name: Name, input: Input<Name>): Promise<Output<Name>>;
  /** What a query of one record answers for each of these, in their order, but for those that the caller may not see. */
  readMany(name: QueryName, ids: string[]): Promise<unknown[]>;
  /** Its reads all see the records as they were when it began, each under the rights that the caller has by then. */
  atOneMoment<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
}

export interface FileReply {
  name: string;
  contentType: string;
  body: Uint8Array | Readable;
}

export interface Outside extends Reader {
  /** The body of an upload. */
  bytes: Buffer;
  contentType: string;
  /** A short read-only transaction. */
  look<Result>(work: (ctx: Ctx) => Promise<Result>): Promise<Result>;
}

/** A use case with slow work, such as reading a file or matching a face, that must not hold a transaction open. */
export interface Staged<Name extends OperationName> {
  prepare(outside: Outside, input: Input<Name>): Promise<(ctx: Ctx) => Promise<Output<Name>>>;
  /** The plain use case for an input that needs no slow work, which spares it a second transaction. */
  shortcut?(input: Input<Name>): UseCase<Name> | undefined;
}

export type Handler<Name extends OperationName> = Contract[Name] extends { access: 'public' }
  ? (visit: Visit, input: Input<Name>) => Promise<Output<Name>>
  : Contract[Name] extends { access: 'signedIn' }
    ? (session: SessionCtx, input: Input<Name>) => Promise<Output<Name>>
    : Contract[Name] extends { kind: 'download' }
      ? (reader: Reader, input: Input<Name>) => Promise<FileReply>
      : UseCase<Name> | Staged<Name>;

export type Handlers<Operations = Contract> = { [Name in keyof Operations & OperationName]: Handler<Name> };

/** What a module's `module.ts` exports: a handler for each operation of its contract, and its jobs. */
export interface ServerModule<Operations> {
  handlers: Handlers<Operations>;
  jobs?: Job<never>[];
}

/** Use cases that imports need take a batch. A screen sends a batch of one. */
export const batchOfOne =
  <Name extends OperationName>(saveAll: (ctx: Ctx, inputs: Input<Name>[]) => Promise<Output<Name>[]>): UseCase<Name> =>
  async (ctx, input) =>
    (await saveAll(ctx, [input]))[0] as Output<Name>;
