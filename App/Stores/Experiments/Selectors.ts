import type { RootState } from '../Reducers';

/** The list has been read, or has failed. */
export function selectIsListed({ experiments }: RootState): boolean {
  return !!(experiments.recent || experiments.failure);
}
