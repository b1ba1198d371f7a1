import sharp from "sharp";

import { expect, test } from "./support";
import type { Phone } from "./support/phone";

/** Twice the pause before a rating prompt. */
const RATING_WAIT_MS = 3000;

async function saveCard(phone: Phone) {
  const before = (await phone.images("saved")).length;
  await phone.page.getByRole("button", { name: "Save to Photos" }).click();
  await expect.poll(async () => (await phone.images("saved")).length).toBe(before + 1);
  const image = sharp((await phone.images("saved")).at(-1));
  expect(await image.metadata()).toMatchObject({ width: 1080, height: 1920 });
  return image;
}

async function colorAt(image: ReturnType<typeof sharp>, left: number, top: number) {
  const pixel = image.clone().extract({ left, top, width: 1, height: 1 });
  return (await pixel.removeAlpha().raw().toBuffer()).toString("hex");
}

test("on a milestone day a 9:16 card is saved, and no rating is asked for", async ({ world }) => {
  const phone = await world.phone({ counter: { days: 95, photos: 1 } });
  const { page } = phone;
  // Nobody is asked for a rating in their first days.
  await world.moveClock({ days: 4 });
  await expect(page.getByText("Next: 100 days, in 1 day")).toBeVisible();
  await world.moveClock({ days: 1 });
  await expect(page.getByRole("heading", { name: "100 days together" })).toBeVisible();
  await phone.expectAccessible();

  await page.getByRole("button", { name: "Open your card" }).click();
  await saveCard(phone);
  await page.waitForTimeout(RATING_WAIT_MS);
  expect((await phone.inspect()).ratingRequests).toEqual([]);
  await phone.expectAccessible();

  await test.step("the same good moment on an ordinary day does ask", async () => {
    await world.moveClock({ days: 1 });
    await saveCard(phone);
    await expect.poll(async () => (await phone.inspect()).ratingRequests).toHaveLength(1);
  });
});

test("a Plus style is bought, saved, and found again under Past", async ({ world }) => {
  const phone = await world.phone({
    counter: { days: 400 },
    route: "/dates",
    deviceScaleFactor: 3,
  });
  const { page } = phone;
  const firstYear = page.getByRole("button", { name: /^1 year, .* 35 days ago/ });
  await firstYear.click();
  await page.getByRole("radio", { name: "Poster, needs Plus" }).click();
  await page.getByRole("button", { name: "Start free trial" }).click();
  await expect(page.getByRole("radio", { name: "Poster", exact: true })).toBeChecked();
  await page.getByRole("radio", { name: "Jade" }).click();
  expect(await colorAt(await saveCard(phone), 1079, 960)).toBe("12805f");
  await expect(page.getByText("Saved to Photos")).toBeVisible();

  await phone.restart("/dates");
  await firstYear.click();
  await expect(page.getByRole("radio", { name: "Poster" })).toBeChecked();
  await expect(page.getByRole("radio", { name: "Jade" })).toBeChecked();
});

test("with photo access denied, the card can still be shared", async ({ world }) => {
  const phone = await world.phone({ counter: {}, photoAccess: "denied", route: "/card?key=d100" });
  const { page } = phone;
  await page.getByRole("button", { name: "Save to Photos" }).click();
  await expect(page.getByText("Photo access is off")).toBeVisible();
  await phone.expectAccessible();

  await page.getByRole("button", { name: "Share", exact: true }).click();
  await expect.poll(async () => (await phone.images("shared")).length).toBe(1);
  expect(await phone.images("saved")).toEqual([]);
});

test("a link to a deleted date's card leads to Dates", async ({ world }) => {
  const { page } = await world.phone({ counter: {}, route: "/card?key=gone" });
  await page.getByRole("button", { name: "See your dates" }).click();
  await expect(page.getByRole("heading", { name: "Coming up" })).toBeVisible();
});

test("Our Year is offered to a 29 February couple on 28 February", async ({ world }) => {
  const counter = { startDate: "2024-02-29", photos: 2 };
  const phone = await world.phone({ now: "2025-02-27 12:00", counter });
  const { page } = phone;
  await world.moveClock({ days: 1 });
  await page.getByRole("button", { name: "Open Our Year" }).click();
  const card = page.getByRole("img", { name: /^Year 1: 365 days together/ });
  await expect(card).toBeVisible();
  await expect(card).not.toContainText("8,760");
  await expect(page.getByRole("radio", { name: "Cover, needs Plus" })).toBeVisible();
  await phone.expectAccessible();

  await phone.grantPlus("lifetime");
  for (const look of ["Cover", "Mosaic", "Receipt"]) {
    await page.getByRole("radio", { name: look, exact: true }).click();
    await expect(card).toContainText("8,760");
    await expect(card).toContainText(/photos added/i);
    await expect(card).not.toContainText(/notes sent/i);
    await expect(card).toHaveAccessibleName(/365 days, 8,760 hours, 2 photos added$/);
  }
  await saveCard(phone);

  await page.getByRole("button", { name: "Show the year after" }).click();
  await expect(page.getByRole("img", { name: /^Year 2, so far/ })).toBeVisible();
});

test("Our Year, left open overnight, counts the new day", async ({ world }) => {
  const { page } = await world.phone({ counter: { days: 99 }, route: "/our-year" });
  await expect(page.getByRole("img", { name: /^Year 1, so far: 99 days/ })).toBeVisible();
  await world.moveClock({ days: 1 });
  await expect(page.getByRole("img", { name: /^Year 1, so far: 100 days/ })).toBeVisible();
});
