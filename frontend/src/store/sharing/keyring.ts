import isEqual from "fast-deep-equal";

import { unlessDamaged, unwrap, wrap } from "@/domain/envelope";
import {
  EMPTY_KEYRING,
  KEYRING,
  type Keyring,
  type PendingTask,
  type Task,
} from "@/domain/sharing/pairingState";
import { type PairingEvent, transition } from "@/domain/sharing/transition";

import { selectKeyring } from "./selectors";
import { keyringChanged } from "./slice";
import { syncRequested } from "../events";
import { selectIdentity } from "../records/selectors";
import { stampSeen } from "../records/slice";
import { saving } from "../storage/CounterStorage";
import type { Thunk } from "../types";

/** Its name in the keychain. */
export const KEYRING_ITEM = "sharing";

/** The parts of the keyring to replace, and tasks to queue in the same write. */
type KeyringChange = Partial<Keyring> & { queue?: Task[] };

export function loadKeyring(): Thunk {
  return async (dispatch, _, { secrets, log }) => {
    const text = await secrets.read(KEYRING_ITEM);
    const keyring = await unlessDamaged(
      () => (text === null ? null : unwrap(text, KEYRING)),
      (error) => log.error("The sharing keys are damaged", error),
    );
    dispatch(showKeyring(keyring ?? EMPTY_KEYRING));
  };
}

/** The one way that a pairing moves on. The new state and its tasks are stored in a single write. */
export function applyPairingEvent(event: PairingEvent): Thunk {
  return changeKeyring(({ pairing }) => {
    const { state, tasks } = transition(pairing, event);
    return { pairing: state, queue: tasks };
  });
}

/** Nothing acts on a change until it is stored. */
export function changeKeyring(change: (keyring: Keyring) => KeyringChange): Thunk {
  return (dispatch, getState, { secrets, clock, runExclusive }) =>
    runExclusive("storage", async () => {
      const before = selectKeyring(getState());
      const { pairing = before.pairing, tasks = before.tasks, queue = [] } = change(before);
      const queued = queue.map((task): PendingTask => ({ ...task, queuedAt: clock.now() }));
      const keyring = { pairing, tasks: [...tasks, ...queued] };
      if (isEqual(keyring, before)) return;

      const isBlank =
        pairing.stage === "none" ||
        (pairing.stage === "single" && !selectIdentity(getState()) && before.tasks.length > 0);
      if (isBlank && keyring.tasks.length === 0) await secrets.remove(KEYRING_ITEM);
      else await saving(secrets.write(KEYRING_ITEM, wrap(keyring, KEYRING)));
      dispatch(showKeyring(keyring));
      dispatch(syncRequested());
    });
}

function showKeyring(keyring: Keyring): Thunk<void> {
  return (dispatch) => {
    // So that each new note is stamped as one of this pairing's, whatever the partner's clock said.
    if ("since" in keyring.pairing) dispatch(stampSeen(keyring.pairing.since));
    dispatch(keyringChanged(keyring));
  };
}
