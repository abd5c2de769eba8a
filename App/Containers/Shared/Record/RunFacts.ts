import type { Run } from '../../../Models/Run';
import type { ColumnData } from '../../../Signal/ColumnData';
import type { NumberText } from '../../../Signal/NumberText';

/** "1:05.2", and from an hour on "1:02:05". */
export function clockText(seconds: number, { decimalMark }: NumberText): string {
  const tenths = Math.floor(Math.max(0, seconds) * 10 + 1e-6);
  const [hours, minutes, whole] = [
    Math.floor(tenths / 36_000),
    Math.floor(tenths / 600) % 60,
    Math.floor(tenths / 10) % 60,
  ];
  const padded = (count: number): string => String(count).padStart(2, '0');
  return hours > 0
    ? `${hours}:${padded(minutes)}:${padded(whole)}`
    : `${minutes}:${padded(whole)}${decimalMark}${tenths % 10}`;
}

export function secondsOf({ run, columns }: { run: Run; columns: readonly ColumnData[] }): number {
  if (run.mode === 'table') return 0;
  const even = run.columns.every(column => !column.timeId);
  return Math.max(0, ...columns.map(({ time }) => (even ? time.length / run.rateHz : time.at(time.length - 1) || 0)));
}

/** The samples that the sensors failed to deliver, in the measurement that lost most. */
export function missingIn(columns: readonly ColumnData[]): number {
  return Math.max(
    0,
    ...columns.filter(column => column.origin === 'sensor').map(({ values }) => values.gapCount(0, values.length)),
  );
}
