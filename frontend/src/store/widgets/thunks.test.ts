import sharp from "sharp";
import { describe, expect, it, vi } from "vitest";

import { jsonToBytes } from "@/domain/bytes";
import { plusDays } from "@/domain/calendar";
import { photoFile } from "@/domain/records/photoFile";
import { WIDGET_FOLDERS } from "@/domain/widget/container";
import { buildSnapshot } from "@/domain/widget/counter/buildSnapshot";
import { PIXEL_BUDGETS } from "@/domain/widget/images/widgetImage";
import { PHOTO_SIZES } from "@/domain/widget/scene";
import { fillSlots, imageNames, visibleLayers } from "@/domain/widget/slots";
import { textLines } from "@/domain/widget/text/textLines";

import { writeNewest } from "./containerFiles";
import { readCounterFace, readFace, readNotesFace } from "./readFaces";
import { rendererUnmounted, rendererMounted, filterJobEnded, selectFilterJob } from "./slice";
import { publishWidgets, saveWidget } from "./thunks";
import { createPhone, plainPhoto } from "../../../../dev/testing";
import {
  FIRST_RELEASE_DAY,
  putFirstReleaseWidgets,
} from "../../../../dev/testing/firstReleaseWidgets";
import { deleteAllData } from "../lifecycle/leave";
import { selectPhotos } from "../records/selectors";
import { currentStorage, editCounter, saveChanges } from "../records/thunks";

vi.mock("@/domain/widget/counter/buildSnapshot", { spy: true });

const { snapshots, counterImages } = WIDGET_FOLDERS;

const faceOf = (phone, size = "small", day = phone.today()) =>
  readCounterFace(phone.widgetFiles, day, size);
const countOn = async (phone) => (await faceOf(phone)).slots.count;
const imageOn = async (phone, size, day) =>
  phone.widgetFiles.read(imageNames(await faceOf(phone, size, day))[0]);
const spoken = ({ scene, slots }) => fillSlots(scene.label, slots);

describe("the counter widget, with the app closed", () => {
  it("counts on past midnight, and asks for the app once its rows run out", async () => {
    const { phone, world } = await createPhone({
      now: "2026-04-10 23:50",
      counter: { startDate: "2026-01-01" },
    });
    phone.close();
    world.setClock("2026-04-11 00:01");
    expect(await countOn(phone)).toBe("100");
    world.setClock("2026-05-21 12:00");
    expect(await countOn(phone)).toBe("140");
    world.setClock("2028-05-21 12:00");
    expect(spoken(await faceOf(phone))).toBe("Open SinceWe");
  });

  it.each([
    ["2024-09-08", "2027-03-14 12:00", { timeZone: "America/Santiago" }, "917"],
    ["2024-02-14", "2026-02-14 12:00", { locale: "th-TH-u-ca-buddhist" }, "731"],
  ])("counts from %s to %s on %j as %s", async (startDate, now, settings, count) => {
    const { phone } = await createPhone({ now, ...settings, counter: { startDate } });
    expect(await countOn(phone)).toBe(count);
  });

  it("has a count after a flight from Kiritimati to Pago Pago, two days back", async () => {
    const { phone } = await createPhone({
      now: "2026-04-10 00:20",
      timeZone: "Pacific/Kiritimati",
      counter: { startDate: "2026-01-01" },
    });
    phone.close();
    phone.set({ timeZone: "Pacific/Pago_Pago" });
    expect(await countOn(phone)).toBe("97");
  });

  it("keeps Plus through the whole of the last paid day", async () => {
    const { phone, world } = await createPhone({
      now: "2026-04-10 15:00",
      counter: { widget: { caption: "Us" } },
      plus: "monthly",
    });
    await phone.atStore("stopRenewing");
    await phone.runBackgroundTask();
    await world.settle();
    expect(spoken(await faceOf(phone, "small", "2026-05-10"))).toContain("Us");
    expect(spoken(await faceOf(phone, "small", "2026-05-11"))).not.toContain("Us");
  });

  it("takes the newest snapshot that is whole, and the app writes past a torn one", async () => {
    const { phone, world } = await createPhone({ counter: { days: 99 } });
    const torn = jsonToBytes({ format: 1, rows: [] }).slice(0, -3);
    await phone.widgetFiles.write(`${snapshots}/000000050.json`, torn);
    await phone.widgetFiles.write(`${snapshots}/000000051.json`, jsonToBytes({ format: 2 }));
    expect(await countOn(phone)).toBe("99");
    await phone.dispatch(editCounter({ firstDayIsOne: true }));
    await world.settle();
    expect(await countOn(phone)).toBe("100");
  });
});

