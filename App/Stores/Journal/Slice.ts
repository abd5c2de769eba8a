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
  /** The text that is being stored. */
  saving?: string;
  failure?: Phrase;
}

type SaveProgress = 'open' | 'saving' | 'saved';

/** The journal of one experiment. Its entries are already stored. */
interface JournalState {
  experimentId: string | null;
  /** Null while they load. */
  entries: ListedEntry[] | null;
  failure: Phrase | null;
  writing: Writing | null;
  /** By annotator, since a save can outlast the screen that began it. */
  annotators: Partial<Record<string, SaveProgress>>;
}

const initialState: JournalState = {
  experimentId: null,
  entries: null,
  failure: null,
  writing: null,
  annotators: {},
};

export const journalSlice = createSlice({
  name: 'journal',
  initialState,
  reducers: {
    openRequested(state, { payload: { experimentId } }: PayloadAction<InJournal>): JournalState {
      const { entries, writing } = state.experimentId === experimentId ? state : initialState;
      return { ...state, experimentId, entries, writing, failure: null };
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
      state.writing = { entryId: payload.entryId, saving: payload.text };
    },
    writingFailed(state, { payload }: PayloadAction<Phrase>): void {
      if (state.writing) state.writing = { entryId: state.writing.entryId, failure: payload };
    },
    writingEnded(state): void {
      state.writing = null;
    },
    annotatorProgressed(state, { payload }: PayloadAction<{ annotatorId: string; progress: SaveProgress }>): void {
      state.annotators[payload.annotatorId] = payload.progress;
    },
  },
});

export const journalActions = {
  ...journalSlice.actions,
  /** `png` is base64. */
  snapshotTaken: createAction<InJournal & PixelSize & { png: string }>('journal/snapshotTaken'),
  mediaChosen: createAction<InJournal & { item: MediaItem }>('journal/mediaChosen'),
  /** Without `entryId`, the image is a new entry. */
  imageAnnotated: createAction<InJournal & AnnotatedImage & { annotatorId: string; entryId?: string }>(
    'journal/imageAnnotated',
  ),
  moveRequested: createAction<InJournal & { entryId: string; step: number }>('journal/moveRequested'),
  removeRequested: createAction<InJournal & { entryId: string }>('journal/removeRequested'),
};
