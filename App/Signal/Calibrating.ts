import type { Measurement } from '../Models/Measurement';
import type { Calibration } from '../Models/Run';
import type { SensorDevice } from '../Models/SensorDevice';

/** What the sensor read and what it should have read, both in the measurement's own unit. */
export interface CalibrationPoint {
  reading: number;
  known: number;
}

export type CalibrationLine = Pick<Calibration, 'slope' | 'intercept'>;

export type CalibrationProblem = 'sameValue' | 'sameReading' | 'implausible';

/** How many of the latest readings show whether a sensor has settled, and how many of those are averaged. */
export const SETTLING_READINGS = 20;
export const AVERAGED_READINGS = 5;

/** A probe that is out by more than this factor is broken, or was not moved to the second standard. */
const LARGEST_FACTOR = 3;

function mean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** NaN without a reading. */
export function settledValue(readings: readonly number[]): number {
  return mean(readings.slice(-AVERAGED_READINGS));
}

/** Steady readings drift, from their first half to their second, no more than they jitter. */
export function isSteady(readings: readonly number[]): boolean {
  if (readings.length < SETTLING_READINGS) return false;
  const half = readings.length / 2;
  const jitter = mean(readings.slice(1).map((value, index) => Math.abs(value - readings[index])));
  return Math.abs(mean(readings.slice(half)) - mean(readings.slice(0, half))) <= 1.5 * jitter;
}

/** One point shifts the line that is in force. Two points replace it. */
export function lineThrough(
  [first, second]: readonly CalibrationPoint[],
  { quantity, bareId }: Pick<Measurement, 'quantity' | 'bareId'>,
  inForce?: CalibrationLine,
): CalibrationLine | CalibrationProblem {
  let slope = inForce?.slope ?? 1;
  if (second) {
    if (first.known === second.known) return 'sameValue';
    slope = (second.known - first.known) / (second.reading - first.reading);
    if (!Number.isFinite(slope)) return 'sameReading';
    // A bare channel may send converter counts, at any scale. A pH probe that runs backwards had its buffers swapped.
    const factor = quantity === 'ph' ? slope : Math.abs(slope);
    if (!bareId && (factor > LARGEST_FACTOR || factor < 1 / LARGEST_FACTOR)) return 'implausible';
  }
  const intercept = first.known - slope * first.reading;
  return Number.isFinite(Math.fround(intercept)) ? { slope, intercept } : 'implausible';
}

/** A device's microphone gives decibels of its own full scale, which mean nothing until they are given an offset. */
export function lacksScale({ transport }: SensorDevice, { quantity }: Measurement): boolean {
  return transport === 'builtin' && quantity === 'soundLevel';
}
