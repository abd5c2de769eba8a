import type { Formula } from '../../Models/Experiment';
import { onClockOf, overloadsDuring, recipeOf } from '../Align';
import type { ColumnData } from '../ColumnData';
import { Derived, following, type Recipe } from '../Derived';
import { ROWS_PER_STEP } from '../Stages';
import { converted } from '../Views';
import { conversionForInput, planFormulas } from './Check';
import { recipeFor } from './Evaluate';
import { type Input, inputsOf, partsOf, type Term } from './Parse';

/** A stored column, or a calculated one with all that it was built from. */
interface Source {
  column: ColumnData;
  derived?: Derived;
  /** The stored columns behind it. */
  roots: ColumnData[];
}

interface Entry extends Source {
  derived: Derived;
  /** The values are kept for as long as these stay the same. */
  basis: unknown[];
  rowsPerStep: number;
}

function recipeIn(unit: string, { column, derived }: Source): Recipe {
  const conversion = conversionForInput(column, unit) ?? { scale: NaN, offset: NaN };
  const recipe = recipeOf(converted(derived?.series ?? column.values, conversion));
  return derived ? { ...recipe, settled: () => derived.settled, edition: () => derived.edition } : recipe;
}

/** One run's calculated columns. */
export class Sheet {
  /** Each after those that it reads. */
  private entries: Entry[] = [];

  /** `onBacklog` hears that a reader found more missing than can be worked out on the spot. */
  constructor(private readonly onBacklog: () => void) {}

  columnsOf(formulas: readonly Formula[], stored: readonly ColumnData[]): ColumnData[] {
    const sources = new Map<string, Source>(stored.map(column => [column.id, { column, roots: [column] }]));
    const { steps } = planFormulas(stored.length > 0 ? formulas : [], stored);
    this.entries = steps.map(({ formula, term }) => {
      const read = inputsOf(term).flatMap(input => sources.get(input.columnId) ?? []);
      const entry = this.entryFor(formula, term, read, stored);
      sources.set(formula.id, entry);
      return entry;
    });
    this.catchUp();
    return formulas.flatMap(formula => sources.get(formula.id)?.column ?? []);
  }

  /** Works off a few milliseconds of backlog. Gives the share that is done, or null when nothing was left. */
  step(): number | null {
    for (const [index, { derived, rowsPerStep }] of this.entries.entries()) {
      const backlog = derived.backlog();
      if (backlog === 0) continue;
      const { length } = derived.series;
      derived.fillTo(length + rowsPerStep);
      return (index + length / (length + backlog)) / this.entries.length;
    }
    return null;
  }

  private catchUp(): void {
    for (const { derived, rowsPerStep } of this.entries) {
      const backlog = derived.backlog();
      if (backlog > rowsPerStep) this.onBacklog();
      else if (backlog > 0) derived.fillTo(Infinity);
    }
  }

  private entryFor(formula: Formula, term: Term, read: Source[], stored: readonly ColumnData[]): Entry {
    const { id, name, unit, quantity } = formula;
    // The column with the most rows lends its clock, so that no detail is lost.
    const base = (read.length > 0 ? read.map(source => source.column) : stored).reduce((longest, column) =>
      column.time.length > longest.time.length ? column : longest,
    );
    const basis = [JSON.stringify(term), base.values, ...read.flatMap(({ column }) => [column.values, column.unit])];
    const kept = this.entries.find(
      entry => entry.column.id === id && entry.basis.every((part, index) => part === basis[index]),
    );
    if (kept) return { ...kept, column: { ...kept.column, name, unit, quantity } };

    const inputs = inputsOf(term);
    function sourceOf(input: Input): Recipe {
      const source = read[inputs.indexOf(input)];
      return onClockOf(base, source.column, recipeIn(input.unit, source));
    }
    const derived = new Derived(recipeFor(term, recipeOf(base.time), sourceOf));
    const roots = [...new Set(read.flatMap(source => source.roots))];
    const values = following(
      derived,
      () => this.catchUp(),
      (from, to) => Math.max(0, ...roots.map(root => overloadsDuring(base, root, from, to))),
    );
    const { runId, time, clock } = base;
    return {
      column: { id, name, unit, quantity, origin: 'calculated', runId, time, clock, values },
      derived,
      roots,
      basis,
      rowsPerStep: Math.ceil((4 * ROWS_PER_STEP) / (partsOf(term).length + 3)),
    };
  }
}

const PREVIEW_ROWS = 200;

/** A formula's first rows, from a run's other columns. None if the run lacks one that it reads. */
export function firstValuesOf(formula: Formula, columns: readonly ColumnData[]): number[] {
  const sheet = new Sheet(() => undefined);
  const values = sheet
    .columnsOf(
      [formula],
      columns.filter(column => column.id !== formula.id),
    )
    .at(0)?.values;
  sheet.step();
  return values ? Array.from(values.read(0, Math.min(PREVIEW_ROWS, values.length))) : [];
}
