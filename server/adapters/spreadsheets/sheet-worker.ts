import { serialize } from 'node:v8';
import { parentPort, workerData } from 'node:worker_threads';
import { sheetFiles } from './sheet-files';
import type { Task } from './sheet-thread';

const task = workerData as Task;

const result = await ('read' in task ? sheetFiles.read(...task.read) : sheetFiles.write(task.write));

// As bytes, so that the rows are built again only after this thread has given its memory back.
parentPort?.postMessage(serialize(result));
