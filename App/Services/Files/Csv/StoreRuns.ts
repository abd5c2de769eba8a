import { MAX_NAME_LENGTH } from '../../../../contracts/limits';
import type { ImportDetails } from '../../../Models/DataImport';
import { newExperiment, type Experiment } from '../../../Models/Experiment';
import { newId } from '../../../Models/Id';
import { mapTiles } from '../../../Models/Page';
import type { Run, RunColumn } from '../../../Models/Run';
import { isDisplayTile } from '../../../Models/Tile';
import { standardUnit } from '../../../Signal/UnitSpelling';
import { pacer, type WorkControl } from '../../../Signal/Work';
import type { Vault } from '../../Vault/Vault';
import { isInstant, type Clock } from './Clocks';
import type { TableRun } from './SheetRuns';
import { quantityOfImported } from './UnitNames';

type NewExperiment = ImportDetails & { now: Date };

interface PlannedRun {
  run: Run;
  series: Map<string, Float64Array>;
}

const CHUNK_VALUES = 1 << 16;

/** Counts every column of instants from the run's earliest one. */
function alignedSeconds(clocks: readonly Clock[]): { start: number; times: Float64Array[] } {
  const start = Math.min(...clocks.map(({ origin = Infinity, seconds }) => origin + seconds[0]));
  const times = clocks.map(({ origin, seconds }) => {
    const lead = origin === undefined ? seconds[0] : origin + seconds[0] - start;
    return lead === seconds[0] ? seconds : seconds.map(time => time - seconds[0] + lead);
  });
  return { start, times };
}

/** Rounded so far that a rate such as 1/60 Hz does not pass for even, which would turn 60 s into 59.99999999988 s. */
function rateOf(seconds: Float64Array | undefined): number {
  const rate = seconds ? (seconds.length - 1) / (seconds[seconds.length - 1] - seconds[0]) : NaN;
  return rate > 0 && Number.isFinite(rate) ? Number(rate.toPrecision(6)) : 1;
}

/** Times that are index / rate need not be stored. */
function isEven(seconds: Float64Array, rateHz: number): boolean {
  for (let index = 0; index < seconds.length; index++) {
    if (Math.abs(seconds[index] * rateHz - index) > index * 1e-11) return false;
  }
  return true;
}

function planRuns(tables: readonly TableRun[], experimentId: string, { now, units }: NewExperiment): PlannedRun[] {
  // A column has the same id in every run, so that a graph shows the runs together.
  const keys = [...new Set(tables.flatMap(table => table.columns.map(column => column.key)))];
  return tables.map((table, index) => {
    const clocks = [...new Set(table.columns.flatMap(column => column.clock ?? []))];
    const { start, times } = alignedSeconds(clocks);
    const rateHz = rateOf(times[0]);
    const series = new Map<string, Float64Array>();
    const timeIds = times.map((seconds, clock) => {
      if (isEven(seconds, rateHz)) return undefined;
      series.set(`file:time:${clock + 1}`, seconds);
      return `file:time:${clock + 1}`;
    });
    const columns = table.columns.map(({ key, name, unit: stated, values, clock }): RunColumn => {
      const id = `file:${keys.indexOf(key) + 1}`;
      const unit = standardUnit(units[key] ?? stated);
      series.set(id, values);
      return {
        id,
        name,
        unit,
        quantity: quantityOfImported(unit),
        origin: 'file',
        timeId: clock && timeIds[clocks.indexOf(clock)],
      };
    });
    const run: Run = {
      id: newId(),
      experimentId,
      number: index + 1,
      name: table.name.slice(0, MAX_NAME_LENGTH),
      startedAt: (isInstant(start) ? new Date(start * 1000) : now).toISOString(),
      rateHz,
      state: 'imported',
      mode: clocks.length > 0 ? 'continuous' : 'table',
      columns,
      markers: [],
    };
    return { run, series };
  });
}

/** A table without time is graphed against its first column. */
function experimentFor(runs: readonly Run[], id: string, { title, now }: NewExperiment): Experiment {
  const experiment = { ...newExperiment(id, title.slice(0, MAX_NAME_LENGTH), now), nextRunNumber: runs.length + 1 };
  const x = runs[0].columns[0].id;
  if (!runs.every(({ mode, columns }) => mode === 'table' && columns.length > 1 && columns[0].id === x))
    return experiment;
  const pages = mapTiles(experiment.pages, tile =>
    isDisplayTile(tile) ? { ...tile, config: { ...tile.config, axes: { x }, marks: 'points' } } : tile,
  );
  return { ...experiment, pages };
}

/** Stores the runs as a new experiment, all or nothing. */
export async function storeRuns(
  vault: Pick<Vault, 'stage'>,
  tables: readonly TableRun[],
  details: NewExperiment,
  control?: WorkControl,
): Promise<Experiment> {
  const experimentId = newId();
  const planned = planRuns(tables, experimentId, details);
  const runs = planned.map(({ run }) => run);
  const experiment = experimentFor(runs, experimentId, details);
  const total = planned.flatMap(({ series }) => [...series.values()]).reduce((sum, values) => sum + values.length, 0);
  const pause = pacer(control);
  let done = 0;
  await vault.stage(async stage => {
    for (const { run, series } of planned) {
      for (const [id, values] of series) {
        for (let from = 0; from < values.length; from += CHUNK_VALUES) {
          const chunk = values.subarray(from, from + CHUNK_VALUES);
          await stage.append(run.id, { id, precision: 'float64' }, chunk);
          await pause((done += chunk.length) / total);
        }
      }
    }
    return { experiment, runs };
  });
  return experiment;
}
