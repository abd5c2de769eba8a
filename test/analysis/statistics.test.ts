import fc from 'fast-check';

import { WHOLE_RANGE } from '../../App/Signal/Points';
import { statisticsOf } from '../../App/Signal/Statistics';
import { conversionBetween } from '../../App/Signal/Units';
import { converted, evenTime, seriesOf } from '../../App/Signal/Views';
import { finishNow } from '../../App/Signal/Work';
import { randomFrom } from './classroomCases';
import { upTo, valuesOf } from './support';

const statistics = (x, y, range = WHOLE_RANGE) => finishNow(statisticsOf(x, y, range));

function timed(values, range) {
  const y = seriesOf(values);
  return statistics(evenTime(y, 1), y, range);
}

function byDefinition(x, y, { from, to }) {
  const inside = row => x[row] >= from && x[row] <= to;
  const counts = row => inside(row) && !Number.isNaN(y[row]);
  const rows = upTo(x.length).filter(counts);
  const sum = term => rows.reduce((total, row) => total + term(row), 0);
  const mean = sum(row => y[row]) / rows.length;
  if (rows.length < 2) return { count: rows.length, sd: null, area: null };
  const lowest = rows.reduce((best, row) => (y[row] < y[best] ? row : best));
  const highest = rows.reduce((best, row) => (y[row] > y[best] ? row : best));
  return {
    count: rows.length,
    min: y[lowest],
    minAt: x[lowest],
    max: y[highest],
    maxAt: x[highest],
    mean: expect.closeTo(mean, 9),
    sd: expect.closeTo(Math.sqrt(sum(row => (y[row] - mean) ** 2) / (rows.length - 1)), 9),
    area: expect.closeTo(
      sum(row => (counts(row - 1) ? ((x[row] - x[row - 1]) * (y[row] + y[row - 1])) / 2 : 0)),
      6,
    ),
    hasGap: y.some((value, row) => inside(row) && Number.isNaN(value)),
  };
}

test('gives the six figures', () => {
  expect(timed([2, 4, 4, 4, 5, 5, 7, 9])).toMatchObject({
    min: 2,
    max: 9,
    mean: 5,
    count: 8,
    area: 34.5,
    sd: expect.closeTo(2.138, 3),
    maxAt: 7,
  });
});

test('leaves out what too few samples cannot give', () => {
  expect(timed([7])).toMatchObject({ count: 1, mean: 7, sd: null, area: null });
  const nothing = { count: 0, min: null, max: null, mean: null, sd: null, area: null };
  expect(timed([])).toMatchObject(nothing);
  expect(timed([NaN, NaN])).toMatchObject(nothing);
  expect(timed([1, 2], { from: 0.2, to: 0.8 })).toMatchObject(nothing);
});

test('area is signed, follows the order of the samples and skips what touches a gap', () => {
  expect(timed([2, 4, NaN, 10, 12])).toMatchObject({ count: 4, area: 14, hasGap: true });
  const loop = statistics(seriesOf([0, 2, 2, 0, 0]), seriesOf([1, 1, 4, 4, 1]));
  expect(loop.area).toBe(-6);
});

test('keeps a small spread on a large offset', () => {
  const y = seriesOf(upTo(5001, row => 1e9 + (row === 0 ? 0 : (-1) ** row / 8)));
  expect(statistics(seriesOf(upTo(5001)), y).sd).toBeCloseTo(0.125, 8);
});

test('converts the standard deviation without the offset', () => {
  const y = converted(seriesOf([10, 20, 30]), conversionBetween('°C', '°F'));
  expect(statistics(evenTime(y, 1), y)).toMatchObject({ mean: expect.closeTo(68, 9), sd: expect.closeTo(18, 9) });
});

test('reports overload only inside the range', () => {
  const y = seriesOf(upTo(3000));
  y.flagOverload(1500);
  for (const x of [evenTime(y, 1), seriesOf(upTo(3000))]) {
    expect(statistics(x, y, { from: 0, to: 1499 }).hasOverload).toBe(false);
    expect(statistics(x, y, { from: 0, to: 1500 }).hasOverload).toBe(true);
  }
});

test('follows corrections and new samples', () => {
  const [x, y] = [seriesOf(upTo(4096)), seriesOf(upTo(4096, () => 1))];
  expect(statistics(x, y).max).toBe(1);
  y.set(5, 9);
  expect(statistics(x, y)).toMatchObject({ max: 9, maxAt: 5 });
  x.push(4096);
  y.push(-3);
  expect(statistics(x, y)).toMatchObject({ count: 4097, min: -3 });
});

test('agrees with the definitions on any range of even, uneven and unsorted x', () => {
  fc.assert(
    fc.property(fc.nat(1e6), fc.constantFrom('even', 'uneven', 'swinging'), (seed, kind) => {
      const random = randomFrom(seed);
      const count = Math.round(random.spread(2, 9000));
      const gapShare = random.chance(0.5) ? 0 : 0.001;
      const y = seriesOf(upTo(count, () => (random.chance(gapShare) ? NaN : random.normal())));
      const x = {
        even: evenTime(y, count / 10),
        uneven: seriesOf(upTo(count, row => (10 * (row + random.between(0, 1))) / count)),
        swinging: seriesOf(upTo(count, row => 5 + 5 * Math.sin(row / 900))),
      }[kind];
      for (let drag = 0; drag < 3; drag++) {
        const range = { from: random.between(-2, 5), to: random.between(5, 12) };
        expect(statistics(x, y, range)).toMatchObject(byDefinition(valuesOf(x), valuesOf(y), range));
      }
    }),
  );
});
