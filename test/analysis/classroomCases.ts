import { max, min } from 'simple-statistics';

import { FIT_TYPES } from '../../App/Models/FitResult';
import { curveOf } from '../../App/Signal/Fits/Curves';

/** Park and Miller's generator, so that a case can be made again from its seed. */
export function randomFrom(seed) {
  let state = ((seed * 7919 + 104729) % 2147483646) + 1;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  for (let warmUp = 0; warmUp < 5; warmUp++) next();
  const between = (low, high) => low + (high - low) * next();
  return {
    between,
    spread: (low, high) => Math.exp(between(Math.log(low), Math.log(high))),
    chance: share => next() < share,
    sign: () => (next() < 0.5 ? -1 : 1),
    normal: () => Math.sqrt(-2 * Math.log(next())) * Math.cos(2 * Math.PI * next()),
  };
}

function trueCurve(type, random, start, width, count) {
  const size = random.sign() * random.spread(1e-3, 1e3);
  const level = random.sign() * Math.abs(size) * random.spread(0.01, 300);
  const weights = terms =>
    Array.from({ length: terms }, (_, term) => (size * random.normal()) / width ** (terms - term));
  const folds = random.sign() * random.spread(0.5, 15);
  const params = {
    linear: () => [...weights(1), level],
    quadratic: () => [...weights(2), level],
    cubic: () => [...weights(3), level],
    exponential: () => [size / Math.max(1, Math.exp(folds)), folds / width, Math.abs(level) + 2 * Math.abs(size)],
    power: () => [Math.abs(size), random.sign() * random.between(0.3, 3)],
    logarithmic: () => [size, level],
    sine: () => [size, (2 * Math.PI * random.spread(0.5, count / 4)) / width, random.between(-3, 3), level],
    gaussian: () => [
      size,
      width * random.between(-0.02, 1.02),
      width * random.spread(Math.max(0.02, 2 / count), 0.4),
      level,
    ],
  }[type]();
  return curveOf({ type, params, origin: ['power', 'logarithmic'].includes(type) ? 0 : start });
}

/** Data as a class might record it: even or not, in any order, noisy, near zero or far from it, with gaps. */
export function classroomCase(seed, type = FIT_TYPES[seed % FIT_TYPES.length], [fewest, most] = [10, 1500]) {
  const random = randomFrom(seed);
  const count = Math.round(random.spread(fewest, most));
  const width = random.spread(0.01, 3000);
  const mayStartAtZero = !['power', 'logarithmic'].includes(type) && random.chance(0.4);
  const start = mayStartAtZero ? 0 : width * random.spread(0.02, type === 'power' ? 10 : 3000);
  const spacing = random.between(0, 1);
  const places = Array.from({ length: count }, (_, row) => {
    if (spacing < 0.5) return row / (count - 1);
    return spacing < 0.75 ? (row + random.between(0, 0.8)) / count : random.between(0, 1);
  });
  if (random.chance(0.5)) places.sort((a, b) => a - b);
  const x = places.map(place => start + width * place);
  const clean = x.map(trueCurve(type, random, start, width, count));
  const noise = (max(clean) - min(clean)) * random.spread(0.001, 0.1);
  const gapFrom = count > 30 && random.chance(0.2) ? random.between(0, count) : Infinity;
  const y = clean.map((value, row) => {
    const read = value + noise * random.normal();
    if (row > gapFrom && row < gapFrom + count / 20) return NaN;
    return Math.fround(type === 'power' ? Math.abs(read) : read);
  });
  const errorOf = fitted => y.reduce((sum, value, row) => sum + ((value - fitted[row]) ** 2 || 0), 0);
  return { type, x, y, trueError: errorOf(clean), errorOf: curve => errorOf(x.map(curve)) };
}
