import type { Clock } from '../Sensor';

export type BatchOutlet = (startIndex: number, values: ArrayLike<number>) => void;

/** Radios and busy screens delay packets by this much without losing any. */
export const JITTER_MS = 120;
/** How long late packets are given to catch up. */
const SETTLE_MS = 400;
/** How much slower than stated a device's clock may run, as a share. */
const DRIFT = 0.02;

/**
 * Numbers the samples of a protocol that has no sequence. Their lag is how far arrival trails the count.
 * Delayed packets catch up in a burst, but after a loss the lag stays higher, by the length of the gap.
 */
export class SampleCounter {
  private nextIndex = 0;
  private usualLag = Infinity;
  private held: number[] = [];
  private heldLag = Infinity;
  private heldSince = 0;
  private lossReported = false;

  constructor(
    private readonly periodMs: number,
    private readonly clock: Clock,
    private readonly outlet: BatchOutlet,
  ) {}

  push(values: readonly number[]): void {
    const now = this.clock();
    const tolerance = Math.max(JITTER_MS, 0.75 * this.periodMs);
    if (this.lagAt(now, values.length) - this.heldLag > tolerance) this.flush();

    const lag = this.lagAt(now, values.length);
    if (lag < this.heldLag - this.periodMs / 4) this.heldSince = now;
    this.heldLag = Math.min(this.heldLag, lag);
    this.held.push(...values);

    if (lag - this.usualLag <= tolerance && !this.lossReported) {
      this.usualLag = Math.min(lag, this.usualLag + DRIFT * this.held.length * this.periodMs);
      this.release();
    } else if (now - this.heldSince >= SETTLE_MS) {
      this.flush();
    }
  }

  /** The device says that it dropped samples, but not how many. */
  reportLoss(): void {
    this.flush();
    this.lossReported = true;
  }

  /** Takes the samples that are still late to follow a gap. */
  flush(): void {
    if (this.held.length === 0) return;
    const missing = Math.max(1, Math.round((this.heldLag - this.usualLag) / this.periodMs));
    this.usualLag = this.heldLag - missing * this.periodMs;
    this.nextIndex += missing;
    this.release();
  }

  private lagAt(now: number, arriving: number): number {
    return now - (this.nextIndex + this.held.length + arriving) * this.periodMs;
  }

  private release(): void {
    const { held, nextIndex } = this;
    this.held = [];
    this.heldLag = Infinity;
    this.lossReported = false;
    this.nextIndex += held.length;
    this.outlet(nextIndex, held);
  }
}
