import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { beforeAll, expect, test } from "vitest";

import { BadBackup } from "@/domain/backup/BadBackup";

import { createPhone, plainPhoto } from "../../../../dev/testing";
import {
  contentsOf,
  exportFile,
  importFile,
  keepEachKindOfNote,
  keepNote,
  openFile,
} from "../../../../dev/testing/backups";
import { World } from "../../../../dev/testing/World";
import { zip64 } from "../../../../dev/testing/zip64";
import { selectHasPlus } from "../plus/selectors";

const MANIFEST = "manifest.json";
let file, entries, saved;

beforeAll(async () => {
  const world = new World();
  const phone = await world.phone({
    counter: { photos: 1, dates: [{ title: "Café", date: "2021-06-01" }] },
  });
  await keepEachKindOfNote(phone, "Good night");
  const zipMarkers = Buffer.from("PK\x07\x08PK\x03\x04PK\x01\x02PK\x05\x06".repeat(8), "latin1");
  const image = Buffer.concat([await plainPhoto("red", 8, 8), zipMarkers]);
  await keepNote(phone, { kind: "photo", size: { width: 8, height: 8 } }, image);
  [file, saved] = [await exportFile(phone), await contentsOf(phone)];
  entries = unzipSync(file);
  await world.close();
});

const renamed = (rename) =>
  Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [rename(name), bytes]));
const photoName = () => Object.keys(entries).find((name) => name.startsWith("photos/"));
const withEntry = (name, bytes) => zipSync({ ...entries, [name]: bytes });
const firstDate = ({ records }) => Object.values(records.dates)[0];

function edited(edit) {
  const manifest = JSON.parse(strFromU8(entries[MANIFEST]));
  edit(manifest);
  return withEntry(MANIFEST, strToU8(JSON.stringify(manifest)));
}

/** Overwrites four bytes in the directory's listing of the last entry. */
function relisted(zip, offset, value) {
  const bytes = Buffer.from(zip);
  bytes.writeUInt32LE(value, bytes.lastIndexOf("PK\x01\x02") + offset);
  return bytes;
}
const [FLAGS, METHOD, SIZE] = [8, 10, 24];

/** Adds a field as text, for values that `JSON.stringify` couldn't write. */
const withField = (field) =>
  withEntry(MANIFEST, strToU8(`${strFromU8(entries[MANIFEST]).slice(0, -1)},${field}}`));
const copies = (count, value) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`id${index}`, value]));

test.each([
  ["renamed", () => file],
  [
    "zipped again by Finder",
    () =>
      zipSync({
        "SinceWe 2026-06-15/": new Uint8Array(),
        ...renamed((name) => `__MACOSX/SinceWe 2026-06-15/${name.replace(/[^/]+$/, "._$&")}`),
        ...renamed((name) => `SinceWe 2026-06-15/${name}`),
        "SinceWe 2026-06-15/.DS_Store": new Uint8Array(99),
      }),
  ],
  [
    "zipped again on Windows",
    () =>
      zipSync({
        ...renamed((name) => `Sicherung (ü)\\${name.replace("/", "\\")}`),
        "Thumbs.db": new Uint8Array(9),
      }),
  ],
  [
    "with its manifest saved by Notepad",
    () => {
      const text = JSON.stringify(JSON.parse(strFromU8(entries[MANIFEST])), null, 2);
      return withEntry(MANIFEST, strToU8(`\uFEFF${text.replaceAll("\n", "\r\n")}`));
    },
  ],
  ["zipped again as Zip64", () => zip64(entries)],
  ["with brackets and quotes in its text", () => withField(`"x":"\\\\\\"${"[".repeat(99)}"`)],
  ["with an entry named like a path", () => withEntry("../../root", strToU8("x"))],
  ["with a field that it doesn't know", () => edited((json) => (firstDate(json).constructor = 1))],
])("a backup %s imports the same", async (_, make) => {
  const { phone } = await createPhone();
  await importFile(phone, make(), "backup (1).ZIP");
  expect(await contentsOf(phone)).toEqual(saved);
  expect(phone.hardware.files.size).toBe(Object.keys(saved.files).length);
});

