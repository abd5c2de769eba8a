import { MAX_RATE_HZ } from '../../contracts/limits';
import type { Quantity, VectorComponent } from '../../contracts/quantities';

export interface Measurement {
  /** Stable across connections, and different for each device, port and probe kind. */
  id: string;
  deviceId: string;
  /** In English or as the device gives it. Known names are translated when shown. */
  name: string;
  unit: string;
  quantity: Quantity;
  component?: VectorComponent;
  /** Inclusive and finite, so that they survive JSON. */
  minValid: number;
  maxValid: number;
  maxRateHz: number;
  /** Not selected by connecting alone. */
  secondary?: boolean;
  /** The port of an interface unit, from 1, and the name of the probe in it. */
  socket?: { port: number; probe: string };
  /** The ids of measurements that the device cannot take together with this one. */
  excludes?: string[];
  /** Set on a bare channel, which the user may label. It stays the same whatever the label. */
  bareId?: string;
}

/** What the user says that a bare channel carries: a name and unit, or one measurement of a catalogue kind. */
export type ChannelLabel = { name: string; unit: string } | { kindId: string; part: number };

/** The limit of a channel that states none: the largest float32. */
export const NO_LIMIT = 3.4028234663852886e38;

export function rateCapHz(measurements: readonly Pick<Measurement, 'maxRateHz'>[]): number {
  return Math.min(MAX_RATE_HZ, ...measurements.map(measurement => measurement.maxRateHz));
}

export function clash(a: Measurement, b: Measurement): boolean {
  return Boolean(a.excludes?.includes(b.id) || b.excludes?.includes(a.id));
}

/** Leaves out each measurement that cannot be taken together with an earlier one. */
export function withoutClashes(measurements: readonly Measurement[]): Measurement[] {
  const kept: Measurement[] = [];
  for (const measurement of measurements) {
    if (!kept.some(other => clash(measurement, other))) kept.push(measurement);
  }
  return kept;
}
