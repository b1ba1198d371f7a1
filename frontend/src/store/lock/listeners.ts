import { selectIsOnScreen } from "../phone/slice";
import { selectPreferences } from "../records/selectors";
import type { State, Wiring } from "../types";
import { selectHasLock } from "./selectors";
import { pickerClosed, proofChanged, selectProof } from "./slice";
import { repairLock, unlockApp } from "./thunks";

/** Long enough for the app to come back from behind Android's passcode prompt. */
const RETURN_MS = 5000;

/** A picker that stays open longer may have been left for someone else to find. */
const PICKING_MS = 60_000;

const selectShouldAsk = (state: State): boolean =>
  selectHasLock(state) && selectIsOnScreen(state) && selectProof(state) === "due";

export function wireLock({ services: { clock }, dispatch, listen, watch }: Wiring): void {
  watch(selectShouldAsk, () => async (dispatch, getState) => {
    if (selectShouldAsk(getState())) await dispatch(unlockApp());
  });

  // Face ID can succeed just as its owner leaves the app.
  listen({
    predicate: (action, now) =>
      proofChanged.match(action) && action.payload === "given" && !selectIsOnScreen(now),
    effect: async (_, { condition }) => {
      const givenAt = clock.now();
      await condition((_, now) => selectIsOnScreen(now));
      if (Math.abs(clock.now() - givenAt) > RETURN_MS) dispatch(proofChanged("due"));
    },
  });

  listen({
    predicate: (action) => proofChanged.match(action) && action.payload === "picking",
    effect: async (_, { condition }) => {
      const openedAt = clock.now();
      await condition(
        (action, now, before) =>
          pickerClosed.match(action) || (selectIsOnScreen(now) && !selectIsOnScreen(before)),
      );
      dispatch(proofChanged(Math.abs(clock.now() - openedAt) > PICKING_MS ? "due" : "given"));
    },
  });

  // Another counter brings preferences of its own.
  watch(selectPreferences, repairLock);
}
