import { readFileSync } from "node:fs";

import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { expect, test } from "vitest";

import { BadBackup } from "./BadBackup";
import { JsonReader } from "./JsonReader";
import { LIMITS } from "./limits";
import { writeManifest } from "./manifest";
import { readManifest } from "./readManifest";
import { piecesOf, unpackEntry } from "./unpackEntry";
import { findDirectory, headerLength, readEntries } from "./zipDirectory";
import { zip64 } from "../../../../dev/testing/zip64";

const NOW = Date.UTC(2027, 0);
const backup = readFileSync(new URL("../../store/backup/fixtures/v1-backup.zip", import.meta.url));
const manifestText = strFromU8(unzipSync(backup)["manifest.json"]);

/** Null for a refusal in the user's words. Any other error fails the test. */
async function unlessRefused(read) {
  try {
    return await read();
  } catch (error) {
    if (error instanceof BadBackup) return null;
    throw error;
  }
}

function unzip(zip) {
  const { offset = 0, length = 0, count = 0 } = findDirectory(zip) ?? {};
  return [...readEntries(zip.subarray(offset, offset + length), count)].map((entry) => {
    const start = entry.headerOffset + headerLength(zip.subarray(entry.headerOffset));
    const pieces = [...unpackEntry(entry, zip.subarray(start, start + entry.packedSize))];
    return [entry.name, Buffer.concat(pieces).toString()];
  });
}

const files = fc.dictionary(
  fc.stringMatching(/^[a-zü/ ]{1,12}$/),
  fc.tuple(fc.string(), fc.nat(9000)).map(([text, times]) => text.repeat(times)),
  { minKeys: 1, maxKeys: 4 },
);
const packers = fc.constantFrom(zip64, zipSync, (entries) => zipSync(entries, { level: 0 }));
const zipped = (texts, pack) =>
  pack(Object.fromEntries(Object.entries(texts).map(([name, text]) => [name, strToU8(text)])));

test("any files come back from a stored, a deflated and a 64-bit zip", () => {
  const property = fc.property(files, packers, (texts, pack) => {
    expect(unzip(zipped(texts, pack))).toEqual(Object.entries(texts));
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test("a directory with any bytes overwritten is refused, or gives only the files' own bytes", async () => {
  const byte = fc.oneof(fc.constantFrom(0, 1, 0xff), fc.nat(0xff));
  const edits = fc.array(fc.tuple(fc.nat(300), byte, fc.constantFrom(1, 2, 4, 8)), {
    minLength: 1,
  });
  const property = fc.asyncProperty(files, packers, edits, async (texts, pack, overwrites) => {
    const zip = Uint8Array.from(zipped(texts, pack));
    for (const [back, value, width] of overwrites) zip.subarray(-1 - back).fill(value, 0, width);
    for (const [, text] of (await unlessRefused(() => unzip(zip))) ?? []) {
      expect(["", ...Object.values(texts)]).toContain(text);
    }
  });
  await fc.assert(property, { seed: 2, numRuns: 1000 });
});

function readInPieces(text, length) {
  const reader = new JsonReader();
  for (const piece of piecesOf(strToU8(text), length)) reader.push(piece);
  return reader.parse();
}

test("JSON is read the same wherever it is cut, and only real nesting counts as depth", () => {
  const text = fc.string({ unit: fc.constantFrom(...'"\\[]{},\né💌') });
  const [depth, length] = [fc.nat(LIMITS.depth + 4), fc.integer({ min: 1, max: 40 })];
  const property = fc.property(text, depth, length, (words, levels, pieceLength) => {
    let value = words;
    for (let level = 0; level < levels; level++)
      value = level % 2 ? [words, value] : { [words]: value };
    const read = () => readInPieces(JSON.stringify(value), pieceLength);
    if (levels > LIMITS.depth) expect(read).toThrow(/levels deep/);
    else expect(read()).toEqual(value);
  });
  fc.assert(property, { seed: 3, numRuns: 1000 });
});

function pathsIn(value, path = []) {
  const children = typeof value === "object" && value !== null ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [[...path, key], ...pathsIn(child, [...path, key])]);
}

test("a manifest with any value in any place is refused, or can be written and read again", async () => {
  const odd = [
    '{"toString":1,"valueOf":1}',
    '{"__proto__":{"a":1}}',
    '{"toJSON":1}',
    "1e999",
    '""',
  ];
  const values = fc.oneof(
    fc.jsonValue(),
    fc.constantFrom(undefined, ...odd.map((text) => JSON.parse(text))),
  );
  const read = (json) => readManifest(json, NOW, () => undefined);
  const paths = fc.constantFrom(...pathsIn(JSON.parse(manifestText)));

  const property = fc.asyncProperty(paths, values, async (path, value) => {
    const json = JSON.parse(manifestText);
    const parent = path.slice(0, -1).reduce((within, key) => within[key], json);
    if (value === undefined) delete parent[path.at(-1)];
    else parent[path.at(-1)] = value;

    const manifest = await unlessRefused(() => read(json));
    if (!manifest) return;
    const written = [...writeManifest(manifest)].map(([text]) => text).join("");
    expect(JSON.stringify(await read(JSON.parse(written)))).toBe(JSON.stringify(manifest));
  });
  await fc.assert(property, { seed: 4, numRuns: 2000 });
});
