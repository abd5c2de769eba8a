import { call, put, type SagaGenerator } from 'typed-redux-saga';

import { phraseOf } from '../Models/Fault';
import { isCancellation } from '../Signal/Work';
import { uiActions } from '../Stores/Ui/Slice';

/** Wraps a worker so that what it throws is shown to the user and leaves its watcher running. */
export function guarded<Args extends unknown[]>(
  worker: (...args: Args) => unknown,
): (...args: Args) => SagaGenerator<void> {
  return function* (...args) {
    try {
      yield* call(() => worker(...args));
    } catch (error) {
      if (!isCancellation(error)) yield* put(uiActions.toasted({ tone: 'error', phrase: phraseOf(error) }));
    }
  };
}
