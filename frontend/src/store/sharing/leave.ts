import { CloudError } from "@/services/CloudStore";

import { noticeRaised } from "../notices/slice";
import { selectIsOnline } from "../phone/slice";
import { editPreferences } from "../records/thunks";
import { deleteAllData } from "../sync/erase";
import { openSharedFolder } from "../sync/sharedSpace";
import { selectSyncOutcome } from "../sync/slice";
import { SYNC_LANE, syncNow } from "../sync/syncNow";
import type { Thunk } from "../types";
import { sayFarewell } from "./farewell";
import { requireSeat } from "./obstacles";
import { selectPairing } from "./selectors";
import { endSharing } from "./syncSteps";

/** What becomes of this phone's copy once sharing ends. */
export type Keeping = "keep" | "keep_quietly" | "erase";

/** Ends sharing, or an open invite. Offline it ends here at once, and the partner is told later. */
export function leaveSharing(): Thunk {
  return async (dispatch, getState, { inTurn }) => {
    const canReachPartner = selectPairing(getState()) !== null && selectIsOnline(getState());
    if (canReachPartner) await dispatch(syncNow());
    await inTurn(SYNC_LANE, async () => {
      dispatch(requireSeat());
      // After any other outcome, the queued farewell first fetches what this sync missed.
      const hasEverything = ["synced", "full"].includes(selectSyncOutcome(getState()).status);
      if (canReachPartner && hasEverything) await dispatch(tellPartner());
      await dispatch(endSharing("self"));
    });
  };
}

/** Leaves, unless the partner already has, and then does as this person chose. */
export function partWays(keeping: Keeping): Thunk {
  return async (dispatch) => {
    await dispatch(leaveSharing());
    if (keeping === "erase") return dispatch(deleteAllData());
    if (keeping === "keep_quietly") await dispatch(editPreferences({ quiet: true }));
    dispatch(noticeRaised({ tone: "info", text: "Sharing has ended. Your copy stays with you." }));
  };
}

/** The queued farewell would do this too, but only after this phone has left the relay's room. */
function tellPartner(): Thunk {
  return async (dispatch, getState, { relay, log }) => {
    const pairing = selectPairing(getState());
    if (!pairing) return;
    try {
      await sayFarewell(await dispatch(openSharedFolder(pairing.channel, pairing.memberId)));
      relay.send({ type: "changed" });
    } catch (error) {
      if (!(error instanceof CloudError)) throw error;
      log.error("The farewell waits for the cloud", error);
    }
  };
}
