import { DamagedData } from "@/domain/envelope";
import { type Invite, serverTask, tasksToEnd } from "@/domain/sharing/keyring";
import { invitersPairing } from "@/domain/sharing/pairing";
import type { InviteProgress } from "@/services/InviteApi";
import { ServerError } from "@/services/ServerError";

import { noticeRaised } from "../notices/slice";
import { reportFailure } from "../notices/thunks";
import { selectCounter } from "../records/selectors";
import type { Thunk } from "../types";
import { changeKeyring } from "./keys";
import { openPart } from "./sealedParts";
import { selectInvite } from "./selectors";

/** Asks what became of this phone's invite, and pairs up if it was accepted. */
export function collectReply(): Thunk {
  return async (dispatch, getState, { invites }) => {
    const invite = selectInvite(getState());
    if (!invite) return;
    // The app was closed while making this one, so nobody has seen its code.
    if (invite.expiresAt === null) return dispatch(dropInvite());

    const progress = await invites.progress(invite.ticket).catch(forgottenAsExpired);
    await dispatch(follow(invite, progress));
    if (progress.status === "expired") {
      dispatch(noticeRaised({ tone: "info", text: "Your invite expired before anyone used it." }));
    }
  };
}

/** Ends this phone's invite, if it has one, or pairs up if the partner got there first. */
export function closeInvite(): Thunk {
  return async (dispatch, getState, { invites }) => {
    const invite = selectInvite(getState());
    if (!invite) return;
    await dispatch(follow(invite, await invites.cancel(invite.ticket).catch(forgottenAsExpired)));
  };
}

/** Forgets the invite here at once, and leaves the server's and the cloud's part for later. */
export function dropInvite(): Thunk {
  return changeKeyring(({ bond }) =>
    bond?.stage === "inviting" ? { bond: null, queue: tasksToEnd(bond) } : {},
  );
}

function follow(invite: Invite, progress: InviteProgress): Thunk {
  return async (dispatch) => {
    if (progress.status === "expired") await dispatch(dropInvite());
    if (progress.status !== "accepted") return;
    try {
      await dispatch(pairWith(invite, progress.reply ?? ""));
    } catch (error) {
      if (!(error instanceof DamagedData)) throw error;
      await dispatch(dropInvite());
      dispatch(reportFailure(error, "The answer to your invite couldn't be read. Send a new one."));
    }
  };
}

function pairWith(invite: Invite, sealedReply: string): Thunk {
  return async (dispatch, getState, { cipher }) => {
    const reply = await openPart(cipher, invite.ticket, "reply", sealedReply);
    const pairing = invitersPairing(invite, reply, selectCounter(getState())?.startDate ?? "");
    const queue = [serverTask("confirm", invite.ticket)];
    // Deleting all data doesn't wait for a sync, and may have ended the invite meanwhile.
    await dispatch(changeKeyring(({ bond }) => (bond === invite ? { bond: pairing, queue } : {})));
    dispatch(noticeRaised({ tone: "success", text: `${reply.nickname} joined your counter.` }));
  };
}

function forgottenAsExpired(error: unknown): InviteProgress {
  if (error instanceof ServerError && error.failure === "unknown") return { status: "expired" };
  throw error;
}
