import { NO_LIMIT, type Measurement } from '../../Models/Measurement';

export type Limits = Pick<Measurement, 'minValid' | 'maxValid'>;

export const UNLIMITED: Limits = { minValid: -NO_LIMIT, maxValid: NO_LIMIT };

// Both are shares of the range's width.
const NOISE_ALLOWANCE = 0.05;
const CLIPPING_INSET = 0.001;

/** A probe whose range has no negative part rests at or below the range's start, with noise on either side. */
export function restingLimits(min: number, max: number): Limits {
  return { minValid: min < 0 ? min : -(max - min) * NOISE_ALLOWANCE, maxValid: max };
}

/** For a share of a whole, which can rest at the top too, as a colorimeter does on its blank. */
export function shareLimits(whole: number): Limits {
  return { ...restingLimits(0, whole), maxValid: whole * (1 + NOISE_ALLOWANCE) };
}

/** A sensor that clips never reports past its range, so reaching the end has to count as overload. */
export function clippingLimits(min: number, max: number): Limits {
  const inset = (max - min) * CLIPPING_INSET;
  return { minValid: restingLimits(min, max).minValid + inset, maxValid: max - inset };
}
