import { selectIsOnScreen } from "../phone/slice";
import { selectPreferences } from "../records/selectors";
import type { State, Wiring } from "../types";
import { selectHasLock } from "./selectors";
import { authenticationChanged, selectAuthentication } from "./slice";
import { repairLock, unlockApp } from "./thunks";

/** Long enough for the app to come back from behind Android's passcode prompt. */
const PROMPT_MS = 5000;

/** Behind a system screen, the app can't see the phone being locked or handed to someone else. */
const SYSTEM_SCREEN_MS = 60_000;

const selectShouldAsk = (state: State): boolean =>
  selectHasLock(state) && selectIsOnScreen(state) && selectAuthentication(state) === "due";

const selectIsUnlockedOffScreen = (state: State): boolean =>
  !selectIsOnScreen(state) && selectAuthentication(state) === "passed";

export function wireLock({
  services: { clock, lifecycle },
  dispatch,
  listen,
  watch,
}: Wiring): void {
  watch(selectShouldAsk, () => async (dispatch, getState) => {
    if (selectShouldAsk(getState())) await dispatch(unlockApp());
  });

  // Another counter brings preferences of its own.
  watch(selectPreferences, repairLock);

  listen({
    predicate: (_, now, before) =>
      selectIsUnlockedOffScreen(now) && !selectIsUnlockedOffScreen(before),
    effect: async (action, { condition }) => {
      // A prompt is passed off screen on Android, and by Face ID just as its owner leaves.
      const afterPrompt = authenticationChanged.match(action);
      if (afterPrompt || lifecycle.hasSystemScreenOpen?.()) {
        const leftAt = clock.now();
        await condition((_, now) => selectIsOnScreen(now));
        if (Math.abs(clock.now() - leftAt) <= (afterPrompt ? PROMPT_MS : SYSTEM_SCREEN_MS)) return;
      }
      dispatch(authenticationChanged("due"));
    },
  });
}
