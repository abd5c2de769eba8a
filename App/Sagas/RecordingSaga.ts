import { call, fork, put, type SagaGenerator, select, takeEvery } from 'typed-redux-saga';

import { MAX_MARKERS, MAX_NAME_LENGTH } from '../../contracts/limits';
import { translator } from '../Localization';
import { Fault, type Phrase, phraseOf } from '../Models/Fault';
import { newId } from '../Models/Id';
import { checkRunLimit } from '../Models/Run';
import type { RecorderEvent } from '../Services/Recorder/Recorder';
import type { Services } from '../Services/Services';
import { selectIsOnShow, selectRecording } from '../Stores/Recording/Selectors';
import { recordingActions } from '../Stores/Recording/Slice';
import { uiActions } from '../Stores/Ui/Slice';
import { selectWorkspace } from '../Stores/Workspace/Selectors';
import { workspaceActions } from '../Stores/Workspace/Slice';
import { channelOf } from './Events';
import { guarded } from './Guard';
import { observeForViewers } from './Observing';
import { editRun } from './Workspace/RunEdits';

/** A live screen of the experiment shows the reason as a banner. Anywhere else it is a toast. */
function* announceStop(runId: string | null, reason: Phrase | null): SagaGenerator<void> {
  yield* put(recordingActions.stopped({ runId, reason }));
  const { experimentId } = yield* select(selectRecording);
  const hasBanner = yield* select(selectIsOnShow, experimentId);
  if (reason && !hasBanner) yield* put(uiActions.toasted({ tone: 'error', phrase: reason }));
  if (runId && !reason) yield* put(uiActions.toasted({ tone: 'success', phrase: { key: 'recording.saved' } }));
}

function* start({ recorder, hub, ports }: Services): SagaGenerator<void> {
  const { experiment, runs } = yield* select(selectWorkspace);
  const { phase, experimentId } = yield* select(selectRecording);
  if (phase !== 'idle' && experimentId !== experiment?.id) throw new Fault('recording.busy');
  if (!experiment || phase !== 'idle') return;
  yield* put(recordingActions.starting({ experimentId: experiment.id }));
  yield* put(workspaceActions.draftKept());
  try {
    checkRunLimit(runs.length + 1);
    recorder.start(experiment);
  } catch (error) {
    return yield* announceStop(null, phraseOf(error));
  }
  ports.awake.keep(true);
  if (experiment.inputs.some(({ boundTo }) => hub.find(boundTo ?? '')?.sensor.device.transport !== 'builtin')) {
    const notification = { title: translator.t('recording.inBackground'), text: experiment.title };
    yield* fork(guarded(() => ports.background.hold(notification)));
  }
}

function* hear({ ports }: Services, event: RecorderEvent): SagaGenerator<void> {
  if (event.type === 'armed') {
    yield* put(recordingActions.armed());
  } else if (event.type === 'started') {
    yield* put(workspaceActions.runStored(event.run));
    yield* put(recordingActions.started({ runId: event.run.id }));
  } else {
    ports.awake.keep(false);
    if (event.runId) yield* put(workspaceActions.runStopped(event.runId));
    yield* announceStop(event.runId, event.reason);
    yield* call(() => ports.background.release());
  }
}

function* mark(services: Services, label: string): SagaGenerator<void> {
  const { runId } = yield* select(selectRecording);
  if (!runId) return;
  const marker = { id: newId(), seconds: services.recorder.elapsedSeconds(), label: label.slice(0, MAX_NAME_LENGTH) };
  yield* editRun(services, runId, ({ markers }) => {
    if (markers.length >= MAX_MARKERS) throw new Fault('recording.markerLimit', { limit: MAX_MARKERS });
    return { markers: [...markers, marker] };
  });
}

function* keep(services: Services): SagaGenerator<void> {
  yield* start(services);
  if ((yield* select(selectRecording)).phase === 'idle') return;
  services.recorder.keep();
  yield* put(workspaceActions.seriesEdited());
}

export function* recordingSaga(services: Services): SagaGenerator<void> {
  const { recorder } = services;
  yield* takeEvery(
    channelOf<RecorderEvent>(listener => recorder.listen(listener)),
    guarded(hear),
    services,
  );
  yield* takeEvery(recordingActions.startRequested, () => guarded(start)(services));
  yield* takeEvery(
    recordingActions.stopRequested,
    guarded(() => recorder.stop()),
  );
  yield* takeEvery(recordingActions.markerRequested, ({ payload }) => guarded(mark)(services, payload.label));
  yield* takeEvery(recordingActions.keepRequested, () => guarded(keep)(services));
  yield* fork(observeForViewers, services);
}
