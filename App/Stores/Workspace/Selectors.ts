import { createSelector } from '@reduxjs/toolkit';

import type { Experiment } from '../../Models/Experiment';
import type { Run } from '../../Models/Run';
import type { WorkspaceState } from './Slice';

interface State {
  workspace: WorkspaceState;
}

export function selectWorkspace(state: State): WorkspaceState {
  return state.workspace;
}

export function selectExperiment(state: State): Experiment | null {
  return state.workspace.experiment;
}

export function selectRuns(state: State): Run[] {
  return state.workspace.runs;
}

/** The runs that are switched on, loaded or not. */
export const selectVisibleRuns = createSelector(
  [selectRuns, (state: State) => state.workspace.experiment?.hiddenRunIds],
  (runs, hiddenIds): Run[] => runs.filter(run => !hiddenIds?.includes(run.id)),
);

/** The runs to draw: switched on, with their series in the bank. */
export const selectShownRuns = createSelector(
  [selectVisibleRuns, (state: State) => state.workspace.loadedRunIds],
  (runs, loadedIds): Run[] => runs.filter(run => loadedIds.includes(run.id)),
);
