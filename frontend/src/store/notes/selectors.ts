import { createSelector } from "@reduxjs/toolkit";

import { hasFailed, holdsFreeNote, noteState, type NoteState } from "@/domain/notes/delivery";
import { byStamp, type Note } from "@/domain/notes/note";
import { nameOrPartner } from "@/domain/notes/words";
import type { MemberId } from "@/domain/records/model";
import { ZERO_STAMP } from "@/domain/records/stamp";

import { selectIsOnline } from "../phone/slice";
import { selectAllowance } from "../plus/selectors";
import { selectMemberId, selectPreferences } from "../records/selectors";
import { selectIsInRoom } from "../relay/slice";
import {
  selectChannel,
  selectPartner,
  selectPartnerId,
  selectPartnerNotifications,
} from "../sharing/selectors";
import type { State } from "../types";
import { selectDeadToken, selectOutbox, selectPages, selectTrips } from "./slice";

/** Keeps a long outbox well under the relay's limit on unread bytes and events. */
const MOST_ASKING = 3;

export interface Pairing {
  sharedId: string;
  key: string;
  self: MemberId;
  partner: MemberId;
}

export const selectPairing = createSelector(
  [
    (state: State) => selectChannel(state)?.sharedId,
    (state: State) => selectChannel(state)?.partner?.pairKey,
    selectMemberId,
    selectPartnerId,
  ],
  (sharedId, key, self, partner): Pairing | null =>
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

export const selectHasOlderNotes = (state: State): boolean =>
  (selectPages(state)[0]?.from ?? ZERO_STAMP) > ZERO_STAMP;

export const selectHasDamagedNotes = (state: State): boolean =>
  selectPages(state).some(({ damaged }) => damaged);

/** What waits to go to this partner, oldest first. */
export const selectParcels = createSelector([selectOutbox, selectPairing], (outbox, pairing) =>
  Object.values(outbox)
    .filter(({ sharedId }) => sharedId === pairing?.sharedId)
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
  return noteState(note, parcel?.sharedId === selectPairing(state)?.sharedId ? parcel : undefined);
}

/** How many more drawings and photos this member may send; `Infinity` with Plus. */
export const selectMediaNotesLeft = createSelector(
  [selectAllowance, selectPreferences, selectParcels],
  ({ mediaNotes }, { mediaNoteIds }, parcels) => {
    const underWay = parcels.filter(holdsFreeNote).map(({ message }) => message.id);
    return Math.max(0, mediaNotes - new Set([...mediaNoteIds, ...underWay]).size);
  },
);
