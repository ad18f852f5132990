import { createServer, type ServerOptions } from '../src/create-server';
import { createStandIns } from './stand-ins';

/** The real server with stand-ins for its ports, as the dev entry and the tests both run it. */
export async function createStandInServer(
  databaseUrl: string,
  options: Partial<Omit<ServerOptions, 'ports'>> = {},
  ports = createStandIns(),
) {
  const server = await createServer({
    databaseUrl,
    secretKey: 'a key for development, known to everyone',
    isFounder: () => true,
    report: (error, where) => console.error(where.operation, error),
    ports,
    ...options,
  });
  server.http.websocketServer.on('connection', (socket, request) => ports.push.follow(socket, request));
  return { ...server, ...ports };
}

export type StandInServer = Awaited<ReturnType<typeof createStandInServer>>;
