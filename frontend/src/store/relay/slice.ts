import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { RelayEvent } from "@/services/Relay";

export const relaySlice = createSlice({
  name: "relay",
  initialState: { joined: false },
  reducers: {
    relayHeard(state, { payload }: PayloadAction<RelayEvent>) {
      if (payload.type === "joined") state.joined = true;
      if (payload.type === "disconnected") state.joined = false;
    },
  },
  selectors: { selectIsInRoom: (state) => state.joined },
});

export const { relayHeard } = relaySlice.actions;
export const { selectIsInRoom } = relaySlice.selectors;
