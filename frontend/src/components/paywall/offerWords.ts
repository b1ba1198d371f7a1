import { PLAN_TITLES } from "@/domain/plus/words";
import type { Plan } from "@/domain/records/model";
import type { Offer } from "@/services/Billing";

export const PERIODS: Record<Plan, string> = {
  monthly: "a month",
  yearly: "a year",
  lifetime: "once",
};

export function cost({ plan, displayPrice }: Offer): string {
  return `${displayPrice} ${PERIODS[plan]}`;
}

export function offerNote({ plan, trialDays }: Offer): string {
  if (trialDays) return `${trialDays}-day free trial`;
  return plan === "lifetime" ? "Yours for good" : "Cancel any time";
}

export function buyLabel({ plan, trialDays }: Offer): string {
  if (trialDays) return "Start free trial";
  return plan === "lifetime" ? "Buy Plus" : "Subscribe";
}

/** Names the plan, since its card may be scrolled out of view. */
export function billingTerms(offer: Offer, isSubscribed: boolean): string {
  const { plan, displayPrice, trialDays } = offer;
  if (plan === "lifetime") {
    return isSubscribed
      ? `Lifetime: pay ${displayPrice} once. Your subscription goes on until you cancel it.`
      : `Lifetime: pay ${displayPrice} once. Nothing renews.`;
  }
  return trialDays
    ? `${PLAN_TITLES[plan]}: free for ${trialDays} days, then ${cost(offer)}.`
    : `${PLAN_TITLES[plan]}: ${cost(offer)} until you cancel.`;
}

/** Whole percent saved against twelve monthly payments, never rounded up. */
export function yearlySaving(offers: readonly Offer[]): number {
  const [monthly, yearly] = ["monthly", "yearly"].map(
    (plan) => offers.find((offer) => offer.plan === plan)?.price,
  );
  return monthly && yearly ? Math.max(0, Math.floor(100 - (100 * yearly) / (12 * monthly))) : 0;
}
