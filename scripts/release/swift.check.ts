import { basename } from "node:path";

import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

import { jsonToBytes } from "@/domain/bytes";
import { type Day, instantAt, plusDays } from "@/domain/calendar";
import { EXTENSION_KEY_ITEM, type ExtensionKey, pushCardName } from "@/domain/notes/pushCard";
import { openAppFace } from "@/domain/widget/openAppFace";
import { HOME_SIZES, LOCK_SIZES, PHOTO_SIZES } from "@/domain/widget/scene";
import { fillSlots, visibleLayers } from "@/domain/widget/slots";
import { STYLES } from "@/domain/widget/styles";
import { textLines } from "@/domain/widget/text/textLines";
import { sendDrawing, sendPhoto, sendText, sendTug, unsendNote } from "@/store/notes/send";
import { editPreferences, editSelf } from "@/store/records/thunks";
import { unseal } from "@/store/sealing";
import type { Thunk } from "@/store/types";
import { readFace } from "@/store/widgets/readFaces";

import { type Answer, type Ask, type Question, SwiftBuild } from "./swift/SwiftBuild";
import { createPhone } from "../../dev/testing";
import { firstReleasePush } from "../../dev/testing/firstReleasePush";
import { FIRST_RELEASE_DAY, putFirstReleaseWidgets } from "../../dev/testing/firstReleaseWidgets";
import { createCouple, pickedPhoto, SQUIGGLE, storedNotes } from "../../dev/testing/notes";
import type { TestPhone } from "../../dev/testing/TestPhone";
import { builtInFaces } from "../../frontend/plugins/builtInFaces";

vi.mock("@/locales/ko.json", async () => ({
  default: (await import("../../dev/testing/markedCatalogue")).markedCatalogue("한 "),
}));

const SIZES = [...PHOTO_SIZES, ...LOCK_SIZES];
const NOTE_SIZES = [...HOME_SIZES, "rectangular"] as const;
const NOON = 12 * 60;
const ANY_FACE = { kind: "notes", size: "small", now: 0, timeZone: "UTC" } as const;

let swiftBuild: SwiftBuild;
beforeAll(async () => {
  swiftBuild = await SwiftBuild.open();
  await swiftBuild.build();
});
afterAll(() => swiftBuild.close());

interface Reading extends Partial<Question> {
  on?: Day;
  /** Swift's container, if not a copy of the phone's. */
  ask?: Ask;
}

/** Holds Swift's whole timeline to the TypeScript reader's answers, and gives the first label. */
async function agreed(phone: TestPhone, reading: Reading = {}): Promise<string | undefined> {
  const { kind = "counter", size = "small", on = phone.today(), ask, ...rest } = reading;
  const { timeZone } = phone.inspect();
  const now = instantAt(on, NOON, timeZone);

  async function expected(ahead: number): Promise<Answer> {
    const day = plusDays(on, ahead);
    const at = ahead === 0 ? now : instantAt(day, 0, timeZone);
    const face = await readFace(kind, phone.widgetFiles, day, size);
    if (ahead === 4 || face.scene.label === openAppFace(size, "/", "en").scene.label) return { at };
    const lines = visibleLayers(face).flatMap((layer) =>
      layer.kind === "text" && layer.fit ? textLines(layer, face.slots) : [],
    );
    return { at, ...face, label: fillSlots(face.scene.label, face.slots), lines };
  }

  const swift = ask ?? (await swiftBuild.container(phone.hardware.widgetFiles));
  const answers = await swift({ kind, size, now, timeZone, ...rest });
  expect(answers).toEqual(await Promise.all([0, 1, 2, 3, 4].map(expected)));
  return answers[0]?.label;
}

test("every Swift file parses, and names no style", async () => {
  const styles = new RegExp(`"(${Object.keys(STYLES).join("|")})"`, "i");
  expect(swiftBuild.sources.size).toBeGreaterThan(20);
  for (const [file, code] of swiftBuild.sources) {
    await swiftBuild.parse(file);
    if (code.includes("import SwiftUI")) expect(code).not.toMatch(styles);
  }
});

// Thrown from anywhere else, a record's refusal loses its code, and "missing" reads as "offline".
test("CloudKit's result for a record is opened only where its error gets a code", () => {
  const opening = [...swiftBuild.sources]
    .filter(([, code]) => code.includes("import CloudKit") && code.includes(".get()"))
    .map(([file]) => basename(file));
  expect(opening).toEqual(["Errors.swift"]);
});

