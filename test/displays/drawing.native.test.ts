import { Skia } from '@shopify/react-native-skia';
import { readdirSync, readFileSync } from 'node:fs';

import { letteringFor } from '../../App/Components/Displays/Canvas/Lettering';
import { Easel } from '../../App/Components/Displays/Canvas/SkiaPen';
import { snapshotOf } from '../../App/Components/Displays/Canvas/Snapshot';
import { pressKey, turnWheel } from '../../App/Components/Displays/Graph/Desk';
import { toPixel, toValue } from '../../App/Components/Displays/Graph/Scale';
import { Touches } from '../../App/Components/Displays/Graph/Touches';
import { stampOf } from '../../App/Components/Displays/Readout/Reading';
import { ReadoutScene, type ReadoutKind } from '../../App/Components/Displays/Readout/ReadoutScene';
import { metricsOf } from '../../App/Components/Displays/Table/TableModel';
import type { FitResult } from '../../App/Models/FitResult';
import { fitCurveIn } from '../../App/Signal/Fits/Curves';
import type { Extent } from '../../App/Signal/Samples';
import { noExtent } from '../../App/Signal/Ticks';
import { evenTime, seriesOf } from '../../App/Signal/Views';
import { fakeDrawing } from '../fakes/drawing';
import { fonts, graphOf, inkOf, lettering, look, RED, SIZE, traceOf } from './ink';

beforeAll(async () => {
  // Node takes seconds to fetch a large font from a data address.
  jest
    .spyOn(Skia.Data, 'fromURI')
    .mockImplementation(async address => Skia.Data.fromBytes(Buffer.from(address.split(',')[1], 'base64')));
  await lettering.prepare('');
});

describe('a graph', () => {
  test.each([
    ['with a graphics processor', false],
    ['in software', true],
  ])('shows one spike among 200,000 samples to its tip, and a gap as a break, %s', (_, inSoftware) => {
    const values = new Float64Array(200_001).fill(1).fill(NaN, 120_000, 140_000);
    values[51_234] = 8;
    const { scene, scales } = graphOf([traceOf(values)]);
    const {
      x,
      y: [y],
    } = scales();
    const inked = inkOf(scene, SIZE, inSoftware);
    const at = (row: number, value: number) => inked(toPixel(x, row), toPixel(y, value));

    expect([at(51_234, 8), at(51_234, 4), at(20_000, 1), at(160_000, 1)]).toEqual([true, true, true, true]);
    expect([at(51_234, 8.3), at(55_000, 4), at(130_000, 1)]).toEqual([false, false, false]);
  });

  test('that follows a run of points shows the newest in every frame, however slow the device', () => {
    const values = new Float64Array(30_000).fill(1, 29_000);
    const { scene, viewport } = graphOf([traceOf(values, { marks: 'points', growing: true })], { followSpan: 13_000 });
    let now = 0;
    const slowClock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 100));
    const inked = inkOf(scene);
    slowClock.mockRestore();
    const { x, y } = viewport.shown()!;
    expect(inked(toPixel(x, 29_700), toPixel(y[0], 1))).toBe(true);
  });

  test.each([
    ['a wave in each pixel', 1.01, false],
    ['a wave in four pixels', 4.01, true],
  ])('never draws a sine fit with %s as a slower one', (_, pixels, solid) => {
    const axes = {
      xAxis: { name: '', unit: 's', range: { min: 0, max: 10 } },
      yAxes: [{ name: '', unit: 'N', range: { min: -2, max: 2 } }],
    };
    const { x, y } = graphOf([], axes).scales();
    const params = [1, (2 * Math.PI) / toValue(x, x.from + pixels), 0, 0];
    const fit = { type: 'sine', params, origin: 0, rangeStart: 0, rangeEnd: 10, xUnit: 's', yUnit: 'N' } as FitResult;
    const inked = inkOf(graphOf([], axes, { curves: [{ ...fitCurveIn(fit, 's', 'N')!, color: RED }] }).scene);
    const reaches = (level: number, palest?: number) =>
      Array.from({ length: 60 }, (__, step) =>
        [0, 1, 2, 3, 4].some(column => inked(x.from + step * 5 + column, toPixel(y[0], level), palest)),
      );
    expect(reaches(0.95)).not.toContain(!solid);
    expect([...reaches(0.95, 200), ...reaches(-0.95, 200)]).not.toContain(false);
    expect(reaches(1.1, 200)).not.toContain(true);
  });

  test('gives a second unit its own axis, and a third a lane below', () => {
    const yAxes = ['N', 'kPa', '°C'].map(unit => ({ name: '', unit }));
    const { y } = graphOf([traceOf([0, 1]), traceOf([100, 200], { axis: 1 }), traceOf([20, 30], { axis: 2 })], {
      yAxes,
    }).scales();
    expect(y.map(({ min, max }) => [min, max].map(Math.round))).toEqual([
      [-0, 1],
      [90, 210],
      [19, 31],
    ]);
    expect(y[1].from).toBe(y[0].from);
    expect(y[2].to).toBeGreaterThan(y[0].from);
  });

  test('is drawn again only when its samples or its view change', () => {
    const y = seriesOf([1, 2]);
    const { scene, viewport, scales } = graphOf([traceOf([], { y, x: evenTime(y, 1) })]);
    const stamps = [scales, scales, () => y.push(3), () => y.set(0, 5), () => pressKey(viewport, '+')].map(
      change => (change(), scene.stamp()),
    );
    expect(stamps[1]).toBe(stamps[0]);
    expect(new Set(stamps).size).toBe(4);
  });
});

