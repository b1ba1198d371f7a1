import { describe, expect, it } from "vitest";

import { scheduleReminders } from "./thunks";
import { busyDates } from "../../../../dev/samples/dates";
import { createPhone } from "../../../../dev/testing";
import { switchMilestone } from "../dates/thunks";
import { deleteAllData } from "../lifecycle/leave";
import { askForNotifications } from "../phone/thunks";
import { editCounter, editPreferences } from "../records/thunks";

const BERLIN = "Europe/Berlin";
const LOS_ANGELES = "America/Los_Angeles";

/** Day 99; day 100 is 11 April. */
async function onDay99(options: Parameters<typeof createPhone>[0] = {}) {
  const { phone, world } = await createPhone({
    now: "2026-04-10 12:00",
    timeZone: BERLIN,
    notifications: "granted",
    counter: { startDate: "2026-01-01" },
    ...options,
  });
  await world.settle();
  const goTo = async (utc: string) => {
    world.setClock(Date.parse(`${utc}Z`));
    await world.settle();
  };
  const scheduled = async () => {
    await world.settle();
    return phone.inspect().scheduled.map(({ title }) => title);
  };
  const rung = () =>
    phone
      .inspect()
      .firedReminders.map(({ at, title }) => `${new Date(at).toISOString().slice(0, 16)} ${title}`);
  return { phone, world, goTo, scheduled, rung };
}

