import type { InviteClaim } from "@sincewe/protocol/invites";

import type { Day, Instant } from "../calendar";
import { joinerIdIn, type Reply, type Rest } from "./inviteParts";
import { agree } from "./keyAgreement";
import type { Invite, Joining, Membership, Pairing, PairingState, Task } from "./pairingState";
import { laterStamp, type Stamp, ZERO_STAMP } from "../records/stamp";

interface Ending {
  at: Stamp;
  /** Where the thread begins, if the two had taken up their earlier one again. */
  since?: Stamp;
}

export type PairingEvent =
  | { type: "invite_drafted"; invite: Invite }
  | { type: "invite_listed"; expiresAt: Instant }
  | { type: "reply_received"; reply: Reply; startDate: Day }
  | { type: "join_started"; joining: Joining }
  | { type: "join_accepted"; rest: Rest }
  | { type: "join_finished"; at: Instant }
  | {
      type: "noted";
      facts: Partial<Pick<Pairing, "knownStartDate" | "isPaused" | "isSomeoneNew" | "hasFormat1">>;
    }
  | ({ type: "partner_left"; nickname: string } & Ending)
  /** This person cancels, gives up or leaves, or an invite runs out. */
  | ({ type: "ended" } & Ending);

export interface Outcome {
  state: PairingState;
  /** What is now owed, beside any earlier tasks. */
  tasks: Task[];
}

const to = (state: PairingState, ...tasks: Task[]): Outcome => ({ state, tasks });

/** Every step of a pairing's life. An event that doesn't fit the state changes nothing. */
export function transition(state: PairingState, event: PairingEvent): Outcome {
  const isFree = state.stage === "none" || state.stage === "single";
  switch (event.type) {
    case "invite_drafted": {
      const isRedraft = state.stage === "inviting" && state.expiresAt === null;
      return to(isFree || isRedraft ? event.invite : state);
    }
    case "invite_listed":
      return to(state.stage === "inviting" ? { ...state, expiresAt: event.expiresAt } : state);
    case "reply_received":
      if (state.stage !== "inviting") return to(state);
      return to(invitersPairing(state, event.reply, event.startDate), confirmTask(state));
    case "join_started":
      return to(isFree ? event.joining : state);
    case "join_accepted":
      if (state.stage !== "joining") return to(state);
      return to({ ...state, rest: event.rest }, confirmTask(state));
    case "join_finished":
      if (state.stage !== "joining" || !state.rest) return to(state);
      return to({ ...joinersPairing(state, state.rest), joinedAt: event.at });
    case "noted":
      return to(state.stage === "paired" ? { ...state, ...event.facts } : state);
    case "partner_left":
      if (state.stage !== "paired") return to(state);
      return to({ stage: "single", leftBy: event.nickname }, ...tasksToEnd(state, event));
    case "ended":
      return to({ stage: "single", leftBy: null }, ...tasksToEnd(state, event));
  }
}

function tasksToEnd(state: PairingState, { at, since }: Ending): Task[] {
  switch (state.stage) {
    case "inviting":
      return [{ kind: "withdraw", account: state.account, claim: claimOf(state), invite: state }];
    case "joining":
      return [{ kind: "cancel_join", account: state.account, joining: state }];
    case "paired":
      return [leaveTask({ ...state, since: since ?? state.since }, at)];
    default:
      return [];
  }
}

/** With no `leftAt`, the two never shared anything, and only the notice is owed. */
export function leaveTask(pairing: Membership, leftAt: Stamp = ZERO_STAMP): Task {
  const { copyId, memberId, account, channel, since, hasFormat1 } = pairing;
  const membership = { copyId, memberId, account, channel, since, hasFormat1 };
  return { kind: "leave", account, membership, leftAt };
}

export function confirmTask(state: Invite | Joining): Task {
  return { kind: "confirm", account: state.account, claim: claimOf(state) };
}

function claimOf({ ticket: { id, secret } }: Invite | Joining): InviteClaim {
  return { id, secret };
}

export function invitersPairing(invite: Invite, reply: Reply, startDate: Day): Pairing {
  const { account, copyId, memberId, channel, secretKey } = invite;
  const { pairKey, safetyNumber } = agree(secretKey, reply.publicKey, channel.sharedId);
  const address = reply.address ?? channel.ownAddress;
  return {
    stage: "paired",
    account,
    copyId,
    memberId,
    channel: { ...channel, partner: { id: joinerIdIn(reply, memberId), address, pairKey } },
    since: laterStamp(invite.since, reply.since ?? ZERO_STAMP),
    safetyNumber,
    isPaused: false,
    partnerNickname: reply.nickname,
    knownStartDate: startDate,
    hasFormat1: invite.hasFormat1,
  };
}

export function joinersPairing(joining: Joining, rest: Rest): Pairing {
  const { account, copyId, secretKey, preview, reply, belongings } = joining;
  const { address, sharedId, inviteKey, memberId: inviterId } = rest;
  const { pairKey, safetyNumber } = agree(secretKey, preview.publicKey, sharedId);
  return {
    stage: "paired",
    account,
    copyId,
    memberId: joinerIdIn(reply, inviterId),
    channel: {
      sharedId,
      inviteKey,
      ownAddress: reply.address ?? address,
      partner: { id: inviterId, address, pairKey },
    },
    since: laterStamp(rest.since ?? ZERO_STAMP, reply.since ?? ZERO_STAMP),
    safetyNumber,
    isPaused: false,
    partnerNickname: preview.nickname,
    knownStartDate: belongings.startDate ?? preview.startDate,
    hasFormat1: joining.hasFormat1,
  };
}
