import type { Plugin, Rolldown } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

import { APP_NAME } from '../../App/Config/Identity.js';
import { palette } from '../../App/Theme/Palette.js';
import { appSections } from '../../contracts/screenPaths.js';
import { ON_DEMAND } from '../onDemand.js';

const LARGEST_FILE_BYTES = 10 * 2 ** 20;

export const fileNames: Rolldown.OutputOptions = {
  // A language keeps its address across versions, so the kept copy still serves if an update starts offline.
  chunkFileNames: ({ facadeModuleId }) =>
    /Localization\/.*\.json$/.test(facadeModuleId ?? '') ? `${ON_DEMAND}/[name].js` : 'assets/[name]-[hash].js',
  assetFileNames: ({ names }) =>
    `assets/${/^NotoSans(JP|KR|SC|TC)_/.test(names[0] ?? '') ? `${ON_DEMAND}/` : ''}[name]-[hash][extname]`,
};

/** The manifest and service worker. A new version waits until every tab is closed, so it never reloads a run. */
export function installable(): Plugin[] {
  return VitePWA({
    injectRegister: false,
    manifest: {
      name: APP_NAME,
      short_name: APP_NAME,
      theme_color: palette.accent,
      background_color: palette.page,
      icons: [192, 512].map(side => ({ src: `/icon-${side}.png`, sizes: `${side}x${side}`, type: 'image/png' })),
    },
    workbox: {
      clientsClaim: true,
      globPatterns: ['**/*.{html,js,css,wasm,ttf,svg}'],
      globIgnores: [`**/${ON_DEMAND}/**`],
      maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
      navigateFallbackAllowlist: [new RegExp(`^/(${appSections().join('|')})?([/?]|$)`)],
      runtimeCaching: [
        {
          urlPattern: new RegExp(`/assets/${ON_DEMAND}/`),
          handler: 'CacheFirst',
          options: { cacheName: ON_DEMAND, matchOptions: { ignoreVary: true } },
        },
        {
          urlPattern: new RegExp(`/${ON_DEMAND}/`),
          handler: 'NetworkFirst',
          options: { cacheName: ON_DEMAND, networkTimeoutSeconds: 2, matchOptions: { ignoreVary: true } },
        },
      ],
    },
  });
}
