import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { operationOf } from '@erp/domain/contract';
import { groupBy } from '@erp/domain/core/collections';
import type { Refusal } from '@erp/domain/core/refusal';
import { isPassingFault } from '@erp/domain/core/wire';
import type { Changes } from './changes';
import type { Pipeline, Request } from './pipeline';

/** After a subscription has run again, so that a burst of writes costs it one more run. */
const REST_MS = 200;
const BETWEEN_ROUNDS_MS = 10;
/** Of the pool's ten connections, so that requests keep flowing. */
const RUNS_AT_ONCE = 4;
/** Covers what no change announces: the date turning, or a process that died between its commit and its NOTIFY. */
const REFRESH_MS = 60_000;
const RETRY_MS = 1000;

/** Who may see what is read from these, inside `enterSession`. */
const IDENTITY_TABLES = new Set(['users', 'roles', 'sessions', 'companies']);

export interface Subscriber {
  request(): Request;
  /** Encoded once, for all who share it. */
  sendData(json: Buffer): void;
  sendRefusal(refusal: Refusal): void;
}

interface State {
  subscriber: Subscriber;
  /** What it asks, if everyone of a role gets the same answer. */
  question?: string;
  companyId?: string;
  /** Known only while nothing about identity has changed since the last run. */
  roleId?: string;
  topics: Set<string>;
  /** Topics that changed during the run in progress. */
  changedMeanwhile?: Set<string>;
  digest?: string;
  dueAt: number;
  restsUntil: number;
}

/** A subscription is a query that runs again when something that it read has changed. */
export class LiveQueries {
  private readonly states = new Set<State>();
  private stale = new Set<State>();
  private isRunning = false;
  private readonly timer = setInterval(() => this.markWhere((state) => state.dueAt <= Date.now()), RETRY_MS).unref();

  constructor(
    private readonly pipeline: Pipeline,
    changes: Changes,
  ) {
    changes.on('change', (companyId, topics) =>
      this.markWhere((state) => (state.companyId ?? companyId) === companyId && this.isHit(state, topics)),
    );
    changes.on('gap', () => this.markWhere((state) => this.isHit(state, [...IDENTITY_TABLES])));
  }

  subscribe(subscriber: Subscriber): () => void {
    const { name, body } = subscriber.request();
    const question = operationOf(name).sameForEveryone && JSON.stringify([name, body]);
    const state: State = { subscriber, question, topics: new Set(), dueAt: Infinity, restsUntil: 0 };
    this.states.add(state);
    void this.runShared([state]);
    return () => {
      this.states.delete(state);
      this.stale.delete(state);
    };
  }

  close(): void {
    clearInterval(this.timer);
    this.states.clear();
    this.stale.clear();
  }

  private isHit(state: State, topics: string[]): boolean {
    const identityChanged = topics.some((topic) => IDENTITY_TABLES.has(topic));
    if (identityChanged) state.roleId = undefined;
    if (!state.changedMeanwhile) return identityChanged || topics.some((topic) => state.topics.has(topic));
    for (const topic of topics) state.changedMeanwhile.add(topic);
    return false;
  }

  private markWhere(isStale: (state: State) => boolean) {
    for (const state of this.states) if (isStale(state)) this.stale.add(state);
    void this.runStale();
  }

  private async runStale() {
    if (this.isRunning) return;
    this.isRunning = true;
    while (this.stale.size) {
      const now = performance.now();
      // Those who could share a run rest as one, or they would stay out of step for as long as the writes go on.
      const groups = [...groupBy(this.stale, shareKeyOf).values()].filter((group) =>
        group.every((state) => state.restsUntil <= now),
      );
      for (const state of groups.flat()) {
        this.stale.delete(state);
        state.restsUntil = now + REST_MS;
      }
      const runner = async () => {
        for (let group = groups.shift(); group; group = groups.shift()) await this.runShared(group);
      };
      await Promise.all(Array.from({ length: RUNS_AT_ONCE }, runner));
      await sleep(BETWEEN_ROUNDS_MS);
    }
    this.isRunning = false;
  }

  /** Runs as the first subscriber and gives the result to those who have the same role. The rest go next. */
  private async runShared(group: State[]) {
    let waiting = group.filter((state) => this.states.has(state));
    for (const state of waiting) {
      this.stale.delete(state);
      state.changedMeanwhile = new Set();
      state.dueAt = Infinity;
    }
    for (let [first] = waiting; first; [first] = waiting) {
      const served = await this.serve(first, waiting);
      waiting = waiting.filter((state) => !served.has(state));
      for (const state of served) {
        const changed = [...(state.changedMeanwhile ?? [])];
        state.changedMeanwhile = undefined;
        if (this.states.has(state) && this.isHit(state, changed)) this.stale.add(state);
      }
    }
    void this.runStale();
  }

  private async serve(first: State, waiting: State[]): Promise<Set<State>> {
    try {
      const { output, member, footprint } = await this.pipeline.run(first.subscriber.request());
      const json = Buffer.from(JSON.stringify(output));
      const digest = createHash('sha1').update(json).digest('base64');
      const topics = footprint?.read() ?? new Set();
      const served = waiting.filter((state) => state === first || (member && state.roleId === member.role.id));
      for (const state of served) {
        if (state.digest !== digest && this.states.has(state)) state.subscriber.sendData(json);
        Object.assign(state, {
          digest,
          topics,
          companyId: member?.company.id,
          roleId: member?.role.id,
          dueAt: Date.now() + REFRESH_MS,
        });
      }
      return new Set(served);
    } catch (error) {
      const refusal = error as Refusal;
      Object.assign(first, {
        digest: undefined,
        roleId: undefined,
        dueAt: Date.now() + (isPassingFault(refusal.status) ? RETRY_MS : REFRESH_MS),
      });
      if (this.states.has(first)) first.subscriber.sendRefusal(refusal);
      return new Set([first]);
    }
  }
}

function shareKeyOf(state: State): unknown {
  const { companyId, roleId, question, subscriber } = state;
  return roleId && question ? `${companyId} ${roleId} ${subscriber.request().language} ${question}` : state;
}
