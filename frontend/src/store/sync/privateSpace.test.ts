import { describe, expect, test, vi } from "vitest";

import { photoFile } from "@/domain/records/photoFile";
import { createWorld } from "@sincewe/dev/testing";

import { isIndex } from "./cloudCopy";
import { selectIsSyncPending, selectSyncOutcome } from "./slice";
import { syncNow } from "./syncNow";
import { pickedPhoto } from "../../../../dev/testing/notes";
import { startCounter } from "../lifecycle/counters";
import { deleteAllData } from "../lifecycle/leave";
import { replaceCloudCounter, restoreFromCloud, turnOnCloud } from "../lifecycle/restore";
import { keepPhoto } from "../photos/intake";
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
    expect(fresh.select(selectRoot).earlier).toHaveLength(1);
  });

  test("replaces the cloud's counter only when told to", async () => {
    const { world, newPhone, restoredPhone } = await syncedPhone();
    const fresh = await newPhone({ counter: { startDate: "2020-01-01" } });
    await fresh.dispatch(replaceCloudCounter());
    expect(world.cloud.items("private").filter(({ name }) => name.includes("image"))).toEqual([]);
    expect((await restoredPhone()).select(selectCounter).startDate).toBe("2020-01-01");
  });

  test("disconnects the old one, whose edits and delete then touch only itself", async () => {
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
  test("move alone: one edit is one small item and the index, and a quiet sync writes nothing", async () => {
    const { world, phone } = await syncedPhone();
    const put = (world.cloud.onPut = vi.fn());
    await phone.dispatch(editCounter({ countFormat: "ymd" }));
    await phone.dispatch(syncNow());
    await phone.restart();
    await world.settle();
    expect(put.mock.calls.map(([{ name }]) => name)).toEqual([
      expect.stringMatching(/^chunk/),
      expect.stringMatching(/^index/),
    ]);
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

  test("to a photo's file is found by its digest, and mended", async () => {
    const { world, phone } = await syncedPhone();
    await phone.dispatch(keepPhoto(await pickedPhoto(phone)));
    await world.settle();
    const [name, whole] = [...phone.hardware.files].at(-1);
    phone.hardware.files.set(name, whole.slice(0, 500));
    await phone.restart();
    await world.settle();
    expect(phone.hardware.files.get(name)).toHaveLength(whole.length);
  });

  test("to the cloud's index is mended by its phone", async () => {
    const { world, phone, restoredPhone } = await syncedPhone();
    const { name } = world.cloud.items("private").find(isIndex);
    await world.cloud.storeFor("mine").put("private", name, Uint8Array.of(1, 2, 3));
    await phone.restart();
    await world.settle();
    expect((await restoredPhone()).select(selectOwnDates)).toMatchObject([{ title: "Trip" }]);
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
  expect(world.cloud.items("private").filter(({ name }) => name.includes("image"))).toEqual([]);
  const restored = await restoredPhone();
  expect(restored.select(selectCounter).startDate).toBe("2026-01-01");
  expect(restored.select(selectOwnDates)).toEqual([]);
});

test("a phone that is put back to its own older backup overwrites nothing, and reconnects with all of it", async () => {
  const { world, phone } = await syncedPhone();
  const { values } = phone.hardware;
  const lastNight = new Map(values);
  await phone.dispatch(editCounter({ label: "Married" }));
  await world.settle();

  phone.close();
  values.clear();
  lastNight.forEach((value, key) => values.set(key, value));
  await phone.open();
  await world.settle();
  expect(status(phone)).toBe("replaced");
  await phone.dispatch(restoreFromCloud());
  expect(phone.select(selectCounter).label).toBe("Married");
});
