import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { phoneChanged } from "../phone/slice";

/** How far the person holding the phone has come in showing that it is theirs. */
type Proof = "due" | "asking" | "refused" | "given" | "picking";

const initialState: { proof: Proof } = { proof: "due" };

export const lockSlice = createSlice({
  name: "lock",
  initialState,
  reducers: {
    proofChanged: (_, { payload }: PayloadAction<Proof>) => ({ proof: payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(phoneChanged, (state, { payload }) => {
      // Android's passcode prompt and pickers are screens that put the app in the background.
      if (payload.onScreen === false && !["asking", "picking"].includes(state.proof))
        state.proof = "due";
    }),
  selectors: { selectProof: (state) => state.proof },
});

export const pickerClosed = createAction("lock/pickerClosed");
export const { proofChanged } = lockSlice.actions;
export const { selectProof } = lockSlice.selectors;
