import FFT from 'fft.js';

import { inSteps, ROWS_PER_STEP, stage } from './Stages';
import type { Work } from './Work';

/**
 * The magnitudes of a real signal's Fourier transform, from 0 to half its length, which is a power of two from 16 up.
 * The signal is read as a table and transformed by columns and then by rows (Bailey's four steps), so that a long
 * transform is many short ones with pauses between them.
 */
export function* fourierMagnitudes(signal: Float64Array): Work<Float64Array> {
  const size = signal.length;
  const height = 2 ** Math.ceil(Math.log2(size) / 2);
  const width = size / height;
  // The rows past the middle mirror those before it.
  const rows = height / 2 + 1;
  const table = new Float64Array(2 * rows * width);
  const transformed = new Float64Array(2 * height);

  const down = new FFT(height);
  const column = new Float64Array(height);
  function transformColumns(start: number, end: number): void {
    for (let across = start; across < end; across++) {
      for (let row = 0; row < height; row++) column[row] = signal[row * width + across];
      down.realTransform(transformed, column);
      for (let row = 0; row < rows; row++) {
        const angle = (-2 * Math.PI * across * row) / size;
        const cos = Math.cos(angle);
        const sin = Math.sin(angle);
        const real = transformed[2 * row];
        const imaginary = transformed[2 * row + 1];
        const cell = 2 * (row * width + across);
        table[cell] = real * cos - imaginary * sin;
        table[cell + 1] = real * sin + imaginary * cos;
      }
    }
  }

  const along = new FFT(width);
  const magnitudes = new Float64Array(size / 2 + 1);
  function transformRows(start: number, end: number): void {
    for (let row = start; row < end; row++) {
      along.transform(transformed, table.subarray(2 * row * width, 2 * (row + 1) * width));
      for (let across = 0; across < width; across++) {
        const bin = row + height * across;
        const real = transformed[2 * across];
        const imaginary = transformed[2 * across + 1];
        magnitudes[2 * bin > size ? size - bin : bin] = Math.sqrt(real * real + imaginary * imaginary);
      }
    }
  }

  const linesPerStep = Math.ceil(ROWS_PER_STEP / 2 / height);
  yield* stage(inSteps(0, width, transformColumns, linesPerStep), 0, 0.5);
  yield* stage(inSteps(0, rows, transformRows, linesPerStep), 0.5, 1);
  return magnitudes;
}
