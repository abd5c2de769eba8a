import { Skia, type SkCanvas, type SkImage, type SkSurface } from '@shopify/react-native-skia';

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
    this.image?.dispose();
    this.image = this.surface.makeImageSnapshot();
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
