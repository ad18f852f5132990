import type { OperationName } from '@erp/domain/contract';
import { msg, type Language } from '@erp/domain/core/text';
import { isPassingFault, SERVER_TIME_HEADER, type Failure } from '@erp/domain/core/wire';
import { createStore } from 'zustand/vanilla';
import type { ClientDevice } from './client-device';

const TIMEOUT_MS = 20_000;
/** For files, and for commands that nothing will send again by itself. */
export const PATIENT_TIMEOUT_MS = 180_000;
/** A smaller difference is the journey's. Following it could swap the times of two moves made in a row. */
const CLOCK_TOLERANCE_MS = 3000;

const unreachable = msg(
  'Không kết nối được máy chủ. Hãy kiểm tra mạng rồi thử lại.',
  'Can’t reach the server. Check your connection and try again.',
);

/** A request that was not answered with 200. Status 0 means that no answer of ours arrived. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly failure: Failure,
  ) {
    super(failure.message);
  }

  get isPassing(): boolean {
    return this.status === 0 || isPassingFault(this.status);
  }
}

export const isPassing = (error: unknown): boolean => error instanceof ApiError && error.isPassing;

export interface Sending {
  token?: string;
  upload?: { contentType: string; bytes: Uint8Array<ArrayBuffer> };
  timeoutMs?: number;
  /** Has a file answered as an `ArrivingFile`. The time limit is then for each pause in it. */
  inPieces?: boolean;
}

/** A file that may be larger than the app's memory. */
export interface ArrivingFile {
  name: string;
  contentType: string;
  /** Resolves once all of it has been written. */
  pourInto(write: (piece: Uint8Array<ArrayBuffer>) => void): Promise<void>;
}

/** Posts to the server, and learns from each try whether it can be reached and what time it has. */
export class Transport {
  readonly state = createStore(() => ({ isOnline: true }));
  /** What to add to the device's clock to get the server's. */
  clockError = 0;
  onAnswered?: (name: OperationName, sentAt: number) => void;

  constructor(
    private readonly device: ClientDevice,
    private readonly preferences: () => { serverAddress: string; language: Language },
  ) {}

  setOnline(isOnline: boolean): void {
    if (this.state.getState().isOnline !== isOnline) this.state.setState({ isOnline });
  }

  async post(
    name: OperationName,
    input: object,
    { token, upload, timeoutMs = TIMEOUT_MS, inPieces }: Sending = {},
  ): Promise<unknown> {
    const { serverAddress, language } = this.preferences();
    const query = Object.entries(upload ? input : {}).map(
      ([key, value]) => `${key}=${encodeURIComponent(String(value))}`,
    );
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    const sentAt = Date.now();
    const lost = () => new ApiError(0, { code: 'unreachable', message: unreachable[language] });
    try {
      const response = await this.device.fetch(`${serverAddress}/${name}${upload ? `?${query.join('&')}` : ''}`, {
        method: 'POST',
        headers: {
          'content-type': upload?.contentType ?? 'application/json',
          'accept-language': language,
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: upload?.bytes ?? JSON.stringify(input),
        signal: abort.signal,
      });
      this.readClock(response, sentAt);
      const body = await bodyOf(response, async () =>
        inPieces
          ? { pourInto: pouring(response, abort, timeoutMs, lost) }
          : { bytes: new Uint8Array(await response.arrayBuffer()) },
      );
      this.setOnline(true);
      this.onAnswered?.(name, sentAt);
      if (!response.ok) throw new ApiError(response.status, body as Failure);
      return body;
    } catch (error) {
      if (error instanceof ApiError) throw error;
      this.setOnline(false);
      throw lost();
    } finally {
      clearTimeout(timer);
    }
  }

  private readClock(response: Response, sentAt: number) {
    const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
    if (!serverTime) throw new Error('Something other than the server answered');
    const byOurClock = serverTime - this.clockError;
    const fits = byOurClock > sentAt - CLOCK_TOLERANCE_MS && byOurClock < Date.now() + CLOCK_TOLERANCE_MS;
    if (!fits) this.clockError = serverTime - sentAt;
  }
}

const pouring =
  ({ body }: Response, abort: AbortController, longestPauseMs: number, lost: () => Error): ArrivingFile['pourInto'] =>
  async (write) => {
    const reader = body?.getReader();
    for (;;) {
      const timer = setTimeout(() => abort.abort(), longestPauseMs);
      const piece = await reader?.read().catch(() => undefined);
      clearTimeout(timer);
      if (!piece || abort.signal.aborted) throw lost();
      if (piece.done) return;
      try {
        write(piece.value);
      } catch (error) {
        abort.abort();
        throw error;
      }
    }
  };

async function bodyOf(response: Response, contentOfFile: () => Promise<object>): Promise<unknown> {
  const fileName = /filename\*=UTF-8''(.+)/.exec(response.headers.get('content-disposition') ?? '')?.[1];
  if (!fileName || !response.ok) return response.json();
  return {
    name: decodeURIComponent(fileName),
    contentType: response.headers.get('content-type'),
    ...(await contentOfFile()),
  };
}
