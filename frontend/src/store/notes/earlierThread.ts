import type { Thread } from "@/domain/notes/note";
import { ZERO_STAMP } from "@/domain/records/stamp";

import { selectConfirmations, selectPairingName } from "./selectors";
import { notesChanged, selectHasEarlierThread } from "./slice";
import { gatherThread, holdsThread } from "./storage/archive";
import { currentStorage, editSelf } from "../records/thunks";
import { applyPairingEvent } from "../sharing/keyring";
import { selectPairing } from "../sharing/selectors";
import type { State, Thunk } from "../types";

// A member's id proves nothing, since a backup carries it. So notes from an earlier pairing of the
// same two ids cross only once each person has said that the other is who they were.

export function selectAsksAboutEarlierThread(state: State): boolean {
  const { own, partners } = selectConfirmations(state);
  const isOpen = !own && selectPairing(state)?.isSomeoneNew !== true;
  return isOpen && (partners || selectHasEarlierThread(state));
}

export function lookForEarlierThread(): Thunk {
  return async (dispatch, getState) => {
    const thread = selectEarlierThread(getState());
    dispatch(
      notesChanged({ hasEarlierThread: thread !== null && (await dispatch(holdsThread(thread))) }),
    );
  };
}

export function confirmSamePartner(): Thunk {
  return async (dispatch, getState) => {
    const [thread, confirmedPairing] = [
      selectEarlierThread(getState()),
      selectPairingName(getState()),
    ];
    if (!thread) return;
    await dispatch(gatherThread(thread, dispatch(currentStorage())));
    await dispatch(editSelf({ confirmedPairing }));
  };
}

export function denySamePartner(): Thunk {
  return applyPairingEvent({ type: "noted", facts: { isSomeoneNew: true } });
}

function selectEarlierThread(state: State): Thread | null {
  const pairing = selectPairing(state);
  const partner = pairing?.channel.partner?.id;
  return pairing && partner
    ? { self: pairing.memberId, partner, since: ZERO_STAMP, until: pairing.since }
    : null;
}
