import { selectPreferences } from "../records/selectors";
import type { State } from "../types";
import { selectProof } from "./slice";

export const selectHasLock = (state: State): boolean => selectPreferences(state).appLock;

export const selectIsLocked = (state: State): boolean =>
  selectHasLock(state) && !["given", "picking"].includes(selectProof(state));
