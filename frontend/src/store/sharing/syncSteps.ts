import { EMPTY_KEYRING, type Task, tasksToEnd, tasksToGiveUp } from "@/domain/sharing/keyring";

import type { CloudFolder } from "../sync/CloudFolder";
import type { Thunk } from "../types";
import { cloudAccount } from "./account";
import { whoSaidFarewell } from "./farewell";
import { changeKeyring } from "./keys";
import { selectKeyring, selectPartner } from "./selectors";

/** Runs in each sync once everything in the shared space has been downloaded. */
export function noticeDeparture(shared: CloudFolder): Thunk {
  return async (dispatch, getState) => {
    const leaver = selectPartner(getState()) && (await whoSaidFarewell(shared));
    if (leaver) await dispatch(endSharing(leaver));
  };
}

/** The cloud answered that the shared space no longer exists. */
export function handleSpaceGone(): Thunk {
  return async (dispatch, getState) => {
    // Another account can't see the space, but it is still there.
    const account = await dispatch(cloudAccount());
    if (account === selectKeyring(getState()).bond?.account) await dispatch(endSharing("partner"));
  };
}

export function endSharing(leaver: "self" | "partner"): Thunk {
  return (dispatch, getState) => {
    const partner = leaver === "partner" ? selectPartner(getState()) : null;
    const parting = partner && { nickname: partner.nickname };
    return dispatch(
      changeKeyring(({ bond }) => ({ bond: null, parting, queue: tasksToEnd(bond) })),
    );
  };
}

/** For "Delete all data": ends sharing here at once, and queues the cloud's part. */
export function abandonSharing(): Thunk {
  const hurried = <Owed extends Task>(task: Owed): Owed =>
    task.kind === "farewell" ? { ...task, awaitsAnswer: false } : task;
  return changeKeyring(({ bond, joining, errands }) => ({
    ...EMPTY_KEYRING,
    errands: errands.map(hurried),
    queue: [...tasksToEnd(bond), ...tasksToGiveUp(joining)].map(hurried),
  }));
}
