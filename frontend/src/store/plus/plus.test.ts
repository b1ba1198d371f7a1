import { afterEach, expect, test, vi } from "vitest";

import {
  selectAccentName,
  selectActiveDates,
  selectEntitlement,
  selectHasPlus,
  selectIsAwaitingApproval,
} from "./selectors";
import { buyPlus, checkStore, loadOffers, restorePurchases } from "./thunks";
import { createPhone, createWorld } from "../../../../dev/testing";
import { pairedPhones } from "../../../../dev/testing/pair";
import { startCounter } from "../lifecycle/counters";
import { selectNotice } from "../notices/slice";
import { editPreferences } from "../records/thunks";

afterEach(() => vi.useRealTimers());

const withCounter = (options) => createPhone({ counter: {}, ...options });
const planOf = (phone) => phone.select(selectEntitlement)?.plan;

test.each(["monthly", "yearly", "lifetime"])(
  "a %s plan works offline after a restart",
  async (plan) => {
    const { phone, world } = await withCounter();
    expect(await phone.dispatch(buyPlus(plan))).toBe("purchased");
    phone.set({ online: false, storeAnswer: "refuse" });
    await phone.restart();
    await world.settle();
    expect(planOf(phone)).toBe(plan);
  },
);

test("only a new subscriber is offered the yearly trial", async () => {
  const { phone } = await withCounter();
  const trials = async () => (await phone.dispatch(loadOffers())).map(({ trialDays }) => trialDays);
  expect(await trials()).toEqual([null, 7, null]);
  await phone.dispatch(buyPlus("monthly"));
  expect(await trials()).toEqual([null, null, null]);
});

test("a refusal or a cancelled sheet keeps the current plan", async () => {
  const { phone } = await withCounter({ plus: "monthly" });
  phone.set({ storeAnswer: "cancel" });
  expect(await phone.dispatch(buyPlus("lifetime"))).toBe("cancelled");
  phone.set({ storeAnswer: "refuse" });
  for (const call of [buyPlus("lifetime"), restorePurchases(), checkStore()]) {
    await expect(phone.dispatch(call)).rejects.toThrow("refused");
  }
  expect(planOf(phone)).toBe("monthly");
});

test("cancelling the sign-in of a restore says nothing", async () => {
  const { phone } = await withCounter({ storeAnswer: "cancel" });
  expect(await phone.dispatch(restorePurchases())).toBe(false);
  expect(phone.select(selectNotice)).toBeFalsy();
});

