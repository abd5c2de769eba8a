import type { Example } from './ColumnReader';
import { groupBy } from './GroupBy';
import { pick, rowsWithValues } from './RowSets';
import { mayBeName, type Statistic } from './SummaryWords';

/** A row labelled with the word for a statistic. It may still be data: a pupil called Max, or the grade Average. */
export interface MarkedRow extends Example {
  column: number;
  statistic: Statistic;
  /** Its cells were never read. */
  skipped: boolean;
}

/** This is as usual between groups of rows as under the last. */
const TOTAL = /total/i;

/** Whether `shown` is `exact`, rounded to its own last digit and by no more than a twentieth. */
function isRounded(shown: number, exact: number): boolean {
  const [, decimals = '', power = 0] = /(?:\.(\d+))?(?:e(.+))?$/.exec(String(shown)) ?? [];
  return Math.abs(shown - exact) <= Math.min(0.501 * 10 ** (Number(power) - decimals.length), Math.abs(exact) / 20);
}

function hasValue(columns: readonly Float64Array[], row: number): boolean {
  return columns.some(values => Number.isFinite(values[row]));
}

/** The first and the last row that have a value and no mark. */
function bodyOf(columns: readonly Float64Array[], marked: readonly MarkedRow[]): { first: number; last: number } {
  const rows = new Set(marked.map(({ row }) => row));
  const isPlain = (row: number): boolean => !rows.has(row) && hasValue(columns, row);
  let first = 0;
  let last = Math.max(0, ...columns.map(values => values.length)) - 1;
  while (first <= last && !isPlain(first)) first++;
  while (first <= last && !isPlain(last)) last--;
  return { first, last };
}

/** The marked rows whose values and place show them to be summaries. `ask` settles a row that could be either. */
export function summariesAmong(
  marked: readonly MarkedRow[],
  table: readonly Float64Array[],
  holdsNames: (column: number) => boolean,
  ask: (row: MarkedRow) => boolean,
): MarkedRow[] {
  // Each summary becomes a gap in these copies, so that it counts towards no later one.
  const columns = table.map(values => values.slice());
  const summaries = new Set<number>();
  const { first, last } = bodyOf(columns, marked);
  // A summary covers the rows since the one like it, and the last may cover them all.
  const starts = new Map<number, number[]>();
  for (const alike of groupBy(marked, ({ text }) => text.toLowerCase()).values()) {
    for (const [index, { row }] of alike.entries())
      starts.set(row, index === 0 ? [0] : [alike[index - 1].row + 1, ...(index === alike.length - 1 ? [0] : [])]);
  }

  function fits({ row, text, statistic }: MarkedRow, end = row): boolean {
    return (starts.get(row) ?? []).some(start => {
      const checked = columns
        .filter(values => Number.isFinite(values[row]))
        .map(values => ({ shown: values[row], above: pick(values, rowsWithValues([values], start, end)) }))
        .filter(({ above }) => above.length > 1);
      return (
        checked.some(({ above }) => !mayBeName(text) || above.some(value => value !== above[0])) &&
        checked.every(({ shown, above }) => statistic(above).some(exact => isRounded(shown, exact)))
      );
    });
  }

  function isSummary(candidate: MarkedRow, next: MarkedRow | undefined): boolean {
    const { row, column, text, skipped } = candidate;
    if (!hasValue(columns, row)) return skipped;
    const fitting = fits(candidate);
    if (!holdsNames(column)) return fitting || ask(candidate);
    if (summaries.has(row - 1)) return fitting || (!mayBeName(text) && row > last) || ask(candidate);
    const amongData = first < row && row < last && !TOTAL.test(text);
    if (!fitting) return !mayBeName(text) && !amongData && ask(candidate);
    // Max fits whenever he ties with the tallest, so that alone tells nothing.
    const telling = !mayBeName(text) || (next?.row === row + 1 && fits(next, row));
    return amongData ? telling && ask(candidate) : telling || ask(candidate);
  }

  for (const [index, candidate] of marked.entries()) {
    if (!isSummary(candidate, marked[index + 1])) continue;
    summaries.add(candidate.row);
    for (const values of columns) values[candidate.row] = NaN;
  }
  return marked.filter(({ row }) => summaries.has(row));
}
