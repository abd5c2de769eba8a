import { AlphaType, ColorType, Skia, type SkCanvas, type SkImage, type SkSurface } from '@shopify/react-native-skia';

import type { Layer, Pen, Size } from './Scene';

export class RasterLayer implements Layer {
  readonly pen: Pen;

  private image: SkImage | null = null;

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

  wipe(): void {
    this.pen.canvas.clear(Skia.Color('transparent'));
  }

  publish(): void {
    // A snapshot would be unpremultiplied in browsers, and many times slower to draw.
    const [width, height] = [this.surface.width(), this.surface.height()];
    const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
    const pixels = this.pen.canvas.readPixels(0, 0, format);
    this.image?.dispose();
    this.image =
      pixels instanceof Uint8Array ? Skia.Image.MakeImage(format, Skia.Data.fromBytes(pixels), width * 4) : null;
  }

  show({ canvas, density }: Pen): void {
    if (!this.image) return;
    canvas.save();
    canvas.scale(1 / density, 1 / density);
    canvas.drawImage(this.image, 0, 0);
    canvas.restore();
  }

  dispose(): void {
    this.image?.dispose();
    this.surface.dispose();
  }
}
