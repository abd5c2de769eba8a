import { useEffect } from 'react';

import { useLull } from '../../Helpers/useLull';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';

import { fitOf, type FitResult, type FitType, isSamePlot } from '../../Models/FitResult';
import type { Range } from '../../Signal/Points';
import { analysisActions, type Fitting } from '../../Stores/Analysis/Slice';
import { workspaceActions } from '../../Stores/Workspace/Slice';
import type { Subject } from './Subject';

export interface FitTool {
  saved: FitResult | undefined;
  fitting: Fitting | null;
  /** Also that of a fit that failed, so that it is tried again on the next range. */
  type: FitType | undefined;
  apply: (type: FitType, range: Range | null) => void;
  /** Fits again once the range has stopped moving. */
  follow: (range: Range | null) => void;
  cancel: () => void;
  remove: () => void;
}

const FOLLOW_MS = 120;
const GROWTH_MS = 1000;

export function useFit({ plotted, x }: Subject): FitTool {
  const dispatch = useAppDispatch();
  const lull = useLull(FOLLOW_MS);
  const saved = useAppSelector(state => fitOf(state.workspace.fits, plotted));
  const fitting = useAppSelector(({ analysis }) =>
    analysis.fitting && isSamePlot(analysis.fitting.request, plotted) ? analysis.fitting : null,
  );
  const type = fitting?.request.type ?? saved?.type;

  function apply(chosen: FitType, range: Range | null): void {
    lull.flush();
    dispatch(analysisActions.fitRequested({ ...plotted, type: chosen, range: range && { ...range, unit: x.unit } }));
  }

  function cancel(): void {
    lull.flush();
    dispatch(analysisActions.fitEnded());
  }

  function remove(): void {
    cancel();
    if (saved) dispatch(workspaceActions.fitRemoved(saved.id));
  }

  return { saved, fitting, type, apply, cancel, remove, follow: range => type && lull.after(() => apply(type, range)) };
}

/** Keeps a saved fit in the units shown, and in step with the `count` of points in its range while a run grows. */
export function useRenewal({ x, y }: Subject, { saved, fitting }: FitTool, count: number | undefined): void {
  const dispatch = useAppDispatch();
  const inOtherUnits = !!saved && (saved.xUnit !== x.unit || saved.yUnit !== y.unit);
  const lacksPoints = !!saved && !fitting && count !== undefined && count > saved.count;
  useEffect(() => {
    if (!saved || !(inOtherUnits || lacksPoints)) return undefined;
    const renew = (): unknown => dispatch(analysisActions.renewalRequested({ fitId: saved.id }));
    const timer = setTimeout(renew, inOtherUnits ? 0 : GROWTH_MS);
    return () => clearTimeout(timer);
  }, [dispatch, saved, inOtherUnits, lacksPoints]);
}
