import { describe, expect, test } from "vitest";

import { CloudError } from "@/services/CloudStore";
import { createWorld } from "@sincewe/dev/testing";
import { wordsOn } from "@sincewe/dev/testing/notes";
import { pairedPhones } from "@sincewe/dev/testing/pair";

import { previewCounter } from "./counters";
import { deleteAllData } from "./leave";
import { replaceCloudCounter, restoreFromCloud } from "./restore";
import { exportFile, importFile } from "../../../../dev/testing/backups";
import { replacePhone, syncAll } from "../../../../dev/testing/pair";
import { exportBackup } from "../backup/exportBackup";
import { sendText } from "../notes/send";
import { selectCounter, selectEarlierCounters, selectPhotos } from "../records/selectors";
import { selectParting, selectPartner } from "../sharing/selectors";
import { MARKER_NAME } from "../sync/cloudCopy";
import { selectSyncOutcome } from "../sync/slice";
import { syncNow } from "../sync/syncNow";

/** Sam shares a counter with a photo and a note, and is about to get a new phone. */
async function beforeTheMove() {
  const world = await createWorld({ server: true });
  const counter = { startDate: "2024-02-29", photos: 1 };
  const { alex, sam } = await pairedPhones(world, { counter }, { cloudAccount: "sam" });
  await alex.dispatch(sendText("Good morning"));
  await world.settle();
  await sam.dispatch(syncNow());
  async function newPhone(options) {
    sam.switchOff();
    const fresh = await world.phone({ cloudAccount: "sam", ...options });
    await world.settle();
    return fresh;
  }
  return { world, alex, sam, newPhone, cloud: world.cloud.storeFor("sam") };
}

describe("a damaged marker", () => {
  const spoilMarker = (cloud) => cloud.put("private", MARKER_NAME, Uint8Array.of(1, 2, 3));

  test("hides nothing from a new phone, even one that has begun a counter", async () => {
    const { sam, newPhone, cloud } = await beforeTheMove();
    sam.switchOff();
    await spoilMarker(cloud);
    const before = await cloud.list("private");
    const fresh = await newPhone({ counter: { startDate: "2020-01-01" } });
    expect(fresh.select(selectSyncOutcome).counter?.startDate).toBe("2024-02-29");
    expect(await cloud.list("private")).toEqual(before);

    await fresh.dispatch(restoreFromCloud());
    expect(fresh.select(selectPartner)?.nickname).toBe("Alex");
    expect(await wordsOn(fresh)).toEqual(["Good morning"]);
  });

  test("is mended by its phone, and survives no delete", async () => {
    const { world, sam, cloud } = await beforeTheMove();
    const whole = await cloud.get("private", MARKER_NAME);
    await spoilMarker(cloud);
    await sam.dispatch(syncNow());
    expect(await cloud.get("private", MARKER_NAME)).toEqual(whole);

    sam.set({ online: false });
    await spoilMarker(cloud);
    await sam.dispatch(deleteAllData());
    sam.set({ online: true });
    await world.settle();
    expect(await cloud.list("private")).toEqual([]);
  });
});

test("replacing a shared counter in the cloud tells its partner, who keeps their copy", async () => {
  const { world, alex, newPhone } = await beforeTheMove();
  const fresh = await newPhone({ counter: { startDate: "2020-01-01" } });
  await fresh.dispatch(replaceCloudCounter());
  await world.settle();
  await alex.dispatch(syncNow());
  expect(alex.select(selectParting)).toEqual({ nickname: "Sam" });
  expect([alex, fresh].map((phone) => phone.select(selectPhotos).length)).toEqual([1, 0]);
});

describe("a full cloud gives a new phone its notes", () => {
  test("with no room for the marker", async () => {
    const fresh = await (await beforeTheMove()).newPhone({ cloud: "full" });
    await fresh.dispatch(restoreFromCloud());
    expect(fresh.select(selectSyncOutcome).status).toBe("full");
    expect(await wordsOn(fresh)).toEqual(["Good morning"]);
  });

  test("with room for the marker alone", async () => {
    const { world, newPhone } = await beforeTheMove();
    const fresh = await newPhone();
    world.cloud.onPut = ({ folder, name }) => {
      if (folder === "private/sam" && name !== MARKER_NAME) throw new CloudError("full");
    };
    await fresh.dispatch(restoreFromCloud());
    expect(fresh.select(selectSyncOutcome).status).toBe("full");
    expect(await wordsOn(fresh)).toEqual(["Good morning"]);
  });
});

test("a restore keeps every counter that the phone had, on the next phone too", async () => {
  const { world, newPhone } = await beforeTheMove();
  const fresh = await newPhone({ counter: { startDate: "2020-01-01", photos: 1 } });
  await importFile(fresh, await exportFile(fresh));
  await fresh.dispatch(restoreFromCloud());

  const next = await replacePhone(world, fresh);
  const previews = next
    .select(selectEarlierCounters)
    .map((copy) => next.dispatch(previewCounter(copy)));
  const kept = {
    summary: { startDate: "2020-01-01", counts: { photos: 1 } },
    photoUri: expect.any(String),
  };
  expect(await Promise.all(previews)).toMatchObject([kept, kept]);
  expect(next.select(selectCounter).startDate).toBe("2024-02-29");
});

test("a restore that is cancelled changes nothing, on either phone", async () => {
  const { world, sam } = await beforeTheMove();
  const fresh = await world.phone({ cloudAccount: "sam" });
  const stop = () => Promise.reject(new Error("Stopped"));
  await expect(fresh.dispatch(restoreFromCloud(stop))).rejects.toThrow("Stopped");
  await syncAll(world, fresh, sam);
  expect([fresh, sam].map((phone) => phone.select(selectSyncOutcome).status)).toEqual([
    "other_counter",
    "synced",
  ]);
});

test("a backup made before a restore has brought every note says what it lacks", async () => {
  const world = await createWorld();
  await world.phone({ cloudAccount: "sam", counter: { notes: 400 } });
  await world.settle();
  const fresh = await world.phone({ cloudAccount: "sam" });
  fresh.onCloudCall = () => fresh.select(selectCounter) && fresh.set({ online: false });
  await fresh.dispatch(restoreFromCloud());
  expect(await fresh.dispatch(exportBackup())).toMatchObject({ someNotes: true });

  fresh.onCloudCall = undefined;
  fresh.set({ online: true });
  await syncAll(world, fresh);
  expect(await fresh.dispatch(exportBackup())).toMatchObject({ someNotes: false });
});
