import { Skia } from '@shopify/react-native-skia';

import type { Scribble, Stroke } from './Scene';

/**
 * RGBA pixels on which a scribble is filled a column at a time, with hard edges. Skia fills
 * by rows, each of which crosses hundreds of a scribble's strokes, and takes several times as long.
 */
export class Hatching {
  readonly pixels: Int32Array;

  constructor(
    private readonly width: number,
    private readonly height: number,
    private readonly density: number,
  ) {
    this.pixels = new Int32Array(width * height);
  }

  add({ line, band }: Scribble, stroke: Stroke): void {
    const [ink] = new Int32Array(Uint8ClampedArray.from(Skia.Color(stroke.color), level => level * 255).buffer);
    const half = (stroke.width * this.density) / 2;
    this.fill(line, 2, half, half, ink);
    this.fill(band, 3, 0, half, ink);
  }

  /** Fills from each edge to the next, and by the two margins around. A line's point is an edge of no height. */
  private fill(edges: readonly number[], stride: number, beside: number, above: number, ink: number): void {
    const { width, height, density } = this;
    for (let at = 0; at < edges.length; at += stride) {
      const next = Number.isFinite(edges[at + stride] + edges[at + stride + 1]) ? at + stride : at;
      const left = edges[at] * density;
      const top = edges[at + 1] * density;
      const bottom = edges[at + stride - 1] * density;
      const run = edges[next] * density - left;
      const topFall = edges[next + 1] * density - top;
      const bottomFall = edges[next + stride - 1] * density - bottom;

      const end = Math.min(width, Math.round(left + run + beside));
      for (let column = Math.max(0, Math.round(left - beside)); column < end; column++) {
        const enter = run > 0 ? Math.max(0, (column + 0.5 - beside - left) / run) : 0;
        const leave = run > 0 ? Math.min(1, (column + 0.5 + beside - left) / run) : 1;
        const from = Math.max(0, Math.round(top + Math.min(topFall * enter, topFall * leave) - above));
        const to = Math.min(height, Math.round(bottom + Math.max(bottomFall * enter, bottomFall * leave) + above));
        // A gap makes these NaN, so the engine has to be told that the rest are integers.
        if (from < to) this.fillColumn(column | 0, from | 0, to | 0, ink);
      }
    }
  }

  private fillColumn(column: number, from: number, to: number, ink: number): void {
    const { pixels, width } = this;
    for (let at = from * width + column, end = to * width; at < end; at += width) pixels[at] = ink;
  }
}
