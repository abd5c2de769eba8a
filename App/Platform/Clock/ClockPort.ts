export interface ClockPort {
  /** Milliseconds that never run backwards, and that go on while the device sleeps. */
  now: () => number;
  /** The calendar's time, which the user can set. */
  date: () => Date;
}