test('many runs and a large scatter are finished over later frames, and then rest', () => {
  const runs = Array.from({ length: 40 }, (_, run) => traceOf(new Float64Array(2000).fill(run)));
  const rows = Float64Array.from({ length: 30_000 }, (_, row) => row / 15);
  const { scene, scales } = graphOf([
    ...runs,
    traceOf(
      rows.map(() => 50),
      { x: seriesOf(rows), ascending: false },
    ),
  ]);
  let now = 0;
  const slowClock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 7));
  let frames = 0;
  for (let drawn; drawn !== scene.stamp() && frames < 100; frames++) {
    drawn = scene.stamp();
    scales();
  }
  const {
    x,
    y: [y],
  } = scales();
  const inked = inkOf(scene);
  slowClock.mockRestore();

  expect(frames).toBeGreaterThan(10);
  expect(frames).toBeLessThan(100);
  expect([39, 45, 50].map(level => inked(toPixel(x, 1990), toPixel(y, level)))).toEqual([true, false, true]);
});

test("frames leave nothing behind in Skia's memory", () => {
  const y = seriesOf([]);
  const { scene } = graphOf([traceOf([], { y, x: evenTime(y, 1), growing: true })], { followSpan: 200 });
  const easel = new Easel(lettering, 1);
  const heapTopAfter = (frames: number) => {
    for (let frame = 0; frame < frames; frame++) {
      y.append(Array.from({ length: 200 }, (_, row) => Math.sin(row * row)));
      easel.paint(scene, SIZE).dispose();
    }
    const probe = CanvasKit.Malloc(Uint8Array, 4e6);
    CanvasKit.Free(probe);
    return probe.byteOffset;
  };
  const settled = heapTopAfter(300);
  expect(heapTopAfter(300) - settled).toBeLessThan(1e6);
});

describe('zooming', () => {
  const fixed = () =>
    graphOf([traceOf(new Float64Array(101))], { yAxes: [{ name: '', unit: '', range: { min: 0, max: 10 } }] });

  test.each([
    ['side by side', { x: 260, y: 110 }, [50, 10]],
    ['one above the other', { x: 165, y: 200 }, [100, 5]],
    ['on a slant', { x: 240, y: 180 }, [50, 5]],
  ])('a pinch with the fingers %s', (_, second, expected) => {
    const { viewport, spans } = fixed();
    expect(spans()).toEqual([100, 10]);
    const touches = new Touches(viewport);
    touches.fingersDown([{ x: 160, y: 100 }, second]);
    touches.pinch(2, { x: 200, y: 150 });
    expect(spans()).toEqual(expected);
    viewport.reset();
    expect(spans()).toEqual([100, 10]);
  });

  test('the wheel keeps the value under the pointer, and over an axis zooms that axis', () => {
    const { viewport, scales, spans } = fixed();
    const before = toValue(scales().x, 300);
    turnWheel(viewport, { x: 300, y: 100, deltaX: 0, deltaY: -300, pinch: false }, true);
    expect(toValue(scales().x, 300)).toBeCloseTo(before);
    const [across] = spans();
    expect(across).toBeLessThan(60);

    turnWheel(viewport, { x: 10, y: 100, deltaX: 0, deltaY: 300, pinch: false }, true);
    expect(spans()).toEqual([across, expect.closeTo(18.2, 1)]);
  });

  test('stops where numbers run out', () => {
    const { viewport, scales } = fixed();
    scales();
    for (let press = 0; press < 300; press++) pressKey(viewport, '+');
    expect(scales().x.max).toBeGreaterThan(scales().x.min);
    for (let press = 0; press < 3000; press++) pressKey(viewport, '-');
    expect(scales().x.max).toBeLessThan(Infinity);
  });
});

