import fc from 'fast-check';

import { FIT_TYPES } from '../../App/Models/FitResult';
import { curveOf, fitCurveIn } from '../../App/Signal/Fits/Curves';
import { bestDescent, MAX_ITERATIONS } from '../../App/Signal/Fits/Descent';
import { consequencesOf, equationOf, parametersOf } from '../../App/Signal/Fits/Findings';
import { fitCurve } from '../../App/Signal/Fits/Fit';
import { residualsOf } from '../../App/Signal/Fits/Residuals';
import { numberText } from '../../App/Signal/NumberText';
import { rangeIn, WHOLE_RANGE } from '../../App/Signal/Points';
import { seriesOf } from '../../App/Signal/Views';
import { finishNow } from '../../App/Signal/Work';
import { classroomCase, randomFrom } from './classroomCases';
import { faultOf, near, upTo, valuesOf } from './support';

const fit = (type, x, y, range = WHOLE_RANGE) => finishNow(fitCurve(type, seriesOf(x), seriesOf(y), range));
const failureOf = (...args) => faultOf(() => fit(...args))?.key;

const TRUE_PARAMETERS = {
  linear: [2, -1],
  quadratic: [-4.9, 3, 1.5],
  cubic: [0.5, -2, 1, 7],
  exponential: [60, -0.4, 21],
  power: [3, 1.5],
  logarithmic: [2, 5],
  sine: [0.3, 7, -1, 9.8],
  gaussian: [-5, 2.5, 0.6, 8],
};
const x = upTo(60, row => 0.5 + row / 10);
const exactly = type => x.map(curveOf({ type, origin: 0, params: TRUE_PARAMETERS[type] }));

test.each(FIT_TYPES)('%s: finds exact parameters, in their order', type => {
  expect(fit(type, x, exactly(type))).toMatchObject({
    origin: 0,
    params: near(TRUE_PARAMETERS[type], 7),
    r2: expect.closeTo(1, 12),
  });
});

test.each(FIT_TYPES)('%s: standard errors match the scatter of repeated experiments', type => {
  const random = randomFrom(1);
  const fits = upTo(120, () =>
    fit(
      type,
      x,
      exactly(type).map(value => value + 0.02 * random.normal()),
    ),
  );
  TRUE_PARAMETERS[type].forEach((truth, index) => {
    const misses = fits.map(({ params, errors }) => (params[index] - truth) / errors[index]);
    const scatter = Math.hypot(...misses) / Math.sqrt(misses.length);
    expect(Math.abs(scatter - 1)).toBeLessThan(0.2);
  });
});

test('does at least as well as the true curve on classroom-like data', () => {
  const missed = upTo(640).filter(seed => {
    const made = classroomCase(seed);
    return !(made.errorOf(curveOf(fit(made.type, made.x, made.y))) <= made.trueError * 1.0001);
  });
  expect(missed).toEqual([]);
});

test('an exact line has round numbers, and two points have no errors', () => {
  expect(fit('linear', [0.1, 0.2, 0.3], [0.3, 0.6, 0.9])).toMatchObject({
    params: [expect.closeTo(3, 12), 0],
    errors: [0, 0],
    r2: 1,
  });
  expect(fit('linear', [0, 1], [1, 3]).errors).toEqual([null, null]);
});

test('counts x from the start of a range that is far from zero', () => {
  const late = upTo(50, row => 1.7e9 + row);
  const y = upTo(50, row => 2 * row ** 2 + 3);
  expect(fit('quadratic', late, y)).toMatchObject({ origin: 1.7e9, params: near([2, 0, 3]) });
  expect(fit('linear', late, upTo(50))).toMatchObject({
    origin: 0,
    params: [expect.closeTo(1, 9), expect.closeTo(-1.7e9, 2)],
  });
});

test('fits a power over a narrow range far from zero', () => {
  const late = upTo(30, row => 3600 + row / 10);
  expect(
    fit(
      'power',
      late,
      late.map(value => 5e7 / value ** 2),
    ).params[1],
  ).toBeCloseTo(-2, 6);
});

