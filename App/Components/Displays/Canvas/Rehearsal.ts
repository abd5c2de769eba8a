import { Skia } from '@shopify/react-native-skia';

import { palette } from '../../../Theme';

import { letteringFor } from './Lettering';
import type { DisplayPorts, Scene } from './Scene';
import { Easel } from './SkiaPen';

const SIZE = { width: 240, height: 160 };
const TEXT = { color: palette.ink, size: 14 };
const DIGITS = '-0.123456789';

const TEXTS: Scene['draw'][] = [
  pen => pen.measure(DIGITS, TEXT),
  pen => [false, true].map(bold => pen.text(DIGITS, 0, 20, { ...TEXT, bold })),
];

/**
 * Loads the fonts, and draws text and then `frames` out of sight, with a `rest` before each. A browser compiles
 * Skia's code when it first runs, which would otherwise hold up the first graph.
 */
export async function rehearse(
  { drawing, fonts }: DisplayPorts,
  language: string,
  frames: readonly Scene['draw'][],
  rest: () => Promise<void>,
): Promise<void> {
  const easel = new Easel(letteringFor(fonts, language), 1, drawing.inSoftware());
  await easel.lettering.prepare('');
  const surface = Skia.Surface.Make(SIZE.width, SIZE.height);
  for (const draw of [...TEXTS, ...frames]) {
    await rest();
    const picture = easel.paint({ draw }, SIZE);
    surface?.getCanvas().drawPicture(picture);
    picture.dispose();
  }
  surface?.dispose();
}
