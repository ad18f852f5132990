import type { QueryName } from '@erp/domain/contract';
import type { ClientFrame, ServerFrame, SubscriptionId } from '@erp/domain/core/wire';
import { Backoff } from './backoff';
import type { ClientDevice } from './client-device';
import type { Session } from './session';
import { ApiError } from './transport';

interface Subscription {
  name: QueryName;
  input: unknown;
  onData(data: unknown): void;
  onRefused?(error: ApiError): void;
}

const TOKEN_REFUSED = 4401;

/** One WebSocket for all live queries. After a break it subscribes again, and the server answers with what is current. */
export class Live {
  private readonly subscriptions = new Map<SubscriptionId, Subscription>();
  private readonly backoff = new Backoff();
  private socket?: WebSocket;
  private isReady = false;
  private nextId = 1;
  private attempt = 0;
  private refusedToken?: string;

  constructor(
    private readonly device: ClientDevice,
    private readonly session: Session,
    /** Called when the socket is lost, which by itself does not say whether the server is. */
    private readonly onLost: () => void,
  ) {}

  subscribe(subscription: Subscription): () => void {
    const id = this.nextId++;
    this.subscriptions.set(id, subscription);
    this.send({ type: 'subscribe', id, name: subscription.name, input: subscription.input });
    return () => {
      this.subscriptions.delete(id);
      this.send({ type: 'unsubscribe', id });
    };
  }

  /** Replaces the socket, since one that slept through a change of network can look open and be dead. */
  connect(): void {
    this.disconnect();
    void this.open();
  }

  disconnect(): void {
    this.attempt += 1;
    this.backoff.reset();
    this.isReady = false;
    this.socket?.close();
  }

  private send(frame: ClientFrame) {
    if (this.isReady) this.socket?.send(JSON.stringify(frame));
  }

  private async open() {
    if (!this.session.me) return;
    const attempt = ++this.attempt;
    const isCurrent = () => attempt === this.attempt;
    const tryAgain = () => this.backoff.retry(() => void this.open());

    const token = await this.session.tokenOf(this.session.me.email, this.refusedToken).catch(() => undefined);
    if (!isCurrent()) return;
    if (!token) return tryAgain();

    const { serverAddress, language } = this.session.state.getState();
    const socket = (this.socket = this.device.openSocket(`${serverAddress.replace(/^http/, 'ws')}/live`));
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token, language } satisfies ClientFrame));
    socket.onmessage = ({ data }) => isCurrent() && this.receive(JSON.parse(String(data)) as ServerFrame);
    // A close always follows an error.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      if (!isCurrent()) return;
      this.isReady = false;
      if (code === TOKEN_REFUSED) this.refusedToken = token;
      else this.onLost();
      tryAgain();
    };
  }

  private receive(frame: ServerFrame) {
    if (frame.type === 'ready') {
      this.isReady = true;
      this.backoff.reset();
      this.session.transport.setOnline(true);
      for (const [id, { name, input }] of this.subscriptions) this.send({ type: 'subscribe', id, name, input });
    } else if (frame.type === 'data') {
      this.subscriptions.get(frame.id)?.onData(frame.data);
    } else if (frame.id !== undefined) {
      const error = new ApiError(frame.status, frame);
      if (!error.isPassing) this.subscriptions.get(frame.id)?.onRefused?.(error);
    }
  }
}
