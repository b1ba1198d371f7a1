import fc from "fast-check";
import { expect, test } from "vitest";

import { answerWait } from "./delivery";
import { areStrokes, drawnSoFar, extended, inkLeft, pointCount, STROKES, trimmed } from "./drawing";
import { DamagedData, pack } from "../envelope";
import { MESSAGE, messageFromBytes, messageToBytes } from "./message";
import { tombstoneOf } from "./note";
import { packNotes, unpackNotes, withNotes } from "./page";
import { noteArea } from "./scenes";
import { isNoteFile, isStorableNote } from "./validate";
import { drawingLayers } from "./widgetFile";
import { stampAfter, ZERO_STAMP } from "../records/stamp";
import { HOME_SIZES } from "../widget/scene";

const SEEDED = { seed: 7 };
const stampAt = (time) => stampAfter(ZERO_STAMP, time, "aaaaaaaa");
const note = {
  id: "00000000-0000-4000-a000-000000000001",
  stamp: stampAt(1),
  author: "alex",
  recipient: "sam",
  sentAt: 1,
  kind: "text",
  text: "Hello",
};
const pen = { ink: "red", nib: "bold" };

test("copies of a note end the same in any order and with any repeats", () => {
  const hearted = (by, time, on) => ({ ...note, hearts: [{ by, stamp: stampAt(time), on }] });
  const copies = [
    note,
    hearted("sam", 2, true),
    hearted("sam", 3, false),
    hearted("alex", 4, true),
    tombstoneOf(note),
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...copies)), (arriving) => {
      const oneByOne = arriving.reduce((held, copy) => withNotes(held, [copy]), []);
      expect(oneByOne).toEqual(
        withNotes(
          [],
          copies.filter((copy) => arriving.includes(copy)),
        ),
      );
      expect(unpackNotes(packNotes(oneByOne))).toEqual(oneByOne);
    }),
    SEEDED,
  );
});

test("whatever one field holds, a note is either refused or stored on a page that reads back", () => {
  const field = fc.constantFrom(...Object.keys(note), "size", "opensOn", "hearts", "unknown");
  fc.assert(
    fc.property(field, fc.jsonValue(), (name, value) => {
      const changed = { ...note, [name]: value };
      return (
        !isStorableNote(changed) || unpackNotes(packNotes(withNotes([], [changed]))).length === 1
      );
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});

test("a message that is cut anywhere is damaged", () => {
  const message = { note };
  const bytes = messageToBytes(message);
  expect(messageFromBytes(bytes, MESSAGE).message).toEqual(message);
  for (let length = 0; length < bytes.length; length += 1) {
    expect(() => messageFromBytes(bytes.slice(0, length), MESSAGE)).toThrow(DamagedData);
  }
});

test("the relay gets 10 s to answer a text, and 30 s for the largest photo", () => {
  expect([answerWait(7000), answerWait(300 * 1024)]).toEqual([10_000, 30_000]);
});

test("a stroke skips a tremble, and stays on the canvas", () => {
  const moves = [
    { x: 5.4, y: 5 },
    { x: 8, y: 6 },
    { x: -40, y: 2000 },
  ];
  const canvas = { width: 1000, height: 1500 };
  const stroke = moves.reduce((drawn, to) => extended(drawn, to, canvas), { ...pen, points: [] });
  expect(stroke.points.flat()).toEqual([5, 5, 0, 1500]);
});

test("the fullest drawing fits the relay", () => {
  const strokes = Array(400).fill({ ...pen, points: Array(20).fill([1000, 2000]) });
  expect(inkLeft(strokes)).toBe(0);
  expect(isNoteFile({ kind: "drawing" }, pack(strokes, STROKES))).toBe(true);
  expect(pointCount(drawnSoFar(strokes, 0.25))).toBe(2000);
});

test("any drawing is valid once trimmed, and keeps its shape inside each widget", () => {
  const points = fc.array(fc.tuple(fc.nat(1000), fc.nat(2200)), { minLength: 1 });
  fc.assert(
    fc.property(fc.array(points, { minLength: 1 }), (lines) => {
      const drawing = trimmed(lines.map((line) => ({ ...pen, points: line })));
      expect(areStrokes(drawing.strokes)).toBe(true);
      for (const size of HOME_SIZES) {
        const { frame, path } = drawingLayers(drawing)[size][0];
        expect(frame.width / frame.height).toBeCloseTo(drawing.size.width / drawing.size.height);
        expect(
          Math.max(frame.width - noteArea(size).width, frame.height - noteArea(size).height),
        ).toBeCloseTo(0);
        expect(path.numbers.at(-2)).toBeLessThan(frame.width);
        expect(path.numbers.at(-1)).toBeLessThan(frame.height);
      }
    }),
    SEEDED,
  );
});
