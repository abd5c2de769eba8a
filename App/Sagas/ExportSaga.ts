import { put, select, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import { translator } from '../Localization';
import { namesIn } from '../Localization/Names';
import type { DocumentFile } from '../Platform/Documents/DocumentsPort';
import type { Services } from '../Services/Services';
import type { WorkControl } from '../Signal/Work';
import { exportActions } from '../Stores/Export/Slice';
import { selectDecimalMark, selectUnits } from '../Stores/Settings/Selectors';
import { uiActions } from '../Stores/Ui/Slice';
import { selectExperiment, selectRuns } from '../Stores/Workspace/Selectors';
import { asExport, fileStage } from './FileStages';

function handOut(services: Services, write: (control: WorkControl) => Promise<DocumentFile>): SagaGenerator<void> {
  return asExport(function* () {
    const file = yield* fileStage(exportActions, 'writing', write);
    const shared = yield* fileStage(exportActions, 'sharing', () => services.ports.documents.share(file));
    const phrase = { key: 'dataExport.exported', values: { name: file.name } };
    if (shared) yield* put(uiActions.toasted({ tone: 'success', phrase }));
  });
}

function* exportCsv(services: Services, runIds: readonly string[]): SagaGenerator<void> {
  const experiment = yield* select(selectExperiment);
  if (!experiment) return;
  const runs = (yield* select(selectRuns)).filter(run => runIds.includes(run.id));
  const units = yield* select(selectUnits);
  const locale = {
    ...namesIn(translator.t),
    time: translator.t('common.time'),
    decimalMark: yield* select(selectDecimalMark),
  };
  yield* handOut(services, control => services.files.writeCsv({ experiment, runs, units, locale }, control));
}

export function* exportSaga(services: Services): SagaGenerator<void> {
  yield* takeEvery(exportActions.csvRequested, ({ payload }) => exportCsv(services, payload.runIds));
  yield* takeEvery(exportActions.experimentRequested, ({ payload }) =>
    handOut(services, control => services.files.writeExperiment(payload.experimentId, control)),
  );
  yield* takeEvery(exportActions.activityRequested, ({ payload }) =>
    handOut(services, control => services.files.writeActivity(payload, control)),
  );
}
