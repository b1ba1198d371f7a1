import { reportFailure } from "../notices/thunks";
import type { Thunk } from "../types";
import { cloudAccount } from "./account";
import { runCloudErrands } from "./errands";
import { collectReply } from "./inviteReply";
import { continueJoining, endsTheJoin } from "./joinSteps";
import { selectKeyring } from "./selectors";

/** Runs in each sync before the shared space is opened, with no counter too. */
export function settleSharing(): Thunk {
  return async (dispatch, getState) => {
    const { bond, joining, errands } = selectKeyring(getState());
    if (!bond && !joining && errands.length === 0) return;

    await dispatch(runCloudErrands(await dispatch(cloudAccount())));
    await dispatch(continueJoining()).catch((error: unknown) => {
      if (!endsTheJoin(error)) throw error;
      dispatch(reportFailure(error, "Joining didn't finish. Ask your partner for a new invite."));
    });
    await dispatch(collectReply());
  };
}
