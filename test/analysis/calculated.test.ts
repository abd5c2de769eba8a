import fc from 'fast-check';

import { createCalculated } from '../../App/Services/Calculated';
import { alignedTo } from '../../App/Signal/Align';
import { fitRun } from '../../App/Signal/Fits/RunFit';
import { Sheet } from '../../App/Signal/Formulas/Sheet';
import { converted, settledPart } from '../../App/Signal/Views';
import { finishNow } from '../../App/Signal/Work';
import { column, formula, near, upTo, valuesOf } from './support';

const columnsOf = (formulas, stored) => new Sheet(() => undefined).columnsOf(formulas, stored);
const worked = (expression, ...stored) =>
  valuesOf(columnsOf([formula('result', expression, stored)], stored)[0].values);

test('a derivative is exact for a parabola on uneven steps, and one-sided at ends and gaps', () => {
  const x = column('x', [0, 1, 3, 4, 5, 6, 7]);
  expect(worked('derivative(y, x)', x, column('y', [0, 1, 9, 16, NaN, 36, NaN]))).toEqual(
    near([1, 2, 6, 7, NaN, NaN, NaN]),
  );
  expect(worked('derivative(y)', column('y', [0, 1, 2], { rateHz: 50 }))).toEqual(near([50, 50, 50]));
  expect(worked('derivative(y, x)', column('x', [0, 1, 1, 2]), column('y', [0, 2, 5, 8]))).toEqual([2, 2, 3, 3]);
});

test('an integral starts at zero and goes on after a gap', () => {
  expect(worked('integral(y)', column('y', [2, 4, NaN, 10, 12]))).toEqual([0, 3, NaN, 3, 14]);
});

test('smoothing is centred, keeps a trend at the ends, and keeps gaps', () => {
  expect(worked('smooth(y, 3)', column('y', [0, 0, 9, 0, NaN, 4, 6]))).toEqual([0, 3, 3, 4.5, NaN, 5, 6]);
  expect(worked('smooth(y, 5)', column('y', upTo(6)))).toEqual(upTo(6));
});

test('a row with no value is a gap', () => {
  expect(worked('1/y + sqrt(y)', column('y', [0, -1, NaN, 1]))).toEqual([NaN, NaN, NaN, 2]);
});

test('reads each input in the unit that the formula was written with', () => {
  const kelvin = formula('result', '1/T', [{ id: 'T', unit: 'K' }]);
  expect(valuesOf(columnsOf([kelvin], [column('T', [26.85], { unit: '°C' })])[0].values)).toEqual(near([1 / 300]));
});

test('pairs columns on different clocks by time, and invents nothing past their ends', () => {
  const fast = column('a', [1, 1, 1, 1, 1], { times: [0, 1, 2, 3, 4] });
  const slow = column('b', [10, 30], { times: [1, 3] });
  expect(worked('a + b', slow, fast)).toEqual([NaN, 11, 21, 31]);
  expect(valuesOf(alignedTo(slow, fast))).toEqual([NaN, 10, 20, 30]);
});

test('long columns with different times are paired in steps, and a fit waits for every row', () => {
  const times = upTo(50_000, row => row);
  const x = column('x', times, { times });
  const y = column('y', times, { times: times.map(time => time + 0.5) });
  expect(alignedTo(x, y).length).toBeLessThan(20_000);
  const request = { runId: 'run', measurementId: y.id, xId: x.id, type: 'linear', range: null };
  expect(finishNow(fitRun(request, {}, [x, y]))).toMatchObject({ count: 49_999, params: near([1, -0.5], 6) });
});

test('is overloaded where a column behind it is', () => {
  const y = column('y', [1, 2, 3]);
  y.values.flagOverload(2);
  const [, { values }] = columnsOf([formula('a', '2y', [y]), formula('b', '2a', [{ id: 'a' }])], [y]);
  expect([values.overloadCount(0, 2), values.overloadCount(0, 3)]).toEqual([0, 1]);
});

test('live values equal those worked out afterwards, however samples and corrections arrive', () => {
  const formulas = [
    formula('c', 'integral(derivative(b)) + smooth(a, 4)', [{ id: 'a' }, { id: 'b' }]),
    formula('a', 'derivative(smooth(y, 5))', [{ id: 'y' }]),
    formula('b', 'integral(a*y) + t + s', [{ id: 'a' }, { id: 'y' }, { id: 's' }]),
  ];
  const value = fc.oneof({ weight: 12, arbitrary: fc.integer({ min: -9, max: 9 }) }, fc.constant(NaN));
  const event = fc.record({
    batch: fc.array(value, { maxLength: 7 }),
    slow: fc.option(value),
    correct: fc.option(fc.nat(30), { freq: 2 }),
  });
  fc.assert(
    fc.property(fc.array(event, { maxLength: 12 }), events => {
      const stored = [column('y', upTo(13)), column('s', [1], { times: [0] })];
      const [y, slow] = stored;
      const live = columnsOf(formulas, stored);
      for (const { batch, slow: reading, correct } of events) {
        y.values.append(batch);
        if (reading !== null)
          [slow.time, slow.values].forEach((series, index) => series.push([4.5 * series.length, reading][index]));
        if (correct !== null && correct < 5) y.values.set(correct, 7);
        valuesOf(live[0].values);
      }
      const afterwards = columnsOf(formulas, stored);
      live.forEach(({ values }, index) => expect(valuesOf(values)).toEqual(near(valuesOf(afterwards[index].values))));
    }),
  );
});

