import type { ClockPort } from '../../App/Platform/Clock/ClockPort';

/** Follows `Date`, so that Jest's fake timers drive it. */
export function fakeClock(): ClockPort {
  return { now: () => Date.now(), date: () => new Date() };
}
