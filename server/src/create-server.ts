import Fastify, { type FastifyServerOptions } from 'fastify';
import { LRUCache } from 'lru-cache';
import { AccessTokens } from './kernel/access-tokens';
import { Changes } from './kernel/changes';
import type { Deployment, Services } from './kernel/context';
import { createPool } from './kernel/db/pool';
import { addApiRoutes, MAX_BODY_BYTES } from './kernel/http/api-routes';
import { JobRunner } from './kernel/job-runner';
import { Keys } from './kernel/keys';
import { LiveQueries } from './kernel/live-queries';
import { Pipeline } from './kernel/pipeline';
import { handlers, jobs } from './modules';
import type { Monitor } from './monitor';
import type { Ports } from './ports';

/** How long requests in progress get to finish when the server closes. */
export const DRAIN_MS = 15_000;

export interface ServerOptions extends Deployment, Monitor {
  /** A database that has been migrated. */
  databaseUrl: string;
  secretKey: string;
  ports: Ports;
  http?: FastifyServerOptions;
}

/** Builds a server that is ready to listen. The entry point adds its own routes, starts the jobs and listens. */
export async function createServer({ databaseUrl, secretKey, http: httpOptions, ...given }: ServerOptions) {
  const pool = createPool(databaseUrl);
  const keys = new Keys(secretKey);
  const changes = new Changes(pool, databaseUrl);
  const services: Services = {
    pool,
    ...given,
    keys,
    changes,
    identities: new LRUCache({ max: 2000 }),
    tokens: new AccessTokens(keys, given.ports.clock, pool),
  };
  const pipeline = new Pipeline(services, handlers);
  const live = new LiveQueries(pipeline, changes);
  const jobRunner = new JobRunner(services, jobs);

  const http = Fastify({ bodyLimit: MAX_BODY_BYTES, return503OnClosing: false, ...httpOptions });
  await Promise.all([addApiRoutes(http, services, pipeline, live), changes.listen()]);

  async function close() {
    live.close();
    for (const socket of http.websocketServer.clients) socket.terminate();
    // Fastify closes only the connections that are idle at this moment, and would wait out the others' keep-alive.
    const sweep = setInterval(() => http.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => http.server.closeAllConnections(), DRAIN_MS);
    await Promise.all([http.close(), jobRunner.stop()]);
    clearInterval(sweep);
    clearTimeout(deadline);
    await changes.close();
    await pool.end();
  }

  return { http, services, pipeline, jobs: jobRunner, close };
}

export type Server = Awaited<ReturnType<typeof createServer>>;
