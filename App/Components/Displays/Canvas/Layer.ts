import { AlphaType, ColorType, Skia, type SkCanvas, type SkImage, type SkSurface } from '@shopify/react-native-skia';

import { Hatching } from './Hatching';
import type { Layer, Pen, Scribble, Size, Stroke } from './Scene';

export class RasterLayer implements Layer {
  readonly pen: Pen;

  private hatching?: Hatching;
  private readonly images: SkImage[] = [];

  private constructor(
    private readonly surface: SkSurface,
    penOn: (canvas: SkCanvas) => Pen,
  ) {
    this.pen = penOn(surface.getCanvas());
    this.pen.canvas.scale(this.pen.density, this.pen.density);
  }

  /** Null without the memory for it. */
  static make({ width, height }: Size, density: number, penOn: (canvas: SkCanvas) => Pen): RasterLayer | null {
    const surface = Skia.Surface.Make(Math.ceil(width * density), Math.ceil(height * density));
    return surface && new RasterLayer(surface, penOn);
  }

  hatch(scribble: Scribble, stroke: Stroke): void {
    this.hatching ??= new Hatching(this.surface.width(), this.surface.height(), this.pen.density);
    this.hatching.add(scribble, stroke);
  }

  wipe(): void {
    this.hatching = undefined;
    this.pen.canvas.clear(Skia.Color('transparent'));
  }

  publish(): void {
    // A snapshot would be unpremultiplied in browsers, and many times slower to draw.
    const [width, height] = [this.surface.width(), this.surface.height()];
    const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
    const hatched = this.hatching && new Uint8Array(this.hatching.pixels.buffer);
    this.images.splice(0).forEach(image => image.dispose());
    for (const pixels of [hatched, this.pen.canvas.readPixels(0, 0, format)]) {
      const image =
        pixels instanceof Uint8Array && Skia.Image.MakeImage(format, Skia.Data.fromBytes(pixels), width * 4);
      if (image) this.images.push(image);
    }
  }

  show({ canvas, density }: Pen): void {
    canvas.save();
    canvas.scale(1 / density, 1 / density);
    this.images.forEach(image => canvas.drawImage(image, 0, 0));
    canvas.restore();
  }

  dispose(): void {
    this.images.forEach(image => image.dispose());
    this.surface.dispose();
  }
}
