import fc from 'fast-check';

import { LONGEST_TRACK, placeOf, scrolled } from '../../App/Components/Displays/Table/LongScroll';

const MILLION_ROWS = 32_000_000;

test('a short table scrolls one to one', () => {
  expect(scrolled({ track: 0, top: 0 }, 90_000, 200_000)).toEqual({ track: 90_000, top: 90_000 });
});

test('jumps reach the start, the middle and the very end of a million rows', () => {
  const start = { track: 0, top: 0 };
  expect(scrolled(start, LONGEST_TRACK / 2, MILLION_ROWS).top).toBe(MILLION_ROWS / 2);
  const end = scrolled(start, LONGEST_TRACK, MILLION_ROWS);
  expect(end.top).toBe(MILLION_ROWS);
  expect(scrolled(end, 0, MILLION_ROWS)).toEqual(start);
});

test('a wheel never skips a row, and never runs out of track before the table ends', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 600_000 }),
      fc.integer({ min: 50, max: 900 }),
      fc.boolean(),
      (distance, notch, upward) => {
        const goal = upward ? 0 : MILLION_ROWS;
        let place = placeOf(upward ? distance : MILLION_ROWS - distance, MILLION_ROWS);
        let longestStep = 0;
        for (let turn = 0; turn <= distance / notch + 1; turn++) {
          const next = scrolled(
            place,
            Math.max(0, Math.min(LONGEST_TRACK, place.track + (upward ? -notch : notch))),
            MILLION_ROWS,
          );
          longestStep = Math.max(longestStep, Math.abs(next.top - place.top));
          place = next;
        }
        expect(longestStep).toBeLessThanOrEqual(notch);
        expect(Math.abs(place.top - goal)).toBeLessThanOrEqual(1);
      },
    ),
  );
});
