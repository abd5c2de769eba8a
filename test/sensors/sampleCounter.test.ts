import fc from 'fast-check';

import { SampleCounter } from '../../App/Sensors/Wireless/SampleCounter';

/** Sends each sample's true number as its value, and gives the index that each was placed at. */
function place(periodMs: number, arrivals: [atMs: number, sample: number][]) {
  let now = 0;
  const placed = new Map<number, number>();
  const counter = new SampleCounter(
    periodMs,
    () => now,
    (start, values) => Array.from(values).forEach((sample, step) => placed.set(sample, start + step)),
  );
  for (const [atMs, sample] of arrivals) {
    now = Math.max(now, atMs);
    counter.push([sample]);
  }
  counter.flush();
  expect(placed.size).toBe(arrivals.length);
  return Math.max(...[...placed].map(([sample, index]) => Math.abs(index - sample)));
}

const numbers = (count: number) => Array.from({ length: count }, (_, sample) => sample);

test('jitter and a stall that catches up make no gap', () => {
  const jitters = fc.array(fc.nat(90), { minLength: 300, maxLength: 300 });
  fc.assert(
    fc.property(jitters, fc.nat(3000), (jitter, stallMs) => {
      const arrivals = numbers(300).map((sample): [number, number] => {
        const atMs = 20 * sample + jitter[sample];
        return [atMs > 1000 ? Math.max(atMs, 1000 + stallMs) : atMs, sample];
      });
      expect(place(20, arrivals)).toBe(0);
    }),
  );
});

test('a backlog that drains slowly makes no gap', () => {
  expect(
    place(
      20,
      numbers(400).map(sample => [
        sample < 50 ? 20 * sample : Math.max(20 * sample, 2500 + 10 * (sample - 50)),
        sample,
      ]),
    ),
  ).toBe(0);
});

test.each([
  [20, 25],
  [100, 3],
  [1000, 1],
])('at a period of %d ms, %d lost samples leave a gap of that length', (periodMs, lost) => {
  const kept = numbers(200).filter(sample => sample % 70 < 60 - lost || sample % 70 >= 60);
  expect(
    place(
      periodMs,
      kept.map(sample => [periodMs * sample + 7, sample]),
    ),
  ).toBe(0);
});

test.each([0.985, 1.015])('a clock that runs at %d of its stated pace makes no gap in an hour', pace => {
  expect(
    place(
      100,
      numbers(36_000).map(sample => [100 * pace * sample, sample]),
    ),
  ).toBe(0);
});
