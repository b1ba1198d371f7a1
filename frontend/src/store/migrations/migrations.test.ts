import { readFileSync } from "node:fs";

import { describe, expect, test } from "vitest";

import { heartedBy } from "@/domain/notes/note";
import { PHOTO_FOLDER } from "@/domain/records/photoFile";

import { format1ImageId } from "./privateSpace";
import { createWorld } from "../../../../dev/testing";
import { contentsOf } from "../../../../dev/testing/backups";
import { statesOn, storedNotes, wordsOn } from "../../../../dev/testing/notes";
import { replacePhone, syncAll } from "../../../../dev/testing/pair";
import { previewCounter } from "../lifecycle/counters";
import { restoreFromCloud } from "../lifecycle/restore";
import { selectMediaNotesLeft } from "../notes/selectors";
import { sendText } from "../notes/send";
import {
  selectCounter,
  selectEarlierCounters,
  selectMemberId,
  selectOwnDates,
  selectPreferences,
} from "../records/selectors";
import { currentStorage } from "../records/thunks";
import { selectKeyring, selectPairing, selectParting } from "../sharing/selectors";
import { selectDeliveryTrouble } from "../sync/deliveryTrouble";
import { selectSyncOutcome } from "../sync/slice";

// Phones and clouds in the world hold these fixtures' format. A release that fails here has lost their data.
const fixture = (name) =>
  JSON.parse(readFileSync(new URL(`fixtures/v1-couple-${name}.json`, import.meta.url)));

const NUMBERED = Array.from({ length: 62 }, (_, index) => `note ${index + 1}`);
const ALL = [...NUMBERED, "drawing", "photo", "Waiting in the cloud", "Waiting on the phone"];
const AFTER_SAM_WROTE = [...ALL.filter((words) => words !== "note 2"), "drawing"];

/** RFC 7386. */
function patched(value, patch) {
  if (typeof patch !== "object" || Array.isArray(patch)) return patch;
  const fields = Object.entries({ ...value, ...patch }).filter(([, field]) => field !== null);
  return Object.fromEntries(
    fields.map(([key, field]) => [key, key in patch ? patched(value?.[key], field) : field]),
  );
}

const titles = (phone) => phone.select(selectOwnDates).map(({ title }) => title);
const namesIn = (world, kind) => world.cloud.items(kind).map(({ name }) => name);
const photoFiles = (phone) => phone.dispatch(currentStorage()).files.list(PHOTO_FOLDER);

