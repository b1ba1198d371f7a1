import { millisecondsInDay } from "date-fns/constants";

import { NewerFormat } from "@/domain/envelope";
import { ZERO_STAMP } from "@/domain/records/stamp";
import {
  type LeaveTask,
  type PendingTask,
  type Task,
  threadOf,
} from "@/domain/sharing/pairingState";
import type { LeaveNotice } from "@/domain/sync/sharedHeader";

import { freezeOwed } from "./owed";
import { replicaOf } from "../../counters/CounterReplica";
import { takeFormat1Items } from "../../migrations/sharedSpace";
import { selectPairThreads } from "../../notes/selectors";
import { selectRoot } from "../../records/selectors";
import { nextStamp } from "../../records/thunks";
import type { Source } from "../../replication/Replica";
import type { Round } from "../../replication/Round";
import { applyPairingEvent } from "../../sharing/keyring";
import { selectLeaveTasks, selectMembership, selectPartner } from "../../sharing/selectors";
import { copiesIn } from "../../storage/root";
import type { Thunk } from "../../types";
import { eachDespiteFailure, isCloudFailure } from "../eachDespiteFailure";
import { SharedSpace } from "../SharedSpace";

/** How long a leave waits for a partner who looks in much later. */
const NOTICE_LIFETIME_MS = 365 * millisecondsInDay;
const NOTHING: Source = { chunks: async () => [], readImage: async () => null };

/** Ends a pairing, an invite or a join on this phone at once. The cloud's and the server's part is queued. */
export function endSharing(leaver: "self" | "partner"): Thunk {
  return async (dispatch, getState) => {
    const ending = {
      at: dispatch(nextStamp()),
      since: selectPairThreads(getState())?.outgoing.since,
    };
    const nickname = selectPartner(getState())?.nickname ?? "";
    await dispatch(
      applyPairingEvent({
        ...ending,
        nickname,
        type: leaver === "self" ? "ended" : "partner_left",
      }),
    );
    await dispatch(freezeAllOwed());
  };
}

/** A full disk must stop neither a leave nor a delete. Each turn of a leave tries again. */
export function freezeAllOwed(): Thunk {
  return async (dispatch, getState, { log }) => {
    for (const task of selectLeaveTasks(getState())) {
      await dispatch(freezeOwed(task)).catch((error) =>
        log.error("Saving what a former partner is owed failed", error),
      );
    }
  };
}

/** One turn of a leave. Gives the tasks that follow it, or null while it waits for the former partner. */
export function advanceLeave(
  round: Round,
  task: LeaveTask & PendingTask,
  isOverdue: boolean,
): Thunk<Promise<Task[] | null>> {
  return async (dispatch, getState, { clock, log }) => {
    const { membership, leftAt } = task;
    const { account, channel, copyId, hasFormat1 = false } = membership;
    const close: Task = { kind: "close", account, address: channel.ownAddress };
    const copy = copiesIn(selectRoot(getState())).find((each) => each.copyId === copyId);
    const thread = threadOf(membership);
    const replica =
      copy && (leftAt !== ZERO_STAMP || hasFormat1)
        ? dispatch(
            replicaOf(copy.storageId, { incoming: thread, outgoing: thread, hasEnded: true }),
          )
        : null;
    // Nothing of a former partner's may enter a counter that is shared again.
    const stillReceives = replica !== null && selectMembership(getState())?.copyId !== copyId;
    const space = await dispatch(
      SharedSpace.open(round, membership, { replica, thread: { ...thread, until: leftAt } }),
    );

    let [areImagesOffered, isSettled] = [false, false];
    function notice(partnerHasAll: boolean): LeaveNotice {
      // A restored copy must still find the notice, and the former partner's last notes.
      if (!isOverdue && round.mayBeRestored?.(copyId))
        return { stillReceives: true, isSettled: false };
      const { left, wants = [] } = space.partnersHeader ?? {};
      const isImageOwed = !areImagesOffered || wants.some((id) => id in space.state.now.images);
      isSettled = isOverdue || (!isImageOwed && (partnerHasAll || left?.stillReceives === false));
      return { stillReceives: stillReceives && !isOverdue, isSettled };
    }

    try {
      await space.pullPartner(stillReceives);
      const hasLeftInFormat1 =
        hasFormat1 &&
        (await dispatch(takeFormat1Items(round, membership, stillReceives ? replica : null)));
      if (hasLeftInFormat1 && !space.partnersHeader) return [close];
      await space.pullOwn(stillReceives);

      const owed = isOverdue && !copy ? NOTHING : await dispatch(freezeOwed(task));
      await eachDespiteFailure(
        () => owed === NOTHING && space.releaseImages(NOTHING),
        () => space.transferImages(owed).then(() => (areImagesOffered = true)),
        () => space.publish(owed, notice),
      );
    } catch (error) {
      if (isCloudFailure(error, "gone")) return [close];
      const isFormerPartners =
        isCloudFailure(error, "partner_full") || error instanceof NewerFormat;
      // Shown for long, or beside a new partner, it would read as a fault of today's sync.
      if (!isFormerPartners || !(isOverdue || selectMembership(getState()))) throw error;
      log.error("A leave is waiting for the former partner", error);
      return clock.now() >= task.queuedAt + NOTICE_LIFETIME_MS ? [close] : null;
    }

    if (isSettled && space.partnersHeader?.left?.isSettled) return [close];
    return isOverdue ? [{ ...close, notBefore: clock.now() + NOTICE_LIFETIME_MS }] : null;
  };
}
