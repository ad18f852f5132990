import { isQueryName, operationOf } from '@erp/domain/contract';
import { malformed, notFound, parse, Refusal } from '@erp/domain/core/refusal';
import { msg, type Language } from '@erp/domain/core/text';
import { clientFrame, type ClientFrame, type ServerFrame, type SubscriptionId } from '@erp/domain/core/wire';
import type { WebSocket } from '@fastify/websocket';
import type { Services } from './context';
import { failureOf, faultOf, notSignedIn, refusalOf } from './failures';
import type { LiveQueries } from './live-queries';
import { inSession } from './scopes';

export const MAX_FRAME_BYTES = 16 * 1024;
const MAX_SUBSCRIPTIONS = 100;
/** A client that has stopped reading is dropped at this much. It catches up when it connects again. */
const MAX_UNREAD_BYTES = 1024 * 1024;
const HEARTBEAT_MS = 30_000;

const m = {
  query: msg('Truy vấn', 'Query'),
  notJson: msg('Không phải JSON hợp lệ', 'This is not valid JSON'),
  tooMany: msg('Mỗi kết nối theo dõi tối đa {limit} truy vấn.', 'One connection may follow at most {limit} queries.'),
};

const dataFrame = (id: SubscriptionId, json: Buffer) =>
  Buffer.concat([Buffer.from(`{"type":"data","id":${JSON.stringify(id)},"data":`), json, Buffer.from('}')]);

function frameOf(text: string): ClientFrame {
  try {
    return parse(clientFrame, JSON.parse(text));
  } catch (error) {
    throw error instanceof Refusal ? error : malformed('frame', m.notJson);
  }
}

/** Speaks the protocol of `GET /live` with one client. */
export function serveSocket(socket: WebSocket, services: Services, live: LiveQueries): void {
  const subscriptions = new Map<SubscriptionId, () => void>();
  let token: string | undefined;
  let language: Language = 'en';
  let isAlive = true;

  function sendText(text: string | Buffer) {
    if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
    else socket.send(text, { binary: false });
  }
  const send = (frame: ServerFrame) => sendText(JSON.stringify(frame));

  function refuse(error: unknown, id?: SubscriptionId) {
    const refusal = refusalOf(error) ?? faultOf(error);
    send({ type: 'error', id, status: refusal.status, ...failureOf(refusal, language) });
    if (refusal.status === 401 || (id === undefined && refusal.status >= 500)) socket.close(4000 + refusal.status);
  }

  async function authenticate(frame: Extract<ClientFrame, { type: 'auth' }>) {
    token = frame.token;
    language = frame.language ?? language;
    const sessionId = await services.tokens.sessionOf(token);
    await inSession(services, { sessionId, language, clientId: null }, 'read', async () => send({ type: 'ready' }));
  }

  function subscribe({ id, name, input }: Extract<ClientFrame, { type: 'subscribe' }>) {
    if (token === undefined) throw notSignedIn();
    if (!isQueryName(name)) throw notFound(m.query);
    if (subscriptions.size >= MAX_SUBSCRIPTIONS)
      throw new Refusal(429, 'too_many', m.tooMany({ limit: MAX_SUBSCRIPTIONS }));
    const body = parse(operationOf(name).input, input ?? {});
    const unsubscribe = live.subscribe({
      request: () => ({ name, body, token, language }),
      sendData: (json) => sendText(dataFrame(id, json)),
      sendRefusal: (refusal) => refuse(refusal, id),
    });
    subscriptions.set(id, unsubscribe);
  }

  async function receive(text: string) {
    let id: SubscriptionId | undefined;
    try {
      const frame = frameOf(text);
      if (frame.type === 'auth') return await authenticate(frame);
      id = frame.id;
      subscriptions.get(id)?.();
      subscriptions.delete(id);
      if (frame.type === 'subscribe') subscribe(frame);
    } catch (error) {
      refuse(error, id);
    }
  }

  const heartbeat = setInterval(() => {
    if (!isAlive || token === undefined) return socket.terminate();
    isAlive = false;
    socket.ping();
  }, HEARTBEAT_MS).unref();

  socket.on('pong', () => (isAlive = true));
  socket.on('message', (data: Buffer) => void receive(data.toString()));
  socket.on('close', () => {
    clearInterval(heartbeat);
    for (const unsubscribe of subscriptions.values()) unsubscribe();
  });
}
