import { call, put, type SagaGenerator, select, takeEvery } from 'typed-redux-saga';

import { MAX_NAME_LENGTH } from '../../contracts/limits';
import { Fault, phraseOf } from '../Models/Fault';
import type { Services } from '../Services/Services';
import type { VaultChange } from '../Services/Vault/Vault';
import { experimentsActions } from '../Stores/Experiments/Slice';
import { selectIsRecordingIn } from '../Stores/Recording/Selectors';
import { channelOf } from './Events';
import { guarded } from './Guard';

function* list({ vault }: Services): SagaGenerator<void> {
  try {
    yield* put(experimentsActions.listed(yield* call(() => vault.summaries())));
  } catch (error) {
    yield* put(experimentsActions.listFailed(phraseOf(error)));
  }
}

/** Every edit is saved at once, so only the one row is read again. */
function* relist({ vault }: Services, { experimentId }: VaultChange): SagaGenerator<void> {
  yield* put(experimentsActions.changed({ experimentId, summary: yield* call(() => vault.summary(experimentId)) }));
}

function* deleteExperiment(services: Services, experimentId: string): SagaGenerator<void> {
  // An armed recording has no run yet, so the vault cannot know of it.
  if (yield* select(selectIsRecordingIn, experimentId)) throw new Fault('storage.stillRecording');
  yield* call(() => services.vault.remove(experimentId));
  yield* call(() => services.media.sweep());
}

function* measureUsage({ vault }: Services): SagaGenerator<void> {
  yield* put(experimentsActions.usageMeasured(yield* call(() => vault.usedBytes())));
}

export function* experimentsSaga(services: Services): SagaGenerator<void> {
  const { vault } = services;
  yield* takeEvery(experimentsActions.renameRequested, ({ payload: { experimentId, title } }) =>
    guarded(() => vault.edit(experimentId, { title: title.slice(0, MAX_NAME_LENGTH) }))(),
  );
  yield* takeEvery(experimentsActions.duplicateRequested, ({ payload: { experimentId, title } }) =>
    guarded(() => vault.duplicate(experimentId, title.slice(0, MAX_NAME_LENGTH)))(),
  );
  yield* takeEvery(experimentsActions.deleteRequested, ({ payload }) =>
    guarded(deleteExperiment)(services, payload.experimentId),
  );
  yield* takeEvery(experimentsActions.usageRequested, () => guarded(measureUsage)(services));
  yield* takeEvery(
    channelOf<VaultChange>(listener => vault.listen(listener)),
    guarded(relist),
    services,
  );
  yield* takeEvery(experimentsActions.listRequested, list, services);
  yield* list(services);
}
