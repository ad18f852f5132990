import { once } from 'node:events';
import { deserialize, setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { Worker } from 'node:worker_threads';
import { MINUTE } from '@erp/domain/core/dates';
import type { SheetReading, Spreadsheets } from '../../src/ports';
import { sheetFiles } from './sheet-files';

export type Task = Parameters<Spreadsheets['read']>;

const LONGEST_TASK = 2 * MINUTE;
const resourceLimits = { maxOldGenerationSizeMb: 640, maxYoungGenerationSizeMb: 4 };

/** An earlier file's rows would otherwise lie in this heap while the thread fills its own. */
function collectGarbage() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
}

/** Reads one file at a time, each in a thread of its own, whose memory goes back when it ends. */
export function sheetThread(script: URL): Spreadsheets {
  let queue: Promise<unknown> = Promise.resolve();

  async function run([bytes, ...how]: Task): Promise<Uint8Array> {
    collectGarbage();
    // Handed over, since cloning would copy them twice.
    const copy = new Uint8Array(bytes);
    const worker = new Worker(script, {
      workerData: [copy, ...how],
      transferList: [copy.buffer],
      execArgv: [],
      env: {},
      resourceLimits,
    });
    try {
      return (await once(worker, 'message', { signal: AbortSignal.timeout(LONGEST_TASK) }))[0];
    } finally {
      await worker.terminate();
    }
  }

  function inTurn(task: Task) {
    const turn = queue.then(() => run(task)).then(deserialize);
    queue = turn.then(
      () => {},
      () => {},
    );
    return turn as Promise<SheetReading>;
  }

  return {
    read: (...task) =>
      inTurn(task).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.code === 'ABORT_ERR') return { problem: 'tooLarge' };
        throw error;
      }),
    create: sheetFiles.create,
  };
}
