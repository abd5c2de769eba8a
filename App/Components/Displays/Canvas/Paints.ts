import { PaintStyle, Skia, StrokeCap, StrokeJoin, TileMode, type SkPaint } from '@shopify/react-native-skia';

import type { Stroke } from './Scene';

const MOST_KEPT = 500;

const paints = new Map<string, SkPaint>();

/** A canvas copies a paint as it draws, so the paints can be shared and dropped at any time. */
function kept(key: string, prepare: (paint: SkPaint) => void): SkPaint {
  const known = paints.get(key);
  if (known) return known;
  if (paints.size >= MOST_KEPT) {
    paints.forEach(paint => paint.dispose());
    paints.clear();
  }
  const paint = Skia.Paint();
  prepare(paint);
  paints.set(key, paint);
  return paint;
}

export function paintOf(ink: string | Stroke): SkPaint {
  if (typeof ink === 'string') return kept(ink, paint => paint.setColor(Skia.Color(ink)));
  return kept(`${ink.color}|${ink.width}|${ink.dashed}`, paint => {
    paint.setColor(Skia.Color(ink.color));
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(ink.width);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    if (!ink.dashed) return;
    const dashes = Skia.PathEffect.MakeDash([2 + ink.width * 2, 2 + ink.width * 2]);
    paint.setPathEffect(dashes);
    dashes.dispose();
  });
}

/** Triangles are not anti-aliased, so this fades the outer `fringe`, a share of a ribbon's width, at each side. */
export function ribbonPaint(color: string, fringe: number): SkPaint {
  return kept(`ribbon|${color}|${fringe}`, paint => {
    const solid = Skia.Color(color);
    const clear = Float32Array.of(solid[0], solid[1], solid[2], 0);
    const stops = [0, fringe, 1 - fringe, 1];
    const fade = Skia.Shader.MakeLinearGradient(
      { x: 0, y: 0 },
      { x: 0, y: 1 },
      [clear, solid, solid, clear],
      stops,
      TileMode.Clamp,
    );
    paint.setShader(fade);
    fade.dispose();
  });
}
