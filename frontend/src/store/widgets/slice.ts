import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Size } from "@/domain/geometry";
import type { Effects } from "@/domain/widget/images/picture";

/** A photo that waits for `FilterRenderer` to filter or blur it. */
export interface FilterJob {
  id: string;
  uri: string;
  pixels: Size;
  effects: Effects;
}

interface WidgetsState {
  rendererIsMounted: boolean;
  job: FilterJob | null;
  /** Whether an image had to wait, for its photo or for the renderer, or a write failed. */
  imagesArePending: boolean;
}

const initialState: WidgetsState = { rendererIsMounted: false, job: null, imagesArePending: false };

export const widgetsSlice = createSlice({
  name: "widgets",
  initialState,
  reducers: {
    publishingEnded(state, { payload }: PayloadAction<{ imagesArePending: boolean }>) {
      state.imagesArePending = payload.imagesArePending;
    },
    rendererMounted(state) {
      state.rendererIsMounted = true;
    },
    rendererUnmounted: (state) => ({ ...state, rendererIsMounted: false, job: null }),
    filterJobStarted: (state, { payload }: PayloadAction<FilterJob>) => ({
      ...state,
      job: payload,
    }),
    /** With the finished image's address, or null if it failed. */
    filterJobEnded(state, _: PayloadAction<string | null>) {
      state.job = null;
    },
  },
  selectors: {
    selectRendererIsMounted: (state) => state.rendererIsMounted,
    selectImagesArePending: (state) => state.imagesArePending,
    selectFilterJob: (state) => state.job,
  },
});

export const {
  rendererMounted,
  rendererUnmounted,
  filterJobStarted,
  filterJobEnded,
  publishingEnded,
} = widgetsSlice.actions;
export const { selectRendererIsMounted, selectFilterJob, selectImagesArePending } =
  widgetsSlice.selectors;
