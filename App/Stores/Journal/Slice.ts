import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AnnotatedImage } from '../../Models/Annotation';
import type { Phrase } from '../../Models/Fault';
import type { ListedEntry } from '../../Models/JournalEntry';
import type { MediaItem, PixelSize } from '../../Models/MediaItem';

interface InJournal {
  experimentId: string;
}

/** A note or a caption being written. Its dialog stays open until it is stored, so a failure loses nothing. */
export interface Writing {
  entryId?: string;
  saving?: boolean;
  failure?: Phrase;
}

/** The journal of one experiment. Its entries are already stored. */
interface JournalState {
  experimentId: string | null;
  /** Null while they load. */
  entries: ListedEntry[] | null;
  failure: Phrase | null;
  writing: Writing | null;
  annotationsState: 'open' | 'saving' | 'saved';
}

const initialState: JournalState = {
  experimentId: null,
  entries: null,
  failure: null,
  writing: null,
  annotationsState: 'open',
};

export const journalSlice = createSlice({
  name: 'journal',
  initialState,
  reducers: {
    openRequested(state, { payload: { experimentId } }: PayloadAction<InJournal>): JournalState {
      const { entries, writing } = state.experimentId === experimentId ? state : initialState;
      return { ...initialState, experimentId, entries, writing };
    },
    listed(state, { payload }: PayloadAction<{ experimentId: string; entries: ListedEntry[] }>): void {
      if (payload.experimentId === state.experimentId) state.entries = payload.entries;
    },
    openFailed(state, { payload }: PayloadAction<Phrase>): void {
      state.failure = payload;
    },
    writingBegan(state, { payload }: PayloadAction<{ entryId?: string }>): void {
      state.writing = payload;
    },
    /** Without `entryId`, the text is a new note. */
    textWritten(state, { payload }: PayloadAction<InJournal & { entryId?: string; text: string }>): void {
      state.writing = { entryId: payload.entryId, saving: true };
    },
    writingFailed(state, { payload }: PayloadAction<Phrase>): void {
      if (state.writing) state.writing = { entryId: state.writing.entryId, failure: payload };
    },
    writingEnded(state): void {
      state.writing = null;
    },
    annotationsStateChanged(state, { payload }: PayloadAction<JournalState['annotationsState']>): void {
      state.annotationsState = payload;
    },
  },
});

export const journalActions = {
  ...journalSlice.actions,
  /** `png` is base64. */
  snapshotTaken: createAction<InJournal & PixelSize & { png: string }>('journal/snapshotTaken'),
  mediaChosen: createAction<InJournal & { item: MediaItem }>('journal/mediaChosen'),
  /** Without `entryId`, the image is a new entry. */
  imageAnnotated: createAction<InJournal & AnnotatedImage & { entryId?: string }>('journal/imageAnnotated'),
  moveRequested: createAction<InJournal & { entryId: string; step: number }>('journal/moveRequested'),
  removeRequested: createAction<InJournal & { entryId: string }>('journal/removeRequested'),
};
