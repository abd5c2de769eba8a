import { isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { actionChannel, call, delay, fork, put, race, select, take, type SagaGenerator } from 'typed-redux-saga';

import { phraseOf } from '../Models/Fault';
import type { Journal } from '../Services/Journal';
import type { Services } from '../Services/Services';
import { journalActions } from '../Stores/Journal/Slice';
import type { RootState } from '../Stores/Reducers';
import { uiActions } from '../Stores/Ui/Slice';
import { guarded } from './Guard';

const SWEEP_AFTER_MS = 20_000;
const { openRequested, snapshotTaken, mediaChosen, textWritten, imageAnnotated, moveRequested, removeRequested } =
  journalActions;

type JournalRequest = PayloadAction<{ experimentId: string }>;

function* confirm(key: string): SagaGenerator<void> {
  yield* put(uiActions.toasted({ tone: 'success', phrase: { key } }));
}

function* saveText(journal: Journal, { payload }: ReturnType<typeof textWritten>): SagaGenerator<void> {
  // The dialog may have been left, and another opened.
  const isAwaited = (state: RootState): boolean => state.journal.writing?.saving === payload.text;
  try {
    yield* call(() => journal.saveText(payload.experimentId, payload.entryId, payload.text));
    if (yield* select(isAwaited)) yield* put(journalActions.writingEnded());
  } catch (error) {
    if (!(yield* select(isAwaited))) throw error;
    yield* put(journalActions.writingFailed(phraseOf(error)));
  }
}

function* saveAnnotated(journal: Journal, { payload }: ReturnType<typeof imageAnnotated>): SagaGenerator<void> {
  const { annotatorId } = payload;
  try {
    yield* call(() => journal.saveAnnotated(payload.experimentId, payload.entryId, payload));
  } catch (error) {
    yield* put(journalActions.annotatorProgressed({ annotatorId, progress: 'open' }));
    throw error;
  }
  yield* put(journalActions.annotatorProgressed({ annotatorId, progress: 'saved' }));
  yield* confirm('journal.saved');
}

function* change(journal: Journal, action: JournalRequest): SagaGenerator<void> {
  const { experimentId } = action.payload;
  if (snapshotTaken.match(action)) {
    yield* call(() => journal.addSnapshot(experimentId, action.payload.png));
    yield* confirm('journal.snapshotSaved');
  } else if (mediaChosen.match(action)) {
    yield* call(() => journal.addMedia(experimentId, action.payload.item));
    yield* confirm('journal.saved');
  } else if (textWritten.match(action)) {
    yield* saveText(journal, action);
  } else if (imageAnnotated.match(action)) {
    yield* saveAnnotated(journal, action);
  } else if (moveRequested.match(action)) {
    yield* call(() => journal.move(experimentId, action.payload.entryId, action.payload.step));
  } else if (removeRequested.match(action)) {
    yield* call(() => journal.remove(action.payload.entryId));
  }
}

function* list(journal: Journal, experimentId: string): SagaGenerator<void> {
  try {
    yield* put(journalActions.listed({ experimentId, entries: yield* call(() => journal.list(experimentId)) }));
  } catch (error) {
    yield* put(journalActions.openFailed(phraseOf(error)));
  }
}

/** Frees the media of removed tiles and abandoned edits. What fails to go is tried again at the next launch. */
function* sweepOnceLaunched(services: Services): SagaGenerator<void> {
  yield* race([delay(SWEEP_AFTER_MS), take(journalActions.listed)]);
  yield* call(() => services.media.sweep().catch(() => undefined));
}

export function* journalSaga(services: Services): SagaGenerator<void> {
  yield* fork(sweepOnceLaunched, services);
  // One at a time, so that quick snapshots and moves keep the order in which they were made.
  const requests = yield* actionChannel<JournalRequest>(
    isAnyOf(openRequested, snapshotTaken, mediaChosen, textWritten, imageAnnotated, moveRequested, removeRequested),
  );
  for (;;) {
    const action = yield* take(requests);
    yield* guarded(change)(services.journal, action);
    yield* list(services.journal, action.payload.experimentId);
  }
}
