import type { Day, Instant } from "@/domain/calendar";
import { objectFormat } from "@/domain/envelope";
import type { Ledger } from "@/domain/records/ledger";
import type { OwnDate, Photo } from "@/domain/records/model";
import { readAll } from "@/domain/records/read";
import { ZERO_STAMP } from "@/domain/records/stamp";
import { formerPartnerIn, ownIdsAmong } from "@/domain/sharing/carryOver";
import type {
  Invite,
  Joining,
  Keyring,
  Membership,
  Pairing,
  PairingState,
  Task,
} from "@/domain/sharing/pairingState";
import { leaveTask } from "@/domain/sharing/transition";
import type { CopyIds } from "@/domain/sync/catalog";
import { digest } from "@/domain/sync/digest";
import type { InviteClaim } from "@/services/InviteApi";

import { copyIdOf } from "./format1";

type OldMembership = Omit<Membership, "copyId" | "since"> & { counterId: string };

type OldJoining = Omit<Joining, "stage" | "copyId" | "belongings"> & {
  belongings: { startDate: Day | null; photos: boolean; dates: boolean };
  shelfId: string | null;
};

type Errand = { queuedAt: Instant } & (
  | { kind: "confirm" | "withdraw"; claim: InviteClaim }
  | { kind: "close"; account: string; address: string }
  | ({ kind: "farewell" } & OldMembership)
  | { kind: "retreat"; account: string; joining: OldJoining }
);

interface OldKeyring {
  copyId: string | null;
  bond: (OldMembership & { stage: "inviting" | "paired" }) | null;
  joining: OldJoining | null;
  parting: { nickname: string } | null;
  errands: Errand[];
}

export const OLD_KEYRING = objectFormat<OldKeyring>(1, ({ errands }) => Array.isArray(errands));

/** `owner` is the counter that was in use, under its format 1 ids. */
export function migrateKeyring(
  old: OldKeyring,
  owner: (CopyIds & { shelfId?: string }) | null,
  ledger: Ledger = {},
): Keyring {
  function membershipOf<Old extends OldMembership>(part: Old): Old & Membership {
    const copyId = copyIdOf({ ...part, copyId: old.copyId ?? "" });
    return { ...part, copyId, since: ZERO_STAMP, hasFormat1: true };
  }

  function joiningOf({ shelfId, belongings, ...joining }: OldJoining): Joining {
    const self = owner?.memberId ?? "";
    const own = (items: (Photo | OwnDate)[]): string[] =>
      ownIdsAmong(items, self, formerPartnerIn(ledger, self) !== null);
    return {
      ...joining,
      stage: "joining",
      copyId: owner && shelfId === owner.shelfId ? copyIdOf(owner) : digest(joining.ticket.id),
      belongings: {
        startDate: belongings.startDate,
        photos: belongings.photos ? own(readAll<Photo>(ledger.photos)) : [],
        dates: belongings.dates ? own(readAll<OwnDate>(ledger.dates)) : [],
      },
      hasFormat1: true,
    };
  }

  function taskOf(errand: Errand): Task {
    switch (errand.kind) {
      case "confirm":
        return { kind: "confirm", account: null, claim: errand.claim };
      case "withdraw":
        return { kind: "withdraw", account: null, claim: errand.claim, invite: null };
      case "close":
        return errand;
      case "farewell":
        return leaveTask(membershipOf(errand));
      case "retreat":
        return { kind: "cancel_join", account: errand.account, joining: joiningOf(errand.joining) };
    }
  }

  function stateOf({ copyId, bond, joining, parting }: OldKeyring): PairingState {
    // A keychain can outlive an uninstall, so keys counted only beside the counter they were made for.
    if (copyId !== null && copyId !== owner?.copyId) return { stage: "none" };
    if (joining) return joiningOf(joining);
    const fits = bond && bond.counterId === owner?.counterId && bond.memberId === owner.memberId;
    if (fits) return membershipOf(bond) as Membership as Invite | Pairing;
    return copyId === null
      ? { stage: "none" }
      : { stage: "single", leftBy: parting?.nickname ?? null };
  }

  return {
    pairing: stateOf(old),
    tasks: old.errands.map((errand) => ({ ...taskOf(errand), queuedAt: errand.queuedAt })),
  };
}
