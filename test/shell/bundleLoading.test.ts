import { loadingFaults } from '../../scripts/native/loading';

const BUNDLE = `
var factories = {}, __d = (factory, id) => (factories[id] = factory), __r = id => factories[id]();
__d(() => nativeModuleProxy, 0, []);
__d(() => __r(0), 1, [0]);
__d(() => document.title, 2, []);
__d(() => new Intl.Segmenter(), 3, []);
__d(() => new TextEncoder(), 4, []);
__r(1);`;

test('the native check finds a library that cannot load on a phone, and skips what needs a device', () => {
  const sources = ['node_modules/react-native/index.js', 'screen.js', 'dom.js', 'words.js', 'bytes.js'];
  expect(loadingFaults(BUNDLE, sources)).toEqual([
    'dom.js does not load: ReferenceError: document is not defined',
    'words.js does not load: TypeError: Intl.Segmenter is not a constructor',
  ]);
});
