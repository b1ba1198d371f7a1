import { expect, test } from "vitest";

import { photoFile } from "@/domain/records/photoFile";

import { chooseBackup } from "./chooseBackup";
import { exportBackup } from "./exportBackup";
import { replaceFromBackup } from "./importBackup";
import { createPhone } from "../../../../dev/testing";
import {
  contentsOf,
  exportFile,
  importFile,
  keepEachKindOfNote,
  keepNote,
  openFile,
} from "../../../../dev/testing/backups";
import { deleteAllData } from "../lifecycle/leave";
import { restoreFromCloud } from "../lifecycle/restore";
import { setAppLock } from "../lock/thunks";
import { selectEntitlement, selectHasPlus } from "../plus/selectors";
import { selectOwnDates, selectPhotos, selectPreferences } from "../records/selectors";
import { currentStorage, editCounter, editPreferences, saveChanges } from "../records/thunks";
import { selectFormerPartner } from "../sharing/selectors";
import { syncNow } from "../sync/syncNow";

const COUPLE = "👩‍❤️‍👨";
const OTHER = {
  startDate: "2001-01-01",
  photos: [5],
  dates: [{ title: "Old", date: "2002-02-02" }],
};

async function fullPhone(options = {}) {
  const { phone, world } = await createPhone({
    counter: {
      startDate: "2020-02-29",
      photos: 2,
      dates: [{ title: "First trip", date: "2021-06-01" }],
      widget: { style: "polaroid", caption: COUPLE.repeat(4) },
    },
    ...options,
  });
  await keepEachKindOfNote(phone, "a".repeat(139) + COUPLE);
  await phone.dispatch(editPreferences({ accent: "jade", reminderMinute: 480 }));
  await phone.dispatch(
    saveChanges({
      milestones: { d100: { enabled: false } },
      cards: { first: { milestoneKey: "d100", style: "classic", createdAt: 5 } },
    }),
  );
  await world.settle();
  return { phone, world, saved: await contentsOf(phone), file: await exportFile(phone) };
}

test("everything comes back after deleting all data, with the cloud off", async () => {
  const { phone, world, saved, file } = await fullPhone({ cloud: "off" });
  await phone.dispatch(deleteAllData());
  await importFile(phone, file);
  await phone.restart();
  await world.settle();

  expect(Object.values(saved.files).filter(Boolean)).toHaveLength(4);
  expect(await contentsOf(phone)).toEqual(saved);
  expect(phone.inspect().errors).toEqual([]);
});

test("no sync undoes an import, and the cloud ends up with the backup's photos", async () => {
  const { phone, world, saved, file } = await fullPhone({ cloudAccount: "mine" });
  const [{ id, ...date }] = phone.select(selectOwnDates);
  await phone.dispatch(editCounter({ label: "Married", countFormat: "ymd" }));
  await phone.dispatch(
    saveChanges({
      dates: { [id]: null, later: date },
      photos: { [phone.select(selectPhotos)[0].id]: null },
    }),
  );
  await keepNote(phone, { kind: "text", text: "After the backup" });
  await world.settle();

  phone.set({ clockSkew: -3_600_000 });
  await importFile(phone, file);
  await phone.dispatch(syncNow());
  expect(await contentsOf(phone)).toEqual(saved);

  const next = await world.phone({ cloudAccount: "mine" });
  await next.dispatch(restoreFromCloud());
  await world.settle();
  expect(await contentsOf(next)).toEqual(saved);
});

test("a backup grants no Plus and takes none away, and leaves the app lock alone", async () => {
  const { phone: payer, world } = await fullPhone({ plus: "lifetime" });
  await payer.dispatch(setAppLock(true));
  const free = await world.phone({ storeAnswer: "refuse" });
  await importFile(free, await exportFile(payer));
  expect(free.select(selectHasPlus)).toBe(false);
  expect(free.select(selectPreferences).appLock).toBe(false);

  payer.set({ storeAnswer: "refuse" });
  await importFile(payer, await exportFile(await world.phone({ counter: OTHER })));
  expect(payer.select(selectEntitlement)).toMatchObject({ plan: "lifetime", source: "self" });
  expect(payer.select(selectPreferences).appLock).toBe(true);
  expect(payer.select(selectFormerPartner)).toBeNull();
});