test.each([0.5, 1.4, 2.2, 17])('finds a sine of %d cycles across a long gap', cycles => {
  const times = upTo(1000, row => row / 1000);
  for (const phase of [0, 1, 2]) {
    const y = times.map(time => (time > 0.3 && time < 0.7 ? NaN : Math.sin(2 * Math.PI * cycles * time + phase)));
    expect(fit('sine', times, y).params[1]).toBeCloseTo(2 * Math.PI * cycles, 6);
  }
});

test('uses only the range, and leaves gaps out', () => {
  expect(fit('linear', [0, 1, 2, 3, NaN, 4], [50, 3, NaN, 7, 1, 50], { from: 1, to: 3 })).toMatchObject({
    count: 2,
    params: near([2, 1]),
  });
});

test('says why there is no fit', () => {
  expect(failureOf('linear', [], [])).toBe('fit.tooFew');
  expect(failureOf('linear', [2, 2, 2], [1, 2, 3])).toBe('fit.tooFew');
  expect(failureOf('cubic', [1, 2, 3], [1, 2, 3])).toBe('fit.tooFew');
  expect(failureOf('exponential', [1, 2, 3], [2, 1, 0])).toBe('fit.needsPositiveY');
  expect(failureOf('logarithmic', [0, 1, 2], [1, 2, 3])).toBe('fit.needsPositiveX');
  expect(failureOf('power', [1, 2, 3], [1, -2, 3])).toBe('fit.needsPositiveBoth');
  expect(failureOf('gaussian', upTo(7), [0, 0, 0, 9, 0, 0, 0])).toBe('fit.notConverged');
  expect(failureOf('exponential', upTo(5), [9, 1, 1, 1, 1])).toBe('fit.notConverged');
  for (const type of ['exponential', 'sine', 'gaussian']) {
    expect(
      failureOf(
        type,
        x,
        x.map(() => 4),
      ),
    ).toBe('fit.constant');
    expect(
      failureOf(
        type,
        x,
        exactly('linear').map(value => value + 5),
      ),
    ).toBe('fit.notConverged');
  }
});

test('a bell that runs away from noisy, ever steeper data is not a fit', () => {
  for (const seed of upTo(10)) {
    const random = randomFrom(seed);
    expect(
      failureOf(
        'gaussian',
        x,
        x.map(value => 1 / value ** 3 + 0.01 * random.normal()),
      ),
    ).toBe('fit.notConverged');
  }
});

test('a level line has no R²', () => {
  expect(
    fit(
      'linear',
      x,
      x.map(() => 0.1),
    ),
  ).toMatchObject({ params: [0, expect.closeTo(0.1, 12)], r2: null });
});

test('gives up after 200 iterations over all its starts', () => {
  function* everLower(shape) {
    yield 1;
    const error = 1 / shape[0];
    return { shape, residual: [error, 0], shapeGradients: [[error, 0]], squaredError: error ** 2 };
  }
  const search = { starts: [[1], [2], [3]], iterations: 0, lowest: [0], highest: [Infinity], reach: () => [1] };
  expect(finishNow(bestDescent(everLower, search, 0))).toMatchObject({ converged: false, iterations: MAX_ITERATIONS });
});

test('any numbers give finite results or a named failure', () => {
  const number = fc.oneof(
    fc.integer({ min: -2, max: 9 }),
    fc.double({ min: 1e-3, max: 1e6 }),
    fc.double({ noDefaultInfinity: true }),
  );
  fc.assert(
    fc.property(fc.constantFrom(...FIT_TYPES), fc.array(fc.tuple(number, number), { maxLength: 12 }), (type, pairs) => {
      let result;
      const fault = faultOf(
        () =>
          (result = fit(
            type,
            pairs.map(pair => pair[0]),
            pairs.map(pair => pair[1]),
          )),
      );
      if (fault) return fault.key.startsWith('fit.');
      return [...result.params, ...result.errors, result.r2].every(value => value === null || Number.isFinite(value));
    }),
    { numRuns: 400 },
  );
});

