import { newExperiment } from '../../App/Models/Experiment';
import type { FitResult } from '../../App/Models/FitResult';
import { newId } from '../../App/Models/Id';
import { type Run, storedSeriesOf } from '../../App/Models/Run';
import type { StoragePort } from '../../App/Platform/Storage/StoragePort';
import { createBank } from '../../App/Services/Bank';
import { createVault, type Vault } from '../../App/Services/Vault';
import { fakeClock } from '../fakes/clock';

export const FORCE = { id: 'force', precision: 'float32' } as const;

export const ramp = (length: number, first = 0) => Array.from({ length }, (_, index) => first + index);

export function openVault(storage: StoragePort, clock = fakeClock()) {
  const vault = createVault({ ports: { storage, clock } });
  return { storage, vault, bank: createBank({ ports: { clock }, vault }) };
}

export function runOf(experimentId: string, changes: Partial<Run> = {}): Run {
  return {
    id: newId(),
    experimentId,
    number: 1,
    name: '',
    startedAt: '2027-01-07T09:00:00.000Z',
    rateHz: 100,
    state: 'stopped',
    mode: 'continuous',
    columns: [{ id: 'force', name: 'Force', unit: 'N', quantity: 'force', origin: 'sensor' }],
    markers: [],
    ...changes,
  };
}

export function fitOf({ id, experimentId }: Run): FitResult {
  const line = { type: 'linear' as const, params: [100, 0], errors: [0, 0], r2: 1, origin: 0, count: 100 };
  const range = { xId: null, xUnit: 's', yUnit: 'N', rangeStart: 0, rangeEnd: 1 };
  return { id: newId(), experimentId, runId: id, measurementId: 'force', ...range, ...line };
}

/** Stores an experiment whose runs are ramps of these lengths, each with a fit, and one note. */
export async function storeRamps(
  vault: Vault,
  lengths: number[],
  experiment = newExperiment(newId(), 'Ramps', new Date()),
) {
  const runs = lengths.map((_, index) => runOf(experiment.id, { number: index + 1 }));
  await vault.stage(async stage => {
    for (const [index, run] of runs.entries())
      await stage.append(
        run.id,
        FORCE,
        new Float32Array(lengths[index]).map((_, at) => at),
      );
    return { experiment, runs, fits: runs.map(fitOf), journal: [{ id: newId(), experimentId: experiment.id }] };
  });
  return { experiment, runs };
}

export async function storedValues(vault: Vault, runId: string, seriesId = 'force') {
  const values: number[] = [];
  await vault.readBlocks(runId, seriesId, blocks => blocks.forEach(block => values.push(...block.values)));
  return values;
}

export async function storedColumns(vault: Vault, run: Run) {
  const columns: Record<string, number[]> = {};
  for (const { id } of storedSeriesOf(run)) columns[id] = await storedValues(vault, run.id, id);
  return columns;
}
