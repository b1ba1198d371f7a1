import { DamagedData } from "@/domain/envelope";
import { SharingError, type SharingFailure } from "@/domain/sharing/SharingError";
import { CloudError, type CloudFailure } from "@/services/CloudStore";
import { ServerError, type ServerFailure } from "@/services/ServerError";

import { selectIsOnline } from "../phone/slice";
import { type Round, SyncInterrupted } from "../replication/Round";
import { selectJoining, selectPairing } from "../sharing/selectors";
import { OtherCounter } from "../sync/activeDevice";
import type { PrivateSpace } from "../sync/PrivateSpace";
import { selectSyncOutcome } from "../sync/slice";
import { syncNow } from "../sync/syncNow";
import { openPrivateSpace } from "../sync/syncSpaces";
import type { Thunk } from "../types";

const CLOUD_REASONS: Record<CloudFailure, SharingFailure> = {
  off: "cloud_off",
  full: "cloud_full",
  partner_full: "partner_cloud_full",
  account_on_hold: "account_on_hold",
  unreachable: "cloud_unreachable",
  gone: "withdrawn",
};

const SERVER_REASONS: Partial<Record<ServerFailure, SharingFailure>> = {
  expired: "expired",
  used: "used",
  unknown: "unknown",
  offline: "offline",
  rate_limited: "rate_limited",
};

/** Turns what the server or the cloud refuses into a `SharingError`, which has words for the user. */
export function translateErrors<Result>(command: Thunk<Promise<Result>>): Thunk<Promise<Result>> {
  return (dispatch, _, { cloud }) =>
    dispatch(command).catch((error: unknown) => {
      if (error instanceof CloudError)
        throw new SharingError(CLOUD_REASONS[error.failure], cloud.name);
      if (error instanceof ServerError)
        throw new SharingError(SERVER_REASONS[error.failure] ?? "unavailable");
      if (error instanceof OtherCounter) throw new SharingError("other_counter", cloud.name);
      if (error instanceof DamagedData) throw new SharingError("damaged");
      if (!(error instanceof SyncInterrupted)) throw error;
      dispatch(requireActiveDevice());
      throw new SharingError("cloud_unreachable", cloud.name);
    });
}

/** A whole sync proves the cloud and this phone's role, and brings any reply or leave notice. */
export function requireSync(): Thunk {
  return async (dispatch, getState, { cloud }) => {
    if (!selectIsOnline(getState())) throw new SharingError("offline");
    await dispatch(syncNow());
    dispatch(requireActiveDevice());
    const { status } = selectSyncOutcome(getState());
    if (status === "other_counter") throw new SharingError(status, cloud.name);
    // Any other trouble may lie with a former partner's space, and the command finds out for itself.
    if (status === "off" || status === "full" || status === "account_on_hold")
      throw new CloudError(status);
  };
}

export function requirePrivateSpace(round: Round): Thunk<Promise<PrivateSpace>> {
  return async (dispatch) => {
    const space = await dispatch(openPrivateSpace(round, { isAboutToJoin: true }));
    if (!space) throw new SyncInterrupted();
    return space;
  };
}

export function requireUnattached(): Thunk<void> {
  return (_, getState) => {
    if (selectPairing(getState())) throw new SharingError("already_sharing");
    if (selectJoining(getState())) throw new SharingError("already_joining");
  };
}

export function requireActiveDevice(): Thunk<void> {
  return (_, getState, { cloud }) => {
    const { status } = selectSyncOutcome(getState());
    if (status === "replaced" || status === "copy_gone") throw new SharingError(status, cloud.name);
  };
}
