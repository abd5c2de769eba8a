import { call, put, race, take, takeEvery, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import { phraseOf } from '../Models/Fault';
import type { KeptReport, ReportRequest } from '../Models/Report';
import type { Services } from '../Services/Services';
import { journalExportActions as actions } from '../Stores/JournalExport/Slice';
import { uiActions } from '../Stores/Ui/Slice';
import { guarded } from './Guard';
import { withProgress } from './Progress';

function* make({ reports }: Services, subject: ReportRequest): SagaGenerator<KeptReport> {
  yield* put(actions.stageBegan({ stage: 'make', subject }));
  return yield* withProgress(control => reports.make(subject, control), actions.progressed);
}

function* exportJournal(services: Services, subject: ReportRequest | KeptReport): SagaGenerator<void> {
  try {
    const report = 'outline' in subject ? yield* make(services, subject) : subject;
    yield* put(actions.stageBegan({ stage: report.target, subject: report }));
    const delivered = yield* withProgress(control => services.reports.deliver(report, control), actions.progressed);
    yield* put(actions.ended(delivered?.url));
    if (delivered && !delivered.url)
      yield* put(uiActions.toasted({ tone: 'success', phrase: { key: 'journalExport.done' } }));
  } catch (error) {
    yield* put(actions.failed(phraseOf(error)));
  }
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
