import type { Phrase } from '../Models/Fault';
import type { Measurement } from '../Models/Measurement';
import type { SensorDevice } from '../Models/SensorDevice';

/** Milliseconds that never run backwards. All of a run's devices read the same clock. */
export type Clock = () => number;

/** How one measurement's readings are placed in time. */
export type Pacing =
  /** Samples come through `batch`, evenly spaced by the period that the device confirmed. */
  | { kind: 'periodic'; periodMs: number }
  /** Readings come through `reading` at their own pace, usually `intervalMs` apart. Silence is a gap. */
  | { kind: 'free'; intervalMs?: number }
  /** Readings come through `reading` only when they change, so the last one holds. */
  | { kind: 'onChange' };

/** Where a driver pushes its numbers, in each measurement's own unit. */
export interface SampleSink {
  /** Called before a measurement's first value, and again after each reconnection, when indices restart at 0. */
  begin(measurementId: string, pacing: Pacing): void;
  /** `startIndex` only grows, and what it skips is a gap. `values` may be reused once the call returns. */
  batch(measurementId: string, startIndex: number, values: ArrayLike<number>): void;
  /** `atMs` is on the shared clock. */
  reading(measurementId: string, atMs: number, value: number): void;
}

export type SensorEvent =
  /** The link dropped, and the sensor is trying to get it back. */
  | { type: 'dropped' }
  /** The link is back and the stream has resumed. */
  | { type: 'restored' }
  /** The sensor is gone for good: five seconds have passed since it dropped or fell silent. */
  | { type: 'lost'; reason: Phrase }
  /** `device` or `measurements` changed, as when a probe is plugged in. */
  | { type: 'described' };

/** A connected sensor, built in or wireless. It only pushes numbers. */
export interface Sensor {
  readonly device: SensorDevice;
  readonly measurements: readonly Measurement[];
  /** Streams these measurements as near the rate as the device can, in place of any earlier stream. */
  start(measurementIds: readonly string[], rateHz: number, sink: SampleSink): Promise<void>;
  /** Hands the sink whatever it holds before it returns its promise, which nobody has to await. */
  stop(): Promise<void>;
  disconnect(): Promise<void>;
  /** Returns the function that stops listening. */
  listen(listener: (event: SensorEvent) => void): () => void;
}
