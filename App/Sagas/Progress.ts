import type { Action } from '@reduxjs/toolkit';
import { buffers, channel } from 'redux-saga';
import { call, cancelled, put, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import type { WorkControl } from '../Signal/Work';

/** Does long work, dispatching its progress. Cancelling the saga cancels the work. */
export function* withProgress<Result>(
  work: (control: WorkControl) => Promise<Result>,
  progressed: (share: number) => Action,
): SagaGenerator<Result> {
  const abort = new AbortController();
  const reports = channel<Action>(buffers.sliding(1));
  yield* takeEvery(reports, function* (report) {
    yield* put(report);
  });
  try {
    return yield* call(() =>
      work({ signal: abort.signal, onProgress: share => reports.put(progressed(share)) }),
    ) as SagaGenerator<Result>;
  } finally {
    reports.close();
    if (yield* cancelled()) abort.abort();
  }
}
