import type { Column } from '../Models/Run';
import type { Samples } from './Samples';
import { conversionBetween } from './Units';
import { converted } from './Views';

/** One run's column as the user sees it: any origin, in the unit shown. */
export interface ColumnData extends Column {
  runId: string;
  origin: 'sensor' | 'typed' | 'file' | 'calculated';
  values: Samples;
  /** Ascending seconds for each value, or row numbers from 1 in a `table` run. */
  time: Samples;
  /** Columns of one run with the same clock pair up row by row. Others pair by time. */
  clock: string;
}

/** The column itself, if the unit is its own or measures something else. */
export function inUnit(column: ColumnData, unit: string): ColumnData {
  const conversion = conversionBetween(column.unit, unit);
  return conversion && unit !== column.unit
    ? { ...column, unit, values: converted(column.values, conversion) }
    : column;
}