test('a long fit pauses often, and its progress only grows', () => {
  const times = upTo(60_000, row => row / 1000);
  const work = fitCurve(
    'sine',
    seriesOf(times),
    seriesOf(times.map(time => Math.fround(Math.sin(777 * time)))),
    WHOLE_RANGE,
  );
  const shares = [];
  let step = work.next();
  for (; !step.done; step = work.next()) shares.push(Number(step.value.toFixed(9)));
  expect(step.value.params[1]).toBeCloseTo(777, 6);
  expect(shares.length).toBeGreaterThan(100);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
});

test('residuals are y less the curve', () => {
  const { y } = finishNow(
    residualsOf(value => 2 * value, seriesOf([1, 2, 3]), seriesOf([2.5, 3, 9]), { from: 1, to: 2 }),
  );
  expect(valuesOf(y)).toEqual([0.5, -1]);
});

describe('a saved fit', () => {
  const saved = {
    type: 'exponential',
    origin: 100,
    params: [60, -0.02, 21],
    errors: [0.1, 0.0002, 0.1],
    xUnit: 's',
    yUnit: '°C',
    rangeStart: 100,
    rangeEnd: 150,
  };

  test('is the same curve in other units', () => {
    expect(fitCurveIn(saved, 's', '°F').yAt(100)).toBeCloseTo(177.8, 9);
    expect(fitCurveIn(saved, 's', 'kPa')).toBeNull();
    const gas = {
      ...saved,
      type: 'power',
      origin: 0,
      params: [2, 1],
      xUnit: 'K',
      yUnit: 'kPa',
      rangeStart: 273.15,
      rangeEnd: 373.15,
    };
    const drawn = fitCurveIn(gas, '°C', 'Pa');
    expect([drawn.from, drawn.to, drawn.yAt(26.85)]).toEqual(near([0, 100, 600_000], 6));
  });

  test('keeps the points at its ends when its range is converted there and back', () => {
    const there = rangeIn({ from: 0.1, to: 0.7, unit: '°C' }, 'K');
    expect(fit('linear', [0.1, 0.4, 0.7], [1, 2, 4], rangeIn({ ...there, unit: 'K' }, '°C')).count).toBe(3);
  });

  test('has units, a time constant, and an equation with its origin', () => {
    expect(parametersOf(saved).map(({ unit }) => unit)).toEqual(['°C', '1/s', '°C']);
    expect(consequencesOf(saved)).toEqual([
      { name: 'timeConstant', value: 50, error: expect.closeTo(0.5, 9), unit: 's' },
    ]);
    expect(equationOf(saved, numberText(','))).toBe('y = 60·e^(−0,02·(x − 100)) + 21');
    expect(equationOf({ ...saved, type: 'linear', origin: 0, params: [2e-7, -1] }, numberText('.'))).toBe(
      'y = 2×10⁻⁷·x − 1',
    );
  });

  test('gives a sine its period and frequency', () => {
    const sine = { ...saved, type: 'sine', params: [1, 4 * Math.PI, 0, 0], errors: [null, null, null, null] };
    expect(parametersOf(sine).map(({ unit }) => unit)).toEqual(['°C', 'rad/s', 'rad', '°C']);
    expect(consequencesOf(sine)).toMatchObject([
      { value: 0.5, unit: 's' },
      { value: 2, unit: 'Hz' },
    ]);
  });
});

test('R² is that of the curve shown, or there is no fit, however widely x is spread', () => {
  const y = [1, 5, 2, 8, 3, 4];
  expect(fit('cubic', [1, 2, 3, 4, 5, 1e6], y).r2).toBeCloseTo(0.34765, 4);
  expect(fit('quadratic', [1, 2, 3, 4, 5, 1e12], y).r2).toBeCloseTo(0.16, 4);
  expect(failureOf('cubic', [1, 2, 3, 4, 5, 1e8], y)).toBe('fit.notConverged');
  expect(failureOf('cubic', [1, 2, 3, 4, 5, 1e12], y)).toBe('fit.notConverged');
});
