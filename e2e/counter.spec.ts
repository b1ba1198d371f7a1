import { button, expect, photo, test } from "./support";

const radio = ({ page }, name) => page.getByRole("radio", { name });
const count = ({ page }) => page.getByTestId("count");

async function enterStartDate(phone, day) {
  await phone.page.getByLabel("Start date").fill(day);
  await button(phone, "Continue").click();
}

async function finishOnboarding(phone, answer = "Turn on notifications") {
  await button(phone, "Continue").click();
  await button(phone, answer).click();
  await button(phone, "I've added it").click();
  await button(phone, "Skip for now").click();
  await expect(phone.page.getByRole("tab", { name: "Home", selected: true })).toBeVisible();
}

test.describe("onboarding", () => {
  test("a start 99 days ago shows 99 days, with 100 days next", async ({ world }) => {
    const phone = await world.phone({ now: "2026-04-10 12:00" });
    await expect(phone.page.getByLabel("Start date")).toBeVisible();
    await phone.expectAccessible();
    await enterStartDate(phone, "2026-01-01");

    await phone.pick(button(phone, "Add a photo"), await photo(0));
    await button(phone, "Keep this crop").click();
    await radio(phone, "Married").click();
    await phone.expectAccessible();
    await finishOnboarding(phone);

    await expect(count(phone)).toHaveText("99 days");
    await expect(phone.page.getByText("Next: 100 days, in 1 day")).toBeVisible();
    await expect(phone.page.getByText("1 photo")).toBeVisible();
    await phone.restart();
    await expect(count(phone)).toHaveText("99 days");
    await expect(await phone.widget("small")).toHaveAccessibleName(/(?=.*Married).*99 days/i);
    expect(await phone.inspect()).toMatchObject({ notifications: "granted", errors: [] });
  });

  test("a missing, future or too early date is refused with its reason", async ({ world }) => {
    const phone = await world.phone({ now: "2026-04-10 23:30" });
    for (const [day, reason] of [
      ["", "Pick a date."],
      ["2026-04-11", "That date is in the future. Pick today or an earlier day."],
      ["1899-12-31", "Pick a date in 1900 or later."],
    ]) {
      await enterStartDate(phone, day);
      await expect(phone.page.getByRole("alert")).toHaveText(reason);
    }
    await phone.expectAccessible();
    await enterStartDate(phone, "1900-01-01");
    await expect(count(phone)).toHaveText("46,120 days");
    await button(phone, "Back").click();
    await enterStartDate(phone, "2026-04-10");
    await expect(count(phone)).toHaveText("0 days");
  });

  test("going back a step keeps every answer", async ({ world }) => {
    const phone = await world.phone();
    await enterStartDate(phone, "2024-02-14");
    await phone.pick(button(phone, "Add a photo"), await photo("red"));
    await button(phone, "Keep this crop").click();
    await radio(phone, "Your own").click();
    await button(phone, "Continue").click();
    await expect(phone.page.getByRole("alert")).toHaveText("Write a label, or pick one above.");
    await phone.page.getByLabel("Your words").fill("Us, always");

    await button(phone, "Back").click();
    await expect(phone.page.getByLabel("Start date")).toHaveValue("2024-02-14");
    await button(phone, "Continue").click();
    await expect(phone.page.getByLabel("Your words")).toHaveValue("Us, always");
    await expect(button(phone, "Change photo")).toBeVisible();
  });

  test("with photo access denied, it explains, links to settings and goes on", async ({
    world,
  }) => {
    const phone = await world.phone({ now: "2026-04-10 12:00", photoAccess: "denied" });
    await enterStartDate(phone, "2026-01-01");
    await button(phone, "Add a photo").click();
    await expect(phone.page.getByText("Photo access is off")).toBeVisible();
    await phone.expectAccessible();
    await button(phone, "Open settings").click();
    await expect.poll(async () => (await phone.inspect()).openedLinks).toHaveLength(1);

    await finishOnboarding(phone, "Skip for now");
    await expect(await phone.widget("small")).toHaveAccessibleName(/99 days/);
    expect(await phone.inspect()).toMatchObject({ notifications: "unasked" });
  });
});

