import { createSelector } from "@reduxjs/toolkit";

import type { Day } from "@/domain/calendar";
import type { MemberId } from "@/domain/records/model";
import { readMember } from "@/domain/records/read";
import { formerPartnerIn, ownIdsAmong, type Picks } from "@/domain/sharing/carryOver";
import {
  type Channel,
  type Invite,
  type Joining,
  type Keyring,
  membershipOf,
  type Pairing,
  type PairingState,
  tasksOfKind,
} from "@/domain/sharing/pairingState";
import { theirTime } from "@/domain/sharing/theirTime";

import { selectNow, selectTimeZone } from "../phone/slice";
import {
  selectCounter,
  selectIdentity,
  selectLedger,
  selectMemberId,
  selectOwnDates,
  selectPhotos,
  selectRoot,
} from "../records/selectors";
import type { State } from "../types";
import type { NotificationStatus } from "./slice";

export const selectKeyring = (state: State): Keyring => state.sharing.keyring;
export const selectPairingState = (state: State): PairingState => selectKeyring(state).pairing;

/** Null unless the counter in use is shared, or has an invite. */
export function selectMembership(state: State): Invite | Pairing | null {
  const membership = membershipOf(selectPairingState(state));
  return membership && membership.copyId === selectIdentity(state)?.copyId ? membership : null;
}

export const selectChannel = (state: State): Channel | null =>
  selectMembership(state)?.channel ?? null;

export function selectJoining(state: State): Joining | null {
  const pairing = selectPairingState(state);
  return pairing.stage === "joining" ? pairing : null;
}

/** The partner has left, and this person hasn't yet said what to do with their copy. */
export const selectParting = createSelector([selectPairingState], (pairing) =>
  pairing.stage === "single" && pairing.leftBy !== null ? { nickname: pairing.leftBy } : null,
);

export function selectInvite(state: State): Invite | null {
  const membership = selectMembership(state);
  return membership?.stage === "inviting" ? membership : null;
}

/** Only the server can say whether it expired, or was accepted in time. */
export function selectIsInviteOverdue(state: State): boolean {
  return (selectInvite(state)?.expiresAt ?? Infinity) <= selectNow(state);
}

export function selectPairing(state: State): Pairing | null {
  const membership = selectMembership(state);
  return membership?.stage === "paired" ? membership : null;
}

export const selectLeaveTasks = createSelector([selectKeyring], (keyring) =>
  tasksOfKind(keyring, "leave"),
);

/** Null unless the two are sharing. */
export const selectPartnerId = (state: State): MemberId | null =>
  selectChannel(state)?.partner?.id ?? null;

export const selectPartner = createSelector(
  [
    selectPartnerId,
    (state: State) => selectLedger(state).members?.[selectPartnerId(state) ?? ""],
    (state: State) => selectPairing(state)?.partnerNickname ?? "",
  ],
  (id, row, firstNickname) => {
    const partner = id ? readMember(id, row) : null;
    return partner && { ...partner, nickname: partner.nickname || firstNickname };
  },
);

/** The newest of what the relay and the partner's record say. Null while neither has said. */
export const selectPartnerNotifications = createSelector(
  [selectPartner, (state: State) => state.sharing.presence],
  (partner, presence): NotificationStatus | null => {
    if (!partner) return null;
    const { notificationsEnabled: enabled, lastSeen: knownAt } = partner;
    if (enabled === null || knownAt === null) return presence;
    return presence && presence.knownAt >= knownAt ? presence : { enabled, knownAt };
  },
);

export const selectTheirTime = createSelector(
  [selectNow, selectTimeZone, (state: State) => selectPartner(state)?.timeZone, selectCounter],
  (now, ours, theirs, counter) =>
    theirs && counter ? theirTime(now, ours, theirs, counter) : null,
);

/** Null while sharing, and for a counter that was never shared. */
export const selectFormerPartner = createSelector(
  [selectLedger, selectMemberId, selectPartnerId],
  (ledger, memberId, partnerId) => (partnerId ? null : formerPartnerIn(ledger, memberId)),
);

/** What is ticked to come along into a new pairing, before the person picks. */
export const selectOwnPicks = createSelector(
  [selectPhotos, selectOwnDates, selectMemberId, selectFormerPartner],
  (photos, dates, selfId, former): Picks => ({
    photos: ownIdsAmong(photos, selfId, former !== null),
    dates: ownIdsAmong(dates, selfId, former !== null),
  }),
);

/** The records came back, from a backup or a phone's restore, but the keys to the partner didn't. */
export function selectHasLostKeys(state: State): boolean {
  return selectPairingState(state).stage === "none" && selectFormerPartner(state) !== null;
}

export function selectIsOnOtherAccount(state: State): boolean {
  const [{ account }, membership] = [selectRoot(state), selectMembership(state)];
  return membership !== null && account !== null && account !== membership.account;
}

/** The start date as it was, while this person hasn't been told that the partner changed it. */
export function selectReplacedStartDate(state: State): Day | null {
  const counter = selectCounter(state);
  const known = selectPairing(state)?.knownStartDate;
  if (!known || counter?.startDateSetBy !== selectPartnerId(state)) return null;
  return counter.startDate === known ? null : known;
}
