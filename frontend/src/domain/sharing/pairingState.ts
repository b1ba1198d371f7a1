import { millisecondsInDay } from "date-fns/constants";

import type { InviteClaim } from "@sincewe/protocol/invites";

import type { Day, Instant } from "../calendar";
import { objectFormat } from "../envelope";
import type { Belongings } from "./carryOver";
import type { StretchedCode } from "./code";
import type { Preview, Reply, Rest } from "./inviteParts";
import type { Thread } from "../notes/note";
import type { MemberId } from "../records/model";
import { isPlainObject } from "../records/shape";
import type { Stamp } from "../records/stamp";

/** One side's hold on an invite, with the key that opens its parts. */
export type Ticket = InviteClaim & StretchedCode;

/** What sync and notes need to reach the partner. It exists from the moment an invite is made. */
export interface Channel {
  sharedId: string;
  ownAddress: string;
  /** Seals what is published before the two have met; base64. */
  inviteKey: string;
  /** Null until the invite is accepted. */
  partner: { id: MemberId; address: string; pairKey: string } | null;
}

/** One person's part in a shared space. */
export interface Membership {
  /** The copy of the counter that is shared there. */
  copyId: string;
  memberId: MemberId;
  /** The cloud account that the space was entered with. */
  account: string;
  channel: Channel;
  /** Notes stamped before this are from an earlier pairing. */
  since: Stamp;
  /** The space may hold items in format 1, and the partner may still write them. */
  hasFormat1?: boolean;
}

export interface Invite extends Membership {
  stage: "inviting";
  code: string;
  ticket: Ticket;
  secretKey: string;
  /** Null until the server is known to hold the invite. */
  expiresAt: Instant | null;
}

/** A join that has begun. It holds all it needs to go on after any interruption, on any phone. */
export interface Joining {
  stage: "joining";
  /** The copy that the inviter's counter becomes. */
  copyId: string;
  account: string;
  ticket: Ticket;
  secretKey: string;
  preview: Preview;
  reply: Reply;
  belongings: Belongings;
  /** Null until the server has said that this phone won the invite. */
  rest: Rest | null;
  hasFormat1?: boolean;
}

export interface Pairing extends Membership {
  stage: "paired";
  safetyNumber: string;
  /** From the invite or its reply, for use until the partner's own record arrives. */
  partnerNickname: string;
  /** The last start date that this person set or was told of. */
  knownStartDate: Day;
  /** Only for the one who joined, whose counter is older than their time with it. */
  joinedAt?: Instant;
  /** The shared space can't be found, though the partner has left no notice. */
  isPaused?: boolean;
  /** This person has said that the partner is not the one whose id they have. */
  isSomeoneNew?: boolean;
}

/** docs/architecture.md draws these. */
export type PairingState =
  /** This phone has never shared, or has lost its keys. */
  | { stage: "none" }
  /** `leftBy` names a partner who has left, until this person says what to do with their copy. */
  | { stage: "single"; leftBy: string | null }
  | Invite
  | Joining
  | Pairing;

/** Hands a former partner what they are owed and the leave notice, and takes what they had sent. */
export interface LeaveTask {
  kind: "leave";
  membership: Membership;
  /** Nothing stamped later is offered. */
  leftAt: Stamp;
}

/** Format 1 didn't always note a task's cloud account. Such a task runs under any. */
export type Task = { account: string | null } & (
  | LeaveTask
  /** Erases the part of an invite that this phone has read. */
  | { kind: "confirm"; claim: InviteClaim }
  /** `invite` is null on one that format 1 queued. */
  | { kind: "withdraw"; claim: InviteClaim; invite: Invite | null }
  /** Undoes a join that was given up, however far it got. */
  | { kind: "cancel_join"; joining: Joining }
  | { kind: "close"; address: string; notBefore?: Instant }
  /** Clears the private space. `isAllowed` once the cloud has named this phone as the active one. */
  | { kind: "erase"; copyIds: string[]; isAllowed: boolean }
);

/** Work that is owed to the server or the cloud. It outlasts the counter. */
export type PendingTask = Task & { queuedAt: Instant };

/** How long a task waits for a partner's answer, or for its cloud account. */
export const TASK_LIFETIME_MS = 30 * millisecondsInDay;

/** All that sharing keeps. It is one value, so that each step is saved whole or not at all. */
export interface Keyring {
  pairing: PairingState;
  tasks: PendingTask[];
}

export const EMPTY_KEYRING: Keyring = { pairing: { stage: "none" }, tasks: [] };

export const KEYRING = objectFormat<Keyring>(
  2,
  ({ pairing, tasks }) => isPlainObject(pairing) && Array.isArray(tasks),
);

export function membershipOf(state: PairingState): Invite | Pairing | null {
  return state.stage === "inviting" || state.stage === "paired" ? state : null;
}

/** The notes that were written in this pairing. */
export function threadOf({ memberId, channel, since }: Membership): Thread {
  return { self: memberId, partner: channel.partner?.id ?? null, since };
}

export function tasksOfKind<Kind extends Task["kind"]>(
  { tasks }: Keyring,
  kind: Kind,
): (PendingTask & { kind: Kind })[] {
  return tasks.filter((task): task is PendingTask & { kind: Kind } => task.kind === kind);
}
