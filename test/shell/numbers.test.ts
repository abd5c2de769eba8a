import fc from 'fast-check';

import { decimalMarkFor, languageOfDevice } from '../../App/Models/Language';
import { numberText } from '../../App/Signal/NumberText';
import { CONVERTIBLE_QUANTITIES, conversionBetween, convert, shownUnit, unitsOf } from '../../App/Signal/Units';

const point = numberText('.');
const comma = numberText(',');

test.each([
  [2.13809, {}, '2,138'],
  [101325.4, {}, '101325'],
  [-2.5, {}, '−2,5'],
  [-0.000012346, {}, '−1,235e−5'],
  [6.02214e23, {}, '6,022e23'],
  [-0.001, { decimals: 2 }, '0,00'],
  [5, { decimals: 1 }, '5,0'],
  [NaN, {}, '—'],
  [null, {}, '—'],
])('%p with %j is written %s', (value, style, text) => {
  expect(comma.format(value, style)).toBe(text);
});

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' −2 ', -2],
  ['-2e−1', -0.2],
  [',5', 0.5],
  ['3E2', 300],
  ['٣٫٥', 3.5],
  ['－１．５', -1.5],
  ['', null],
  ['1,234.5', 1234.5],
  ['-1.234,5', -1234.5],
  ['1,000,000', 1e6],
  ['1.000.000', 1e6],
  ['1,00,000', 1e5],
  ['1 000', 1000],
  ['2 500 000,5', 2500000.5],
  ['101\u202f325', 101325],
  ["1'234.5", 1234.5],
  ['1’234', 1234],
  ['١٬٢٣٤', 1234],
  ['0,125', 0.125],
  ['0.125', 0.125],
  ['9.8070', 9.807],
  ['1234,567', 1234.567],
  ['6,022e23', 6.022e23],
  ['1.23.456', null],
  ['1,23.456', null],
  ['1,000,5', null],
  ['100 200 300', null],
  ['100\t200', null],
  ['100\n200', null],
  ['1 2', null],
  ['10²', null],
  ['0x10', null],
  ['1e999', null],
])('%p is read as %p, whatever the decimal mark', (text, value) => {
  expect([point.parse(text), comma.parse(text)]).toEqual([value, value]);
});

test.each([
  ['1,000', point, comma, 1, { whole: '1000', decimal: '1.000' }],
  ['－１２，５００', point, comma, -12.5, { whole: '-12500', decimal: '-12.500' }],
  ['9.807', comma, point, 9.807, { whole: '9807', decimal: '9.8070' }],
])('%s is a decimal only with its own mark, and thousands in a count', (text, foreign, own, value, advice) => {
  expect([foreign.parse(text), own.parse(text)]).toEqual([null, value]);
  expect(foreign.doubtAbout(text)).toMatchObject({ key: 'common.twoReadings', values: advice });
  expect(foreign.parse(advice.decimal)).toBe(value);
  for (const numbers of [foreign, own]) expect(numbers.parse(text, true)).toBe(Number(advice.whole));
});

test.each([
  [point, comma],
  [comma, point],
])('a written number reads back as itself, and with the other mark as itself or as a question (%#)', (own, other) => {
  const thousandths = fc.integer({ min: -2e6, max: 2e6 }).map(count => count / 1000);
  fc.assert(
    fc.property(fc.oneof(fc.double({ noNaN: true, min: -1e300, max: 1e300 }), thousandths), value => {
      const text = own.format(value, { digits: 17 });
      expect(own.parse(text)).toBe(value + 0);
      expect(other.parse(text)).toBe(/^−?[1-9]\d?\d?[.,]\d{3}$/.test(text) ? null : value + 0);
    }),
  );
});

test.each([
  [100, '°C', '°F', 212],
  [-40, '°F', '°C', -40],
  [0, 'K', '°F', -459.67],
  [1, 'atm', 'mmHg', 760],
  [1, 'atm', 'psi', 14.695949],
  [36, 'km/h', 'm/s', 10],
  [60, 'rpm', '°/s', 360],
  [0.5, 'G', 'µT', 50],
])('%p %s in %s is %p', (value, from, to, expected) => {
  expect(convert(value, from, to)).toBeCloseTo(expected, 5);
});

test('every conversion has its reverse', () => {
  const pairs = CONVERTIBLE_QUANTITIES.flatMap(quantity =>
    unitsOf(quantity).flatMap(a => unitsOf(quantity).map(b => [a, b])),
  );
  fc.assert(
    fc.property(fc.constantFrom(...pairs), fc.double({ min: -1e4, max: 1e4, noNaN: true }), ([a, b], value) => {
      expect(convert(convert(value, a, b), b, a)).toBeCloseTo(value, 8);
    }),
  );
});

test('a unit of another quantity is never applied', () => {
  expect(conversionBetween('g', 'm/s²')).toBeNull();
  expect(shownUnit({ quantity: 'temperature', unit: 'counts' }, { temperature: 'K' })).toBe('counts');
});

test.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['nn-NO'], 'nb'],
  [['cy', 'pt-BR'], 'pt'],
  [['cy'], 'en'],
])('a device set to %j gets %s', (tags, language) => {
  expect(languageOfDevice({ tags, decimalMark: '.' })).toBe(language);
});

test('the region decides the decimal mark of the device’s own language only', () => {
  const mexico = { tags: ['es-MX'], decimalMark: '.' as const };
  expect([decimalMarkFor('es', mexico), decimalMarkFor('de', mexico)]).toEqual(['.', ',']);
});
