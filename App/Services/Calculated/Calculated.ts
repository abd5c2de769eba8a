import type { Formula } from '../../Models/Experiment';
import type { ColumnData } from '../../Signal/ColumnData';
import type { WorkControl } from '../../Signal/Work';

/** `share` runs from 0 to 1. After `cancel` the columns stay part filled until `resume`. */
export type Calculation = { state: 'idle' } | { state: 'working'; share: number } | { state: 'cancelled' };

/** The values of an experiment's calculated columns. */
export interface Calculated {
  /**
   * A column for each formula that can be worked out from a run's stored columns, in the formula's own unit.
   * The stored columns may be in any unit. It resolves at once: the values follow their inputs whenever their
   * `length` is read, and a long backlog is worked off in the background. Unchanged formulas keep their values.
   */
  columnsOf(runId: string, formulas: readonly Formula[], stored: readonly ColumnData[]): Promise<ColumnData[]>;
  /** Resolves when the run's calculated columns have all their values, as an export or a fit needs. */
  complete(runId: string, control?: WorkControl): Promise<void>;
  /** The same object until something changes. */
  progress(): Calculation;
  /** Called after each slice of background work. Returns the function that stops listening. */
  listen(listener: () => void): () => void;
  cancel(): void;
  resume(): void;
}
