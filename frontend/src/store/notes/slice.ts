import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import { hasFailed, type Outbox } from "@/domain/notes/delivery";
import { type Draft, EMPTY_DRAFT } from "@/domain/notes/draft";
import { isUnsent, type Note } from "@/domain/notes/note";
import type { Page } from "@/domain/notes/page";

import { rootOpened } from "../records/slice";

export const SCREENFUL_OF_NOTES = 20;

interface NotesState {
  storageId: string | null;
  status: "loading" | "ready" | "failed";
  /** The newest pages, and the older ones that have been scrolled to; oldest first. */
  pages: Page[];
  hasOlder: boolean;
  /** Counts the changes to any page, in view or not. */
  revision: number;
  outbox: Outbox;
  /** The outbox entries with an attempt under way. `asking` holds one of the few places on the relay. */
  attempts: Record<string, "asking" | "waiting">;
  /** How often each outbox entry has been tried in this run of the app. */
  tries: Record<string, number>;
  /** The partner's push token, if the last push found it dead. */
  deadToken: string | null;
  draft: Draft;
  /** The ids of the first drawings and photos that this phone sent. */
  freeMediaNotes: string[];
  /** This phone holds notes from an earlier pairing with a member of the partner's id. */
  hasEarlierThread: boolean;
  /** The partner's note that the widget shows today. */
  featured: Note | null;
  /** The partner's notes for a chosen day that the widget shows, or will. */
  dated: Note[];
  /** The last such note that was opened from the top of the thread. */
  openedId: string | null;
  /** A tug that has yet to be felt. */
  tug: Note | null;
}

const initialState: NotesState = {
  storageId: null,
  status: "loading",
  pages: [],
  hasOlder: false,
  revision: 0,
  outbox: {},
  attempts: {},
  tries: {},
  deadToken: null,
  draft: EMPTY_DRAFT,
  freeMediaNotes: [],
  hasEarlierThread: false,
  featured: null,
  dated: [],
  openedId: null,
  tug: null,
};

export const notesSlice = createSlice({
  name: "notes",
  initialState,
  reducers: {
    notesChanged(state, { payload }: PayloadAction<Partial<NotesState>>) {
      Object.assign(state, payload);
    },
    pagesWritten(state, { payload }: PayloadAction<Page[]>) {
      state.revision += 1;
      let shown = original(state.pages) ?? [];
      for (const page of payload) {
        const isOlder = page.prefix < (shown[0]?.prefix ?? "");
        // A restore brings years of pages, which stay out of view until they are scrolled to.
        state.hasOlder ||=
          isOlder && shown.flatMap(({ notes }) => notes).length >= SCREENFUL_OF_NOTES;
        if (isOlder && state.hasOlder) continue;
        const others = shown.filter(({ prefix }) => !page.prefix.startsWith(prefix));
        shown = [...others, page].sort((a, b) => (a.prefix < b.prefix ? -1 : 1));
      }
      state.pages = shown;

      // It can lie on a page that is not in view, and still gets hearts.
      const featuredId = state.featured?.id;
      const featured = payload
        .flatMap(({ notes }) => notes)
        .findLast(({ id }) => id === featuredId);
      if (featured) state.featured = isUnsent(featured) ? null : featured;
    },
    attemptStarted(state, { payload }: PayloadAction<string>) {
      state.attempts[payload] = "asking";
    },
    attemptAnswered(state, { payload }: PayloadAction<string>) {
      state.attempts[payload] = "waiting";
    },
    attemptMade(state, { payload }: PayloadAction<string>) {
      state.tries[payload] = (state.tries[payload] ?? 0) + 1;
    },
    attemptEnded(state, { payload }: PayloadAction<string>) {
      delete state.attempts[payload];
      const entry = state.outbox[payload];
      if (!entry || hasFailed(entry)) delete state.tries[payload];
    },
    draftEdited(state, { payload }: PayloadAction<Partial<Draft>>) {
      Object.assign(state.draft, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(rootOpened, (state, { payload }) => {
      const storageId = payload.root.identity?.storageId ?? null;
      if (storageId === state.storageId) return state;
      return { ...initialState, storageId, freeMediaNotes: state.freeMediaNotes };
    }),
  selectors: {
    selectNotesStatus: (state) => state.status,
    selectPages: (state) => state.pages,
    selectHasOlderNotes: (state) => state.hasOlder,
    selectNotesRevision: (state) => state.revision,
    selectOutbox: (state) => state.outbox,
    selectAttempts: (state) => state.attempts,
    selectTries: (state) => state.tries,
    selectDeadToken: (state) => state.deadToken,
    selectDraft: (state) => state.draft,
    selectFreeMediaNotes: (state) => state.freeMediaNotes,
    selectHasEarlierThread: (state) => state.hasEarlierThread,
    selectFeaturedNote: (state) => state.featured,
    selectDatedNotes: (state) => state.dated,
    selectOpenedId: (state) => state.openedId,
    selectWaitingTug: (state) => state.tug,
  },
});

export const {
  notesChanged,
  pagesWritten,
  attemptStarted,
  attemptAnswered,
  attemptMade,
  attemptEnded,
  draftEdited,
} = notesSlice.actions;

export const {
  selectNotesStatus,
  selectPages,
  selectHasOlderNotes,
  selectNotesRevision,
  selectOutbox,
  selectAttempts,
  selectTries,
  selectDeadToken,
  selectDraft,
  selectFreeMediaNotes,
  selectHasEarlierThread,
  selectFeaturedNote,
  selectDatedNotes,
  selectOpenedId,
  selectWaitingTug,
} = notesSlice.selectors;
