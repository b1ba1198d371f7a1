import { expect, test } from "vitest";

import { selectDueStep, selectIsPairingNew } from "./selectors";
import { endCelebration, leaveStep, startOwnCounter } from "./thunks";
import { createPhone, createWorld } from "../../../../dev/testing";
import { exportFile, importFile } from "../../../../dev/testing/backups";
import { pair, pairedPhones } from "../../../../dev/testing/pair";
import { leaveSharing } from "../lifecycle/leave";
import { restoreFromCloud } from "../lifecycle/restore";
import { clearFlags } from "../phone/flags";
import { FLAGS } from "../phone/slice";
import { askForNotifications } from "../phone/thunks";
import { selectPartner } from "../sharing/selectors";

const start = startOwnCounter({ startDate: "2026-01-01", label: "Together" }, null);

async function skipSteps(phone) {
  const step = phone.select(selectDueStep);
  if (!step) return [];
  await phone.dispatch(leaveStep(step));
  return [step, ...(await skipSteps(phone))];
}

test.each([
  ["onboarding", ["notifications", "widget", "invite"], (fresh) => fresh.dispatch(start)],
  ["joining", ["notifications", "widget"], (fresh, old, world) => pair(world, old, fresh)],
  ["importing", ["notifications"], async (fresh, old) => importFile(fresh, await exportFile(old))],
  ["restoring", ["notifications"], (fresh) => fresh.dispatch(restoreFromCloud())],
])("%s on a fresh phone is followed, once, by %j", async (way, steps, getCounter) => {
  const world = await createWorld({ server: way === "joining" });
  const old = await world.phone({ counter: {}, cloudAccount: "restoring" });
  await world.settle();
  const fresh = await world.phone({ cloudAccount: way });
  expect(fresh.select(selectDueStep)).toBeNull();

  await getCounter(fresh, old, world);
  expect(await skipSteps(fresh)).toEqual(steps);
  await fresh.restart();
  expect(fresh.select(selectDueStep)).toBeNull();
});

test("a phone that has its answer isn't asked, though Android would allow it", async () => {
  const { phone } = await createPhone({ platform: "android", notificationPrompt: "denied" });
  await phone.dispatch(start);
  await phone.dispatch(askForNotifications());
  phone.set({ notifications: "unasked" });
  await phone.restart();
  expect(phone.select(selectDueStep)).toBe("widget");
});

test("a full disk keeps nobody on a step", async () => {
  const { phone } = await createPhone({ notifications: "granted" });
  await phone.dispatch(start);
  phone.set({ diskFull: true });
  expect(await skipSteps(phone)).toEqual(["widget", "invite"]);
});

test("each pairing is celebrated once on both phones, even one made while the app was closed", async () => {
  const world = await createWorld({ server: true });
  const [alex, sam] = [await world.phone({ counter: {} }), await world.phone()];
  const code = await alex.invite("Alex");
  await world.settle();
  alex.close();
  await sam.join(code, "Sam");
  await alex.runBackgroundTask();

  for (const phone of [alex, sam]) {
    await phone.restart();
    await world.settle();
    expect(phone.select(selectIsPairingNew)).toBe(true);
    await phone.dispatch(endCelebration());
    await phone.restart();
    expect(phone.select(selectIsPairingNew)).toBe(false);
  }

  await sam.dispatch(leaveSharing());
  await world.settle();
  await pair(world, await world.phone({ counter: {} }), sam);
  expect(sam.select(selectIsPairingNew)).toBe(true);
});

test("an update and a restored phone find the pairing, and don't celebrate it", async () => {
  const world = await createWorld({ server: true });
  const { alex } = await pairedPhones(world, {}, { cloudAccount: "sam" });
  await alex.dispatch(clearFlags(FLAGS));
  await alex.restart();
  const restored = await world.phone({ cloudAccount: "sam" });
  await restored.dispatch(restoreFromCloud());
  await world.settle();

  for (const phone of [alex, restored]) {
    expect(phone.select(selectPartner)).not.toBeNull();
    expect(phone.select(selectIsPairingNew)).toBe(false);
  }
});
