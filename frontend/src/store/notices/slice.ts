import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface Notice {
  tone: "info" | "success" | "error";
  text: string;
}

const initialState: { current: Notice | null } = { current: null };

export const noticesSlice = createSlice({
  name: "notices",
  initialState,
  reducers: {
    noticeRaised: (_, { payload }: PayloadAction<Notice>) => ({ current: payload }),
    /** Leaves a notice that has taken this one's place. */
    noticeDismissed(state, { payload }: PayloadAction<Notice>) {
      if (state.current?.text === payload.text) state.current = null;
    },
  },
  selectors: { selectNotice: (state) => state.current },
});

export const { noticeRaised, noticeDismissed } = noticesSlice.actions;
export const { selectNotice } = noticesSlice.selectors;
