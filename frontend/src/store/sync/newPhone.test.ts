import { describe, expect, test } from "vitest";

import { CloudError } from "@/services/CloudStore";
import { createWorld } from "@sincewe/dev/testing";
import { wordsOn } from "@sincewe/dev/testing/notes";
import { pairedPhones } from "@sincewe/dev/testing/pair";

import { deleteAllData } from "./erase";
import { replaceCloudCounter, restoreFromCloud, restoreIfNothingIsLost } from "./restore";
import { selectSyncOutcome } from "./slice";
import { syncNow } from "./syncNow";
import { replaceCounter } from "../lifecycle/counters";
import { sendText } from "../notes/send";
import { selectCounter, selectLedger, selectPhotos, selectRoot } from "../records/selectors";
import { selectParting, selectPartner } from "../sharing/selectors";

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

describe("a damaged seat", () => {
  const spoilSeat = (cloud) => cloud.put("private", "seat", Uint8Array.of(1, 2, 3));

  test("hides nothing from a new phone, even one that has begun a counter", async () => {
    const { sam, newPhone, cloud } = await beforeTheMove();
    sam.switchOff();
    await spoilSeat(cloud);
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
    const whole = await cloud.get("private", "seat");
    await spoilSeat(cloud);
    await sam.dispatch(syncNow());
    expect(await cloud.get("private", "seat")).toEqual(whole);

    sam.set({ online: false });
    await spoilSeat(cloud);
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
  test("with no room for the seat", async () => {
    const fresh = await (await beforeTheMove()).newPhone({ cloud: "full" });
    await expect(fresh.dispatch(restoreFromCloud())).rejects.toThrow("Free some space");
    expect(await wordsOn(fresh)).toEqual(["Good morning"]);
  });

  test("with room for the seat alone", async () => {
    const { world, newPhone } = await beforeTheMove();
    const fresh = await newPhone();
    world.cloud.onPut = ({ folder, name }) => {
      if (folder === "private/sam" && name !== "seat") throw new CloudError("full");
    };
    await fresh.dispatch(restoreFromCloud());
    expect(fresh.select(selectSyncOutcome).status).toBe("full");
    expect(await wordsOn(fresh)).toEqual(["Good morning"]);
  });
});

test.each([
  [false, "2024-02-29"],
  [true, "2020-01-01"],
])("a restore stops to ask only if a counter is already set aside (%s)", async (aside, date) => {
  const fresh = await (await beforeTheMove()).newPhone({ counter: { startDate: "2020-01-01" } });
  const ledger = fresh.select(selectLedger);
  await fresh.dispatch(replaceCounter({ fill: async () => ledger, setOldAside: aside }));
  const { identity, setAside } = fresh.select(selectRoot);

  expect(await fresh.dispatch(restoreIfNothingIsLost())).toBe(!aside);
  expect(fresh.select(selectCounter).startDate).toBe(date);
  expect(fresh.select(selectRoot).setAside).toEqual(setAside ?? identity);
});
