import { fileURLToPath } from 'node:url';
import { productionPorts } from './adapters/production-ports';
import { createServer } from './src/create-server';
import { migrate } from './src/kernel/db/migrate';
import { addWebApp } from './src/kernel/http/web-app';
import { productionSettings, readSettings } from './src/settings';
import { exitWithAdvice } from './src/start-error';

async function start() {
  const settings = readSettings(productionSettings, process.env);
  await migrate(settings.DATABASE_URL);
  const server = await createServer({
    databaseUrl: settings.DATABASE_URL,
    secretKey: settings.SECRET_KEY,
    founderEmails: settings.FOUNDER_EMAILS,
    ports: productionPorts(settings),
    report: (error, where) => console.error(where, error),
  });
  await addWebApp(server.http, fileURLToPath(new URL('dist', import.meta.resolve('@erp/app/package.json'))));
  console.log(`Erp System is at ${await server.http.listen({ host: settings.HOST, port: settings.PORT })}`);
  server.jobs.start();
}

start().catch(exitWithAdvice);
