import { plannedColumns, type ColumnPlan, type Experiment, type Setup } from './Experiment';
import type { Column, Run } from './Run';
import type { DisplayConfig } from './Tile';

/** A typed column goes by its newest run while no run can be shown in the unit that the set-up has turned to. */
function asFilled(planned: Column, runs: readonly Run[]): Column {
  const filled = runs.flatMap(run => run.columns.filter(({ id, origin }) => id === planned.id && origin === 'typed'));
  const converts = ({ unit, quantity }: Column): boolean =>
    unit === planned.unit || (quantity === planned.quantity && quantity !== 'other');
  return filled.some(converts) ? planned : (filled.at(-1) ?? planned);
}

/** Every column that a display can show: those of the next run, then those that only earlier runs have. */
export function knownColumns(experiment: ColumnPlan, runs: readonly Run[]): Column[] {
  const byId = new Map<string, Column>();
  const planned = plannedColumns({ ...experiment, formulas: [] }).map(column => asFilled(column, runs));
  const stored = [...planned, ...runs.flatMap(run => run.columns)];
  for (const { id, name, unit, quantity } of [...stored, ...experiment.formulas]) {
    if (!byId.has(id)) byId.set(id, { id, name, unit, quantity });
  }
  return [...byId.values()];
}

/** The column on the x-axis, or undefined for time. Until one is chosen, points go against what the user types. */
export function xColumnIdOf(
  config: DisplayConfig,
  { mode, typedColumns }: Pick<Setup, 'mode' | 'typedColumns'>,
): string | undefined {
  if (config.axes) return config.axes.x;
  return mode === 'keep' || (mode === 'table' && typedColumns.length > 1) ? typedColumns[0]?.id : undefined;
}

/** A display whose columns have all gone, as after a change of sensors, shows every column again. */
export function chosenColumns<Known extends Column>(
  config: DisplayConfig,
  known: readonly Known[],
  exceptId?: string,
): Known[] {
  const offered = known.filter(column => column.id !== exceptId);
  const chosen = offered.filter(column => config.measurementIds.includes(column.id));
  return chosen.length > 0 ? chosen : offered;
}

export function marksOf(config: DisplayConfig, mode: Run['mode']): 'line' | 'points' {
  return config.marks ?? (mode === 'continuous' ? 'line' : 'points');
}

/** A participant, a typed table and data that came with no sensor have nothing to start. */
export function records({ sourceSessionCode, setup, inputs, nextRunNumber }: Experiment): boolean {
  return !sourceSessionCode && setup.mode !== 'table' && (inputs.length > 0 || nextRunNumber === 1);
}
