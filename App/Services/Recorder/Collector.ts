import type { Phrase } from '../../Models/Fault';
import { NO_LIMIT } from '../../Models/Measurement';
import type { ClockPort } from '../../Platform/Clock/ClockPort';
import type { Series } from '../../Signal/Series';
import type { RunSeries } from '../Bank/Bank';
import type { Hub } from '../Hub/Hub';
import type { Feed, Plan } from './Plan';

/** Fills a run's series in one of the two ways: continuously, or a kept row at a time. */
export interface Collector {
  elapsedSeconds(): number;
  linkDropped?(deviceId: string): void;
  keep?(): number;
  /** Lets the sensors go. The series are complete when it returns. */
  finish(): void;
}

/** What a collector is given. */
export interface Assignment {
  hub: Hub;
  clock: ClockPort;
  plan: Plan;
  series: RunSeries;
  armed: () => void;
  began: (rateHz: number, secondsAgo: number) => void;
  /** Some time has passed, and samples may have come. */
  ticked: () => void;
  /** Only the first call counts, and `finish` follows after it has returned. */
  ended: (reason: Phrase | null) => void;
}

const LARGEST_FLOAT32 = NO_LIMIT;
const LOWEST_FLOAT32 = -NO_LIMIT;

/** Appends the corrected values, flagged by the sensor's own. The limits themselves are in range, and so is a gap. */
export function recordValues(series: Series, { correction, measurement }: Feed, ownValues: ArrayLike<number>): void {
  const { scale, offset } = correction;
  const { minValid, maxValid } = measurement;
  for (let index = 0, count = ownValues.length; index < count; index++) {
    const ownValue = ownValues[index];
    const value = ownValue * scale + offset;
    series.push(value > LARGEST_FLOAT32 || value < LOWEST_FLOAT32 ? NaN : value);
    if (ownValue < minValid || ownValue > maxValid) series.flagOverload(series.length - 1);
  }
}
