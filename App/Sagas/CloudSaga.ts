import { call, put, race, select, take, takeEvery, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import type { CloudFile } from '../../contracts/api';
import { MAX_CLOUD_FILE_BYTES } from '../../contracts/apiLimits';
import { isServerFault } from '../Models/Account';
import { phraseOf } from '../Models/Fault';
import type { DocumentFile } from '../Platform/Documents/DocumentsPort';
import { refuseAbove } from '../Services/Files/Limits';
import type { Services } from '../Services/Services';
import type { WorkControl } from '../Signal/Work';
import { accountActions } from '../Stores/Account/Slice';
import { cloudActions, type CloudCopy } from '../Stores/Cloud/Slice';
import { exportActions } from '../Stores/Export/Slice';
import type { RootState } from '../Stores/Reducers';
import { uiActions } from '../Stores/Ui/Slice';
import { asExport, fileStage } from './FileStages';
import { guarded } from './Guard';

interface Save {
  experimentId: string;
  title: string;
  file: DocumentFile;
  /** The copy to save over, at the version that this device knows. */
  known: CloudCopy | undefined;
}

function* list(services: Services): SagaGenerator<void> {
  try {
    const { files } = yield* race({
      files: call(() => services.api.listFiles()),
      signedOut: take(accountActions.signedOut),
    });
    if (files) yield* put(cloudActions.listed(files));
  } catch (error) {
    yield* put(cloudActions.listFailed(phraseOf(error)));
  }
}

/** Uploads the file, unless the copy that it would replace has changed. A copy that is gone is made anew. */
async function upload(
  services: Services,
  save: Save,
  control: WorkControl,
): Promise<{ copy: CloudFile; saved: boolean }> {
  const { experimentId, title, file, known } = save;
  refuseAbove(file.size, MAX_CLOUD_FILE_BYTES, 'fileFaults.tooLarge');
  const over = known && (await services.api.listFiles()).find(({ id }) => id === known.id);
  if (over && over.version !== known.version) return { copy: over, saved: false };
  const body = { name: over?.name ?? (title || file.name), type: file.formFile.type, body: file.formFile };
  try {
    return { copy: await services.api.saveFile(body, { ...control, experimentId, over }), saved: true };
  } catch (error) {
    // Somebody saved while this file was on its way.
    if (isServerFault(error, 'newerCopy')) return upload(services, save, control);
    throw error;
  }
}

function* saveExperiment(services: Services, experimentId: string, title: string): SagaGenerator<void> {
  const file = yield* fileStage(exportActions, 'writing', control =>
    services.files.writeExperiment(experimentId, control),
  );
  const save: Save = {
    experimentId,
    title,
    file,
    known: yield* select(({ cloud }: RootState) => cloud.copies[experimentId]),
  };
  for (;;) {
    const { copy, saved } = yield* fileStage(exportActions, 'uploading', control => upload(services, save, control));
    if (saved) {
      yield* put(cloudActions.matched({ experimentId, copy }));
      yield* put(cloudActions.listRequested());
      yield* put(uiActions.toasted({ tone: 'success', phrase: { key: 'cloud.saved', values: { name: copy.name } } }));
      return;
    }
    yield* put(exportActions.conflictFound(copy));
    const { payload: resolution } = yield* take(exportActions.conflictResolved);
    save.known = resolution === 'replace' ? copy : undefined;
  }
}

function* changeAndList(change: () => Promise<unknown>): SagaGenerator<void> {
  yield* call(guarded(change));
  yield* put(cloudActions.listRequested());
}

export function* cloudSaga(services: Services): SagaGenerator<void> {
  yield* takeLatest(cloudActions.listRequested, () => list(services));
  yield* takeEvery(cloudActions.renameRequested, ({ payload }) =>
    changeAndList(() => services.api.renameFile(payload.id, payload.name)),
  );
  yield* takeEvery(cloudActions.deleteRequested, ({ payload }) =>
    changeAndList(() => services.api.deleteFile(payload.id)),
  );
  yield* takeEvery(cloudActions.saveRequested, ({ payload }) =>
    asExport(function* () {
      // A refused token opens the sign-in screen, which the progress dialog must not cover.
      yield* race([
        call(saveExperiment, services, payload.experimentId, payload.title),
        take(accountActions.signedOut),
      ]);
    }),
  );
}
