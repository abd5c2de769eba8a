import type { Quantity } from '../../contracts/quantities';
import { clamp } from './Clamp';

/** The rate that a new experiment starts with, by how fast its quantities change. */
export const USUAL_RATES_HZ = { motion: 100, signal: 20, slow: 2 } as const;

export type RateGroup = keyof typeof USUAL_RATES_HZ;
export type RateChoices = Partial<Record<RateGroup, number>>;

const MOTION: readonly Quantity[] = ['acceleration', 'angle', 'angularVelocity', 'force', 'length', 'speed'];

// prettier-ignore
const SIGNAL: readonly Quantity[] = [
  'airFlow', 'charge', 'current', 'illuminance', 'magneticField', 'other', 'power', 'pressure', 'soundLevel', 'voltage',
];

function groupOf(quantity: Quantity): RateGroup {
  if (MOTION.includes(quantity)) return 'motion';
  return SIGNAL.includes(quantity) ? 'signal' : 'slow';
}

/** The fastest quantity decides, within what the slowest sensor can do. */
export function defaultRateHz(quantities: readonly Quantity[], choices: RateChoices, capHz: number): number {
  const groups = quantities.length > 0 ? quantities.map(groupOf) : (['signal'] as const);
  return clamp(Math.max(...groups.map(group => choices[group] ?? USUAL_RATES_HZ[group])), 1, capHz);
}
