import fc from 'fast-check';

import { isScribble, piecesInside, straightened } from '../../App/Components/Displays/Canvas/Polyline';
import { autoX, autoY } from '../../App/Components/Displays/Graph/Autoscale';
import type { GraphModel, Trace } from '../../App/Components/Displays/Graph/GraphModel';
import { envelopeOutline, exactOutline, type Outline } from '../../App/Components/Displays/Graph/Outline';
import { toPixel } from '../../App/Components/Displays/Graph/Scale';
import { Scatter } from '../../App/Components/Displays/Graph/Scatter';
import { Decimator } from '../../App/Signal/Decimation';
import { evenTime, seriesOf } from '../../App/Signal/Views';

const EVERYWHERE = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };
const HALF_LINE_WIDTH = 1;
const Y_SCALE = { min: -100, max: 100, from: 200, to: 0 };
const level = fc.integer({ min: -100, max: 100 });
const sample = fc.oneof({ arbitrary: level, weight: 20 }, { arbitrary: fc.constant(NaN), weight: 1 });

function traceOf(values: ArrayLike<number>, more: Partial<Trace> = {}): Trace {
  const y = seriesOf(values);
  return { label: '', color: '', x: evenTime(y, 1), y, ascending: true, marks: 'line', axis: 0, ...more };
}

function distanceToLine(x: number, y: number, line: readonly number[]) {
  let least = Infinity;
  for (const piece of piecesInside(line, EVERYWHERE)) {
    for (let index = 0; index < piece.length; index += 2) {
      const [x1, y1, x2 = x1, y2 = y1] = piece.slice(index, index + 4);
      const along = ((x - x1) * (x2 - x1) + (y - y1) * (y2 - y1)) / ((x2 - x1) ** 2 + (y2 - y1) ** 2) || 0;
      const share = Math.max(0, Math.min(1, along));
      least = Math.min(least, Math.hypot(x1 + share * (x2 - x1) - x, y1 + share * (y2 - y1) - y));
    }
  }
  return least;
}

function isInked({ line, band }: Outline, x: number, y: number) {
  for (let index = 0; index < band.length; index += 3) {
    const [left, top, bottom, right, nextTop, nextBottom] = band.slice(index, index + 6);
    const share = (x - left) / (right - left);
    const outside = Math.max(top + share * (nextTop - top) - y, y - bottom - share * (nextBottom - bottom));
    if (share >= 0 && share <= 1 && outside <= HALF_LINE_WIDTH + 1e-9) return true;
  }
  return distanceToLine(x, y, line) <= 1.5;
}

describe('a trace against time', () => {
  test('every sample lies on the ink, however many share a pixel column', () => {
    const walk = fc
      .array(fc.integer({ min: -3, max: 3 }), { minLength: 60, maxLength: 400, size: 'max' })
      .map(steps => {
        let height = 0;
        return steps.map(step => (height = Math.max(-100, Math.min(100, height + step))));
      });
    fc.assert(
      fc.property(fc.oneof(walk, fc.array(sample, { minLength: 60, maxLength: 400, size: 'max' })), values => {
        const trace = traceOf(values);
        const xScale = { min: 0, max: values.length, from: 10, to: 50 };
        const outline = envelopeOutline(trace, new Decimator(trace.x, trace.y), xScale, Y_SCALE);
        const lost = values.filter(
          (value, row) => !Number.isNaN(value) && !isInked(outline, toPixel(xScale, row), toPixel(Y_SCALE, value)),
        );
        expect(lost).toEqual([]);
      }),
    );
  });

  test.each([
    ['sparse', 100],
    ['dense', 100_000],
  ])('a gap breaks a %s line and is marked', (density, count) => {
    const trace = traceOf(new Float64Array(count).fill(NaN, count * 0.4, count * 0.6));
    const xScale = { min: 0, max: count, from: 0, to: 200 };
    const outline =
      density === 'dense'
        ? envelopeOutline(trace, new Decimator(trace.x, trace.y), xScale, Y_SCALE)
        : exactOutline(trace, xScale, Y_SCALE, false);
    expect([70, 85, 100, 115, 130].map(x => isInked(outline, x, 100))).toEqual([true, false, false, false, true]);
    expect(outline.gaps.map(x => Math.round(x / 10))).toEqual([8, 12]);
  });

  test('a pause in uneven times is crossed by a line, also in a view that holds no sample, but not by points', () => {
    const x = seriesOf(Float64Array.from({ length: 20_000 }, (_, row) => row / 200 + (row < 10_000 ? 0 : 100)));
    const crosses = (marks: Trace['marks'], min: number, max: number) => {
      const trace = traceOf(new Float64Array(20_000), { x, marks });
      const xScale = { min, max, from: min, to: max };
      return isInked(envelopeOutline(trace, new Decimator(x, trace.y), xScale, Y_SCALE), 100, 100);
    };
    for (const min of [0, 90])
      for (const max of [110, 200])
        expect([crosses('line', min, max), crosses('points', min, max)]).toEqual([true, false]);
  });

  test('buckets kept from frame to frame equal fresh ones, while the series grows and the view slides', () => {
    const frame = fc.record({
      added: fc.array(sample, { maxLength: 60 }),
      firstKey: fc.integer({ min: -3, max: 25 }),
      corrected: fc.nat(9),
    });
    fc.assert(
      fc.property(fc.array(frame, { minLength: 2, maxLength: 20, size: 'max' }), frames => {
        const y = seriesOf([]);
        const x = evenTime(y, 10);
        const kept = new Decimator(x, y);
        for (const { added, firstKey, corrected } of frames) {
          y.append(added);
          if (corrected === 0 && y.length > 0) y.set(y.length >> 1, 1000);
          expect(kept.summarise(0.37, firstKey, 12)).toEqual(new Decimator(x, y).summarise(0.37, firstKey, 12));
        }
      }),
    );
  });
});

