import type { SkPicture, SkRect } from '@shopify/react-native-skia';
import type { CanvasKit, SkPicture as KitPicture, MallocObj, Surface } from 'canvaskit-wasm';

import { around } from '../../Models/Box';
import type { Retouch } from './DrawingPort';

const BYTES_PER_PIXEL = 4;

function inPixels({ x, y, width, height }: SkRect, density: number): SkRect {
  const [left, top, right, bottom] = [x, y, x + width, y + height].map(edge => Math.round(edge * density));
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Pixels in CanvasKit's memory, which Skia draws on in software. */
export class Raster {
  readonly bounds: SkRect;

  private readonly memory: MallocObj;
  private readonly surface: Surface;

  constructor(
    private readonly kit: CanvasKit,
    width: number,
    height: number,
    opaque: boolean,
  ) {
    this.bounds = { x: 0, y: 0, width, height };
    this.memory = kit.Malloc(Uint8Array, width * height * BYTES_PER_PIXEL);
    // A browser wants unpremultiplied pixels, which take Skia off its fast paths. On a ground, the two are the same.
    const format = {
      colorType: kit.ColorType.RGBA_8888,
      alphaType: opaque ? kit.AlphaType.Premul : kit.AlphaType.Unpremul,
      colorSpace: kit.ColorSpace.SRGB,
    };
    const surface = kit.MakeRasterDirectSurface({ width, height, ...format }, this.memory, width * BYTES_PER_PIXEL);
    if (!surface) {
      kit.Free(this.memory);
      throw new Error(`No memory for ${width} × ${height} pixels`);
    }
    this.surface = surface;
  }

  /** Good only until Skia is next called, since its memory moves as it grows. */
  bytes(): Uint8ClampedArray<ArrayBuffer> {
    const { buffer, byteOffset, length } = this.memory.toTypedArray();
    return new Uint8ClampedArray(buffer as ArrayBuffer, byteOffset, length);
  }

  /** Returns a box round the pixels that changed. */
  draw(picture: SkPicture, density: number, retouch?: Retouch): SkRect {
    const { kit } = this;
    const { slide } = retouch ?? {};
    const slid = slide?.boxes.map(box => this.slide(inPixels(box, density), Math.round(slide.by * density))) ?? [];
    const fresh = retouch?.fresh.map(box => inPixels(box, density)) ?? [this.bounds];
    const canvas = this.surface.getCanvas();
    for (const { x, y, width, height } of fresh) {
      canvas.save();
      canvas.clipRect(kit.XYWHRect(x, y, width, height), kit.ClipOp.Intersect, false);
      canvas.scale(density, density);
      // The library documents no way to the CanvasKit picture that it wraps. Its own surfaces are unpremultiplied and
      // two to five times slower, and a serialised picture carries its fonts, which would be parsed in every frame.
      canvas.drawPicture((picture as SkPicture & { ref: KitPicture }).ref);
      canvas.restore();
    }
    return [...slid, ...fresh].reduce(around);
  }

  dispose(): void {
    this.surface.delete();
    this.kit.Free(this.memory);
  }

  private slide(box: SkRect, by: number): SkRect {
    const bytes = this.bytes();
    for (let row = box.y; row < box.y + box.height; row++) {
      const start = (row * this.bounds.width + box.x) * BYTES_PER_PIXEL;
      bytes.copyWithin(start, start + by * BYTES_PER_PIXEL, start + box.width * BYTES_PER_PIXEL);
    }
    return box;
  }
}
