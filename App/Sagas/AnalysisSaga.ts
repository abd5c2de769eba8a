import type { Task } from 'redux-saga';
import { call, delay, fork, put, race, select, take, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import type { Experiment } from '../Models/Experiment';
import { Fault, phraseOf } from '../Models/Fault';
import { fitOf, type FitRequest, type FitResult, requestFor } from '../Models/FitResult';
import { newId } from '../Models/Id';
import type { Column } from '../Models/Run';
import { same } from '../Models/Same';
import { isDisplayTile } from '../Models/Tile';
import type { FitUnits } from '../Services/Fits';
import type { Services } from '../Services/Services';
import { heldColumns, relabelledColumns, relabelledDisplay, relabelledFit } from '../Signal/Relabel';
import type { WorkControl } from '../Signal/Work';
import { analysisActions } from '../Stores/Analysis/Slice';
import { selectUnits } from '../Stores/Settings/Selectors';
import { selectExperiment, selectRuns, selectWorkspace } from '../Stores/Workspace/Selectors';
import { workspaceActions } from '../Stores/Workspace/Slice';
import { uiActions } from '../Stores/Ui/Slice';
import { guarded } from './Guard';
import { withProgress } from './Progress';

const EDITS_SETTLE_MS = 200;

type Change = 'rows' | 'formulas';
type FitWork = (control?: WorkControl) => Promise<Omit<FitResult, 'id'>>;

function* workFor({ fits }: Services, request: FitRequest, units: FitUnits): SagaGenerator<FitWork> {
  const experiment = yield* select(selectExperiment);
  const run = (yield* select(selectRuns)).find(({ id }) => id === request.runId);
  if (!experiment || !run) throw new Fault('storage.runGone');
  return control => fits.make({ request, run, formulas: experiment.formulas, units }, control);
}

function* fitAsRequested(services: Services, request: FitRequest): SagaGenerator<void> {
  const replaced = fitOf((yield* select(selectWorkspace)).fits, request);
  try {
    const work = yield* workFor(services, request, yield* select(selectUnits));
    const fit = yield* call(() => withProgress(work, analysisActions.fitProgressed));
    const isRunKept = (yield* select(selectWorkspace)).runs.some(run => run.id === fit.runId);
    if (isRunKept) yield* put(workspaceActions.fitSaved({ ...fit, id: replaced?.id ?? newId() }));
    yield* put(analysisActions.fitEnded());
  } catch (error) {
    yield* put(analysisActions.fitFailed(phraseOf(error)));
    if (replaced && error instanceof Fault) yield* put(workspaceActions.fitRemoved(replaced.id));
  }
}

/** Makes a saved fit again. False if its data no longer allows it. */
function* refit(services: Services, old: FitResult): SagaGenerator<boolean> {
  let fit: Omit<FitResult, 'id'> | undefined;
  // The units shown may rule out a fit that its own allow, as °C does a power law made in K.
  for (const units of [yield* select(selectUnits), { xUnit: old.xUnit, yUnit: old.yUnit }]) {
    try {
      fit ??= yield* call(yield* workFor(services, requestFor(old), units));
    } catch (error) {
      if (!(error instanceof Fault)) throw error;
    }
  }
  const isSuperseded = !(yield* select(selectWorkspace)).fits.includes(old);
  const renewed = { ...old, ...fit };
  if (!isSuperseded && !same(renewed, old)) yield* put(workspaceActions.fitSaved(renewed));
  return isSuperseded || fit !== undefined;
}

function* renew(services: Services, fitId: string): SagaGenerator<void> {
  const old = (yield* select(selectWorkspace)).fits.find(fit => fit.id === fitId);
  if (old) yield* refit(services, old);
}

/** A saved fit follows a corrected cell or a changed formula, so that it never describes data that is gone. */
function* followChange(services: Services, changed: Change): SagaGenerator<void> {
  const { experiment, runs, fits } = yield* select(selectWorkspace);
  const affected = fits.filter(({ runId, measurementId, xId }) =>
    changed === 'rows'
      ? runs.some(run => run.id === runId && run.mode !== 'continuous')
      : experiment?.formulas.some(({ id }) => id === measurementId || id === xId),
  );
  for (const fit of affected) {
    if (yield* refit(services, fit)) continue;
    yield* put(workspaceActions.fitRemoved(fit.id));
    yield* put(uiActions.toasted({ tone: 'info', phrase: { key: 'fit.dropped' } }));
  }
}

/** At once, so that nothing converts a fit from a unit that its column has just lost. True if any fit changed. */
function* relabelFits(before: Experiment, after: Experiment): SagaGenerator<boolean> {
  const { runs, fits } = yield* select(selectWorkspace);
  const changed = runs
    .flatMap(run =>
      fits.filter(fit => fit.runId === run.id).map(fit => relabelledFit(fit, relabelledColumns(run, before, after))),
    )
    .filter(fit => !fits.includes(fit));
  for (const fit of changed) yield* put(workspaceActions.fitSaved(fit));
  return changed.length > 0;
}

function* relabelDisplays(before: Experiment, after: Experiment, drawnUnder: readonly Column[]): SagaGenerator<void> {
  const { runs } = yield* select(selectWorkspace);
  const columns = relabelledColumns(heldColumns(after, runs, drawnUnder), before, after);
  if (columns.every(column => column.unit === column.formerUnit)) return;
  for (const tile of after.pages.flatMap(page => page.tiles).filter(isDisplayTile)) {
    const config = relabelledDisplay(tile.config, after, columns);
    if (!same(config, tile.config)) yield* put(workspaceActions.tileEdited({ ...tile, config }));
  }
}

/** Units and formulas change here, in another tab, or at a session's host. */
function* followColumns(services: Services): SagaGenerator<void> {
  const { opened, edited, refreshed, tileEdited } = workspaceActions;
  const following: Partial<Record<Change, Task>> = {};
  function* follow(changed: Change): SagaGenerator<void> {
    following[changed]?.cancel();
    following[changed] = yield* fork(() => guarded(followChange)(services, changed));
  }

  // The typed columns when a sketch or a fixed range could last have been made. A unit arrives letter by letter.
  let drawnUnder: readonly Column[] | undefined;
  for (;;) {
    const last = yield* select(selectExperiment);
    const action = yield* take([opened.type, edited.type, refreshed.type, tileEdited.type]);
    const after = yield* select(selectExperiment);
    if (!after) continue;
    const before = last?.id === after.id ? last : after;
    const isRedrawn = opened.match(action) || (!refreshed.match(action) && after.pages !== before.pages);
    if (isRedrawn || !drawnUnder) drawnUnder = before.setup.typedColumns;
    // Another tab relabels the sketches and fits itself, and a session's host has none of a participant's.
    const isOwnTask = edited.match(action) || after.sourceSessionCode !== undefined;
    if (isOwnTask) yield* relabelDisplays(before, after, drawnUnder);
    const isRelabelled = yield* relabelFits(isOwnTask ? before : after, after);
    if (isRelabelled) yield* follow('rows');
    if (isRelabelled || after.formulas !== before.formulas) yield* follow('formulas');
  }
}

export function* analysisSaga(services: Services): SagaGenerator<void> {
  yield* takeLatest(analysisActions.fitRequested, function* ({ payload }) {
    yield* race([call(fitAsRequested, services, payload), take(analysisActions.fitEnded)]);
  });
  yield* takeLatest(analysisActions.renewalRequested, ({ payload }) => guarded(renew)(services, payload.fitId));
  yield* takeLatest(workspaceActions.seriesEdited, function* () {
    yield* delay(EDITS_SETTLE_MS);
    yield* guarded(followChange)(services, 'rows');
  });
  yield* fork(followColumns, services);
}
