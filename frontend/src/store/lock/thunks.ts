import { Problem } from "@/domain/Problem";

import { noticeRaised } from "../notices/slice";
import { editPreferences } from "../records/thunks";
import type { Thunk } from "../types";
import { pickerClosed, proofChanged, selectProof } from "./slice";

/** Without a passcode nobody could pass the lock, so it opens and turns itself off. */
export function unlockApp(): Thunk {
  return async (dispatch, getState, { screenLock }) => {
    dispatch(proofChanged("asking"));
    try {
      const hasPasscode = await screenLock.isSetUp();
      if (hasPasscode && !(await screenLock.unlock("Unlock SinceWe"))) return;
      dispatch(proofChanged("given"));
      if (hasPasscode) return;

      await dispatch(setAppLock(false));
      const text = "Your phone no longer has a passcode, so the app lock is off.";
      dispatch(noticeRaised({ tone: "info", text }));
    } finally {
      if (selectProof(getState()) === "asking") dispatch(proofChanged("refused"));
    }
  };
}

/** The lock goes on only for someone who has just passed it. */
export function setAppLock(appLock: boolean): Thunk {
  return async (dispatch, _, { screenLock }) => {
    if (appLock) {
      if (!(await screenLock.isSetUp())) {
        throw new Problem("Set a passcode in your phone's settings first. SinceWe locks with it.");
      }
      if (!(await screenLock.unlock("Turn on the app lock"))) return;
      dispatch(proofChanged("given"));
    }
    await dispatch(editPreferences({ appLock }));
  };
}

/** Opens one of the system's pickers, which on Android would otherwise count as leaving the app. */
export function openPicker<Picked>(pick: () => Promise<Picked>): Thunk<Promise<Picked>> {
  return (dispatch, getState, { device }) => {
    if (device.platform === "android" && selectProof(getState()) === "given")
      dispatch(proofChanged("picking"));
    return pick().finally(() => dispatch(pickerClosed()));
  };
}
