import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { CloudCounter } from "@/domain/sync/seat";

export type SyncOutcome =
  | { status: "unknown" | "synced" | "off" | "unreachable" | "full" | "failed" }
  /** Another install holds this member's seat. */
  | { status: "unseated" }
  | { status: "other_counter"; counter: CloudCounter };

interface SyncState {
  outcome: SyncOutcome;
  /** Counts requests, and how many of them a finished sync has covered. */
  requested: number;
  covered: number;
  /** How many items the last sync had to skip. */
  skipped: number;
  photosArrived: number;
}

const initialState: SyncState = {
  outcome: { status: "unknown" },
  requested: 0,
  covered: 0,
  skipped: 0,
  photosArrived: 0,
};

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    syncRequested(state) {
      state.requested += 1;
    },
    photoArrived(state) {
      state.photosArrived += 1;
    },
    syncEnded(state, { payload }: PayloadAction<Partial<Omit<SyncState, "requested">>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectSyncOutcome: (state) => state.outcome,
    selectSyncRequests: (state) => state.requested,
    selectIsSyncPending: (state) => state.covered < state.requested,
    selectSkippedItems: (state) => state.skipped,
    selectPhotosArrived: (state) => state.photosArrived,
    selectHasSeat: (state) => state.outcome.status !== "unseated",
    /** False when what the cloud holds is another install's, or another counter. */
    selectOwnsCloudCopy: ({ outcome }) => !["unseated", "other_counter"].includes(outcome.status),
  },
});

export const { syncRequested, photoArrived, syncEnded } = syncSlice.actions;
export const {
  selectSyncOutcome,
  selectSyncRequests,
  selectIsSyncPending,
  selectSkippedItems,
  selectPhotosArrived,
  selectHasSeat,
  selectOwnsCloudCopy,
} = syncSlice.selectors;
