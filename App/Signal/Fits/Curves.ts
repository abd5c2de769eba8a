import type { FitResult, FittedCurve, FitType } from '../../Models/FitResult';
import { conversionBetween, convert } from '../Units';

type Curve = (x: number) => number;

const CURVES: Record<FitType, (a: number, b: number, c: number, d: number) => Curve> = {
  linear: (m, b) => u => m * u + b,
  quadratic: (a, b, c) => u => (a * u + b) * u + c,
  cubic: (a, b, c, d) => u => ((a * u + b) * u + c) * u + d,
  exponential: (a, b, c) => u => a * Math.exp(b * u) + c,
  power: (a, b) => u => a * u ** b,
  logarithmic: (a, b) => u => a * Math.log(u) + b,
  sine: (a, b, c, d) => u => a * Math.sin(b * u + c) + d,
  gaussian: (a, b, c, d) => u => a * Math.exp(-((u - b) ** 2) / (2 * c * c)) + d,
};

export function curveOf({ type, origin, params }: Pick<FittedCurve, 'type' | 'origin' | 'params'>): Curve {
  const [a = NaN, b = NaN, c = NaN, d = NaN] = params;
  const curve = CURVES[type](a, b, c, d);
  return x => curve(x - origin);
}

export interface DrawnCurve {
  /** NaN breaks the curve. */
  yAt: Curve;
  from: number;
  to: number;
  /** Of a curve that repeats. */
  period?: number;
}

/** A saved fit on axes in any units. Null when they no longer measure what was fitted. */
export function fitCurveIn(fit: FitResult, xUnit: string, yUnit: string): DrawnCurve | null {
  const inward = conversionBetween(xUnit, fit.xUnit);
  const outward = conversionBetween(fit.yUnit, yUnit);
  if (!inward || !outward) return null;
  const curve = curveOf(fit);
  return {
    yAt: x => curve(x * inward.scale + inward.offset) * outward.scale + outward.offset,
    from: convert(fit.rangeStart, fit.xUnit, xUnit),
    to: convert(fit.rangeEnd, fit.xUnit, xUnit),
    period: fit.type === 'sine' ? (2 * Math.PI) / Math.abs(fit.params[1] * inward.scale) : undefined,
  };
}
