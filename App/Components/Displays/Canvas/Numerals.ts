import { FontHinting, Skia, type SkFont, type SkTypeface } from '@shopify/react-native-skia';

import { paintOf } from './Paints';
import type { ShapedText } from './Scene';

/** Sets numbers in one typeface and size. They need no shaping, which would cost more than drawing them does. */
export class Numerals {
  private readonly font: SkFont;
  private readonly advances: Record<string, number> = {};
  private readonly baseline: number;
  private readonly height: number;

  constructor(typeface: SkTypeface, size: number) {
    this.font = Skia.Font(typeface, size);
    // As in a paragraph. The widths then hold at every density.
    this.font.setLinearMetrics(true);
    this.font.setSubpixel(true);
    this.font.setHinting(FontHinting.Slight);
    const { ascent, descent } = this.font.getMetrics();
    this.height = Math.round(descent - ascent);
    this.baseline = Math.round(-ascent);
  }

  set(text: string, color: string): ShapedText {
    const { font, baseline, height } = this;
    let width = 0;
    for (const character of text)
      width += this.advances[character] ??= font.getGlyphWidths(font.getGlyphIDs(character, 1))[0];
    return {
      width,
      height,
      indent: 0,
      paint: (canvas, x, y) => canvas.drawText(text, x, y + baseline, paintOf(color), font),
    };
  }
}
