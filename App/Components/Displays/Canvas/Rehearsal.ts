import { Skia } from '@shopify/react-native-skia';

import { palette } from '../../../Theme';

import { letteringFor } from './Lettering';
import type { DisplayPorts, Pen } from './Scene';
import { Easel } from './SkiaPen';

const SIZE = { width: 64, height: 64 };
const STROKE = { color: palette.ink, width: 2 };
const TEXT = { color: palette.ink, size: 14 };
const DIGITS = '-0.123456789';

const STROKES: ((pen: Pen) => unknown)[] = [
  pen => pen.measure(DIGITS, TEXT),
  pen => [false, true].map(bold => pen.text(DIGITS, 0, 20, { ...TEXT, bold })),
  pen => {
    pen.ground(palette.page);
    pen.line(0, 8, 60, 8, STROKE);
    pen.rect({ x: 4, y: 4, width: 20, height: 20 }, palette.ink, 2);
    pen.clipped({ x: 2, y: 2, ...SIZE }, () => pen.polyline([0, 0, 20, 50, 40, 10, NaN, NaN, 50, 50], STROKE));
    pen.band([10, 10, 30, 11, 12, 34], STROKE);
  },
];

/**
 * Draws once out of sight, with a `rest` before each part. A browser compiles Skia's code when it first
 * runs, which would otherwise stall the start of a run, and a stalled page is sent no motion readings.
 */
export async function rehearse(
  { drawing, fonts }: DisplayPorts,
  language: string,
  rest: () => Promise<void>,
): Promise<void> {
  const easel = new Easel(letteringFor(fonts, language), 1, drawing.inSoftware());
  await easel.lettering.prepare('');
  const surface = Skia.Surface.Make(SIZE.width, SIZE.height);
  for (const draw of STROKES) {
    await rest();
    const picture = easel.paint({ draw }, SIZE);
    surface?.getCanvas().drawPicture(picture);
    picture.dispose();
  }
  surface?.dispose();
}