test.each([
  ["counter", SIZES, "520"],
  ["countdown", SIZES, "Countdown: 2 years"],
  ["notes", NOTE_SIZES, "Miss you"],
] as const)("the %s widget reads its built-in faces", async (kind, sizes, sample) => {
  const ask = await swiftBuild.container(
    new Map([["faces", jsonToBytes(builtInFaces("en")[kind])]]),
  );
  for (const size of sizes) {
    const faces = await ask({ kind, size, now: 0, timeZone: "UTC", builtIn: "faces" });
    expect(faces.map(({ label }) => label)).toEqual([
      expect.stringContaining(sample),
      "Open SinceWe",
    ]);
  }
});

describe("the counter", () => {
  test.each(Object.keys(STYLES))("reads %s at every size", async (style) => {
    const widget = { style, caption: "{count} 💞", rotation: true };
    const { phone } = await createPhone({
      counter: { days: 99, photos: 2, widget },
      plus: "lifetime",
    });
    for (const size of SIZES) expect(await agreed(phone, { size })).toContain("99");
  });

  test("is right 400 days on, and never shows a day that it has no row for", async () => {
    const { phone } = await createPhone({ counter: { days: 99 } });
    expect(await agreed(phone, { on: plusDays(phone.today(), 400) })).toContain("499");
    expect(await agreed(phone, { on: plusDays(phone.today(), 728) })).toContain("827");
    expect(await agreed(phone, { on: plusDays(phone.today(), 800) })).toBeUndefined();
    expect(await agreed(phone, { on: plusDays(phone.today(), -3) })).toBeUndefined();
  });

  test("counts Gregorian days on a phone with the Buddhist calendar", async () => {
    const { phone } = await createPhone({
      now: "2026-02-14 00:10",
      timeZone: "Asia/Bangkok",
      counter: { startDate: "2024-02-14" },
    });
    expect(await agreed(phone, { isBuddhist: true })).toContain("731");
  });

  test("counts in Santiago, and turns over on the days with no midnight and with 25 hours", async () => {
    const { phone } = await createPhone({
      now: "2027-03-14 12:00",
      timeZone: "America/Santiago",
      counter: { startDate: "2024-09-08" },
    });
    expect(await agreed(phone)).toContain("917");
    expect(await agreed(phone, { on: "2027-04-02" })).toContain("936");
    expect(await agreed(phone, { on: "2027-09-03" })).toContain("1,090");
  });

  test("passes over a snapshot that was cut short or is in another format", async () => {
    const { phone } = await createPhone({ counter: { days: 99 } });
    const [name] = await phone.widgetFiles.list("counter/snapshots");
    const whole = Buffer.from((await phone.widgetFiles.read(`counter/snapshots/${name}`)) ?? []);
    const newer = { ...(JSON.parse(whole.toString()) as object), format: 2, rows: [] };
    await phone.widgetFiles.write("counter/snapshots/000000008.json", whole.subarray(0, -100));
    await phone.widgetFiles.write("counter/snapshots/000000009.json", jsonToBytes(newer));
    expect(await agreed(phone)).toContain("99");
  });

  test("asks for the app when the container is empty", async () => {
    const { phone } = await createPhone();
    expect(await agreed(phone)).toBeUndefined();
    expect(await agreed(phone, { kind: "notes" })).toBeUndefined();
  });
});

test("the countdown reads at every size, cuts a long title alike, and moves on", async () => {
  const title = "ふたりの旅行 👩‍❤️‍👨 Наш медовый месяц in Aotearoa";
  const dates = [{ title, date: "2026-06-17", kind: "countdown" as const }];
  const { phone } = await createPhone({
    now: "2026-06-15",
    counter: { days: 89, dates },
    plus: "lifetime",
  });
  const kind = "countdown";
  for (const size of SIZES) {
    expect(await agreed(phone, { kind, size })).toBe(`Countdown: ${title}, in 2 days.`);
  }
  expect(await agreed(phone, { kind, on: "2026-06-25" })).toBe("Countdown: 100 days, tomorrow.");
});

test("the first release's files still draw", async () => {
  const { phone } = await createPhone();
  phone.close();
  await putFirstReleaseWidgets(phone.widgetFiles);
  const on = FIRST_RELEASE_DAY;
  for (const size of SIZES) expect(await agreed(phone, { size, on })).toContain("99 days");
  expect(await agreed(phone, { kind: "notes", on })).toContain("Miss you");
  expect(await agreed(phone, { kind: "notes", on, size: "rectangular" })).toBeUndefined();
});

