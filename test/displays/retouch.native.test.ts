import { Hatching } from '../../App/Components/Displays/Canvas/Hatching';
import { RasterLayer } from '../../App/Components/Displays/Canvas/Layer';
import { Easel } from '../../App/Components/Displays/Canvas/SkiaPen';
import { pressKey } from '../../App/Components/Displays/Graph/Desk';
import type { GraphMarkup, GraphModel, Trace } from '../../App/Components/Displays/Graph/GraphModel';
import { GraphScene } from '../../App/Components/Displays/Graph/GraphScene';
import { firstFrames } from '../../App/Components/Displays/Graph/Rehearsal';
import { toPixel } from '../../App/Components/Displays/Graph/Scale';
import { TracePainter } from '../../App/Components/Displays/Graph/TracePainter';
import { Viewport } from '../../App/Components/Displays/Graph/Viewport';
import { Raster } from '../../App/Platform/Drawing/Raster.web';
import { evenTime, seriesOf } from '../../App/Signal/Views';
import { randomFrom } from '../analysis/classroomCases';
import { graphOf, inkOf, lettering, look, traceOf } from './ink';
import { screenOf, SIZE, strays } from './screens';

const FRAMES = 120;
const VOLTS = { name: 'Voltage', unit: 'V', range: { min: -2, max: 2 } };

beforeAll(() => lettering.prepare(''));

interface Case {
  rateHz: number;
  density?: number;
  size?: typeof SIZE;
  model?: Partial<GraphModel>;
  markup?: GraphMarkup;
  marks?: Trace['marks'];
  /** The x of a graph against another column. */
  xAt?: (seconds: number) => number;
  leastRetouched?: number;
}

const markers = [97, 98.2, 98.5].map(x => ({ x, label: 'Go' }));
const dashed = { yAt: () => 1.5, from: 0, to: 200, dashed: true };
const level = { yAt: () => 0.5, from: -2, to: 2, color: '#FF0000' };
const swing = { model: { xAxis: VOLTS }, xAt: (seconds: number) => 2.2 * Math.cos(seconds * 2) };

test.each<[string, Case]>([
  ['crowded points', { rateHz: 90, marks: 'points', model: { xAxis: { ...VOLTS, range: { min: 91, max: 103 } } } }],
  ['crowded points that are followed', { rateHz: 200, marks: 'points', density: 1.5, model: { followSpan: 3 } }],
  ['a line against another column', { rateHz: 30, density: 2, ...swing }],
  ['points against another column', { rateHz: 10, marks: 'points', density: 1.5, ...swing }],
  ['a line against another column, under a fit', { rateHz: 30, markup: { curves: [level] }, ...swing }],
  ['a growing band', { rateHz: 100 }],
  ['a followed band', { rateHz: 500, model: { followSpan: 3 } }],
  ['a followed line with large labels', { rateHz: 30, size: { width: 1100, height: 610 }, model: { followSpan: 10 } }],
  ['a followed line with markers', { rateHz: 30, model: { followSpan: 4, markers } }],
  [
    'points beside a second axis',
    { rateHz: 5, marks: 'points', density: 1.5, model: { followSpan: 5, yAxes: [VOLTS, VOLTS] } },
  ],
  [
    'an axis that fits the data',
    { rateHz: 30, density: 2, model: { followSpan: 2, yAxes: [{ name: '', unit: 'V' }] }, leastRetouched: 60 },
  ],
  ['a dashed curve', { rateHz: 30, model: { followSpan: 4 }, markup: { curves: [dashed] }, leastRetouched: 0 }],
])('frames that draw only their changes add up to the whole picture: %s', (_, given) => {
  const { rateHz, density = 1, markup = {}, marks = 'line', xAt, leastRetouched = 100 } = given;
  const [x, y] = [seriesOf([]), seriesOf([])];
  const trace = {
    label: 'Run 1',
    color: '#0000FF',
    x: xAt ? x : evenTime(y, rateHz),
    y,
    ascending: !xAt,
    marks,
    axis: 0,
    growing: true,
  };
  const model = { xAxis: { name: 'Time', unit: 's' }, yAxes: [VOLTS], traces: [trace], ...given.model };
  const [live, fresh] = [0, 1].map(
    () => new GraphScene({ model, markup, viewport: new Viewport(), look, plotLeft: 0 }),
  );
  const [kept, whole] = [0, 1].map(() => screenOf(density, false, given.size));

  for (let frame = 1; frame <= FRAMES; frame++) {
    for (let seconds; (seconds = y.length / rateHz) < 96 + frame / 19;) {
      const noise = rateHz >= 100 ? (y.length % 2) / 2 : 0;
      x.push(xAt && seconds > 96 ? xAt(seconds) : NaN);
      y.push(seconds > 99 && seconds < 99.5 ? NaN : Math.sin(seconds * 3) + noise);
    }
    kept.show(live, frame > 1);
    if (frame % 10 > 0) continue;
    whole.show(fresh, false);
    const slack = Math.ceil(2 * density);
    expect([frame, ...strays(kept.raster, whole.raster, slack), ...strays(whole.raster, kept.raster, slack)]).toEqual([
      frame,
    ]);
  }
  expect(kept.retouched()).toBeGreaterThanOrEqual(leastRetouched);
});

