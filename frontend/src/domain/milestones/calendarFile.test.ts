import ICAL from "ical.js";
import { describe, expect, it } from "vitest";

import { type CalendarExport, calendarFile } from "./calendarFile";
import { ownDate } from "../../../../dev/samples/dates";

function exported(source: Partial<CalendarExport> = {}) {
  const text = calendarFile({
    counting: { startDate: "2024-02-29", firstDayIsOne: false, everyHundredDays: false },
    hasPlus: false,
    dates: [],
    createdAt: 1,
    label: "Together",
    muted: new Set(),
    today: "2024-11-01",
    now: Date.parse("2024-11-01"),
    locale: "en-US",
    ...source,
  });
  for (const line of text.split("\r\n")) expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
  const asRead = new TextDecoder().decode(new TextEncoder().encode(text));
  return new ICAL.Component(ICAL.parse(asRead)).getAllSubcomponents("vevent").map((component) => {
    const event = new ICAL.Event(component);
    const occurrences = event.iterator();
    const days = Array.from({ length: 6 }, () => occurrences.next()?.toString()).filter(Boolean);
    return { title: event.summary, uid: event.uid, days, lasts: event.duration.toString() };
  });
}

describe("the calendar file, read by ical.js", () => {
  it("has a 29 February anniversary in every year", () => {
    expect(exported()[0]).toMatchObject({
      title: "Our anniversary",
      lasts: "P1D",
      days: ["2024-02-29", "2025-02-28", "2026-02-28", "2027-02-28", "2028-02-29", "2029-02-28"],
    });
  });

  it("has each coming milestone that is switched on", () => {
    expect(exported({ muted: new Set(["month_10"]) }).slice(1)).toMatchObject([
      { title: "9 months together", days: ["2024-11-29"] },
      { title: "11 months together", days: ["2025-01-29"] },
    ]);
  });

  it("words a milestone with the couple's label", () => {
    expect(exported({ label: "Married" })[1]?.title).toBe("9 months married");
  });

  it("repeats a birthday, from this year if it has no year of its own", () => {
    const dates = [ownDate({ id: "jo", title: "Jo", date: "1904-12-03", kind: "birthday" })];
    expect(exported({ dates }).at(-1)?.days.slice(0, 2)).toEqual(["2024-12-03", "2025-12-03"]);
  });

  it("repeats only an own anniversary", () => {
    const dates = [
      ownDate({ id: "wed", title: "Wedding", date: "2023-02-28" }),
      ownDate({ id: "trip", title: "Lisbon", date: "2024-12-31", kind: "countdown" }),
    ];
    const [wedding, trip] = exported({ dates }).slice(-2);
    expect(wedding?.days.slice(0, 3)).toEqual(["2023-02-28", "2024-02-28", "2025-02-28"]);
    expect(trip).toMatchObject({ days: ["2024-12-31"], lasts: "P1D" });
  });

  it.each([
    "Paris, Rome; then home 👩‍❤️‍👨",
    String.raw`C:\new "flat": keys`,
    ",;".repeat(18) + "🇵🇹👩🏽‍❤️‍💋‍👨🏻🏳️‍🌈é",
    "👩‍❤️‍👨".repeat(40),
    "우리 100일 ذكرى",
  ])("keeps the title %s", (title) => {
    const dates = [ownDate({ id: "one", title, date: "2025-05-05" })];
    expect(exported({ dates }).at(-1)?.title).toBe(title);
  });

  it("keeps a title with line breaks inside its event", () => {
    const dates = [ownDate({ id: "one", title: "Us\rEND:VEVENT\nX:1", date: "2025-05-05" })];
    expect(exported({ dates }).at(-1)?.title).toBe("Us END:VEVENT X:1");
  });

  it("gives each event an id of its own that a later export repeats", () => {
    const ids = exported().map(({ uid }) => uid);
    expect(new Set(ids).size).toBe(4);
    expect(exported({ today: "2024-11-20" }).map(({ uid }) => uid)).toEqual(ids);
  });
});
