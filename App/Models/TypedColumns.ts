import type { Setup } from './Experiment';
import { newId } from './Id';
import type { Column, Run, RunColumn } from './Run';

export const MAX_TYPED_COLUMNS = 8;

const LETTERS = ['x', 'y', 'z', 'a', 'b', 'c', 'd', 'f'];

export function withTypedColumn(columns: readonly Column[]): Column[] {
  const name = LETTERS.find(letter => columns.every(column => column.name !== letter)) ?? '';
  return [...columns, { id: newId(), name, unit: '', quantity: 'other' }];
}

/** Keep mode starts with one column to type, and a table with two. */
export function typedColumnsFor(mode: Setup['mode'], columns: Column[]): Column[] {
  const usual = { continuous: 0, keep: 1, table: 2 }[mode];
  return columns.length >= usual ? columns : typedColumnsFor(mode, withTypedColumn(columns));
}

function labelled(column: RunColumn, planned: readonly Column[]): RunColumn {
  const { name, unit, quantity } = planned.find(({ id }) => id === column.id) ?? column;
  const follows = column.unit === unit ? column.name !== name : column.unit === '';
  return follows ? { ...column, name, unit, quantity } : column;
}

/** The same array if `change` leaves every item as it is, so that screens do not redraw for it. */
function mapKeeping<Item>(items: Item[], change: (item: Item) => Item): Item[] {
  const changed = items.map(change);
  return changed.every((item, index) => item === items[index]) ? items : changed;
}

/**
 * Runs as they are shown: a typed column takes the name and unit that the set-up has given it since,
 * unless its values were typed in another unit.
 */
export function withPlannedLabels<Held extends Pick<Run, 'columns'>>(
  runs: Held[],
  planned: readonly Column[] = [],
): Held[] {
  return mapKeeping(runs, run => {
    const columns = mapKeeping(run.columns, column => labelled(column, planned));
    return columns === run.columns ? run : { ...run, columns };
  });
}
