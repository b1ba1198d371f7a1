import { createSelector } from "@reduxjs/toolkit";

import { hasLeft } from "@/domain/notes/delivery";

import { selectSyncOutcome } from "./slice";
import { selectPendingEntries, selectUnpushedEntries } from "../notes/selectors";
import { selectAttempts, selectTries } from "../notes/slice";
import { selectIsOnline } from "../phone/slice";
import { selectIsOnOtherAccount, selectPairing } from "../sharing/selectors";
import type { State } from "../types";

export type DeliveryTrouble = "offline" | "cloud" | "paused" | "partner_outdated" | "push";

/** One failure is common, and its retry comes a second later. */
const PUSH_TRIES_UNTIL_SHOWN = 2;

/** Something has not left this phone, though it is not on its first try. */
const selectIsStuck = createSelector(
  [selectPendingEntries, selectAttempts, selectTries],
  (entries, attempts, tries) =>
    entries.some((entry) => !hasLeft(entry) && (entry.id in tries || !(entry.id in attempts))),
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
