import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { MINUTE } from '@erp/domain/core/dates';
import type { FaceMatcher } from '../../src/ports';
import type { Vector } from './vectors';

const SIDE = 640;
const ONE_PHOTO_TIMEOUT = MINUTE;
/** Nobody stands at the gate for longer. The punch goes to review instead. */
const LONGEST_WAIT = 2 * MINUTE;
/** Punches come at the change of shift, and the models' memory is given back in between. */
const IDLE_LIFETIME = 30 * MINUTE;

async function pixelsOf(photo: Uint8Array): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  return sharp(photo)
    .autoOrient()
    .resize(SIDE, SIDE, { fit: 'contain' })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer();
}

/** Describes photos one at a time in a worker thread, which starts on first use. */
export function faceThread(script: URL, report: (error: unknown) => void): FaceMatcher['describe'] {
  let worker: Worker | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  function stop() {
    void worker?.terminate();
    worker = undefined;
  }

  async function describe(photo: Uint8Array, giveUpAt: number) {
    if (Date.now() > giveUpAt) throw new Error('Too many faces are waiting to be matched');
    const pixels = await pixelsOf(photo);
    clearTimeout(idleTimer);
    const thread = (worker ??= new Worker(script, { execArgv: [] }).on('error', stop));
    try {
      thread.postMessage(pixels);
      const [template] = (await once(thread, 'message', { signal: AbortSignal.timeout(ONE_PHOTO_TIMEOUT) })) as [
        Vector | undefined,
      ];
      return template;
    } catch (error) {
      stop();
      throw error;
    } finally {
      thread.unref();
      idleTimer = setTimeout(stop, IDLE_LIFETIME).unref();
    }
  }

  return (photo) => {
    const giveUpAt = Date.now() + LONGEST_WAIT;
    const turn = queue.then(() => describe(photo, giveUpAt));
    queue = turn.catch(report);
    return turn;
  };
}
