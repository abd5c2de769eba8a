import type { Clock, Pacing, SampleSink } from '../Sensor';
import { PATIENCE_MS } from './Gatt';
import { JITTER_MS, SampleCounter, type BatchOutlet } from './SampleCounter';

const WATCH_TICK_MS = 500;

const LATENESS_KEPT = 0.25;

/** A radio delivers in bunches, so most of a slight lateness is the radio's and not the board's. */
function evenedOut(arrivedMs: number, dueMs: number): number {
  const lateMs = arrivedMs - dueMs;
  return lateMs > 0 && lateMs <= JITTER_MS ? dueMs + LATENESS_KEPT * lateMs : arrivedMs;
}

/** One stream's way from the drivers to a sink. It falls silent once closed, and notices a silent device. */
export class Feed {
  closed = false;
  private readonly holders: { flush(): void }[] = [];
  /** The usual time between values, for each channel that has to keep sending. */
  private readonly expected = new Map<string, number>();
  private quietMs = 0;
  private readonly timers: ReturnType<typeof setInterval>[] = [];

  constructor(
    private readonly sink: SampleSink,
    private readonly idOf: (key: string) => string,
    readonly clock: Clock,
    onSilent: () => void,
  ) {
    // Counting ticks, not the clock, keeps time for which the app was suspended from being blamed on the sensor.
    this.every(WATCH_TICK_MS, () => {
      this.quietMs += WATCH_TICK_MS;
      if (this.quietMs > PATIENCE_MS + Math.min(...this.expected.values())) onSilent();
    });
  }

  /** Repeats a task until the feed closes. */
  every(intervalMs: number, task: () => void): void {
    if (!this.closed) this.timers.push(setInterval(task, intervalMs));
  }

  /** For evenly spaced samples. `holderFor` makes what numbers them, and that is flushed when the feed closes. */
  periodic<Holder extends { flush(): void }>(
    key: string,
    periodMs: number,
    holderFor: (outlet: BatchOutlet) => Holder,
  ): Holder {
    const id = this.begin(key, { kind: 'periodic', periodMs }, periodMs);
    const holder = holderFor((startIndex, values) => {
      this.quietMs = 0;
      if (!this.closed) this.sink.batch(id, startIndex, values);
    });
    this.holders.push(holder);
    return holder;
  }

  /** For evenly spaced samples that carry no sequence. */
  counted(key: string, periodMs: number): SampleCounter {
    return this.periodic(key, periodMs, outlet => new SampleCounter(periodMs, this.clock, outlet));
  }

  /**
   * For packets that come about every `intervalMs` or, without it, only when a value changes.
   * Several values in one packet were taken over the time since the packet before.
   */
  readings(key: string, intervalMs?: number): (...values: number[]) => void {
    const id = this.begin(key, intervalMs ? { kind: 'free', intervalMs } : { kind: 'onChange' }, intervalMs);
    const spacingMs = intervalMs ?? 0;
    let lastMs = -Infinity;
    return (...values) => {
      this.quietMs = 0;
      if (this.closed) return;
      const atMs = intervalMs ? evenedOut(this.clock(), lastMs + intervalMs) : this.clock();
      const stepMs = Math.min(atMs - lastMs, spacingMs) / values.length;
      values.forEach((value, place) =>
        this.sink.reading(id, atMs - (values.length - 1 - place) * stepMs, finiteOrGap(value)),
      );
      lastMs = atMs;
    };
  }

  /** Stops waiting for channels that are gone, such as those of an unplugged probe. */
  expectOnly(keys: readonly string[]): void {
    for (const key of this.expected.keys()) if (!keys.includes(key)) this.expected.delete(key);
  }

  close(): void {
    for (const timer of this.timers) clearInterval(timer);
    for (const holder of this.holders.splice(0)) holder.flush();
    this.closed = true;
  }

  private begin(key: string, pacing: Pacing, intervalMs?: number): string {
    const id = this.idOf(key);
    this.quietMs = 0;
    if (intervalMs) this.expected.set(key, intervalMs);
    if (!this.closed) this.sink.begin(id, pacing);
    return id;
  }
}

export function finiteOrGap(value: number): number {
  return Number.isFinite(value) ? value : NaN;
}
