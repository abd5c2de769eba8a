import { useCallback } from 'react';

import { useFocusEffect } from '@react-navigation/native';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';

import type { Phrase } from '../../Models/Fault';
import type { ListedEntry } from '../../Models/JournalEntry';
import { journalActions } from '../../Stores/Journal/Slice';

export interface OpenJournal {
  /** Null while they load, and after a failure. */
  entries: ListedEntry[] | null;
  failure: Phrase | null;
  reload(): void;
}

/** An experiment's journal, read afresh whenever the screen comes to the front. */
export function useJournal(experimentId: string): OpenJournal {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(({ journal }) => (journal.experimentId === experimentId ? journal.entries : null));
  const failure = useAppSelector(state => state.journal.failure);
  const reload = useCallback(
    () => void dispatch(journalActions.openRequested({ experimentId })),
    [dispatch, experimentId],
  );
  useFocusEffect(reload);
  return { entries: failure ? null : entries, failure, reload };
}
