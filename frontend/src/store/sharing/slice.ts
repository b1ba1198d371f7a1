// SLOT sharing
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Channel } from "@/domain/sharing/channel";

const initialState: { channel: Channel | null } = { channel: null };

export const sharingSlice = createSlice({
  name: "sharing",
  initialState,
  reducers: {
    channelChanged(state, { payload }: PayloadAction<Channel | null>) {
      state.channel = payload;
    },
  },
});

export const { channelChanged } = sharingSlice.actions;
