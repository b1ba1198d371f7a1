import { createSelector } from "@reduxjs/toolkit";

import { ANNOUNCEMENTS } from "@/domain/notes/words";
import { translator } from "@/locales";
import type { ScheduledAlert } from "@/services/Notifications";

import { selectLocale } from "../../phone/slice";
import type { Thunk } from "../../types";
import { selectPartnerName, selectThread } from "../selectors";
import { SCREENFUL_OF_NOTES, selectDatedNotes } from "../slice";

export const OPENING_MINUTE = 9 * 60;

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

export function dismissNoteAlerts(): Thunk {
  return async (_, getState, { notifications }) => {
    const notes = [
      ...selectThread(getState()).slice(-SCREENFUL_OF_NOTES),
      ...selectDatedNotes(getState()),
    ];
    await Promise.all(notes.map(({ id }) => notifications.dismiss(id)));
  };
}
