import { TaskAbortError } from "@reduxjs/toolkit";

import { hasFailed } from "@/domain/notes/delivery";
import { waitAfter } from "@/domain/sync/backoff";

import { selectIsOnline, selectToday } from "../phone/slice";
import { selectPreferences, selectSelf, selectShelfId } from "../records/selectors";
import { relayHeard } from "../relay/slice";
import type { State, Wiring } from "../types";
import { receiptByRelay, receiveByRelay } from "./inbox";
import { dropOldPartnersParcels } from "./outbox";
import { publishPushToken, selectTakesPushes } from "./push";
import { selectNextParcelId, selectPair, selectPartnerName } from "./selectors";
import { draftEdited, selectNotesStatus, selectOutbox, tripEnded, tripStarted } from "./slice";
import { keepDraft, openNotes } from "./thread";
import { makeTrip } from "./trip";
import { refreshNotesWidget } from "./widget";

const selectHidesText = (state: State): boolean => selectPreferences(state).hideNoteText;
const selectOwnToken = (state: State): string | null => selectSelf(state).pushToken;

export function wireNotes(wiring: Wiring): void {
  const { dispatch, listen, watch } = wiring;

  watch(selectShelfId, openNotes);
  for (const select of [
    selectShelfId,
    selectPair,
    selectPartnerName,
    selectHidesText,
    selectToday,
  ]) {
    watch(select, refreshNotesWidget);
  }
  for (const select of [selectTakesPushes, selectOwnToken, selectIsOnline])
    watch(select, publishPushToken);
  for (const select of [selectPair, selectNotesStatus]) watch(select, dropOldPartnersParcels);

  listen({ actionCreator: draftEdited, effect: () => dispatch(keepDraft()) });

  listen({
    actionCreator: relayHeard,
    effect: async ({ payload: event }) => {
      if (event.type === "note:new") await dispatch(receiveByRelay(event.noteId, event.sealed));
      if (event.type === "note:received") await dispatch(receiptByRelay(event.noteId));
    },
  });

  wireTrips(wiring);
}

function wireTrips({ services, dispatch, getState, listen, watch }: Wiring): void {
  const tripsMade = new Map<string, number>();

  listen({
    actionCreator: tripStarted,
    effect: async ({ payload: id }, listener) => {
      const parcel = selectOutbox(getState())[id];
      const count = (tripsMade.get(id) ?? 0) + 1;
      tripsMade.set(id, count);
      try {
        if (parcel) await makeTrip(parcel, waitAfter(count), listener);
      } catch (error) {
        if (error instanceof TaskAbortError) throw error;
        services.log.error("A note's trip failed", error);
        await listener.delay(waitAfter(count));
      }
      const after = selectOutbox(getState())[id];
      if (!after || hasFailed(after)) tripsMade.delete(id);
      dispatch(tripEnded(id));
    },
  });

  // This comes second, so that each trip has joined the queue before the next one starts.
  watch(selectNextParcelId, () => () => {
    const id = selectNextParcelId(getState());
    if (id) dispatch(tripStarted(id));
  });
}
