import type { Phrase } from '../../Models/Fault';
import type { ClockPort } from '../../Platform/Clock/ClockPort';
import type { RunSeries } from '../Bank/Bank';
import type { Hub } from '../Hub/Hub';
import type { Plan } from './Plan';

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
