import { WebSocket } from 'ws';
import { checkPallets } from './stock-stories';

const RECONNECT_MS = 200;

/** Follows the pallets on one server as the app would, connecting again whenever the socket closes. */
export function watchPallets(server, { staff, pallet }, { count, problems }) {
  let socket;
  let timer;
  let isStopped = false;
  const watcher = {
    latest: undefined,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      socket?.terminate();
    },
  };
  const connectSoon = () => void (timer = isStopped ? undefined : setTimeout(connect, RECONNECT_MS));

  function connect() {
    if (!server.address) return connectSoon();
    socket = new WebSocket(`${server.address.replace('http', 'ws')}/live`);
    socket.on('error', () => {});
    socket.on('close', connectSoon);
    socket.on('open', () => {
      socket.send(JSON.stringify({ type: 'auth', token: staff.storekeeper[0].token }));
      socket.send(JSON.stringify({ type: 'subscribe', id: 1, name: 'stock/byItem', input: { itemId: pallet.id } }));
    });
    socket.on('message', (text) => {
      const { data } = JSON.parse(text);
      if (!data) return;
      count('liveFrames');
      checkPallets((watcher.latest = data), problems);
    });
  }

  connect();
  return watcher;
}
