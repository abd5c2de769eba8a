import type { Experiment } from '../../Models/Experiment';
import type { FitResult } from '../../Models/FitResult';
import type { Run } from '../../Models/Run';
import { withPlannedLabels } from '../../Models/TypedColumns';
import { conversionBetween, convert } from '../Units';

type Labels = Pick<Experiment, 'setup' | 'formulas'>;

function columnIn(
  { setup, formulas }: Labels,
  run: Run,
  id: string | null,
): { unit: string; expression?: string } | undefined {
  const [{ columns }] = withPlannedLabels([run], setup.typedColumns);
  return [...columns, ...formulas].find(column => column.id === id);
}

/**
 * A fit of a stored run once a unit has been retyped over the same values, which converts nothing: its range
 * holds the same rows. It is the same fit if neither axis was retyped, and otherwise has to be made again.
 */
export function relabelledFit(fit: FitResult, run: Run, before: Labels, after: Labels): FitResult {
  function retyping(id: string | null, fitted: string): { from: string; to: string } | undefined {
    const [old, now] = [before, after].map(labels => columnIn(labels, run, id));
    if (!old || !now || old.expression !== now.expression) return undefined;
    // A fit with no unit was made before its column had one, however long ago.
    const from = fitted && old.unit;
    return from === now.unit ? undefined : { from, to: now.unit };
  }

  const [x, y] = [retyping(fit.xId, fit.xUnit), retyping(fit.measurementId, fit.yUnit)];
  if (!x && !y) return fit;
  const rangeUnit = x && conversionBetween(fit.xUnit, x.from) ? x.from : fit.xUnit;
  return {
    ...fit,
    rangeStart: convert(fit.rangeStart, fit.xUnit, rangeUnit),
    rangeEnd: convert(fit.rangeEnd, fit.xUnit, rangeUnit),
    xUnit: x?.to ?? fit.xUnit,
    yUnit: y?.to ?? fit.yUnit,
  };
}
