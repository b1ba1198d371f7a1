import isEqual from "fast-deep-equal";

import { pack, unlessDamaged, unpack } from "@/domain/envelope";
import { isSeat, type Seat } from "@/domain/sync/seat";
import { CloudError } from "@/services/CloudStore";

import { selectCounter, selectDeviceId, selectIdentity } from "../records/selectors";
import { currentShelf } from "../records/thunks";
import { selectPartnerId } from "../sharing/selectors";
import type { Thunk } from "../types";
import { syncEnded } from "./slice";

export const SEAT_ITEM = "seat";

// Kept, so that this phone stays out even after the other one has cleared the cloud.
const LOST_SEAT_KEY = "sync/lost-seat";

/** A damaged seat counts as none: it holds nothing that the next sync won't write again. */
export function readSeat(): Thunk<Promise<Seat | null>> {
  return async (_, __, { cloud, log }) => {
    const bytes = await cloud.get("private", SEAT_ITEM);
    return unlessDamaged(
      () => bytes && unpack(bytes, isSeat),
      (error) => log.error("The cloud's seat is damaged", error),
    );
  };
}

/** Asks the cloud whether another install has taken over. False also if it can't say. */
export function hasSeatMoved(): Thunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const seat = await dispatch(readSeat()).catch((error: unknown) => {
      if (error instanceof CloudError) return null;
      throw error;
    });
    return seat !== null && seat.deviceId !== selectDeviceId(getState());
  };
}

/** Names this install and its counter in the private space, unless `current` already does. */
export function writeSeat(current: Seat | null): Thunk {
  return async (_, getState, { cloud }) => {
    const state = getState();
    const identity = selectIdentity(state);
    const counter = selectCounter(state);
    if (!identity || !counter) return;
    const seat: Seat = {
      copyId: identity.copyId,
      counterId: identity.counterId,
      memberId: identity.memberId,
      deviceId: selectDeviceId(state),
      counter: {
        startDate: counter.startDate,
        label: counter.label,
        shared: selectPartnerId(state) !== null,
      },
    };
    if (!isEqual(seat, current)) await cloud.put("private", SEAT_ITEM, pack(seat));
  };
}

export function rememberLostSeat(): Thunk {
  return (dispatch) => dispatch(currentShelf()).write({ [LOST_SEAT_KEY]: true });
}

export function forgetLostSeat(): Thunk {
  return async (dispatch, getState) => {
    if (selectIdentity(getState())) await dispatch(currentShelf()).remove([LOST_SEAT_KEY]);
    dispatch(syncEnded({ outcome: { status: "unknown" } }));
  };
}

export function recallLostSeat(): Thunk {
  return async (dispatch, getState) => {
    if (!selectIdentity(getState())) return;
    const { values } = await dispatch(currentShelf()).readAll(
      LOST_SEAT_KEY,
      (lost) => lost === true,
    );
    if (values.length > 0) dispatch(syncEnded({ outcome: { status: "unseated" } }));
  };
}
