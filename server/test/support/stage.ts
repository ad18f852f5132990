import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { dropDatabase } from '../../dev/databases';
import { seedDemo } from '../../dev/demo/seed-demo';
import { addDevRoutes } from '../../dev/dev-routes';
import { createStandInServer } from '../../dev/stand-in-server';
import { migrate } from '../../src/kernel/db/migrate';
import { addSecurityHeaders } from '../../src/kernel/http/security';
import { addWebApp } from '../../src/kernel/http/web-app';
import { newTestDatabase } from './databases';

// The server that end-to-end tests run against, as a child process that lives as long as its parent listens.
const { values: flags } = parseArgs({ strict: false });
const databaseUrl = await newTestDatabase();
await migrate(databaseUrl);
const server = await createStandInServer(databaseUrl, {
  appMonitoring: flags.sentry && { dsn: flags.sentry, traceRate: 1 },
  isFounder: (email) => !email.includes('@outside.'),
  http: { forceCloseConnections: true },
});
await addSecurityHeaders(server.http, flags.sentry);
addDevRoutes(server);
if (flags.web) await addWebApp(server.http, fileURLToPath(new URL('../../../app/dist', import.meta.url)));
if (flags.demo) await seedDemo(server);
server.jobs.start();

process.once('disconnect', async () => {
  await server.close();
  await dropDatabase(databaseUrl);
});
process.send(await server.http.listen({ host: '127.0.0.1', port: 0 }));
