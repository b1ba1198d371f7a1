import isEqual from "fast-deep-equal";

import { pack, unlessDamaged, unpack } from "@/domain/envelope";
import { digest } from "@/domain/sync/digest";
import { isSeat, type Seat } from "@/domain/sync/seat";
import { CloudError } from "@/services/CloudStore";

import { selectCounter, selectDeviceId, selectIdentity } from "../records/selectors";
import { currentShelf } from "../records/thunks";
import { selectPartnerId } from "../sharing/selectors";
import type { State, Thunk } from "../types";
import type { CloudFolder } from "./CloudFolder";
import { syncEnded } from "./slice";

export const SEAT_ITEM = "seat";

// Kept, so that this phone stays out even after the other one has cleared the cloud.
const LOST_SEAT_KEY = "sync/lost-seat";

/** The cloud's copy is found only through the seat, so a spare lies among the counter's items. */
export function readSeat(): Thunk<Promise<Seat | null>> {
  return async (dispatch, _, { cloud }) => {
    const seat = await dispatch(seatIn(SEAT_ITEM));
    if (seat) return seat;
    for (const { name } of await cloud.list("private")) {
      const spare = name.endsWith(`.${SEAT_ITEM}`) && (await dispatch(seatIn(name)));
      if (spare) return { ...spare, fromSpare: true };
    }
    return null;
  };
}

function seatIn(name: string): Thunk<Promise<Seat | null>> {
  return async (_, __, { cloud, log }) => {
    const bytes = await cloud.get("private", name);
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
    const seat = ownSeat(getState());
    if (seat && !isEqual(seat, current)) await cloud.put("private", SEAT_ITEM, pack(seat));
  };
}

export function publishSpareSeat(folder: CloudFolder): Thunk {
  return async (_, getState) => {
    const seat = ownSeat(getState());
    if (seat) await folder.publish(SEAT_ITEM, digest(JSON.stringify(seat)), async () => pack(seat));
  };
}

function ownSeat(state: State): Seat | null {
  const identity = selectIdentity(state);
  const counter = selectCounter(state);
  if (!identity || !counter) return null;
  return {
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
