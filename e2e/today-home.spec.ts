import type { Locator } from "@playwright/test";

import { button, expect, test } from "./support";
import { writeNote } from "./support/notes";
import { pairedPhones } from "./support/pair";
import type { Phone } from "./support/phone";

const GOLD = "rgb(255, 209, 102)";
const VISIT = { title: "See you at arrivals", date: "2026-06-27", kind: "countdown" } as const;

const tab = ({ page }: Phone, name: string) => page.getByRole("tab", { name, exact: true });
const count = ({ page }: Phone) => page.getByTestId("count");

async function bottomOf(locator: Locator) {
  const { y, height } = (await locator.boundingBox())!;
  return y + height;
}

/** The tab bar lies over the page, so being in the viewport isn't enough. */
async function expectInView({ page }: Phone, ...locators: Locator[]) {
  const tabs = (await page.getByRole("tablist").boundingBox())!;
  for (const locator of locators) {
    await expect(locator).toBeInViewport();
    await expect.poll(() => bottomOf(locator)).toBeLessThanOrEqual(tabs.y);
  }
}

test("Next is the soonest occasion, and moves on when it has gone", async ({ world }) => {
  const phone = await world.phone({ counter: { days: 430, dates: [VISIT] }, plus: "lifetime" });
  await expectInView(phone, count(phone), button(phone, /^Next: See you at arrivals, in 12 days/));
  await phone.expectAccessible();

  await world.moveClock({ days: 12 });
  await expect(phone.page.getByRole("heading", { name: VISIT.title })).toBeVisible();
  await expectInView(phone, button(phone, /^Next: 500 days, in 58 days/));
  await world.moveClock({ days: 1 });
  await expect(button(phone, "Open your card")).toBeHidden();
  await expectInView(phone, button(phone, /^Next: 500 days, in 57 days/));
});

test("day 100 is celebrated, with its card one tap away", async ({ world }) => {
  const phone = await world.phone({ counter: { days: 99, photos: 1 } });
  const { page } = phone;
  await expectInView(phone, page.getByText("Next: 100 days, in 1 day"));
  await world.moveClock({ days: 1 });

  const card = button(phone, "Open your card");
  await expectInView(phone, count(phone), card, button(phone, /^Next: 4 months, in 22 days/));
  await expect(page.getByTestId("confetti")).toBeAttached();
  await phone.expectAccessible();
  await page.setViewportSize({ width: 320, height: 568 });
  await expectInView(phone, count(phone), card);
  await card.click();
  await expect(page.getByRole("img", { name: /^You and me: 100 days together/ })).toBeVisible();
});

test("confetti falls, but not under Reduce Motion", async ({ world }) => {
  const { page } = await world.phone({ counter: { days: 99 } });
  async function placesOfAPiece(daysOn: number) {
    const watching = page.evaluate(async () => {
      const places: number[] = [];
      while (places.length < 20) {
        await new Promise(requestAnimationFrame);
        const piece = document.querySelector<HTMLElement>("[data-testid=confetti] > *");
        if (piece) places.push(new DOMMatrix(piece.style.transform).f);
      }
      return new Set(places).size;
    });
    await world.moveClock({ days: daysOn });
    return watching;
  }

  expect(await placesOfAPiece(1)).toBeGreaterThan(1);
  await world.moveClock({ days: 1 });
  await expect(page.getByTestId("confetti")).not.toBeAttached();
  await page.emulateMedia({ reducedMotion: "reduce" });
  expect(await placesOfAPiece(21)).toBe(1);
});

test("big milestones stand out in Dates, and Keep it quiet calms both screens", async ({
  world,
}) => {
  const phone = await world.phone({ counter: { days: 100 }, route: "/dates" });
  const { page } = phone;
  const title = (text: string) => button(phone, new RegExp(`^${text}, `)).getByText(text);
  await expect(title("100 days")).toHaveCSS("color", GOLD);
  await expect(title("4 months")).not.toHaveCSS("color", GOLD);
  await phone.expectAccessible();

  await tab(phone, "Settings").click();
  await page.getByRole("switch", { name: "Keep it quiet" }).click();
  await tab(phone, "Dates").click();
  await expect(title("100 days")).not.toHaveCSS("color", GOLD);
  await tab(phone, "Home").click();
  await expect(page.getByText("Next: 100 days, today")).toBeVisible();
  await expect(page.getByTestId("confetti")).not.toBeAttached();
});

test("a new note is in view on Home and marks its tab until it is read", async ({ world }) => {
  const counter = { startDate: "2025-06-15", photos: 1, dates: [VISIT] };
  const { alex, sam } = await pairedPhones(world, { counter, route: "/notes" });
  const text = "One whole year of you. ".repeat(6).trim();
  await writeNote(alex, text);

  const note = button(sam, `New note from Alex: ${text}`);
  const next = button(sam, /^Next: See you at arrivals/);
  await expectInView(sam, count(sam), button(sam, "Open your card"), note, next);
  await expect(tab(sam, "Notes, new note")).toBeVisible();
  await sam.expectAccessible();

  await sam.restart();
  await note.click();
  await expect(sam.page.getByLabel("Write a note")).toBeVisible();
  await tab(sam, "Home").click();
  await expect(button(sam, `Latest note from Alex: ${text}`)).toBeVisible();
  await sam.restart();
  await expect(button(sam, `Latest note from Alex: ${text}`)).toBeVisible();
  await expect(tab(sam, "Notes")).toBeVisible();
  await expect(note).toBeHidden();
});

test("on another tab, a new note is mentioned without its words", async ({ world }) => {
  const { alex, sam } = await pairedPhones(world, { route: "/notes" }, { route: "/dates" });
  await writeNote(alex, "Lunch?");
  await expect(sam.page.getByRole("alert")).toHaveText("New note from Alex");
  await expect(tab(sam, "Notes, new note")).toBeVisible();
  await sam.expectAccessible();
});

test("the tug is named, and its card leaves the count clear", async ({ world }) => {
  const { alex, sam } = await pairedPhones(world, { counter: { days: 100, photos: 1 } });
  await sam.page.setViewportSize({ width: 320, height: 568 });
  await alex.page.getByText("Tug the thread").click();

  const card = sam.page.getByRole("status").filter({ hasText: "Alex is thinking of you" });
  expect(await bottomOf(card)).toBeLessThan((await count(sam).boundingBox())!.y);
  await alex.expectAccessible();
});
