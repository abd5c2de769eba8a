import type { Phrase } from '../../Models/Fault';
import { FIT_PARAMETERS, type FitType } from '../../Models/FitResult';
import type { Extent } from '../Samples';

export interface FitFacts {
  count: number;
  xMin: number;
  yMin: number;
}

/** Why a fit cannot be made on such points, or null if it can. */
export function obstacleTo(type: FitType, { count, xMin, yMin }: FitFacts): Phrase | null {
  const needed = FIT_PARAMETERS[type].length;
  if (count < needed) return { key: 'fit.tooFew', values: { count: needed } };
  if (type === 'exponential' && yMin <= 0) return { key: 'fit.needsPositiveY' };
  if (type === 'logarithmic' && xMin <= 0) return { key: 'fit.needsPositiveX' };
  if (type === 'power' && (xMin <= 0 || yMin <= 0)) return { key: 'fit.needsPositiveBoth' };
  return null;
}

const SHIFTED: readonly FitType[] = ['quadratic', 'cubic', 'exponential', 'sine'];

/** Far from zero, these fits' parameters would be huge and cancel each other, so x is counted from the range's start. */
export function originFor(type: FitType, { min, max }: Extent): number {
  return SHIFTED.includes(type) && Math.max(min, -max) > max - min ? min : 0;
}
