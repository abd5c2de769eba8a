import fc from 'fast-check';

import { checkFormulas } from '../../App/Signal/Formulas/Check';
import { doubtIn } from '../../App/Signal/Formulas/Doubts';
import { parseFormula } from '../../App/Signal/Formulas/Parse';
import { firstValuesOf } from '../../App/Signal/Formulas/Sheet';
import { builtInsOf, inputsFor, quantityOf, unitOf, withSymbols } from '../../App/Signal/Formulas/Suggest';
import { numberText } from '../../App/Signal/NumberText';
import { unitProduct } from '../../App/Signal/UnitAlgebra';
import { column, faultOf, formula } from './support';

const columns = [
  column('x', [3], { unit: 'm' }),
  column('m', [2], { unit: 'kg' }),
  column('v', [4], { unit: 'm/s' }),
  column('T', [20]),
  column('V2', [10], { unit: 'mL' }),
  column('θ', [30], { unit: '°' }),
];
const written = expression => formula('result', expression, columns);

// prettier-ignore
test.each([
  ['1 + 2*x', 7], ['x - m - 1', 0], ['12/x/m', 2], ['2^x^m', 512], ['-x^2', -9], ['(-x)^2', 9], ['2^-m', 0.25],
  ['m*-x^2', -18], ['2^-m^2', 1 / 16], ['--x', 3], ['x**2', 9], ['x²', 9], ['-x²', -9], ['m⁻¹', 0.5], ['x²m', 18],
  ['2x', 6], ['2 x', 6], ['2(x+1)', 8], ['(x+1)(x−1)', 8], ['m(x+1)', 8], ['mv', 8], ['½mv²', 16], ['2x^2', 18],
  ['2pi', 2 * Math.PI], ['2πx', 6 * Math.PI], ['2sqrt(v)', 4], ['√v', 2], ['2√(v+5)', 6], ['e^m', Math.E ** 2],
  ['0,5*x', 1.5], ['0,125x', 0.375], ['sqrt(2,25)', 1.5], ['1,5e2', 150], ['.5x', 1.5], ['2e-1', 0.2], ['2×10^3', 2000],
  ['x × m ÷ v', 1.5], ['x·m', 6], ['x : m', 1.5], ['[x+1]*{m}', 8], ['（ｘ＋１）＊２', 8], ['V₂', 10], ['=2x', 6], ['E = 2x', 6],
  ['max(x, m, v)', 4], ['max(1,5)', 5], ['min(x; 1,5)', 1.5], ['max(x,0.5)', 3], ['max(2,x)', 3], ['max(V2,5)', 10],
  ['smooth(x^2,5)', 9], ['smooth(0,5x, 5)', 1.5], ['abs(m-x)', 1], ['ln(exp(x))', 3], ['log(1000)', 3], ['LG(V2)', 1],
  ['T + t', 20], ['sin(pi/6)', 0.5], ['sin(30°)', 0.5], ['cos(x*T°)', 0.5], ['arctan(1)', Math.PI / 4], ['sin⁻¹(1)', Math.PI / 2],
  ['sin(θ)', 0.5], ['cos(2θ)', 0.5], ['cos(90 - θ)', 0.5], ['sin(θ*pi/180)', 0.5], ['sin(pi/180*θ)', 0.5], ['sin(θ°)', 0.5],
  ['cos(90° - θ)', 0.5], ['cos(θ + 30°)', 0.5],
])('%s is %d', (expression, value) => {
  expect(checkFormulas([written(expression)], columns)).toEqual([]);
  expect(firstValuesOf(written(expression), columns)).toEqual([expect.closeTo(value, 9)]);
});

// prettier-ignore
test.each([
  ['', 'empty'], ['x +', 'missingValue'], ['* x', 'missingValue'], ['x * / m', 'missingValue'], ['()', 'missingValue'],
  ['(x', 'unclosed'], ['x)', 'unopened'], ['2 3', 'missingOperator'], ['1.2.3', 'missingOperator'], ['2½', 'missingOperator'],
  ['X', 'unknownName'], ['x2', 'unknownName'], ['sinus(x)', 'unknownName'], ['5 mm', 'unknownName'], ['constructor', 'unknownName'],
  ['x % 2', 'unknownSign'], ['x, m', 'unknownSign'], ['x > 1', 'unknownSign'], ['"x"', 'unknownSign'], ['x.m', 'unknownSign'],
  ['sin x', 'needsBrackets'], ['1/2x', 'unclearProduct'], ['e^-2t', 'unclearProduct'], ['1/mv', 'unclearProduct'], ['√2x', 'needsBrackets'],
  ['1,000*x', 'unclearComma'], ['max(0,5, x)', 'unclearComma'], ['sqrt(x, m)', 'wrongUse'], ['max(x)', 'wrongUse'],
  ['derivative(x, 2)', 'wrongUse'], ['smooth(x, m)', 'smoothing'], ['smooth(x, 2.5)', 'smoothing'], ['1/0', 'noValue'],
  ['x+'.repeat(600), 'tooLong'],
])('%s is refused as %s', (expression, fault) => {
  expect(checkFormulas([written(expression)], columns)).toMatchObject([{ phrase: { key: `formulaFault.${fault}` } }]);
});

// prettier-ignore
test.each([
  ['max(x, 1,000.5)', '1,000.5'], ['min(x;12,500.25)', '12,500.25'], ['derivative(1,000.5x)', '1,000.5'],
  ['max(x, 1, 200.5)', undefined], ['max(x,V2,200.5)', undefined], ['max(x,0.1,200.5)', undefined],
  ['max(x^2,100.5)', undefined],
])('in a new %s, the grouped decimal that is questioned is %s', (expression, text) => {
  const doubt = doubtIn(written(expression), '', numberText('.'));
  expect(doubt).toEqual(text && { key: 'formulaFault.unclearComma', values: { text } });
});

