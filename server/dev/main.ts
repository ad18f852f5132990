import { fileURLToPath } from 'node:url';
import * as z from 'zod';
import { diskFiles } from '../adapters/disk-files';
import { listenSettings, readSettings } from '../src/settings';
import { exitWithAdvice } from '../src/start-error';
import { localDatabaseUrl } from './databases';
import { seedDemo } from './demo/seed-demo';
import { openDevDatabase, seedOnce } from './dev-database';
import { addDevRoutes } from './dev-routes';
import { realFaces } from './faces/real-faces';
import { createStandInServer } from './stand-in-server';
import { createStandIns, FixedScoreFaces } from './stand-ins';
import { addWebDevServer } from './web-dev-server';

const devSettings = listenSettings.extend({
  FACE_MATCHER: z
    .string()
    .regex(/^(real|1|0(\.\d+)?)$/, { error: '"real", or a fixed score from 0 to 1' })
    .default('0.7'),
});

async function start() {
  const { HOST, PORT, FACE_MATCHER } = readSettings(devSettings, process.env);
  const databaseUrl = await openDevDatabase(localDatabaseUrl());
  const files = diskFiles(fileURLToPath(new URL('../../.data/files', import.meta.url)));
  const faces = FACE_MATCHER === 'real' ? realFaces() : new FixedScoreFaces(Number(FACE_MATCHER));
  const server = await createStandInServer(databaseUrl, {}, createStandIns(files, faces));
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
