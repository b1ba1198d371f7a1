import isEqual from "fast-deep-equal";

import type { DeviceRole } from "@/domain/sync/activeDevice";
import { msg } from "@/locales";

import { selectRoot, selectStorageId } from "./selectors";
import { rootOpened } from "./slice";
import { showNotice } from "../notices/thunks";
import { storageOf } from "../storage/CounterStorage";
import { type Root, writeRoot } from "../storage/root";
import { storedRecords } from "../storage/storedRecords";
import type { Thunk } from "../types";

const DAMAGE = msg(
  "Part of your saved data couldn't be read. The rest is safe, and your cloud or a backup can bring it back.",
);

export function openRoot(root: Root): Thunk {
  return async (dispatch, getState, extra) => {
    const storageId = root.identity?.storageId;
    const stored = storageId ? await storedRecords(storageOf(extra, storageId)) : null;
    const isAnother = storageId !== selectStorageId(getState());
    dispatch(rootOpened({ root, ledger: stored?.ledger ?? {} }));
    if (stored?.damaged && isAnother) dispatch(showNotice("error", DAMAGE));
  };
}

export function changeRoot(change: (root: Root) => Partial<Root>): Thunk {
  return (dispatch, getState, { keyValues, runExclusive }) =>
    runExclusive("storage", async () => {
      const before = selectRoot(getState());
      const root = { ...before, ...change(before) };
      if (isEqual(root, before)) return;
      await writeRoot(keyValues, root);
      await dispatch(openRoot(root));
    });
}

export function setDeviceRole(account: string, role: DeviceRole | undefined): Thunk {
  return changeRoot(({ devices }) => ({ devices: { ...devices, [account]: role } }));
}
