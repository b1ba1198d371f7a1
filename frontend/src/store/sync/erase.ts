import { wrap } from "@/domain/envelope";
import { PATIENCE_MS } from "@/domain/sync/backoff";

import { eraseCounters } from "../records/replace";
import { selectDeviceId, selectIdentity } from "../records/selectors";
import { adoptKeys, exportKeys } from "../sharing/keys";
import { abandonSharing } from "../sharing/syncSteps";
import { saving } from "../storage/shelf";
import type { Thunk } from "../types";
import { removeCounter, removePrivateItems } from "./privateSpace";
import { readSeat, SEAT_ITEM } from "./seat";
import { selectOwnsCloudCopy, syncEnded, syncRequested } from "./slice";

/** A key `erase/COPY/COUNTER/TIME` stands for a copy that is still to be cleared from the cloud. */
const QUEUE = "erase/";

/** Clears the phone now, and the cloud as soon as it can. Without the seat it clears only the phone. */
export function deleteAllData(): Thunk {
  return async (dispatch, getState, { clock, documents, keyValues, notifications }) => {
    await Promise.all([documents.clearCopies(), notifications.dismissAll()]);
    const identity = selectIdentity(getState());
    if (identity && selectOwnsCloudCopy(getState())) {
      const key = `${QUEUE}${identity.copyId}/${identity.counterId}/${clock.now()}`;
      await saving(keyValues.write([[key, wrap(true)]]));
      await dispatch(abandonSharing());
    } else {
      await dispatch(adoptKeys(null));
    }
    await dispatch(eraseCounters());
    dispatch(syncEnded({ outcome: { status: "unknown" }, skipped: 0 }));
    dispatch(syncRequested());
  };
}

export function finishErasing(): Thunk {
  return async (dispatch, _, { clock, keyValues }) => {
    for (const key of (await keyValues.keys()).filter((name) => name.startsWith(QUEUE))) {
      const [, copyId = "", counterId = "", queuedAt] = key.split("/");
      const found = await dispatch(eraseCopy(copyId, counterId));
      // A copy that isn't here may be in an account that the phone will return to.
      if (found || clock.now() >= Number(queuedAt) + PATIENCE_MS) await keyValues.remove([key]);
    }
  };
}

/** False if this cloud account's seat names no such copy. */
function eraseCopy(copyId: string, counterId: string): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { cloud }) => {
    const seat = await dispatch(readSeat());
    const state = getState();
    // A first sync that was cut short leaves items, and no seat.
    if (!seat && counterId !== selectIdentity(state)?.counterId)
      await dispatch(removeCounter(counterId));
    if (seat?.copyId !== copyId) return false;

    if (seat.deviceId === selectDeviceId(state)) {
      await dispatch(removePrivateItems((name) => name !== SEAT_ITEM));
      await cloud.remove("private", SEAT_ITEM);
    } else if (!dispatch(exportKeys())) {
      // The seat had moved without this phone knowing, so its queued leave must not go out.
      await dispatch(adoptKeys(null));
    }
    return true;
  };
}
