import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface Notice {
  tone: "info" | "success" | "error";
  text: string;
}

const initialState: { waiting: Notice | null } = { waiting: null };

export const noticesSlice = createSlice({
  name: "notices",
  initialState,
  reducers: {
    noticeRaised: (_, { payload }: PayloadAction<Notice>) => ({ waiting: payload }),
    noticeShown: () => initialState,
  },
  selectors: { selectNotice: (state) => state.waiting },
});

export const { noticeRaised, noticeShown } = noticesSlice.actions;
export const { selectNotice } = noticesSlice.selectors;