test.each<[string, number[]]>([
  ['with no gap', []],
  ['through a gap', [4, 5]],
])('two growing traces against another column are retouched over one layer of older runs: %s', (_name, gapRows) => {
  const across = Array.from({ length: 200 }, (_, row) => (row % 2) - 1.5);
  const older = Array.from({ length: 24 }, () =>
    traceOf(
      across.map((_, row) => row / 200),
      { x: seriesOf(across), ascending: false, color: '#0000FF' },
    ),
  );
  const [x, ...ys] = [0, 0, -1].map(first => seriesOf([first]));
  const growing = ys.map(y => traceOf([], { x, y, ascending: false, growing: true, color: '#0000FF' }));
  const made = jest.spyOn(RasterLayer, 'make');
  const [kept, whole] = [0, 1].map(() => ({
    ...graphOf([...growing, ...older], { xAxis: VOLTS, yAxes: [VOLTS] }),
    ...screenOf(1, true),
  }));
  function showWhole({ scene, show }: typeof kept) {
    do show(scene, false);
    while (scene.unfinished);
  }

  showWhole(kept);
  for (let row = 1; row <= 10; row++) {
    x.push(gapRows.includes(row) ? NaN : row / 6);
    ys.forEach((y, index) => y.push((row % 2) / 2 - index));
    kept.show(kept.scene, true);
  }
  expect([kept.retouched(), made.mock.calls.length]).toEqual([10, 1]);
  made.mockRestore();
  showWhole(whole);
  expect([...strays(kept.raster, whole.raster, 2), ...strays(whole.raster, kept.raster, 2)]).toEqual([]);
});

test('a scribble that is drawn in several paths has no break', () => {
  const size = { width: 6000, height: 200 };
  const corners = Array.from({ length: 600 }, (_, index) => [index * 10, (index % 2) * 200]);
  const inked = inkOf({ draw: pen => pen.polyline(corners.flat(), { color: '#FF0000', width: 2 }) }, size, true);
  expect(corners.slice(1).filter(([x]) => !inked(x - 5, 100))).toEqual([]);
});

test('the rehearsal of a run gets as far as a retouch', () => {
  const slices = jest.spyOn(TracePainter.prototype, 'drawSlice');
  const easel = new Easel(lettering, 1, true);
  for (const draw of firstFrames()) easel.paint({ draw }, SIZE).dispose();
  expect(slices).toHaveBeenCalled();
  slices.mockRestore();
});

test('heavy runs are kept in a layer, which follows a zoom and drops a run that is hidden', () => {
  const easel = new Easel(lettering, 1, true, true);
  const layers = jest.spyOn(easel, 'layer');
  const zigzag = Array.from({ length: 200 }, (_, row) => row % 2);
  const scribbles = Array.from({ length: 24 }, () => traceOf(zigzag, { color: '#0000FF' }));
  const traces = [...scribbles, traceOf(Array(200).fill(1.2))];
  const { scene, viewport } = graphOf(traces);
  function showsOldest() {
    let inked;
    do inked = inkOf(scene, SIZE, true, easel);
    while (scene.unfinished);
    return inked(200, toPixel(viewport.shown()!.y[0], 1.2));
  }

  expect(showsOldest()).toBe(true);
  expect(layers).toHaveBeenCalled();
  pressKey(viewport, '-');
  expect(showsOldest()).toBe(true);
  traces.pop();
  expect(showsOldest()).toBe(false);
});

test.each([
  ['lines', 200, 1],
  ['lines and bands', 260, 1.5],
  ['bands', 1000, 2],
])('noisy runs look the same in a layer as without one, gaps and all: %s', (_, length, density) => {
  const { between } = randomFrom(1);
  const runs = Array.from({ length: 100 }, (__, run) => {
    const values = Array.from({ length }, (___, row) => between(0, run === 30 && row % 50 === 25 ? 2 : 1));
    // The newest runs are never in the layer, so they end before the others' gap.
    return traceOf(run < 4 ? values.slice(0, length * 0.7) : values.fill(NaN, length * 0.8, length * 0.9), {
      color: '#0000FF',
    });
  });
  const hatched = jest.spyOn(Hatching.prototype, 'add');
  const [layered, direct] = [true, false].map(keepsLayers => {
    const [{ scene }, screen] = [
      graphOf(runs, { yAxes: [{ ...VOLTS, range: { min: -0.4, max: 2 } }] }),
      screenOf(density, keepsLayers),
    ];
    do screen.show(scene, false);
    while (scene.unfinished);
    return screen.raster;
  });
  expect(hatched).toHaveBeenCalledTimes(96);
  hatched.mockRestore();
  const slack = Math.ceil(2 * density);
  expect([...strays(layered, direct, slack), ...strays(direct, layered, slack)]).toEqual([]);
});

test('a white line on a clear screen has no dark fringe', () => {
  const raster = new Raster(CanvasKit, SIZE.width, SIZE.height, false);
  raster.bytes().fill(0);
  const stroke = { color: '#FFFFFF', width: 3 };
  raster.draw(new Easel(lettering, 1, true).paint({ draw: pen => pen.line(0, 0, 90, 20, stroke) }, SIZE), 1);
  const edges = raster.bytes().filter((_, at, all) => at % 4 === 0 && all[at + 3] > 0 && all[at + 3] < 255);
  expect(new Set(edges)).toEqual(new Set([255]));
});