test.describe("Home", () => {
  test("counts in years, months and days, and so does the widget", async ({ world }) => {
    const phone = await world.phone({ now: "2026-06-15 12:00" });
    await enterStartDate(phone, "2025-04-12");
    await expect(count(phone)).toHaveText("429 days");
    await finishOnboarding(phone);
    await radio(phone, /^Y\/M\/D/).click();
    await expect(count(phone)).toHaveText("1y 2m 3d");
    await expect(count(phone)).toHaveAccessibleName("1 year, 2 months, 3 days");
    await expect(await phone.widget("medium")).toHaveAccessibleName(/1 year.*2 months.*3 days/);
  });

  test("rolls over at local midnight, and on coming back", async ({ world }) => {
    const phone = await world.phone({
      now: "2026-04-10 23:50",
      timeZone: "America/Santiago",
      counter: { startDate: "2026-01-01" },
    });
    await expect(count(phone)).toHaveText("99 days");
    await world.setClock("2026-04-11 00:01");
    await expect(count(phone)).toHaveText("100 days");
    await phone.show("home");
    await world.setClock("2026-05-21 08:00");
    await phone.open();
    await expect(count(phone)).toHaveText("140 days");
  });

  test("fits 58 years on one line of a small phone", async ({ world }) => {
    const phone = await world.phone({
      now: "2027-01-07 12:00",
      counter: { startDate: "1968-06-15" },
      viewport: { width: 320, height: 568 },
    });
    const lines = () =>
      count(phone).evaluate((text) => Math.round(text.scrollHeight / text.clientHeight));
    await expect(count(phone)).toHaveText("21,390 days");
    expect(await lines()).toBe(1);
    await radio(phone, /^Y\/M\/D/).click();
    await expect(count(phone)).toHaveText("58y 6m 23d");
    expect(await lines()).toBe(1);
  });

  test("changes the date and label, and asks before losing an edit", async ({ world }) => {
    const phone = await world.phone({ now: "2026-06-15 12:00", counter: { days: 99 } });
    const { page } = phone;
    await button(phone, "Edit your counter").click();
    await page.getByLabel("Start date").fill("2026-06-16");
    await radio(phone, "Your own").click();
    await page.getByLabel("Your words").fill("x".repeat(25));
    await button(phone, "Save").click();
    await expect(page.getByRole("alert")).toHaveText([/in the future/, /24 characters/]);
    await phone.expectAccessible();

    await page.getByLabel("Start date").fill("2026-06-14");
    await page.getByLabel("Your words").fill("  Engaged 👩‍❤️‍👨 ");
    await page.keyboard.press("Escape");
    await button(phone, "Keep editing").click();
    await button(phone, "Save").click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(count(phone)).toHaveText("1 day");

    await button(phone, "Edit your counter").click();
    await expect(page.getByLabel("Your words")).toHaveValue("Engaged 👩‍❤️‍👨");
    await expect(page.getByText("9/24")).toBeVisible();
  });

  test("a swipe down closes a sheet", async ({ world }) => {
    const phone = await world.phone({ counter: { days: 99 } });
    const { page } = phone;
    await button(phone, "Edit your counter").click();
    await page.getByRole("heading", { name: "Your counter" }).hover();
    await page.mouse.down();
    await page.mouse.move(150, 800, { steps: 12 });
    await page.mouse.up();
    await expect(page.getByRole("dialog")).toBeHidden();
  });
});

test("every widget is right 400 days after the app was last open", async ({ world }) => {
  const phone = await world.phone({
    now: "2026-04-10 23:50",
    counter: { startDate: "2026-01-01", photos: 1 },
  });
  await expect(await phone.widget("small")).toHaveAccessibleName(/\b99 days/);
  await phone.close();

  await world.setClock("2026-04-11 00:01");
  await expect(await phone.widget("small")).toHaveAccessibleName(/\b100 days/);
  await world.moveClock({ days: 399 });
  for (const size of ["small", "medium", "large", "standBy", "circular", "rectangular", "inline"]) {
    await expect(await phone.widget(size)).toHaveAccessibleName(/\b499 days/);
    await expect(await phone.widget(size)).toContainText("499");
  }
  expect(await phone.inspect()).toMatchObject({ appOpen: false });
});

test("every screen passes axe on a small phone", async ({ world }) => {
  test.slow();
  const phone = await world.phone({
    counter: { days: 400, photos: 1 },
    viewport: { width: 320, height: 568 },
    reducedMotion: "reduce",
  });
  const tabs = ["/", "/dates", "/notes", "/studio", "/settings"];
  const pages = ["/add-widget", "/photos", "/share", "/join", "/paywall", "/support"];
  for (const route of [...tabs, ...pages, "/card?key=d100", "/our-year?year=1"]) {
    await test.step(route, async () => {
      await phone.open(route);
      await expect(phone.page).toHaveURL(route);
      await expect(phone.page.getByRole("heading").first()).toBeVisible();
      await phone.expectAccessible();
    });
  }
});

test("a label of the couple's own shows as typed", async ({ world }) => {
  const { page } = await world.phone({ counter: { label: "In-Soo & Mia" } });
  await expect(page.getByText("In-Soo & Mia").first()).toHaveText("In-Soo & Mia", {
    useInnerText: true,
  });
});
