import type { Clock, Pacing, SampleSink } from '../Sensor';
import { PATIENCE_MS } from './Gatt';
import { SampleCounter, type BatchOutlet } from './SampleCounter';

const WATCH_TICK_MS = 500;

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

  /** For readings that come about every `intervalMs` or, without it, only when they change. */
  readings(key: string, intervalMs?: number): (value: number, atMs?: number) => void {
    const id = this.begin(key, intervalMs ? { kind: 'free', intervalMs } : { kind: 'onChange' }, intervalMs);
    return (value, atMs = this.clock()) => {
      this.quietMs = 0;
      if (!this.closed) this.sink.reading(id, atMs, finiteOrGap(value));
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
