import { button, expect, test } from "./support";
import { pairedPhones } from "./support/pair";

const LISBON = { title: "Lisbon", date: "2026-06-20", kind: "countdown" } as const;

test("an own date is added, edited and deleted", async ({ world }) => {
  const phone = await world.phone({ counter: { days: 99 }, route: "/dates" });
  const { page } = phone;
  await button(phone, "Add").click();
  await button(phone, "Save date").click();
  await expect(page.getByText("Give this date a title.")).toBeVisible();
  await page.getByLabel("Title").fill("a".repeat(41));
  await expect(page.getByText("Keep it to 40 characters.")).toBeVisible();
  await phone.expectAccessible();

  await page.getByLabel("Title").fill(" Trip to <Lisbon> ");
  await page.getByLabel("Date", { exact: true }).fill("2026-06-20");
  await page.getByRole("radio", { name: "Countdown" }).click();
  await button(phone, "Close").click();
  await button(phone, "Keep editing").click();
  await button(phone, "Save date").click();
  await expect(button(phone, "Trip to <Lisbon>, Sat, Jun 20, 2026, 5 days to go")).toBeVisible();

  await phone.restart("/dates");
  await button(phone, "Edit Trip to <Lisbon>").click();
  await page.getByLabel("Title").fill("Moved in");
  await page.getByLabel("Date", { exact: true }).fill("2026-06-01");
  await page.getByRole("radio", { name: "Milestone" }).click();
  await button(phone, "Save date").click();
  await expect(button(phone, "Moved in, Mon, Jun 1, 2026, 14 days since")).toBeInViewport();

  await button(phone, "Edit Moved in").click();
  await button(phone, "Delete date").click();
  await button(phone, "Delete").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByText("Moved in")).toBeHidden();
  await phone.expectAccessible();
});

test("Delete is in view as soon as a date is opened", async ({ world }) => {
  const phone = await world.phone({ counter: { dates: [LISBON] }, route: "/dates" });
  await button(phone, "Edit Lisbon").click();
  await expect(button(phone, "Delete date")).toBeInViewport({ ratio: 1 });
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await expect(button(phone, "Delete date")).toBeInViewport({ ratio: 1 });
});

test("a tall sheet comes to rest with its title in view, on a small phone", async ({ world }) => {
  const phone = await world.phone({
    counter: { dates: [LISBON] },
    route: "/dates",
    viewport: { width: 320, height: 568 },
  });
  await button(phone, "Edit Lisbon").click();
  await expect(phone.page.getByRole("dialog").locator('[style*="translateY(0px)"]')).toBeVisible();
  await expect(phone.page.getByRole("heading", { name: "Edit date" })).toBeInViewport();
});

test("a date that the partner deletes mid-edit says so, and can be added again", async ({
  world,
}) => {
  const counter = { dates: [LISBON, { ...LISBON, title: "Porto" }] };
  const route = "/dates";
  const { alex, sam } = await pairedPhones(world, { counter, plus: "lifetime", route }, { route });
  await button(alex, "Edit Lisbon").click();
  await alex.page.getByLabel("Title").fill("Lisbon at last");
  await button(sam, "Edit Lisbon").click();
  await button(sam, "Delete date").click();
  await button(sam, "Delete").click();

  await expect(alex.page.getByText("This date was deleted")).toBeVisible();
  await expect(alex.page.getByText("This date is paused")).toBeHidden();
  await alex.expectAccessible();
  await button(alex, "Add it again").click();
  await expect(button(sam, "Edit Lisbon at last")).toBeVisible();
});

test("a free couple's second date opens the paywall", async ({ world }) => {
  const phone = await world.phone({ counter: { dates: [LISBON] }, route: "/dates" });
  const { page } = phone;
  await button(phone, "Add").click();
  await expect(page.getByRole("heading", { name: "SinceWe Plus" })).toBeVisible();
});

test("an early reminder opens the paywall, and the sheet waits as typed", async ({ world }) => {
  const phone = await world.phone({ counter: {}, notifications: "granted", route: "/dates" });
  const { page } = phone;
  await button(phone, "Add").click();
  await page.getByLabel("Title").fill("Lisbon");
  await page.getByLabel("Date", { exact: true }).fill("2026-07-20");
  await page.getByRole("switch", { name: "7 days before, needs Plus" }).click();
  await button(phone, "Start free trial").click();

  await expect(page.getByRole("switch", { name: "7 days before", exact: true })).toBeChecked();
  await page.getByRole("switch", { name: "Show on the widget" }).click();
  await button(phone, "Save date").click();
  await expect
    .poll(async () => (await phone.inspect()).scheduled.map(({ day, title }) => `${day} ${title}`))
    .toContain("2026-07-13 Coming up: Lisbon");
  await expect(await phone.widget("small")).toHaveAccessibleName(/35 days.*Lisbon/);
});

test("a milestone that is switched off is greyed and doesn't ring, but keeps its card", async ({
  world,
}) => {
  const phone = await world.phone({ counter: {}, notifications: "granted", route: "/dates" });
  const { page } = phone;
  await page.getByRole("switch", { name: "Remind me of 100 days" }).click();
  const row = button(phone, "100 days, Jun 16, 2026 · Off, 1 day to go");
  await expect(row.getByText("100 days")).toHaveCSS("color", "rgb(154, 142, 147)");
  await phone.expectAccessible();

  await world.moveClock({ days: 1 });
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(button(phone, "Open your card")).toBeVisible();

  await world.moveClock({ days: 29 });
  expect((await phone.inspect()).firedReminders).toMatchObject([{ title: "4 months together" }]);
});

test("a reminder rings with the app closed, and opens its card", async ({ world }) => {
  const phone = await world.phone({ counter: { days: 99 }, route: "/dates" });
  const { page } = phone;
  await button(phone, "Turn on reminders").click();
  await expect.poll(async () => (await phone.inspect()).scheduled).not.toEqual([]);
  await phone.close();
  await world.setClock("2026-06-16 09:01");
  await phone.show("lock");
  await page.getByRole("button", { name: /100 days together.*Your card is ready/ }).click();

  await expect(page.getByRole("img", { name: /^You and me: 100 days together/ })).toBeVisible();
  await button(phone, "Back").click();
  await expect(page.getByTestId("count")).toHaveText("100 days");
});

test("denied notifications are explained, with a way to the settings", async ({ world }) => {
  const phone = await world.phone({ counter: {}, notifications: "denied", route: "/dates" });
  await expect(phone.page.getByText("Notifications are off")).toBeVisible();
  await button(phone, "Open settings").click();
  expect(await phone.inspect()).toMatchObject({ openedLinks: ["app-settings:"], scheduled: [] });
  await phone.expectAccessible();
});

test("when Plus ends, the couple picks the date that stays active", async ({ world }) => {
  const dates = [
    { ...LISBON, date: "2026-08-01", createdAt: 1 },
    { ...LISBON, title: "Porto", date: "2026-08-02", createdAt: 2 },
  ];
  const phone = await world.phone({
    counter: { dates },
    plus: "monthly",
    notifications: "granted",
  });
  const { page } = phone;
  await phone.atStore("refund");
  await phone.restart("/dates");
  await expect(page.getByText("One date stays active without Plus")).toBeVisible();

  await button(phone, /^Porto.*Paused/).click();
  await button(phone, "Make this one active").click();
  await button(phone, "Close").click();
  await expect(button(phone, /^Lisbon.*Paused/)).toBeVisible();
  const titles = (await phone.inspect()).scheduled.map(({ title }) => title);
  expect(titles).toContain("Porto");
  expect(titles).not.toContain("Lisbon");
});
