import type { Measurement } from '../../Models/Measurement';
import type { Overload } from '../../Models/Overload';
import type { Clock, Pacing, SampleSink, Sensor } from '../../Sensors/Sensor';
import { OverloadWatch } from './OverloadWatch';

const STALE_INTERVALS = 3;
const LEAST_STALE_MS = 2000;

interface Channel {
  latest: number;
  /** A free-running sensor can fall silent with its link up, and its last value must not pass for live. */
  staleAtMs: number;
  nextIndex: number;
  pacing?: Pacing;
  watch: OverloadWatch;
}

interface Stream {
  /** Equal for streams of the same measurements at the same rate. */
  key: string;
  claimant?: SampleSink;
}

/** One connected sensor: its current stream, and each streamed measurement's last value and overload. */
export class Station {
  private readonly channels = new Map<string, Channel>();
  private stream: Stream | null = null;

  constructor(
    readonly sensor: Sensor,
    private readonly now: Clock,
    private readonly onOverloadChange: () => void,
  ) {}

  get claimed(): boolean {
    return this.stream?.claimant !== undefined;
  }

  latest(measurementId: string): number | undefined {
    const channel = this.channels.get(measurementId);
    return channel && this.now() > channel.staleAtMs ? NaN : channel?.latest;
  }

  overloads(): Overload[] {
    const { model } = this.sensor.device;
    return [...this.channels.values()].flatMap(({ watch: { measurement, limit } }) =>
      limit === null ? [] : { model, measurement, limit },
    );
  }

  /** Leaves a stream that is already right alone, unless there is a claimant to start afresh for. */
  async run(measurements: readonly Measurement[], rateHz: number, claimant?: SampleSink): Promise<void> {
    this.keepChannels(measurements);
    if (measurements.length === 0) return this.halt();
    const ids = measurements.map(measurement => measurement.id);
    const stream: Stream = { key: JSON.stringify([rateHz, [...ids].sort()]), claimant };
    if (!claimant && stream.key === this.stream?.key) return;
    this.stream = stream;
    try {
      await this.sensor.start(ids, rateHz, this.sinkFor(stream, 1000 / rateHz));
    } catch (error) {
      if (this.stream === stream) throw error;
    }
  }

  /** A sensor that fails to stop is ignored from here on all the same. */
  halt(): void {
    if (this.stream) this.sensor.stop().catch(() => undefined);
    this.stream = null;
  }

  forgetReadings(): void {
    for (const channel of this.channels.values()) {
      channel.latest = NaN;
      channel.watch.reset();
    }
  }

  keepChannels(measurements: readonly Measurement[]): void {
    for (const [id, channel] of this.channels) {
      if (measurements.some(measurement => measurement.id === id)) continue;
      this.channels.delete(id);
      channel.watch.reset();
    }
    for (const measurement of measurements) {
      const watch = this.channels.get(measurement.id)?.watch ?? new OverloadWatch(measurement, this.onOverloadChange);
      watch.measurement = measurement;
      if (!this.channels.has(measurement.id))
        this.channels.set(measurement.id, { latest: NaN, nextIndex: 0, staleAtMs: Infinity, watch });
    }
  }

  private sinkFor(stream: Stream, periodMs: number): SampleSink {
    const channelOf = (id: string): Channel | undefined => (this.stream === stream ? this.channels.get(id) : undefined);
    return {
      begin: (id, pacing) => {
        const channel = channelOf(id);
        if (!channel) return;
        channel.nextIndex = 0;
        channel.pacing = pacing;
        if (pacing.kind !== 'free') channel.staleAtMs = Infinity;
        stream.claimant?.begin(id, pacing);
      },
      batch: (id, startIndex, values) => {
        const channel = channelOf(id);
        const count = values.length;
        if (!channel || count === 0) return;
        if (startIndex > channel.nextIndex) channel.watch.see(NaN);
        channel.watch.seeAll(values);
        channel.nextIndex = startIndex + count;
        channel.latest = values[count - 1];
        stream.claimant?.batch(id, startIndex, values);
      },
      reading: (id, atMs, value) => {
        const channel = channelOf(id);
        if (!channel) return;
        const { pacing } = channel;
        if (pacing?.kind === 'free') {
          channel.staleAtMs = this.now() + Math.max(LEAST_STALE_MS, STALE_INTERVALS * (pacing.intervalMs ?? periodMs));
        }
        if (pacing?.kind === 'onChange') channel.watch.seeHeld(value, periodMs);
        else channel.watch.see(value);
        channel.latest = value;
        stream.claimant?.reading(id, atMs, value);
      },
    };
  }
}
