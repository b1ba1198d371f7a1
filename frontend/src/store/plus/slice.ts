// SLOT plus
import { createSlice } from "@reduxjs/toolkit";

export const plusSlice = createSlice({
  name: "plus",
  initialState: { paywallOpen: false },
  reducers: {},
  selectors: { selectIsPaywallOpen: (state) => state.paywallOpen },
});

export const { selectIsPaywallOpen } = plusSlice.selectors;
