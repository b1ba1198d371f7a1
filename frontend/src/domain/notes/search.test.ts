import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { markMatches, matchingNotes, monthsOf, searchEntries, searchTerms } from "./search";

const TODAY = "2026-06-15";
const find = (notes, query, filter = "all") =>
  matchingNotes(searchEntries(notes), searchTerms(query), filter, TODAY);
const finds = (text, query) => find([{ kind: "text", text }], query).length === 1;

describe("a search", () => {
  test.each([
    ["Un café à Besançon", "CAFE besancon"],
    ["Un cafe", "cafe\u0301"],
    ["Grüße aus der STRAẞE", "grusse strasse"],
    ["İstanbul'da ılık bir gün", "istanbul ILIK"],
    ["Łódź, København, cœur", "lodz kobenhavn coeur"],
    ["Em nhớ Đà Nẵng", "nho da nang"],
    ["Ο ΚΌΣΜΟΣ μου", "κοσ κοσμος"],
    ["Моя ЁЛКА", "елка"],
    ["أُحِبُّـــكِ", "احبك"],
    ["یکی", "يكي"],
    ["שָׁלוֹם", "שלום"],
    ["ज़िंदगी", "जिंदगी"],
    ["我今天很想你", "想你"],
    ["ﾗｰﾒﾝ、ダイスキ", "らーめん　だいすき"],
    ["사랑해", "사랑".normalize("NFD")],
    ["คิดถึงมาก", "ถึง"],
    ["I’m home ❤️ 👍🏽", "i'm ❤ 👍🏻"],
    ["Bread\nand butter", "  butter bread "],
    ["Is it (really) $5.00?", "(really) $5.00?"],
  ])("finds %s by %s", (text, query) => expect(finds(text, query)).toBe(true));

  test.each([
    ["Bread and butter", "bread jam"],
    ["anything", ".*"],
    ["काम", "कम"],
    ["がき", "かき"],
    ["한국", "하"],
  ])("doesn't take %s for %s", (text, query) => expect(finds(text, query)).toBe(false));

  test("filters, reads captions, and leaves out what is unsent or not yet open", () => {
    const notes = [
      { id: "loved", kind: "text", text: "Sea", hearts: [{ by: "sam", on: true }] },
      { id: "unloved", kind: "text", text: "Sea", hearts: [{ by: "sam", on: false }] },
      { id: "photo", kind: "photo", caption: "The sea", opensOn: TODAY },
      { id: "drawing", kind: "drawing" },
      { id: "sealed", kind: "photo", caption: "Sea", opensOn: "2026-06-16" },
      { id: "unsent", kind: "unsent" },
      { id: "tug", kind: "tug" },
    ];
    const ids = (query, filter) => find(notes, query, filter).map(({ id }) => id);
    expect(ids("", "all")).toEqual(["drawing", "photo", "unloved", "loved"]);
    expect(ids("sea", "all")).toEqual(["photo", "unloved", "loved"]);
    expect(ids("sea", "hearted")).toEqual(["loved"]);
    expect(ids("", "photos")).toEqual(["photo"]);
    expect(ids("", "drawings")).toEqual(["drawing"]);
  });
});

describe("marking", () => {
  test("covers whole characters as they were written", () => {
    const parts = markMatches("Süße Cafe\u0301s 👩‍❤️‍👨", searchTerms("sus cafe 👩"));
    const marked = parts.filter(({ isMatch }) => isMatch).map(({ text }) => text);
    expect(marked).toEqual(["Süß", "Cafe\u0301", "👩‍❤️‍👨"]);
  });

  test("never changes the text", () => {
    const anyText = fc.string({ unit: "grapheme" });
    const isWhole = (text, query) =>
      markMatches(text, searchTerms(query))
        .map((part) => part.text)
        .join("") === text;
    fc.assert(fc.property(anyText, anyText, isWhole), { seed: 18 });
  });
});

test("months follow the phone's zone, and take in a note from a clock that was wrong", () => {
  const notes = [
    "2026-03-31T23:30Z",
    "2026-03-20T12:00Z",
    "2020-01-05T12:00Z",
    "2026-02-28T23:30Z",
  ].map((id) => ({ id, sentAt: Date.parse(id) }));
  const months = monthsOf(notes, "Europe/Berlin");
  expect(months.map(({ firstDay, count, firstNote }) => [firstDay, count, firstNote.id])).toEqual([
    ["2026-04-01", 1, "2026-03-31T23:30Z"],
    ["2026-03-01", 2, "2026-02-28T23:30Z"],
    ["2020-01-01", 1, "2020-01-05T12:00Z"],
  ]);
});
