import { expect, test } from "vitest";

import { theirTime } from "./theirTime";

const counter = { startDate: "2026-01-01", firstDayIsOne: false };

test.each([
  ["2026-06-15T12:00Z", "Europe/Berlin", "Asia/Tokyo", "2026-06-15", 0],
  ["2026-06-15T16:00Z", "Europe/Berlin", "Asia/Tokyo", "2026-06-16", 1],
  ["2026-06-15T16:00Z", "Asia/Tokyo", "Europe/Berlin", "2026-06-15", -1],
  ["2026-06-15T12:00Z", "Asia/Kolkata", "Asia/Kathmandu", "2026-06-15", 0],
  ["2026-06-15T20:00Z", "Pacific/Honolulu", "Pacific/Kiritimati", "2026-06-16", 1],
  ["2026-06-15T10:30Z", "Pacific/Pago_Pago", "Pacific/Kiritimati", "2026-06-16", 2],
])(
  "at %s, from %s, it is in %s %s and the count is %i ahead",
  (now, ours, theirs, today, countAhead) => {
    expect(theirTime(Date.parse(now), ours, theirs, counter)).toEqual({
      timeZone: theirs,
      today,
      countAhead,
    });
  },
);

test("zones differ only while their clocks do", () => {
  const inDenver = (now: string) =>
    theirTime(Date.parse(now), "America/Phoenix", "America/Denver", counter);
  expect(inDenver("2026-01-15T12:00Z")).toBeNull();
  expect(inDenver("2026-06-15T12:00Z")).not.toBeNull();
});

test("a start that is still tomorrow here shows 0 on both phones", () => {
  const fresh = { ...counter, startDate: "2026-06-16" };
  expect(theirTime(Date.parse("2026-06-15T16:00Z"), "UTC", "Asia/Tokyo", fresh)?.countAhead).toBe(
    0,
  );
});
