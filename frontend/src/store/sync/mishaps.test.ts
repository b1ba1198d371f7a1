import { describe, expect, test, vi } from "vitest";

import { PHOTO_FOLDER } from "@/domain/records/photoFile";
import { CloudError } from "@/services/CloudStore";
import { createWorld } from "@sincewe/dev/testing";
import { wordsOn } from "@sincewe/dev/testing/notes";
import { pairedPhones } from "@sincewe/dev/testing/pair";

import { selectSyncOutcome } from "./slice";
import { syncNow } from "./syncNow";
import { deleteAllData, leaveSharing } from "../lifecycle/leave";
import { restoreFromCloud } from "../lifecycle/restore";
import { sendText } from "../notes/send";
import { selectNotice } from "../notices/slice";
import { selectCounter, selectOwnDates } from "../records/selectors";
import { currentStorage, editCounter } from "../records/thunks";
import { selectParting, selectPartner } from "../sharing/selectors";

const TRIP = { title: "Trip", date: "2027-05-01" };

const privateItems = (world, account) =>
  world.cloud.items("private").filter(({ folder }) => folder === `private/${account}`);

async function spoil(world, account, isTarget) {
  const { name } = privateItems(world, account).find(isTarget);
  await world.cloud.storeFor(account).put("private", name, Uint8Array.of(1, 2, 3));
}

async function signIn(world, phone, cloudAccount) {
  phone.close();
  phone.set({ cloud: "on", cloudAccount });
  await phone.open();
  await world.settle();
}

describe("the sharing keys", () => {
  test("come back from the cloud when the keychain's are damaged", async () => {
    const world = await createWorld({ server: true });
    const { sam } = await pairedPhones(world);
    sam.system.set({ keychain: { ...sam.inspect().keychain, sharing: "?" } });
    await sam.restart();
    await world.settle();
    expect(sam.select(selectPartner)?.nickname).toBe("Alex");
  });
});

describe("a full cloud", () => {
  test("that has no room for a photo still keeps the counter and the notes", async () => {
    const world = await createWorld({ server: true });
    world.cloud.onPut = ({ folder, name }) => {
      if (folder !== "private/sam" || !name.includes("image_")) return;
      world.cloud.folders.get(folder).items.delete(name);
      throw new CloudError("full");
    };
    const { alex, sam } = await pairedPhones(
      world,
      { counter: { photos: 1 } },
      { cloudAccount: "sam" },
    );
    await alex.dispatch(sendText("Good morning"));
    await world.settle();
    await sam.dispatch(syncNow());
    expect(sam.select(selectSyncOutcome).status).toBe("full");
    sam.switchOff();

    const fresh = await world.phone({ cloudAccount: "sam" });
    await fresh.dispatch(restoreFromCloud());
    expect(fresh.select(selectCounter)).toEqual(alex.select(selectCounter));
    expect(await wordsOn(fresh)).toEqual(["Good morning"]);
  });

  test("still brings every note, and word that the partner left", async () => {
    const world = await createWorld({ server: true });
    const { alex, sam } = await pairedPhones(world);
    sam.set({ online: false, cloud: "full" });
    for (const text of ["One", "Two", "Three"]) await alex.dispatch(sendText(text));
    await alex.dispatch(leaveSharing());
    await world.settle();

    sam.set({ online: true });
    await sam.dispatch(syncNow());
    expect(await wordsOn(sam)).toEqual(["One", "Two", "Three"]);
    expect(sam.select(selectParting)).toEqual({ nickname: "Alex" });
  });

  test("gives a new phone its counter and photos, and is named as why its takeover waits", async () => {
    const world = await createWorld();
    await world.phone({ cloudAccount: "mine", counter: { photos: 1 } });
    await world.settle();
    const fresh = await world.phone({ cloudAccount: "mine", cloud: "full" });
    await fresh.dispatch(restoreFromCloud());
    expect(fresh.select(selectSyncOutcome).status).toBe("full");
    expect(await fresh.dispatch(currentStorage()).files.list(PHOTO_FOLDER)).toHaveLength(1);
  });
});

test("an inviter who stays away for months finds their partner and the notes", async () => {
  const world = await createWorld({ server: true });
  const alex = await world.phone({ counter: {} });
  const sam = await world.phone();
  const code = await alex.invite("Alex");
  alex.set({ online: false });
  await sam.join(code, "Sam");
  await sam.dispatch(sendText("Come home soon"));
  await world.settle();

  world.moveClock({ days: 120 });
  await world.server.sweep();
  alex.set({ online: true });
  await alex.dispatch(syncNow());
  expect(alex.select(selectPartner)?.nickname).toBe("Sam");
  expect(await wordsOn(alex)).toEqual(["Come home soon"]);
});

