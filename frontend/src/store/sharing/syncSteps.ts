import {
  EMPTY_KEYRING,
  type Keyring,
  type Task,
  tasksToEnd,
  tasksToGiveUp,
} from "@/domain/sharing/keyring";

import type { CloudFolder } from "../sync/CloudFolder";
import type { Thunk } from "../types";
import { cloudAccount } from "./account";
import { whoSaidFarewell } from "./farewell";
import { changeKeyring, readKeyring } from "./keys";
import { selectChannel, selectKeyring, selectPartner } from "./selectors";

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
  return changeKeyring((keyring) => ({
    ...EMPTY_KEYRING,
    errands: keyring.errands.map(hurried),
    queue: tasksToAbandon(keyring),
  }));
}

/** Takes on what is owed under the keys of a copy that is about to be deleted from the cloud. */
export function abandonKeys(keys: string): Thunk {
  return async (dispatch, getState, { log }) => {
    const keyring = readKeyring(keys, log);
    const ownSpace = selectChannel(getState())?.sharedId;
    // The copy is the partner's own, if this phone has signed in to their account.
    if (ownSpace && ownSpace === keyring.bond?.channel.sharedId) return;
    const queue = [...keyring.errands.map(hurried), ...tasksToAbandon(keyring)];
    if (queue.length > 0) await dispatch(changeKeyring(() => ({ queue })));
  };
}

function tasksToAbandon({ bond, joining }: Keyring): Task[] {
  return [...tasksToEnd(bond), ...tasksToGiveUp(joining)].map(hurried);
}

function hurried<Owed extends Task>(task: Owed): Owed {
  return task.kind === "farewell" ? { ...task, awaitsAnswer: false } : task;
}
