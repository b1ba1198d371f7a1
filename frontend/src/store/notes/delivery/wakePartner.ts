import { createSelector } from "@reduxjs/toolkit";
import { millisecondsInMinute } from "date-fns/constants";

import {
  selectCounter,
  selectHasLaunched,
  selectMemberId,
  selectOwnDates,
  selectPhotos,
} from "../../records/selectors";
import { selectLeaveTasks } from "../../sharing/selectors";
import type { State, Wiring } from "../../types";
import { selectPartnerToken } from "../selectors";

/** An iPhone grants two or three silent pushes an hour, and photo notes need them more. */
const LEAST_GAP_MS = 30 * millisecondsInMinute;

const selectNews = createSelector(
  [selectCounter, selectOwnDates, selectPhotos, selectMemberId],
  (counter, dates, photos, self) => [
    counter?.startDate,
    ...[...dates, ...photos].filter(({ addedBy }) => addedBy === self).map(({ id }) => id),
  ],
);

const isPublished = ({ sync }: State): boolean =>
  sync.outcome.status === "synced" && sync.covered >= sync.requested;

/** Sends one silent push once the cloud has a new date, photo or start date, or a leave notice. */
export function wireWakeUps({ services: { clock, push }, listen }: Wiring): void {
  let owedTo: string | null = null;
  let nextAt = 0;

  const hasLeft = (now: State, before: State): boolean =>
    selectLeaveTasks(now).length > selectLeaveTasks(before).length;
  const hasNews = (now: State, before: State): boolean =>
    now.records !== before.records &&
    new Set([...selectNews(before), ...selectNews(now)]).size > selectNews(before).length;

  listen({
    predicate: (_, now, before) =>
      selectHasLaunched(before) && (hasLeft(now, before) || hasNews(now, before)),
    effect: (_, listener) => {
      const before = listener.getOriginalState();
      owedTo = selectPartnerToken(before) ?? owedTo;
      if (hasLeft(listener.getState(), before)) nextAt = 0;
    },
  });
  listen({
    predicate: (_, now, before) => now.sync.outcome !== before.sync.outcome && isPublished(now),
    effect: async () => {
      const token = owedTo;
      if (!token || clock.now() < nextAt) return;
      owedTo = null;
      nextAt = clock.now() + LEAST_GAP_MS;
      // It is not retried: the partner's next sync brings the change anyway.
      await push.notifyPartner({ token, alert: false });
    },
  });
}
