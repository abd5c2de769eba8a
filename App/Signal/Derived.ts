import type { Extent, Moments, Samples } from './Samples';
import { Series } from './Series';

/** How to work out the rows of a column from others that may grow or be corrected. */
export interface Recipe {
  rows(): number;
  /** How many of those keep their value when more arrive. The last slope of a growing run, for one, does not. */
  settled(): number;
  /** Changes when any row may have changed. */
  edition(): number;
  /** Changes when an unsettled row may have changed, which on a slower clock can happen with no new row. */
  draft(): number;
  /** Finite numbers and NaN. */
  read(from: number, to: number): Float64Array;
}

/** The rows of a recipe that are worked out so far. */
export class Derived {
  readonly series = new Series('float64');
  /** Counts the times that the series was begun afresh. */
  edition = 0;
  private seen = { rows: 0, settled: 0, edition: 0, draft: 0 };

  constructor(private readonly recipe: Recipe) {}

  get settled(): number {
    return Math.min(this.seen.settled, this.series.length);
  }

  /** Drops the rows that are out of date, and says how many are missing. */
  backlog(): number {
    const { recipe, series, seen } = this;
    const rows = recipe.rows();
    const settled = Math.max(0, recipe.settled());
    const edition = recipe.edition();
    const draft = settled < rows ? recipe.draft() : 0;
    if (rows !== seen.rows || settled !== seen.settled || edition !== seen.edition || draft !== seen.draft) {
      if (edition !== seen.edition) this.edition++;
      series.truncate(edition === seen.edition ? Math.min(seen.settled, settled) : 0);
      this.seen = { rows, settled, edition, draft };
    }
    return rows - series.length;
  }

  fillTo(row: number): void {
    const end = Math.min(row, this.backlog() + this.series.length);
    if (end > this.series.length) this.series.append(this.recipe.read(this.series.length, end));
  }
}

class Following implements Samples {
  private readonly series: Series;

  constructor(
    private readonly derived: Derived,
    private readonly catchUp: () => void,
    readonly overloadCount: Samples['overloadCount'],
  ) {
    this.series = derived.series;
  }

  get length(): number {
    this.catchUp();
    return this.series.length;
  }

  get revision(): number {
    this.catchUp();
    return this.series.revision;
  }

  get settled(): Samples['settled'] {
    this.catchUp();
    return { length: this.derived.settled, revision: this.derived.edition };
  }

  at(index: number): number {
    return this.series.at(index);
  }

  read(from: number, to: number, into?: Float64Array): Float64Array {
    return this.series.read(from, to, into);
  }

  extent(from: number, to: number, out: Extent): Extent {
    return this.series.extent(from, to, out);
  }

  moments(from: number, to: number): Moments {
    return this.series.moments(from, to);
  }

  gapCount(from: number, to: number): number {
    return this.series.gapCount(from, to);
  }
}

/** A derived series that catches up with its sources whenever a reader polls it, and is overloaded where they are. */
export function following(derived: Derived, catchUp: () => void, overloadCount: Samples['overloadCount']): Samples {
  return new Following(derived, catchUp, overloadCount);
}
