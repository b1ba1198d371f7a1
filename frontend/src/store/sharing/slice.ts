import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Instant } from "@/domain/calendar";
import { EMPTY_KEYRING, type Keyring } from "@/domain/sharing/pairingState";

export interface NotificationStatus {
  enabled: boolean;
  knownAt: Instant;
}

interface SharingState {
  keyring: Keyring;
  /** What the partner last said over the relay. */
  presence: NotificationStatus | null;
}

const initialState: SharingState = { keyring: EMPTY_KEYRING, presence: null };

export const sharingSlice = createSlice({
  name: "sharing",
  initialState,
  reducers: {
    keyringChanged(state, { payload }: PayloadAction<Keyring>) {
      state.keyring = payload;
      if (payload.pairing.stage === "single" || payload.pairing.stage === "none")
        state.presence = null;
    },
    presenceHeard(state, { payload }: PayloadAction<NotificationStatus>) {
      state.presence = payload;
    },
  },
});

export const { keyringChanged, presenceHeard } = sharingSlice.actions;