test.each(["fails", "kills the app"])(
  "whichever write of an import %s, the data is wholly old or wholly new after a restart",
  async (fault) => {
    const { world, saved, file } = await fullPhone({ cloud: "off" });
    const original = await world.phone({ counter: OTHER, cloud: "off" });
    await keepEachKindOfNote(original, "Old note");
    const [old, oldFile] = [await contentsOf(original), await exportFile(original)];

    await world.settle();
    const before = original.disk.writes;
    await importFile(original, file);
    const writes = original.disk.writes - before;

    const endings = [];
    for (let nth = 1; nth <= writes + 1; nth++) {
      const phone = await world.phone({ cloud: "off" });
      await importFile(phone, oldFile);
      await world.settle();

      const strike = fault === "fails" ? phone.disk.failWrite(nth) : phone.crashAtWrite(nth);
      let reported;
      importFile(phone, file).then(
        () => (reported = "new"),
        () => (reported = "old"),
      );
      await strike;
      await world.settle();
      await phone.restart();
      await world.settle();

      const contents = await contentsOf(phone);
      const ending = contents.memberId === old.memberId ? "old" : "new";
      expect(contents).toEqual(ending === "old" ? old : saved);
      if (fault === "fails") expect(reported).toBe(ending);
      const names = [...phone.hardware.values.keys(), ...phone.hardware.files.keys()];
      expect(new Set(names.flatMap((name) => name.match(/^shelves\/[^/]+/) ?? [])).size).toBe(
        ending === "old" ? 1 : 2,
      );
      endings.push(ending);
      phone.switchOff();
    }
    expect(new Set(endings)).toEqual(new Set(["old", "new"]));
  },
  180_000,
);

test("a missing photo is left out and counted, and a phone that has it keeps it", async () => {
  const { phone, world, saved, file: whole } = await fullPhone({ cloud: "off" });
  const lost = photoFile(saved.photos[0].id);
  await phone.dispatch(currentStorage()).files.remove(lost);
  expect(await phone.dispatch(exportBackup())).toEqual({ files: 1, someNotes: false });
  const partial = await exportFile(phone);

  const other = await world.phone();
  await importFile(other, partial);
  expect(await contentsOf(other)).toEqual({ ...saved, files: { ...saved.files, [lost]: null } });

  await importFile(other, whole);
  await importFile(other, partial);
  expect(await contentsOf(other)).toEqual(saved);
});

test("progress runs from 0 to 1, and stopping an import changes nothing", async () => {
  const { phone, world, file } = await fullPhone();
  const steps = [];
  await phone.dispatch(exportBackup((done) => void steps.push(done)));
  expect(steps[0]).toBeCloseTo(0);
  expect(steps).toEqual([...steps.slice(0, -1).toSorted((a, b) => a - b), 1]);

  const other = await world.phone({ counter: OTHER });
  const before = await contentsOf(other);
  const stop = (done) => (done > 0.5 ? Promise.reject(new Error("Stopped")) : undefined);
  await expect(
    other.dispatch(replaceFromBackup(await openFile(other, file), stop)),
  ).rejects.toThrow("Stopped");
  expect(await contentsOf(other)).toEqual(before);
});

test("an export or a check can be cancelled at any step, also among the notes", async () => {
  const { phone } = await createPhone({ counter: { notes: 250 }, cloud: "off" });
  const file = await exportFile(phone);
  expect((await openFile(phone, file)).manifest.notes).toEqual((await contentsOf(phone)).notes);

  for (const [from, to] of [
    [0, 0.3],
    [0.3, 0.9],
    [0.9, 1],
  ]) {
    const cancel = (done) => {
      if (done > from && done <= to) throw new Error("Cancelled");
    };
    await expect(phone.dispatch(exportBackup(cancel))).rejects.toThrow("Cancelled");
    phone.willPickFile(new File([file], "backup.zip"));
    await expect(phone.dispatch(chooseBackup(cancel))).rejects.toThrow("Cancelled");
  }
  expect(phone.hardware.sharedFiles).toHaveLength(1);
});

test("cancelling the file picker is no error", async () => {
  const { phone } = await createPhone();
  expect(await phone.dispatch(chooseBackup())).toBeNull();
});
