import { MAX_RUNS } from '../../../../contracts/limits';
import type { NamedColumn } from '../../../Models/DataImport';
import type { Work } from '../../../Signal/Work';
import { clockOf, fallsIn, type Clock } from './Clocks';
import { fieldsOf, type Field } from './Fields';
import type { Findings } from './Findings';
import { groupBy } from './GroupBy';
import { fillOf, isScattered, pick, rowsWithValues, type Rows } from './RowSets';
import type { Sheet } from './Sheet';
import { pairWithTimes } from './TimeColumns';

export interface TableColumn extends NamedColumn {
  values: Float64Array;
  /** Left out of a run without time. Its seconds match the values one for one. Columns may share one. */
  clock?: Clock;
}

export interface TableRun {
  name: string;
  columns: TableColumn[];
}

/** Columns with the same time column, still by the table's rows. */
interface Track {
  clock: Clock | undefined;
  columns: TableColumn[];
}

/** The rows at which a new run starts because time starts again. */
function restartsOf(tracks: readonly Track[], { repeats, firstRow }: Sheet, findings: Findings): number[] {
  const restarts = tracks.flatMap(({ clock }) =>
    (clock ? fallsIn(clock.seconds, MAX_RUNS) : []).filter(row => {
      const header = repeats.filter(repeat => repeat < row).pop();
      if (header !== undefined && clock?.seconds.subarray(header, row).every(Number.isNaN)) return true;
      return findings.ask('backwards', { column: clock?.field.name ?? '', row: firstRow + row }) === 'split';
    }),
  );
  return [...new Set(restarts)].sort((a, b) => a - b);
}

function noteUntimed({ clock, columns }: Track, { firstRow }: Sheet, findings: Findings): void {
  if (!clock) return;
  const { seconds, field } = clock;
  const length = Math.max(...columns.map(({ values }) => values.length));
  if (fillOf(seconds.subarray(0, length)).count === length) return;
  let first = -1;
  let rows = 0;
  for (let row = 0; row < length; row++) {
    if (row < seconds.length && !Number.isNaN(seconds[row])) continue;
    if (columns.some(({ values }) => Number.isFinite(values[row])) && rows++ === 0) first = row;
  }
  if (rows > 0) findings.note('importNotes.untimedRows', { column: field.name, row: firstRow + first, rows });
}

/** A date or a clock beside the time only repeats it. Minutes and seconds may be a result, such as a lap time. */
function noteUnusedClocks(fields: readonly Field[], runs: readonly TableRun[], findings: Findings): void {
  const used = new Set(runs.flatMap(run => run.columns.flatMap(({ clock }) => clock?.field ?? [])));
  for (const field of fields) {
    const { kind, name, timeClaim } = field;
    const mayBeResult = (kind === 'stopwatch' || kind === 'shortClock') && timeClaim !== 'plain';
    if (kind !== 'number' && !used.has(field) && (used.size === 0 || mayBeResult))
      findings.note('importNotes.dateColumn', { column: name });
  }
}

function inTimeOrder(rows: Rows, seconds: Float64Array): Rows {
  const indices = 'from' in rows ? new Uint32Array(rows.to - rows.from).map((_zero, index) => rows.from + index) : rows;
  return indices.sort((a, b) => seconds[a] - seconds[b] || a - b);
}

function columnsAt(track: Track, rows: Rows): TableColumn[] {
  const clock = track.clock && { ...track.clock, seconds: pick(track.clock.seconds, rows) };
  return track.columns.map(column => ({ ...column, clock, values: pick(column.values, rows) }));
}

/** A reading here and there is a slower measurement, not a line full of gaps, so it keeps only its own times. */
function thinned(column: TableColumn): TableColumn[] {
  const { clock, values } = column;
  return clock && isScattered(values)
    ? columnsAt({ clock, columns: [column] }, rowsWithValues([values], 0, Infinity))
    : [column];
}

function columnsBetween(track: Track, from: number, to: number, sorted: boolean): TableColumn[] {
  const { clock } = track;
  const rows = rowsWithValues(clock ? [clock.seconds] : track.columns.map(column => column.values), from, to);
  return columnsAt(track, clock && sorted ? inTimeOrder(rows, clock.seconds) : rows)
    .filter(({ values }) => !values.every(Number.isNaN))
    .flatMap(thinned);
}

/** Works out a table's runs. */
export function* runsOf(sheet: Sheet, findings: Findings): Work<{ runs: TableRun[]; fields: Field[] }> {
  if (sheet.upperTableRow) findings.note('importNotes.upperTable', { row: sheet.upperTableRow });
  const fields = fieldsOf(sheet, findings);
  const tables = sheet.runsApart ? [...groupBy(fields, field => field.run).values()] : [fields];
  const paired = tables.flatMap(table => pairWithTimes(table, findings.choices.timeKey));
  const groups = groupBy(paired, ({ field }) => field.run);
  const runs: TableRun[] = [];
  let done = 0;
  for (const [run, members] of groups) {
    const day = fields.find(field => field.run === run && field.kind === 'date');
    const tracks = [...groupBy(members, member => member.time)].map(([time, timed]): Track => ({
      clock: time && clockOf(time, day, findings),
      columns: timed.map(({ field: { key, name, unit, read } }) => ({ key, name, unit, values: read() })),
    }));
    for (const track of tracks) noteUntimed(track, sheet, findings);
    const starts = [0, ...restartsOf(tracks, sheet, findings)];
    const name = typeof run === 'string' ? run : '';
    for (let part = 0; part < starts.length && runs.length <= MAX_RUNS; part++) {
      yield done / groups.size;
      const sorted = findings.choices.backwards === 'sort';
      const columns = tracks.flatMap(track =>
        columnsBetween(track, starts[part], starts[part + 1] ?? Infinity, sorted),
      );
      if (columns.length > 0) runs.push({ name: name && starts.length > 1 ? `${name} (${part + 1})` : name, columns });
    }
    done++;
  }
  noteUnusedClocks(fields, runs, findings);
  return { runs, fields };
}
