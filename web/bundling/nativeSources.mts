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

/** What libraries do for phones alone, and the code that takes its place. */
const PHONE_ONLY = [
  // The drop-down alert's stock pictures, which Kymo's toast does not draw.
  { file: /react-native-dropdownalert\/DropdownAlert/, code: /require\('\.\/assets\/\w+\.png'\)/g, instead: '0' },
  // The dialog library listens for Android's Back key everywhere, which react-native-web logs as an error.
  { file: /react-native-web\/.*\/BackHandler\//, code: /console\.error\(.*\);/, instead: '' },
];

export function withoutPhoneOnlyCode(): Plugin {
  return {
    name: 'kymo:phone-only',
    enforce: 'pre',
    transform: {
      filter: { id: PHONE_ONLY.map(({ file }) => file) },
      handler(source, id) {
        const part = PHONE_ONLY.find(({ file }) => file.test(id));
        return part && { code: source.replace(part.code, part.instead), map: null };
      },
    },
  };
}