describe('a trace against another column', () => {
  const X_SCALE = { min: -100, max: 100, from: 0, to: 200 };

  test('a line joins unsorted points in the order of their rows', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(level, level), { minLength: 2, maxLength: 40 }), points => {
        const trace = traceOf(
          points.map(([, y]) => y),
          { x: seriesOf(points.map(([x]) => x)), ascending: false },
        );
        const { line } = new Scatter(trace, X_SCALE, Y_SCALE, 1, 0).advance(points.length, Infinity);
        points.slice(1).forEach(([x, y], before) => {
          const [midX, midY] = [(x + points[before][0]) / 2, (y + points[before][1]) / 2];
          expect(distanceToLine(toPixel(X_SCALE, midX), toPixel(Y_SCALE, midY), line)).toBeLessThan(1.5);
        });
      }),
    );
  });

  test('a loop drawn two hundred times costs no more than its ink', () => {
    const angles = Float64Array.from({ length: 2e5 }, (_, row) => row / 159);
    const trace = traceOf(
      angles.map(angle => 90 * Math.sin(angle)),
      { x: seriesOf(angles.map(angle => 90 * Math.cos(angle))), ascending: false, marks: 'points' },
    );
    const { dots } = new Scatter(trace, X_SCALE, Y_SCALE, 2, 0).advance(2e5, Infinity);
    expect(dots.length).toBeGreaterThan(280);
    expect(dots.length).toBeLessThan(400);
  });
});

describe('lines', () => {
  test('a segment from far outside is cut to the box', () => {
    const [piece] = piecesInside([-1e9, -1e9, 1e9, 1e9], { x: 0, y: 0, width: 100, height: 50 });
    expect(piece.map(Math.round)).toEqual([0, 0, 50, 50]);
    expect(piecesInside([-5, -5, 200, -5, 200, 200], { x: 0, y: 0, width: 100, height: 50 })).toEqual([]);
  });

  test('straightening keeps every point within a third of a pixel, and the tips of spikes', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -8, max: 8 }), { minLength: 2, maxLength: 80, size: 'max' }), heights => {
        const line = heights.flatMap((height, column) => [column / 2, height ** 3 / 50]);
        const kept = straightened(line);
        for (let index = 0; index < line.length; index += 2)
          expect(distanceToLine(line[index], line[index + 1], kept)).toBeLessThan(0.34);
      }),
    );
    expect(straightened([0, 0, 1, 1, 2, 2, 3, 3, 1, 1])).toEqual([0, 0, 3, 3, 1, 1]);
  });
});

describe('automatic axes', () => {
  const ramp = (length: number, more?: Partial<Trace>) =>
    traceOf(
      Array.from({ length }, (_, row) => row),
      more,
    );
  const modelOf = (traces: Trace[], more: Partial<GraphModel> = {}): GraphModel => ({
    xAxis: { name: 'Time', unit: 's' },
    yAxes: [{ name: 'Force', unit: 'N' }],
    traces,
    ...more,
  });

  test('a recording leaves room ahead, and a finished run fills the width', () => {
    expect(autoX(modelOf([ramp(4, { growing: true })]), {})).toEqual({ min: 0, max: 10 });
    expect(autoX(modelOf([ramp(24, { growing: true })]), {})).toEqual({ min: 0, max: 30 });
    expect(autoX(modelOf([ramp(24)]), {})).toEqual({ min: 0, max: 23 });
  });

  test('following keeps to the run being recorded, and y fits what is in view', () => {
    const model = modelOf([ramp(101, { growing: true }), ramp(500), ramp(5)], { followSpan: 10 });
    expect(autoX(model, {})).toEqual({ min: 90, max: 100 });
    expect(autoY(model, {}, 0, { min: 90, max: 100 })).toEqual({ min: 88, max: 101 });
  });

  test('a fixed range is kept, and a prediction is whole on an empty graph', () => {
    const fixed = modelOf([ramp(50)], { yAxes: [{ name: '', unit: '', range: { min: -3, max: 7 } }] });
    expect(autoY(fixed, {}, 0, { min: 0, max: 50 })).toEqual({ min: -3, max: 7 });
    expect(
      autoX(modelOf([]), {
        strokes: [
          [
            [0, 20],
            [300, 80],
          ],
        ],
      }),
    ).toEqual({ min: 0, max: 300 });
  });
});

test('a line that keeps doubling back is a scribble, and a loop gone round as often is not', () => {
  const round = (step: number) =>
    Array.from({ length: 500 }, (_, row) => [100 * Math.cos(row * step), 100 * Math.sin(row * step)]).flat();
  expect([isScribble([round(2.5)], 300), isScribble([round(0.5)], 300)]).toEqual([true, false]);
});
