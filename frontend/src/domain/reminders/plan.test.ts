import { describe, expect, it } from "vitest";

import { busyDates, ownDate } from "../../../../dev/samples/dates";
import { plusDays } from "../calendar";
import { planReminders, type ReminderSettings } from "./plan";

const counter = {
  startDate: "2026-01-01",
  firstDayIsOne: false,
  everyHundredDays: false,
  activeDateId: null,
  label: "Together",
};

function plan(now: string, settings: Partial<ReminderSettings> = {}) {
  const usual = { dates: [], muted: new Set<string>(), plusUntil: -Infinity, locale: "en-US" };
  const time = { minuteOfDay: 540, timeZone: "UTC" };
  return planReminders({ counter, ...usual, ...time, ...settings }, Date.parse(`${now}Z`));
}

const lines = (...args: Parameters<typeof plan>) =>
  plan(...args).map(({ day, title }) => `${day} ${title}`);

describe("the reminder plan", () => {
  it("holds today's reminder until its minute comes", () => {
    expect(plan("2026-04-11T08:59")[0]).toMatchObject({
      title: "100 days together",
      route: "/card?key=d100",
      day: "2026-04-11",
      minuteOfDay: 540,
    });
    expect(lines("2026-04-11T09:00")[0]).toBe("2026-05-01 4 months together");
    expect(plan("2026-04-11T09:00", { minuteOfDay: 1230 })[0]?.day).toBe("2026-04-11");
  });

  it("reaches ten years ahead", () => {
    expect(lines("2026-04-11T12:00").at(-1)).toBe("2036-01-01 10 years together");
  });

  it("reminds a 29 February couple on 28 February", () => {
    const leap = { counter: { ...counter, startDate: "2024-02-29" } };
    expect(lines("2025-02-01T00:00", leap)[0]).toBe("2025-02-28 1 year together");
  });

  it("adds early reminders with Plus, and none for a milestone that is off", () => {
    const settings = { plusUntil: Infinity, muted: new Set(["month_4"]) };
    expect(lines("2026-04-02T00:00", settings).slice(0, 4)).toEqual([
      "2026-04-04 Coming up: 100 days",
      "2026-04-08 Coming up: 100 days",
      "2026-04-11 100 days together",
      "2026-05-25 Coming up: 5 months",
    ]);
    expect(plan("2026-04-02T00:00", settings)[0]?.body).toBe("It's in 7 days, on Saturday.");
  });

  it("follows each of an own date's switches", () => {
    const switches = { kind: "countdown", remindOnDay: false, remind3: true } as const;
    const dates = [ownDate({ id: "trip", title: "Lisbon", date: "2026-07-20", ...switches })];
    const about = (plusUntil: number) =>
      lines("2026-04-02T00:00", { dates, plusUntil }).filter((line) => line.includes("Lisbon"));
    expect(about(Infinity)).toEqual(["2026-07-17 Coming up: Lisbon"]);
    expect(about(-Infinity)).toEqual([]);
  });

  it("goes back to the free reminders and the chosen date when Plus ends", () => {
    const settings = {
      counter: { ...counter, startDate: "2016-01-01", activeDateId: "date-1" },
      dates: busyDates(2, "2020-07-10"),
      plusUntil: Date.parse("2026-07-17T00:00Z"),
    };
    expect(lines("2026-07-01T00:00", settings).slice(0, 7)).toEqual([
      "2026-07-03 Coming up: Date 0",
      "2026-07-07 Coming up: Date 0",
      "2026-07-10 Date 0",
      "2026-07-16 Coming up: Date 1",
      "2026-07-23 Date 1",
      "2027-01-01 11 years together",
      "2027-07-23 Date 1",
    ]);
  });

  it("keeps the soonest 60 for 25 dates with all three reminders", () => {
    const dates = busyDates(25, "2030-01-20");
    const reminders = plan("2030-01-02T00:00", { dates, plusUntil: Infinity });
    const all = dates.flatMap(({ date }) => [plusDays(date, -7), plusDays(date, -3), date]);
    expect(reminders.map(({ day }) => day)).toEqual(all.slice(0, 60));
    expect(new Set(reminders.map(({ id }) => id)).size).toBe(60);
  });
});
