import { createSelector } from "@reduxjs/toolkit";
import isEqual from "fast-deep-equal";

import type { NoteRef } from "@/domain/notes/note";
import { ANNOUNCEMENTS } from "@/domain/notes/words";
import { translator } from "@/locales";
import type { ScheduledAlert } from "@/services/Notifications";

import { selectLocale } from "../../phone/slice";
import { selectPartnerId } from "../../sharing/selectors";
import type { Thunk } from "../../types";
import { selectPartnerName, selectThread } from "../selectors";
import { selectDatedNotes } from "../slice";

export const OPENING_MINUTE = 9 * 60;
/** As many as Android keeps for one app. */
const MOST_ALERTS = 50;

/** One alert on the morning that each of the partner's notes opens. */
export const selectOpeningAlerts = createSelector(
  [selectDatedNotes, selectPartnerName, selectLocale],
  (notes, title, locale) => {
    const t = translator(locale);
    const alert = { title, route: "/notes", minuteOfDay: OPENING_MINUTE };
    return notes.flatMap(({ id, kind, opensOn: day }): ScheduledAlert[] =>
      day ? [{ ...alert, id, day, body: t(ANNOUNCEMENTS[kind]) }] : [],
    );
  },
);

/** The notes whose alerts may still be showing. */
export const selectAlertedNotes = createSelector(
  [selectThread, selectDatedNotes, selectPartnerId],
  (thread, dated, partner) => [
    ...thread.filter(({ author }) => author === partner).slice(-MOST_ALERTS),
    ...dated,
  ],
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

export function dismissNoteAlerts(notes: readonly NoteRef[]): Thunk {
  return async (_, __, { notifications }) => {
    await Promise.all(notes.map(({ id }) => notifications.dismiss(id)));
  };
}
