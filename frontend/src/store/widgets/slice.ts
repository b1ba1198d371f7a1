import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Size } from "@/domain/geometry";
import type { Finish } from "@/domain/widget/picture";

/** A photo that waits for the darkroom view to filter or blur it. */
export interface Exposure {
  id: string;
  uri: string;
  pixels: Size;
  finish: Finish;
}

interface WidgetsState {
  darkroomIsOpen: boolean;
  exposure: Exposure | null;
  /** Whether a print had to wait, for its photo or for the darkroom, or a write failed. */
  printsAreOwed: boolean;
}

const initialState: WidgetsState = { darkroomIsOpen: false, exposure: null, printsAreOwed: false };

export const widgetsSlice = createSlice({
  name: "widgets",
  initialState,
  reducers: {
    printingEnded(state, { payload }: PayloadAction<{ printsAreOwed: boolean }>) {
      state.printsAreOwed = payload.printsAreOwed;
    },
    darkroomOpened(state) {
      state.darkroomIsOpen = true;
    },
    darkroomClosed: (state) => ({ ...state, darkroomIsOpen: false, exposure: null }),
    exposureStarted: (state, { payload }: PayloadAction<Exposure>) => ({
      ...state,
      exposure: payload,
    }),
    /** With the finished image's address, or null if it failed. */
    exposureEnded(state, _: PayloadAction<string | null>) {
      state.exposure = null;
    },
  },
  selectors: {
    selectDarkroomIsOpen: (state) => state.darkroomIsOpen,
    selectPrintsAreOwed: (state) => state.printsAreOwed,
    selectExposure: (state) => state.exposure,
  },
});

export const { darkroomOpened, darkroomClosed, exposureStarted, exposureEnded, printingEnded } =
  widgetsSlice.actions;
export const { selectDarkroomIsOpen, selectExposure, selectPrintsAreOwed } = widgetsSlice.selectors;
