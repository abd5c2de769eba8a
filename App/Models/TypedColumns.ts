import type { Setup } from './Experiment';
import { newId } from './Id';
import type { Column } from './Run';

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
