import { MAX_COLUMNS, MAX_RUNS } from '../../../../contracts/limits';
import {
  distinctColumns,
  MAX_CORRECTABLE,
  type ImportChoices,
  type ImportPreview,
  type NamedColumn,
  type PreviewColumn,
  type PreviewRun,
} from '../../../Models/DataImport';
import type { Phrase } from '../../../Models/Fault';
import type { Work } from '../../../Signal/Work';
import { Findings } from './Findings';
import { gatherRuns, withDistinctNames, type FileRuns } from './Recordings';
import { fillOf } from './RowSets';
import type { Sheet } from './Sheet';
import { runsOf, type TableColumn, type TableRun } from './SheetRuns';

const FIRST_VALUES = 3;

function summarise({ key, name, unit, values, clock }: TableColumn): PreviewColumn {
  const { count, start, end } = fillOf(values);
  const firstValues: number[] = [];
  for (let row = start; row < end && firstValues.length < FIRST_VALUES; row++) {
    if (!Number.isNaN(values[row])) firstValues.push(values[row]);
  }
  let sum = 0;
  for (let row = start; row < end; row++) sum += values[row] || 0;
  const seconds = clock ? clock.seconds[end - 1] - clock.seconds[start] : null;
  return { key, name, unit, count, mean: sum / count, seconds, firstValues };
}

function refusalOf(runs: readonly TableRun[]): Phrase | null {
  if (runs.length === 0) return { key: 'fileFaults.noNumbers' };
  if (runs.length > MAX_RUNS) return { key: 'fileFaults.tooManyRuns', values: { limit: MAX_RUNS } };
  if (runs.some(run => run.columns.length > MAX_COLUMNS))
    return { key: 'fileFaults.tooWide', values: { limit: MAX_COLUMNS } };
  const endless = runs
    .flatMap(run => run.columns)
    .find(({ clock }) => clock && !Number.isFinite(clock.seconds[clock.seconds.length - 1] - clock.seconds[0]));
  return endless?.clock ? { key: 'fileFaults.notTime', values: { column: endless.clock.field.name } } : null;
}

function named({ key, name, unit }: NamedColumn): NamedColumn {
  return { key, name, unit };
}

/** Makes runs of the tables that were read, and says what it understood. It is done again after each correction. */
export function* interpret(
  sheets: readonly Sheet[],
  choices: ImportChoices,
): Work<{ runs: TableRun[]; preview: ImportPreview }> {
  const findings = new Findings(choices);
  const files: FileRuns[] = [];
  let candidates: NamedColumn[] = [];
  for (const sheet of sheets) {
    const { runs, fields } = yield* runsOf(sheet, findings);
    candidates = distinctColumns([...candidates, ...fields.map(named)]).slice(0, MAX_CORRECTABLE);
    if (runs.length > 0) files.push({ path: sheet.path, runs });
  }

  const gathered = gatherRuns(files);
  const clocks = gathered.flatMap(run => run.columns.flatMap(column => column.clock ?? []));
  const times = distinctColumns(clocks.map(({ field, unit }) => ({ ...named(field), timeUnit: unit })));
  const refusal = refusalOf(gathered);
  const runs = refusal ? [] : gathered.map(withDistinctNames);
  const summaries: PreviewRun[] = [];
  for (const run of runs) {
    const columns: PreviewColumn[] = [];
    for (const column of run.columns) {
      yield summaries.length / runs.length;
      columns.push(summarise(column));
    }
    summaries.push({ name: run.name, columns });
  }
  const { questions, notes } = findings;
  return { runs, preview: { runs: summaries, candidates, times, questions, notes, refusal } };
}
