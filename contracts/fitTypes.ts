// prettier-ignore
export const FIT_TYPES = [
  'linear', 'quadratic', 'cubic', 'exponential', 'power', 'logarithmic', 'sine', 'gaussian',
] as const;

export type FitType = (typeof FIT_TYPES)[number];

/** Each fit's parameters, in the order that they are stored. */
export const FIT_PARAMETERS: Record<FitType, readonly string[]> = {
  linear: ['m', 'b'],
  quadratic: ['a', 'b', 'c'],
  cubic: ['a', 'b', 'c', 'd'],
  exponential: ['A', 'B', 'C'],
  power: ['A', 'B'],
  logarithmic: ['A', 'B'],
  sine: ['A', 'B', 'C', 'D'],
  gaussian: ['A', 'B', 'C', 'D'],
};
