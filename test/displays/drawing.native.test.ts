import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { readdirSync, readFileSync } from 'node:fs';

import { letteringFor } from '../../App/Components/Displays/Canvas/Lettering';
import type { Scene } from '../../App/Components/Displays/Canvas/Scene';
import { Easel } from '../../App/Components/Displays/Canvas/SkiaPen';
import { snapshotOf } from '../../App/Components/Displays/Canvas/Snapshot';
import { pressKey, turnWheel } from '../../App/Components/Displays/Graph/Desk';
import type { GraphModel, Trace } from '../../App/Components/Displays/Graph/GraphModel';
import { GraphScene } from '../../App/Components/Displays/Graph/GraphScene';
import { toPixel, toValue } from '../../App/Components/Displays/Graph/Scale';
import { Touches } from '../../App/Components/Displays/Graph/Touches';
import { Viewport } from '../../App/Components/Displays/Graph/Viewport';
import { drawBars } from '../../App/Components/Displays/Readout/Bars';
import { drawDigits } from '../../App/Components/Displays/Readout/Digits';
import { drawMeters } from '../../App/Components/Displays/Readout/Meter';
import { numberText } from '../../App/Signal/NumberText';
import { noExtent } from '../../App/Signal/Ticks';
import { evenTime, seriesOf } from '../../App/Signal/Views';
import { fakeFonts } from '../fakes/fonts';

const SIZE = { width: 400, height: 300 };
const RED = '#FF0000';
const look = { numbers: numberText(','), large: false, fontScale: 1, still: true };
const fonts = fakeFonts();
const lettering = letteringFor(fonts, 'en');

beforeAll(async () => {
  // Node takes seconds to fetch a large font from a data address.
  jest
    .spyOn(Skia.Data, 'fromURI')
    .mockImplementation(async address => Skia.Data.fromBytes(Buffer.from(address.split(',')[1], 'base64')));
  await lettering.prepare('');
});

function traceOf(values: ArrayLike<number>, more: Partial<Trace> = {}): Trace {
  const y = seriesOf(values);
  return { label: '', color: RED, x: evenTime(y, 1), y, ascending: true, marks: 'line', axis: 0, ...more };
}

/** Draws a scene as the screen does, and gives a test for red ink at a point. */
function inkOf(
  scene: Pick<Scene, 'draw'>,
  size = SIZE,
  inSoftware = false,
  easel = new Easel(lettering, 1, inSoftware),
) {
  const surface = Skia.Surface.Make(size.width, size.height)!;
  surface.getCanvas().clear(Skia.Color('white'));
  surface.getCanvas().drawPicture(easel.paint(scene, size));
  const pixels = surface
    .getCanvas()
    .readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul })!;
  return (x: number, y: number) => {
    const at = (Math.floor(y) * size.width + Math.floor(x)) * 4;
    return pixels[at] > 200 && pixels[at + 1] < 130;
  };
}

function graphOf(traces: Trace[], more: Partial<GraphModel> = {}) {
  const model = { xAxis: { name: 'Time', unit: 's' }, yAxes: [{ name: 'Force', unit: 'N' }], traces, ...more };
  const viewport = new Viewport();
  const scene = new GraphScene({ model, markup: {}, viewport, look, plotLeft: 0 });
  const scales = () => {
    new Easel(lettering, 1).paint(scene, SIZE).dispose();
    return viewport.shown()!;
  };
  const spans = () => [scales().x, ...scales().y].map(({ min, max }) => Number((max - min).toPrecision(6)));
  return { viewport, scene, scales, spans };
}

describe('a graph', () => {
  test('keeps heavy runs in a layer, which follows a zoom and drops a run that is hidden', () => {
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
      for (const draw of [drawBars, drawDigits, drawMeters])
        inkOf({ draw: pen => draw(pen, size, readings, look) }, size);
      for (const against of [{}, { x: seriesOf(values), ascending: false }]) {
        const { scene, viewport } = graphOf([traceOf(values, against)]);
        inkOf(scene, size);
        for (const { min, max } of [viewport.shown()!.x, ...viewport.shown()!.y]) expect(max - min).toBeGreaterThan(0);
      }
    }
  },
);

test("a bar's height and a meter's arc follow the value", () => {
  const inked = (draw: typeof drawBars, value: number) => {
    const reading = {
      name: '',
      unit: 'N',
      source: '',
      color: RED,
      value,
      seen: noExtent(),
      range: { min: 0, max: 10 },
    };
    const at = inkOf({ draw: pen => draw(pen, SIZE, [reading], look) });
    let count = 0;
    for (let x = 0; x < SIZE.width; x += 2) for (let y = 0; y < SIZE.height; y++) count += Number(at(x, y));
    return count;
  };
  for (const draw of [drawBars, drawMeters]) {
    const [low, middle, high] = [2, 5, 8].map(value => inked(draw, value));
    expect((high - middle) / (middle - low)).toBeCloseTo(1, 1);
  }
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
    const plain = await snapshotOf(scene, size, lettering);
    const captioned = await snapshotOf(scene, size, lettering, ['y = 2·x + 1', 'R² = 1']);
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(captioned.png))!;
    expect([plain.width, plain.height]).toEqual([600, 300]);
    expect([image.width(), image.height()]).toEqual([600, captioned.height]);
    expect(captioned.height).toBeGreaterThan(450);
  });
});
