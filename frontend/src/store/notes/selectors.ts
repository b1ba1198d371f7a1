import { createSelector } from "@reduxjs/toolkit";

import { type Day, dayAt } from "@/domain/calendar";
import { hasFailed, hasLeft, isEntryOf, noteState, type NoteState } from "@/domain/notes/delivery";
import { byStamp, isShown, type Note, type Thread } from "@/domain/notes/note";
import { TUG_LASTS_MS } from "@/domain/notes/widgetFile";
import { UNNAMED_PARTNER } from "@/domain/notes/words";
import type { MemberId } from "@/domain/records/model";
import { ZERO_STAMP } from "@/domain/records/stamp";
import { threadOf } from "@/domain/sharing/pairingState";
import { digest } from "@/domain/sync/digest";
import { translator } from "@/locales";

import {
  selectIsOnline,
  selectIsOnScreen,
  selectLocale,
  selectNow,
  selectToday,
} from "../phone/slice";
import { selectAllowance } from "../plus/selectors";
import {
  selectIsActiveDevice,
  selectIdentity,
  selectMemberId,
  selectSelf,
} from "../records/selectors";
import { selectIsInRoom } from "../relay/slice";
import {
  selectChannel,
  selectLeaveTasks,
  selectMembership,
  selectPartner,
  selectPartnerId,
  selectPartnerNotifications,
} from "../sharing/selectors";
import type { State } from "../types";
import {
  selectAttempts,
  selectDeadToken,
  selectDraft,
  selectFeaturedNote,
  selectFreeMediaNotes,
  selectHasOlderNotes,
  selectOpenedId,
  selectOutbox,
  selectPages,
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

/** Names this pairing in a member's record, and gives nothing of its room away. */
export const selectPairingName = createSelector(
  [selectPair],
  (pair) => pair && digest(pair.sharedId),
);

/** Who has said, in this pairing, that the other is the one they wrote to before. */
export function selectConfirmations(state: State): { own: boolean; partners: boolean } {
  const name = selectPairingName(state) ?? false;
  return {
    own: selectSelf(state).confirmedPairing === name,
    partners: selectPartner(state)?.confirmedPairing === name,
  };
}

/** Which notes pass in each direction. Earlier ones are taken once this person agrees, and offered once both do. */
export const selectPairThreads = createSelector(
  [
    selectMembership,
    (state: State) => selectConfirmations(state).own,
    (state: State) => selectConfirmations(state).partners,
  ],
  (membership, own, partners): { incoming: Thread; outgoing: Thread } | null => {
    if (!membership) return null;
    const thread = threadOf(membership);
    const whole = { ...thread, since: ZERO_STAMP };
    return { incoming: own ? whole : thread, outgoing: own && partners ? whole : thread };
  },
);

export function selectPartnerName(state: State): string {
  const t = translator(selectLocale(state));
  return selectPartner(state)?.nickname || t(UNNAMED_PARTNER);
}

/** Null if the partner's phone takes no push. */
export const selectPartnerToken = (state: State): string | null =>
  selectPartner(state)?.pushToken ?? null;

export const selectPartnerTakesPushes = (state: State): boolean =>
  ![null, selectDeadToken(state)].includes(selectPartnerToken(state));

export const selectPartnerHearsNothing = (state: State): boolean =>
  selectPartnerNotifications(state)?.enabled === false;

/** The notes read so far, oldest first. */
export const selectThread = createSelector([selectPages], (pages) =>
  pages.flatMap(({ notes }) => notes.filter(isShown)),
);

/** The thread's last note, if it is this member's. */
export function selectJustSentId(state: State): string | null {
  const last = selectThread(state).at(-1);
  return last?.author === selectMemberId(state) ? last.id : null;
}

export const selectHasDamagedNotes = (state: State): boolean =>
  selectPages(state).some(({ damaged }) => damaged);

/** What this partner has yet to confirm, oldest first. */
export const selectPendingEntries = createSelector(
  [selectOutbox, selectPairThreads],
  (outbox, threads) =>
    Object.values(outbox)
      .filter((entry) => threads && isEntryOf(threads.outgoing, entry))
      .sort(byStamp),
);

/** An unsent note may still be on the partner's widget. */
export const selectIsUnsending = createSelector(
  [selectPendingEntries, selectPartnerToken],
  (entries, token) =>
    entries.some(
      (entry) => entry.change === "unsend" && (!hasLeft(entry) || Boolean(token && entry.push)),
    ),
);

/** Those that owe a push which could go now. */
export const selectUnpushedEntries = createSelector(
  [selectPendingEntries, selectPartnerToken, selectIsOnline, selectIsActiveDevice],
  (entries, token, isOnline, isActive) =>
    token && isOnline && isActive ? entries.filter((entry) => entry.push && !hasFailed(entry)) : [],
);

/** The id of the outbox entry whose turn it is. One that the cloud has needs the relay no more. */
export const selectNextEntryId = createSelector(
  [selectPendingEntries, selectUnpushedEntries, selectAttempts, selectIsInRoom],
  (entries, unpushed, attempts, isInRoom) => {
    if (Object.values(attempts).filter((stage) => stage === "asking").length >= MOST_ASKING)
      return null;
    const due = new Set(unpushed);
    const next = entries.find(
      (entry) =>
        !attempts[entry.id] &&
        (due.has(entry) || (isInRoom && !entry.publishedIn && !hasFailed(entry))),
    );
    return next?.id ?? null;
  },
);

/** The threads that the counter in use still delivers to: the partner's, and any that a leave is finishing. */
const selectOpenThreads = createSelector(
  [selectPairThreads, selectLeaveTasks, selectIdentity],
  (threads, leaves, identity) => [
    ...(threads ? [threads.outgoing] : []),
    ...leaves
      .filter(({ membership }) => membership.copyId === identity?.copyId)
      .map(({ membership, leftAt }) => ({ ...threadOf(membership), until: leftAt })),
  ],
);

export function selectNoteState(state: State, { id }: Note): NoteState {
  return noteState(selectOutbox(state)[id], selectOpenThreads(state));
}

/** How many more drawings and photos this phone may send; `Infinity` with Plus. */
export const selectMediaNotesLeft = (state: State): number =>
  Math.max(0, selectAllowance(state).mediaNotes - selectFreeMediaNotes(state).length);

/** Today, for whichever of the two is further ahead, as far as the partner shares their time zone. */
export function selectLaterToday(state: State): Day {
  const [today, zone] = [selectToday(state), selectPartner(state)?.timeZone];
  const theirs = zone ? dayAt(selectNow(state), zone) : today;
  return theirs > today ? theirs : today;
}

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
  if (featured?.id === selectOpenedId(state)) return null;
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
