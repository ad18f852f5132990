import cluster from 'node:cluster';
import type { Logger } from 'pino';

const RESTART_MS = 1000;
/** Unless a threshold is set, glibc raises its own as large buffers are freed, and from then on keeps their memory. */
export const ALLOCATOR = { MALLOC_TRIM_THRESHOLD_: 2 * 1024 * 1024 };

/** Keeps this many server processes running, and gives their address once all are listening. */
export async function supervise(count: number, log: Logger): Promise<string> {
  let phase: 'starting' | 'running' | 'stopping' = 'starting';

  const start = () =>
    new Promise<string>((resolve, reject) => {
      const worker = cluster.fork({ ...ALLOCATOR, ...process.env });
      worker.once('message', ({ address, problem }: { address: string; problem?: string }) =>
        problem ? reject(problem) : resolve(address),
      );
      worker.once('exit', (code, signal) => {
        if (phase === 'starting') reject(`A server process ended while starting (${signal ?? code}).`);
        if (phase !== 'running') return;
        log.error({ code, signal }, 'A server process ended and is being replaced');
        setTimeout(() => phase === 'running' && start().catch((problem: string) => log.error(problem)), RESTART_MS);
      });
    });

  function stop() {
    phase = 'stopping';
    for (const worker of Object.values(cluster.workers ?? {})) worker?.process.kill();
  }
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, stop);

  // All get to finish starting first, so that one failure is reported once and not by each in its own way.
  const starts = Array.from({ length: count }, start);
  if ((await Promise.allSettled(starts)).some(({ status }) => status === 'rejected')) stop();
  if (phase === 'starting') phase = 'running';
  const [address = ''] = await Promise.all(starts);
  return address;
}
