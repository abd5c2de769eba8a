import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { letteringFor } from '../../App/Components/Displays/Canvas/Lettering';
import type { Scene } from '../../App/Components/Displays/Canvas/Scene';
import { Easel } from '../../App/Components/Displays/Canvas/SkiaPen';
import type { GraphMarkup, GraphModel, Trace } from '../../App/Components/Displays/Graph/GraphModel';
import { GraphScene } from '../../App/Components/Displays/Graph/GraphScene';
import { Viewport } from '../../App/Components/Displays/Graph/Viewport';
import { numberText } from '../../App/Signal/NumberText';
import { evenTime, seriesOf } from '../../App/Signal/Views';
import { fakeFonts } from '../fakes/fonts';

export const SIZE = { width: 400, height: 300 };
export const RED = '#FF0000';
export const look = { numbers: numberText(','), large: false, fontScale: 1, still: true };
export const fonts = fakeFonts();
export const lettering = letteringFor(fonts, 'en');

export function traceOf(values: ArrayLike<number>, more: Partial<Trace> = {}): Trace {
  const y = seriesOf(values);
  return { label: '', color: RED, x: evenTime(y, 1), y, ascending: true, marks: 'line', axis: 0, ...more };
}

/** Draws a scene as the screen does, and gives a test for red ink at a point. */
export function inkOf(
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
  return (x: number, y: number, palest = 130) => {
    const at = (Math.floor(y) * size.width + Math.floor(x)) * 4;
    return pixels[at] > 200 && pixels[at + 1] < palest;
  };
}

export function graphOf(traces: Trace[], more: Partial<GraphModel> = {}, markup: GraphMarkup = {}) {
  const model = { xAxis: { name: 'Time', unit: 's' }, yAxes: [{ name: 'Force', unit: 'N' }], traces, ...more };
  const viewport = new Viewport();
  const scene = new GraphScene({ model, markup, viewport, look, plotLeft: 0 });
  const scales = () => {
    new Easel(lettering, 1).paint(scene, SIZE).dispose();
    return viewport.shown()!;
  };
  const spans = () => [scales().x, ...scales().y].map(({ min, max }) => Number((max - min).toPrecision(6)));
  return { viewport, scene, scales, spans };
}
