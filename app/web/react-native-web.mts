import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { Plugin, UserConfig } from 'vite';

const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const ANIMATION_LIBRARIES = /react-native-(reanimated|worklets|gesture-handler|wagmi-charts|redash)/;

/** Reanimated finds what an animation depends on through this Babel plugin, on the web too. */
const worklets = (): Plugin => ({
  name: 'worklets',
  transform: {
    filter: { id: /\.[jt]sx?$/, code: [ANIMATION_LIBRARIES, /['"]worklet['"]/] },
    async handler(code, id) {
      if (id.includes('node_modules') && (!ANIMATION_LIBRARIES.test(id) || id.includes('/.vite/'))) return;
      const result = await transformAsync(code, {
        filename: id,
        cwd: import.meta.dirname,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
});

/** What Vite needs to run React Native code in a browser. The build and the dev server share it. */
export function reactNativeWeb({ isDev }: { isDev: boolean }): UserConfig {
  const define = { __DEV__: String(isDev), global: 'globalThis', 'process.env.JEST_WORKER_ID': 'undefined' };
  return {
    plugins: [worklets(), react()],
    define,
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    build: { rolldownOptions: { moduleTypes: { '.js': 'jsx' } } },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        moduleTypes: { '.js': 'jsx' },
        plugins: [worklets()],
      },
    },
  };
}
