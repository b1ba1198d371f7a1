import type { InviteClaim } from "@sincewe/protocol/invites";

import type { Day, Instant } from "../calendar";
import type { Belongings } from "./carryOver";
import type { Channel } from "./channel";
import type { StretchedCode } from "./code";
import type { Preview, Reply, Rest } from "./inviteParts";
import type { MemberId } from "../records/model";
import { isPlainObject } from "../records/shape";

/** One side's hold on an invite, with the key that opens its parts. */
export type Ticket = InviteClaim & StretchedCode;

export interface Membership {
  counterId: string;
  memberId: MemberId;
  /** The cloud account that the space was entered with. */
  account: string;
  channel: Channel;
}

export interface Invite extends Membership {
  stage: "inviting";
  code: string;
  ticket: Ticket;
  secretKey: string;
  /** Null until the server is known to hold the invite. */
  expiresAt: Instant | null;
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
}

/** A join that has begun. It holds all it needs to go on after any interruption. */
export interface Joining {
  account: string;
  ticket: Ticket;
  secretKey: string;
  preview: Preview;
  reply: Reply;
  belongings: Belongings;
  /** Null until the server has said that this phone won the invite. */
  rest: Rest | null;
  /** The shelf that was last filled with the inviter's counter. */
  shelfId: string | null;
}

export interface ServerTask {
  kind: "confirm" | "withdraw";
  claim: InviteClaim;
}

/** Says that this member left, then closes the space: at once, or when the partner answers. */
interface Farewell extends Membership {
  kind: "farewell";
  awaitsAnswer: boolean;
}

export type CloudTask = { account: string } & (
  | { kind: "close"; address: string }
  | Farewell
  /** Undoes a join that was given up, however far it got. */
  | { kind: "retreat"; joining: Joining }
);

export type Task = ServerTask | CloudTask;

/** Work that is owed to the server or the cloud. It outlasts the counter. */
export type Errand = Task & { queuedAt: Instant };

/** The partner has left, and this person hasn't yet said what to do with their copy. */
export interface Parting {
  nickname: string;
}

/** All that sharing keeps. It is one value, so that each step is saved whole or not at all. */
export interface Keyring {
  /** The copy that these keys belong to; null when they were saved with no counter. */
  copyId: string | null;
  bond: Invite | Pairing | null;
  joining: Joining | null;
  parting: Parting | null;
  errands: Errand[];
}

export const EMPTY_KEYRING: Keyring = {
  copyId: null,
  bond: null,
  joining: null,
  parting: null,
  errands: [],
};

export function isKeyring(value: unknown): value is Keyring {
  if (!isPlainObject(value) || !Array.isArray(value.errands)) return false;
  return [value.bond, value.joining, value.parting].every(
    (part) => part === null || isPlainObject(part),
  );
}

/** A keychain can outlive an uninstall, so keys count only beside the counter they were made for. */
export function keyringFor(
  stored: Keyring,
  owner: { copyId: string; counterId: string; memberId: MemberId } | null,
): Keyring {
  const { copyId, bond, errands } = stored;
  if (copyId !== null && copyId !== owner?.copyId) return { ...EMPTY_KEYRING, errands };
  const fits = !bond || (bond.counterId === owner?.counterId && bond.memberId === owner.memberId);
  return fits ? stored : { ...stored, bond: null };
}

export function serverTask(kind: ServerTask["kind"], { id, secret }: Ticket): ServerTask {
  return { kind, claim: { id, secret } };
}

/** What is still owed once a bond has ended on this phone. */
export function tasksToEnd(bond: Invite | Pairing | null): Task[] {
  if (!bond) return [];
  const { account, channel, counterId, memberId } = bond;
  return bond.stage === "paired"
    ? [{ kind: "farewell", account, counterId, memberId, channel, awaitsAnswer: true }]
    : [
        serverTask("withdraw", bond.ticket),
        { kind: "close", account, address: channel.ownAddress },
      ];
}

export function tasksToGiveUp(joining: Joining | null): Task[] {
  return joining ? [{ kind: "retreat", account: joining.account, joining }] : [];
}
