import { describe, expect, test } from "vitest";

import { rowOf } from "@/domain/records/ledger";

import { startCounter } from "./counters";
import { createInvite } from "./invite";
import { deleteAllData, leaveSharing } from "./leave";
import { createWorld } from "../../../../dev/testing";
import { contentsOf, exportFile, importFile, openFile } from "../../../../dev/testing/backups";
import { addOwnDate, dateTitlesOn } from "../../../../dev/testing/dates";
import {
  everythingOn,
  SQUIGGLE,
  statesOn,
  storedNotes,
  wordsOn,
} from "../../../../dev/testing/notes";
import { pair, pairedPhones, replacePhone, syncAll } from "../../../../dev/testing/pair";
import { tapRemoteCalls } from "../../../../dev/testing/remoteCalls";
import { addFromBackup } from "../backup/importBackup";
import { replicaOf } from "../counters/CounterReplica";
import { confirmSamePartner, selectAsksAboutEarlierThread } from "../notes/earlierThread";
import { sendDrawing, sendText, unsendNote } from "../notes/send";
import { selectCredit } from "../photos/selectors";
import { selectHasPlus } from "../plus/selectors";
import {
  selectCounter,
  selectEarlierCounters,
  selectMemberId,
  selectOwnDates,
  selectPhotos,
  selectStorageId,
} from "../records/selectors";
import { nextStamp } from "../records/thunks";
import { selectOwnPicks, selectParting, selectPartner } from "../sharing/selectors";

const partnerOf = (phone) => phone.select(selectPartner)?.nickname ?? null;

describe.each(["one_address", "two_addresses"])("with %s", (layout) => {
  async function couple(counter = { photos: 1 }) {
    const world = await createWorld({ memoryInvites: true });
    world.cloud.layout = layout;
    return { world, ...(await pairedPhones(world, { counter })) };
  }

  describe("a parting", () => {
    test("by deleting everything still brings an offline partner what was sent", async () => {
      const { world, alex, sam } = await couple();
      for (const phone of [alex, sam]) phone.set({ online: false });
      await alex.dispatch(sendDrawing(SQUIGGLE));
      await addOwnDate(alex, "Our last trip");
      await alex.dispatch(deleteAllData());
      expect(everythingOn(alex)).not.toContain("Our last trip");
      alex.set({ online: true });
      await world.settle();

      sam.set({ online: true });
      await syncAll(world, sam, alex);
      expect([await wordsOn(sam), dateTitlesOn(sam), partnerOf(sam)]).toEqual([
        ["drawing"],
        ["Our last trip"],
        null,
      ]);
      expect(Object.values((await contentsOf(sam)).files)).not.toContain(null);
      expect([world.cloud.items("shared"), alex.hardware.files.size]).toEqual([[], 0]);
    });

    test.each([
      ["arrives", leaveSharing, "delivered"],
      ["says that it can't, after a delete", deleteAllData, "abandoned"],
    ])("that a note crosses on its way: the note %s", async (_, part, state) => {
      const { world, alex, sam } = await couple();
      alex.set({ online: false });
      await sam.dispatch(part());
      await world.settle();
      await alex.dispatch(sendText("Wait"));
      alex.set({ online: true });
      await syncAll(world, alex, sam);
      expect([await statesOn(alex), everythingOn(sam).includes("Wait")]).toEqual([
        [state],
        state === "delivered",
      ]);
    });

    test("takes an unsend that was made offline with it", async () => {
      const { world, alex, sam } = await couple();
      await alex.dispatch(sendText("Regretted"));
      await world.settle();
      alex.set({ online: false });
      await alex.dispatch(unsendNote((await storedNotes(alex))[0]));
      await alex.dispatch(leaveSharing());
      alex.set({ online: true });
      await syncAll(world, alex, sam);
      expect([await wordsOn(sam), partnerOf(sam)]).toEqual([[], null]);
    });

    test("on a full cloud is told once there is room, and the wiped phone takes no push meanwhile", async () => {
      const { world, alex, sam } = await couple();
      for (const phone of [alex, sam]) phone.set({ cloud: "full", notifications: "granted" });
      await sam.dispatch(deleteAllData());
      await world.settle();
      sam.close();
      await alex.dispatch(sendText("Hello?"));
      await world.settle();
      expect(sam.inspect().alerts).toEqual([]);

      for (const phone of [alex, sam]) phone.set({ cloud: "on" });
      await sam.runBackgroundTask();
      await syncAll(world, alex);
      expect(alex.select(selectParting)).toEqual({ nickname: "Sam" });
    });
  });

  describe("the same two, pairing again", () => {
    async function apartAndBack(exportsAfter) {
      const { world, alex, sam } = await couple();
      let file;
      for (const text of ["First", "Second"]) {
        await sam.dispatch(sendText(text));
        await world.settle();
        if (text === exportsAfter) file = await exportFile(alex);
      }
      await alex.dispatch(deleteAllData());
      await importFile(alex, file);
      await syncAll(world, alex, sam);
      return { world, alex, sam, file };
    }

    test("keep their thread, on the joiner's next phone too", async () => {
      const { world, alex, sam } = await apartAndBack("Second");
      await pair(world, alex, sam);
      expect(await wordsOn(await replacePhone(world, sam))).toEqual(["First", "Second"]);
    });

    test("trade earlier notes only once both have confirmed the other", async () => {
      const { world, alex, sam } = await apartAndBack("First");
      await pair(world, alex, sam);
      expect([alex, sam].map((phone) => phone.select(selectAsksAboutEarlierThread))).toEqual([
        true,
        true,
      ]);
      await sam.dispatch(confirmSamePartner());
      await syncAll(world, sam, alex);
      expect(await wordsOn(alex)).toEqual(["First"]);
      await alex.dispatch(confirmSamePartner());
      await syncAll(world, alex, sam);
      expect(await wordsOn(alex)).toEqual(["First", "Second"]);
    });
  });

  describe("someone new", () => {
    const NOTHING = { startDate: "2026-06-01", photos: [], dates: [] };

    test("gets only the backup's contents after an import, whatever the ex added meanwhile", async () => {
      const world = await createWorld({ memoryInvites: true });
      world.cloud.layout = layout;
      const [alex, sam, kim] = [
        await world.phone({ counter: {} }),
        await world.phone(),
        await world.phone(),
      ];
      const file = await exportFile(alex);
      await pair(world, alex, sam);
      alex.set({ online: false });
      await addOwnDate(sam, "The ex's date");
      await world.settle();
      await importFile(alex, file);
      alex.set({ online: true });
      await world.settle();
      await pair(world, alex, kim);
      expect(everythingOn(kim)).not.toContain("The ex's date");
    });

    test("costs no kept counter, whether their invite fails or is dropped for a join", async () => {
      const { world, alex, sam } = await couple({ startDate: "2020-02-29", photos: 1 });
      await alex.dispatch(leaveSharing());
      await syncAll(world, sam, alex);
      let isDown = true;
      await tapRemoteCalls(sam, ({ name }) =>
        isDown && name === "invites.create" ? "request" : undefined,
      );
      await expect(
        sam.dispatch(createInvite({ nickname: "Sam", afresh: NOTHING })),
      ).rejects.toThrow();
      expect(sam.select(selectCounter).startDate).toBe("2020-02-29");

      isDown = false;
      await sam.dispatch(createInvite({ nickname: "Sam", afresh: NOTHING }));
      await pair(world, await world.phone({ counter: {} }), sam);
      expect(everythingOn(sam)).toContain("2020-02-29");
    });
  });
});

