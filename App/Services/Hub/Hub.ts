import type { SensorInput } from '../../Models/Experiment';
import type { Measurement } from '../../Models/Measurement';
import type { Overload } from '../../Models/Overload';
import type { Calibration } from '../../Models/Run';
import type { SampleSink, Sensor, SensorEvent } from '../../Sensors/Sensor';

export type HubEvent =
  /** A sensor's own event. After `lost`, the hub has already let the sensor go. */
  | (SensorEvent & { sensor: Sensor })
  | { type: 'attached' | 'detached'; sensor: Sensor }
  /** A sensor refused to stream. */
  | { type: 'failed'; sensor: Sensor; error: unknown }
  /** Every measurement that is overloaded now. */
  | { type: 'overloads'; overloads: Overload[] };

/** A run's sole use of its sensors. */
export interface Claim {
  /** Settles once every sensor has taken the rate. */
  started: Promise<void>;
  /** The sink gets what the sensors still hold, then nothing more. It never waits for a sensor. */
  release(): void;
}

/** The connected sensors. A sensor streams only while something observes or claims it. */
export interface Hub {
  /** Replaces any sensor with the same device id. */
  attach(sensor: Sensor): void;
  /** Disconnects the sensor, which ends a run that uses it. */
  detach(deviceId: string): Promise<void>;
  sensors(): Sensor[];
  find(measurementId: string): { sensor: Sensor; measurement: Measurement; calibration?: Calibration } | undefined;
  /** The calibrations in force, by measurement id. A run keeps those that it started with. */
  setCalibrations(calibrations: Readonly<Record<string, Calibration | undefined>>): void;

  /**
   * Streams these measurements, also those that connect later, until the returned function is called.
   * It never disturbs a run: a device that is recording streams only what the run uses.
   */
  observe(measurementIds: readonly string[], rateHz: number): () => void;
  /** The sensor's own last value, before calibration. NaN until it has one, and while it is silent or its link is down. */
  latest(measurementId: string): number;
  /** The live value as it would be recorded: calibrated, in the input's unit, zeroed and signed. */
  reading(input: SensorInput): number;

  /** Starts these measurements afresh, into `sink`. There is one claim at a time. */
  claim(measurementIds: readonly string[], rateHz: number, sink: SampleSink): Claim;
  listen(listener: (event: HubEvent) => void): () => void;
}
