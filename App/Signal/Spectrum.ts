import { clamp } from '../Models/Clamp';
import { Fault } from '../Models/Fault';
import { fourierMagnitudes } from './Fourier';
import { type BoundedPoints, distinctCount, pointsIn, type Range } from './Points';
import type { Samples } from './Samples';
import { Series } from './Series';
import { inSteps, stage } from './Stages';
import { evenTime } from './Views';
import type { Work } from './Work';

const MIN_SPECTRUM_POINTS = 8;
const MAX_SPECTRUM_CELLS = 2 ** 22;
/** Short signals are padded further, which draws their peaks smoothly at little cost. */
const SMOOTH_CELLS = 4096;
const SPACING_SAMPLE = 2048;
const UNEVEN_REFINEMENT = 4;
const MAX_CELLS_PER_POINT = 256;

export interface Periodogram {
  /** The amplitude of a sine wave at each frequency, in the unit of y. */
  amplitudes: Float64Array;
  /** Cycles per unit of x from one amplitude to the next. */
  frequencyStep: number;
  /** The usual step between points. */
  spacing: number;
}

export interface Peak {
  frequency: number;
  amplitude: number;
}

export interface Spectrum {
  /** Frequencies, and the amplitude at each. */
  x: Samples;
  y: Samples;
  /** Null when y does not vary. */
  peak: Peak | null;
  /** One cycle over the whole range: frequencies closer than about twice this merge. */
  resolution: number;
}

/** The usual step between points, and into how many cells to cut it so that moving them onto a grid does little harm. */
function spacingOf({ x, xExtent }: BoundedPoints): [step: number, cells: number] {
  const width = xExtent.max - xExtent.min;
  const sample = x.slice(0, SPACING_SAMPLE).sort();
  const steps = sample
    .map((value, row) => (row > 0 ? value - sample[row - 1] : 0))
    .filter(step => step > 0)
    .sort();
  const average = width / (x.length - 1);
  if (steps.length === 0) return [average, 1];
  const median = steps[(steps.length - 1) >> 1];
  const multiples = steps.map(step => Math.max(1, Math.round(step / median)));
  const isEven = steps.every((step, index) => Math.abs(step / median - multiples[index]) < 0.01);
  if (!isEven) return [clamp(median, average / 16, average), UNEVEN_REFINEMENT];
  // In a file's rounded times no one step is right, and its error would add up to whole cells.
  const usual = (sample[sample.length - 1] - sample[0]) / multiples.reduce((sum, multiple) => sum + multiple);
  return [width / Math.round(width / usual), 1];
}

function powerOfTwoFrom(least: number): number {
  return 2 ** Math.ceil(Math.log2(least));
}

/** The usual step between points, and that of the grid on which their spectrum is taken. */
export function gridOf(points: BoundedPoints): { spacing: number; step: number } {
  const [spacing, refinement] = spacingOf(points);
  const mostCells = Math.min(MAX_SPECTRUM_CELLS, MAX_CELLS_PER_POINT * points.x.length);
  return { spacing, step: Math.max(spacing / refinement, (points.xExtent.max - points.xExtent.min) / (mostCells - 1)) };
}

