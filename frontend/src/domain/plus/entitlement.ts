import { millisecondsInDay } from "date-fns/constants";

import type { Instant } from "../calendar";
import type { Member, MemberId, Purchase } from "../records/model";

export interface Entitlement extends Purchase {
  source: "self" | "partner";
  payerId: MemberId;
}

type Payer = Pick<Member, "id" | "purchase">;

/** A renewal is known only once the payer's app has run, so a renewing plan gets this long. */
export const RENEWAL_GRACE_MS = 3 * millisecondsInDay;

/** Null without Plus. `partner` is null unless the two are sharing. */
export function entitlementAt(
  now: Instant,
  self: Payer,
  partner: Payer | null,
): Entitlement | null {
  const from = (source: Entitlement["source"], payer: Payer | null): Entitlement | null =>
    payer?.purchase && unlockedUntil(payer.purchase) > now
      ? { ...payer.purchase, source, payerId: payer.id }
      : null;
  return from("self", self) ?? from("partner", partner);
}

function unlockedUntil({ expiresAt, willRenew }: Purchase): Instant {
  return (expiresAt ?? Infinity) + (willRenew ? RENEWAL_GRACE_MS : 0);
}

/** When a plan was due to renew, if that has passed with no word from the store. */
export function overdueRenewal(now: Instant, payer: Payer | null): Instant | null {
  const { expiresAt, willRenew } = payer?.purchase ?? {};
  return willRenew && expiresAt && expiresAt <= now ? expiresAt : null;
}

/**
 * How far ahead widgets and reminders may count on Plus. A plan that will renew counts for ever,
 * until the store says otherwise, so that a renewal needs no open app.
 */
export function plusExpectedUntil(self: Payer, partner: Payer | null): Instant {
  const end = (purchase?: Purchase | null): Instant => {
    if (!purchase) return -Infinity;
    return purchase.willRenew ? Infinity : (purchase.expiresAt ?? Infinity);
  };
  return Math.max(end(self.purchase), end(partner?.purchase));
}
