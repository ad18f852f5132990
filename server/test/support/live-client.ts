import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** A signed-in socket that keeps every frame it is sent. */
export async function openLive(address, person) {
  const socket = new WebSocket(`${address.replace('http', 'ws')}/live`);
  onTestFinished(() => socket.terminate());
  const frames = [];
  const send = (frame) => socket.send(JSON.stringify(frame));
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  await once(socket, 'open');
  send({ type: 'auth', token: await person.token() });

  let nextId = 0;
  /** Gives a function that returns the subscription's latest frame. */
  function subscribe(name, input = {}) {
    const id = ++nextId;
    send({ type: 'subscribe', id, name, input });
    return () => frames.findLast((frame) => frame.id === id);
  }

  return { socket, frames, send, subscribe };
}
