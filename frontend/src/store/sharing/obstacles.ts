import { DamagedData } from "@/domain/envelope";
import { Obstacle, type ObstacleReason } from "@/domain/sharing/Obstacle";
import { CloudError, type CloudFailure } from "@/services/CloudStore";
import { ServerError, type ServerFailure } from "@/services/ServerError";

import { selectIsOnline } from "../phone/slice";
import { selectHasSeat, selectSyncOutcome } from "../sync/slice";
import { syncNow } from "../sync/syncNow";
import type { Thunk } from "../types";
import { selectJoining, selectPairing } from "./selectors";

const CLOUD_REASONS: Record<CloudFailure, ObstacleReason> = {
  off: "cloud_off",
  full: "cloud_full",
  unreachable: "cloud_unreachable",
  gone: "withdrawn",
};

const SERVER_REASONS: Partial<Record<ServerFailure, ObstacleReason>> = {
  expired: "expired",
  used: "used",
  unknown: "unknown",
  offline: "offline",
  rate_limited: "rate_limited",
};

/** Turns what the server or the cloud refuses into an `Obstacle`. */
export function explained<Result>(command: Thunk<Promise<Result>>): Thunk<Promise<Result>> {
  return (dispatch, _, { cloud }) =>
    dispatch(command).catch((error: unknown) => {
      if (error instanceof CloudError) throw new Obstacle(CLOUD_REASONS[error.failure], cloud.name);
      if (error instanceof ServerError) {
        throw new Obstacle(SERVER_REASONS[error.failure] ?? "unavailable");
      }
      throw error instanceof DamagedData ? new Obstacle("damaged") : error;
    });
}

/** A whole sync proves the cloud and this phone's seat, and brings any reply or farewell. */
export function requireSync(): Thunk {
  return async (dispatch, getState, { cloud }) => {
    if (!selectIsOnline(getState())) throw new Obstacle("offline");
    await dispatch(syncNow());
    const { status } = selectSyncOutcome(getState());
    if (status === "unseated" || status === "other_counter") throw new Obstacle(status, cloud.name);
    if (status === "failed" || status === "unknown") throw new Error("The sync failed");
    if (status !== "synced") throw new CloudError(status);
  };
}

export function requireUnattached(): Thunk<void> {
  return (_, getState) => {
    if (selectPairing(getState())) throw new Obstacle("already_sharing");
    if (selectJoining(getState())) throw new Obstacle("already_joining");
  };
}

export function requireSeat(): Thunk<void> {
  return (_, getState) => {
    if (!selectHasSeat(getState())) throw new Obstacle("unseated");
  };
}
