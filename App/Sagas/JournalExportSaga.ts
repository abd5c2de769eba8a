import { call, put, race, take, takeEvery, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import type { KeptReport, ReportRequest } from '../Models/Report';
import type { Services } from '../Services/Services';
import { journalExportActions as actions } from '../Stores/JournalExport/Slice';
import { uiActions } from '../Stores/Ui/Slice';
import { fileStage } from './FileStages';
import { guarded } from './Guard';

function* exportJournal({ reports }: Services, subject: ReportRequest | KeptReport): SagaGenerator<void> {
  const report =
    'outline' in subject ? yield* fileStage(actions, 'writing', control => reports.make(subject, control)) : subject;
  const stage = report.target === 'upload' ? 'uploading' : 'sharing';
  const delivered = yield* fileStage(actions, stage, control => reports.deliver(report, control));
  yield* put(actions.ended(delivered?.url));
  if (delivered && !delivered.url)
    yield* put(uiActions.toasted({ tone: 'success', phrase: { key: 'journalExport.done' } }));
}

function* listKept({ reports }: Services, { payload }: { payload: { experimentId: string } }): SagaGenerator<void> {
  yield* put(actions.keptListed(yield* call(() => reports.kept(payload.experimentId))));
}

function* discard(services: Services, action: ReturnType<typeof actions.discardRequested>): SagaGenerator<void> {
  yield* call(() => services.reports.discard(action.payload));
  yield* listKept(services, action);
}

export function* journalExportSaga(services: Services): SagaGenerator<void> {
  yield* takeLatest(actions.keptRequested, action => guarded(listKept)(services, action));
  yield* takeEvery(actions.discardRequested, guarded(discard), services);
  yield* takeLatest(actions.requested, function* ({ payload }) {
    yield* race([call(exportJournal, services, payload), take(actions.dismissed)]);
  });
}
