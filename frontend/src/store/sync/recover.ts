import { membershipOf, tasksOfKind } from "@/domain/sharing/pairingState";
import { joinersPairing } from "@/domain/sharing/transition";
import { mayWrite } from "@/domain/sync/activeDevice";

import { endSharing, freezeAllOwed } from "./pairing/leave";
import { privateStorageId } from "./PrivateSpace";
import { memoize } from "../memoize";
import { changeRoot } from "../records/root";
import { selectDeviceRole, selectRoot } from "../records/selectors";
import { applyPairingEvent, changeKeyring } from "../sharing/keyring";
import { selectKeyring, selectLeaveTasks, selectPairingState } from "../sharing/selectors";
import { sharedStorageId } from "../sharing/sharedFolders";
import { removeStoragesExcept } from "../storage/CounterStorage";
import { copiesIn, EMPTY_ROOT, readRoot, type Root } from "../storage/root";
import type { Extra, Thunk } from "../types";

// The keyring lies in the keychain and the root beside the data, so a command that changes both makes
// two writes. These thunks finish what was cut short between them. They need the "sync" lock.

export function finishInterruptedCommand(): Thunk {
  return async (dispatch, getState, { clock }) => {
    const [root, keyring] = [selectRoot(getState()), selectKeyring(getState())];
    const copyIds = copiesIn(root).map(({ copyId }) => copyId);
    const erased = tasksOfKind(keyring, "erase").flatMap((task) => task.copyIds);
    if (copyIds.some((id) => erased.includes(id))) {
      await dispatch(erasePhone());
      return dispatch(tidyStorage());
    }

    const { pairing } = keyring;
    if (!("copyId" in pairing)) return;
    const dropKeys = changeKeyring(() => ({ pairing: { stage: "none" } }));
    // The pairing moved with the counter, so it doesn't come back to life under another account.
    if (
      root.devices[pairing.account]?.role === "replaced" &&
      mayWrite(selectDeviceRole(getState()))
    )
      return dispatch(dropKeys);

    const isInUse = pairing.copyId === root.identity?.copyId;
    if (pairing.stage === "joining") {
      if (isInUse) await dispatch(applyPairingEvent({ type: "join_finished", at: clock.now() }));
    } else if (!isInUse) {
      const isDraft = pairing.stage === "inviting" && pairing.expiresAt === null;
      if (isDraft || copyIds.includes(pairing.copyId)) await dispatch(endSharing("self"));
      // A keychain can outlive an uninstall. The cloud still has these keys, beside their counter.
      else await dispatch(dropKeys);
    }
  };
}

/** Keeps only what the queued tasks need: what a partner is owed, and the phone's right to clear its cloud. */
export function erasePhone(): Thunk {
  return async (dispatch, getState, { documents, notifications }) => {
    await Promise.all([
      documents.clearCopies(),
      notifications.dismissAll(),
      dispatch(freezeAllOwed()),
    ]);
    const accounts = tasksOfKind(selectKeyring(getState()), "erase").map(({ account }) => account);
    await dispatch(
      changeRoot(({ account, devices, format1 }) => ({
        ...EMPTY_ROOT,
        account,
        devices: Object.fromEntries(
          Object.entries(devices).filter(([each]) => accounts.includes(each)),
        ),
        format1: accounts.length > 0 ? format1 : null,
      })),
    );
  };
}

const lastTidied = memoize((_: Extra) => ({ kept: null as string | null }));

/** Removes all storage that neither the root nor the keyring names, unless that is as it was last time. */
export function tidyStorage({ always = false } = {}): Thunk {
  return async (_, getState, extra) => {
    const state = getState();
    const pairing = selectPairingState(state);
    const joined =
      pairing.stage === "joining" && pairing.rest ? joinersPairing(pairing, pairing.rest) : null;
    const memberships = [
      membershipOf(pairing),
      joined,
      ...selectLeaveTasks(state).map(({ membership }) => membership),
    ];
    const namedBy = (root: Root): string[] => [
      ...copiesIn(root).map(({ storageId }) => storageId),
      ...Object.values(root.devices).filter(mayWrite).map(privateStorageId),
      ...root.unclaimed,
    ];
    const kept = [
      ...namedBy(selectRoot(state)),
      ...memberships.flatMap((membership) =>
        membership ? sharedStorageId(membership.channel) : [],
      ),
      ...(joined ? [joined.copyId] : []),
    ];
    if (!always && lastTidied(extra).kept === kept.join()) return;

    // A write of the root that reported failure may still have landed.
    await removeStoragesExcept(extra, new Set([...kept, ...namedBy(await readRoot(extra))]));
    lastTidied(extra).kept = kept.join();
  };
}
