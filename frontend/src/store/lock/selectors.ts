import { selectHasFlag } from "../phone/slice";
import { selectPreferences } from "../records/selectors";
import type { State } from "../types";
import { selectAuthentication } from "./slice";

/** Kept twice: the preference moves to a new phone, and the flag outlasts a damaged record. */
export const selectHasLock = (state: State): boolean =>
  selectPreferences(state).appLock || selectHasFlag(state, "appLock");

export const selectIsLocked = (state: State): boolean =>
  selectHasLock(state) && selectAuthentication(state) !== "passed";
