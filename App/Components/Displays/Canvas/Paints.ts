import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkPaint,
  type SkRuntimeEffect,
} from '@shopify/react-native-skia';

import type { Stroke } from './Scene';

const MOST_KEPT = 500;

const FADING_EDGES = `
  layout(color) uniform float4 ink;
  uniform float fringe;
  half4 main(float2 place) {
    return half4(float4(ink.rgb, 1) * ink.a * saturate(min(place.y, 1 - place.y) / fringe));
  }`;

let fadingEdges: SkRuntimeEffect | null = null;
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

export function hardEdgedPaint(color: string): SkPaint {
  return kept(`hard|${color}`, paint => {
    paint.setColor(Skia.Color(color));
    paint.setAntiAlias(false);
  });
}

export function hardEdgedStroke({ color, width }: Stroke): SkPaint {
  return kept(`hard|${color}|${width}`, paint => {
    paint.setColor(Skia.Color(color));
    paint.setAntiAlias(false);
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(width);
    paint.setStrokeJoin(StrokeJoin.Bevel);
  });
}

/** Triangles are not anti-aliased, so this fades the outer `fringe`, a share of a ribbon's width, at each side. */
export function ribbonPaint(color: string, fringe: number): SkPaint {
  return kept(`ribbon|${color}|${fringe}`, paint => {
    fadingEdges ??= Skia.RuntimeEffect.Make(FADING_EDGES);
    const fade = fadingEdges?.makeShader([...Skia.Color(color), fringe]);
    paint.setColor(Skia.Color(color));
    if (fade) paint.setShader(fade);
    fade?.dispose();
  });
}
