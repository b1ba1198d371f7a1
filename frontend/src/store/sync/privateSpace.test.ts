import { describe, expect, test, vi } from "vitest";

import { pack, unpack } from "@/domain/envelope";
import { photoFile } from "@/domain/records/photoFile";
import { createWorld } from "@sincewe/dev/testing";

import { deleteAllData } from "./erase";
import { replaceCloudCounter, restoreFromCloud } from "./restore";
import { selectIsSyncPending, selectSkippedItems, selectSyncOutcome } from "./slice";
import { syncNow, turnOnCloud } from "./syncNow";
import { startCounter } from "../lifecycle/counters";
import {
  selectCounter,
  selectMemberId,
  selectOwnDates,
  selectPhotos,
  selectRoot,
} from "../records/selectors";
import { currentStorage, editCounter, saveChanges } from "../records/thunks";

const counter = {
  startDate: "2024-02-29",
  photos: 2,
  dates: [{ title: "Trip", date: "2027-05-01" }],
};

async function syncedPhone() {
  const world = await createWorld();
  const phone = await world.phone({ cloudAccount: "mine", counter });
  await world.settle();
  async function newPhone(options) {
    const fresh = await world.phone({ cloudAccount: "mine", ...options });
    await world.settle();
    return fresh;
  }
  async function restoredPhone() {
    const fresh = await newPhone();
    await fresh.dispatch(restoreFromCloud());
    await world.settle();
    return fresh;
  }
  return { world, phone, newPhone, restoredPhone };
}

const status = (phone) => phone.select(selectSyncOutcome).status;
const images = (phone) =>
  Promise.all(
    phone
      .select(selectPhotos)
      .map(({ id }) => phone.dispatch(currentStorage()).files.read(photoFile(id))),
  );
const versions = (world) =>
  world.cloud.items("private").map(({ name, version }) => [name, version]);

describe("a new phone", () => {
  test("is offered the counter, and gets it whole, with its reminders and widgets", async () => {
    const { world, phone, newPhone } = await syncedPhone();
    const fresh = await newPhone({ notifications: "granted" });
    expect(fresh.select(selectSyncOutcome).counter.startDate).toBe("2024-02-29");

    await fresh.dispatch(restoreFromCloud());
    await world.settle();
    for (const select of [selectCounter, selectOwnDates, selectPhotos, selectMemberId]) {
      expect(fresh.select(select)).toEqual(phone.select(select));
    }
    expect(Buffer.concat(await images(fresh)).equals(Buffer.concat(await images(phone)))).toBe(
      true,
    );
    expect(fresh.inspect().scheduled).not.toEqual([]);
    expect(fresh.hardware.widgetFiles.size).toBeGreaterThan(0);
  });

  test("never overwrites the cloud with a counter made offline, even with the old keychain", async () => {
    const { world, phone, newPhone } = await syncedPhone();
    phone.switchOff();
    const before = versions(world);
    const fresh = await newPhone({
      online: false,
      keychain: phone.inspect().keychain,
      counter: { startDate: "2020-01-01" },
    });
    fresh.set({ online: true });
    await world.settle();
    expect(status(fresh)).toBe("other_counter");
    expect(versions(world)).toEqual(before);

    await fresh.dispatch(restoreFromCloud());
    expect(fresh.select(selectCounter).startDate).toBe("2024-02-29");
    expect(fresh.select(selectRoot).setAside).not.toBeNull();
  });

  test("replaces the cloud's counter only when told to", async () => {
    const { world, newPhone, restoredPhone } = await syncedPhone();
    const fresh = await newPhone({ counter: { startDate: "2020-01-01" } });
    await fresh.dispatch(replaceCloudCounter());
    expect(world.cloud.items("private").filter(({ name }) => name.includes("photo"))).toEqual([]);
    expect((await restoredPhone()).select(selectCounter).startDate).toBe("2020-01-01");
  });

  test("unseats the old one, whose edits and delete then touch only itself", async () => {
    const { world, phone, restoredPhone } = await syncedPhone();
    await restoredPhone();
    const before = versions(world);

    await phone.dispatch(editCounter({ label: "Stale" }));
    await world.settle();
    await phone.restart();
    expect(status(phone)).toBe("replaced");

    await phone.dispatch(deleteAllData());
    await world.settle();
    expect(phone.select(selectCounter)).toBeNull();
    expect(versions(world)).toEqual(before);
  });

  test("is safe from an old phone that is wiped before it learns of the move", async () => {
    const { world, phone, restoredPhone } = await syncedPhone();
    phone.set({ online: false });
    await restoredPhone();
    const before = versions(world);
    await phone.dispatch(deleteAllData());
    phone.set({ online: true });
    await world.settle();
    expect(versions(world)).toEqual(before);
  });
});

