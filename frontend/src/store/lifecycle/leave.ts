import { type PendingTask, type Task, TASK_LIFETIME_MS } from "@/domain/sharing/pairingState";
import { transition } from "@/domain/sharing/transition";
import { mayWrite } from "@/domain/sync/activeDevice";
import { msg } from "@/locales";

import { requireActiveDevice } from "./guards";
import { selectPairThreads } from "../notes/selectors";
import { showNotice } from "../notices/thunks";
import { selectIsOnline } from "../phone/slice";
import { selectRoot } from "../records/selectors";
import { editPreferences, nextStamp } from "../records/thunks";
import { changeKeyring } from "../sharing/keyring";
import { selectPairing } from "../sharing/selectors";
import { copiesIn, type Root } from "../storage/root";
import { endSharing } from "../sync/pairing/leave";
import { erasePhone } from "../sync/recover";
import { selectOwnsCloudCopy, syncEnded } from "../sync/slice";
import { syncNow, withSyncPaused } from "../sync/syncNow";
import type { Thunk } from "../types";

/** What becomes of this phone's copy once sharing ends. */
export type Keeping = "keep" | "keep_quietly" | "erase";

/** Ends sharing, or an open invite. Offline it ends here at once, and the partner is told later. */
export function leaveSharing(): Thunk {
  return async (dispatch, getState) => {
    // After the leave only the partner's additions still arrive, and no longer their edits.
    if (selectPairing(getState()) && selectIsOnline(getState())) await dispatch(syncNow());
    dispatch(requireActiveDevice());
    await dispatch(withSyncPaused(endSharing("self")));
  };
}

/** Leaves, unless the partner already has, and then does as this person chose. */
export function partWays(keeping: Keeping): Thunk {
  return async (dispatch) => {
    if (keeping === "erase") return dispatch(deleteAllData());
    await dispatch(leaveSharing());
    if (keeping === "keep_quietly") await dispatch(editPreferences({ quiet: true }));
    dispatch(showNotice("info", msg("Sharing has ended. Your copy stays with you.")));
  };
}

/** Clears the phone now, and the cloud as soon as it can. A phone that was replaced clears only itself. */
export function deleteAllData(): Thunk {
  return withSyncPaused(async (dispatch, getState, { clock }) => {
    const state = getState();
    const ending = {
      type: "ended",
      at: dispatch(nextStamp()),
      since: selectPairThreads(state)?.outgoing.since,
    } as const;
    const root = selectRoot(state);
    const isThisPhones = ({ account }: Task): boolean =>
      root.devices[account ?? root.account ?? ""]?.role !== "replaced";
    const latest = clock.now() + TASK_LIFETIME_MS;
    const capDelay = (task: PendingTask): PendingTask =>
      task.kind === "close" && task.notBefore
        ? { ...task, notBefore: Math.min(task.notBefore, latest) }
        : task;

    await dispatch(
      changeKeyring(({ pairing, tasks }) => ({
        pairing: { stage: "none" },
        tasks: tasks.filter(isThisPhones).map(capDelay),
        queue: selectOwnsCloudCopy(state)
          ? [...transition(pairing, ending).tasks, ...eraseTasks(root)].filter(isThisPhones)
          : [],
      })),
    );
    await dispatch(erasePhone());
    dispatch(syncEnded({ outcome: { status: "unknown" } }));
  });
}

/** One for each cloud account that this phone has kept a copy in. */
function eraseTasks(root: Root): Task[] {
  const accounts = Object.entries(root.devices).flatMap(([account, device]) =>
    mayWrite(device) && (device.role === "active" || device.reason !== "first") ? account : [],
  );
  const copyIds = copiesIn(root).map(({ copyId }) => copyId);
  return [...accounts, ...(root.format1 ? [root.format1.account] : [])].map((account) => ({
    kind: "erase",
    account,
    copyIds,
    isAllowed: false,
  }));
}
