import type { Measurement } from './Measurement';

export type ProbePart = Pick<
  Measurement,
  'name' | 'unit' | 'quantity' | 'component' | 'minValid' | 'maxValid' | 'maxRateHz'
>;

/** A kind of probe that plugs into an interface unit. It has one part for each thing that it measures. */
export interface ProbeKind {
  id: string;
  name: string;
  parts: readonly ProbePart[];
}
