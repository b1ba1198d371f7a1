import { describe, expect, test } from "vitest";

import { PHOTO_FOLDER } from "@/domain/records/photoFile";

import { bringBackCounter } from "./counters";
import { createInvite } from "./invite";
import { leaveSharing, partWays } from "./leave";
import { seedCounter } from "../../../../dev/samples/seedCounter";
import { createWorld } from "../../../../dev/testing";
import { exportFile, importFile } from "../../../../dev/testing/backups";
import { everythingOn, wordsOn } from "../../../../dev/testing/notes";
import { allBelongingsOf, pair } from "../../../../dev/testing/pair";
import type { TestPhone } from "../../../../dev/testing/TestPhone";
import { sendText } from "../notes/send";
import { selectActiveDates, selectActivePhoto, selectEntitlement } from "../plus/selectors";
import {
  selectCounter,
  selectEarlierCounters,
  selectLedger,
  selectMemberId,
  selectOwnDates,
  selectPhotos,
  selectPreferences,
} from "../records/selectors";
import { currentStorage, editCounter, editPreferences, editWidgetConfig } from "../records/thunks";
import { selectInvite, selectPartnerId, selectReplacedStartDate } from "../sharing/selectors";

const titles = (phone: TestPhone) =>
  phone
    .select(selectOwnDates)
    .map(({ title }) => title)
    .sort();
const images = (phone: TestPhone) => phone.dispatch(currentStorage()).files.list(PHOTO_FOLDER);

async function twoCounters() {
  const world = await createWorld({ server: true });
  const sam = await world.phone({
    counter: {
      startDate: "2025-03-01",
      photos: [1],
      dates: [{ title: "Rome", date: "2025-08-01" }],
    },
    plus: "lifetime",
  });
  world.moveClock({ days: 1 });
  const alex = await world.phone({
    counter: {
      startDate: "2025-02-14",
      label: "Us",
      photos: 1,
      dates: [{ title: "Paris", date: "2025-05-01" }],
    },
  });
  world.moveClock({ days: 1 });
  await sam.dispatch(editCounter({ label: "Mine", countFormat: "ymd" }));
  await sam.dispatch(editPreferences({ reminderMinute: 600 }));
  return { world, alex, sam, code: await alex.invite("Alex") };
}

describe("a joiner with a counter", () => {
  test("changes nothing of the inviter's unless they bring it, however new their own edits", async () => {
    const { world, alex, sam, code } = await twoCounters();
    await sam.join(code, "Sam");
    await world.settle();

    for (const phone of [alex, sam]) {
      expect(phone.select(selectCounter)).toMatchObject({
        startDate: "2025-02-14",
        label: "Us",
        countFormat: "days",
      });
      expect(titles(phone)).toEqual(["Paris"]);
      expect(await images(phone)).toHaveLength(1);
      expect(phone.select(selectReplacedStartDate)).toBeNull();
    }
    expect(sam.select(selectPreferences).reminderMinute).toBe(600);
    expect(alex.select(selectPreferences).reminderMinute).toBe(540);
    expect(alex.select(selectEntitlement)?.source).toBe("partner");
  });

  test("brings their start date, photos and dates, and the inviter's stay active", async () => {
    const { world, alex, sam, code } = await twoCounters();
    const alexsPhoto = alex.select(selectActivePhoto);
    await sam.join(code, "Sam", allBelongingsOf(sam, "2025-03-01"));
    await world.settle();

    for (const phone of [alex, sam]) {
      expect(phone.select(selectCounter)).toMatchObject({ startDate: "2025-03-01", label: "Us" });
      expect(titles(phone)).toEqual(["Paris", "Rome"]);
      expect(await images(phone)).toHaveLength(2);
      expect(phone.select(selectActivePhoto)).toEqual(alexsPhoto);
    }
    expect(alex.select(selectReplacedStartDate)).toBe("2025-02-14");
    expect(sam.select(selectReplacedStartDate)).toBeNull();

    await alex.dispatch(leaveSharing());
    expect(alex.select(selectActiveDates)).toMatchObject([{ title: "Paris" }]);
  });

  test("wins with their start date even if the inviter's clock runs a year ahead", async () => {
    const { world, alex, sam, code } = await twoCounters();
    alex.setClock("2027-06-15 12:00");
    await alex.dispatch(editCounter({ startDate: "2025-02-15" }));
    await world.settle();
    await sam.join(code, "Sam", { startDate: "2025-03-01", photos: [], dates: [] });
    await world.settle();
    expect(alex.select(selectCounter)?.startDate).toBe("2025-03-01");
  });

  test("gets it back whole after leaving, and not before", async () => {
    const { world, sam, code } = await twoCounters();
    const photos = sam.select(selectPhotos);
    await sam.join(code, "Sam");
    await expect(
      sam.dispatch(bringBackCounter(sam.select(selectEarlierCounters)[0])),
    ).rejects.toMatchObject({
      reason: "already_sharing",
    });

    await sam.dispatch(leaveSharing());
    await sam.dispatch(bringBackCounter(sam.select(selectEarlierCounters)[0]));
    await world.settle();
    expect(sam.select(selectCounter)).toMatchObject({ startDate: "2025-03-01", label: "Mine" });
    expect(titles(sam)).toEqual(["Rome"]);
    expect(sam.select(selectPhotos)).toEqual(photos);
    expect(await images(sam)).toHaveLength(1);
  });
});

