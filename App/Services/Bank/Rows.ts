import { Fault } from '../../Models/Fault';
import { MAX_TYPED_ROWS, type Run } from '../../Models/Run';
import type { Series } from '../../Signal/Series';
import type { RunSeries } from './Bank';

export interface Cell {
  columnId: string;
  row: number;
  value: number;
}

export function seriesIn(all: RunSeries, id: string): Series {
  const series = all.get(id);
  if (!series) throw new Error(`The run has no series ${id}`);
  return series;
}

export function extendRows(all: RunSeries, rowCount: number): void {
  for (const series of all.values()) series.skipTo(rowCount);
}

function checkRow(run: Run, row: number): void {
  if (run.state === 'imported') throw new Fault('recording.analysisOnly');
  if (run.mode === 'continuous') throw new Fault('recording.readingsFixed');
  if (!Number.isInteger(row) || row < 0) throw new RangeError(`There is no row ${row}`);
}

export function typeCell(run: Run, all: RunSeries, { columnId, row, value }: Cell): void {
  checkRow(run, row);
  if (run.columns.find(column => column.id === columnId)?.origin !== 'typed')
    throw new Fault('recording.readingsFixed');
  const series = seriesIn(all, columnId);
  // Only Keep adds a row that has a time and readings.
  if (run.mode === 'keep' && ![...all.values()].some(({ length }) => row < length)) return;
  if (run.mode === 'table' && row >= MAX_TYPED_ROWS) throw new Fault('recording.rowLimit', { limit: MAX_TYPED_ROWS });
  extendRows(all, row + 1);
  series.set(row, Number.isFinite(value) ? value : NaN);
}

export function removeRow(run: Run, all: RunSeries, row: number): void {
  checkRow(run, row);
  for (const series of all.values()) series.remove(row);
}