test("only one's own photos and dates are ticked for someone new, or added from an old backup", async () => {
  const world = await createWorld({ memoryInvites: true });
  const { alex, sam } = await pairedPhones(world, { counter: { photos: 1 } });
  await addOwnDate(alex, "Alex's");
  await addOwnDate(sam, "Sam's");
  await syncAll(world, alex, sam);
  const file = await exportFile(sam);
  await sam.dispatch(leaveSharing());
  const own = sam.select(selectOwnDates).find(({ title }) => title === "Sam's");
  expect(sam.select(selectOwnPicks)).toEqual({ photos: [], dates: [own.id] });

  const kim = await world.phone({ counter: {} });
  await pair(world, kim, sam);
  await sam.dispatch(addFromBackup(await openFile(sam, file)));
  await syncAll(world, sam, kim);
  expect([dateTitlesOn(kim), kim.select(selectPhotos)]).toEqual([["Sam's"], []]);
});

test("an imported photo of the partner's is credited to them by name", async () => {
  const world = await createWorld({ memoryInvites: true });
  const { sam } = await pairedPhones(world, { counter: { photos: 1 } });
  const fresh = await world.phone();
  await importFile(fresh, await exportFile(sam));
  expect(selectCredit(fresh.store.getState(), fresh.select(selectPhotos)[0]).values).toEqual({
    name: "Alex",
  });
});

test("a time zone that this phone doesn't know costs that field alone, and writes still stop", async () => {
  const world = await createWorld({ memoryInvites: true });
  const { alex, sam } = await pairedPhones(world);
  const row = rowOf(
    { timeZone: "Mars/Olympus", mood: "from a newer release" },
    sam.dispatch(nextStamp()),
  );
  await sam
    .dispatch(replicaOf(sam.select(selectStorageId)))
    .mergeRecords([["members", sam.select(selectMemberId), row]], true);
  await sam.grantPlus("lifetime");
  await syncAll(world, sam, alex);
  expect([alex.select(selectHasPlus), alex.select(selectPartner).timeZone]).toEqual([true, null]);

  const writes = [];
  world.cloud.onPut = (item) => writes.push(item);
  await syncAll(world, sam, alex);
  expect(writes).toEqual([]);
});

test("a note that was unsent stays so in an earlier counter, and after an older backup is imported", async () => {
  const world = await createWorld({ memoryInvites: true });
  const { alex, sam } = await pairedPhones(world);
  await alex.dispatch(sendText("Regretted"));
  await world.settle();
  const older = await exportFile(sam);
  await alex.dispatch(unsendNote((await storedNotes(alex))[0]));
  await world.settle();

  const fresh = await world.phone();
  for (const file of [older, await exportFile(sam), older]) await importFile(fresh, file);
  expect(everythingOn(fresh)).not.toContain("Regretted");
});

test("a counter that began on the day it was made is kept when another replaces it", async () => {
  const world = await createWorld({ memoryInvites: true });
  const file = await exportFile(await world.phone({ counter: {} }));
  const phone = await world.phone();
  await phone.dispatch(startCounter({ startDate: phone.today(), label: "Married" }));
  world.moveClock({ days: 700 });
  await importFile(phone, file);
  expect(phone.select(selectEarlierCounters)).toHaveLength(1);
});