describe.each(["icloud", "drive"])("a couple from format 1, on %s", (name) => {
  const { paired, changes } = fixture(name);

  async function asTheyWere() {
    const world = await createWorld({ now: "2026-06-16 12:00" });
    world.cloud.layout = paired.layout;
    let state = { cloud: {} };

    /** Carries out what a phone that is still on format 1 went on to do. */
    async function apply(patch) {
      state = patched(state, patch);
      for (const [address, { items = {} }] of Object.entries(patch.cloud ?? {})) {
        const { owner, guests } = state.cloud[address];
        const [store, space] = [
          world.cloud.storeFor(owner),
          address.startsWith("private") ? "private" : { address },
        ];
        world.cloud.folder(address, owner).guests = new Set(guests);
        for (const [item, text] of Object.entries(items)) {
          await (text
            ? store.put(space, item, Buffer.from(text, "base64"))
            : store.remove(space, item));
        }
      }
    }

    /** Their phone with this release installed, and not yet opened. */
    async function updated(who) {
      const phone = await world.phone({ cloudAccount: who, cloud: "off", cloudLatency: 0 });
      phone.close();
      const { values, files, keychain } = state[who];
      for (const entry of Object.entries(values)) phone.hardware.values.set(...entry);
      for (const [file, text] of Object.entries(files))
        phone.hardware.files.set(file, Buffer.from(text, "base64"));
      phone.set({ keychain, cloud: "on" });
      return phone;
    }

    async function opened(who) {
      const phone = await updated(who);
      await phone.open();
      await world.settle();
      return phone;
    }

    await apply(paired);
    return { world, apply, updated, opened };
  }

  async function expectWhole(phone, words = ALL) {
    expect(await wordsOn(phone)).toEqual(words);
    expect(new Set(await statesOn(phone))).toEqual(new Set(["delivered"]));
    expect(heartedBy((await storedNotes(phone))[0])).toHaveLength(1);
    expect(Object.values((await contentsOf(phone)).files)).not.toContain(null);
    expect(phone.select(selectCounter)).toMatchObject({
      startDate: "2020-02-29",
      label: "Married",
    });
    expect(phone.select(selectSyncOutcome).status).toBe("synced");
    expect(phone.select(selectPairing).hasFormat1).toBe(false);
  }

  test("who both update keep everything, and leave nothing in the old format but images", async () => {
    const { world, opened } = await asTheyWere();
    const [alex, sam] = [await opened("alex"), await opened("sam")];
    await syncAll(world, alex, sam);

    for (const phone of [alex, sam]) {
      await expectWhole(phone);
      expect([phone.select(selectMediaNotesLeft), phone.inspect().errors]).toEqual([2, []]);
      expect([...phone.hardware.values.keys()].join()).not.toMatch(/notes\/(pages|outbox|index)/);
    }
    expect(sam.select(selectPreferences).reminderMinute).toBe(1200);
    expect(namesIn(world, "shared").filter((item) => item.includes("."))).toEqual([]);
    expect(
      namesIn(world, "private").filter((item) => item.includes(".") && !format1ImageId(item)),
    ).toEqual([]);
    const seats = world.cloud.items("private").filter((item) => item.name === "seat");
    expect(seats.map(({ bytes }) => String(Buffer.from(bytes)))).toEqual(
      Array(2).fill('{"format":2,"value":{}}'),
    );

    const next = await replacePhone(world, sam);
    await expectWhole(next);
    expect(
      await next.dispatch(previewCounter(next.select(selectEarlierCounters)[0])),
    ).toMatchObject({
      summary: { startDate: "2021-05-05", counts: { photos: 1, dates: 1 } },
      photoUri: expect.any(String),
    });
  });

  test("loses nothing while one has updated and the other writes on", async () => {
    const { world, apply, opened } = await asTheyWere();
    const alex = await opened("alex");
    const oldItems = () =>
      namesIn(world, "shared").filter((item) => item.startsWith(`${alex.select(selectMemberId)}.`));
    const before = oldItems();
    await alex.dispatch(sendText("From the new release"));
    await apply(changes.samWrote);
    await syncAll(world, alex);

    const all = [...AFTER_SAM_WROTE, "From the new release"];
    expect(await wordsOn(alex)).toEqual(all);
    expect((await statesOn(alex)).slice(-4)).toEqual([
      "delivered",
      "delivered",
      "delivered",
      "sent",
    ]);
    expect([titles(alex), (await photoFiles(alex)).length]).toEqual([["Lisbon", "Added later"], 2]);
    expect([alex.select(selectPairing).hasFormat1, oldItems()]).toEqual([true, before]);
    expect(alex.select(selectDeliveryTrouble)).toBe("partner_outdated");

    const sam = await opened("sam");
    await syncAll(world, alex, sam);
    for (const phone of [alex, sam]) await expectWhole(phone, all);
    expect(alex.select(selectDeliveryTrouble)).toBeNull();
  });

  test("takes the leave of a partner who never updated, after their last notes", async () => {
    const { world, apply, opened } = await asTheyWere();
    const alex = await opened("alex");
    for (const change of [changes.samWrote, changes.samLeft]) await apply(change);
    await syncAll(world, alex);
    expect(alex.select(selectParting)).toEqual({ nickname: "Sam" });
    expect([await wordsOn(alex), alex.select(selectKeyring).tasks]).toEqual([AFTER_SAM_WROTE, []]);
  });

  test("finishes a delete that was queued before the update", async () => {
    const { world, apply, opened } = await asTheyWere();
    for (const change of Object.values(changes)) await apply(change);
    const sam = await opened("sam");
    expect([...world.cloud.folders.get("private/sam").items.keys()]).toEqual(["seat"]);
    expect(sam.select(selectSyncOutcome).status).toBe("synced");
  });

  test.each(["on", "full"])(
    "is restored from the cloud's old copy on a new phone, with the cloud %s",
    async (cloud) => {
      const { world, opened } = await asTheyWere();
      const alex = await world.phone({ cloudAccount: "alex", cloud });
      await alex.dispatch(restoreFromCloud());
      expect(await wordsOn(alex)).toEqual(ALL.slice(0, -1));

      alex.set({ cloud: "on" });
      const sam = await opened("sam");
      await syncAll(world, alex, sam);
      await expectWhole(alex);
      expect((await opened("alex")).select(selectSyncOutcome).status).toBe("replaced");
    },
  );

  test.each([
    ["write", 5, (phone, nth) => void phone.crashAtWrite(nth)],
    ["cloud call", 7, (phone, nth) => phone.crashAtCloudCall(nth)],
  ])(
    "loses nothing if the migration is killed at a %s",
    { timeout: 300_000 },
    async (kind, stride, crash) => {
      let crashes = 0;
      // Each layout takes its own share of the places, unless all are asked for.
      for (let nth = name === "drive" ? 1 : 3; ; nth += process.env.THOROUGH ? 1 : stride) {
        const { world, updated, opened } = await asTheyWere();
        let sam = await updated("sam");
        crash(sam, nth);
        await sam.open();
        await world.settle();
        if (sam.inspect().appOpen) break;
        crashes += 1;

        // A cloud that is half migrated must serve the next phone as well as this one.
        const movesOn = kind === "cloud call" && crashes % 2 === 0;
        if (movesOn) sam = await replacePhone(world, sam, { cloudLatency: 0 });
        else await sam.open();
        await syncAll(world, await opened("alex"), sam);
        const hadLeftThePhone = !movesOn || (await wordsOn(sam)).includes(ALL.at(-1));
        await expectWhole(sam, hadLeftThePhone ? ALL : ALL.slice(0, -1));
        world.switchOff();
      }
      expect(crashes).toBeGreaterThan(8);
    },
  );
});
