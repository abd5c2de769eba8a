import type { Precision } from '../../../Models/Run';
import { newValues, type BlockValues } from '../../../Models/SampleBlock';
import type { ByteStream } from '../ByteStream';

// Series are little-endian, as typed arrays are on every system that Kymo runs on.
export const VALUE_BYTES: Record<Precision, number> = { float32: 4, float64: 8 };

/** A multiple of eight, so that each batch starts on a byte of the overload flags. */
const BATCH_VALUES = 1 << 15;

/** Hands over a series' bytes as values, with the index of the first. The values are reused for the next batch. */
export async function readValues(
  stream: ByteStream,
  precision: Precision,
  length: number,
  take: (values: BlockValues, startIndex: number) => Promise<void>,
): Promise<void> {
  const values = newValues(precision, Math.min(length, BATCH_VALUES));
  const bytes = new Uint8Array(values.buffer);
  let filled = 0;
  let startIndex = 0;
  await stream(async chunk => {
    for (let at = 0; at < chunk.length;) {
      const part = chunk.subarray(at, at + bytes.length - filled);
      bytes.set(part, filled);
      at += part.length;
      filled += part.length;
      const count = Math.min(values.length, length - startIndex);
      if (filled < count * VALUE_BYTES[precision]) continue;
      await take(values.subarray(0, count), startIndex);
      startIndex += count;
      filled = 0;
    }
  });
}

/** Gives a test for successive batches of a series: values are finite or gaps, and times never fall. */
export function soundness(isTime: boolean): (values: BlockValues) => boolean {
  let latest = -Infinity;
  return values => {
    for (let index = 0; isTime && index < values.length; index++) {
      if (values[index] < latest) return false;
      if (values[index] > latest) latest = values[index];
    }
    return !values.includes(Infinity) && !values.includes(-Infinity);
  };
}
