import type { Experiment, SensorInput } from '../../contracts/experiment';
import type { Need, Setup } from '../../contracts/setup';
import type { Column } from '../../contracts/run';
import type { Measurement } from './Measurement';
import { unusedName } from './Naming';
import { singleDisplayPage } from './Page';

export type { Experiment, SensorInput } from '../../contracts/experiment';
export type { Formula, Need, Setup, StartCondition, StopCondition } from '../../contracts/setup';

/** What the user can change. Run numbers and dates are the store's to set. */
export type ExperimentEdit = Partial<Omit<Experiment, 'id' | 'createdAt' | 'updatedAt' | 'nextRunNumber'>>;

/** What the recent list shows of an experiment. */
export interface ExperimentSummary extends Pick<
  Experiment,
  'id' | 'title' | 'createdAt' | 'updatedAt' | 'labActivityId' | 'sourceSessionCode'
> {
  runCount: number;
}

export function summaryOf(experiment: Experiment, runCount: number): ExperimentSummary {
  const { id, title, createdAt, updatedAt, labActivityId, sourceSessionCode } = experiment;
  return { id, title, createdAt, updatedAt, labActivityId, sourceSessionCode, runCount };
}

export function latestFirst(a: ExperimentSummary, b: ExperimentSummary): number {
  return Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt);
}

export function unusedTitle(wanted: string, others: readonly Pick<Experiment, 'title'>[]): string {
  const taken = new Set(others.map(({ title }) => title));
  return unusedName(
    wanted,
    title => taken.has(title),
    number => ` (${number})`,
  );
}

export function newExperiment(id: string, title: string, now: Date): Experiment {
  return {
    id,
    title,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    pages: [singleDisplayPage('graph', id)],
    pageIndex: 0,
    inputs: [],
    setup: { mode: 'continuous', rateHz: 100, start: { kind: 'manual' }, stop: { kind: 'manual' }, typedColumns: [] },
    formulas: [],
    nextRunNumber: 1,
    hiddenRunIds: [],
  };
}

export function unboundInput(need: Need): SensorInput {
  return { ...need, boundTo: null, zero: 0, reversed: false };
}

export function inputFor({ id, name, unit, quantity, component }: Measurement): SensorInput {
  return { ...unboundInput({ id, name, unit, quantity, component }), boundTo: id };
}

/** What a set-up's mode records or has typed. */
export function sourcesOf({ needs, setup }: { needs: Need[]; setup: Pick<Setup, 'mode' | 'typedColumns'> }): Need[] {
  return [...(setup.mode === 'continuous' ? [] : setup.typedColumns), ...(setup.mode === 'table' ? [] : needs)];
}

export type ColumnPlan = Pick<Experiment, 'inputs' | 'setup' | 'formulas'>;

/** The columns that the next run will have, calculated ones included. */
export function plannedColumns({ inputs, setup, formulas }: ColumnPlan): Column[] {
  return [...sourcesOf({ needs: inputs, setup }), ...formulas];
}
