import type { CloudTask, Errand, Joining, Membership } from "@/domain/sharing/keyring";
import { joinersPairing } from "@/domain/sharing/pairing";
import { PATIENCE_MS } from "@/domain/sync/backoff";
import { CloudError } from "@/services/CloudStore";
import { ServerError } from "@/services/ServerError";

import { openSharedFolder } from "../sync/sharedSpace";
import type { Thunk } from "../types";
import { sayFarewell, whoSaidFarewell } from "./farewell";
import { endsTheJoin, sendReply } from "./joinSteps";
import { changeKeyring } from "./keys";
import { takeLastLook } from "./lastLook";
import { selectKeyring } from "./selectors";

/** An errand that the server doesn't answer stays queued. */
export function runServerErrands(): Thunk {
  return (dispatch, getState, { invites, onceMore }) =>
    onceMore("server errands", async () => {
      for (const errand of selectKeyring(getState()).errands) {
        if (!("claim" in errand)) continue;
        try {
          if (errand.kind === "confirm") await invites.confirmSaved(errand.claim);
          else await invites.cancel(errand.claim);
        } catch (error) {
          if (!(error instanceof ServerError)) throw error;
          if (error.failure !== "unknown") return;
        }
        await dispatch(strikeOff(errand));
      }
    });
}

/** Only a cloud that is out of reach holds the sync back. Other failures wait for the next one. */
export function runCloudErrands(account: string): Thunk {
  return async (dispatch, getState, { clock, log }) => {
    for (const errand of selectKeyring(getState()).errands) {
      if ("claim" in errand) continue;
      const overdue = clock.now() >= errand.queuedAt + PATIENCE_MS;
      try {
        const done = errand.account === account ? await dispatch(run(errand, overdue)) : overdue;
        if (done) await dispatch(strikeOff(errand));
      } catch (error) {
        if (error instanceof CloudError && error.failure === "unreachable") throw error;
        log.error("A shared space couldn't be closed", error);
      }
    }
  };
}

function run(task: CloudTask, overdue: boolean): Thunk<Promise<boolean>> {
  return async (dispatch, _, { cloud }) => {
    if (task.kind === "farewell") return dispatch(part(task, task.awaitsAnswer && !overdue));
    if (task.kind === "retreat") await dispatch(retreat(task.joining));
    else await cloud.closeSpace(task.address);
    return true;
  };
}

function part(membership: Membership, mayWait: boolean): Thunk<Promise<boolean>> {
  return async (dispatch, _, { cloud }) => {
    const { channel, memberId } = membership;
    try {
      const shared = await dispatch(openSharedFolder(channel, memberId));
      if (mayWait) await dispatch(takeLastLook(shared, membership));
      await sayFarewell(shared);
      if (mayWait && (await whoSaidFarewell(shared)) !== "partner") return false;
    } catch (error) {
      const failure = error instanceof CloudError && error.failure;
      if (failure !== "gone" && (failure !== "full" || mayWait)) throw error;
    }
    await cloud.closeSpace(channel.ownAddress);
    return true;
  };
}

/** If the reply reached the server, the inviter takes this phone for a partner and must be told. */
function retreat(joining: Joining): Thunk {
  return async (dispatch, _, { cloud, invites }) => {
    try {
      const rest =
        joining.rest ??
        // Replying to an invite that is still open would use it up.
        (await invites.lookUp(joining.ticket.id).then(
          () => null,
          (error: unknown) => {
            if (!(error instanceof ServerError && error.failure === "used")) throw error;
            return dispatch(sendReply(joining));
          },
        ));
      if (rest) {
        await cloud.openSpace(rest.address);
        await dispatch(part(joinersPairing(joining, rest), false));
        await invites.confirmSaved(joining.ticket);
      }
    } catch (error) {
      if (!endsTheJoin(error)) throw error;
    }
    if (joining.reply.address) await cloud.closeSpace(joining.reply.address);
  };
}

function strikeOff(done: Errand): Thunk {
  return changeKeyring(({ copyId, errands }) => ({
    copyId,
    errands: errands.filter((errand) => errand !== done),
  }));
}
