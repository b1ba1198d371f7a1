import type { Plan } from "@/domain/records/model";
import { type Message, msg } from "@/locales";
import type { Offer } from "@/services/Billing";

export const PLAN_WORDS: Record<Plan, { title: Message; period: Message; cost: Message }> = {
  monthly: {
    title: msg("Monthly|a plan"),
    period: msg("a month|under a price"),
    cost: msg("{price} a month"),
  },
  yearly: {
    title: msg("Yearly|a plan"),
    period: msg("a year|under a price"),
    cost: msg("{price} a year"),
  },
  lifetime: {
    title: msg("Lifetime|a plan"),
    period: msg("once|under a price"),
    cost: msg("{price} once"),
  },
};

const SUBSCRIPTION_TERMS = {
  monthly: {
    paid: msg("Monthly: {price} a month until you cancel."),
    trial: msg(
      "Monthly: free for {days, plural, one {# day} other {# days}}, then {price} a month.",
    ),
  },
  yearly: {
    paid: msg("Yearly: {price} a year until you cancel."),
    trial: msg("Yearly: free for {days, plural, one {# day} other {# days}}, then {price} a year."),
  },
};

export function offerNote({ plan, trialDays: days }: Offer): Message {
  if (days) return msg("{days, plural, one {#-day free trial} other {#-day free trial}}", { days });
  return plan === "lifetime" ? msg("Yours for good|Plus, bought once") : msg("Cancel any time");
}

export function buyLabel({ plan, trialDays }: Offer): Message {
  if (trialDays) return msg("Start free trial");
  return plan === "lifetime" ? msg("Buy Plus") : msg("Subscribe");
}

/** Names the plan, since its card may be scrolled out of view. */
export function billingTerms(offer: Offer, isSubscribed: boolean): Message {
  const { plan, displayPrice: price, trialDays: days } = offer;
  if (plan === "lifetime") {
    return isSubscribed
      ? msg("Lifetime: pay {price} once. Your subscription goes on until you cancel it.", { price })
      : msg("Lifetime: pay {price} once. Nothing renews.", { price });
  }
  const { paid, trial } = SUBSCRIPTION_TERMS[plan];
  return days ? { ...trial, values: { days, price } } : { ...paid, values: { price } };
}

/** Whole percent saved against twelve monthly payments, never rounded up. */
export function yearlySaving(offers: readonly Offer[]): number {
  const [monthly, yearly] = ["monthly", "yearly"].map(
    (plan) => offers.find((offer) => offer.plan === plan)?.price,
  );
  return monthly && yearly ? Math.max(0, Math.floor(100 - (100 * yearly) / (12 * monthly))) : 0;
}