test.each([
  ["an empty file", () => new Uint8Array(), /isn't a SinceWe backup/],
  ["a photo", () => entries[photoName()], /isn't a SinceWe backup/],
  ["half a backup", () => file.subarray(0, file.length / 2), /cut short/],
  ["some other zip", () => zipSync({ "a.txt": strToU8("a") }), /holds no SinceWe backup/],
  ["another app's backup", () => edited((json) => (json.app = "Other")), /holds no SinceWe/],
  ["a backup inside another zip", () => zipSync({ "Us/SinceWe.ZIP": file }), /Unzip it once/],
  [
    "20 million empty notes",
    () => withField(`"notes":[${"{},".repeat(20e6)}{}]`),
    /up to 200,000 notes/,
  ],
  [
    "millions of values in short lists",
    () => edited((json) => (json.more = Array(2000).fill(Array(2000).fill(0)))),
    /up to 3,000,000 values/,
  ],
  [
    "a value nested 5,000 deep",
    () => withField(`"memberId":${"[".repeat(5000)}${"]".repeat(5000)}`),
    /16 levels/,
  ],
  [
    "100,000 dates",
    () => edited((json) => (json.records.dates = copies(100_000, firstDate(json)))),
    /up to 5,000 dates/,
  ],
  [
    "too many notes",
    () => edited((json) => (json.notes = Array(200_001).fill(0))),
    /up to 200,000 notes/,
  ],
  [
    "a start date in 2031",
    () => edited((json) => (json.records.counter.only.startDate = "2031-01-01")),
    /start date is in the future/,
  ],
  [
    "a focus point that carries something else",
    () => edited((json) => (Object.values(json.records.photos)[0].focus.more = "a".repeat(1e6))),
    /\(photos\.focus\)/,
  ],
  ["two backups", () => zipSync({ a: entries, b: entries }), /more than one/],
  [
    "a newer backup",
    () => edited((json) => Object.assign(json, { version: 2, records: 0 })),
    /newer SinceWe/,
  ],
  [
    "a manifest in Latin-1",
    () => withEntry(MANIFEST, Buffer.from(strFromU8(entries[MANIFEST]), "latin1")),
    /UTF-8/,
  ],
  ["30 February", () => edited((json) => (firstDate(json).date = "2023-02-30")), /\(dates\.date\)/],
  [
    "a title that is too long",
    () => edited((json) => (firstDate(json).title = "a".repeat(41))),
    /\(dates\.title\)/,
  ],
  ["no counter", () => edited((json) => delete json.records.counter), /\(counter\)/],
  [
    "no start date",
    () => edited((json) => delete json.records.counter.only.startDate),
    /\(counter\.startDate\)/,
  ],
  [
    "an id that is a path",
    () => edited((json) => (json.records.dates["../a"] = firstDate(json))),
    /\(dates\.id\)/,
  ],
  [
    "a note whose id is a path",
    () => edited((json) => (json.notes[1].id = "../a")),
    /\(notes\[1\]\)/,
  ],
  ["a photo taken out", () => zipSync(renamed((name) => name.replace("photos", "x"))), /taken out/],
  ["a photo that is no image", () => withEntry(photoName(), strToU8("hello")), /can't be read/],
  ["a password", () => relisted(file, FLAGS, 1), /password/],
  ["another compression", () => relisted(file, METHOD, 14), /packed in a way/],
  ["3 GB", () => relisted(file, SIZE, 3e9), /up to 2,000 MB/],
  ["an oversized manifest", () => relisted(file, SIZE, 1e8), /64 MB/],
  [
    "an oversized photo",
    () => withEntry(photoName(), [new Uint8Array(21e6), { level: 0 }]),
    /20 MB/,
  ],
  [
    "an entry larger than it says",
    () => relisted(zipSync({ [MANIFEST]: new Uint8Array(1e6) }), SIZE, 900),
    /damaged/,
  ],
  [
    "too many entries",
    () =>
      zipSync(Object.fromEntries(Array.from({ length: 50_001 }, (_, n) => [n, new Uint8Array()])), {
        level: 0,
      }),
    /up to 50,000 files/,
  ],
])("%s is refused by name, and nothing is written", async (_, make, message) => {
  const { phone } = await createPhone({ counter: {} });
  const { writes } = phone.disk;
  await expect(importFile(phone, make())).rejects.toThrow(message);
  expect(phone.disk.writes).toBe(writes);
});

test("a start date that is today only further east is taken", async () => {
  const { phone } = await createPhone({ now: "2026-06-15 23:30", timeZone: "Pacific/Pago_Pago" });
  await importFile(
    phone,
    edited((json) => (json.records.counter.only.startDate = "2026-06-17")),
  );
  expect((await contentsOf(phone)).counter.startDate).toBe("2026-06-17");
});

test("a purchase written into a backup grants nothing", async () => {
  const { phone } = await createPhone({ storeAnswer: "refuse" });
  const purchase = { plan: "lifetime", expiresAt: null, willRenew: false };
  await importFile(
    phone,
    edited((json) => (json.records.members[json.memberId] = { purchase })),
  );
  expect(phone.select(selectHasPlus)).toBe(false);
});

test("a flipped bit is refused, or changes nothing that is read", async () => {
  const { phone } = await createPhone();
  const read = async (bytes) => {
    const backup = await openFile(phone, bytes);
    const files = await Promise.all(Object.keys(saved.files).map(backup.read));
    return [backup.manifest, Buffer.concat(files).toString("base64")];
  };
  const whole = await read(file);
  // All but the couple's photo lies in the last few thousand bytes.
  const flips = fc.asyncProperty(
    fc.constantFrom(file, zipSync(entries)),
    fc.nat(4000),
    fc.nat(7),
    async (zip, back, bit) => {
      const bytes = zip.slice();
      bytes[bytes.length - 1 - back] ^= 1 << bit;
      await read(bytes).then(
        (result) => expect(result).toEqual(whole),
        (error) => expect(error).toBeInstanceOf(BadBackup),
      );
    },
  );
  await fc.assert(flips, { seed: 5, numRuns: 300 });
});
