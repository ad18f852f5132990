import { later, MINUTE } from '@erp/domain/core/dates';
import type { CompanyCtx, Services } from './context';
import type { Job } from './jobs';
import { inCompany } from './scopes';

const POLL_MS = 2000;
const JOBS_AT_ONCE = 4;
const MAX_ATTEMPTS = 32;

interface Claim {
  companyId: string;
  name: string;
  key: string;
  payload: never;
  attempts: number;
}

/**
 * Claiming a job only moves it to its next try, 30 seconds to an hour away.
 * So one that was running in a process that died comes back by itself, and holds no lock meanwhile.
 */
const CLAIM = `
  update jobs set attempts = attempts + 1,
    run_at = $1::timestamptz + least(30 * 2 ^ least(attempts, 7), 3600) * interval '1 second'
  where ctid = any (array(
    select ctid from jobs where run_at <= $1 and name = any($2) order by run_at limit ${JOBS_AT_ONCE} for update skip locked
  ))
  returning company_id as "companyId", name, key, payload, attempts`;

const SCHEDULE_RECURRING = `
  insert into jobs (company_id, name, key, payload, run_at)
  select companies.id, job, '', '{}', $1 from companies, unnest($2::text[]) job on conflict do nothing`;

export class JobRunner {
  private readonly jobs: Map<string, Job<never>>;
  private running: Promise<void> = Promise.resolve();
  private isWaiting = false;
  private isStopped = false;
  private hasNewCompanies = true;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly services: Services,
    jobs: Job<never>[],
  ) {
    this.jobs = new Map(jobs.map((job) => [job.name, job]));
  }

  start(): void {
    this.timer = setInterval(() => this.wake(), POLL_MS).unref();
    this.services.changes.on('change', (_, tables) => {
      if (tables.includes('companies')) this.hasNewCompanies = true;
      if (tables.includes('jobs')) this.wake();
    });
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearInterval(this.timer);
    await this.running;
  }

  private wake() {
    if (this.isWaiting || this.isStopped) return;
    this.isWaiting = true;
    this.running = this.running.then(() => {
      this.isWaiting = false;
      return this.runDue().catch((error: unknown) => this.services.report(error, { operation: 'jobs' }));
    });
  }

  /** Runs every job that is due by the server's clock. */
  async runDue(): Promise<void> {
    const { pool, ports } = this.services;
    if (this.hasNewCompanies || !this.timer) {
      const recurring = [...this.jobs.values()].filter((job) => job.everyMinutes).map((job) => job.name);
      this.hasNewCompanies = false;
      await pool.query(SCHEDULE_RECURRING, [ports.clock.now(), recurring]).catch((error: unknown) => {
        this.hasNewCompanies = true;
        throw error;
      });
    }
    while (!this.isStopped) {
      const { rows } = await pool.query<Claim>({
        name: 'claim jobs',
        text: CLAIM,
        values: [ports.clock.now(), [...this.jobs.keys()]],
      });
      if (!rows.length) return;
      await Promise.all(rows.map((claim) => this.attempt(claim, this.jobs.get(claim.name) as Job<never>)));
    }
  }

  private async attempt(claim: Claim, job: Job<never>) {
    const { ports, keys, publicUrl } = this.services;
    const inItsCompany = <Result>(work: (ctx: CompanyCtx) => Promise<Result>) =>
      inCompany(this.services, claim.companyId, work);
    try {
      const isGivenUp = claim.attempts > MAX_ATTEMPTS;
      if ('call' in job && !isGivenUp)
        await job.call({ ports, keys, publicUrl, inCompany: inItsCompany }, claim.payload);
      await inItsCompany(async (ctx) => {
        if ((await settle(ctx, claim, job)) && 'run' in job && !isGivenUp) await job.run(ctx, claim.payload);
      });
    } catch (error) {
      this.services.report(error, { operation: `job ${job.name}`, companyId: claim.companyId });
    }
  }
}

/** False when the job was replaced or claimed again since, and so is no longer this attempt's to run. */
async function settle(ctx: CompanyCtx, { name, key, attempts }: Claim, { everyMinutes }: Job<never>): Promise<boolean> {
  const settled = everyMinutes
    ? ctx.db
        .updateTable('jobs')
        .set({ attempts: 0, runAt: later(ctx.now, everyMinutes * MINUTE) })
        .where((eb) => eb.and({ name, key, attempts }))
        .returning('key')
    : ctx.db
        .deleteFrom('jobs')
        .where((eb) => eb.and({ name, key, attempts }))
        .returning('key');
  return (await settled.executeTakeFirst()) !== undefined;
}
