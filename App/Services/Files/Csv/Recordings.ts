import { MAX_COLUMNS, MAX_NAME_LENGTH } from '../../../../contracts/limits';
import { stemOf } from '../../../Models/FileName';
import { namedColumn } from './Fields';
import { groupBy } from './GroupBy';
import type { TableColumn, TableRun } from './SheetRuns';

export interface FileRuns {
  path: string;
  runs: TableRun[];
}

function renamed(column: TableColumn, name: string): TableColumn {
  return { ...column, ...namedColumn(name, column.unit) };
}

/** Numbers the columns of a run that would have the same heading. */
export function withDistinctNames(run: TableRun): TableRun {
  const taken = new Set<string>();
  const columns = run.columns.map(original => {
    let column = original;
    for (let number = 2; taken.has(column.key); number++) {
      column = renamed(original, `${original.name.slice(0, MAX_NAME_LENGTH - 10)} ${number}`);
    }
    taken.add(column.key);
    return column;
  });
  return { ...run, columns };
}

function folderOf(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

/** One run of all the files, or as few as hold their columns. Bare names such as "x" gain their file's name. */
function joined(files: readonly FileRuns[], name: string): TableRun[] {
  const namesakes = groupBy(
    files.flatMap(file => file.runs[0].columns),
    column => column.name,
  );
  const runs: TableRun[] = [];
  for (const {
    path,
    runs: [{ columns }],
  } of files) {
    const clash = columns.some(column => namesakes.get(column.name)?.length !== 1);
    const named = clash ? columns.map(column => renamed(column, `${stemOf(path)} ${column.name}`)) : columns;
    const roomy = runs.find(run => run.columns.length + named.length <= MAX_COLUMNS);
    if (roomy) roomy.columns.push(...named);
    else runs.push({ name, columns: [...named] });
  }
  return runs;
}

/**
 * A zipped folder is one recording with a file for each sensor, so its timed tables make one run.
 * Files whose names differ only by a number are trials, and stay runs of their own.
 */
export function gatherRuns(files: readonly FileRuns[]): TableRun[] {
  if (files.length === 1) return files[0].runs;
  const folders = groupBy(files, file => folderOf(file.path));
  return [...folders].flatMap(([folder, members]) => {
    const sensors = [...groupBy(members, file => file.path.replace(/[\d\s()_-]/g, '')).values()]
      .flatMap(alike => (alike.length === 1 ? alike : []))
      .filter(({ runs }) => runs.length === 1 && runs[0].columns[0].clock);
    const apart = members.filter(file => sensors.length < 2 || !sensors.includes(file));
    return [
      ...(sensors.length < 2 ? [] : joined(sensors, folders.size > 1 ? stemOf(folder) : '')),
      ...apart.flatMap(({ path, runs }) => runs.map(run => ({ ...run, name: `${stemOf(path)} ${run.name}`.trim() }))),
    ];
  });
}