test("a time-out keeps the current plan, and a purchase that comes after it still counts", async () => {
  const { phone, world } = await withCounter({ plus: "monthly" });
  let answer;
  vi.spyOn(phone.billing, "purchase").mockReturnValue(new Promise((resolve) => (answer = resolve)));
  vi.useFakeTimers();
  const buying = expect(phone.dispatch(buyPlus("lifetime"))).rejects.toThrow(/hasn't answered/);
  await vi.advanceTimersByTimeAsync(90_000);
  await buying;
  expect(planOf(phone)).toBe("monthly");

  answer({
    status: "purchased",
    purchase: { plan: "lifetime", expiresAt: null, willRenew: false },
  });
  await world.settle();
  expect(planOf(phone)).toBe("lifetime");
});

test("a slow check can't take back a purchase made meanwhile", async () => {
  const { phone } = await withCounter();
  let answer;
  const current = vi.spyOn(phone.billing, "current");
  current.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  const checking = phone.dispatch(checkStore());
  await vi.waitFor(() => expect(current).toHaveBeenCalled());
  await phone.dispatch(buyPlus("yearly"));
  answer(null);
  await checking;
  expect(planOf(phone)).toBe("yearly");
});

test("an approval unlocks Plus, and a refund ends it", async () => {
  const { phone, world } = await withCounter({ storeAnswer: "pend" });
  expect(await phone.dispatch(buyPlus("lifetime"))).toBe("pending");
  expect(planOf(phone)).toBeUndefined();
  phone.atStore("approvePending");
  await world.settle();
  expect(planOf(phone)).toBe("lifetime");
  phone.atStore("refund");
  await world.settle();
  expect(planOf(phone)).toBeUndefined();
});

test.each([
  ["a launch", (phone) => phone.restart()],
  ["a return to the app", (phone) => phone.open()],
  ["a background task", (phone) => phone.runBackgroundTask()],
  ["Restore", (phone) => phone.dispatch(restorePurchases())],
])("%s finds a plan that was bought elsewhere", async (_, occasion) => {
  const { phone, world } = await withCounter();
  phone.show("home");
  await world.settle();
  phone.buyElsewhere("yearly");
  await occasion(phone);
  await world.settle();
  expect(planOf(phone)).toBe("yearly");
});

test("a reinstall has Plus as soon as it has a counter", async () => {
  const { phone, world } = await createPhone();
  phone.buyElsewhere("lifetime");
  await phone.dispatch(startCounter({ startDate: "2024-01-01" }));
  await world.settle();
  expect(planOf(phone)).toBe("lifetime");
});

test("the accent and icon outlast a renewal, go with Plus and come back with it", async () => {
  const { phone, world } = await withCounter({ plus: "monthly" });
  const lookAfter = async (days) => {
    world.moveClock({ days });
    await world.settle();
    return [phone.select(selectAccentName), phone.inspect().appIcon];
  };
  await phone.dispatch(editPreferences({ accent: "jade", appIcon: "Linen" }));
  expect(await lookAfter(31)).toEqual(["jade", "Linen"]);
  phone.atStore("stopRenewing");
  expect(await lookAfter(28)).toEqual(["jade", "Linen"]);
  expect(await lookAfter(1)).toEqual(["red", null]);
  await phone.dispatch(buyPlus("monthly"));
  expect(await lookAfter(0)).toEqual(["jade", "Linen"]);
});

test("a plan covers the partner until its paid period ends", async () => {
  const world = await createWorld({ server: true });
  const { alex, sam } = await pairedPhones(world);
  await alex.dispatch(buyPlus("monthly"));
  alex.atStore("stopRenewing");
  await world.settle();
  expect(sam.select(selectEntitlement)).toMatchObject({ source: "partner", willRenew: false });

  alex.close();
  world.moveClock({ days: 30 });
  expect(sam.select(selectHasPlus)).toBe(false);
});

test("when Plus ends, the one free date is one that can still ring", async () => {
  const dates = [
    { title: "Lisbon", date: "2026-06-20", kind: "countdown", createdAt: 1 },
    { title: "First kiss", date: "2025-08-01", kind: "anniversary", createdAt: 2 },
  ];
  const { phone, world } = await createPhone({
    counter: { dates },
    plus: "monthly",
    notifications: "granted",
  });
  phone.atStore("stopRenewing");
  world.moveClock({ days: 31 });
  await world.settle();
  expect(phone.select(selectActiveDates)).toMatchObject([{ title: "First kiss" }]);
  expect(phone.inspect().scheduled.map(({ day }) => day)).toContain("2026-08-01");
});

test("a request for approval is remembered until it is granted, or for a day", async () => {
  const { phone, world } = await withCounter({ storeAnswer: "pend" });
  await phone.dispatch(buyPlus("monthly"));
  await phone.restart();
  expect(phone.select(selectIsAwaitingApproval)).toBe(true);
  world.moveClock({ days: 1 });
  expect(phone.select(selectIsAwaitingApproval)).toBe(false);

  await phone.dispatch(buyPlus("monthly"));
  phone.atStore("approvePending");
  await world.settle();
  expect(phone.select(selectIsAwaitingApproval)).toBe(false);
  expect(phone.select(selectNotice).text).toBe("Plus is yours.");
});

test("a subscription goes on renewing beside Lifetime, and outlasts its refund", async () => {
  const { phone, world } = await withCounter({ plus: "monthly" });
  await phone.dispatch(buyPlus("lifetime"));
  world.moveClock({ days: 45 });
  await phone.dispatch(checkStore());
  expect(phone.select(selectEntitlement)).toMatchObject({
    plan: "lifetime",
    isStillSubscribed: true,
  });
  phone.atStore("refund");
  await world.settle();
  expect(planOf(phone)).toBe("monthly");
});

test("a trial is one until its first payment", async () => {
  const { phone, world } = await withCounter({ plus: "yearly" });
  expect(phone.select(selectEntitlement).isTrial).toBe(true);
  world.moveClock({ days: 7 });
  await world.settle();
  expect(phone.select(selectEntitlement)).not.toHaveProperty("isTrial");
});

test("a move from yearly to monthly waits for the renewal, and a move back doesn't", async () => {
  const { phone, world } = await withCounter({ plus: "yearly" });
  await phone.dispatch(buyPlus("monthly"));
  expect(phone.select(selectNotice).text).toMatch(/when it next renews/);
  expect(planOf(phone)).toBe("yearly");
  world.moveClock({ days: 7 });
  await world.settle();
  expect(planOf(phone)).toBe("monthly");

  await phone.dispatch(buyPlus("yearly"));
  expect(planOf(phone)).toBe("yearly");
});
