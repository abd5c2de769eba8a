import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Experiment, ExperimentEdit } from '../../Models/Experiment';
import type { Phrase } from '../../Models/Fault';
import type { FitResult } from '../../Models/FitResult';
import { replaceTile } from '../../Models/Page';
import type { Run } from '../../Models/Run';
import type { Tile } from '../../Models/Tile';

interface Contents {
  experiment: Experiment | null;
  /** By number. */
  runs: Run[];
  fits: FitResult[];
}

/** The open experiment. Its samples are not here: they stay in the series bank. */
export interface WorkspaceState extends Contents {
  /** A new experiment is not stored until its wizard ends, so backing out leaves nothing behind. */
  draft: boolean;
  /** Until the user sets a draft's sample rate, it follows the chosen sensors. */
  ownRate: boolean;
  failure: Phrase | null;
  /** The runs whose series are in the bank. Hidden runs are not loaded. */
  loadedRunIds: string[];
  /** Counts the changes to loaded series other than a recording's appends, such as a kept row or a typed cell. */
  seriesEdits: number;
}

const initialState: WorkspaceState = {
  experiment: null,
  runs: [],
  fits: [],
  draft: false,
  ownRate: false,
  failure: null,
  loadedRunIds: [],
  seriesEdits: 0,
};

function upsert<Item extends { id: string }>(items: Item[], item: Item): void {
  const index = items.findIndex(old => old.id === item.id);
  items[index < 0 ? items.length : index] = item;
}

function without(ids: string[], unwanted: string): string[] {
  return ids.filter(id => id !== unwanted);
}

export const workspaceSlice = createSlice({
  name: 'workspace',
  initialState,
  reducers: {
    /** With `draftTitle`, an id that is not stored opens as a new draft. */
    openRequested(state, _action: PayloadAction<{ experimentId: string; draftTitle?: string }>): void {
      state.failure = null;
    },
    opened(state, { payload }: PayloadAction<Contents & { draft: boolean }>): void {
      Object.assign(state, payload, { ownRate: false, failure: null });
    },
    /** The stored experiment was changed from outside the workspace, as by another tab. */
    refreshed(state, { payload }: PayloadAction<Partial<Contents>>): void {
      Object.assign(state, payload);
    },
    closed(state): void {
      Object.assign(state, { experiment: null, runs: [], fits: [], draft: false, failure: null });
    },
    openFailed(state, { payload }: PayloadAction<Phrase>): void {
      state.failure = payload;
    },
    draftKept(state): void {
      state.draft = false;
    },
    rateChosen(state): void {
      state.ownRate = true;
    },
    edited(state, { payload }: PayloadAction<ExperimentEdit>): void {
      if (state.experiment) Object.assign(state.experiment, payload);
    },
    tileEdited(state, { payload }: PayloadAction<Tile>): void {
      if (state.experiment) state.experiment.pages = replaceTile(state.experiment.pages, payload);
    },
    /** Tells the screens of a run that is already stored. */
    runStored(state, { payload }: PayloadAction<Run>): void {
      if (payload.experimentId !== state.experiment?.id) return;
      upsert(state.runs, payload);
      state.runs.sort((a, b) => a.number - b.number);
      state.experiment.nextRunNumber = Math.max(state.experiment.nextRunNumber, payload.number + 1);
    },
    runStopped(state, { payload }: PayloadAction<string>): void {
      const run = state.runs.find(({ id }) => id === payload);
      if (run) run.state = 'stopped';
    },
    runToggled({ experiment }, { payload }: PayloadAction<string>): void {
      if (!experiment) return;
      const hidden = experiment.hiddenRunIds;
      experiment.hiddenRunIds = hidden.includes(payload) ? without(hidden, payload) : [...hidden, payload];
    },
    runDeleted(state, { payload }: PayloadAction<string>): void {
      state.runs = state.runs.filter(run => run.id !== payload);
      state.fits = state.fits.filter(fit => fit.runId !== payload);
      if (state.experiment) state.experiment.hiddenRunIds = without(state.experiment.hiddenRunIds, payload);
    },
    runsLoaded(state, { payload }: PayloadAction<string[]>): void {
      state.loadedRunIds = payload;
    },
    seriesEdited(state): void {
      state.seriesEdits++;
    },
    fitSaved(state, { payload }: PayloadAction<FitResult>): void {
      if (payload.experimentId === state.experiment?.id) upsert(state.fits, payload);
    },
    fitRemoved(state, { payload }: PayloadAction<string>): void {
      state.fits = state.fits.filter(fit => fit.id !== payload);
    },
  },
});

export const workspaceActions = {
  ...workspaceSlice.actions,
  runRenameRequested: createAction<{ runId: string; name: string }>('workspace/runRenameRequested'),
  runDeleteRequested: createAction<string>('workspace/runDeleteRequested'),
  markerRenameRequested: createAction<{ runId: string; markerId: string; label: string }>(
    'workspace/markerRenameRequested',
  ),
  markerDeleteRequested: createAction<{ runId: string; markerId: string }>('workspace/markerDeleteRequested'),
  /** Adds an empty `table` run with the set-up's typed columns. */
  tableRequested: createAction('workspace/tableRequested'),
  /** `value` is in the column's stored unit, and NaN empties the cell. In a table, a row past the end is added. */
  cellTyped: createAction<{ runId: string; columnId: string; row: number; value: number }>('workspace/cellTyped'),
  rowDeleteRequested: createAction<{ runId: string; row: number }>('workspace/rowDeleteRequested'),
};