test("an open phone notices a departure that neither the relay nor the cloud announces", async () => {
  const world = await createWorld({ server: true });
  const { alex, sam } = await pairedPhones(world);
  world.relay.stop();
  await alex.dispatch(deleteAllData());
  await world.settle();

  world.moveClock({ minutes: 1 });
  await world.settle();
  expect(sam.select(selectParting)).toEqual({ nickname: "Alex" });
});

test("a note that reaches a replaced phone, still open, reaches the new one too", async () => {
  const world = await createWorld({ server: true });
  const { alex, sam: old } = await pairedPhones(world, {}, { cloudAccount: "sam" });
  // The relay is quicker than the cloud.
  alex.set({ cloud: "unreachable" });
  const fresh = await world.phone({ cloudAccount: "sam" });
  await fresh.dispatch(restoreFromCloud());
  await world.settle();

  await alex.dispatch(sendText("How is the new phone?"));
  await expect.poll(() => wordsOn(old)).toHaveLength(1);
  await world.settle();
  alex.set({ cloud: "on" });
  for (const phone of [alex, fresh]) await phone.dispatch(syncNow());
  expect(await wordsOn(fresh)).toEqual(["How is the new phone?"]);
});

test("a delete made under another cloud account finishes when the first one is back", async () => {
  const world = await createWorld();
  const phone = await world.phone({ cloudAccount: "mine", counter: { dates: [TRIP] } });
  await world.settle();
  phone.set({ cloud: "off" });
  await phone.dispatch(deleteAllData());
  await signIn(world, phone, "work");
  await signIn(world, phone, "mine");
  expect(privateItems(world, "mine").map(({ name }) => name)).toEqual([]);
});

test("a delete that promises to clear only the phone keeps the cloud's copy and the partner", async () => {
  const world = await createWorld({ server: true });
  await world.phone({ cloudAccount: "work", counter: {} });
  const { alex, sam } = await pairedPhones(world, {}, { cloudAccount: "sam" });
  await signIn(world, sam, "work");
  expect(sam.select(selectSyncOutcome).status).toBe("other_counter");
  await sam.dispatch(deleteAllData());
  await world.settle();

  await signIn(world, sam, "sam");
  await sam.dispatch(restoreFromCloud());
  await world.settle();
  expect([sam, alex].map((phone) => phone.select(selectPartner)?.nickname)).toEqual([
    "Alex",
    "Sam",
  ]);
});

test("a restore says when part of the cloud's copy can't be read", async () => {
  const world = await createWorld();
  const dates = ["A", "B", "C"].map((title) => ({ ...TRIP, title }));
  const old = await world.phone({ cloudAccount: "mine", counter: { dates } });
  await world.settle();
  old.switchOff();
  await spoil(world, "mine", ({ bytes }) => {
    const text = Buffer.from(bytes);
    return text.includes(TRIP.date) && !text.includes("startDate");
  });

  const fresh = await world.phone({ cloudAccount: "mine" });
  await fresh.dispatch(restoreFromCloud());
  expect(fresh.select(selectOwnDates).length).toBeLessThan(3);
  expect(fresh.select(selectNotice)?.text).toMatch(/couldn't be read/);
});

test("once damage on the phone is mended, a quiet sync writes nothing", async () => {
  const world = await createWorld();
  const phone = await world.phone({ counter: { dates: [TRIP] } });
  await world.settle();
  const { values } = phone.hardware;
  values.set(
    [...values.keys()].find((key) => key.includes("records/dates/")),
    "?",
  );
  await phone.restart();
  await world.settle();

  const put = (world.cloud.onPut = vi.fn());
  await phone.dispatch(syncNow());
  expect(put).toHaveBeenCalledTimes(0);
});

test("deleting all data leaves nothing of the user's on the phone or in their cloud", async () => {
  const world = await createWorld({ server: true });
  const { alex, sam } = await pairedPhones(
    world,
    { counter: { photos: 1 } },
    { cloudAccount: "sam", notifications: "granted", counter: { photos: 1, dates: [TRIP] } },
  );
  await alex.dispatch(sendText("Good morning"));
  await world.settle();
  await sam.dispatch(sendText("Goodbye"));
  await sam.dispatch(editCounter({ label: "Mid-sync" }));
  await sam.services.notifications.show({ id: "a", title: "Alex", body: "Hi", route: "/notes" });

  await sam.dispatch(deleteAllData());
  await world.settle();
  const { values, files, widgetFiles } = sam.hardware;
  expect([...values.keys(), ...files.keys(), ...widgetFiles.keys()]).toEqual([
    "root",
    "root-spare",
  ]);
  expect(Object.keys(sam.inspect().keychain)).toEqual(["device-id"]);
  expect(sam.inspect()).toMatchObject({ scheduled: [], alerts: [] });
  expect(privateItems(world, "sam").map(({ name }) => name)).toEqual([]);
});
