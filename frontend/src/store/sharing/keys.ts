import isEqual from "fast-deep-equal";

import { unlessDamaged, unwrap, wrap } from "@/domain/envelope";
import { EMPTY_KEYRING, isKeyring, type Keyring, type Task } from "@/domain/sharing/keyring";
import type { Log } from "@/services/Log";

import { selectIdentity } from "../records/selectors";
import { saving } from "../storage/shelf";
import { syncRequested } from "../sync/slice";
import type { Thunk } from "../types";
import { selectKeyring } from "./selectors";
import { keyringChanged } from "./slice";

const NAME = "sharing";
const KEYS_LANE = "keys";

/** The parts of the keyring to replace, and tasks to queue in the same write. */
export type KeyringChange = Partial<Keyring> & { queue?: Task[] };

/** Runs at launch, after the records are read and before anything reacts. */
export function loadSharing(): Thunk {
  return async (dispatch, _, { secrets, log }) => {
    dispatch(keyringChanged(readKeyring(await secrets.read(NAME), log)));
  };
}

/** All that a new phone needs to go on sharing, for the private space. */
export function exportKeys(): Thunk<string | null> {
  return (_, getState) => {
    const keyring = selectKeyring(getState());
    return keyring.copyId === null ? null : wrap(keyring);
  };
}

/**
 * Takes over what `exportKeys` gave on this person's last phone.
 * Null forgets every key, and tells nobody.
 */
export function adoptKeys(keys: string | null): Thunk {
  return (dispatch, _, { secrets, log, inTurn }) =>
    inTurn(KEYS_LANE, async () => {
      const keyring = readKeyring(keys, log);
      await (keys === null ? secrets.remove(NAME) : saving(secrets.write(NAME, keys)));
      dispatch(keyringChanged(keyring));
    });
}

/** Like `adoptKeys`, for a keychain that has lost its own. A join or a leave under way stands. */
export function recoverKeys(keys: string): Thunk {
  return async (dispatch, getState) => {
    if (isEqual(selectKeyring(getState()), EMPTY_KEYRING)) await dispatch(adoptKeys(keys));
  };
}

/** Nothing acts on a change until it is stored. */
export function changeKeyring(change: (keyring: Keyring) => KeyringChange): Thunk {
  return (dispatch, getState, { secrets, clock, inTurn }) =>
    inTurn(KEYS_LANE, async () => {
      const before = selectKeyring(getState());
      const { queue = [], errands = before.errands, ...parts } = change(before);
      const keyring: Keyring = {
        ...before,
        copyId: selectIdentity(getState())?.copyId ?? null,
        ...parts,
        errands: [...errands, ...queue.map((task) => ({ ...task, queuedAt: clock.now() }))],
      };
      const spent = !keyring.copyId && !keyring.joining && keyring.errands.length === 0;
      await (spent ? secrets.remove(NAME) : saving(secrets.write(NAME, wrap(keyring))));
      dispatch(keyringChanged(keyring));
      // A join that fails at the same step each time would otherwise ask for syncs without end.
      if (!before.joining || !keyring.joining) dispatch(syncRequested());
    });
}

export function readKeyring(text: string | null, log: Log): Keyring {
  const keyring = unlessDamaged(
    () => (text === null ? null : unwrap(text, isKeyring)),
    (error) => log.error("The sharing keys are damaged", error),
  );
  return keyring ?? EMPTY_KEYRING;
}
