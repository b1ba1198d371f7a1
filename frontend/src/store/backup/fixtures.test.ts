import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { createPhone } from "../../../../dev/testing";
import { contentsOf, importFile } from "../../../../dev/testing/backups";

// Phones and files in the world hold these formats. A release that fails here has lost their data.

const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const storage = JSON.parse(fixture("v1-storage.json"));

async function expectWhole(phone) {
  const contents = await contentsOf(phone);
  const files = Object.entries(storage.files).map(([name, bytes]) => [
    name.replace(/^shelves\/[^/]+\//, ""),
    bytes,
  ]);
  expect(contents).toMatchObject({
    counter: {
      startDate: "2020-02-29",
      label: "Married",
      countFormat: "ymd",
      firstDayIsOne: false,
    },
    widget: { style: "polaroid", caption: "Us two" },
    preferences: { accent: "jade", reminderMinute: 540, hideNoteText: false, appLock: false },
    muted: ["d100"],
    cards: [{ milestoneKey: "year_6" }],
    dates: [
      { title: "Our wedding 💍", date: "2023-09-16", kind: "anniversary" },
      { title: "Lisbon", date: "2026-08-01", kind: "countdown", remind7: true },
    ],
    photos: [{ addedBy: contents.memberId, focus: { x: 0.5, y: 0.25 } }, { order: 1 }],
    notes: [
      { kind: "text", text: "Good night 👩‍❤️‍👨", author: contents.memberId },
      { kind: "drawing", recipient: contents.memberId },
      { kind: "photo", progress: "delivered" },
    ],
  });
  expect(contents.files).toEqual(Object.fromEntries(files));
  expect(phone.inspect().errors).toEqual([]);
}

test("a version 1 backup opens whole", async () => {
  const { phone, world } = await createPhone();
  await importFile(phone, fixture("v1-backup.zip"));
  await world.settle();
  await expectWhole(phone);
});

test("a version 1 phone's storage opens whole", async () => {
  const { phone, world } = await createPhone();
  const { values, files } = phone.hardware;
  phone.close();
  for (const [key, value] of Object.entries(storage.values)) values.set(key, value);
  for (const [name, text] of Object.entries(storage.files))
    files.set(name, Buffer.from(text, "base64"));
  await phone.open();
  await world.settle();
  await expectWhole(phone);
});
