import { parentPort } from 'node:worker_threads';
import { describeFace } from './describe-face';
import { loadHuman } from './human';

const models = await loadHuman();

// A failure ends this thread. The parent hears of it, and starts another for the next photo.
parentPort?.on('message', async (pixels: Uint8Array) => parentPort?.postMessage(await describeFace(models, pixels)));
