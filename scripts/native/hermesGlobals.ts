import { transformSync } from 'esbuild';
import { Linter } from 'eslint';

// What React Native, Hermes and Kymo's polyfills add to the language.
// prettier-ignore
const PROVIDED = [
  'AbortController', 'Blob', 'FileReader', 'FormData', 'Intl', 'TextDecoder', 'TextEncoder', 'WebSocket', '__DEV__',
  'atob', 'btoa', 'cancelAnimationFrame', 'clearInterval', 'clearTimeout', 'console', 'fetch', 'performance',
  'queueMicrotask', 'requestAnimationFrame', 'require', 'setInterval', 'setTimeout',
];

export const ABSENT_GLOBALS = ['Atomics', 'FinalizationRegistry', 'Iterator', 'SharedArrayBuffer', 'WebAssembly'];
export const ABSENT_INTL = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
];

const MISSING = [
  ...ABSENT_INTL.map(property => ({ object: 'Intl', property })),
  ...['formatToParts', 'groupBy', 'throwIfAborted', 'toSorted', 'withResolvers'].map(property => ({ property })),
];

const CONFIG: Linter.Config = {
  languageOptions: { globals: Object.fromEntries(PROVIDED.map(name => [name, 'readonly'])) },
  rules: {
    'no-undef': ['error', { typeof: true }],
    'no-restricted-globals': ['error', ...ABSENT_GLOBALS],
    'no-restricted-properties': ['error', ...MISSING],
  },
};

/** What a source file uses that a phone does not have. URL is among those, as React Native's is only partial. */
export function missingOnPhones(source: string, loader: 'ts' | 'tsx'): string[] {
  const { code } = transformSync(source, { loader, jsx: 'automatic' });
  return [...new Set(new Linter().verify(code, CONFIG).map(problem => problem.message))];
}