test('the settled part of a live slope only grows, also in another unit and on another clock', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.integer({ min: -9, max: 9 }), { maxLength: 7 }), { maxLength: 8 }), batches => {
      const y = column('y', upTo(6));
      const [slope] = columnsOf([formula('a', 'derivative(smooth(y, 5))', [y])], [y]);
      const other = column('z', upTo(70), { times: upTo(70, row => row + 0.5) });
      const parts = [converted(slope.values, { scale: 2, offset: 0 }), alignedTo(slope, other)].map(values => {
        const part = settledPart(values, 3);
        return { part, revision: part.revision, shown: [] };
      });
      for (const batch of batches) {
        y.values.append(batch);
        for (const seen of parts) {
          const values = valuesOf(seen.part);
          expect([seen.part.revision, values.slice(0, seen.shown.length)]).toEqual([seen.revision, seen.shown]);
          seen.shown = values;
        }
        expect([parts[0].part.length, parts[0].part.at(y.values.length - 3)]).toEqual([y.values.length - 3, NaN]);
      }
    }),
  );
});

test('a slower clock follows the last rows of a live mean as they change', () => {
  const y = column('y', []);
  const slow = column('z', upTo(3), { times: [0, 10, 20] });
  const mean = formula('a', 'smooth(y, 9)', [y]);
  const formulas = [mean, formula('b', 'z + a', [slow, mean])];
  function onSlowClock() {
    const [a, b] = columnsOf(formulas, [y, slow]);
    return [alignedTo(a, slow), alignedTo(b, slow)];
  }
  const live = onSlowClock();
  for (let row = 0; row < 24; row++) {
    y.values.append([row ** 2]);
    expect(live.map(valuesOf)).toEqual(onSlowClock().map(values => near(valuesOf(values))));
  }
});

test('the settled part follows a correction, and is the whole where too many rows would wait', () => {
  const y = column('y', upTo(20));
  const [{ values }] = columnsOf([formula('a', 'smooth(y, 9)', [y])], [y]);
  const [part, whole] = [settledPart(values, 4), settledPart(values, 3)];
  const before = [part.revision, whole.revision];
  y.values.append([0]);
  expect([part.length, whole.length, whole.revision === before[1]]).toEqual([17, 21, false]);
  y.values.set(0, 5);
  expect([part.revision === before[0], part.at(0)]).toEqual([false, 5]);
});

describe('over a long run', () => {
  const ROWS = 40_000;
  const series = new Map();
  const y = column(
    'y',
    upTo(ROWS, () => 2),
  );
  const formulas = [formula('a', 'integral(y)', [y]), formula('b', 'derivative(smooth(a, 9))', [{ id: 'a' }])];
  const service = () => createCalculated({ bank: { peek: () => series } });
  const until = (calculated, state) =>
    new Promise(resolve => calculated.listen(() => calculated.progress().state === state && resolve()));

  test('values fill in the background, with no seam between slices', async () => {
    const calculated = service();
    const [total, slope] = await calculated.columnsOf('run', formulas, [y]);
    expect(total.values.length).toBe(0);
    await until(calculated, 'idle');
    expect(total.values.at(ROWS - 1)).toBe(2 * (ROWS - 1));
    expect(slope.values.moments(0, ROWS)).toMatchObject({ count: ROWS, min: 2, max: 2 });
  });

  test('the work can be cancelled and resumed', async () => {
    const calculated = service();
    const [, slope] = await calculated.columnsOf('run', formulas, [y]);
    calculated.cancel();
    await until(calculated, 'cancelled');
    expect(slope.values.length).toBeLessThan(ROWS);
    calculated.resume();
    await until(calculated, 'idle');
    expect(slope.values.length).toBe(ROWS);
  });

  test('unchanged formulas keep their values', async () => {
    const calculated = service();
    const before = await calculated.columnsOf('run', formulas, [y]);
    await calculated.complete('run');
    const after = await calculated.columnsOf(
      'run',
      [
        { ...formulas[0], name: 'Renamed' },
        { ...formulas[1], expression: '2a' },
      ],
      [y],
    );
    await calculated.complete('run');
    expect(after[0].values).toBe(before[0].values);
    expect([after[0].name, after[1].values.at(10)]).toEqual(['Renamed', 40]);
  });
});
