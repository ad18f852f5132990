import { defineConfig, mergeConfig } from 'vite';
import { reactNativeWeb } from '../web/react-native-web.mts';

export default defineConfig(
  mergeConfig(reactNativeWeb({ isDev: true }), {
    root: import.meta.dirname,
    publicDir: '../web/public',
    logLevel: 'warn',
  }),
);
