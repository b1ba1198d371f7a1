import { Problem } from "@/domain/Problem";
import { msg, translator } from "@/locales";

import { showNotice } from "../notices/thunks";
import { clearFlags, setFlag } from "../phone/flags";
import { selectHasFlag } from "../phone/slice";
import { selectIdentity } from "../records/selectors";
import { editPreferences } from "../records/thunks";
import type { Thunk } from "../types";
import { selectHasLock } from "./selectors";
import { authenticationChanged, selectAuthentication } from "./slice";

const LOCK_LANE = "app-lock";

/** Without a passcode nobody could pass the lock, so it opens and turns itself off. */
export function unlockApp(): Thunk {
  return async (dispatch, getState, { device, screenLock }) => {
    const t = translator(device.locale());
    dispatch(authenticationChanged("asking"));
    try {
      const hasPasscode = await screenLock.isSetUp();
      if (hasPasscode && !(await screenLock.unlock(t("Unlock SinceWe|in the phone's own prompt"))))
        return;
      dispatch(authenticationChanged("passed"));
      if (hasPasscode) return;

      await dispatch(setAppLock(false));
      dispatch(
        showNotice("info", msg("Your phone no longer has a passcode, so the app lock is off.")),
      );
    } finally {
      if (selectAuthentication(getState()) === "asking") dispatch(authenticationChanged("refused"));
    }
  };
}

/** The lock goes on only for someone who has just passed it. */
export function setAppLock(appLock: boolean): Thunk {
  return async (dispatch, _, { device, runExclusive, screenLock }) => {
    const t = translator(device.locale());
    if (appLock) {
      if (!(await screenLock.isSetUp())) {
        throw new Problem(
          msg("Set a passcode in your phone's settings first. SinceWe locks with it."),
        );
      }
      if (!(await screenLock.unlock(t("Turn on the app lock|in the phone's own prompt")))) return;
      dispatch(authenticationChanged("passed"));
    }
    await runExclusive(LOCK_LANE, async () => {
      await dispatch(editPreferences({ appLock }));
      await dispatch(appLock ? setFlag("appLock") : clearFlags(["appLock"]));
    });
  };
}

/** If the preference or the flag says that the lock is on, it makes both say so. */
export function repairLock(): Thunk {
  return (dispatch, getState, { runExclusive }) =>
    runExclusive(LOCK_LANE, async () => {
      const state = getState();
      if (!selectHasLock(state) || !selectIdentity(state)) return;
      await dispatch(
        selectHasFlag(state, "appLock") ? editPreferences({ appLock: true }) : setFlag("appLock"),
      );
    });
}
