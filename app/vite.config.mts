import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build, defineConfig, mergeConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { chunks } from './web/chunks.mts';
import { reactNativeWeb } from './web/react-native-web.mts';

const outDir = join(import.meta.dirname, 'dist');

/** The server sends these as they are, so it spends nothing on compressing. */
const precompress: Plugin = {
  name: 'precompress',
  writeBundle() {
    const paths = readdirSync(join(outDir, 'assets'))
      .filter((file) => /\.(js|css|wasm)$/.test(file))
      .map((file) => join(outDir, 'assets', file));
    for (const path of paths) writeFileSync(`${path}.gz`, gzipSync(readFileSync(path), { level: 9 }));
  },
};

/** A script of its own, since the generated service worker can only import classic scripts. */
const pushWorker: Plugin = {
  name: 'push worker',
  async writeBundle() {
    const lib = {
      entry: join(import.meta.dirname, 'web/push-worker.ts'),
      name: 'push',
      fileName: () => 'push-worker.js',
    };
    await build({
      configFile: false,
      logLevel: 'warn',
      build: { outDir, emptyOutDir: false, lib: { ...lib, formats: ['iife'] } },
    });
  },
};

/** Keeps the whole app on the device. A new version takes over once the old one's tabs are closed. */
const serviceWorker = VitePWA({
  injectRegister: 'script-defer',
  manifest: {
    name: 'Erp System',
    short_name: 'Erp System',
    lang: 'vi',
    theme_color: '#F2F3F7',
    background_color: '#F2F3F7',
    icons: [{ src: '/icon-512.png', sizes: '512x512', type: 'image/png' }],
  },
  workbox: {
    globPatterns: ['**/*.{js,css,html,svg,woff2,wasm}'],
    navigateFallbackDenylist: [/^\/(health|openapi\.json)/],
    importScripts: ['push-worker.js'],
    clientsClaim: true,
    sourcemap: false,
  },
});

export default defineConfig(
  mergeConfig(reactNativeWeb({ isDev: false }), {
    root: join(import.meta.dirname, 'web'),
    logLevel: 'warn',
    plugins: [pushWorker, serviceWorker, precompress],
    build: {
      outDir,
      emptyOutDir: true,
      sourcemap: 'hidden',
      assetsInlineLimit: 0,
      rolldownOptions: { output: chunks },
    },
  }),
);
