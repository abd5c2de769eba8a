import { defineConfig, type Rolldown } from 'vite';

import { compileHints } from './web/bundling/compileHints.mjs';
import { iconsInUse } from './web/bundling/icons.mjs';
import { fileNames, installable } from './web/bundling/installable.mjs';
import { withoutPhoneOnlyCode, worklets } from './web/bundling/nativeSources.mjs';

const PLAIN_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [...PLAIN_EXTENSIONS.map(extension => `.web${extension}`), ...PLAIN_EXTENSIONS, '.json'];

// React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

// What Home needs comes as several scripts, which a browser compiles side by side.
const codeSplitting: Rolldown.CodeSplittingOptions = {
  groups: Object.entries({
    react: /node_modules\/react-dom\/|web\/mount/,
    views: /node_modules\/react-native-web\/|App\/Theme/,
    // Home needs next to none of the gestures, and a group would take them all.
    libraries: /node_modules\/(?!react-native-gesture-handler)/,
    parts: /App\/\w+\//,
  }).map(([name, test]) => ({ name, test, tags: ['$initial'] })),
};

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: String(mode === 'development') };
  return {
    root: 'web',
    define,
    plugins: [withoutPhoneOnlyCode(), worklets(), iconsInUse(), compileHints(), installable()],
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    server: { host: '127.0.0.1' },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
        plugins: [withoutPhoneOnlyCode()],
        external: ['react-native/Libraries/Image/AssetRegistry'],
      },
    },
    build: {
      outDir: '../dist/web',
      emptyOutDir: true,
      // The page's security policy allows no script from a data: address.
      assetsInlineLimit: 0,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 2000,
      rolldownOptions: {
        moduleTypes,
        output: { ...fileNames, codeSplitting },
        checks: { moduleLevelDirective: false },
      },
    },
  };
});