test('any text is worked out or has its fault named', () => {
  const piece = fc.constantFrom(
    ...'x m t e 2 0,5 1. + - * / ^ ( ) ( ) , ; ² ° √ sin( max( smooth( integral( derivative('.split(' '),
    ' ',
  );
  const text = fc.oneof(
    fc.array(piece, { maxLength: 9 }).map(pieces => pieces.join('')),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(text, expression => {
      const fault = faultOf(() => parseFormula(written(expression)));
      return fault
        ? fault.key.startsWith('formulaFault.')
        : Math.abs(firstValuesOf(written(expression), columns)[0]) !== Infinity;
    }),
    { numRuns: 3000 },
  );
});

test('the deepest formula that fits the limit is read', () => {
  expect(firstValuesOf(written(`${'('.repeat(499)}x${')'.repeat(499)}`), columns)).toEqual([3]);
  expect(firstValuesOf(written(`${'-'.repeat(998)}x`), columns)).toEqual([3]);
});

test('names a circle, a missing column and a column that changed its kind', () => {
  const formulas = [
    formula('a', 'b + 1', [{ id: 'b' }]),
    formula('b', 'a + 1', [{ id: 'a' }]),
    formula('c', '2a', [{ id: 'a' }]),
    formula('d', 'gone', [{ id: 'gone' }]),
    formula('f', 'x', [{ id: 'x', unit: 'kPa' }]),
    formula('sound', 'x', [{ id: 'x', unit: 'cm' }, { id: 'unused' }]),
  ];
  const circle = { key: 'formulaFault.circular', values: { names: 'a → b → a' } };
  expect(checkFormulas(formulas, columns)).toEqual([
    { formulaId: 'a', phrase: circle },
    { formulaId: 'b', phrase: circle },
    { formulaId: 'c', phrase: { key: 'formulaFault.faultyColumn', values: { name: 'a' } } },
    { formulaId: 'd', phrase: { key: 'formulaFault.missingColumn', values: { name: 'gone' } } },
    { formulaId: 'f', phrase: { key: 'formulaFault.changedUnit', values: { name: 'x', unit: 'kPa' } } },
  ]);
});

// prettier-ignore
test.each([
  ['1/V2', '1/mL'], ['½mv²', 'kg·m²/s²'], ['derivative(v)', 'm/s²'], ['integral(v)', 'm'], ['sqrt(v² + v²)', 'm/s'],
  ['x/x', ''], ['ln(x)', ''], ['m/(x t)', 'kg/(m·s)'], ['5 - x', 'm'],
])('the unit of %s is "%s"', (expression, unit) => {
  expect(unitOf(parseFormula(written(expression)), 's')).toBe(unit);
});

test('units cancel, and odd ones stay whole', () => {
  expect(unitProduct(['kPa', 1], ['1/mL', -1])).toBe('kPa·mL');
  expect(unitProduct(['J/(kg·K)', 1], ['K', 1])).toBe('J/kg');
  expect(unitProduct(['% RH', 1], ['s', -1])).toBe('(% RH)/s');
});

test('a calculated temperature is never converted, since it may be a difference', () => {
  expect([quantityOf('kPa'), quantityOf('°C')]).toEqual(['pressure', 'other']);
});

test('symbols are the usual ones, never shared, and kept once written', () => {
  const named = (name, quantity) => ({ id: name, name, quantity, unit: '' });
  const offered = [
    named('Volume', 'volume'),
    { ...named('Voltage', 'voltage'), unit: 'V' },
    named('Acceleration x', 'acceleration'),
    named('t', 'other'),
    named('時間の長さ', 'other'),
  ];
  expect(inputsFor(offered, []).map(({ symbol }) => symbol)).toEqual(['V', 'V2', 'ax', 't', 'x']);
  expect(inputsFor(offered, [], ['t'])[3].symbol).toBe('t2');
  const kept = { symbol: 'V', columnId: 'Voltage', unit: 'mV' };
  expect(inputsFor(offered, [kept]).slice(0, 2)).toEqual([{ symbol: 'V2', columnId: 'Volume', unit: '' }, kept]);
});

// prettier-ignore
test.each([
  ['sqrt(x)', []], ['x/t', ['t']], ['vt', ['t']], ['derivative(x)', ['t']], ['2integral(v)', ['t']],
  ['derivative(x, m)', []], ['e^x*pi', ['pi', 'e']], ['rate = 2e-3x', []], ['t +', []],
])('%s reads the built-in symbols %j', (expression, symbols) => {
  expect(builtInsOf(written(expression))).toEqual(symbols);
});

test('a formula that is opened again reads a column in its new unit, if the old one is lost', () => {
  const kept = { symbol: 'L', columnId: 'x', unit: 'cms' };
  expect(inputsFor([columns[0]], [kept])).toEqual([{ ...kept, unit: 'm' }]);
});

test.each([
  ['1/Volume', '1/V'],
  ['2volume² + sound level', '2V² + L'],
  ['Volume flow/Volumes', 'Q/Volumes'],
  ['Temperature', 'Temperature'],
  ['smooth(Volume, 5)', 'smooth(V, 5)'],
])("a column's name stands for its symbol: %s is %s", (typed, meant) => {
  const names = { V: 'Volume', L: 'Sound level', Q: 'Volume flow', T1: 'Temperature', T2: 'Temperature', S: 'Smooth' };
  expect(
    withSymbols(
      typed,
      Object.entries(names).map(([symbol, name]) => ({ symbol, name })),
    ),
  ).toBe(meant);
});
