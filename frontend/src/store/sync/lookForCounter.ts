import { Problem } from "@/domain/Problem";

import { noticeRaised } from "../notices/slice";
import type { Thunk } from "../types";
import { selectSyncOutcome } from "./slice";
import { turnOnCloud } from "./syncNow";

/** Turns the cloud on for a phone with no counter. One that it finds is then offered. */
export function lookForCounter(): Thunk {
  return async (dispatch, getState, { cloud }) => {
    await dispatch(turnOnCloud());
    const { status } = selectSyncOutcome(getState());
    if (status === "off" || status === "other_counter") return;
    if (status !== "synced") {
      throw new Problem(`Couldn't reach ${cloud.name}. Check your connection.`);
    }
    dispatch(noticeRaised({ tone: "info", text: `There's no counter in this ${cloud.name} yet.` }));
  };
}
