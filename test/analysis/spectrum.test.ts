import { nearestRow, steppedRow } from '../../App/Signal/Cursor';
import { fourierMagnitudes } from '../../App/Signal/Fourier';
import { WHOLE_RANGE } from '../../App/Signal/Points';
import { spectrumOf } from '../../App/Signal/Spectrum';
import { tangentAt } from '../../App/Signal/Tangent';
import { seriesOf } from '../../App/Signal/Views';
import { finishNow } from '../../App/Signal/Work';
import { randomFrom } from './classroomCases';
import { faultOf, near, upTo } from './support';

const spectrum = (times, valueAt, range = WHOLE_RANGE) =>
  finishNow(spectrumOf(seriesOf(times), seriesOf(times.map(valueAt)), range));
const chord = time => 9.81 + 2 * Math.sin(2 * Math.PI * 12.34 * time) + 0.5 * Math.sin(2 * Math.PI * 3 * time);

test.each([16, 32, 512])('the transform of %i values agrees with its definition', size => {
  const signal = upTo(size, randomFrom(size).normal);
  const along = (wave, bin) =>
    signal.reduce((sum, value, row) => sum + value * wave((2 * Math.PI * bin * row) / size), 0);
  const expected = upTo(size / 2 + 1, bin => Math.hypot(along(Math.cos, bin), along(Math.sin, bin)));
  expect(Array.from(finishNow(fourierMagnitudes(Float64Array.from(signal))))).toEqual(near(expected));
});

test('finds a peak between bins, with its amplitude, whatever the mean', () => {
  const { peak, resolution, x } = spectrum(
    upTo(1001, row => row / 100),
    chord,
  );
  expect([peak.frequency, peak.amplitude, resolution, x.at(x.length - 1)]).toEqual(near([12.34, 2, 0.1, 50], 3));
});

test('takes jittered times and gaps', () => {
  const random = randomFrom(3);
  const times = upTo(1000, row => (row + random.between(-0.3, 0.3)) / 100);
  const { peak, x } = spectrum(times, time => (time > 4 && time < 4.5 ? NaN : chord(time)));
  expect(peak).toEqual({ frequency: expect.closeTo(12.34, 2), amplitude: expect.closeTo(2, 1) });
  expect(x.at(x.length - 1)).toBeLessThan(55);
});

test.each([
  [30, 600, 10],
  [60, 300, 10],
  [30, 5000, 10],
])('takes times at %i Hz that a file has rounded to four decimals, %i of them', (rateHz, count, frequency) => {
  const times = upTo(count, row => Number((row / rateHz).toFixed(4)));
  const { peak } = spectrum(times, (_time, row) => Math.sin((2 * Math.PI * frequency * row) / rateHz));
  expect([peak.frequency, peak.amplitude]).toEqual([expect.closeTo(frequency, 3), expect.closeTo(1, 2)]);
});

test('looks only at the range', () => {
  const twoNotes = time => Math.sin(2 * Math.PI * (time < 5 ? 7 : 20) * time);
  expect(
    spectrum(
      upTo(1000, row => row / 100),
      twoNotes,
      { from: 6, to: 8 },
    ).peak.frequency,
  ).toBeCloseTo(20, 2);
});

test('has no peak for constant data, and refuses too few points', () => {
  expect(spectrum(upTo(50), () => 0.1).peak).toBeNull();
  expect(faultOf(() => spectrum(upTo(7), chord))).toEqual({ key: 'fit.tooFew', values: { count: 8 } });
});

describe('a cursor', () => {
  const x = seriesOf([0, 1, 3, 4, 5]);
  const y = seriesOf([0, 1, 9, NaN, 25]);

  test('lands on the nearest point and steps over gaps', () => {
    expect(nearestRow(x, y, place => Math.abs(place - 4.1))).toBe(4);
    expect([steppedRow(x, y, 2, 1), steppedRow(x, y, 4, 1), steppedRow(x, y, 4, -Infinity)]).toEqual([4, 4, 0]);
    const long = seriesOf(upTo(100_000));
    expect(nearestRow(long, long, place => Math.abs(place - 77_777.2))).toBe(77_777);
  });

  test('reads the slope on uneven steps, and none at a lone point', () => {
    expect(tangentAt(x, y, 1, 0)).toEqual({ slope: expect.closeTo(2, 9), count: 3 });
    expect(tangentAt(x, y, 4, 0)).toBeNull();
  });

  test('does not smooth an oscillation away, however far it may look', () => {
    const random = randomFrom(6);
    const times = upTo(6000, row => row / 100);
    const swing = seriesOf(times.map(time => Math.sin(2 * Math.PI * time) + 0.01 * random.normal()));
    for (const row of [3000, 3010, 3025, 3040, 3050]) {
      const { slope } = tangentAt(seriesOf(times), swing, row, 2);
      expect(Math.abs(slope - 2 * Math.PI * Math.cos(2 * Math.PI * times[row]))).toBeLessThan(0.4);
    }
  });

  test('reads the slope of the trend through noise', () => {
    const random = randomFrom(5);
    const times = upTo(5000, row => row / 100);
    const noisy = seriesOf(times.map(time => 3 * time + 0.05 * random.normal()));
    expect(tangentAt(seriesOf(times), noisy, 2500, 0.5).slope).toBeCloseTo(3, 1);
  });
});
