import fc from 'fast-check';

import { withUprightFigures } from '../../App/Models/Bidi';

const marked = (text: string, mirrored = true) =>
  withUprightFigures(text, mirrored).replaceAll('\u2066', '<').replaceAll('\u2069', '>').replaceAll('\u200f', '!');

test.each([
  '-5.2 °C',
  '−1.5e-7 m/s²',
  '2.5 ± 0.1 N·s',
  '-471\u00a0±\u00a024\u00a0N/s',
  'y = 2·e^(−(x − 1)²/(2·3²)) + 4',
  '0:03.4',
  'y = -2·x + 1',
  'derivative(pH, V)',
  'https://kymo.school.example:8443/join',
  'teacher@school.example',
  "Squeezing air: Boyle's law",
])('%s stays in one piece within Arabic', figure => {
  expect(marked(`عند ${figure}.`)).toBe(`عند <${figure}>.`);
});

test('brackets stay outside a unit, and a Hebrew prefix keeps its hyphen', () => {
  expect(marked('חום (°C)')).toBe('חום (<°C>)');
  expect(marked('מ-5')).toBe('מ-<5>');
  expect(marked('מ--5')).toBe('מ-<-5>');
});

test('a date and its time stay in reading order', () => {
  expect(marked('7 בינו׳ 2027, 19:48')).toBe('<7> בינו׳ <2027>, <19:48>');
});

test('a sentence that opens with a Latin word runs from the right only in a mirrored layout', () => {
  expect(marked('Kymo שומר')).toBe('!<Kymo> שומר');
  expect(marked('Options for חום', false)).toBe('Options for חום');
});

test('nothing but the marks is added', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'אب -−5.°C()x') });
  fc.assert(fc.property(texts, text => marked(text).replace(/[<>!]/g, '') === text));
});
