import { createSelector } from '@reduxjs/toolkit';

import type { Experiment } from '../../Models/Experiment';
import type { Run } from '../../Models/Run';
import { withPlannedLabels } from '../../Models/TypedColumns';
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

/** The runs as they are shown, analysed and exported as a table. */
export const selectRuns = createSelector(
  [(state: State) => state.workspace.runs, (state: State) => state.workspace.experiment?.setup.typedColumns],
  (runs, planned): Run[] => withPlannedLabels(runs, planned),
);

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
