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

/** A fault that returns at every start must not keep the app busy. */
const MOST_STARTS = 20;

/** A fault in an unguarded worker ends all of its topic's watchers, so it is shown and they are started again. */
export function restarting<Args extends unknown[]>(
  saga: (...args: Args) => unknown,
): (...args: Args) => SagaGenerator<void> {
  return function* (...args) {
    let hasEnded = false;
    const attempt = guarded(function* () {
      yield* call(() => saga(...args));
      hasEnded = true;
    });
    for (let starts = 0; !hasEnded && starts < MOST_STARTS; starts++) yield* attempt();
  };
}