/** Points may be uneven, unsorted or have gaps. `taper` weighs each by its place in the range, from 0 to 1. */
export function* periodogramOf(points: BoundedPoints, taper?: (place: number) => number): Work<Periodogram> {
  const { x, y, xExtent } = points;
  const width = xExtent.max - xExtent.min;
  const { spacing, step } = gridOf(points);
  const cells = Math.round(width / step) + 1;
  const padded = Math.max(1.5 * cells, Math.min(8 * cells, SMOOTH_CELLS));
  const signal = new Float64Array(Math.min(MAX_SPECTRUM_CELLS, powerOfTwoFrom(padded)));

  let totalWeight = 0;
  let total = 0;
  function weigh(start: number, end: number): void {
    for (let row = start; row < end; row++) {
      const weight = taper ? taper((x[row] - xExtent.min) / width) : 1;
      totalWeight += weight;
      total += weight * y[row];
    }
  }
  function place(start: number, end: number): void {
    const mean = total / totalWeight;
    for (let row = start; row < end; row++) {
      const offset = x[row] - xExtent.min;
      signal[Math.round(offset / step)] += (taper ? taper(offset / width) : 1) * (y[row] - mean) * (2 / totalWeight);
    }
  }
  yield* stage(inSteps(0, x.length, weigh), 0, 0.05);
  yield* stage(inSteps(0, x.length, place), 0.05, 0.1);
  const amplitudes = yield* stage(fourierMagnitudes(signal), 0.1, 1);
  return { amplitudes, frequencyStep: 1 / (step * signal.length), spacing };
}

/** The top of the bell through a bin and its neighbours, which lies between bins. */
function refinePeak({ amplitudes, frequencyStep }: Periodogram, bin: number): Peak {
  const [before, at, after] = [bin - 1, bin, bin + 1].map(index => Math.log(amplitudes[index]));
  const shift = (before - after) / (2 * (before - 2 * at + after));
  if (!Number.isFinite(shift)) return { frequency: bin * frequencyStep, amplitude: amplitudes[bin] };
  return { frequency: (bin + shift) * frequencyStep, amplitude: Math.exp(at - ((before - after) * shift) / 4) };
}

/** The highest peaks, highest first. */
export function* peaksOf(periodogram: Periodogram, count: number): Work<Peak[]> {
  const { amplitudes } = periodogram;
  let bins: number[] = [];
  let lowest = 0;
  yield* inSteps(1, amplitudes.length, (start, end) => {
    for (let bin = start; bin < end; bin++) {
      const height = amplitudes[bin];
      if (height <= lowest || height < amplitudes[bin - 1] || height <= amplitudes[bin + 1]) continue;
      bins = [...bins, bin].sort((a, b) => amplitudes[b] - amplitudes[a]).slice(0, count);
      if (bins.length === count) lowest = amplitudes[bins[count - 1]];
    }
  });
  return bins.map(bin => refinePeak(periodogram, bin));
}

function hann(place: number): number {
  return 0.5 - 0.5 * Math.cos(2 * Math.PI * place);
}

/** The amplitude spectrum of a range, with its mean taken away and a Hann window. */
export function* spectrumOf(xs: Samples, ys: Samples, range: Range): Work<Spectrum> {
  const points = yield* stage(pointsIn(xs, ys, range), 0, 0.1);
  const width = points.xExtent.max - points.xExtent.min;
  if ((yield* stage(distinctCount(points.x, MIN_SPECTRUM_POINTS), 0.1, 0.1)) < MIN_SPECTRUM_POINTS) {
    throw new Fault('fit.tooFew', { count: MIN_SPECTRUM_POINTS });
  }
  if (points.x.length > MAX_SPECTRUM_CELLS) throw new Fault('spectrum.tooMany');
  const whole = yield* stage(periodogramOf(points, hann), 0.1, 0.9);
  const { frequencyStep, spacing } = whole;
  // Above half the sample rate there are only echoes of what lies below it.
  const amplitudes = whole.amplitudes.subarray(0, Math.round(0.5 / spacing / frequencyStep) + 1);
  if (points.yExtent.min === points.yExtent.max) amplitudes.fill(0);
  const peaks = yield* stage(peaksOf({ ...whole, amplitudes }, 1), 0.9, 0.95);
  const y = new Series('float32');
  yield* stage(
    inSteps(0, amplitudes.length, (start, end) => y.append(amplitudes.subarray(start, end))),
    0.95,
    1,
  );
  return { x: evenTime(y, 1 / frequencyStep), y, peak: peaks.at(0) ?? null, resolution: 1 / width };
}
