import type { PayloadAction } from '@reduxjs/toolkit';
import { call, put, select, takeEvery, takeLatest, takeLeading, type SagaGenerator } from 'typed-redux-saga';

import { phraseOf } from '../Models/Fault';
import { newId } from '../Models/Id';
import { experimentFrom, type Activity } from '../Models/LabActivity';
import { mediaIdsOf } from '../Models/Page';
import type { Services } from '../Services/Services';
import { libraryActions } from '../Stores/Library/Slice';
import { uiActions } from '../Stores/Ui/Slice';
import { selectWorkspace } from '../Stores/Workspace/Selectors';
import { guarded } from './Guard';

function* list({ activities }: Services): SagaGenerator<void> {
  try {
    yield* put(libraryActions.listed(yield* call(activities.mine)));
  } catch (error) {
    yield* put(libraryActions.listFailed(phraseOf(error)));
  }
}

function* open({ vault, ports }: Services, { payload }: PayloadAction<Activity>): SagaGenerator<void> {
  const experiment = experimentFrom(payload, newId(), ports.clock.date());
  yield* call(() => vault.create(experiment));
  yield* put(uiActions.moved({ how: 'open', to: { name: 'Player', params: { experimentId: experiment.id } } }));
}

/** The lab does not wait for its pictures, and goes on without them. */
function* fetchMedia({ activities }: Services): SagaGenerator<void> {
  const { experiment } = yield* select(selectWorkspace);
  if (!experiment?.labActivityId) return;
  try {
    yield* call(activities.fetchMedia, experiment.labActivityId, mediaIdsOf(experiment.pages));
  } catch {
    yield* put(uiActions.toasted({ tone: 'error', phrase: { key: 'library.mediaUnavailable' } }));
  }
}

function* announce(services: Services, { title }: Activity): SagaGenerator<void> {
  yield* list(services);
  yield* put(uiActions.toasted({ tone: 'success', phrase: { key: 'library.savedUnderMine', values: { title } } }));
}

function* save(services: Services, activity: Activity): SagaGenerator<void> {
  try {
    yield* call(services.activities.save, activity);
    yield* announce(services, activity);
    yield* put(libraryActions.saved());
  } catch (error) {
    yield* put(libraryActions.saveFailed(phraseOf(error)));
  }
}

function* receive(services: Services, { payload }: PayloadAction<Activity>): SagaGenerator<void> {
  yield* call(services.activities.receive, payload);
  yield* announce(services, payload);
}

function* remove(services: Services, { payload }: PayloadAction<string>): SagaGenerator<void> {
  yield* call(services.activities.remove, payload);
  yield* list(services);
  yield* call(() => services.media.sweep());
}

export function* librarySaga(services: Services): SagaGenerator<void> {
  yield* takeLatest(libraryActions.listRequested, () => list(services));
  yield* takeLeading(libraryActions.openRequested, guarded(open), services);
  yield* takeLatest(libraryActions.mediaRequested, fetchMedia, services);
  yield* takeLeading(libraryActions.saveRequested, ({ payload }) => save(services, payload));
  yield* takeEvery(libraryActions.received, guarded(receive), services);
  yield* takeEvery(libraryActions.removeRequested, guarded(remove), services);
}
