import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Instant } from "@/domain/calendar";
import { EMPTY_KEYRING, type Keyring } from "@/domain/sharing/keyring";

export interface NotificationStatus {
  enabled: boolean;
  knownAt: Instant;
}

interface SharingState {
  keyring: Keyring;
  /** The cloud account that the last sync ran under. */
  account: string | null;
  /** What the partner last said over the relay. */
  presence: NotificationStatus | null;
}

const initialState: SharingState = { keyring: EMPTY_KEYRING, account: null, presence: null };

export const sharingSlice = createSlice({
  name: "sharing",
  initialState,
  reducers: {
    keyringChanged(state, { payload }: PayloadAction<Keyring>) {
      state.keyring = payload;
      if (!payload.bond) state.presence = null;
    },
    accountSeen(state, { payload }: PayloadAction<string>) {
      state.account = payload;
    },
    presenceHeard(state, { payload }: PayloadAction<NotificationStatus>) {
      state.presence = payload;
    },
  },
});

export const { keyringChanged, accountSeen, presenceHeard } = sharingSlice.actions;
