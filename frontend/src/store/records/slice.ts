import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { latestStampIn, type Ledger } from "@/domain/records/ledger";
import { laterStamp, type Stamp, ZERO_STAMP } from "@/domain/records/stamp";

import { EMPTY_ROOT, type Root } from "../storage/root";
import { syncEnded } from "../sync/slice";

interface RecordsState {
  /** Null until the app has launched. */
  deviceId: string | null;
  launchFailure: string | null;
  root: Root;
  ledger: Ledger;
  /** A stored record could not be read, and no sync has yet looked for it in the cloud. */
  damaged: boolean;
  latestStamp: Stamp;
}

const initialState: RecordsState = {
  deviceId: null,
  launchFailure: null,
  root: EMPTY_ROOT,
  ledger: {},
  damaged: false,
  latestStamp: ZERO_STAMP,
};

export const recordsSlice = createSlice({
  name: "records",
  initialState,
  reducers: {
    launched(state, { payload }: PayloadAction<{ deviceId: string }>) {
      state.deviceId = payload.deviceId;
      state.launchFailure = null;
    },
    launchFailed(state, { payload }: PayloadAction<string>) {
      state.launchFailure = payload;
    },
    shelfOpened(
      state,
      { payload }: PayloadAction<Pick<RecordsState, "root" | "ledger" | "damaged">>,
    ) {
      Object.assign(state, payload);
      state.latestStamp = laterStamp(state.latestStamp, latestStampIn(payload.ledger));
    },
    recordsSaved(state, { payload }: PayloadAction<{ ledger: Ledger; changed: Ledger }>) {
      Object.assign(state, { ledger: payload.ledger });
      state.latestStamp = laterStamp(state.latestStamp, latestStampIn(payload.changed));
    },
    stampSeen(state, { payload }: PayloadAction<Stamp>) {
      state.latestStamp = laterStamp(state.latestStamp, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(syncEnded, (state, { payload }) => {
      if (payload.outcome?.status === "synced") state.damaged = false;
    }),
});

export const { launched, launchFailed, shelfOpened, recordsSaved, stampSeen } =
  recordsSlice.actions;