describe("the phone's schedule", () => {
  it("rings 100 days once, however often the app is opened", async () => {
    const { phone, goTo, rung } = await onDay99();
    for (let opening = 0; opening < 3; opening++) await phone.restart();
    await goTo("2026-04-11T08:00");
    await phone.restart();
    await goTo("2026-04-13T00:00");
    expect(rung()).toEqual(["2026-04-11T07:00 100 days together"]);
  });

  it("follows the permission, each switch and the quiet switch", async () => {
    const { phone, scheduled } = await onDay99({ notifications: "unasked" });
    expect(await scheduled()).toEqual([]);
    await phone.dispatch(askForNotifications());
    expect(await scheduled()).toContain("100 days together");
    await phone.dispatch(switchMilestone("d100", false));
    expect((await scheduled())[0]).toBe("4 months together");
    await phone.grantPlus("lifetime");
    expect((await scheduled())[0]).toBe("Coming up: 4 months");
    await phone.dispatch(editPreferences({ quiet: true }));
    expect(await scheduled()).toEqual([]);
  });

  it("is emptied when the counter is erased", async () => {
    const { phone, scheduled } = await onDay99();
    expect(await scheduled()).not.toEqual([]);
    await phone.dispatch(deleteAllData());
    expect(await scheduled()).toEqual([]);
  });

  it("moves to a chosen time, without ringing again that day", async () => {
    const { phone, goTo, rung, scheduled } = await onDay99();
    await goTo("2026-04-11T10:00");
    await phone.dispatch(editPreferences({ reminderMinute: 20 * 60 + 30 }));
    await scheduled();
    await goTo("2026-05-02T00:00");
    expect(rung()).toEqual([
      "2026-04-11T07:00 100 days together",
      "2026-05-01T18:30 4 months together",
    ]);
  });

  it("rings today's reminder after its time is turned through an hour that has gone", async () => {
    const { phone, goTo, rung, scheduled } = await onDay99();
    await goTo("2026-04-11T06:30");
    for (const hour of [7, 19]) {
      await phone.dispatch(editPreferences({ reminderMinute: hour * 60 }));
      await scheduled();
    }
    await goTo("2026-04-13T00:00");
    expect(rung()).toEqual(["2026-04-11T17:00 100 days together"]);
  });

  it.each([
    ["before", "2026-04-11T06:00", "2026-04-11T18:00"],
    ["after", "2026-04-11T07:30", "2026-04-11T07:00"],
  ])("rings once when quiet began %s 09:00 and ends with 20:00 chosen", async (_, from, at) => {
    const { phone, goTo, rung } = await onDay99();
    await goTo(from);
    await phone.dispatch(editPreferences({ quiet: true }));
    await goTo(from);
    await goTo("2026-04-11T10:00");
    await phone.dispatch(editPreferences({ quiet: false, reminderMinute: 20 * 60 }));
    await goTo("2026-04-11T10:00");
    await goTo("2026-04-13T00:00");
    expect(rung()).toEqual([`${at} 100 days together`]);
  });

  it("rings in the evening what had no permission to ring in the morning", async () => {
    const { phone, goTo, rung, scheduled } = await onDay99();
    phone.set({ notifications: "denied" });
    await phone.runBackgroundTask();
    await goTo("2026-04-11T10:00");
    await phone.dispatch(editPreferences({ reminderMinute: 20 * 60 }));
    phone.set({ notifications: "granted" });
    await phone.runBackgroundTask();
    await scheduled();
    await goTo("2026-04-13T00:00");
    expect(rung()).toEqual(["2026-04-11T18:00 100 days together"]);
  });

  it.each([
    ["Married", "100 days married"],
    ["Since we met", "100 days since we met"],
    ["In-Soo & Mia", "100 days · In-Soo & Mia"],
    ["TOGETHER FOREVER", "100 days · TOGETHER FOREVER"],
  ])("words the label %s as %s", async (label, title) => {
    const { phone, scheduled } = await onDay99();
    await phone.dispatch(editCounter({ label }));
    expect((await scheduled())[0]).toBe(title);
  });

  it.each(["open", "runBackgroundTask"])("takes a new language on %s", async (run) => {
    const { phone, world } = await onDay99({ plus: "lifetime" });
    const before = phone.inspect().scheduled;
    phone.show("home");
    phone.set({ locale: "ko-KR" });
    await phone[run]();
    await world.settle();
    const after = phone.inspect().scheduled;
    expect([before[1].body, after[1].body].join()).toMatch(/Friday.*금요일/);
    expect(after.map(({ id }) => id)).toEqual(before.map(({ id }) => id));
  });

  it("is topped up by the background task", async () => {
    const dates = busyDates(25, "2020-04-20").map(({ id: _, ...date }) => date);
    const counter = { startDate: "2016-01-01", dates };
    const { phone, goTo, scheduled } = await onDay99({ counter, plus: "lifetime" });
    expect(await scheduled()).toHaveLength(60);
    expect(await scheduled()).not.toContain("Date 24");

    await phone.close();
    await goTo("2026-09-01T00:00");
    await phone.runBackgroundTask();
    expect(await scheduled()).toHaveLength(60);
    expect(await scheduled()).toContain("Date 24");
  });

  it("follows a permission that is given in the phone's settings, with no return to the app", async () => {
    const { phone, scheduled } = await onDay99({ notifications: "denied" });
    phone.show("home");
    phone.set({ notifications: "granted" });
    await phone.runBackgroundTask();
    expect(await scheduled()).toContain("100 days together");
  });

  it.each([
    ["minutes", "2026-04-11T07:05Z", ["100 days together"]],
    ["a day", "2026-04-12T06:00Z", []],
  ])("is planned again while an alarm runs %s late", async (_, now, shown) => {
    const { phone } = await onDay99({ platform: "android" });
    phone.show("home");
    const clock = { now: () => Date.parse(now) };
    await phone.dispatch((dispatch, getState, extra) =>
      scheduleReminders()(dispatch, getState, { ...extra, clock }),
    );
    expect(phone.inspect().alerts.map(({ title }) => title)).toEqual(shown);
  });

  it("is made even on a full phone", async () => {
    const { phone, scheduled } = await onDay99({ notifications: "unasked" });
    phone.set({ diskFull: true });
    await phone.dispatch(askForNotifications());
    expect(await scheduled()).toContain("100 days together");
  });
});

