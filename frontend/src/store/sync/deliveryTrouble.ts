import { createSelector } from "@reduxjs/toolkit";

import { hasLeft } from "@/domain/notes/delivery";

import { selectSyncOutcome } from "./slice";
import { selectNextEntryId, selectPendingEntries, selectUnpushedEntries } from "../notes/selectors";
import { selectAttempts, selectTries } from "../notes/slice";
import { selectIsOnline } from "../phone/slice";
import { selectIsOnOtherAccount, selectPairing } from "../sharing/selectors";
import type { State } from "../types";

export type DeliveryTrouble = "offline" | "cloud" | "paused" | "partner_outdated" | "push";

/** One failure is common, and its retry comes a second later. */
const PUSH_TRIES_UNTIL_SHOWN = 2;

/** Something has not left this phone, and no first try is under way or due. */
const selectIsStuck = createSelector(
  [selectPendingEntries, selectUnpushedEntries, selectNextEntryId, selectAttempts, selectTries],
  (entries, unpushed, nextId, attempts, tries) => {
    const moving = new Set([...Object.keys(attempts), nextId, ...unpushed.map(({ id }) => id)]);
    return entries.some((entry) => !hasLeft(entry) && (entry.id in tries || !moving.has(entry.id)));
  },
);

const selectIsPushFailing = createSelector([selectUnpushedEntries, selectTries], (entries, tries) =>
  entries.some(
    ({ id, push, wasPushed }) =>
      push === "alert" && wasPushed && (tries[id] ?? 0) >= PUSH_TRIES_UNTIL_SHOWN,
  ),
);

/** Why the outbox isn't reaching the partner; null while nothing is known to be wrong. */
export function selectDeliveryTrouble(state: State): DeliveryTrouble | null {
  const [pairing, { status }] = [selectPairing(state), selectSyncOutcome(state)];
  if (!pairing || selectPendingEntries(state).length === 0) return null;
  if (selectIsStuck(state)) {
    if (!selectIsOnline(state)) return "offline";
    if (status !== "synced" && status !== "unknown") return "cloud";
    if (selectIsOnOtherAccount(state) || pairing.isPaused) return "paused";
  }
  if (pairing.hasFormat1 && status === "synced") return "partner_outdated";
  return selectIsPushFailing(state) ? "push" : null;
}
