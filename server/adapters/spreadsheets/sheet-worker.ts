import { serialize } from 'node:v8';
import { parentPort, workerData } from 'node:worker_threads';
import { sheetFiles } from './sheet-files';
import type { Task } from './sheet-thread';

const result = await sheetFiles.read(...(workerData as Task));

// As bytes, so that the rows are built again only after this thread has given its memory back.
const bytes = serialize(result);
parentPort?.postMessage(bytes, [bytes.buffer]);
