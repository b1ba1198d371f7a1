import { Problem } from "@/domain/Problem";
import { ONLY } from "@/domain/records/model";
import { exists } from "@/domain/records/read";
import { Obstacle } from "@/domain/sharing/Obstacle";
import type { Seat } from "@/domain/sync/seat";

import { noticeRaised } from "../notices/slice";
import { askForNotifications } from "../phone/thunks";
import { replaceCounter } from "../records/replace";
import { selectIdentity } from "../records/selectors";
import { adoptKeys } from "../sharing/keys";
import { explained } from "../sharing/obstacles";
import type { Thunk } from "../types";
import { downloadPhotos } from "./photos";
import { privatePlace, readKeys, removeCounter } from "./privateSpace";
import { EVERYTHING, readRecords } from "./records";
import { forgetLostSeat, readSeat, writeSeat } from "./seat";
import { SYNC_LANE, syncNow } from "./syncNow";
import { lookInto } from "./visit";

const UNREADABLE =
  "The counter in your cloud can't be read. Open SinceWe on your other phone, or import a backup.";
const PARTLY_READ =
  "Part of your cloud's copy couldn't be read. A backup from your other phone can bring it back.";

/**
 * Moves this person's seat here. A phone that already has the cloud's counter merges with it; any
 * other counter is set aside.
 */
export function restoreFromCloud(): Thunk {
  return (dispatch, getState) =>
    dispatch(takeSeat(adoptCloudCounter)).catch(async (error: unknown) => {
      // A full cloud has no room for the seat, and so no sync follows, but it can still be read.
      const here = selectIdentity(getState());
      if (here && error instanceof Obstacle && error.reason === "cloud_full")
        await dispatch(downloadPhotos(await dispatch(lookInto(privatePlace(here.counterId)))));
      throw error;
    });
}

function adoptCloudCounter({ copyId, counterId, memberId }: Seat): Thunk {
  return async (dispatch, getState) => {
    const folder = await dispatch(lookInto(privatePlace(counterId)));
    const keys = await dispatch(readKeys(folder));

    const here = selectIdentity(getState());
    if (here?.copyId !== copyId || here.counterId !== counterId || here.memberId !== memberId) {
      const ledger = await readRecords(folder, EVERYTHING);
      if (!exists(ledger.counter?.[ONLY])) throw new Problem(UNREADABLE);
      const ids = { copyId, counterId, memberId };
      await dispatch(replaceCounter({ ids, fill: async () => ledger, setOldAside: true }));
      await dispatch(forgetLostSeat());
    }
    if (keys) await dispatch(adoptKeys(keys));
    if (folder.skippedSomething) dispatch(noticeRaised({ tone: "error", text: PARTLY_READ }));
  };
}

/** A restored phone skips onboarding, which is where reminders are asked for. */
export function restoreOnNewPhone(): Thunk {
  return async (dispatch) => {
    await dispatch(restoreFromCloud());
    await dispatch(askForNotifications());
  };
}

/** Puts this phone's counter in the cloud, in place of the one there. */
export function replaceCloudCounter(): Thunk {
  return takeSeat((seat) => removeCounter(seat.counterId));
}

function takeSeat(prepare: (seat: Seat) => Thunk): Thunk {
  return explained(async (dispatch, _, { inTurn }) => {
    await inTurn(SYNC_LANE, async () => {
      const seat = await dispatch(readSeat());
      if (seat) await dispatch(prepare(seat));
      await dispatch(writeSeat(seat));
      await dispatch(forgetLostSeat());
    });
    await dispatch(syncNow());
  });
}
