import type { Logger } from 'pino';
import type { Monitor } from '../src/monitor';

const SLOW_MS = 1000;

/** Libraries quote the value that they choked on. Those, addresses, and anything like a code or token are masked. */
const masked = (message: string) => message.replace(/"[^]*"|'[^]*'|\S+@\S+|\b\d{6,}\b|[\w.-]{32,}/g, '…');

export const logMonitor = (log: Logger): Required<Monitor> => ({
  report(error, where) {
    const {
      name,
      message,
      code,
      stack = '',
    } = (error instanceof Error ? error : new Error('Something other than an error was thrown')) as Error & {
      code?: string;
    };
    log.error({ ...where, error: name, code, stack: stack.match(/(?<=^ {4}at ).*/gm) }, masked(message));
  },
  trace(where, { startedAt, status }) {
    const ms = Date.now() - startedAt;
    log[ms >= SLOW_MS ? 'warn' : 'debug']({ ...where, status, ms }, 'answered');
  },
});
