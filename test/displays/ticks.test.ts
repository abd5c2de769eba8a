import fc from 'fast-check';

import { numberText } from '../../App/Signal/NumberText';
import { lowerBound, lowerBoundNear } from '../../App/Signal/Search';
import { isDrawable, noExtent, rangeAround, steadyStyle, ticksOf } from '../../App/Signal/Ticks';
import { seriesOf } from '../../App/Signal/Views';

const numbers = numberText(',');

function labelsOf(min: number, max: number, steps: number) {
  const { values, style } = ticksOf({ min, max }, steps);
  return values.map(value => numbers.format(value, style));
}

const anyMagnitude = fc
  .tuple(fc.integer({ min: -9999, max: 9999 }), fc.integer({ min: -25, max: 25 }))
  .map(([digits, power]) => digits * 10 ** power);
const anyRange = fc.tuple(anyMagnitude, anyMagnitude).map(([min, span]) => ({ min, max: min + Math.abs(span) }));

test('ticks are round, and written with the decimal mark', () => {
  expect(labelsOf(-0.23, 0.41, 4)).toEqual(['−0,2', '0,0', '0,2', '0,4']);
  expect(labelsOf(0.1, 0.3, 2)).toEqual(['0,1', '0,2', '0,3']);
  expect(labelsOf(101_324, 101_327, 3)).toEqual(['101324', '101325', '101326', '101327']);
  expect(labelsOf(0, 3.2e-19, 4)).toEqual(['0', '1e−19', '2e−19', '3e−19']);
});

test('at any zoom, each tick lies in the range and its label reads back as its own value', () => {
  fc.assert(
    fc.property(anyRange.filter(isDrawable), fc.integer({ min: 2, max: 16 }), (range, steps) => {
      const { values, step, style } = ticksOf(range, steps);
      expect(values.length).toBeLessThanOrEqual(steps + 1);
      for (const value of values) {
        expect(Math.max(range.min - value, value - range.max)).toBeLessThan(step / 100);
        expect(Math.abs(numbers.parse(numbers.format(value, style))! - value)).toBeLessThan(step / 100);
      }
    }),
    { numRuns: 500 },
  );
});

test('an automatic range holds the data and can be drawn, also when the data is constant', () => {
  fc.assert(
    fc.property(anyRange, data => {
      const range = rangeAround(data, 0.04);
      expect(isDrawable(range)).toBe(true);
      expect(range.min).toBeLessThanOrEqual(data.min);
      expect(range.max).toBeGreaterThanOrEqual(data.max);
    }),
    { numRuns: 500 },
  );
  expect(rangeAround({ min: 0, max: 0 }, 0.04)).toEqual({ min: -1, max: 1 });
  expect(rangeAround({ min: 0.1, max: 93 }, 0.04)).toEqual({ min: 0, max: 100 });
  expect(rangeAround(noExtent(), 0.04)).toEqual({ min: 0, max: 10 });
});

test("a reading's decimal places follow the largest value seen", () => {
  expect(numbers.format(0.5, steadyStyle({ min: -12, max: 3 }, 4))).toBe('0,50');
  expect(numbers.format(101_325.4, steadyStyle({ min: 0, max: 101_400 }, 4))).toBe('101325');
  expect(numbers.format(1.602e-19, steadyStyle({ min: 0, max: 2e-19 }, 4))).toBe('1,602e−19');
});

test('a search from any guess finds the first value that is not less', () => {
  const small = fc.integer({ min: -20, max: 120 });
  fc.assert(
    fc.property(fc.array(small, { maxLength: 100, size: 'max' }), small, small, (values, wanted, guess) => {
      const series = seriesOf(values.sort((a, b) => a - b));
      const expected = values.filter(value => value < wanted).length;
      expect(lowerBound(series, wanted)).toBe(expected);
      expect(lowerBoundNear(series, wanted, guess, 0, values.length)).toBe(expected);
    }),
  );
});
