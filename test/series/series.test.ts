import fc from 'fast-check';
import { mean, sumNthPowerDeviations } from 'simple-statistics';

import type { Samples } from '../../App/Signal/Samples';
import { Series } from '../../App/Signal/Series';
import { converted, evenTime, seriesOf } from '../../App/Signal/Views';

const wave = (length: number, seed: number) =>
  Array.from({ length }, (_, index) => ((index + seed) % 97 < 3 ? NaN : Math.fround(Math.sin(index * seed) * 50)));

function expectSummary(samples: Samples, all: number[], from: number, to: number) {
  const range = all.slice(Math.max(0, from), Math.max(0, to));
  const values = range.filter(value => !Number.isNaN(value));
  const ends = { min: Math.min(...values), max: Math.max(...values) };
  const moments = samples.moments(from, to);
  expect(samples.extent(from, to, { min: 0, max: 0 })).toEqual(ends);
  expect(moments).toMatchObject({ ...ends, count: values.length });
  expect(samples.gapCount(from, to)).toBe(range.length - values.length);
  if (values.length === 0) return expect(moments.mean).toBeNaN();
  expect(moments.mean).toBeCloseTo(mean(values), 9);
  expect(moments.m2).toBeCloseTo(sumNthPowerDeviations(values, 2), 4);
}

const place = fc.oneof(fc.nat(6000), fc.constantFrom(-5, 0, 15, 16, 17, 64, 1023, 1024, 1025, 2048, 4096));

test('any mix of appends, gaps and corrections reads like a plain array', () => {
  const step = fc.tuple(fc.constantFrom('append', 'push', 'skip', 'truncate', 'set', 'remove', 'flag'), place);
  fc.assert(
    fc.property(fc.array(step, { minLength: 4, maxLength: 14 }), place, place, (steps, from, to) => {
      const series = new Series('float32');
      let rows: { value: number; flagged?: boolean }[] = [];
      const padTo = (length: number) => {
        while (rows.length < length) rows.push({ value: NaN });
      };
      for (const [kind, signed] of steps) {
        const size = Math.abs(signed);
        const values = wave(size, size + 0.5);
        if (kind === 'append') series.append(values);
        if (kind === 'push') values.forEach(value => series.push(value));
        if (kind === 'append' || kind === 'push') rows = rows.concat(values.map(value => ({ value })));
        if (kind === 'skip') {
          series.skipTo(size);
          padTo(size);
        } else if (kind === 'truncate') {
          series.truncate(size);
          rows = rows.slice(0, size);
        } else if (kind === 'set') {
          series.set(size, 99);
          padTo(size);
          rows[size] = { value: 99 };
        } else if (kind === 'remove') {
          series.remove(size);
          rows.splice(size, 1);
        } else if (kind === 'flag' && size < rows.length) {
          series.flagOverload(size);
          rows[size].flagged = true;
        }
      }
      const all = rows.map(row => row.value);
      expect(series.length).toBe(all.length);
      expect(series.read(0, all.length).every((value, index) => Object.is(value, all[index]))).toBe(true);
      expect(series.at(from)).toBe(all[from] ?? NaN);
      expectSummary(series, all, from, to);
      expectSummary(series, all, 0, all.length);
      const flagged = rows.flatMap((row, index) => (row.flagged ? index : []));
      expect(series.overloadedIndices(0, all.length)).toEqual(flagged);
      expect(series.overloadCount(from, to)).toBe(flagged.filter(index => index >= from && index < to).length);
    }),
  );
});

