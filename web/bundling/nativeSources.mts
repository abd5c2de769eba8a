import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Without Babel's worklets plugin, animated styles freeze in a production build. */
export function worklets(): Plugin {
  return {
    name: 'kymo:worklets',
    transform: {
      filter: { id: /\/App\/.*\.tsx?$/, code: /react-native-(reanimated|gesture-handler)|['"]worklet['"]/ },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }]],
        });
        return { code: result?.code ?? source, map: null };
      },
    },
  };
}

/** The drop-down alert `require()`s its stock pictures, which Kymo's toast does not draw. */
export function withoutAlertPictures(): Plugin {
  return {
    name: 'kymo:alert-pictures',
    enforce: 'pre',
    transform: {
      filter: { id: /react-native-dropdownalert\/DropdownAlert/ },
      handler: source => ({ code: source.replace(/require\('\.\/assets\/\w+\.png'\)/g, '0'), map: null }),
    },
  };
}

/** The dialog and menu libraries listen for Android's Back key everywhere, which react-native-web logs as an error. */
export function quietBackHandler(): Plugin {
  return {
    name: 'kymo:back-handler',
    transform: {
      filter: { id: /react-native-web\/.*\/BackHandler\// },
      handler: source => ({ code: source.replace(/console\.error\(.*\);/, ''), map: null }),
    },
  };
}
