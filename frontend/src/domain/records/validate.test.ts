import { expect, test } from "vitest";

import { rowOf } from "./ledger";
import { exists } from "./read";
import { startDateRule } from "./rules";
import { isStorableEntry, markUnusable } from "./validate";
import { validated } from "../validated";

const STAMP = "0194410b2c00-0000-aaaaaaaa";
const date = {
  title: "Trip",
  date: "2027-05-01",
  kind: "countdown",
  remindOnDay: true,
  remind7: false,
  remind3: false,
  createdAt: 1,
};
const entry = (table, values, id = "a") => [table, id, rowOf(values, STAMP)];

test.each([
  ["a whole date", entry("dates", date)],
  ["forty emoji as a title", entry("dates", { ...date, title: "👩‍❤️‍👨".repeat(40) })],
  ["a field from a newer release", entry("dates", { ...date, colour: "teal" })],
  ["a table from a newer release", entry("pets", { name: 7 })],
  [
    "a counter that leaves its defaults out",
    entry("counter", { startDate: "2020-02-29", createdAt: 1, activePhotoId: null }),
  ],
  [
    "a member with nothing to share",
    entry("members", { timeZone: null, purchase: null, pushToken: null, nickname: "" }),
  ],
  ["preferences never asked for a rating", entry("preferences", { ratingAskedOn: null })],
  ["a tombstone", ["dates", "a", { fields: {}, deleted: STAMP }]],
])("takes %s", (_, value) => {
  expect(isStorableEntry(value)).toBe(true);
  expect(markUnusable(value[0], value[2]).unusable).toBeUndefined();
});

test.each([
  ["30 February", entry("dates", { ...date, date: "2023-02-30" })],
  ["a title that is too long", entry("dates", { ...date, title: "a".repeat(41) })],
  ["a number as text", entry("dates", { ...date, title: 7 })],
  ["half a date", entry("dates", { title: "Trip", createdAt: 1 })],
  ["a counter with no start", entry("counter", { createdAt: 1 })],
  ["a date of a newer release's kind", entry("dates", { ...date, kind: "eclipse" })],
])("keeps %s, and doesn't show it", (_, value) => {
  expect(isStorableEntry(value)).toBe(true);
  expect(exists(markUnusable(value[0], value[2]))).toBe(false);
});

test.each([
  ["a counter that starts on 30 February", entry("counter", { startDate: "2023-02-30" })],
  ["a record of 20 KB", entry("pets", { name: "a".repeat(20_000) })],
  ["an id that is a path", entry("dates", date, "../a")],
  ["an id that every object has", entry("dates", date, "__proto__")],
  ["a made-up stamp", ["dates", "a", { fields: { title: ["zzz", "Trip"] } }]],
  ["nothing", null],
])("refuses %s", (_, value) => {
  expect(isStorableEntry(value)).toBe(false);
});

test.each([
  ["2027-01-08", /in the future/],
  ["2300-01-01", /in the future/],
  ["1899-12-31", /1900 or later/],
  ["2023-02-30", /exists/],
  ["", /Pick a date/],
])("the start date %j is refused", (day, message) => {
  expect(() => validated(startDateRule("2027-01-07"), day)).toThrow(message);
});
