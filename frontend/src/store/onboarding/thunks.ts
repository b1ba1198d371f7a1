import type { CounterForm } from "@/domain/counterForm";

import { startCounter } from "../lifecycle/counters";
import { clearFlags, setFlag } from "../phone/flags";
import { keepPhoto, type PhotoDraft } from "../photos/intake";
import { editPreferences } from "../records/thunks";
import { selectPartner } from "../sharing/selectors";
import type { Thunk } from "../types";
import { type OptionalStep, STEP_FLAGS } from "./selectors";

export function startOwnCounter(counter: CounterForm, photo: PhotoDraft | null): Thunk {
  return async (dispatch) => {
    // First, so that Home doesn't show before the steps that follow.
    await dispatch(setFlag("counterStarted"));
    await dispatch(startCounter(counter));
    if (photo) await dispatch(keepPhoto(photo));
  };
}

export function leaveStep(step: OptionalStep): Thunk {
  return setFlag(STEP_FLAGS[step]);
}

/** Clearing the flag needs no room, so a full disk can't keep anyone on the celebration. */
export function endCelebration(): Thunk {
  return async (dispatch, getState) => {
    await dispatch(clearFlags(["pairingBegun"]));
    await dispatch(editPreferences({ celebratedPartnerId: selectPartner(getState())?.id }));
  };
}
