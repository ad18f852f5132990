import type { Language } from '@erp/domain/core/text';

/** A write resolves only once the value would survive the app being killed. */
export interface Store {
  get(key: string): Promise<string | undefined>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
  clear(): Promise<void>;
}

/** The part of a device that the data layer needs. It has no React in it, so simulations run it in plain Node. */
export interface ClientDevice {
  /** Shown to the administrator among a person's signed-in devices. */
  name: string;
  language: Language;
  /** The web app talks to the server that served it. On a phone the address is entered at sign-in. */
  server: { fixedAddress: string } | { suggestedAddress: string; allowsPlainHttp: boolean };
  /** Three stores, so that erasing cached reads can never touch unsent work. */
  storage: { settings: Store; cache: Store; outbox: Store };
  /** Holds the refresh token. A browser has none, and the token stays in an HttpOnly cookie. */
  secrets?: Pick<Store, 'get' | 'set' | 'remove'>;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  openSocket(url: string): WebSocket;
  newId(): string;
  /** Runs work while no other tab of the app runs work of that name. */
  exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** In a browser, resolves once the app's own files are stored for starting offline. */
  installed?: Promise<unknown>;
  /** Between a browser's tabs. */
  tabs?: { tell(topic: string): void; listen(listener: (topic: string) => void): () => void };
  /** The network may be back, or the app has come to the front. */
  onWake(listener: () => void): () => void;
}

export async function readJson<Value>(store: Pick<Store, 'get'>, key: string): Promise<Value | undefined> {
  const text = await store.get(key);
  return text === undefined ? undefined : (JSON.parse(text) as Value);
}

/** `exclusively` for a device that runs one copy of the app. */
export function inTurns(): ClientDevice['exclusively'] {
  const queues = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const turn = (queues.get(name) ?? Promise.resolve()).then(work, work);
    queues.set(
      name,
      turn.catch(() => {}),
    );
    return turn;
  };
}
