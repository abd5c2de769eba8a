import { BYTES_PER_MB } from '../../contracts/mediaLimits';
import { useNumbers } from './useNumbers';

/** Writes a size as a number of megabytes, rounded up to a tenth so that a small file is not 0. */
export function useMegabytes(): (bytes: number) => string {
  const numbers = useNumbers();
  return bytes => numbers.format(Math.ceil((10 * bytes) / BYTES_PER_MB) / 10);
}
