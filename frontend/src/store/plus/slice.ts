import { createSlice } from "@reduxjs/toolkit";

export const plusSlice = createSlice({
  name: "plus",
  initialState: { paywallOpen: false },
  reducers: {
    paywallOpened: () => ({ paywallOpen: true }),
    paywallClosed: () => ({ paywallOpen: false }),
  },
  selectors: { selectIsPaywallOpen: (state) => state.paywallOpen },
});

export const { paywallOpened, paywallClosed } = plusSlice.actions;
export const { selectIsPaywallOpen } = plusSlice.selectors;
