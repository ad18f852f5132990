import { parseArgs } from 'node:util';
import { dropDatabase } from '../../dev/databases';
import { createStandInServer } from '../../dev/stand-in-server';
import { migrate } from '../../src/kernel/db/migrate';
import { newTestDatabase } from '../support/databases';
import { simulateOffline } from './offline-simulation';

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, writes: { type: 'string', default: '10000' } },
});

const databaseUrl = await newTestDatabase();
await migrate(databaseUrl);
const server = await createStandInServer(databaseUrl, { http: { forceCloseConnections: true } });
try {
  const address = await server.http.listen({ host: '127.0.0.1', port: 0 });
  console.table(
    await simulateOffline({ ...server, address }, { seed: Number(values.seed), writes: Number(values.writes) }),
  );
} finally {
  await server.close();
  await dropDatabase(databaseUrl);
}
