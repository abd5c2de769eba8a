import { spawn, type SagaGenerator } from 'typed-redux-saga';

import type { Services } from '../Services/Services';
import { restarting } from './Guard';
import { accountSaga } from './AccountSaga';
import { analysisSaga } from './AnalysisSaga';
import { cloudSaga } from './CloudSaga';
import { experimentsSaga } from './ExperimentsSaga';
import { exportSaga } from './ExportSaga';
import { importSaga } from './ImportSaga';
import { journalExportSaga } from './JournalExportSaga';
import { journalSaga } from './JournalSaga';
import { languageSaga } from './LanguageSaga';
import { librarySaga } from './LibrarySaga';
import { pickerSaga } from './PickerSaga';
import { recordingSaga } from './RecordingSaga';
import { sensorsSaga } from './SensorsSaga';
import { sessionSaga } from './SessionSaga';
import { workspaceSaga } from './WorkspaceSaga';

const SAGAS: ((services: Services) => Generator)[] = [
  accountSaga,
  analysisSaga,
  cloudSaga,
  experimentsSaga,
  exportSaga,
  importSaga,
  journalExportSaga,
  journalSaga,
  languageSaga,
  librarySaga,
  pickerSaga,
  recordingSaga,
  sensorsSaga,
  sessionSaga,
  workspaceSaga,
];

/** Each topic runs detached, so that a fault in one leaves the others running. */
export function* everySaga(services: Services): SagaGenerator<void> {
  for (const saga of SAGAS) yield* spawn(restarting(saga), services);
}
