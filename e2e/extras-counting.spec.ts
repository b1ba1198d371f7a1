import ICAL from "ical.js";

import { expect, test } from "./support";
import { pairedPhones } from "./support/pair";
import type { Phone } from "./support/phone";

const notifications = "granted";

async function schedule(phone: Phone) {
  const { scheduled } = await phone.inspect();
  return scheduled.map(({ at, title }) => `${new Date(at).toISOString().slice(0, 16)} ${title}`);
}

test("counting from day 1 moves both phones' day milestones, not anniversaries", async ({
  world,
}) => {
  const { alex, sam } = await pairedPhones(world, { route: "/settings" }, { notifications });
  await expect.poll(() => schedule(sam)).toContain("2027-03-08T09:00 1 year together");
  await alex.page.getByRole("switch", { name: "First day is day 1" }).click();

  await expect(sam.page.getByTestId("count")).toHaveText("100 days");
  await expect(sam.page.getByRole("heading", { name: "100 days together" })).toBeVisible();
  expect(await schedule(sam)).toContain("2027-03-08T09:00 1 year together");
  await alex.expectAccessible();
  await sam.expectAccessible();

  await alex.page.getByRole("switch", { name: "Mark every 100 days, needs Plus" }).click();
  await alex.page.getByRole("button", { name: "Start free trial" }).click();
  await expect.poll(() => schedule(sam)).toContain("2026-09-23T09:00 200 days together");
  await expect(await sam.widget("small")).toHaveAccessibleName(/100 days/);
});

test("the reminder time and the quiet switch are each partner's own", async ({ world }) => {
  const settings = { notifications, route: "/settings" } as const;
  const { alex, sam } = await pairedPhones(world, settings, settings);
  await alex.page.getByLabel("Reminder time").fill("20:30");
  await expect.poll(() => schedule(alex)).toContain("2026-06-16T20:30 100 days together");
  expect(await schedule(sam)).toContain("2026-06-16T09:00 100 days together");
  await sam.page.getByRole("switch", { name: "Keep it quiet" }).click();
  await expect.poll(() => schedule(sam)).toEqual([]);

  await world.setClock("2026-06-16 20:31");
  for (const { page } of [alex, sam]) await page.getByRole("tab", { name: "Home" }).click();
  expect((await alex.inspect()).firedReminders).toMatchObject([{ title: "100 days together" }]);
  await expect(alex.page.getByRole("button", { name: "Open your card" })).toBeVisible();
  expect((await sam.inspect()).firedReminders).toEqual([]);
  await expect(sam.page.getByText("Next: 100 days, today")).toBeVisible();
  await expect(sam.page.getByRole("button", { name: "Open your card" })).toBeHidden();

  await sam.page.getByRole("tab", { name: "Dates" }).click();
  await expect(sam.page.getByText("Reminders are quiet")).toBeVisible();
  await sam.expectAccessible();
  await sam.page.getByRole("button", { name: "Resume reminders" }).click();
  await expect.poll(() => schedule(sam)).toContain("2026-07-08T09:00 4 months together");
});

test("a partner's date is in the calendar export", async ({ world }) => {
  const title = "Paris, Rome; home 👩‍❤️‍👨";
  const counter = { days: 400, dates: [{ title, date: "2024-02-29" }] };
  const { sam } = await pairedPhones(world, { counter }, { route: "/settings" });
  const file = await sam.sharedFile(sam.page.getByRole("button", { name: "Export to a calendar" }));

  const events = new ICAL.Component(ICAL.parse(file.buffer.toString()))
    .getAllSubcomponents("vevent")
    .map((component) => new ICAL.Event(component));
  expect(file.name).toBe("SinceWe dates.ics");
  expect(events.map((event) => [event.summary, `${event.startDate}`, event.isRecurring()])).toEqual(
    [
      ["Our anniversary", "2025-05-11", true],
      [title, "2024-02-29", true],
    ],
  );
});
