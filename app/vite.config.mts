import { defineConfig, mergeConfig } from 'vite';
import { reactNativeWeb } from './web/react-native-web.mts';

export default defineConfig(
  mergeConfig(reactNativeWeb({ isDev: false }), {
    root: `${import.meta.dirname}/web`,
    logLevel: 'warn',
    build: { outDir: '../dist', emptyOutDir: true, sourcemap: 'hidden', chunkSizeWarningLimit: 1200 },
  }),
);
