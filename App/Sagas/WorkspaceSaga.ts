import { call, fork, put, select, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import { newExperiment } from '../Models/Experiment';
import { Fault, phraseOf } from '../Models/Fault';
import type { Services } from '../Services/Services';
import { selectWorkspace } from '../Stores/Workspace/Selectors';
import { workspaceActions } from '../Stores/Workspace/Slice';
import { followStore } from './Workspace/Following';
import { loadVisibleRuns } from './Workspace/Loading';
import { watchRunEdits } from './Workspace/RunEdits';
import { saveEachEdit, type Unsaved } from './Workspace/Saving';

function* open(
  { vault, ports }: Services,
  { payload }: ReturnType<typeof workspaceActions.openRequested>,
): SagaGenerator<void> {
  const { experimentId, draftTitle } = payload;
  try {
    const stored = yield* call(() => vault.open(experimentId));
    if (stored) {
      yield* put(workspaceActions.opened({ ...stored, draft: false }));
      return;
    }
    if (draftTitle === undefined) throw new Fault('storage.experimentGone');
    const experiment = newExperiment(experimentId, draftTitle, ports.clock.date());
    yield* put(workspaceActions.opened({ experiment, runs: [], fits: [], draft: true }));
  } catch (error) {
    yield* put(workspaceActions.openFailed(phraseOf(error)));
  }
}

export function* workspaceSaga(services: Services): SagaGenerator<void> {
  const unsaved: Unsaved = { whole: (yield* select(selectWorkspace)).draft, fields: new Set() };
  yield* fork(saveEachEdit, services, unsaved);
  yield* fork(followStore, services, unsaved);
  yield* fork(loadVisibleRuns, services);
  yield* fork(watchRunEdits, services);
  yield* takeLatest(workspaceActions.openRequested, open, services);
}
