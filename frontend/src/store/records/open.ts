import { noticeRaised } from "../notices/slice";
import { readRoot, type Root } from "../storage/root";
import { openShelf } from "../storage/shelf";
import { readLedger } from "../storage/storedRecords";
import type { Thunk } from "../types";
import { shelfOpened } from "./slice";

export function openStoredCounter(): Thunk {
  return async (dispatch, _, { keyValues }) => dispatch(openRoot(await readRoot(keyValues)));
}

export function openRoot(root: Root): Thunk {
  return async (dispatch, _, services) => {
    const { ledger, damagedKeys } = root.identity
      ? await readLedger(openShelf(services, root.identity.shelfId))
      : { ledger: {}, damagedKeys: [] };
    const damaged = damagedKeys.length > 0;
    dispatch(shelfOpened({ root, ledger, damaged }));
    if (!damaged) return;

    services.log.error("Stored records are damaged", damagedKeys);
    const text =
      "Part of your saved data couldn't be read. The rest is safe, and your cloud or a backup can bring it back.";
    dispatch(noticeRaised({ tone: "error", text }));
  };
}
