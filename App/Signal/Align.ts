import type { Run } from '../Models/Run';
import type { ColumnData } from './ColumnData';
import { Derived, following, type Recipe } from './Derived';
import type { Samples } from './Samples';
import { lowerBound } from './Search';
import { ROWS_PER_STEP } from './Stages';
import type { Work } from './Work';

type Timed = Pick<ColumnData, 'time' | 'clock'>;

/** Two times this close are one instant, told apart only by rounding. */
const SAME_SECONDS = 1e-9;

export function recipeOf(values: Samples): Recipe {
  return {
    rows: () => values.length,
    settled: () => (values.settled ?? values).length,
    edition: () => (values.settled ?? values).revision,
    draft: () => values.revision,
    read: (from, to) => values.read(from, to),
  };
}

function interpolate(wanted: Float64Array, times: Float64Array, values: Float64Array): Float64Array {
  let next = 0;
  return wanted.map(time => {
    while (next < times.length && times[next] < time - SAME_SECONDS) next++;
    if (next === times.length) return NaN;
    if (times[next] <= time + SAME_SECONDS) return values[next];
    if (next === 0) return NaN;
    const share = (time - times[next - 1]) / (times[next] - times[next - 1]);
    return values[next - 1] + share * (values[next] - values[next - 1]);
  });
}

/** A column's rows at the times of `base`, on straight lines between its own. A gap stays a gap. */
export function onClockOf(base: Timed, column: Timed, recipe: Recipe): Recipe {
  if (column.clock === base.clock) return recipe;
  function covered(rows: number): number {
    return rows > 0 ? lowerBound(base.time, column.time.at(rows - 1) + SAME_SECONDS) : 0;
  }
  return {
    rows: () => covered(recipe.rows()),
    settled: () => covered(recipe.settled()),
    edition: () => recipe.edition() + column.time.revision + base.time.revision,
    draft: recipe.draft,
    read(from, to): Float64Array {
      const wanted = base.time.read(from, to);
      const first = Math.max(0, lowerBound(column.time, wanted[0]) - 1);
      const end = Math.min(recipe.rows(), lowerBound(column.time, wanted[wanted.length - 1]) + 1);
      return interpolate(wanted, column.time.read(first, end), recipe.read(first, end));
    },
  };
}

/** How many of a column's samples are overloaded during the rows [from, to) of `base`. */
export function overloadsDuring(base: Timed, column: ColumnData, from: number, to: number): number {
  if (column.clock === base.clock) return column.values.overloadCount(from, to);
  const { min, max } = base.time.extent(from, to, { min: 0, max: 0 });
  return column.values.overloadCount(
    lowerBound(column.time, min - SAME_SECONDS),
    lowerBound(column.time, max + SAME_SECONDS),
  );
}

const alignments = new WeakMap<Samples, WeakMap<Samples, Samples>>();

/**
 * A column's values row by row with those of `base`, another column of its run. Graphs and fits share one copy.
 * A long one grows by a step whenever its length is read, so that no frame waits for all of it.
 */
export function alignedTo(column: ColumnData, base: ColumnData): Samples {
  if (column.clock === base.clock) return column.values;
  const byTime = alignments.get(column.values) ?? new WeakMap<Samples, Samples>();
  const known = byTime.get(base.time);
  if (known) return known;
  const derived = new Derived(onClockOf(base, column, recipeOf(column.values)));
  const step = (): void => derived.fillTo(derived.series.length + ROWS_PER_STEP);
  step();
  const aligned = following(derived, step, (from, to) => overloadsDuring(base, column, from, to));
  alignments.set(column.values, byTime.set(base.time, aligned));
  return aligned;
}

/** Finishes a column from `alignedTo`. */
export function* aligning(aligned: Samples, base: Samples): Work<void> {
  for (let before = -1, rows = 0; rows > before; [before, rows] = [rows, aligned.length])
    yield rows / (base.length || 1);
}

/** A typed table has no time, only row numbers. */
export function timeUnitOf({ mode }: Pick<Run, 'mode'>): string {
  return mode === 'table' ? '' : 's';
}

/** What `y` is plotted against: the column `x`, or else its own time. */
export function abscissaOf(run: Run, y: ColumnData, x: ColumnData | undefined): { unit: string; values: Samples } {
  return x ? { unit: x.unit, values: alignedTo(x, y) } : { unit: timeUnitOf(run), values: y.time };
}
