import {
  createAction,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";

import type { Annotation } from "../../../contracts/media";
import type { Phrase } from "../../Models/Fault";
import { inJournalOrder, type JournalEntry } from "../../Models/JournalEntry";
import type { MediaItem, PixelSize } from "../../Models/MediaItem";

/** The journal of one experiment. Its entries are already stored. */
export interface JournalState {
  experimentId: string | null;
  /** Null while they load. */
  entries: JournalEntry[] | null;
  failure: Phrase | null;
  /** The text being written. Its dialog stays open until the text is stored, so a failure loses nothing. */
  writing: { entryId?: string; failure?: Phrase } | null;
  annotationsState: "open" | "saving" | "saved";
}

const initialState: JournalState = {
  experimentId: null,
  entries: null,
  failure: null,
  writing: null,
  annotationsState: "open",
};

export const journalSlice = createSlice({
  name: "journal",
  initialState,
  reducers: {
    openRequested(state, { payload }: PayloadAction<string>): JournalState {
      return {
        ...initialState,
        experimentId: payload,
        entries: state.experimentId === payload ? state.entries : null,
      };
    },
    listed(
      state,
      {
        payload,
      }: PayloadAction<{ experimentId: string; entries: JournalEntry[] }>,
    ): void {
      if (payload.experimentId === state.experimentId)
        state.entries = inJournalOrder(payload.entries);
    },
    openFailed(state, { payload }: PayloadAction<Phrase>): void {
      state.failure = payload;
    },
    writingBegan(
      state,
      { payload }: PayloadAction<{ entryId?: string }>,
    ): void {
      state.writing = payload;
    },
    writingFailed(state, { payload }: PayloadAction<Phrase>): void {
      if (state.writing) state.writing.failure = payload;
    },
    writingEnded(state): void {
      state.writing = null;
    },
    annotationsStateChanged(
      state,
      { payload }: PayloadAction<JournalState["annotationsState"]>,
    ): void {
      state.annotationsState = payload;
    },
  },
});

interface InJournal {
  experimentId: string;
}

export const journalActions = {
  ...journalSlice.actions,
  /** `png` is base64. */
  snapshotTaken: createAction<InJournal & PixelSize & { png: string }>(
    "journal/snapshotTaken",
  ),
  mediaChosen: createAction<InJournal & { item: MediaItem }>(
    "journal/mediaChosen",
  ),
  /** Without `entryId`, the text is a new note. */
  textWritten: createAction<InJournal & { entryId?: string; text: string }>(
    "journal/textWritten",
  ),
  /** Without `entryId`, the image is a new entry. */
  imageAnnotated: createAction<
    InJournal & { entryId?: string; item: MediaItem; annotations: Annotation[] }
  >("journal/imageAnnotated"),
  moveRequested: createAction<InJournal & { entryId: string; step: number }>(
    "journal/moveRequested",
  ),
  removeRequested: createAction<InJournal & { entryId: string }>(
    "journal/removeRequested",
  ),
};
