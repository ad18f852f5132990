import { EventEmitter } from 'node:events';
import pg from 'pg';
import { connectionTo } from './db/pool';
import { newId } from './db/rows';

const CHANNEL = 'erp_changes';
const BATCH_MS = 40;
const RECONNECT_MS = 500;
/** A NOTIFY holds 8,000 bytes. */
const TOPICS_A_NOTICE = 100;

/** Tells every server process what has changed in a company, as a `Footprint`'s topics. `gap` means that changes may have been missed. */
export class Changes extends EventEmitter<{ change: [companyId: string, topics: string[]]; gap: [] }> {
  private readonly origin = newId();
  private pending = new Map<string, Set<string>>();
  private listener?: pg.Client;
  private isClosed = false;

  constructor(
    private readonly pool: pg.Pool,
    private readonly databaseUrl: string,
  ) {
    super();
  }

  /** Called after the commit, and batched: a NOTIFY inside a transaction makes all commits queue on one lock. */
  announce(companyId: string, topics: string[]): void {
    if (!topics.length) return;
    if (!this.pending.size) setTimeout(() => void this.flush(), BATCH_MS).unref();
    const pending = this.pending.get(companyId) ?? new Set();
    for (const topic of topics) pending.add(topic);
    this.pending.set(companyId, pending);
  }

  private async flush() {
    const changes: [companyId: string, topics: string[]][] = [];
    for (const [companyId, [...topics]] of this.pending)
      while (topics.length) changes.push([companyId, topics.splice(0, TOPICS_A_NOTICE)]);
    this.pending = new Map();
    if (!changes.length) return;
    for (const change of changes) this.emit('change', ...change);
    const payloads = changes.map((change) => JSON.stringify([this.origin, ...change]));
    await this.pool
      .query('select pg_notify($1, payload) from unnest($2::text[]) payload', [CHANNEL, payloads])
      .catch(() => {
        if (!this.isClosed)
          setTimeout(() => changes.forEach((change) => this.announce(...change)), RECONNECT_MS).unref();
      });
  }

  async listen(): Promise<void> {
    if (this.isClosed) return;
    const listener = (this.listener = new pg.Client(connectionTo(this.databaseUrl)));
    listener.on('notification', ({ payload = '[]' }) => {
      const [origin, companyId, topics] = JSON.parse(payload) as [string, string, string[]];
      if (origin !== this.origin) this.emit('change', companyId, topics);
    });
    listener.on('error', () => void listener.end());
    listener.once('end', () => setTimeout(() => void this.listen().catch(() => {}), RECONNECT_MS).unref());
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
    this.emit('gap');
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all([this.flush(), this.listener?.end()]);
  }
}
