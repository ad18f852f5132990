import { fileURLToPath } from 'node:url';
import { dropDatabase } from '../../dev/databases';
import { seedDemo } from '../../dev/demo/seed-demo';
import { addDevRoutes } from '../../dev/dev-routes';
import { createStandInServer } from '../../dev/stand-in-server';
import { migrate } from '../../src/kernel/db/migrate';
import { addSecurityHeaders } from '../../src/kernel/http/security';
import { addWebApp } from '../../src/kernel/http/web-app';
import { newTestDatabase } from './databases';

// The server that end-to-end tests run against, as a child process that lives as long as its parent listens.
const databaseUrl = await newTestDatabase();
await migrate(databaseUrl);
const server = await createStandInServer(databaseUrl, {
  isFounder: (email) => !email.includes('@outside.'),
  http: { forceCloseConnections: true },
});
await addSecurityHeaders(server.http);
addDevRoutes(server);
if (process.argv.includes('--web'))
  await addWebApp(server.http, fileURLToPath(new URL('../../../app/dist', import.meta.url)));
if (process.argv.includes('--demo')) await seedDemo(server);
server.jobs.start();

process.once('disconnect', async () => {
  await server.close();
  await dropDatabase(databaseUrl);
});
process.send(await server.http.listen({ host: '127.0.0.1', port: 0 }));
