import { millisecondsInDay } from "date-fns/constants";

import type { Instant } from "@/domain/calendar";
import type { Plan } from "@/domain/records/model";

export const TRIAL_DAYS = 7;
const PERIOD_DAYS = { monthly: 30, yearly: 365 };

type Period = keyof typeof PERIOD_DAYS;

export interface Subscription {
  plan: Period;
  expiresAt: Instant;
  isTrial: boolean;
  /** Null once it is cancelled. */
  renewsAs: Period | null;
}

/** What the store knows about one customer. It is plain JSON. */
export interface Account {
  /** It stays once it has run out, since only a first subscription has a trial. */
  subscription: Subscription | null;
  ownsLifetime: boolean;
  awaitingApproval: Plan | null;
}

export const NEW_ACCOUNT: Account = {
  subscription: null,
  ownsLifetime: false,
  awaitingApproval: null,
};

export function afterSale(account: Account, plan: Plan, now: Instant): Account {
  const sold = { ...account, awaitingApproval: null };
  if (plan === "lifetime") return { ...sold, ownsLifetime: true };

  // Only an upgrade starts at once. Resuming or moving down leaves the paid period as it is.
  const running = subscriptionAt(account, now);
  const isUpgrade = running?.plan === "monthly" && plan === "yearly";
  if (running && !isUpgrade) return { ...sold, subscription: { ...running, renewsAs: plan } };

  const isTrial = plan === "yearly" && !account.subscription;
  const expiresAt = now + (isTrial ? TRIAL_DAYS : PERIOD_DAYS[plan]) * millisecondsInDay;
  return { ...sold, subscription: { plan, expiresAt, isTrial, renewsAs: plan } };
}

/** The subscription as it stands at `now`: renewed as often as was due, or null once it has run out. */
export function subscriptionAt({ subscription }: Account, now: Instant): Subscription | null {
  if (!subscription || subscription.expiresAt > now) return subscription;
  const { renewsAs, expiresAt } = subscription;
  if (!renewsAs) return null;

  const period = PERIOD_DAYS[renewsAs] * millisecondsInDay;
  const renewals = Math.floor((now - expiresAt) / period) + 1;
  return { plan: renewsAs, expiresAt: expiresAt + renewals * period, isTrial: false, renewsAs };
}
