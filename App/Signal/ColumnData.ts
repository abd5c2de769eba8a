import type { Column } from '../Models/Run';
import type { Samples } from './Samples';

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
