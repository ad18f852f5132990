import { register } from 'tsx/esm/api';

// A worker thread does not inherit the loader that runs TypeScript.
register();
await import('../../adapters/faces/face-worker.ts');
