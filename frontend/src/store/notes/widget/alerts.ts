import { createSelector } from "@reduxjs/toolkit";

import { ANNOUNCEMENTS } from "@/domain/notes/words";
import type { ScheduledAlert } from "@/services/Notifications";

import type { Thunk } from "../../types";
import { selectPartnerName, selectThread } from "../selectors";
import { SCREENFUL_OF_NOTES, selectDatedNotes } from "../slice";

export const OPENING_MINUTE = 9 * 60;

/** One alert on the morning that each of the partner's notes opens. */
export const selectOpeningAlerts = createSelector(
  [selectDatedNotes, selectPartnerName],
  (notes, title) =>
    notes.flatMap(({ id, kind, opensOn: day }): ScheduledAlert[] =>
      day
        ? [
            {
              id,
              title,
              body: ANNOUNCEMENTS[kind],
              route: "/notes",
              day,
              minuteOfDay: OPENING_MINUTE,
            },
          ]
        : [],
    ),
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
