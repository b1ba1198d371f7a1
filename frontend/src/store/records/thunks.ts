import { type Changes, stampChanges } from "@/domain/records/changes";
import { entriesOf, type Ledger, ledgerOf } from "@/domain/records/ledger";
import { merge } from "@/domain/records/merge";
import {
  type Counter,
  type Fields,
  ONLY,
  type Preferences,
  type WidgetConfig,
} from "@/domain/records/model";
import { type Stamp, stampAfter } from "@/domain/records/stamp";

import { openShelf, type Shelf } from "../storage/shelf";
import { writeEntries } from "../storage/storedRecords";
import type { Thunk } from "../types";
import {
  selectCounter,
  selectDeviceId,
  selectLedger,
  selectMemberId,
  selectShelfId,
} from "./selectors";
import { recordsSaved, stampSeen } from "./slice";

export const RECORDS_LANE = "records";

export function currentShelf(): Thunk<Shelf> {
  return (_, getState, services) => {
    const shelfId = selectShelfId(getState());
    if (!shelfId) throw new Error("There is no counter on this phone");
    return openShelf(services, shelfId);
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
  return (dispatch) =>
    dispatch(mergeIn((ledger) => stampChanges(ledger, changes, dispatch(nextStamp()))));
}

/** Stores records that already carry their stamps. */
export function mergeRecords(records: Ledger): Thunk {
  return mergeIn(() => records);
}

function mergeIn(recordsFor: (ledger: Ledger) => Ledger): Thunk {
  return async (dispatch, getState, { inTurn }) => {
    const shelf = dispatch(currentShelf());
    await inTurn(RECORDS_LANE, async () => {
      if (shelf.id !== selectShelfId(getState())) throw new Error("The counter was replaced");
      const before = selectLedger(getState());
      const ledger = merge(before, recordsFor(before));
      if (ledger === before) return;
      const changed = entriesOf(ledger).filter(([table, id, row]) => row !== before[table]?.[id]);
      await writeEntries(shelf, changed);
      dispatch(recordsSaved({ ledger, changed: ledgerOf(changed) }));
    });
  };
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
