import isEqual from "fast-deep-equal";

import { isSharedBetween } from "./chunks";
import { type Entry, type Ledger, ledgerOf, rowOf, valuesOf } from "./ledger";
import { merge } from "./merge";
import { AUTHORED_TABLES, type MemberId } from "./model";
import { readMember } from "./read";
import type { Stamp } from "./stamp";
import type { Thread } from "../notes/note";

type Members = Pick<Thread, "self" | "partner">;

/** Most of a chunk is already on the phone. */
export function isNewsTo(ledger: Ledger, [table, id, { fields, deleted }]: Entry): boolean {
  const known = ledger[table]?.[id];
  return known?.deleted !== deleted || !isEqual(known?.fields, fields);
}

/**
 * What is taken of a partner's records. Only a member writes their own member record, so where the
 * partner holds a later value of this person's, as from their last phone, ours is stamped anew.
 */
export function fromPartner(
  entries: readonly Entry[],
  ledger: Ledger,
  { self, partner }: Members,
  stamp: Stamp,
): Ledger {
  const theirs = ledgerOf(
    entries.filter(
      (entry) => isSharedBetween([self, partner], entry) && !rewritesOwn(ledger, self, entry),
    ),
  );
  const ours = ledger.members?.[self];
  const values: Record<string, unknown> = { ...readMember(self, ours), ...valuesOf(ours) };
  const later = Object.entries(ledgerOf(entries).members?.[self]?.fields ?? {})
    .filter(([field, [theirStamp]]) => theirStamp > (ours?.fields[field]?.[0] ?? ""))
    .map(([field]) => [field, values[field] ?? null]);
  if (later.length === 0) return theirs;
  return merge(theirs, { members: { [self]: rowOf(Object.fromEntries(later) as object, stamp) } });
}

/** As with notes, a partner may bring back a memory of this person's or its tombstone, but not change it. */
function rewritesOwn(ledger: Ledger, self: MemberId, [table, id, { fields }]: Entry): boolean {
  if (!AUTHORED_TABLES.includes(table)) return table === "members" && id === self;
  const held = valuesOf(ledger[table]?.[id]);
  return (
    held.addedBy === self &&
    Object.entries(fields).some(([field, [, value]]) => !isEqual(held[field], value))
  );
}

/**
 * What a former partner added before they could hear of the leave, and who they are. Their edits and
 * deletes stay behind, since this copy has been its owner's alone from the moment they left.
 */
export function fromFormerPartner(
  entries: readonly Entry[],
  ledger: Ledger,
  { partner }: Members,
): Ledger {
  const isAddition = ([table, id]: Entry): boolean => table !== "widget" && !ledger[table]?.[id];
  return ledgerOf(
    entries.filter((entry) => isSharedBetween([partner], entry) && isAddition(entry)),
  );
}
