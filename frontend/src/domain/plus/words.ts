import { type Message, msg } from "@/locales";

import { dayAt, formatDay, type Instant, type TimeZone } from "../calendar";
import type { Entitlement } from "./entitlement";
import type { Plan, Purchase } from "../records/model";

export interface PlusWords {
  title: string;
  message: string;
}

interface Reader {
  now: Instant;
  locale: string;
  timeZone: TimeZone;
}

export const PLAN_TITLES: Record<Plan, string> = {
  monthly: "Monthly",
  yearly: "Yearly",
  lifetime: "Lifetime",
};

export const AWAITING_APPROVAL: PlusWords = {
  title: "Waiting for approval",
  message: "Plus unlocks by itself once the store confirms your purchase.",
};

/** `held` is what counts after buying `bought`, which may wait for the end of a paid period. */
export function confirmPurchase(held: Purchase, bought: Plan = held.plan): Message {
  if (held.isStillSubscribed)
    return msg("Plus is yours for good. Cancel your subscription in Settings.");
  return held.willRenew && held.plan !== bought
    ? msg("Your plan changes when it next renews.")
    : msg("Plus is yours.");
}

export function describeEntitlement(held: Entitlement, reader: Reader): PlusWords {
  const own = held.isTrial ? "You have Plus on a free trial" : "You have Plus";
  const title = held.source === "partner" ? "Plus is shared by your partner" : own;
  return { title, message: describePlan(held, reader) };
}

export function describeUnconfirmedRenewal(dueAt: Instant, reader: Reader): PlusWords {
  return {
    title: "Your partner's plan may still cover you",
    message: `It was due to renew on ${dateOf(dueAt, reader)}. Ask them to open SinceWe before you buy.`,
  };
}

function describePlan(held: Entitlement, reader: Reader): string {
  const { expiresAt, willRenew, isTrial, isStillSubscribed } = held;
  if (expiresAt === null) {
    return isStillSubscribed ? "Lifetime plan" : "Lifetime plan, nothing more to pay";
  }
  const [plan, date] = [PLAN_TITLES[held.plan], dateOf(expiresAt, reader)];
  if (!willRenew) return isTrial ? `Free trial, ends on ${date}` : `${plan} plan, ends on ${date}`;
  if (expiresAt <= reader.now) return `${plan} plan, was due to renew on ${date}`;
  return isTrial ? `${plan} plan, first payment on ${date}` : `${plan} plan, renews on ${date}`;
}

function dateOf(instant: Instant, { locale, timeZone }: Reader): string {
  return formatDay(dayAt(instant, timeZone), locale);
}
