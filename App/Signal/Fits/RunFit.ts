import { Fault } from '../../Models/Fault';
import type { FitRequest, FitResult } from '../../Models/FitResult';
import type { Run } from '../../Models/Run';
import { abscissaOf, aligning } from '../Align';
import type { ColumnData } from '../ColumnData';
import { rangeIn, rangeOf } from '../Points';
import { stage } from '../Stages';
import type { Work } from '../Work';
import { fitCurve } from './Fit';

/** A fit to two of a run's columns, as it is saved. */
export function* fitRun(request: FitRequest, run: Run, columns: readonly ColumnData[]): Work<Omit<FitResult, 'id'>> {
  const { measurementId, xId } = request;
  const [y, xColumn] = [measurementId, xId].map(id => columns.find(column => column.id === id));
  if (!y || (xId !== null && !xColumn)) throw new Fault('analysis.noSamples');
  const x = abscissaOf(run, y, xColumn);
  if (xColumn && xColumn.clock !== y.clock) yield* stage(aligning(x.values, y.values), 0, 0);
  // A unit that cannot be converted was only retyped, over the same values.
  const range = request.range ? (rangeIn(request.range, x.unit) ?? request.range) : rangeOf(x.values);
  if (!range) throw new Fault('analysis.noSamples');
  return {
    ...(yield* fitCurve(request.type, x.values, y.values, range)),
    experimentId: run.experimentId,
    runId: run.id,
    measurementId,
    xId,
    xUnit: x.unit,
    yUnit: y.unit,
    rangeStart: range.from,
    rangeEnd: range.to,
    coversAll: request.range === null,
  };
}