test('recorded batches are corrected, flagged and summed up, with rare gaps and across blocks', () => {
  const batch = fc.record({
    size: fc.oneof({ arbitrary: fc.nat(40), weight: 7 }, fc.constantFrom(1000, 1024, 2100)),
    oddPlace: fc.nat(120),
    odd: fc.constantFrom(NaN, Infinity, 2e38, 40, -40),
    cut: fc.constantFrom(0, 0, 0, 5, 20),
    lookBack: fc.nat(70),
  });
  fc.assert(
    fc.property(fc.array(batch, { minLength: 1, maxLength: 8 }), batches => {
      const series = new Series('float32');
      const own: number[] = [];
      for (const { size, oddPlace, odd, cut, lookBack } of batches) {
        own.length = Math.max(0, own.length - cut);
        series.truncate(own.length);
        const values = Array.from({ length: size }, (_, index) =>
          index === oddPlace ? odd : 41 * Math.sin(own.length + index),
        );
        own.push(...values);
        series.record(values, { scale: -2, offset: 3 }, { minValid: -40, maxValid: 40 });

        const all = own.map(value => (value > 1e38 ? NaN : Math.fround(3 - 2 * value)));
        const from = all.length - lookBack;
        expect(series.length).toBe(all.length);
        expect(all.every((value, index) => Object.is(value, series.at(index)))).toBe(true);
        expectSummary(series, all, 0, all.length);
        expectSummary(series, all, from, all.length);
        expectSummary(series, all, from, from + 12);
        const flagged = own.flatMap((value, index) => (Math.abs(value) > 40 ? index : []));
        expect(series.overloadedIndices(0, all.length)).toEqual(flagged);
      }
    }),
  );
});

// The shape of NIST's NumAcc data sets: a centre, then pairs 0.1 either side of it.
test.each([
  [1.2, 1001, 1e-14],
  [1_000_000.2, 1001, 1e-9],
  [10_000_000.2, 1001, 1e-8],
  [10_000_000.2, 1_000_001, 1e-8],
])('a spread of 0.1 around %d keeps its digits over %d values', (centre, count, tolerance) => {
  const [low, high] = [-0.1, 0.1].map(step => Number((centre + step).toFixed(1)));
  const values = Float64Array.from({ length: count }, (_, index) => (index === 0 ? centre : index % 2 ? low : high));
  for (const ordered of [values, values.slice().sort()]) {
    const moments = seriesOf(ordered).moments(0, count);
    expect(Math.abs(moments.mean / centre - 1)).toBeLessThan(1e-15);
    expect(Math.abs(Math.sqrt(moments.m2 / (count - 1)) / 0.1 - 1)).toBeLessThan(tolerance);
  }
});

test('constant values have exactly that mean and no spread', () => {
  expect(seriesOf(new Array(5000).fill(0.1)).moments(3, 4000)).toMatchObject({ mean: 0.1, m2: 0 });
});

test('only corrections change the revision', () => {
  const series = seriesOf([1, 2, 3]);
  series.push(4);
  series.skipTo(9);
  expect(series.revision).toBe(0);
  series.set(1, 5);
  expect(series.revision).toBeGreaterThan(0);
});

test('reading outside the series gives gaps, in the array that was lent', () => {
  const lent = new Float64Array(10);
  const read = seriesOf([1, 2]).read(-1, 3, lent);
  expect([...read]).toEqual([NaN, 1, 2, NaN]);
  expect(read.buffer).toBe(lent.buffer);
});

test('views agree with the values that they stand for', () => {
  fc.assert(
    fc.property(fc.constantFrom(1.8, -2), place, place, (scale, from, to) => {
      const values = wave(3000, 7.5);
      const source = seriesOf(values);
      const inUnit = values.map(value => value * scale + 32);
      const times = values.map((_, index) => 1 + index / 50);
      expectSummary(converted(source, { scale, offset: 32 }), inUnit, from, to);
      expectSummary(evenTime(source, 50, 1), times, from, to);
      expect([...converted(source, { scale, offset: 32 }).read(10, 20)]).toEqual(inUnit.slice(10, 20));
      expect([...evenTime(source, 50, 1).read(2998, 3001)]).toEqual([...times.slice(2998), NaN]);
    }),
  );
});
