import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

/** The domain is TypeScript source. The others are hundreds of small files, which would slow each start. */
const BUNDLED = ['@erp/domain', 'jose', 'kysely', 'uuid', 'zod'];

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: {
    main: 'main.ts',
    'face-worker': 'adapters/faces/face-worker.ts',
    'sheet-worker': 'adapters/spreadsheets/sheet-worker.ts',
  },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  // The rest load from node_modules, with their data files.
  external: Object.keys(manifest.dependencies).filter((name) => !BUNDLED.includes(name)),
});
