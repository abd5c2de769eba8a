import { fileURLToPath } from 'node:url';
import { defineConfig, mergeConfig } from 'vite';

import shipped from '../../vite.config.mjs';

export default defineConfig(environment =>
  mergeConfig(shipped(environment), {
    resolve: { alias: [{ find: /^\/main\.ts$/, replacement: fileURLToPath(new URL('main.tsx', import.meta.url)) }] },
    cacheDir: '../node_modules/.vite-demo',
    build: { outDir: '../dist/demo' },
  }),
);
