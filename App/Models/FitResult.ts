import type { FitResult } from '../../contracts/fit';

export type { FitResult } from '../../contracts/fit';
export { FIT_PARAMETERS, FIT_TYPES, type FitType } from '../../contracts/fitTypes';

/** What is plotted: one run's column against another of its columns, or against time. */
export type Plotted = Pick<FitResult, 'runId' | 'measurementId' | 'xId'>;

/** The mathematics of a fit, apart from what it was fitted to. */
export type FittedCurve = Pick<FitResult, 'type' | 'origin' | 'params' | 'errors' | 'r2' | 'count'>;

export function isSamePlot(a: Plotted, b: Plotted): boolean {
  return a.runId === b.runId && a.measurementId === b.measurementId && a.xId === b.xId;
}

/** A run keeps one fit for each pair of axes. */
export function fitOf(fits: readonly FitResult[], plotted: Plotted): FitResult | undefined {
  return fits.find(fit => isSamePlot(fit, plotted));
}

export interface FitRequest extends Plotted {
  type: FitResult['type'];
  /** Null for all of the run. */
  range: { from: number; to: number; unit: string } | null;
}

/** What to ask for to make a saved fit again. */
export function requestFor(fit: FitResult): FitRequest {
  const { runId, measurementId, xId, type } = fit;
  const range = fit.coversAll ? null : { from: fit.rangeStart, to: fit.rangeEnd, unit: fit.xUnit };
  return { runId, measurementId, xId, type, range };
}
