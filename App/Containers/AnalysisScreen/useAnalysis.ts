import { useCallback, useMemo, useState } from 'react';

import { useTicker } from '../../Helpers/useTicker';
import { type CursorTool, useCursors } from './useCursors';
import { useFit, useRenewal, type FitTool } from './useFit';
import { type Outcome, POLL_MS, useOutcome } from './useOutcome';

import { requestFor } from '../../Models/FitResult';
import { type DrawnCurve, fitCurveIn } from '../../Signal/Fits/Curves';
import { residualsOf } from '../../Signal/Fits/Residuals';
import { type Range, rangeIn, rangeOf, WHOLE_RANGE } from '../../Signal/Points';
import type { Samples } from '../../Signal/Samples';
import { type Spectrum, spectrumOf } from '../../Signal/Spectrum';
import { type Statistics, statisticsOf } from '../../Signal/Statistics';
import type { Subject } from './Subject';

import type { Plot } from '../../Components/Displays/Graph/GraphModel';

type SecondGraph = 'residuals' | 'spectrum' | null;

export interface Analysis {
  subject: Subject;
  /** What the main graph shows. Null until it is drawn. */
  plot: Plot | null;
  setPlot: (plot: Plot) => void;
  /** Null is all of the run, however it grows. */
  range: Range | null;
  /** The least and greatest x. Null when there is none. */
  extent: Range | null;
  select: (range: Range | null) => void;
  secondGraph: SecondGraph;
  showSecondGraph: (graph: SecondGraph) => void;
  fit: FitTool;
  curve: DrawnCurve | null;
  cursor: CursorTool;
  statistics: Outcome<Statistics>;
  spectrum: Outcome<Spectrum>;
  residuals: Outcome<{ x: Samples; y: Samples }>;
}

function useExtent(samples: Samples): Range | null {
  const from = useTicker(() => rangeOf(samples)?.from ?? NaN, POLL_MS);
  const to = useTicker(() => rangeOf(samples)?.to ?? NaN, POLL_MS);
  return useMemo(() => (from <= to ? { from, to } : null), [from, to]);
}

/** The selected range of a subject, the tools that are on, and what they find. */
export function useAnalysis(subject: Subject): Analysis {
  const { x, y } = subject;
  const fit = useFit(subject);
  const [range, setRange] = useState(() => {
    const request = fit.fitting?.request ?? (fit.saved && requestFor(fit.saved));
    return request?.range ? rangeIn(request.range, x.unit) : null;
  });
  const [plot, setPlot] = useState<Plot | null>(null);
  const [wantedGraph, showSecondGraph] = useState<SecondGraph>(null);
  const curve = useMemo(() => (fit.saved ? fitCurveIn(fit.saved, x.unit, y.unit) : null), [fit.saved, x.unit, y.unit]);
  const secondGraph = wantedGraph === 'residuals' && !curve ? null : wantedGraph;

  const limits = range ?? WHOLE_RANGE;
  const findStatistics = useCallback(() => statisticsOf(x.values, y.values, limits), [x, y, limits]);
  const findSpectrum = useCallback(() => spectrumOf(x.values, y.values, limits), [x, y, limits]);
  const findResiduals = useMemo(
    () => curve && (() => residualsOf(curve.yAt, x.values, y.values, curve)),
    [x, y, curve],
  );

  const statistics = useOutcome(subject, findStatistics);
  useRenewal(subject, fit, statistics.result?.count);

  function select(next: Range | null): void {
    setRange(next);
    fit.follow(next);
  }

  return {
    subject,
    plot,
    setPlot,
    range,
    extent: useExtent(x.values),
    select,
    secondGraph,
    showSecondGraph,
    fit,
    curve,
    cursor: useCursors(subject, plot),
    statistics,
    spectrum: useOutcome(subject, secondGraph === 'spectrum' ? findSpectrum : null),
    residuals: useOutcome(subject, secondGraph === 'residuals' ? findResiduals : null),
  };
}
