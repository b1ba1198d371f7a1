import { expect, test } from "vitest";

import { CloudError } from "@/services/CloudStore";

import { createWorld } from "../../../../dev/testing";
import { keepNote } from "../../../../dev/testing/backups";
import { addOwnDate, dateTitlesOn } from "../../../../dev/testing/dates";
import { storedNotes, wordsOn } from "../../../../dev/testing/notes";
import { pairedPhones, syncAll } from "../../../../dev/testing/pair";
import { tapRemoteCalls } from "../../../../dev/testing/remoteCalls";
import { restoreFromCloud } from "../lifecycle/restore";
import { saveChanges } from "../records/thunks";
import { selectChannel, selectPairing } from "../sharing/selectors";
import { selectSyncOutcome } from "../sync/slice";
import { syncNow } from "../sync/syncNow";

const statusOf = (phone) => phone.select(selectSyncOutcome).status;
const cloudHolds = (world, words) =>
  world.cloud.items("private").some(({ bytes }) => Buffer.from(bytes).includes(words));
const TOO_LONG_FOR_THIS_RELEASE = { future: { only: { words: "precious".repeat(2200) } } };

test("a row that the partner's release refuses holds back no other, and writes stop", async () => {
  const world = await createWorld({ memoryInvites: true });
  const { alex, sam } = await pairedPhones(world);
  let writes = 0;
  world.cloud.onPut = () => (writes += 1) > 40 && alex.switchOff();
  await alex.dispatch(saveChanges(TOO_LONG_FOR_THIS_RELEASE));
  await addOwnDate(alex, "Lisbon");
  await world.settle();
  expect(writes).toBeLessThan(40);
  expect(dateTitlesOn(sam)).toEqual(["Lisbon"]);
});

test("a release that refuses a row of its own cloud asks to be updated, and overwrites nothing", async () => {
  const world = await createWorld({ memoryInvites: true });
  const old = await world.phone({ counter: {}, cloudAccount: "mine" });
  await old.dispatch(saveChanges(TOO_LONG_FOR_THIS_RELEASE));
  await syncAll(world, old);

  const next = await world.phone({ cloudAccount: "mine" });
  await expect(next.dispatch(restoreFromCloud())).rejects.toThrow("Update the app");
  await syncAll(world, next);
  expect(cloudHolds(world, "precious")).toBe(true);
});

test("a page found damaged in the middle of a sync is mended, and not uploaded", async () => {
  const world = await createWorld({ memoryInvites: true });
  const phone = await world.phone({ counter: {} });
  await keepNote(phone, { kind: "text", text: "precious" });
  await phone.invite("Alex");
  let scroll = () => {};
  await tapRemoteCalls(phone, ({ name }) => void (name === "invites.progress" && scroll()));
  await syncAll(world, phone);

  const { values } = phone.hardware;
  for (const key of values.keys()) if (key.includes("thread/pages/")) values.set(key, "junk");
  scroll = () => storedNotes(phone);
  await syncAll(world, phone);
  expect([await wordsOn(phone), cloudHolds(world, "precious")]).toEqual([["precious"], true]);
});

test("a cloud with no room for images is offered one a sync, and is not listed", async () => {
  const world = await createWorld({ memoryInvites: true });
  world.cloud.onPut = ({ folder, name }) => {
    if (name.includes("image_") && world.cloud.folders.get(folder).items.delete(name))
      throw new CloudError("full");
  };
  const phone = await world.phone({ counter: { photos: 3 } });
  await syncAll(world, phone);

  const calls = [];
  phone.onCloudCall = (method) => calls.push(method);
  await phone.dispatch(syncNow());
  expect([statusOf(phone), calls]).toEqual(["full", ["status", "stat", "put"]]);
});

test("sharing is paused when a phone's own half of the space goes while its app is open", async () => {
  const world = await createWorld({ memoryInvites: true });
  world.cloud.layout = "two_addresses";
  const { alex } = await pairedPhones(world);
  await syncAll(world, alex);
  world.cloud.folders.delete(alex.select(selectChannel).ownAddress);
  await addOwnDate(alex, "Lisbon");
  await syncAll(world, alex);
  expect(alex.select(selectPairing).isPaused).toBe(true);
});
