import { createSelector } from "@reduxjs/toolkit";

import type { Day } from "@/domain/calendar";
import type { MemberId } from "@/domain/records/model";
import { readMember } from "@/domain/records/read";
import { formerPartnerIn } from "@/domain/sharing/carryOver";
import type { Channel } from "@/domain/sharing/channel";
import {
  type Invite,
  type Joining,
  keyringFor,
  type Pairing,
  type Parting,
} from "@/domain/sharing/keyring";
import { theirTime } from "@/domain/sharing/theirTime";

import { selectNow, selectTimeZone } from "../phone/slice";
import { selectCounter, selectIdentity, selectLedger, selectMemberId } from "../records/selectors";
import type { State } from "../types";
import type { NotificationStatus } from "./slice";

export const selectKeyring = createSelector(
  [(state: State) => state.sharing.keyring, selectIdentity],
  keyringFor,
);

export const selectJoining = (state: State): Joining | null => selectKeyring(state).joining;
export const selectParting = (state: State): Parting | null => selectKeyring(state).parting;

export const selectChannel = (state: State): Channel | null =>
  selectKeyring(state).bond?.channel ?? null;

export function selectInvite(state: State): Invite | null {
  const { bond } = selectKeyring(state);
  return bond?.stage === "inviting" ? bond : null;
}

/** Only the server can say whether it expired, or was accepted in time. */
export function selectIsInviteOverdue(state: State): boolean {
  return (selectInvite(state)?.expiresAt ?? Infinity) <= selectNow(state);
}

export function selectPairing(state: State): Pairing | null {
  const { bond } = selectKeyring(state);
  return bond?.stage === "paired" ? bond : null;
}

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

/** The records came back, from a backup or a phone's restore, but the keys to the partner didn't. */
export function selectHasLostKeys(state: State): boolean {
  return selectKeyring(state).copyId === null && selectFormerPartner(state) !== null;
}

export function selectIsOnOtherAccount(state: State): boolean {
  const { account } = state.sharing;
  const { bond } = selectKeyring(state);
  return bond !== null && account !== null && account !== bond.account;
}

/** The start date as it was, while this person hasn't been told that the partner changed it. */
export function selectReplacedStartDate(state: State): Day | null {
  const counter = selectCounter(state);
  const known = selectPairing(state)?.knownStartDate;
  if (!known || counter?.startDateSetBy !== selectPartnerId(state)) return null;
  return counter.startDate === known ? null : known;
}
