import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import type { Parcel } from "@/domain/notes/delivery";
import { type Draft, EMPTY_DRAFT } from "@/domain/notes/draft";
import type { MediaTally } from "@/domain/notes/mediaTally";
import type { Note } from "@/domain/notes/note";
import type { Page } from "@/domain/notes/page";

import { shelfOpened } from "../records/slice";

/** `asking` holds one of the few places on the relay; `resting` waits for anything else. */
type Trip = "asking" | "resting";

interface NotesState {
  shelfId: string | null;
  status: "loading" | "ready" | "failed";
  /** The newest page, and the older ones that have been scrolled to; oldest first. */
  pages: Page[];
  outbox: Record<string, Parcel>;
  trips: Record<string, Trip>;
  draft: Draft;
  mediaTally: MediaTally;
  /** The partner's note that the widget shows today. */
  featured: Note | null;
  /** A tug that has yet to be felt. */
  tug: Note | null;
  /** A push token that the partner's phone no longer answers to. */
  deadToken: string | null;
}

const initialState: NotesState = {
  shelfId: null,
  status: "loading",
  pages: [],
  outbox: {},
  trips: {},
  draft: EMPTY_DRAFT,
  mediaTally: {},
  featured: null,
  tug: null,
  deadToken: null,
};

export const notesSlice = createSlice({
  name: "notes",
  initialState,
  reducers: {
    notesChanged(state, { payload }: PayloadAction<Partial<NotesState>>) {
      Object.assign(state, payload);
    },
    olderPageRead(state, { payload }: PayloadAction<Page>) {
      state.pages = [payload, ...(original(state.pages) ?? [])];
    },
    pagesWritten(state, { payload }: PayloadAction<Page[]>) {
      const shown = original(state.pages) ?? [];
      const inView = payload.filter(({ from }) => shown[0] && from >= shown[0].from);
      const pages = new Map([...shown, ...inView].map((page) => [page.from, page]));
      state.pages = [...pages.values()].sort((a, b) => (a.from < b.from ? -1 : 1));

      // It can lie on a page that is not in view, and still gets hearts.
      const featuredId = state.featured?.id;
      const featured = payload
        .flatMap(({ notes }) => notes)
        .findLast(({ id }) => id === featuredId);
      if (featured) state.featured = featured.kind === "unsent" ? null : featured;
    },
    parcelStored(state, { payload }: PayloadAction<Parcel>) {
      state.outbox[payload.message.id] = payload;
    },
    parcelRemoved(state, { payload }: PayloadAction<string>) {
      delete state.outbox[payload];
    },
    tripStarted(state, { payload }: PayloadAction<string>) {
      state.trips[payload] = "asking";
    },
    tripAnswered(state, { payload }: PayloadAction<string>) {
      state.trips[payload] = "resting";
    },
    tripEnded(state, { payload }: PayloadAction<string>) {
      delete state.trips[payload];
    },
    draftEdited(state, { payload }: PayloadAction<Partial<Draft>>) {
      Object.assign(state.draft, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(shelfOpened, (state, { payload }) => {
      const shelfId = payload.root.identity?.shelfId ?? null;
      if (shelfId === state.shelfId) return state;
      // The tally is the person's, so joining another counter or importing gives no free note back.
      return { ...initialState, shelfId, mediaTally: shelfId ? state.mediaTally : {} };
    }),
  selectors: {
    selectNotesStatus: (state) => state.status,
    selectPages: (state) => state.pages,
    selectOutbox: (state) => state.outbox,
    selectTrips: (state) => state.trips,
    selectDraft: (state) => state.draft,
    selectMediaTally: (state) => state.mediaTally,
    selectFeaturedNote: (state) => state.featured,
    selectWaitingTug: (state) => state.tug,
    selectDeadToken: (state) => state.deadToken,
  },
});

export const {
  notesChanged,
  olderPageRead,
  pagesWritten,
  parcelStored,
  parcelRemoved,
  tripStarted,
  tripAnswered,
  tripEnded,
  draftEdited,
} = notesSlice.actions;

export const {
  selectNotesStatus,
  selectPages,
  selectOutbox,
  selectTrips,
  selectDraft,
  selectMediaTally,
  selectFeaturedNote,
  selectWaitingTug,
  selectDeadToken,
} = notesSlice.selectors;
