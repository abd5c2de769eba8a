import { movingMeans, runningAreas, slopes } from '../Calculus';
import { Derived, type Recipe } from '../Derived';
import type { Samples } from '../Samples';
import { ROWS_PER_STEP } from '../Stages';
import { OPERATIONS } from './Functions';
import { type Input, inputsOf, type Term } from './Parse';

function lastValue(samples: Samples): number {
  let end = samples.length;
  while (end > ROWS_PER_STEP && samples.gapCount(end - ROWS_PER_STEP, end) === ROWS_PER_STEP) end -= ROWS_PER_STEP;
  while (end > 0 && Number.isNaN(samples.at(end - 1))) end--;
  return end > 0 ? samples.at(end - 1) : 0;
}

/** How many rows on either side of a row its value depends on. */
function reachOf(term: Term): number {
  if (!('of' in term)) return 0;
  const inner = Math.max(...term.of.map(reachOf));
  if (term.kind === 'smooth') return inner + (term.points >> 1);
  return term.kind === 'derivative' ? inner + 1 : inner;
}

/** A formula's values, a stretch of rows at a time. Its sources are all on the clock of `time`. */
export function recipeFor(formula: Term, time: Recipe, sourceOf: (input: Input) => Recipe): Recipe {
  const sources = [time, ...inputsOf(formula).map(sourceOf)];
  const rows = (): number => sources.reduce((least, source) => Math.min(least, source.rows()), Infinity);

  function recipe(term: Term, read: Recipe['read']): Recipe {
    const reach = reachOf(term);
    return {
      rows,
      settled: () => sources.reduce((least, source) => Math.min(least, source.settled()), Infinity) - reach,
      edition: () => sources.reduce((sum, source) => sum + source.edition(), 0),
      draft: () => sources.reduce((sum, source) => sum + source.draft(), 0),
      read,
    };
  }

  function withNeighbours(reach: number, read: Recipe['read']): Recipe['read'] {
    return (from, to) => {
      const first = Math.max(0, from - reach);
      return read(first, Math.min(rows(), to + reach)).subarray(from - first, to - first);
    };
  }

  /** Each total builds on all before it, so they are kept. */
  function integral(term: Term, y: Recipe['read'], x: Recipe['read']): Recipe['read'] {
    const totals: Derived = new Derived(
      recipe(term, (from, to) => {
        const first = Math.max(0, from - 1);
        return runningAreas(x(first, to), y(first, to), lastValue(totals.series)).subarray(from - first);
      }),
    );
    return (from, to) => {
      totals.fillTo(to);
      return totals.series.read(from, to);
    };
  }

  function reader(term: Term): Recipe['read'] {
    if (term.kind === 'number') return (from, to) => new Float64Array(to - from).fill(term.value);
    if (term.kind === 'time') return time.read;
    if (term.kind === 'input') return sourceOf(term.input).read;
    const [first, second] = term.of.map(reader);
    switch (term.kind) {
      case 'derivative':
        return withNeighbours(1, (from, to) => slopes(second(from, to), first(from, to)));
      case 'smooth':
        return withNeighbours(term.points >> 1, (from, to) => movingMeans(first(from, to), term.points >> 1));
      case 'integral':
        return integral(term, first, second);
      case 'operation':
        return (from, to) => {
          const operate = OPERATIONS[term.name];
          const values = first(from, to);
          const others = term.of.length > 1 ? second(from, to) : values;
          for (let row = 0; row < values.length; row++) {
            const value = operate(values[row], others[row]);
            values[row] = Number.isFinite(value) ? value : NaN;
          }
          return values;
        };
    }
  }

  return recipe(formula, reader(formula));
}