describe("notes", () => {
  /** Opened with the key that the receiver keeps for its extension. */
  async function lastPush(sender: TestPhone, receiver: TestPhone): Promise<Question["push"]> {
    const key = JSON.parse(String(receiver.inspect().keychain[EXTENSION_KEY_ITEM])) as ExtensionKey;
    const { noteId = "", sealed = "" } = sender.inspect().pushesSent.at(-1)?.note ?? {};
    const under = { ...key, name: pushCardName(noteId) };
    const card = await unseal(sender.services.cipher, under, Buffer.from(sealed, "base64"));
    return { noteId, card: Buffer.from(card).toString() };
  }

  test("tells a note's age on any later day", async () => {
    const { alex, sam, wait } = await createCouple();
    await alex.dispatch(sendText("Hello"));
    await wait(1);
    const after = (days: number): Reading => ({ kind: "notes", on: plusDays(sam.today(), days) });
    expect(await agreed(sam, after(-1))).toBe("Note from Alex: Hello");
    expect(await agreed(sam, after(5))).toBe("Note from Alex: Hello (5 days ago)");
    expect(await agreed(sam, after(400))).toBe("Note from Alex: Hello (Over a year ago)");
  });

  test("picks the same note through each kind, a later day and hidden text", async () => {
    const { alex, sam, wait } = await createCouple({ plus: "lifetime" });
    const later = plusDays(sam.today(), 2);
    const steps = [
      [alex, sendText("Miss you {partner} 👩‍❤️‍👨"), "Miss you {partner} 👩‍❤️‍👨"],
      [alex, sendDrawing(SQUIGGLE), "A drawing"],
      [alex, sendText("Good morning", later), "A drawing"],
      [alex, sendPhoto(await pickedPhoto(alex)), "A photo"],
      [alex, sendTug(), ". A photo"],
      [sam, editPreferences({ hideNoteText: true }), "left you a note"],
    ] as const;
    expect(await agreed(sam, { kind: "notes" })).toContain("lands here");
    for (const [phone, step, label] of steps) {
      await phone.dispatch(step);
      await wait(1);
      for (const size of NOTE_SIZES) {
        expect(await agreed(sam, { kind: "notes", size })).toContain(label);
      }
    }
  });

  test("puts a pushed text, unsend and tug on a closed phone's widget", async () => {
    const { alex, sam, wait } = await createCouple({}, { timeZone: "Pacific/Kiritimati" });
    await wait(1);
    sam.close();
    const ask = await swiftBuild.container(sam.hardware.widgetFiles);

    async function after(step: Thunk): Promise<string | undefined> {
      await alex.dispatch(step);
      await wait(1);
      const push = await lastPush(alex, sam);
      await ask({ ...ANY_FACE, timeZone: sam.inspect().timeZone, push });
      return agreed(sam, { kind: "notes", ask });
    }

    expect(await after(sendText('First / "quoted" 💞'))).toContain('First / "quoted" 💞');
    const [first] = await storedNotes(alex);
    expect(await after(unsendNote(first!))).toContain("lands here");
    expect(await after(sendText("Second"))).toContain("Second");
    expect(await after(sendTug())).toContain(". Note from Alex: Second");
  });

  test("words each push in the receiver's language", async () => {
    const { alex, sam, wait } = await createCouple({}, { locale: "ko-KR" });
    await wait(1);
    sam.close();
    const ask = await swiftBuild.container(sam.hardware.widgetFiles);

    async function alertFor(step: Thunk): Promise<string[] | undefined> {
      await alex.dispatch(step);
      await wait(1);
      const [answer] = await ask({ ...ANY_FACE, push: await lastPush(alex, sam) });
      expect(answer?.alert?.at(-1)).toBe("한 Your partner left you a note.");
      return answer?.alert?.slice(0, -1);
    }

    const photo = sendPhoto(await pickedPhoto(alex), null, "{caption} 💞");
    expect(await alertFor(photo)).toEqual([
      "Alex",
      "한 Photo: {caption} 💞",
      "한 Sent you a photo",
    ]);
    expect(await alertFor(sendText("Hi"))).toEqual(["Alex", "Hi", "한 Left you a note"]);
    expect(await alertFor(firstReleasePush())).toEqual([
      "Alex",
      "Thinking of you",
      "Thinking of you",
    ]);
    for (const size of NOTE_SIZES) {
      expect(await agreed(sam, { kind: "notes", size, ask })).toBe(
        "한 Thinking of you. 한 Note from Alex: Hi",
      );
    }
    await alex.dispatch(editSelf({ nickname: "" }));
    expect(await alertFor(sendTug())).toEqual([
      "한 Your partner",
      "한 Thinking of you",
      "한 Thinking of you",
    ]);
  });
});
