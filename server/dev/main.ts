import { fileURLToPath } from 'node:url';
import { diskFiles } from '../adapters/disk-files';
import { listenSettings, readSettings } from '../src/settings';
import { exitWithAdvice } from '../src/start-error';
import { localDatabaseUrl } from './databases';
import { seedDemo } from './demo/seed-demo';
import { openDevDatabase, seedOnce } from './dev-database';
import { addDevRoutes } from './dev-routes';
import { createStandInServer } from './stand-in-server';
import { createStandIns } from './stand-ins';
import { addWebDevServer } from './web-dev-server';

async function start() {
  const { HOST, PORT } = readSettings(listenSettings, process.env);
  const databaseUrl = await openDevDatabase(localDatabaseUrl());
  const files = diskFiles(fileURLToPath(new URL('../../.data/files', import.meta.url)));
  const server = await createStandInServer(databaseUrl, {}, createStandIns(files));
  addDevRoutes(server);
  await addWebDevServer(server.http, HOST);

  await seedOnce(databaseUrl, () => {
    console.log('Making the demo company and its six months of history…');
    return seedDemo(server);
  });

  server.mail.onMail = ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`);
  server.push.onPush = ({ to, title, body }) => console.log(`Push to ${to}: ${title}. ${body}`);
  const address = await server.http.listen({ host: HOST, port: PORT });
  server.jobs.start();
  console.log(
    `\nErp System is at ${address}\nTap a demo role there, or enter any e-mail to set up a company. Codes show on the page and here.\n`,
  );
}

start().catch(exitWithAdvice);
