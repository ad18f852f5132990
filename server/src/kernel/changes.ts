import { EventEmitter } from 'node:events';
import pg from 'pg';
import { connectionTo } from './db/pool';
import { newId } from './db/rows';

const CHANNEL = 'erp_changes';
const BATCH_MS = 15;
const RECONNECT_MS = 500;

/** Tells every server process which tables of a company have changed. `gap` means that changes may have been missed. */
export class Changes extends EventEmitter<{ change: [companyId: string, tables: string[]]; gap: [] }> {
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
  announce(companyId: string, tables: string[]): void {
    if (!tables.length) return;
    if (!this.pending.size) setTimeout(() => void this.flush(), BATCH_MS).unref();
    this.pending.set(companyId, new Set([...(this.pending.get(companyId) ?? []), ...tables]));
  }

  private async flush() {
    const changes = [...this.pending].map(([companyId, tables]) => [companyId, [...tables]] as [string, string[]]);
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
      const [origin, companyId, tables] = JSON.parse(payload) as [string, string, string[]];
      if (origin !== this.origin) this.emit('change', companyId, tables);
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
