import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { fromByteArray } from 'base64-js';

import { palette, space } from '../../../Theme';

import { Fault } from '../../../Models/Fault';
import { letteringFor, type Lettering } from './Lettering';
import { pixelsOf } from './Pixels';
import type { DisplayPorts, Pen, Scene, Size, Snapshot, TextLook } from './Scene';
import { Easel } from './SkiaPen';

/** Enough for a sharp print across a page, whatever the display's size. */
const WANTED_PIXELS_WIDE = 1600;
const MOST_DENSITY = 3;

function captionLook({ width }: Size): TextLook {
  return { size: Math.round(Math.max(13, width / 60)), color: palette.ink, maxWidth: width - space.l, lines: 4 };
}

function drawCaption(pen: Pen, size: Size, caption: readonly string[]): void {
  if (caption.length === 0) return;
  const look = captionLook(size);
  pen.rect({ x: space.m, y: size.height + space.xs, width: size.width - space.l, height: 1 }, palette.hairline);
  let top = size.height + space.m;
  for (const line of caption) {
    const { height } = pen.measure(line, look);
    pen.text(line, space.m, top + height / 2, look);
    top += height;
  }
}

function captionHeight(lettering: Lettering, size: Size, caption: readonly string[]): number {
  if (caption.length === 0) return 0;
  return caption.reduce<number>((sum, line) => sum + (lettering.shape(line, captionLook(size))?.height ?? 0), space.l);
}

/** Draws a scene to a PNG on white. It needs no WebGL context, and waits for every font that the scene uses. */
export async function snapshotOf(
  scene: Omit<Scene, 'stamp'>,
  size: Size,
  { ports, language }: { ports: DisplayPorts; language: string },
  caption: readonly string[] = [],
): Promise<Snapshot> {
  const lettering = letteringFor(ports.fonts, language);
  const { pngOf } = ports.drawing;
  const density = Math.min(MOST_DENSITY, Math.ceil(WANTED_PIXELS_WIDE / size.width));
  const easel = new Easel(lettering, density, true);
  const owned: { dispose(): void }[] = [{ dispose: () => easel.clear() }];
  const draw = (pen: Pen): void => {
    pen.clipped({ x: 0, y: 0, ...size }, () => scene.draw(pen, size));
    drawCaption(pen, size, caption);
  };

  try {
    await lettering.prepare('');
    // A first drawing tells the lettering which scripts the scene holds.
    easel.paint({ draw }, size).dispose();
    await lettering.settled();

    const page = { width: size.width, height: size.height + captionHeight(lettering, size, caption) };
    const [width, height] = [Math.ceil(page.width * density), Math.ceil(page.height * density)];
    const surface = Skia.Surface.Make(width, height);
    if (!surface) throw new Fault('displays.snapshotFailed');
    owned.push(surface);
    let picture = easel.paint({ draw }, page);
    while (scene.unfinished) {
      picture.dispose();
      picture = easel.paint({ draw }, page);
    }
    owned.push(picture);

    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(palette.page));
    canvas.scale(density, density);
    canvas.drawPicture(picture);
    if (pngOf) return { png: fromByteArray(await pngOf(pixelsOf(surface), { width, height })), width, height };
    const image = surface.makeImageSnapshot();
    owned.push(image);
    return { png: image.encodeToBase64(ImageFormat.PNG), width, height };
  } finally {
    owned.reverse().forEach(object => object.dispose());
  }
}
