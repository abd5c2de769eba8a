import type { Samples } from './Samples';

/** The first index in [from, to) whose value is at least `value`, or else `to`. The values must ascend. */
export function lowerBound(samples: Samples, value: number, from = 0, to = samples.length): number {
  let low = from;
  let high = to;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (samples.at(middle) < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** As `lowerBound`, but it gallops out from a guess, so a good guess costs two reads. */
export function lowerBoundNear(samples: Samples, value: number, guess: number, from: number, to: number): number {
  let high = guess < from ? from : guess > to ? to : guess;
  let low = high;
  for (let step = 1; low > from && samples.at(low - 1) >= value; step *= 2) {
    high = low - 1;
    low = Math.max(from, low - step);
  }
  for (let step = 1; high < to && samples.at(high) < value; step *= 2) {
    low = high + 1;
    high = Math.min(to, high + step);
  }
  return low === high ? low : lowerBound(samples, value, low, high);
}
