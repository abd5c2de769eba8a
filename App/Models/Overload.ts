import type { Measurement } from './Measurement';

/** A measurement that is past one of its limits. */
export interface Overload {
  /** The sensor's model name. */
  model: string;
  measurement: Measurement;
  /** The limit that was passed, in the measurement's own unit. */
  limit: number;
}