test.each([[[]], [[NaN, NaN]], [[0]], [[5, 5, 5]], [[1e-300, 2e-300]], [[-1.7e308, 1.7e308]], [[1e15, 1e15 + 1]]])(
  'every display draws %j at any size',
  values => {
    const seen = seriesOf(values).extent(0, values.length, noExtent());
    const readings = [{ name: 'Force', unit: 'N', source: '', color: RED, value: values[0] ?? NaN, seen }];
    for (const size of [SIZE, { width: 30, height: 8 }]) {
      for (const kind of ['bar', 'digits', 'meter'] as const) inkOf(new ReadoutScene(kind, () => readings, look), size);
      for (const against of [{}, { x: seriesOf(values), ascending: false }]) {
        const { scene, viewport } = graphOf([traceOf(values, against)]);
        inkOf(scene, size);
        for (const { min, max } of [viewport.shown()!.x, ...viewport.shown()!.y]) expect(max - min).toBeGreaterThan(0);
      }
    }
  },
);

test("a bar's height and a meter's arc follow the value", () => {
  const inked = (kind: ReadoutKind, value: number) => {
    const reading = {
      name: '',
      unit: 'N',
      source: '',
      color: RED,
      value,
      seen: noExtent(),
      range: { min: 0, max: 10 },
    };
    const at = inkOf(new ReadoutScene(kind, () => [reading], look));
    let count = 0;
    for (let x = 0; x < SIZE.width; x += 2) for (let y = 0; y < SIZE.height; y++) count += Number(at(x, y));
    return count;
  };
  for (const kind of ['bar', 'meter'] as const) {
    const [low, middle, high] = [2, 5, 8].map(value => inked(kind, value));
    expect((high - middle) / (middle - low)).toBeCloseTo(1, 1);
  }
});

test('a needle on a narrow range is drawn again for a change below the last digit', () => {
  const seen = { min: 101, max: 102 };
  const stamps = (range?: Extent) =>
    new Set(
      [101.26, 101.34].map(value =>
        stampOf([{ name: '', unit: 'kPa', source: '', color: RED, value, seen, range }], look.numbers),
      ),
    );
  expect([stamps().size, stamps({ min: 101.2, max: 101.4 }).size]).toEqual([1, 2]);
});

test('a table whose runs lack its measurements still has a width', () => {
  expect(metricsOf([], SIZE, look).columnWidth).toBeLessThan(SIZE.width);
});

test('a thick stroke shows its edge while its middle is out of view', () => {
  expect(inkOf({ draw: pen => pen.polyline([0, -30, 400, -30], { color: RED, width: 100 }) })(200, 10)).toBe(true);
});

describe('text', () => {
  async function undrawable(text: string, language: string) {
    const characters = [...new Set(text.match(/[\p{L}\p{N}\p{S}]/gu))];
    const chosen = letteringFor(fonts, language);
    for (const character of characters) await chosen.prepare(character);
    return characters.filter(character => !chosen.shape(character, { size: 12, color: RED })?.width);
  }

  test('has a glyph for every script and sign, and for all that the translations use', async () => {
    const files = readdirSync('App/Localization').filter(name => name.endsWith('.json'));
    const translations = files.map(name => readFileSync(`App/Localization/${name}`, 'utf8')).join();
    expect(
      await undrawable(`Lực Сила Қысым Δύναμη قوة כוח แรง 力 ちから 힘 壓 ²³⁻·−±√∞≈∫→∆Ωµ℃gₙ ${translations}`, 'en'),
    ).toEqual([]);
  });

  test('falls back from the Japanese face for a Chinese character, and never draws an empty box', async () => {
    expect(await undrawable('温度 这 🚀', 'ja')).toEqual(['🚀']);
    expect(fonts.facesFor('Force (N) −1,5 °C', 'ja')).toHaveLength(1);
  });

  test('a snapshot is a PNG that grows by its caption', async () => {
    const { scene } = graphOf([traceOf([1, 2, 3])]);
    const size = { width: 200, height: 100 };
    const setting = { ports: { fonts, drawing: fakeDrawing() }, language: 'en' };
    const plain = await snapshotOf(scene, size, setting);
    const captioned = await snapshotOf(scene, size, setting, ['y = 2·x + 1', 'R² = 1']);
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(captioned.png))!;
    expect([plain.width, plain.height]).toEqual([600, 300]);
    expect([image.width(), image.height()]).toEqual([600, captioned.height]);
    expect(captioned.height).toBeGreaterThan(450);
  });
});
