import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between a client and a server of the test's own, as a network that can be cut. */
export async function loopbackProxy(target) {
  const sockets = new Set();
  let isOffline = false;

  const server = createServer((near) => {
    if (isOffline) return near.destroy();
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from.setNoDelay());
      from.on('error', () => {});
      from.on('close', () => sockets.delete(from) && to.destroy());
      from.pipe(to);
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function setOffline(offline) {
    isOffline = offline;
    if (offline) for (const socket of sockets) socket.destroy();
  }

  function close() {
    setOffline(true);
    server.close();
  }

  return { port: server.address().port, setOffline, close };
}
