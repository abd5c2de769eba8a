import { chosenColumns, xColumnIdOf } from '../Models/Display';
import { sourcesOf, type Experiment } from '../Models/Experiment';
import type { FitResult } from '../Models/FitResult';
import { typedColumn, type Column, type Run } from '../Models/Run';
import type { AxisRange, DisplayConfig } from '../Models/Tile';
import { withPlannedLabels } from '../Models/TypedColumns';
import { conversionBetween, convert } from './Units';

type Labels = Pick<Experiment, 'setup' | 'formulas'>;
type Held = Pick<Run, 'columns'>;

/** A column whose values stayed as they were through an edit. If its unit did not, it was retyped, not converted. */
interface Relabelled extends Column {
  formerUnit: string;
}

function columnsUnder({ setup, formulas }: Labels, run: Held): (Column & { expression?: string })[] {
  return [...withPlannedLabels([run], setup.typedColumns)[0].columns, ...formulas];
}

/**
 * The stored columns that displays follow: the newest run's, and the planned ones that it lacks. A typed column that
 * no run holds counts as stored in its unit in `drawnUnder`, so only a first unit relabels what was drawn.
 */
export function heldColumns({ setup, inputs }: Experiment, runs: readonly Run[], drawnUnder: readonly Column[]): Held {
  const newest = runs.at(-1)?.columns ?? [];
  const unitless = setup.typedColumns.map(column => ({ ...column, unit: '' }));
  const known = new Map([...unitless, ...drawnUnder, ...runs.flatMap(run => run.columns)].map(each => [each.id, each]));
  const lacking = sourcesOf({ needs: inputs, setup }).filter(planned => newest.every(({ id }) => id !== planned.id));
  return { columns: [...newest, ...lacking.map(planned => typedColumn(known.get(planned.id) ?? planned))] };
}

/** `run` is as it is stored. */
export function relabelledColumns(run: Held, before: Labels, after: Labels): Relabelled[] {
  const former = columnsUnder(before, run);
  return columnsUnder(after, run).flatMap(column => {
    const old = former.find(({ id, expression }) => id === column.id && expression === column.expression);
    return old ? { ...column, formerUnit: old.unit } : [];
  });
}

/** The fit itself if neither axis was retyped. Otherwise its range holds the same rows, and it has to be made again. */
export function relabelledFit(fit: FitResult, columns: readonly Relabelled[]): FitResult {
  function retyping(id: string | null, fitted: string): { from: string; to: string } | undefined {
    const column = columns.find(each => each.id === id);
    if (!column) return undefined;
    // A fit with no unit was made before its column had one, however long ago.
    const from = fitted && column.formerUnit;
    return from === column.unit ? undefined : { from, to: column.unit };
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

/** A unit stays while a column still has it: another one may only be passing through m on its way to mL. */
function unitNow(unit: string, axis: readonly Relabelled[]): string {
  if (axis.some(column => column.formerUnit === unit && column.unit === unit)) return unit;
  return axis.find(column => column.formerUnit === unit)?.unit ?? unit;
}

/** A display whose prediction and fixed ranges stay where they were among the values. */
export function relabelledDisplay(
  config: DisplayConfig,
  { setup }: Labels,
  columns: readonly Relabelled[],
): DisplayConfig {
  const { prediction, ranges } = config;
  const xId = xColumnIdOf(config, setup);
  const [across, up] = [columns.filter(({ id }) => id === xId), chosenColumns(config, columns, xId)];
  const fixed = Object.entries<AxisRange | undefined>(ranges ?? {}).map(
    ([axis, range]) => [axis, range && { ...range, unit: unitNow(range.unit, axis === 'x' ? across : up) }] as const,
  );
  return {
    ...config,
    ranges: ranges && Object.fromEntries(fixed),
    prediction: prediction && {
      ...prediction,
      xUnit: unitNow(prediction.xUnit, across),
      yUnit: unitNow(prediction.yUnit, up),
    },
  };
}
