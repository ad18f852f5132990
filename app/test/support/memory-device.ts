import { randomUUID } from 'node:crypto';
import WebSocket from 'ws';
import { inTurns } from '../../src/data/client-device';

function memoryStore() {
  const values = new Map();
  return {
    values,
    get: async (key) => values.get(key),
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
    keys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
}

/** A phone without its screen: storage that outlives the app, and a network that a test can cut. */
export function memoryDevice(address) {
  const sockets = new Set();
  const wakeListeners = new Set();
  let isOffline = false;

  return {
    name: 'Test phone',
    language: 'en',
    server: { suggestedAddress: address, allowsPlainHttp: true },
    storage: { settings: memoryStore(), cache: memoryStore(), outbox: memoryStore() },
    secrets: memoryStore(),
    fetch: (url, init) => (isOffline ? Promise.reject(new TypeError('Network request failed')) : fetch(url, init)),
    openSocket(url) {
      const socket = new WebSocket(url);
      sockets.add(socket.on('close', () => sockets.delete(socket)));
      if (isOffline) socket.terminate();
      return socket;
    },
    newId: randomUUID,
    exclusively: inTurns(),
    onWake(listener) {
      wakeListeners.add(listener);
      return () => void wakeListeners.delete(listener);
    },
    setOffline(offline) {
      isOffline = offline;
      if (offline) for (const socket of sockets) socket.terminate();
      for (const listener of wakeListeners) listener();
    },
  };
}