test("a joiner who imported the inviter's backup takes a new member id", async () => {
  const world = await createWorld({ server: true });
  const alex = await world.phone({ counter: { dates: [{ title: "Paris", date: "2025-05-01" }] } });
  const sam = await world.phone();
  const memberId = alex.select(selectMemberId);
  await importFile(sam, await exportFile(alex));

  await sam.join(await alex.invite("Alex"), "Sam", allBelongingsOf(sam));
  await world.settle();
  expect(sam.select(selectMemberId)).not.toBe(memberId);
  expect(alex.select(selectPartnerId)).toBe(sam.select(selectMemberId));
  expect(sam.select(selectPartnerId)).toBe(memberId);
  expect(titles(alex)).toEqual(["Paris"]);
});

describe("after a parting", () => {
  async function parted() {
    const { world, alex, sam, code } = await twoCounters();
    await sam.join(code, "Samantha", allBelongingsOf(sam));
    await sam.dispatch(editCounter({ label: "Alex and Samantha", startDate: "2025-02-13" }));
    await sam.dispatch(editWidgetConfig({ caption: "Samantha forever" }));
    await sam.dispatch(sendText("Love, Samantha"));
    await world.settle();
    alex.set({ online: false });
    await alex.dispatch(sendText("Goodbye, Samantha"));
    await alex.dispatch(partWays("keep_quietly"));
    alex.set({ online: true });
    await world.settle();
    return { world, alex, sam };
  }

  test.each([
    ["invites", false],
    ["invites", true],
    ["joins", false],
    ["joins", true],
  ])(
    "a new partner whom this phone %s gets old photos and dates only if chosen (%s)",
    async (role, bring) => {
      const { world, alex, sam } = await parted();
      const belongings = {
        ...allBelongingsOf(alex, "2026-06-01"),
        ...(!bring && { photos: [], dates: [] }),
      };
      const robin = await world.phone(role === "joins" ? { counter: {} } : {});
      if (role === "joins") {
        await alex.join(await robin.invite("Robin"), "Alex", belongings);
      } else {
        await alex.dispatch(createInvite({ nickname: "Alex", afresh: belongings }));
        await robin.join(alex.select(selectInvite)!.code, "Robin");
      }
      await world.settle();

      const held = everythingOn(robin) + JSON.stringify(robin.inspect().keychain);
      expect(held).toContain("Alex");
      for (const trace of ["Samantha", sam.select(selectMemberId), "lifetime", "2025-02-13"]) {
        expect(held).not.toContain(trace);
      }
      expect(titles(robin)).toEqual(bring ? ["Paris", "Rome"] : []);
      expect(await images(robin)).toHaveLength(bring ? 2 : 0);
      expect(alex.select(selectPreferences).quiet).toBe(false);
      expect(JSON.stringify(sam.select(selectLedger))).not.toMatch(/Robin|2026-06-01/);
    },
  );

  test("the same two can share again, with all they had", async () => {
    const { world, alex, sam } = await parted();
    await pair(world, alex, sam);
    expect(titles(sam)).toEqual(["Paris", "Rome"]);
    expect(await images(sam)).toHaveLength(2);
    expect(await wordsOn(sam)).toEqual(["Love, Samantha", "Goodbye, Samantha"]);
    expect(alex.select(selectEntitlement)?.source).toBe("partner");
  });

  test("what a joiner added while apart stays theirs, unless they bring it", async () => {
    const { world, alex, sam } = await parted();
    await sam.dispatch(seedCounter({ days: 3, dates: [{ title: "Solo", date: "2026-07-01" }] }));
    await world.settle();
    await pair(world, alex, sam);
    expect(titles(alex)).toEqual(["Paris", "Rome"]);
    expect(alex.select(selectCounter)?.startDate).toBe("2025-02-13");

    await alex.dispatch(editCounter({ label: "Once more" }));
    await world.settle();
    await sam.dispatch(leaveSharing());
    await sam.dispatch(bringBackCounter(sam.select(selectEarlierCounters)[0]));
    await world.settle();
    expect(titles(sam)).toEqual(["Paris", "Rome", "Solo"]);
    expect(sam.select(selectCounter)?.label).toBe("Alex and Samantha");
  });
});
