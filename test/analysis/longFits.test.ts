import { FIT_TYPES, type FitType } from '../../App/Models/FitResult';
import { curveOf } from '../../App/Signal/Fits/Curves';
import { fitCurve } from '../../App/Signal/Fits/Fit';
import { MANY_POINTS } from '../../App/Signal/Fits/Scatter';
import { WHOLE_RANGE } from '../../App/Signal/Points';
import { seriesOf } from '../../App/Signal/Views';
import { finishNow } from '../../App/Signal/Work';
import { classroomCase, randomFrom } from './classroomCases';
import { near, upTo } from './support';

const fit = (type: FitType, x: number[], y: number[]) =>
  finishNow(fitCurve(type, seriesOf(x), seriesOf(y), WHOLE_RANGE));
const times: number[] = upTo(MANY_POINTS, row => row / 1000);

/** Every point twice has the same least-squares curve, and is enough points for the short cuts. */
function expectSameWhenDoubled(type: FitType, x: number[], y: number[]) {
  const once = fit(type, x, y);
  const twice = fit(type, [...x, ...x], [...y, ...y]);
  expect([once.count < MANY_POINTS, twice.count >= MANY_POINTS]).toEqual([true, true]);
  const inErrors = twice.params.map((value, index) => (value - once.params[index]) / once.errors[index]!);
  const errorRatios = twice.errors.map((error, index) => once.errors[index]! / error!);
  expect(inErrors).toEqual(
    near(
      inErrors.map(() => 0),
      2,
    ),
  );
  expect(errorRatios).toEqual(
    near(
      errorRatios.map(() => Math.SQRT2),
      3,
    ),
  );
  expect(twice.r2).toBeCloseTo(once.r2!, 10);
}

test.each(FIT_TYPES)('%s: many points give the least-squares curve of them all', type => {
  const { x, y } = classroomCase(3, type, [16_000, 17_000]);
  expectSameWhenDoubled(type, x, y);
});

test('so does a sine through a dying swing', () => {
  const x = times.slice(MANY_POINTS / 2);
  expectSameWhenDoubled(
    'sine',
    x,
    x.map(time => Math.exp(-time / 3) * Math.sin(40 * time)),
  );
});

test.each([0.1, 9, 100 * Math.PI, 400 * Math.PI, 3000])('finds a wave of %d rad/s beside a weaker, slow one', rate => {
  const y = times.map(time => Math.sin(rate * time) + 0.1 * Math.sin(20 * time));
  expect(fit('sine', times, y).params[1]).toBeCloseTo(rate, 2);
});

test('finds a spike that is narrower than the steps of a scatter', () => {
  const random = randomFrom(1);
  const spike = curveOf({ type: 'gaussian', origin: 0, params: [5, 11, 0.008, 1] });
  const y = times.map(time => spike(time) + 0.001 * random.normal());
  expect(fit('gaussian', times, y).params).toEqual(near([5, 11, 0.008, 1], 2));
});

test('many exact points give an exact fit', () => {
  const y = times.map(curveOf({ type: 'cubic', origin: 0, params: [0.5, -2, 1, 7] }));
  expect(fit('cubic', times, y)).toMatchObject({ params: near([0.5, -2, 1, 7]), errors: [0, 0, 0, 0], r2: 1 });
});