test("with its keychain gone, a phone shows the counter and reconnects with its edits", async () => {
  const { world, phone, restoredPhone } = await syncedPhone();
  phone.emptyKeychain();
  await phone.restart();
  await phone.dispatch(editCounter({ label: "Married" }));
  await world.settle();
  expect(status(phone)).toBe("replaced");

  await phone.dispatch(restoreFromCloud());
  expect(status(phone)).toBe("synced");
  expect((await restoredPhone()).select(selectCounter).label).toBe("Married");
});

describe("changes", () => {
  test("move alone: one edit is one small item, and a quiet sync writes nothing", async () => {
    const { world, phone } = await syncedPhone();
    const put = (world.cloud.onPut = vi.fn());
    await phone.dispatch(editCounter({ countFormat: "ymd" }));
    await phone.dispatch(syncNow());
    await phone.restart();
    await world.settle();
    expect(put.mock.calls.map(([{ name }]) => name)).toEqual([expect.stringContaining("records")]);
  });

  test.each(["off", "full", "unreachable"])(
    "wait through a restart while the cloud is %s",
    async (cloud) => {
      const { world, phone, restoredPhone } = await syncedPhone();
      phone.set({ cloud });
      await phone.dispatch(editCounter({ label: "Married" }));
      await phone.restart();
      await world.settle();
      expect(status(phone)).toBe(cloud);
      expect(phone.select(selectIsSyncPending)).toBe(true);

      if (cloud === "off") await phone.dispatch(turnOnCloud());
      else phone.set({ cloud: "on" });
      await expect.poll(() => phone.select(selectIsSyncPending), { timeout: 30_000 }).toBe(false);
      expect((await restoredPhone()).select(selectCounter).label).toBe("Married");
    },
  );

  test("take a deleted photo out of the cloud", async () => {
    const { world, phone } = await syncedPhone();
    const [{ id }] = phone.select(selectPhotos);
    await phone.dispatch(saveChanges({ photos: { [id]: null } }));
    await world.settle();
    expect(world.cloud.items("private").filter(({ name }) => name.includes(id))).toEqual([]);
  });
});

describe("damage", () => {
  test("on the phone is mended from the cloud", async () => {
    const { world, phone } = await syncedPhone();
    const { values, files } = phone.hardware;
    values.set(
      [...values.keys()].find((key) => key.includes("records/dates/")),
      "?",
    );
    files.clear();
    await phone.restart();
    await world.settle();
    expect(phone.select(selectOwnDates)).toMatchObject([{ title: "Trip" }]);
    expect(await images(phone)).not.toContain(null);
  });

  test("in the cloud is skipped and reported, and harms nothing", async () => {
    const { world, phone } = await syncedPhone();
    const cloud = world.cloud.storeFor("mine");
    const bundle = world.cloud
      .items("private")
      .find(({ bytes }) => Buffer.from(bytes).includes("Trip"));
    const [, id, row] = unpack(bundle.bytes, Array.isArray).find(([table]) => table === "dates");
    const later = "0fffffffffff-0000-aaaaaaaa";
    const impossible = ["dates", id, { fields: { ...row.fields, date: [later, "2023-02-30"] } }];
    const sound = ["counter", "only", { fields: { label: [later, "Married"] } }];
    await cloud.put("private", `${bundle.name}a`, pack([impossible, sound]));
    await cloud.put("private", `${bundle.name}b`, Uint8Array.of(1, 2, 3));

    await phone.dispatch(syncNow());
    expect(phone.select(selectSkippedItems)).toBe(2);
    expect(phone.select(selectOwnDates)).toMatchObject([{ date: "2027-05-01" }]);
    expect(phone.select(selectCounter).label).toBe("Married");
  });
});

test("deleting all data offline clears the cloud later, before a new counter syncs", async () => {
  const { world, phone, restoredPhone } = await syncedPhone();
  phone.set({ online: false });
  await phone.dispatch(deleteAllData());
  await world.settle();
  expect(phone.hardware.files.size).toBe(0);
  expect(phone.hardware.widgetFiles.size).toBe(0);

  await phone.restart();
  await phone.dispatch(startCounter({ startDate: "2026-01-01" }));
  phone.set({ online: true });
  await world.settle();
  expect(world.cloud.items("private").filter(({ name }) => name.includes("photo"))).toEqual([]);
  const restored = await restoredPhone();
  expect(restored.select(selectCounter).startDate).toBe("2026-01-01");
  expect(restored.select(selectOwnDates)).toEqual([]);
});
