import { MAX_RATE_HZ, MIN_RATE_HZ } from '../../../contracts/limits';
import { clamp } from '../../Models/Clamp';
import type { Clock } from '../Sensor';
import { PATIENCE_MS, pause } from './Gatt';

const SURVEY_MS = 1000;
const LONGEST_WAIT_MS = 8000;
const STEP_MS = 100;

/** Learns how often a board sends each channel, for protocols in which the board alone decides. */
export class PaceSurvey {
  private readonly arrivals = new Map<string, { first: number; last: number; count: number }>();

  constructor(private readonly clock: Clock) {}

  get keys(): string[] {
    return [...this.arrivals.keys()];
  }

  heard(key: string): void {
    const now = this.clock();
    const seen = this.arrivals.get(key);
    // The first second decides, so that a later pause does not lower the rate on offer.
    if (!seen) this.arrivals.set(key, { first: now, last: now, count: 1 });
    else if (!this.knows(key)) Object.assign(seen, { last: now, count: seen.count + 1 });
  }

  knows(key: string): boolean {
    const seen = this.arrivals.get(key);
    return seen !== undefined && seen.last - seen.first >= SURVEY_MS;
  }

  /** Waits until the pace of every channel heard is known, or the board has proved slow or silent. */
  async finished(): Promise<void> {
    for (let waited = 0; waited < LONGEST_WAIT_MS; waited += STEP_MS) {
      if (this.arrivals.size > 0 && this.keys.every(key => this.knows(key))) return;
      await pause(STEP_MS);
    }
  }

  intervalMs(key: string): number {
    const seen = this.arrivals.get(key);
    return seen && this.knows(key) ? (seen.last - seen.first) / (seen.count - 1) : PATIENCE_MS;
  }
}

export function rateOfInterval(intervalMs: number): number {
  return clamp(Math.round(1000 / intervalMs), MIN_RATE_HZ, MAX_RATE_HZ);
}
