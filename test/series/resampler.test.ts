import fc from 'fast-check';

import { Resampler } from '../../App/Signal/Resampler';

function resampled(feed: (resampler: Resampler) => void) {
  const grid: number[] = [];
  feed(
    new Resampler((index, value) => {
      if (index < grid.length) throw new Error(`Index ${index} came twice or out of order`);
      while (grid.length < index) grid.push(NaN);
      grid.push(value);
    }),
  );
  return grid;
}

test('a ramp read at uneven moments comes out as the same ramp, with no gap', () => {
  fc.assert(
    fc.property(fc.array(fc.double({ min: 0.05, max: 1.7, noNaN: true }), { minLength: 1 }), steps => {
      let place = 0;
      const grid = resampled(resampler => {
        for (const step of [0, ...steps]) resampler.add((place += step), 3 * place + 1, 1.75);
      });
      expect(grid).toHaveLength(Math.floor(place + 1e-6) + 1);
      grid.forEach((value, index) => expect(value).toBeCloseTo(3 * index + 1, 4));
    }),
  );
});

test('readings in any order never give a value outside their range', () => {
  const reading = fc.tuple(fc.double({ min: -5, max: 40, noNaN: true }), fc.oneof(fc.nat(9), fc.constant(NaN)));
  fc.assert(
    fc.property(fc.array(reading, { maxLength: 40 }), readings => {
      const grid = resampled(resampler => readings.forEach(([place, value]) => resampler.add(place, value, 6)));
      expect(grid.filter(value => value < -1e-9 || value > 9 + 1e-9)).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test('a silence is a gap, and the readings at its edges are kept', () => {
  const grid = resampled(resampler => [0, 1, 1.9, 6.2, 7].forEach(place => resampler.add(place, place, 1.75)));
  expect(grid).toEqual([0, 1, 1.9, NaN, NaN, NaN, 6.2, 7]);
});

test('a held value lasts until it changes, and not across a cut', () => {
  const grid = resampled(resampler => {
    resampler.change(0.2, 5);
    resampler.change(2.5, 6);
    resampler.holdUntil(4);
    resampler.cut();
    resampler.holdUntil(6);
    resampler.change(7, 8);
  });
  expect(grid).toEqual([5, 5, 5, 6, 6, NaN, NaN, 8]);
});

test('batches give the same grid whether or not the sink takes them whole', () => {
  const batch = fc.record({ skipped: fc.nat(2), values: fc.array(fc.integer(), { minLength: 1, maxLength: 8 }) });
  fc.assert(
    fc.property(fc.integer({ min: -5, max: 5 }), fc.array(batch), (start, batches) => {
      const [single, whole] = [false, true].map(takesAll => {
        const grid: number[][] = [];
        const takeAll = (index: number, values: ArrayLike<number>) =>
          takesAll && grid.push(...Array.from(values, (value, offset) => [index + offset, value])) > 0;
        const resampler = new Resampler(Object.assign((...sample: number[]) => void grid.push(sample), { takeAll }));
        let place = start;
        for (const { skipped, values } of batches) {
          resampler.addEven(place + skipped, 1, values, 1.75);
          place += skipped + values.length;
        }
        return grid;
      });
      expect(whole).toEqual(single);
    }),
  );
});
