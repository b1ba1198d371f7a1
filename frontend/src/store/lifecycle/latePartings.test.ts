import { expect, test, vi } from "vitest";

import { createInvite } from "./invite";
import { deleteAllData, leaveSharing } from "./leave";
import { restoreFromCloud } from "./restore";
import { FakeCloudKit } from "../../../../dev/cloud/FakeCloudKit";
import { createWorld } from "../../../../dev/testing";
import { addOwnDate, dateTitlesOn } from "../../../../dev/testing/dates";
import { storedNotes, wordsOn } from "../../../../dev/testing/notes";
import { pair, pairedPhones, syncAll } from "../../../../dev/testing/pair";
import { throughICloud } from "../../../../dev/testing/worldClouds";
import { sendText, unsendNote } from "../notes/send";
import { selectCounter, selectLaunchFailure, selectMemberId } from "../records/selectors";
import {
  selectFormerPartner,
  selectInvite,
  selectKeyring,
  selectLeaveTasks,
  selectPartner,
} from "../sharing/selectors";
import { selectSyncOutcome } from "../sync/slice";

const statusOf = (phone) => phone.select(selectSyncOutcome).status;

async function couple(options = {}) {
  const world = await createWorld({ memoryInvites: true, ...options });
  return { world, ...(await pairedPhones(world)) };
}

async function leaveWhilePartnerIsAway({ world, alex, sam }) {
  sam.set({ online: false });
  alex.set({ pushOutcome: "dead_token" });
  await addOwnDate(alex, "Lisbon");
  await alex.dispatch(sendText("Last words"));
  await alex.dispatch(leaveSharing());
  await syncAll(world, alex);
  world.moveClock({ days: 31 });
  await syncAll(world, alex);
}

test("a partner who looks in months after a leave gets all that was sent before it", async () => {
  const { world, alex, sam } = await couple();
  await leaveWhilePartnerIsAway({ world, alex, sam });

  world.moveClock({ days: 100 });
  sam.set({ online: true });
  await syncAll(world, sam, alex);
  expect([await wordsOn(sam), dateTitlesOn(sam)]).toEqual([["Last words"], ["Lisbon"]]);
  expect(sam.select(selectPartner)).toBeNull();
});

test("what still waits for them goes 30 days after all data is deleted", async () => {
  const { world, alex, sam } = await couple();
  const alexsId = alex.select(selectMemberId);
  await leaveWhilePartnerIsAway({ world, alex, sam });

  await alex.dispatch(deleteAllData());
  world.moveClock({ days: 30 });
  await syncAll(world, alex);
  expect(world.cloud.items("shared").filter(({ name }) => name.startsWith(alexsId))).toEqual([]);
});

test("a former partner's full iCloud is not blamed on the next, and is given up after a year", async () => {
  const { world, alex, sam } = await couple({ through: throughICloud(new FakeCloudKit()) });
  alex.set({ cloud: "full" });
  alex.close();
  await sam.dispatch(leaveSharing());
  await pair(world, await world.phone({ counter: {} }), sam);
  await syncAll(world, sam);
  expect(statusOf(sam)).toBe("synced");
  expect(sam.select(selectLeaveTasks)).toHaveLength(1);

  world.moveClock({ days: 400 });
  await syncAll(world, sam);
  expect(sam.select(selectKeyring).tasks).toEqual([]);
});

test("an invite stops if a former partner's additions arrive while it is being made", async () => {
  const world = await createWorld({ memoryInvites: true });
  const [alex, sam] = [await world.phone({ counter: {} }), await world.phone()];
  const code = await alex.invite("Alex");
  await world.settle();
  alex.set({ cloud: "full" });
  await sam.join(code, "Sam");
  await addOwnDate(sam, "Sam's date");
  await syncAll(world, sam, alex);
  await alex.dispatch(leaveSharing());
  sam.close();
  alex.set({ cloud: "on" });
  await syncAll(world, alex);
  alex.set({ cloud: "unreachable" });
  await sam.open();
  await syncAll(world, sam);
  expect(alex.select(selectFormerPartner)).toBeNull();

  alex.set({ cloud: "on" });
  await expect(alex.dispatch(createInvite({ nickname: "Alex" }))).rejects.toThrow(/who.*for/);
  expect(alex.select(selectInvite)).toBeNull();
});

test("a reinstalled app takes what a former partner sent last, once it is restored", async () => {
  const { world, alex, sam } = await couple();
  await sam.dispatch(sendText("Regretted"));
  await syncAll(world, sam, alex);
  sam.set({ online: false });
  await sam.dispatch(unsendNote((await storedNotes(sam))[0]));
  await sam.dispatch(sendText("Late"));
  await alex.dispatch(leaveSharing());
  await syncAll(world, alex);

  alex.uninstall();
  await alex.open();
  await syncAll(world, alex);
  sam.set({ online: true });
  await syncAll(world, sam, alex);
  await alex.dispatch(restoreFromCloud());
  await syncAll(world, sam, alex);
  expect(await wordsOn(alex)).toEqual(["Late"]);
});

test("all data can be deleted from a phone with no room for another file", async () => {
  const { world, alex, sam } = await couple();
  vi.spyOn(alex.hardware.files, "set").mockImplementation(() => {
    throw new Error("No space left on device");
  });
  await alex.dispatch(deleteAllData());
  await alex.restart();
  await syncAll(world, alex, sam);
  expect([alex.select(selectLaunchFailure), alex.select(selectCounter)]).toEqual([null, null]);
  expect(sam.select(selectPartner)).toBeNull();
});

test("a leave stands after a reinstall, though the cloud knows only of the join before it", async () => {
  const world = await createWorld({ memoryInvites: true });
  const [alex, sam] = [await world.phone({ counter: {} }), await world.phone({ counter: {} })];
  sam.onCloudCall = () => sam.select(selectPartner) && sam.set({ cloud: "full" });
  await pair(world, alex, sam);
  sam.onCloudCall = undefined;
  alex.set({ online: false });
  await sam.dispatch(leaveSharing());

  sam.uninstall();
  sam.set({ cloud: "on" });
  await sam.open();
  await sam.dispatch(restoreFromCloud());
  await syncAll(world, sam);
  expect(sam.select(selectKeyring).pairing.stage).toBe("single");
  alex.set({ online: true });
  await syncAll(world, alex, sam);
  expect(alex.select(selectPartner)).toBeNull();
});
