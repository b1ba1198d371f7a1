import { selectCounter } from "../records/selectors";
import type { Thunk } from "../types";
import { applyPairingEvent } from "./keyring";
import { selectPairing, selectReplacedStartDate } from "./selectors";

/** Ends the announcement of the partner's change. */
export function acknowledgeStartDate(): Thunk {
  return async (dispatch, getState) => {
    const knownStartDate = selectCounter(getState())?.startDate;
    const pairing = selectPairing(getState());
    if (!knownStartDate || !pairing || pairing.knownStartDate === knownStartDate) return;
    await dispatch(applyPairingEvent({ type: "noted", facts: { knownStartDate } }));
  };
}

/** Nobody needs telling of a date that they set themselves. */
export function acknowledgeOwnStartDate(): Thunk {
  return async (dispatch, getState) => {
    if (!selectReplacedStartDate(getState())) await dispatch(acknowledgeStartDate());
  };
}
