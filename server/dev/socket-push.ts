import type { IncomingMessage } from 'node:http';
import { pushServices } from '@erp/domain/notifications/push';
import type { WebSocket } from 'ws';
import type { Push, PushSender } from '../src/ports';

const PUSHES_KEPT = 1000;

/** Sends each push down the dev app's own WebSocket, which names its token in the address, and keeps a log. */
export class SocketPush implements PushSender {
  readonly services = pushServices;
  /** Newest first. */
  readonly sent: Push[] = [];
  onPush?: (push: Push) => void;
  private readonly tokens = new Map<WebSocket, string>();

  follow(socket: WebSocket, { url = '' }: IncomingMessage): void {
    const token = new URLSearchParams(url.split('?')[1]).get('pushToken');
    if (!token) return;
    this.tokens.set(socket, token);
    socket.on('close', () => this.tokens.delete(socket));
  }

  async send(push: Push): ReturnType<PushSender['send']> {
    this.onPush?.(push);
    this.sent.unshift(push);
    this.sent.splice(PUSHES_KEPT);
    for (const [socket, token] of this.tokens)
      if (token === push.to) socket.send(JSON.stringify({ type: 'push', push }));
    return 'sent';
  }
}
