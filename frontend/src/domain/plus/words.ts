import { type Message, msg } from "@/locales";

import { dayAt, formatDay, type Instant, type TimeZone } from "../calendar";
import type { Entitlement } from "./entitlement";
import type { Plan, Purchase } from "../records/model";

export interface PlusWords {
  title: Message;
  message: Message;
}

interface Reader {
  now: Instant;
  locale: string;
  timeZone: TimeZone;
}

export const AWAITING_APPROVAL: PlusWords = {
  title: msg("Waiting for approval"),
  message: msg("Plus unlocks by itself once the store confirms your purchase."),
};

const SUBSCRIPTION_LINES = {
  monthly: {
    ends: msg("Monthly plan, ends on {date}"),
    overdue: msg("Monthly plan, was due to renew on {date}"),
    trial: msg("Monthly plan, first payment on {date}"),
    renews: msg("Monthly plan, renews on {date}"),
  },
  yearly: {
    ends: msg("Yearly plan, ends on {date}"),
    overdue: msg("Yearly plan, was due to renew on {date}"),
    trial: msg("Yearly plan, first payment on {date}"),
    renews: msg("Yearly plan, renews on {date}"),
  },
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
  const own = held.isTrial ? msg("You have Plus on a free trial") : msg("You have Plus");
  const title = held.source === "partner" ? msg("Plus is shared by your partner") : own;
  return { title, message: describePlan(held, reader) };
}

export function describeUnconfirmedRenewal(dueAt: Instant, reader: Reader): PlusWords {
  return {
    title: msg("Your partner's plan may still cover you"),
    message: msg("It was due to renew on {date}. Ask them to open SinceWe before you buy.", {
      date: dateOf(dueAt, reader),
    }),
  };
}

function describePlan(held: Entitlement, reader: Reader): Message {
  const { plan, expiresAt, willRenew, isTrial, isStillSubscribed } = held;
  if (plan === "lifetime" || expiresAt === null) {
    return isStillSubscribed ? msg("Lifetime plan") : msg("Lifetime plan, nothing more to pay");
  }
  const lines = SUBSCRIPTION_LINES[plan];
  const dated = (line: Message): Message => ({
    ...line,
    values: { date: dateOf(expiresAt, reader) },
  });
  if (!willRenew) return dated(isTrial ? msg("Free trial, ends on {date}") : lines.ends);
  if (expiresAt <= reader.now) return dated(lines.overdue);
  return dated(isTrial ? lines.trial : lines.renews);
}

function dateOf(instant: Instant, { locale, timeZone }: Reader): string {
  return formatDay(dayAt(instant, timeZone), locale);
}
