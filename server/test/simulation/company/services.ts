import { once } from 'node:events';
import { mkdirSync, renameSync, symlinkSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { loopbackProxy } from '../../support/loopback-proxy';
import { loopbackSmtp } from '../../support/production-server';

/** A way to the database that can be cut without touching the database server. */
export async function databaseLink(databaseUrl) {
  const url = new URL(databaseUrl);
  const [host, port] = [url.searchParams.get('host') ?? url.hostname, Number(url.port || 5432)];
  const proxy = await loopbackProxy(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
  url.searchParams.delete('host');
  url.host = `127.0.0.1:${proxy.port}`;
  return { ...proxy, url: url.href };
}

async function behindProxy(scheme, port, stop) {
  const proxy = await loopbackProxy({ host: '127.0.0.1', port });
  return { ...proxy, url: `${scheme}://127.0.0.1:${proxy.port}`, close: () => [proxy.close(), stop()] };
}

export async function mailService() {
  const { port, close, mails } = await loopbackSmtp();
  return { ...(await behindProxy('smtp', port, close)), mails };
}

/** `pushed` holds the id of each notification that arrived. */
export async function pushService() {
  const pushed = new Set();
  const server = createServer((request, response) => {
    pushed.add(request.url.slice(1));
    response.end('sent');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { ...(await behindProxy('http', server.address().port, () => server.close())), pushed };
}

/** A link to a folder. While it is offline it points at a plain file, in which nothing can be read or made. */
export function fileService(folder) {
  const [path, next, stored, nowhere] = ['files', 'next', 'stored', 'nowhere'].map((name) => join(folder, name));
  mkdirSync(stored);
  writeFileSync(nowhere, '');
  function setOffline(isOffline) {
    symlinkSync(isOffline ? nowhere : stored, next);
    renameSync(next, path);
  }
  setOffline(false);
  return { path, setOffline };
}