describe.each(["ios", "android"] as const)("a travelling %s phone", (platform) => {
  it("rings at 09:00 in Los Angeles what was scheduled in Berlin", async () => {
    const { phone, goTo, rung, scheduled } = await onDay99({ platform });
    phone.set({ timeZone: LOS_ANGELES });
    await scheduled();
    await goTo("2026-04-13T00:00");
    expect(rung()).toEqual(["2026-04-11T16:00 100 days together"]);
  });

  it("rings at 09:00 there with the app closed, no widget and no network", async () => {
    const { phone, goTo, rung, scheduled } = await onDay99({ platform });
    await phone.close();
    phone.set({ online: false, timeZone: LOS_ANGELES });
    await scheduled();
    await goTo("2026-04-13T00:00");
    expect(rung()).toEqual(["2026-04-11T16:00 100 days together"]);
  });

  it("rings once on a day that has two mornings", async () => {
    const { phone, goTo, rung, scheduled } = await onDay99({
      platform,
      timeZone: "Pacific/Auckland",
    });
    await goTo("2026-04-11T01:00");
    phone.set({ timeZone: LOS_ANGELES });
    await scheduled();
    await phone.restart();
    await goTo("2026-04-13T00:00");
    expect(rung()).toEqual(["2026-04-10T21:00 100 days together"]);
  });

  it.each([
    ["after it rang", "2026-04-11T01:00"],
    ["before it rang", "2026-04-10T12:00"],
  ])("rings once when it flies west with the app closed, %s", async (_, landing) => {
    const { phone, goTo, rung } = await onDay99({ platform, timeZone: "Pacific/Auckland" });
    await phone.close();
    await goTo(landing);
    phone.set({ timeZone: LOS_ANGELES });
    await goTo("2026-04-11T02:00");
    await phone.runBackgroundTask();
    await goTo("2026-04-13T00:00");
    expect(rung()).toEqual([expect.stringContaining("100 days together")]);
  });

  it("shows a reminder whose morning was flown over", async () => {
    const { phone, goTo } = await onDay99({ platform, timeZone: LOS_ANGELES });
    await phone.close();
    await goTo("2026-04-11T10:00");
    phone.set({ timeZone: BERLIN });
    await phone.runBackgroundTask();
    expect(phone.inspect().alerts).toMatchObject([{ title: "100 days together" }]);
  });

  it("rings each reminder once at 09:00 through three years, a move and a new start date", async () => {
    const dates = [{ title: "First kiss", date: "2024-02-29" }];
    const { phone, world } = await onDay99({
      platform,
      cloud: "off",
      now: "2026-01-31 23:00",
      counter: { startDate: "2026-01-31", dates },
    });
    const heard: string[] = [];

    for (let day = 1; day <= 1096; day++) {
      world.moveClock({ days: 1 });
      const { firedReminders, timeZone } = phone.inspect();
      for (const { at, title } of firedReminders.slice(heard.length)) {
        heard.push(`${new Date(at).toLocaleString("sv-SE", { timeZone })} ${title}`);
      }
      if (day % 50 !== 0) continue;
      await phone.open();
      if (day === 200) phone.set({ timeZone: LOS_ANGELES });
      if (day === 250) await phone.dispatch(editCounter({ startDate: "2026-01-20" }));
      if (day === 950) await phone.grantPlus("lifetime");
      await world.settle();
      await phone.close();
    }

    expect(heard).toEqual([
      "2026-02-28 09:00:00 1 month together",
      "2026-02-28 09:00:00 First kiss",
      "2026-03-31 09:00:00 2 months together",
      "2026-04-30 09:00:00 3 months together",
      "2026-05-11 09:00:00 100 days together",
      "2026-05-31 09:00:00 4 months together",
      "2026-06-30 09:00:00 5 months together",
      "2026-07-31 09:00:00 6 months together",
      "2026-08-31 09:00:00 7 months together",
      "2026-09-30 09:00:00 8 months together",
      "2026-10-20 09:00:00 9 months together",
      "2026-11-20 09:00:00 10 months together",
      "2026-12-20 09:00:00 11 months together",
      "2027-01-20 09:00:00 1 year together",
      "2027-02-28 09:00:00 First kiss",
      "2028-01-20 09:00:00 2 years together",
      "2028-02-29 09:00:00 First kiss",
      "2028-10-09 09:00:00 Coming up: 1,000 days",
      "2028-10-13 09:00:00 Coming up: 1,000 days",
      "2028-10-16 09:00:00 1,000 days together",
      "2029-01-13 09:00:00 Coming up: 3 years",
      "2029-01-17 09:00:00 Coming up: 3 years",
      "2029-01-20 09:00:00 3 years together",
    ]);
    expect(phone.inspect().errors).toEqual([]);
  });
});
