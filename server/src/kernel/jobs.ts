import type { Ports } from '../ports';
import type { CompanyCtx } from './context';
import { newId, upsertRows } from './db/rows';
import type { Keys } from './keys';

/** What a job has when it calls another service. */
export interface JobOutside {
  ports: Ports;
  keys: Keys;
  publicUrl?: string;
  inCompany<Result>(work: (ctx: CompanyCtx) => Promise<Result>): Promise<Result>;
}

/** Work for later, tried again with growing pauses until it succeeds or has failed for about a day. */
export type Job<Payload extends object = Record<string, never>> = {
  /** Stored with waiting jobs, so it must not change. */
  name: string;
  /** Makes it run by itself in every company, this often. */
  everyMinutes?: number;
} & (
  | {
      /** Runs in the transaction that removes the job, so it takes effect exactly once. */
      run(ctx: CompanyCtx, payload: Payload): Promise<void>;
    }
  | {
      /** Runs outside any transaction, at least once. */
      call(outside: JobOutside, payload: Payload): Promise<void>;
    }
);

/** Saved with the caller's transaction. A job with the `key` of a waiting one replaces it. */
export async function enqueue<Payload extends object>(
  ctx: CompanyCtx,
  job: Job<Payload>,
  ...entries: { payload: Payload; runAt?: string; key?: string }[]
): Promise<void> {
  const rows = entries.map(({ payload, runAt = ctx.now, key = newId() }) => ({
    name: job.name,
    key,
    payload,
    runAt,
    attempts: 0,
  }));
  await upsertRows(ctx.db, 'jobs', rows, ['name', 'key']);
}
