import type { FaceMatcher } from '../../src/ports';
import { faceThread } from './face-thread';
import { MOST_COLLEAGUES, score } from './scoring';

/** `workerScript` is `face-worker.ts`, in a form that Node can run. */
export const humanFaces = (workerScript: URL, report: (error: unknown) => void): FaceMatcher => ({
  colleaguesWanted: MOST_COLLEAGUES,
  describe: faceThread(workerScript, report),
  score,
});
