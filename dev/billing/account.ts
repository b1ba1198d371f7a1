import { millisecondsInDay } from "date-fns/constants";

import type { Instant } from "@/domain/calendar";
import type { Plan, Purchase } from "@/domain/records/model";

const TRIAL_DAYS = 7;
const PERIOD_DAYS = { monthly: 30, yearly: 365 };

/** What the store knows about one customer. It is plain JSON. */
export interface Account {
  purchase: Purchase | null;
  awaitingApproval: Plan | null;
  hasSubscribed: boolean;
}

export const NEW_ACCOUNT: Account = {
  purchase: null,
  awaitingApproval: null,
  hasSubscribed: false,
};

export function trialDays(account: Account, plan: Plan): number | null {
  return plan === "yearly" && !account.hasSubscribed ? TRIAL_DAYS : null;
}

export function newPurchase(account: Account, plan: Plan, now: Instant): Purchase {
  if (plan === "lifetime") return { plan, expiresAt: null, willRenew: false };
  const days = trialDays(account, plan) ?? PERIOD_DAYS[plan];
  return { plan, expiresAt: now + days * millisecondsInDay, willRenew: true };
}

/** The purchase as it stands at `now`: renewed as often as was due, or null once it has run out. */
export function purchaseAt({ purchase }: Account, now: Instant): Purchase | null {
  if (!purchase || purchase.plan === "lifetime" || purchase.expiresAt === null) return purchase;
  if (purchase.expiresAt > now) return purchase;
  if (!purchase.willRenew) return null;

  const period = PERIOD_DAYS[purchase.plan] * millisecondsInDay;
  const renewals = Math.floor((now - purchase.expiresAt) / period) + 1;
  return { ...purchase, expiresAt: purchase.expiresAt + renewals * period };
}
