import { expect, test } from "vitest";

import { selectEntitlement, selectHasPlus } from "./selectors";
import { createPhone, createWorld } from "../../../../dev/testing";
import { pairedPhones } from "../../../../dev/testing/pair";
import { syncNow } from "../sync/syncNow";

/** Alex pays by the month, and has closed the app. */
async function coveredPartner() {
  const world = await createWorld({ server: true });
  const { alex, sam } = await pairedPhones(world, { plus: "monthly" });
  alex.close();
  const earlierPushes = sam.inspect().pushesSent.length;
  const pushes = () => sam.inspect().pushesSent.slice(earlierPushes);
  const wait = async (span) => {
    world.moveClock(span);
    await world.settle();
  };
  return { alex, sam, pushes, wait };
}

test("a renewal with the payer's app closed never locks the partner out", async () => {
  const { alex, sam, pushes, wait } = await coveredPartner();
  await wait({ days: 30, hours: 1 });
  expect(sam.select(selectHasPlus)).toBe(true);
  expect(pushes()).toMatchObject([{ alert: false }]);

  await alex.runBackgroundTask();
  await sam.dispatch(syncNow());
  expect(sam.select(selectEntitlement).expiresAt).toBeGreaterThan(sam.now());
  await wait({ days: 10 });
  expect(pushes()).toHaveLength(1);
});

test("a payer's phone that stays silent is asked once a day, for the three days that Plus lasts", async () => {
  const { alex, sam, pushes, wait } = await coveredPartner();
  alex.switchOff();
  await wait({ days: 30 });
  await sam.restart();
  await wait({ hours: 23 });
  expect(pushes()).toHaveLength(1);

  await wait({ days: 1 });
  await wait({ days: 1 });
  expect(sam.select(selectHasPlus)).toBe(true);
  await wait({ hours: 1 });
  expect(sam.select(selectHasPlus)).toBe(false);
  await wait({ days: 5 });
  expect(pushes()).toHaveLength(3);
});

test("a partner who comes back after the three days still asks, once online", async () => {
  const { sam, pushes, wait } = await coveredPartner();
  sam.set({ online: false });
  await wait({ days: 40 });
  expect(pushes()).toEqual([]);
  sam.set({ online: true });
  await wait({ minutes: 1 });
  expect(pushes()).toHaveLength(1);
});

test("a payer who is offline on the day of a renewal keeps Plus", async () => {
  const { phone, world } = await createPhone({ counter: {}, plus: "monthly" });
  phone.set({ online: false, storeAnswer: "refuse" });
  world.moveClock({ days: 31 });
  await world.settle();
  expect(phone.select(selectHasPlus)).toBe(true);
});
