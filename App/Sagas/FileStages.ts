import { call, put, race, take, type SagaGenerator } from 'typed-redux-saga';

import { phraseOf } from '../Models/Fault';
import type { WorkControl } from '../Signal/Work';
import { exportActions } from '../Stores/Export/Slice';
import type { FileStage } from '../Stores/FileJob';
import type { importActions } from '../Stores/Import/Slice';
import type { journalExportActions } from '../Stores/JournalExport/Slice';
import { guarded } from './Guard';
import { withProgress } from './Progress';

/** Does one stage of a file's way in or out. After a failure it waits for Retry, so earlier stages are not repeated. */
export function* fileStage<Result>(
  actions: typeof exportActions | typeof importActions | typeof journalExportActions,
  stage: FileStage,
  work: (control: WorkControl) => Promise<Result>,
): SagaGenerator<Result> {
  for (;;) {
    yield* put(actions.stageBegan(stage));
    try {
      return yield* withProgress(work, actions.progressed);
    } catch (error) {
      yield* put(actions.failed(phraseOf(error)));
      yield* take(actions.retried.type);
    }
  }
}

/** Runs an export in place of any other, until it is done or cancelled. */
export function* asExport(job: () => SagaGenerator<void>): SagaGenerator<void> {
  yield* put(exportActions.ended());
  const { cancelled } = yield* race({ done: call(guarded(job)), cancelled: take(exportActions.ended) });
  if (!cancelled) yield* put(exportActions.ended());
}
