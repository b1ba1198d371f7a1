import { type Changes, stampChanges } from "@/domain/records/changes";
import {
  entriesOf,
  type Entry,
  latestStampIn,
  type Ledger,
  ledgerOf,
  withEntries,
} from "@/domain/records/ledger";
import { merge } from "@/domain/records/merge";
import {
  type Counter,
  type Fields,
  ONLY,
  type Preferences,
  type WidgetConfig,
} from "@/domain/records/model";
import { deletedPhotosIn, filesOfPhoto } from "@/domain/records/photoFile";
import { type Stamp, stampAfter } from "@/domain/records/stamp";
import { markUnusable } from "@/domain/records/validate";

import { recordsEdited, syncRequested } from "../events";
import { type CounterStorage, storageOf } from "../storage/CounterStorage";
import { storedRecords, writeEntries } from "../storage/storedRecords";
import type { Thunk } from "../types";
import { selectCounter, selectDeviceId, selectMemberId, selectStorageId } from "./selectors";
import { recordsSaved, stampSeen } from "./slice";

export function currentStorage(): Thunk<CounterStorage> {
  return (_, getState, extra) => {
    const storageId = selectStorageId(getState());
    if (!storageId) throw new Error("There is no counter on this phone");
    return storageOf(extra, storageId);
  };
}

export function nextStamp(): Thunk<Stamp> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const stamp = stampAfter(state.records.latestStamp, clock.now(), selectDeviceId(state));
    dispatch(stampSeen(stamp));
    return stamp;
  };
}

/** Stamps and stores a user's edit. The screen shows it only once it is safely stored. */
export function saveChanges(changes: Changes): Thunk {
  return async (dispatch) => {
    const stamped = (ledger: Ledger): Ledger =>
      stampChanges(ledger, changes, dispatch(nextStamp()));
    const changed = await dispatch(mergeRecords(dispatch(currentStorage()), stamped));
    if (changed.length === 0) return;
    dispatch(recordsEdited(changed));
    dispatch(syncRequested());
  };
}

/** Merges stamped records into any copy of a counter. Gives those that changed. */
export function mergeRecords(
  storage: CounterStorage,
  recordsFor: (ledger: Ledger) => Ledger,
  { areFromOutside = false } = {},
): Thunk<Promise<Entry[]>> {
  return (dispatch, getState, { runExclusive }) =>
    runExclusive("storage", async () => {
      const stored = await storedRecords(storage);
      const before = stored.ledger;
      const arriving = recordsFor(before);
      const merged = merge(before, arriving);
      const changed = entriesOf(arriving).flatMap(([table, id]): Entry[] => {
        const [old, row] = [before[table]?.[id], merged[table]?.[id]];
        if (!row || row === old) return [];
        return [[table, id, areFromOutside || old?.unusable ? markUnusable(table, row) : row]];
      });
      if (changed.length === 0) return [];

      await writeEntries(storage, changed);
      stored.ledger = withEntries(before, changed);
      dispatch(stampSeen(latestStampIn(ledgerOf(changed))));
      if (storage.id === selectStorageId(getState())) dispatch(recordsSaved(stored.ledger));
      for (const file of deletedPhotosIn(ledgerOf(changed)).flatMap(filesOfPhoto))
        await storage.files.remove(file);
      return changed;
    });
}

export function editCounter(fields: Partial<Counter>): Thunk {
  return (dispatch, getState) => {
    const state = getState();
    const moved = fields.startDate && fields.startDate !== selectCounter(state)?.startDate;
    const signed = moved ? { ...fields, startDateSetBy: selectMemberId(state) } : fields;
    return dispatch(saveChanges({ counter: { [ONLY]: signed } }));
  };
}

export function editWidgetConfig(fields: Partial<WidgetConfig>): Thunk {
  return saveChanges({ widget: { [ONLY]: fields } });
}

export function editPreferences(fields: Partial<Preferences>): Thunk {
  return saveChanges({ preferences: { [ONLY]: fields } });
}

export function editSelf(fields: Partial<Fields<"members">>): Thunk {
  return (dispatch, getState) =>
    dispatch(saveChanges({ members: { [selectMemberId(getState())]: fields } }));
}
