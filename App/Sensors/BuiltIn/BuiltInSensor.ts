import type { Measurement } from '../../Models/Measurement';
import type { SensorDevice } from '../../Models/SensorDevice';
import { takingTurns } from '../../Models/Turns';
import type { Clock, SampleSink, Sensor } from '../Sensor';

/** One value for each measurement. Only differences of `stampMs` mean anything. */
export type Report = (stampMs: number, values: readonly number[]) => void;

/** Switches the hardware on, and gives the function that switches it off. */
export type Hardware = (report: Report) => Promise<() => void>;

/** Lets the shortest delay follow a hardware clock that runs a little slow. */
const DRIFT_PER_READING_MS = 0.02;

interface Stream {
  ids: readonly string[];
  sink: SampleSink;
  /** From the hardware's stamps to the shared clock, once the first reading has come. */
  offsetMs?: number;
}

/** A sensor inside the device. Its hardware is on only while it streams, and stays on from one stream to the next. */
export class BuiltInSensor implements Sensor {
  private readonly inTurn = takingTurns();
  private stream: Stream | null = null;
  private switchOff: (() => void) | null = null;
  /** The least that arrival has trailed a stamp. A busy screen, as at the tap on Start, delays single readings by far more. */
  private leastLagMs = Infinity;

  constructor(
    readonly device: SensorDevice,
    readonly measurements: readonly Measurement[],
    private readonly hardware: Hardware,
    private readonly now: Clock,
  ) {}

  start(ids: readonly string[], _rateHz: number, sink: SampleSink): Promise<void> {
    this.stream = { ids, sink };
    return this.switchHardware();
  }

  stop(): Promise<void> {
    this.stream = null;
    return this.switchHardware();
  }

  disconnect(): Promise<void> {
    return this.stop();
  }

  /** It has no link to lose. While the system suspends it, its silence is a gap. */
  listen(): () => void {
    return () => undefined;
  }

  private switchHardware(): Promise<void> {
    return this.inTurn(async () => {
      if (this.stream) {
        this.switchOff ??= await this.hardware((stampMs, values) => this.pass(stampMs, values));
      } else {
        this.switchOff?.();
        this.switchOff = null;
        this.leastLagMs = Infinity;
      }
    });
  }

  private pass(stampMs: number, values: readonly number[]): void {
    this.leastLagMs = Math.min(this.leastLagMs + DRIFT_PER_READING_MS, this.now() - stampMs);
    if (!this.stream) return;
    const { ids, sink } = this.stream;
    const first = this.stream.offsetMs === undefined;
    const atMs = stampMs + (this.stream.offsetMs ??= this.leastLagMs);
    this.measurements.forEach(({ id, maxRateHz }, index) => {
      if (!ids.includes(id)) return;
      if (first) sink.begin(id, { kind: 'free', intervalMs: 1000 / maxRateHz });
      sink.reading(id, atMs, values[index]);
    });
  }
}
