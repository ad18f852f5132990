import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { main: 'main.ts', 'face-worker': 'adapters/faces/face-worker.ts' },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  // The domain is TypeScript source, so it is bundled. Libraries load from node_modules, with their data files.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@erp/domain'),
});
