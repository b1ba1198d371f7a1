import { TaskAbortError } from "@reduxjs/toolkit";

import { retryDelay } from "@/domain/sync/retry";
import { CloudError } from "@/services/CloudStore";

import { attemptDelivery, waitForRetry } from "./delivery/attempt";
import { receiptByRelay, receiveByRelay } from "./delivery/inbox";
import { publishPushToken, selectTakesPushes } from "./delivery/push";
import { wireWakeUps } from "./delivery/wakePartner";
import { lookForEarlierThread } from "./earlierThread";
import { selectNextEntryId, selectPair, selectPartnerName } from "./selectors";
import {
  attemptEnded,
  attemptMade,
  attemptStarted,
  draftEdited,
  selectNotesRevision,
  selectOutbox,
  selectTries,
} from "./slice";
import { wireReadMarks } from "./storage/readMarks";
import { keepDraft, openNotes } from "./thread";
import { refreshNotesWidget } from "./widget/refresh";
import { selectIsOnline, selectIsOnScreen, selectLocale, selectToday } from "../phone/slice";
import {
  selectImagesArrived,
  selectPreferences,
  selectSelf,
  selectStorageId,
} from "../records/selectors";
import { relayHeard } from "../relay/slice";
import type { State, Wiring } from "../types";

const selectHidesText = (state: State): boolean => selectPreferences(state).hideNoteText;
const selectOwnToken = (state: State): string | null => selectSelf(state).pushToken;

const WIDGET_INPUTS = [
  selectStorageId,
  selectNotesRevision,
  selectImagesArrived,
  selectPair,
  selectPartnerName,
  selectHidesText,
  selectLocale,
  selectToday,
  selectIsOnScreen,
];

export function wireNotes(wiring: Wiring): void {
  const { dispatch, listen, watch } = wiring;
  watch(selectStorageId, openNotes);
  watch(selectPair, lookForEarlierThread);
  for (const select of WIDGET_INPUTS) watch(select, refreshNotesWidget);
  for (const select of [selectTakesPushes, selectOwnToken, selectIsOnline])
    watch(select, publishPushToken);

  listen({ actionCreator: draftEdited, effect: () => dispatch(keepDraft()) });
  listen({
    actionCreator: relayHeard,
    effect: async ({ payload: event }) => {
      if (event.type === "note:new") await dispatch(receiveByRelay(event.noteId, event.sealed));
      if (event.type === "note:received" && event.sealed)
        await dispatch(receiptByRelay(event.noteId, event.sealed));
    },
  });
  wireDelivery(wiring);
  wireWakeUps(wiring);
  wireReadMarks(wiring);
}

function wireDelivery({ services, dispatch, getState, listen, watch }: Wiring): void {
  listen({
    actionCreator: attemptStarted,
    effect: async ({ payload: id }, listener) => {
      const entry = selectOutbox(getState())[id];
      let retryAfterMs = 0;
      try {
        if (entry) await attemptDelivery(entry, listener);
      } catch (error) {
        if (error instanceof TaskAbortError) throw error;
        // Sync meets the same trouble with the cloud, and shows it.
        if (error instanceof CloudError) retryAfterMs = error.retryAfterMs;
        else services.log.error("Sending a note failed", error);
      }
      dispatch(attemptMade(id));
      await waitForRetry(id, retryDelay(selectTries(getState())[id] ?? 1, retryAfterMs), listener);
      dispatch(attemptEnded(id));
    },
  });

  // This comes second, so that each attempt has joined the queue before the next one starts.
  watch(selectNextEntryId, () => () => {
    const id = selectNextEntryId(getState());
    if (id) dispatch(attemptStarted(id));
  });
}
