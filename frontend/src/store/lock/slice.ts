import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { phoneChanged } from "../phone/slice";

/** `due` brings up the phone's prompt by itself; after `refused`, the user asks for it. */
type Authentication = "due" | "asking" | "refused" | "passed";

const initialState: { authentication: Authentication } = { authentication: "due" };

export const lockSlice = createSlice({
  name: "lock",
  initialState,
  reducers: {
    authenticationChanged: (_, { payload }: PayloadAction<Authentication>) => ({
      authentication: payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(phoneChanged, (state, { payload }) => {
      if (payload.onScreen === false && state.authentication === "refused")
        state.authentication = "due";
    }),
  selectors: { selectAuthentication: (state) => state.authentication },
});

export const { authenticationChanged } = lockSlice.actions;
export const { selectAuthentication } = lockSlice.selectors;
