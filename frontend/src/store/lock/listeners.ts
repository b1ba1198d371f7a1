import { selectIsOnScreen } from "../phone/slice";
import type { State, Wiring } from "../types";
import { selectHasLock } from "./selectors";
import { selectProof } from "./slice";
import { unlockApp } from "./thunks";

const selectShouldAsk = (state: State): boolean =>
  selectHasLock(state) && selectIsOnScreen(state) && selectProof(state) === "due";

export function wireLock({ watch }: Wiring): void {
  watch(selectShouldAsk, () => async (dispatch, getState) => {
    if (selectShouldAsk(getState())) await dispatch(unlockApp());
  });
}
