import { createSelector } from "@reduxjs/toolkit";
import { millisecondsInMinute } from "date-fns/constants";

import type { Instant } from "@/domain/calendar";
import type { Format } from "@/domain/envelope";

import {
  selectCounter,
  selectHasLaunched,
  selectMemberId,
  selectOwnDates,
  selectPhotos,
} from "../../records/selectors";
import { selectLeaveTasks, selectPairing, selectParting } from "../../sharing/selectors";
import { sharedStorageId } from "../../sharing/sharedFolders";
import { type CounterStorage, storageOf } from "../../storage/CounterStorage";
import type { State, Thunk, Wiring } from "../../types";
import { selectPartnerToken } from "../selectors";

/** An iPhone grants two or three silent pushes an hour, and photo notes need them more. */
const LEAST_GAP_MS = 30 * millisecondsInMinute;

const [OWED_SINCE, SENT_AT] = ["wake-up/owed-since", "wake-up/sent-at"];
const INSTANT: Format<Instant> = {
  version: 1,
  isValid: (value): value is Instant => Number.isFinite(value),
};

/** What this person has put in the counter. */
const selectNews = createSelector(
  [selectCounter, selectOwnDates, selectPhotos, selectMemberId],
  (counter, dates, photos, self) =>
    new Set([
      ...(counter?.startDateSetBy === self ? [counter.startDate] : []),
      ...[...dates, ...photos].filter(({ addedBy }) => addedBy === self).map(({ id }) => id),
    ]),
);

function hasNews(now: State, before: State): boolean {
  if (!selectHasLaunched(before) || now.records === before.records) return false;
  const known = selectNews(before);
  return [...selectNews(now)].some((item) => !known.has(item));
}

const isPublished = ({ sync }: State): boolean =>
  sync.outcome.status === "synced" && sync.covered >= sync.requested;

const hasJustPublished = (_: unknown, now: State, before: State): boolean =>
  now.sync.outcome !== before.sync.outcome && isPublished(now);

/** Sends one silent push once the cloud has a new date, photo or start date, or a leave notice. */
export function wireWakeUps({ services: { clock }, dispatch, listen }: Wiring): void {
  listen({
    predicate: (_, now, before) => hasNews(now, before),
    effect: () => dispatch(pairingStorage())?.write({ [OWED_SINCE]: clock.now() }, INSTANT),
  });
  listen({ predicate: hasJustPublished, effect: () => dispatch(sendOwedWakeUp()) });

  listen({
    // A partner who left first needs no telling.
    predicate: (_, now, before) =>
      selectLeaveTasks(now).length > selectLeaveTasks(before).length && !selectParting(now),
    effect: async (_, listener) => {
      const token = selectPartnerToken(listener.getOriginalState());
      if (!token) return;
      await listener.condition(hasJustPublished);
      await dispatch(wake(token));
    },
  });
}

function sendOwedWakeUp(): Thunk {
  return (dispatch, getState, { clock, coalesce }) =>
    coalesce("wake-up", async () => {
      const storage = dispatch(pairingStorage());
      if (!storage || (await storage.read(OWED_SINCE, INSTANT)) === null) return;
      const sentAt = (await storage.read(SENT_AT, INSTANT)) ?? -Infinity;
      const token = storage === dispatch(pairingStorage()) && selectPartnerToken(getState());
      // The clock may have been set back.
      const isTooSoon = Math.abs(clock.now() - sentAt) < LEAST_GAP_MS;
      if (!token || isTooSoon || !isPublished(getState())) return;

      await Promise.all([
        storage.remove([OWED_SINCE]),
        storage.write({ [SENT_AT]: clock.now() }, INSTANT),
      ]);
      await dispatch(wake(token));
    });
}

/** It is not retried: the partner's next sync brings the change anyway. */
function wake(token: string): Thunk {
  return (_, __, { lifecycle, push }) =>
    lifecycle.finishInBackground(
      async () => void (await push.notifyPartner({ token, alert: false })),
    );
}

/** Each pairing has its own, so no wake-up is owed to a former partner. */
function pairingStorage(): Thunk<CounterStorage | null> {
  return (_, getState, extra) => {
    const pairing = selectPairing(getState());
    return pairing && storageOf(extra, sharedStorageId(pairing.channel));
  };
}
