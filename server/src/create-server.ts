import Fastify, { type FastifyServerOptions } from 'fastify';
import { AccessTokens } from './kernel/access-tokens';
import { Changes } from './kernel/changes';
import type { Services } from './kernel/context';
import { createPool } from './kernel/db/pool';
import { addApiRoutes, MAX_BODY_BYTES } from './kernel/http/api-routes';
import { JobRunner } from './kernel/job-runner';
import { Keys } from './kernel/keys';
import { LiveQueries } from './kernel/live-queries';
import { Pipeline } from './kernel/pipeline';
import { handlers, jobs } from './modules';
import type { Ports } from './ports';

export interface ServerOptions {
  /** A database that has been migrated. */
  databaseUrl: string;
  secretKey: string;
  founderEmails: readonly string[];
  ports: Ports;
  report: Services['report'];
  http?: FastifyServerOptions;
}

/** Builds a server that is ready to listen. The entry point adds its own routes, starts the jobs and listens. */
export async function createServer({
  databaseUrl,
  secretKey,
  founderEmails,
  ports,
  report,
  ...options
}: ServerOptions) {
  const pool = createPool(databaseUrl);
  const keys = new Keys(secretKey);
  const changes = new Changes(pool, databaseUrl);
  const services: Services = {
    pool,
    ports,
    keys,
    changes,
    founderEmails,
    report,
    tokens: new AccessTokens(keys, ports.clock, pool),
  };
  const pipeline = new Pipeline(services, handlers);
  const live = new LiveQueries(pipeline, changes);
  const jobRunner = new JobRunner(services, jobs);

  const http = Fastify({ bodyLimit: MAX_BODY_BYTES, ...options.http });
  await Promise.all([addApiRoutes(http, services, pipeline, live), changes.listen()]);

  async function close() {
    live.close();
    await Promise.all([http.close(), jobRunner.stop()]);
    await changes.close();
    await pool.end();
  }

  return { http, services, pipeline, jobs: jobRunner, close };
}

export type Server = Awaited<ReturnType<typeof createServer>>;
