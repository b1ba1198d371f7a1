import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";

import { latestStampIn, type Ledger } from "@/domain/records/ledger";
import { laterStamp, type Stamp, ZERO_STAMP } from "@/domain/records/stamp";
import type { Message } from "@/locales";

import { EMPTY_ROOT, type Root } from "../storage/root";

interface RecordsState {
  hasLaunched: boolean;
  deviceId: string | null;
  launchFailure: Message | null;
  root: Root;
  ledger: Ledger;
  latestStamp: Stamp;
  /** Counts the image files that came after their records. */
  imagesArrived: number;
}

const initialState: RecordsState = {
  hasLaunched: false,
  deviceId: null,
  launchFailure: null,
  root: EMPTY_ROOT,
  ledger: {},
  latestStamp: ZERO_STAMP,
  imagesArrived: 0,
};

export const recordsSlice = createSlice({
  name: "records",
  initialState,
  reducers: {
    deviceIdLoaded(state, { payload }: PayloadAction<string>) {
      state.deviceId = payload;
    },
    launched(state) {
      state.hasLaunched = true;
      state.launchFailure = null;
    },
    launchFailed(state, { payload }: PayloadAction<Message>) {
      state.launchFailure = payload;
    },
    rootOpened(state, { payload }: PayloadAction<Pick<RecordsState, "root" | "ledger">>) {
      if (payload.ledger !== original(state)?.ledger) {
        state.latestStamp = laterStamp(state.latestStamp, latestStampIn(payload.ledger));
      }
      Object.assign(state, payload);
    },
    recordsSaved(state, { payload }: PayloadAction<Ledger>) {
      Object.assign(state, { ledger: payload });
    },
    imageArrived(state) {
      state.imagesArrived += 1;
    },
    stampSeen(state, { payload }: PayloadAction<Stamp>) {
      state.latestStamp = laterStamp(state.latestStamp, payload);
    },
  },
});

export const {
  deviceIdLoaded,
  imageArrived,
  launched,
  launchFailed,
  rootOpened,
  recordsSaved,
  stampSeen,
} = recordsSlice.actions;
