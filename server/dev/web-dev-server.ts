import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { createServer } from 'vite';

/** Serves the app's dev entry through Vite, at the API's own address. */
export async function addWebDevServer(http: FastifyInstance, host: string): Promise<void> {
  // Hot reloading has a port of its own, since the API answers every WebSocket upgrade on the main one.
  const reloads = createHttpServer().listen(0, host);
  await once(reloads, 'listening');
  const vite = await createServer({
    configFile: fileURLToPath(new URL('../../app/dev/vite.config.mts', import.meta.url)),
    server: { middlewareMode: true, hmr: { server: reloads, clientPort: (reloads.address() as AddressInfo).port } },
  });
  http.get('/*', (request, reply) => {
    reply.hijack();
    vite.middlewares(request.raw, reply.raw);
  });
}
