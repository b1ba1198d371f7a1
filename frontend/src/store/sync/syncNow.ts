import { CloudError } from "@/services/CloudStore";
import { ServerError } from "@/services/ServerError";

import { selectDeviceId, selectIdentity } from "../records/selectors";
import { settleSharing } from "../sharing/settle";
import type { Thunk } from "../types";
import { eachDespiteFailure } from "./eachDespiteFailure";
import { finishErasing } from "./erase";
import { guardCounter, Overtaken } from "./Overtaken";
import { privatePlace, syncPrivateSpace } from "./privateSpace";
import { readSeat, rememberLostSeat } from "./seat";
import { syncSharedSpace } from "./sharedSpace";
import { selectHasSeat, selectSyncRequests, syncEnded, type SyncOutcome } from "./slice";
import type { Round } from "./visit";

export const SYNC_LANE = "sync";

/** Never rejects: how it went is in `selectSyncOutcome`. */
export function syncNow(): Thunk {
  return (dispatch, _, { onceMore }) => onceMore(SYNC_LANE, () => dispatch(runRound()));
}

export function turnOnCloud(): Thunk {
  return async (dispatch, _, { cloud }) => {
    await cloud.turnOn();
    await dispatch(syncNow());
  };
}

function runRound(): Thunk {
  return async (dispatch, getState, { log }) => {
    if (!selectHasSeat(getState())) return;
    const requests = selectSyncRequests(getState());
    let skipped = 0;
    const round: Round = {
      assertCurrent: guardCounter(getState),
      onSkipped(error) {
        skipped += 1;
        log.error("A cloud item was skipped", error);
      },
    };

    try {
      const outcome = await dispatch(syncSpaces(round)).finally(() => round.assertCurrent());
      dispatch(
        syncEnded(
          outcome.status === "synced" ? { outcome, skipped, covered: requests } : { outcome },
        ),
      );
    } catch (error) {
      if (error instanceof Overtaken) return dispatch(runRound());
      const outcome = outcomeOf(error);
      if (outcome.status === "failed") log.error("Sync failed", error);
      dispatch(syncEnded({ outcome }));
    }
  };
}

function syncSpaces(round: Round): Thunk<Promise<SyncOutcome>> {
  return async (dispatch, getState, { cloud }) => {
    const status = await cloud.status();
    if (status.state === "off") return { status: "off" };
    await dispatch(finishErasing());

    const seat = await dispatch(readSeat());
    round.assertCurrent();
    const identity = selectIdentity(getState());
    if (seat && seat.copyId !== identity?.copyId)
      return { status: "other_counter", counter: seat.counter };
    if (seat && seat.deviceId !== selectDeviceId(getState())) {
      await dispatch(rememberLostSeat());
      return { status: "unseated" };
    }

    await eachDespiteFailure(
      async () => {
        await dispatch(settleSharing());
        if (identity) await dispatch(syncSharedSpace(round));
      },
      async () => {
        if (identity)
          await dispatch(
            syncPrivateSpace(privatePlace(identity.counterId, status.account), seat, round),
          );
      },
    );
    return { status: "synced" };
  };
}

function outcomeOf(error: unknown): SyncOutcome {
  if (error instanceof CloudError && error.failure !== "gone") return { status: error.failure };
  return { status: error instanceof ServerError ? "unreachable" : "failed" };
}
