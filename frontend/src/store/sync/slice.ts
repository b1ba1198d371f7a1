import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { CounterSummary } from "@/domain/sync/catalog";
import type { CloudFailure } from "@/services/CloudStore";

import { syncRequested } from "../events";
import { selectDeviceRole } from "../records/selectors";
import type { State } from "../types";

export type SyncOutcome =
  /** `outdated`: the cloud holds something that only a newer release can read. */
  | { status: "unknown" | "synced" | "outdated" | "failed" }
  | { status: Exclude<CloudFailure, "gone">; retryAfterMs?: number }
  /** These follow from the phone's stored role, whatever the last sync found. */
  | { status: "replaced" | "copy_gone" }
  /** `counter` is null if it can't be read. */
  | { status: "other_counter"; counter: CounterSummary | null };

interface SyncState {
  outcome: SyncOutcome;
  /** Counts requests, and how many of them a finished sync has covered. */
  requested: number;
  covered: number;
  /** How many items the last sync had to skip. */
  skipped: number;
  /** Of the chunks or images that are being transferred now. */
  progress: { done: number; total: number } | null;
}

const LONG_TRANSFER = 12;

const initialState: SyncState = {
  outcome: { status: "unknown" },
  requested: 0,
  covered: 0,
  skipped: 0,
  progress: null,
};

export const syncSlice = createSlice({
  name: "sync",
  initialState,
  reducers: {
    syncAdvanced(state, { payload }: PayloadAction<SyncState["progress"]>) {
      state.progress = payload;
    },
    syncEnded(state, { payload }: PayloadAction<Pick<SyncState, "outcome"> & Partial<SyncState>>) {
      Object.assign(state, payload, { progress: null });
    },
  },
  extraReducers: (builder) =>
    builder.addCase(syncRequested, (state) => {
      state.requested += 1;
    }),
  selectors: {
    selectSyncRequests: (state) => state.requested,
    selectIsSyncPending: (state) => state.covered < state.requested || state.progress !== null,
    /** How far a transfer has come, in percent; null unless it is long enough to be worth showing. */
    selectLongTransfer: ({ progress }) =>
      progress && progress.total >= LONG_TRANSFER
        ? Math.floor((100 * progress.done) / progress.total)
        : null,
    selectSkippedItems: (state) => state.skipped,
  },
});

export const { syncAdvanced, syncEnded } = syncSlice.actions;

export const { selectSyncRequests, selectIsSyncPending, selectLongTransfer, selectSkippedItems } =
  syncSlice.selectors;

export const selectSyncOutcome = createSelector(
  [(state: State) => selectDeviceRole(state)?.role, (state: State) => state.sync.outcome],
  (role, outcome): SyncOutcome =>
    role === "replaced" || role === "copy_gone" ? { status: role } : outcome,
);

/** False when what the cloud holds is another phone's, or another counter. */
export const selectOwnsCloudCopy = (state: State): boolean =>
  !["replaced", "other_counter"].includes(selectSyncOutcome(state).status);
