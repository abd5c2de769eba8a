import { missingOnPhones } from '../../scripts/native/hermesGlobals';

test.each(['document.title', 'crypto.randomUUID()', 'structuredClone(1)', 'new Intl.Segmenter()', 'Buffer.from("")'])(
  'the native check refuses %s',
  use => expect(missingOnPhones(`export const value = ${use};`, 'ts')).toHaveLength(1),
);

test('the native check allows types and what phones have', () => {
  expect(missingOnPhones('export const wait = (node: HTMLElement) => setTimeout(() => node, 1);', 'ts')).toEqual([]);
});
