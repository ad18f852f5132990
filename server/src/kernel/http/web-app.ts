import { existsSync } from 'node:fs';
import { join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { StartError } from '../../start-error';

/** Serves the built web app. Any other page gets its index, since records have addresses of their own. */
export async function addWebApp(http: FastifyInstance, folder: string): Promise<void> {
  if (!existsSync(join(folder, 'index.html'))) throw new StartError('The web app is not built. Run "npm run build".');
  await http.register(fastifyStatic, {
    root: folder,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    globIgnore: ['**/*.gz', '**/*.map'],
    // The names of assets change with their content.
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        path.includes(`${sep}assets${sep}`) ? 'max-age=31536000, immutable' : 'no-cache',
      ),
  });
  http.get('/*', (request, reply) =>
    request.url.startsWith('/assets/') ? reply.callNotFound() : reply.sendFile('index.html'),
  );
}
