import { expect, test, vi } from "vitest";

import { createAppStore } from "./appStore";

const WEEK_FREE = { isFree: true, isEligible: true, unit: "week", units: 1 };

const product = (plan, intro) => ({
  id: `app.sincewe.plus.${plan}`,
  price: 17.99,
  displayPrice: "17,99 €",
  intro,
});

const owned = (plan, facts) => ({
  productId: `app.sincewe.plus.${plan}`,
  isFamilyShared: false,
  isUpgraded: false,
  ...facts,
});

const plansOf = (...products) => createAppStore({ products: async () => products }).getPlans();
const currentOf = (...all) => createAppStore({ entitlements: async () => all }).current();

test("offers the plans that the store has, in our order and at its prices", async () => {
  expect(await plansOf(product("lifetime"), product("yearly", WEEK_FREE))).toEqual([
    { plan: "yearly", price: 17.99, displayPrice: "17,99 €", trialDays: 7 },
    { plan: "lifetime", price: 17.99, displayPrice: "17,99 €", trialDays: null },
  ]);
  await expect(plansOf()).rejects.toThrow("none of the plans");
});

test.each([{ isEligible: false }, { isFree: false }, { unit: undefined }])(
  "promises no trial when %o",
  async (change) => {
    const [offer] = await plansOf(product("yearly", { ...WEEK_FREE, ...change }));
    expect(offer.trialDays).toBeNull();
  },
);

test("the longest plan counts, and a lifetime is longest", async () => {
  const monthly = owned("monthly", { expiresAt: 100, willRenew: true });
  const yearly = owned("yearly", { expiresAt: 900.4, willRenew: false });
  expect(await currentOf()).toBeNull();
  expect(await currentOf(monthly, yearly)).toEqual({
    plan: "yearly",
    expiresAt: 900,
    willRenew: false,
  });
  expect(await currentOf(yearly, owned("lifetime"))).toEqual({
    plan: "lifetime",
    expiresAt: null,
    willRenew: false,
  });
});

test("a grace period lengthens a plan, and one of unknown renewal renews", async () => {
  expect(await currentOf(owned("monthly", { expiresAt: 100, graceEndsAt: 160 }))).toEqual({
    plan: "monthly",
    expiresAt: 160,
    willRenew: true,
  });
});

test("a family member's plan, a replaced plan and another product unlock nothing", async () => {
  const family = owned("lifetime", { isFamilyShared: true });
  const replaced = owned("monthly", { expiresAt: 100, isUpgraded: true });
  expect(await currentOf(family, replaced, owned("tip"))).toBeNull();
});

test("a sale counts before the store lists it, and never hides a longer plan", async () => {
  const entitlement = owned("monthly", { expiresAt: 100 });
  const purchase = vi.fn(async () => ({ status: "purchased", entitlement }));
  const buy = (...all) =>
    createAppStore({ purchase, entitlements: async () => all }).purchase("monthly");
  expect(await buy()).toMatchObject({ status: "purchased", purchase: { plan: "monthly" } });
  expect(await buy(owned("lifetime"))).toMatchObject({ purchase: { plan: "lifetime" } });
  expect(purchase).toHaveBeenCalledWith("app.sincewe.plus.monthly");
});

test.each(["pending", "cancelled"])("a %s sale grants nothing", async (status) => {
  const billing = createAppStore({ purchase: async () => ({ status }) });
  expect(await billing.purchase("yearly")).toEqual({ status });
});

test("restoring signs in before it looks", async () => {
  const all = [];
  const store = {
    sync: async () => all.push(owned("lifetime")),
    entitlements: async () => [...all],
  };
  expect(await createAppStore(store).restore()).toMatchObject({ plan: "lifetime" });
});

test("a cancelled sign-in is no failure, and no answer", async () => {
  const store = { sync: async () => false, entitlements: async () => [] };
  expect(await createAppStore(store).restore()).toBe("cancelled");
});
