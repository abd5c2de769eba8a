import { MAX_RUNS } from '../../contracts/limits';
import type { Column, Run, RunColumn } from '../../contracts/run';
import { Fault } from './Fault';

export type { Calibration, Column, Marker, Run, RunColumn } from '../../contracts/run';

/** Over all of a run's columns. It is about 500 MB in memory, or 27 hours of one measurement at 1000 Hz. */
export const MAX_RUN_VALUES = 100_000_000;
export const MAX_TYPED_ROWS = 10_000;
/** The series that holds the time at which each row was kept. */
export const KEPT_TIME_ID = 'kept-time';

export type Precision = 'float32' | 'float64';

export interface StoredSeries {
  id: string;
  precision: Precision;
}

/** Every series that a run keeps: its explicit times, then its columns. */
export function storedSeriesOf(run: Pick<Run, 'columns'>): StoredSeries[] {
  const timeIds = new Set(run.columns.flatMap(column => column.timeId ?? []));
  return [
    ...[...timeIds].map((id): StoredSeries => ({ id, precision: 'float64' })),
    ...run.columns.map(({ id, origin }): StoredSeries => ({
      id,
      precision: origin === 'sensor' ? 'float32' : 'float64',
    })),
  ];
}

export function typedColumn({ id, name, unit, quantity }: Column): RunColumn {
  return { id, name, unit, quantity, origin: 'typed' };
}

/** Throws if an experiment would hold too many runs. Nothing is ever evicted to make room. */
export function checkRunLimit(runCount: number): void {
  if (runCount > MAX_RUNS) throw new Fault('storage.runLimit', { limit: MAX_RUNS });
}
