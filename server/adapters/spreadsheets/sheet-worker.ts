import { parentPort, workerData } from 'node:worker_threads';
import { sheetFiles } from './sheet-files';
import type { Task } from './sheet-thread';

const task = workerData as Task;

parentPort?.postMessage(await ('read' in task ? sheetFiles.read(...task.read) : sheetFiles.write(task.write)));
