import { humanFaces } from '../../adapters/faces/human-faces';

/** The production matcher, run from its source. */
export const realFaces = (report: (error: unknown) => void = console.error) =>
  humanFaces(new URL('face-worker.js', import.meta.url), report);
