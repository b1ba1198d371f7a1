import { Problem } from "@/domain/Problem";
import { ONLY } from "@/domain/records/model";
import { exists } from "@/domain/records/read";
import { Obstacle } from "@/domain/sharing/Obstacle";
import type { Seat } from "@/domain/sync/seat";

import { noticeRaised } from "../notices/slice";
import { askForNotifications } from "../phone/thunks";
import { replaceCounter } from "../records/replace";
import { selectIdentity, selectRoot } from "../records/selectors";
import { adoptKeys } from "../sharing/keys";
import { explained } from "../sharing/obstacles";
import { abandonKeys } from "../sharing/syncSteps";
import type { Identity } from "../storage/root";
import type { Thunk } from "../types";
import { privatePlace, readKeys, removeCounter, takePhotosAndNotes } from "./privateSpace";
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
        await dispatch(takePhotosAndNotes(await dispatch(lookInto(privatePlace(here.counterId)))));
      throw error;
    });
}

/** False, with nothing changed, if it would take the place of a counter that is already set aside. */
export function restoreIfNothingIsLost(): Thunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { identity, setAside } = selectRoot(getState());
    const seat = setAside && (await dispatch(explained(readSeat())));
    if (seat && !isSeatOf(identity, seat)) return false;
    await dispatch(restoreFromCloud());
    return true;
  };
}

function isSeatOf(here: Identity | null, { copyId, counterId, memberId }: Seat): boolean {
  return here?.copyId === copyId && here.counterId === counterId && here.memberId === memberId;
}

function adoptCloudCounter(seat: Seat): Thunk {
  return async (dispatch, getState) => {
    const { copyId, counterId, memberId } = seat;
    const folder = await dispatch(lookInto(privatePlace(counterId)));
    const keys = await dispatch(readKeys(folder));

    if (!isSeatOf(selectIdentity(getState()), seat)) {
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

/** Puts this phone's counter in the cloud, in place of the one there, whose partner is told. */
export function replaceCloudCounter(): Thunk {
  return takeSeat(({ counterId }) => async (dispatch) => {
    const keys = await dispatch(readKeys(await dispatch(lookInto(privatePlace(counterId)))));
    if (keys) await dispatch(abandonKeys(keys));
    await dispatch(removeCounter(counterId));
  });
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
