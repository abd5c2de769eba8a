import type { Pacing } from '../../Sensors/Sensor';
import { type GridSink, Resampler } from '../../Signal/Resampler';

/** The run's time axis on the shared clock. */
export interface Grid {
  startMs: number;
  periodMs: number;
}

/** A longer wait than this many usual intervals means that a reading is missing. */
const SILENCE_INTERVALS = 1.75;
/** Radios and busy screens bunch readings by about this much without losing any. */
const LEAST_SILENCE_MS = 60;

/** Places one measurement's readings on the grid, as its pacing asks. */
export class Lane {
  private readonly resampler: Resampler;
  private holds = false;
  /** In grid steps: where a periodic stream's index 0 lies, its period, and the longest wait that is no gap. */
  private origin = 0;
  private step = 1;
  private maxSpan = 0;

  constructor(
    private readonly grid: Grid,
    sink: GridSink,
  ) {
    this.resampler = new Resampler(sink);
  }

  begin(pacing: Pacing, atMs: number): void {
    const { periodMs } = this.grid;
    this.resampler.cut();
    this.holds = pacing.kind === 'onChange';
    if (pacing.kind === 'free') {
      this.maxSpan = Math.max(LEAST_SILENCE_MS, SILENCE_INTERVALS * (pacing.intervalMs ?? periodMs)) / periodMs;
    } else if (pacing.kind === 'periodic') {
      this.step = pacing.periodMs / periodMs;
      this.maxSpan = SILENCE_INTERVALS * this.step;
      // At the run's own rate, samples are moved by under half a period so that their values stay untouched.
      this.origin = this.step === 1 ? Math.round(this.placeOf(atMs)) : this.placeOf(atMs);
    }
  }

  batch(startIndex: number, values: ArrayLike<number>): void {
    this.resampler.addEven(this.origin + startIndex * this.step, this.step, values, this.maxSpan);
  }

  reading(atMs: number, value: number): void {
    if (this.holds) this.resampler.change(this.placeOf(atMs), value);
    else this.resampler.add(this.placeOf(atMs), value, this.maxSpan);
  }

  /** Carries a held value up to now, but not across a suspension, when a change could have been missed. */
  advance(nowMs: number, wasSuspended: boolean): void {
    if (!this.holds) return;
    if (wasSuspended) this.resampler.skipTo(this.placeOf(nowMs));
    this.resampler.holdUntil(this.placeOf(nowMs));
  }

  cut(): void {
    this.resampler.cut();
  }

  private placeOf(atMs: number): number {
    return (atMs - this.grid.startMs) / this.grid.periodMs;
  }
}
