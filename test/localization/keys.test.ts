import { PLURAL_ENDING, appSource, stringsIn } from './strings';

const keys = new Set([...stringsIn('App/Localization', 'en').keys()].map(key => key.replace(PLURAL_ENDING, '')));
const blocks = [...new Set([...keys].map(key => key.split('.')[0]))].join('|');
const source = appSource();

const captures = (pattern: RegExp) => [...source.matchAll(pattern)].map(match => match[1]);
const written = new Set([
  ...captures(new RegExp(`(?:['"]|\\[\\[)((?:${blocks})(?:\\.\\w+)+)(?:['"]|\\]\\])`, 'g')),
  ...captures(/\b(?:t|Fault)\(\s*'([\w.]+)'/g),
]);
const prefixes = [...captures(new RegExp(`\`((?:${blocks})\\.[\\w.]*)\\$\\{`, 'g')), 'iosPermissions.'];

test('every key that the code uses has an English string', () => {
  expect([...written].filter(key => !keys.has(key))).toEqual([]);
  expect(prefixes.filter(prefix => ![...keys].some(key => key.startsWith(prefix)))).toEqual([]);
});

test('every English string is used', () => {
  expect([...keys].filter(key => !written.has(key) && !prefixes.some(prefix => key.startsWith(prefix)))).toEqual([]);
});
