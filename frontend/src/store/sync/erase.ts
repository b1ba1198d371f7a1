import { wrap } from "@/domain/envelope";

import { eraseCounters } from "../records/replace";
import { selectDeviceId, selectIdentity } from "../records/selectors";
import { adoptKeys } from "../sharing/keys";
import { abandonSharing } from "../sharing/syncSteps";
import { saving } from "../storage/shelf";
import type { Thunk } from "../types";
import { removeCounter, removePrivateItems } from "./privateSpace";
import { readSeat, SEAT_ITEM } from "./seat";
import { selectHasSeat, syncEnded, syncRequested } from "./slice";

/** A key `erase/COPY/COUNTER` stands for a copy that is still to be cleared from the cloud. */
const QUEUE = "erase/";

/** Clears the phone now, and the cloud as soon as it can. Without the seat it clears only the phone. */
export function deleteAllData(): Thunk {
  return async (dispatch, getState, { keyValues }) => {
    const identity = selectIdentity(getState());
    if (identity && selectHasSeat(getState())) {
      await saving(
        keyValues.write([[`${QUEUE}${identity.copyId}/${identity.counterId}`, wrap(true)]]),
      );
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
  return async (dispatch, getState, { keyValues, cloud }) => {
    for (const key of (await keyValues.keys()).filter((name) => name.startsWith(QUEUE))) {
      const [, copyId, counterId = ""] = key.split("/");
      const seat = await dispatch(readSeat());
      if (!seat) {
        await dispatch(removeCounter(counterId));
      } else if (seat.copyId === copyId && seat.deviceId === selectDeviceId(getState())) {
        await dispatch(removePrivateItems((name) => name !== SEAT_ITEM));
        await cloud.remove("private", SEAT_ITEM);
      } else if (seat.copyId === copyId) {
        // The seat had moved without this phone knowing, so its queued leave must not go out.
        await dispatch(adoptKeys(null));
      }
      await keyValues.remove([key]);
    }
  };
}
