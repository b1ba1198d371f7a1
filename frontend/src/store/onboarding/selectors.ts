import { createSelector } from "@reduxjs/toolkit";

import { type Flag, selectHasFlag, selectNotificationPermission } from "../phone/slice";
import { selectCounter, selectPreferences } from "../records/selectors";
import { selectPairing, selectPartner } from "../sharing/selectors";
import type { State } from "../types";

/** The steps that follow getting a counter, each with the flag that says it has been offered. */
export const STEP_FLAGS = {
  notifications: "notificationsOffered",
  widget: "widgetOffered",
  invite: "inviteOffered",
} satisfies Record<string, Flag>;

export type OptionalStep = keyof typeof STEP_FLAGS;
export type Step = "date" | "look" | OptionalStep;

const isOptional = (step: Step): step is OptionalStep => step in STEP_FLAGS;

/** Every step of this phone's way in, those that are done too. */
export const selectSteps = createSelector(
  [
    (state: State) => !selectCounter(state) || selectHasFlag(state, "counterStarted"),
    (state: State) =>
      selectHasFlag(state, "pairingBegun") && selectPairing(state)?.joinedAt !== undefined,
    (state: State) =>
      selectNotificationPermission(state) === "unasked" ||
      selectHasFlag(state, "notificationsOffered"),
  ],
  (startsCounter, hasJoined, needsPermission): Step[] => {
    const asking: Step[] = needsPermission ? ["notifications"] : [];
    if (startsCounter) return ["date", "look", ...asking, "widget", "invite"];
    return hasJoined ? [...asking, "widget"] : asking;
  },
);

export function selectDueStep(state: State): OptionalStep | null {
  if (!selectCounter(state)) return null;
  const optional = selectSteps(state).filter(isOptional);
  return optional.find((step) => !selectHasFlag(state, STEP_FLAGS[step])) ?? null;
}

/** Only a pairing that was made on this phone is news: not one that a restore or an update finds. */
export function selectIsPairingNew(state: State): boolean {
  const partner = selectPartner(state);
  if (!partner || !selectHasFlag(state, "pairingBegun")) return false;
  return partner.id !== selectPreferences(state).celebratedPartnerId;
}
