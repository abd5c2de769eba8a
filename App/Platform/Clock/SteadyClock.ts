import type { ClockPort } from './ClockPort';

const LEAST_SLEEP_MS = 1000;

/**
 * The system's monotonic time stands still while many devices sleep, which would join the two
 * sides of a gap. The calendar does not, so whatever it suddenly gains is counted as sleep.
 */
export function steadyClock(monotonic: () => number): ClockPort {
  let sleptMs = 0;
  let lastLead = Infinity;
  return {
    now: () => {
      const awakeMs = monotonic();
      const lead = Date.now() - awakeMs;
      if (lead - lastLead > LEAST_SLEEP_MS) sleptMs += lead - lastLead;
      lastLead = lead;
      return awakeMs + sleptMs;
    },
    date: () => new Date(),
  };
}
