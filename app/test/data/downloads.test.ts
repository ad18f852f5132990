import { once } from 'node:events';
import { createServer } from 'node:http';
import { SERVER_TIME_HEADER } from '@erp/domain/core/wire';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Transport } from '../../src/data/transport';

const LIMIT_MS = 1000;

/** A download of which one piece has arrived. The test sends the rest, and moves the clock. */
async function started(write = () => {}) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    vi.useRealTimers();
    server.close().closeAllConnections();
  });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

  const preferences = { serverAddress: `http://127.0.0.1:${server.address().port}`, language: 'en' };
  const posting = new Transport({ fetch }, () => preferences).post(
    'exports/all',
    {},
    { inPieces: true, timeoutMs: LIMIT_MS },
  );
  const [, response] = await once(server, 'request');
  response.writeHead(200, {
    [SERVER_TIME_HEADER]: Date.now(),
    'content-disposition': "attachment; filename*=UTF-8''a.zip",
  });
  response.flushHeaders();

  const pieces = [];
  let onPiece;
  const outcome = (await posting)
    .pourInto((piece) => {
      onPiece(pieces.push(Buffer.from(piece).toString()));
      write();
    })
    .then(
      () => pieces.join(''),
      (error) => error,
    );
  const send = (text) =>
    new Promise((resolve) => {
      onPiece = resolve;
      response.write(text);
    });
  const closed = once(response, 'close');
  await send('a');
  return { response, send, outcome, closed };
}

test('a file may take longer than the time limit, as long as it keeps coming', async () => {
  const { response, send, outcome } = await started();
  for (const piece of 'bcd') {
    vi.advanceTimersByTime(LIMIT_MS - 1);
    await send(piece);
  }
  response.end();
  expect(await outcome).toBe('abcd');
});

test.each([
  ['stops coming', () => vi.advanceTimersByTime(LIMIT_MS)],
  ['is broken off', (response) => response.destroy()],
])('one that %s is a failure, not a shorter file', async (_, spoil) => {
  const { response, outcome } = await started();
  spoil(response);
  expect(await outcome).toMatchObject({ status: 0 });
});

test('a device that cannot store it stops the download', async () => {
  const full = new Error('The disk is full');
  const { outcome, closed } = await started(() => {
    throw full;
  });
  expect(await outcome).toBe(full);
  await closed;
});
