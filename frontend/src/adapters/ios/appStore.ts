import { APP_ID } from "@/constants/appIds";
import { type Plan, PLANS, type Purchase } from "@/domain/records/model";
import type { Billing } from "@/services/Billing";

import type { Entitlement, Product, StoreKit } from "../../../modules/store-kit/StoreKit";

const DAYS_IN = { day: 1, week: 7, month: 30, year: 365 };

export const productId = (plan: Plan): string => `${APP_ID}.plus.${plan}`;

export function createAppStore(store: StoreKit): Billing {
  const current = async (): Promise<Purchase | null> => longestOf(await store.entitlements());

  return {
    canSell: true,
    async getPlans() {
      const products = await store.products(PLANS.map(productId));
      if (products.length === 0) throw new Error("The App Store has none of the plans");
      return PLANS.flatMap((plan) =>
        products
          .filter(({ id }) => id === productId(plan))
          .map(({ price, displayPrice, intro }) => ({
            plan,
            price,
            displayPrice,
            trialDays: trialDays(intro),
          })),
      );
    },
    async purchase(plan) {
      const sale = await store.purchase(productId(plan));
      if (sale.status !== "purchased") return sale;
      const purchase = longestOf([sale.entitlement, ...(await store.entitlements())]);
      if (!purchase) throw new Error("The App Store sold nothing that unlocks Plus");
      return { status: "purchased", purchase };
    },
    restore: async () => ((await store.sync()) ? current() : "cancelled"),
    current,
    onChange(listener) {
      const subscription = store.addListener("onTransaction", listener);
      return () => subscription.remove();
    },
  };
}

function trialDays(intro: Product["intro"]): number | null {
  return intro?.isFree && intro.isEligible && intro.unit ? intro.units * DAYS_IN[intro.unit] : null;
}

function longestOf(entitlements: Entitlement[]): Purchase | null {
  const end = ({ expiresAt }: Purchase): number => expiresAt ?? Number.MAX_SAFE_INTEGER;
  const [longest, ...others] = entitlements.flatMap(purchasesIn).sort((a, b) => end(b) - end(a));
  // Buying a lifetime plan doesn't end a subscription: only its owner can.
  const isStillSubscribed = longest?.plan === "lifetime" && others.some((each) => each.willRenew);
  return isStillSubscribed ? { ...longest, isStillSubscribed } : (longest ?? null);
}

function purchasesIn(entitlement: Entitlement): Purchase[] {
  const plan = PLANS.find((each) => productId(each) === entitlement.productId);
  if (!plan || entitlement.isFamilyShared || entitlement.isUpgraded) return [];
  if (plan === "lifetime") return [{ plan, expiresAt: null, willRenew: false }];
  // Offline the store may not know about renewal, and a plan renews until it is cancelled.
  const { expiresAt = 0, graceEndsAt = 0, willRenew = true } = entitlement;
  const purchase = { plan, expiresAt: Math.round(Math.max(expiresAt, graceEndsAt)), willRenew };
  // The free trial is the only introductory offer.
  return [entitlement.isIntroductory ? { ...purchase, isTrial: true } : purchase];
}
