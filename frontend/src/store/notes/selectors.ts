import { createSelector } from "@reduxjs/toolkit";

import type { Day } from "@/domain/calendar";
import { hasFailed, holdsFreeNote, noteState, type NoteState } from "@/domain/notes/delivery";
import { byStamp, type Note } from "@/domain/notes/note";
import { TUG_LASTS_MS } from "@/domain/notes/widgetFile";
import { nameOrPartner } from "@/domain/notes/words";
import type { MemberId } from "@/domain/records/model";
import { ZERO_STAMP } from "@/domain/records/stamp";

import { selectIsOnline, selectIsOnScreen, selectNow, selectToday } from "../phone/slice";
import { selectAllowance } from "../plus/selectors";
import { selectMemberId } from "../records/selectors";
import { selectIsInRoom } from "../relay/slice";
import {
  selectChannel,
  selectPartner,
  selectPartnerId,
  selectPartnerNotifications,
} from "../sharing/selectors";
import type { State } from "../types";
import {
  selectDeadToken,
  selectDraft,
  selectFeaturedNote,
  selectMediaTally,
  selectOutbox,
  selectPages,
  selectTrips,
  selectWaitingTug,
} from "./slice";

/** Keeps a long outbox well under the relay's limit on unread bytes and events. */
const MOST_ASKING = 3;

export interface Pair {
  sharedId: string;
  key: string;
  self: MemberId;
  partner: MemberId;
}

export const selectPair = createSelector(
  [
    (state: State) => selectChannel(state)?.sharedId,
    (state: State) => selectChannel(state)?.partner?.pairKey,
    selectMemberId,
    selectPartnerId,
  ],
  (sharedId, key, self, partner): Pair | null =>
    sharedId && key && self && partner ? { sharedId, key, self, partner } : null,
);

export const selectPartnerName = (state: State): string =>
  nameOrPartner(selectPartner(state)?.nickname);

/** Null if the partner's phone takes no push. */
export function selectPartnerToken(state: State): string | null {
  const token = selectPartner(state)?.pushToken ?? null;
  return token === selectDeadToken(state) ? null : token;
}

export const selectPartnerHearsNothing = (state: State): boolean =>
  selectPartnerNotifications(state)?.enabled === false;

/** The notes read so far, oldest first. */
export const selectThread = createSelector([selectPages], (pages) =>
  pages.flatMap(({ notes }) => notes.filter(({ kind }) => kind !== "unsent")),
);

/** The thread's last note, if it is this member's. */
export function selectJustSentId(state: State): string | null {
  const last = selectThread(state).at(-1);
  return last?.author === selectMemberId(state) ? last.id : null;
}

export const selectHasOlderNotes = (state: State): boolean =>
  (selectPages(state)[0]?.from ?? ZERO_STAMP) > ZERO_STAMP;

export const selectHasDamagedNotes = (state: State): boolean =>
  selectPages(state).some(({ damaged }) => damaged);

/** What waits to go to this partner, oldest first. */
export const selectParcels = createSelector([selectOutbox, selectPair], (outbox, pair) =>
  Object.values(outbox)
    .filter(({ sharedId }) => sharedId === pair?.sharedId)
    .sort((a, b) => byStamp(a.message, b.message)),
);

/** The id of the parcel whose turn on the relay it is. */
export const selectNextParcelId = createSelector(
  [selectParcels, selectTrips, selectIsInRoom, selectIsOnline],
  (parcels, trips, inRoom, online) => {
    const asking = Object.values(trips).filter((trip) => trip === "asking").length;
    if (!inRoom || !online || asking >= MOST_ASKING) return null;
    return (
      parcels.find((parcel) => !trips[parcel.message.id] && !hasFailed(parcel))?.message.id ?? null
    );
  },
);

export function selectNoteState(state: State, note: Note): NoteState {
  const parcel = selectOutbox(state)[note.id];
  return noteState(note, parcel?.sharedId === selectPair(state)?.sharedId ? parcel : undefined);
}

/** How many more drawings and photos this member may send; `Infinity` with Plus. */
export const selectMediaNotesLeft = createSelector(
  [selectAllowance, selectMediaTally, selectMemberId, selectParcels],
  ({ mediaNotes }, tally, self, parcels) => {
    const underWay = parcels.filter(holdsFreeNote).map(({ message }) => message.id);
    return Math.max(0, mediaNotes - new Set([...(tally[self] ?? []), ...underWay]).size);
  },
);

/** The day chosen for the next note, unless it has come. */
export function selectOpeningDay(state: State): Day | null {
  const { opensOn } = selectDraft(state);
  return opensOn && opensOn > selectToday(state) ? opensOn : null;
}

export const selectHasNotes = (state: State): boolean =>
  selectThread(state).length > 0 || selectHasOlderNotes(state) || selectHasDamagedNotes(state);

/** A note for a chosen day that is on the widget now, while later notes lie on top of it in the thread. */
export function selectBuriedNote(state: State): Note | null {
  const featured = selectFeaturedNote(state);
  return featured?.opensOn && featured.id !== selectThread(state).at(-1)?.id ? featured : null;
}

/** A note as it now stands; null once it has been unsent. */
export function selectNoteNow(state: State, id: string): Note | null {
  const featured = selectFeaturedNote(state);
  const inThread = selectThread(state).findLast((note) => note.id === id);
  return inThread ?? (featured?.id === id ? featured : null);
}

/** A tug that came with the app off screen is felt on coming back, while it is still fresh. */
export function selectTugToFeel(state: State): Note | null {
  const tug = selectWaitingTug(state);
  return tug && selectIsOnScreen(state) && selectNow(state) < tug.sentAt + TUG_LASTS_MS
    ? tug
    : null;
}