it("draws the first release's files until the app next runs, which replaces them", async () => {
  const { phone, world } = await createPhone({ now: FIRST_RELEASE_DAY, counter: { days: 7 } });
  const files = phone.widgetFiles;
  const lines = async (kind, size) => {
    const face = await readFace(kind, files, plusDays(FIRST_RELEASE_DAY, 2), size);
    const texts = visibleLayers(face).filter((layer) => layer.kind === "text");
    return texts.flatMap((layer) => textLines(layer, face.slots)).map(({ text }) => text);
  };
  phone.close();
  await putFirstReleaseWidgets(files);
  expect(await lines("counter", "small")).toEqual(["101", "days together"]);
  expect(await lines("notes", "small")).toEqual(["Miss you", "Alex"]);
  expect(await lines("notes", "rectangular")).toEqual(["Open SinceWe"]);
  expect(await lines("countdown", "small")).toEqual(["Open SinceWe"]);

  await phone.open();
  await world.settle();
  expect(await lines("counter", "small")).toEqual(["9", "days together"]);
  expect(await lines("countdown", "circular")).toEqual(["21", "to go"]);
});

describe("publishing", () => {
  it("builds no snapshot when nothing changed, even after a restart", async () => {
    const { phone, world } = await createPhone({ counter: { photos: 1 } });
    vi.mocked(buildSnapshot).mockClear();
    await phone.restart();
    await phone.runBackgroundTask();
    await world.settle();
    expect(buildSnapshot).not.toHaveBeenCalled();

    world.moveClock({ days: 1 });
    await phone.runBackgroundTask();
    expect(buildSnapshot).toHaveBeenCalledTimes(2);
  });

  it("finishes though the user leaves for the Home Screen at once", async () => {
    const { phone } = await createPhone({ counter: { days: 99, photos: 1 }, cloud: "off" });
    await phone.widgetFiles.remove(WIDGET_FOLDERS.counter);
    void phone.dispatch(publishWidgets());
    await new Promise(setImmediate);
    vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
    phone.show("home");
    vi.advanceTimersByTime(5000);
    vi.useRealTimers();
    await expect.poll(() => countOn(phone), { timeout: 10_000 }).toBe("99");
  });

  it("tries again after a write fails, so that no old count stays", async () => {
    const { phone, world } = await createPhone({ counter: { days: 99 }, cloud: "off" });
    await world.settle();
    // The first write is the record's.
    const failed = phone.disk.failWrite(2);
    await phone.dispatch(editCounter({ firstDayIsOne: true }));
    await failed;
    await world.settle();
    expect(await countOn(phone)).toBe("100");
  });

  it("reloads once for a change, and writes and reloads nothing without one", async () => {
    const { phone, world } = await createPhone({ counter: { photos: 1 }, plus: "lifetime" });
    const reloads = phone.inspect().widgetReloads.length;
    await phone.dispatch(saveWidget({ style: "heart" }));
    await world.settle();
    const files = await phone.widgetFiles.list(snapshots);
    await phone.restart();
    await phone.runBackgroundTask();
    await world.settle();
    expect(phone.inspect().widgetReloads.length).toBe(reloads + 1);
    expect(await phone.widgetFiles.list(snapshots)).toEqual(files);
    expect(files).toHaveLength(2);
  });

  it("gives each of twenty large photos a copy within every size's budget, and prunes them", async () => {
    const { phone } = await createPhone({ counter: { photos: 1 }, plus: "lifetime" });
    const large = await plainPhoto("teal", 4032, 3024);
    const [{ id: sample, ...fields }] = phone.select(selectPhotos);
    const ids = Array.from({ length: 20 }, () => crypto.randomUUID());
    await phone.dispatch(saveChanges({ photos: { [sample]: null } }));
    for (const id of ids) await phone.dispatch(currentStorage()).files.write(photoFile(id), large);
    await phone.dispatch(
      saveChanges({
        photos: Object.fromEntries(ids.map((id) => [id, { ...fields, width: 4032, height: 3024 }])),
      }),
    );
    await phone.dispatch(saveWidget({ rotation: true }));

    for (const ahead of ids.keys()) {
      for (const size of PHOTO_SIZES) {
        const { width, height } = await sharp(
          await imageOn(phone, size, plusDays(phone.today(), ahead)),
        ).metadata();
        expect(width * height).toBeLessThanOrEqual(PIXEL_BUDGETS[size]);
        expect(width * height).toBeGreaterThan(PIXEL_BUDGETS[size] * 0.9);
      }
    }
    expect(await phone.widgetFiles.list(counterImages)).toHaveLength(60);
    await phone.dispatch(saveWidget({ rotation: false }));
    expect(await phone.widgetFiles.list(counterImages)).toHaveLength(3);
  });

  it("follows the focus point", async () => {
    const { phone, world } = await createPhone({ counter: { photos: 1 } });
    const redness = async () =>
      (await sharp(await imageOn(phone, "medium")).stats()).channels[0].mean;
    const atSunset = await redness();
    const [{ id }] = phone.select(selectPhotos);
    await phone.dispatch(saveChanges({ photos: { [id]: { focus: { x: 0.5, y: 0.1 } } } }));
    await world.settle();
    expect(await redness()).toBeLessThan(atSunset - 40);
  });

  it("shows the count while a photo is missing, and the photo once it comes", async () => {
    const { phone, world } = await createPhone({ counter: { photos: 2 } });
    const { id } = phone.select(selectPhotos)[1];
    const { files } = phone.dispatch(currentStorage());
    const jpeg = await files.read(photoFile(id));
    await files.remove(photoFile(id));
    phone.set({ online: false });
    await phone.dispatch(editCounter({ activePhotoId: id }));
    await world.settle();
    expect([await countOn(phone), await imageOn(phone)]).toEqual(["99", null]);

    const reloads = phone.inspect().widgetReloads.length;
    await files.write(photoFile(id), jpeg);
    await phone.dispatch(publishWidgets());
    expect(await imageOn(phone)).not.toBeNull();
    expect(phone.inspect().widgetReloads.length).toBe(reloads + 1);
  });

  it("keeps the last good images until the renderer can apply a new filter", async () => {
    const { phone } = await createPhone({ counter: { photos: 1 }, plus: "lifetime" });
    const shown = async () => imageNames(await faceOf(phone));
    const job = () => vi.waitUntil(() => phone.select(selectFilterJob), 20_000);
    const plain = await shown();
    await phone.dispatch(saveWidget({ filter: "warm" }));
    expect(await shown()).toEqual(plain);

    phone.dispatch(rendererMounted());
    phone.dispatch(filterJobEnded((await job()).uri));
    await phone.dispatch(publishWidgets());
    const warm = await shown();
    expect(warm).not.toEqual(plain);

    const interrupted = phone.dispatch(saveWidget({ filter: "mono" }));
    await job();
    phone.dispatch(rendererUnmounted());
    await interrupted;
    expect(await shown()).toEqual(warm);
    expect(await imageOn(phone)).not.toBeNull();
  });

  it("leaves nothing behind when the counter is erased", async () => {
    const { phone, world } = await createPhone({ counter: { photos: 1 } });
    await phone.dispatch(deleteAllData());
    await world.settle();
    expect(await phone.widgetFiles.list(WIDGET_FOLDERS.counter)).toEqual([]);
    expect(spoken(await faceOf(phone))).toBe("Open SinceWe");
  });
});

it("keeps an unsent note off the Notes widget, though a late push writes it again", async () => {
  const { phone } = await createPhone();
  phone.close();
  const files = phone.widgetFiles;
  const { noteTemplates, receivedNotes, unsentNotes } = WIDGET_FOLDERS;
  const receive = (stamp, id) =>
    files.write(
      `${receivedNotes}/${stamp}.json`,
      jsonToBytes({ format: 1, id, kind: "text", sentOn: "2027-01-01", slots: { text: id } }),
    );
  await writeNewest(files, noteTemplates, {
    format: 1,
    designs: { text: { small: { layers: [], label: "{text}" } } },
  });
  await receive("001", "kept");
  await files.write(`${unsentNotes}/regretted`, new Uint8Array());
  await receive("002", "regretted");
  expect(spoken(await readNotesFace(files, "2027-01-01", "small"))).toBe("kept");
});
