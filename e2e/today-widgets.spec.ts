import { PALETTE } from "@/domain/widget/palette";

import { button, expect, test } from "./support";
import { phonesOnNotes, writeNote } from "./support/notes";

const DATES = [
  { title: "Lisbon", date: "2026-06-27", kind: "countdown" },
  { title: "Our wedding", date: "2026-08-01", kind: "countdown" },
];
const COUPLE = { days: 430, photos: 1, dates: DATES };

const countdownChip = ({ page }, name) =>
  page
    .getByRole("radiogroup", { name: "What the Countdown counts to" })
    .getByRole("radio", { name, exact: true });

test("a Countdown stands beside the Counter, and moves on with the app closed", async ({
  world,
}) => {
  const phone = await world.phone({ counter: COUPLE, plus: "lifetime" });
  for (const size of ["circular", "rectangular", "inline", "small", "medium"]) {
    await expect(await phone.widget(size, "countdown")).toHaveAccessibleName(
      "Countdown: Lisbon, in 12 days.",
    );
    await expect(await phone.widget(size)).toHaveAccessibleName(/^430 days together/);
  }
  await phone.expectAccessible();

  await phone.close();
  const countdown = await phone.widget("small", "countdown");
  await expect(countdown).toHaveText("12days to go · Lisbon");
  await world.moveClock({ days: 12 });
  await expect(countdown).toHaveText("TodayLisbon");
  await world.moveClock({ days: 1 });
  await expect(countdown).toHaveAccessibleName("Countdown: Our wedding, in 34 days.");
  await countdown.click();
  await expect(phone.page).toHaveURL("/dates");
});

test("Studio chooses the Countdown's date, and it wears the couple's style", async ({ world }) => {
  const phone = await world.phone({ counter: COUPLE, plus: "lifetime", route: "/studio" });
  await phone.page.getByRole("radio", { name: "Stamp" }).click();
  await countdownChip(phone, "Our wedding").click();
  await expect(phone.page.getByRole("img", { name: /^Countdown: Our wedding/ })).toBeVisible();
  await phone.expectAccessible();
  await button(phone, "Save").click();

  await expect(await phone.widget("medium", "countdown")).toHaveText(/^BY AIR MAIL47.*Our wedding/);
  await expect(await phone.widget("medium")).toHaveText(/^BY AIR MAIL430days together/);
});

test("without Plus the Countdown counts to a built-in milestone", async ({ world }) => {
  const phone = await world.phone({ counter: COUPLE, route: "/add-widget" });
  const spoken = "Countdown: 2 years, in 300 days.";
  await expect(phone.page.getByRole("img", { name: spoken })).toBeVisible();
  await expect(await phone.widget("small", "countdown")).toHaveAccessibleName(spoken);

  await phone.open("/studio");
  await countdownChip(phone, "Lisbon, needs Plus").click();
  await expect(phone.page).toHaveURL(/paywall\?feature=dateOnWidget/);
});

test("Next up shows the soonest occasion, an own date included", async ({ world }) => {
  const counter = { ...COUPLE, widget: { style: "nextUp" } };
  const phone = await world.phone({ counter, plus: "lifetime" });
  await expect(await phone.widget("small")).toHaveText(
    "12days to goNEXT UPLisbon430 days together",
  );
});

test("a widget marks day 100 with the app closed, unless it is kept quiet", async ({ world }) => {
  const phone = await world.phone({ couple: "day99" });
  const widget = await phone.widget("small");
  await expect(widget).toHaveText("99days together");
  const bunting = widget.locator(`path[fill="${PALETTE.gold}"]`);
  await expect(bunting).toBeHidden();
  await phone.close();
  await world.moveClock({ days: 1 });
  await expect(widget).toHaveText("100days togetherHappy 100 days!");
  await expect(bunting).toBeVisible();
  await phone.expectAccessible();

  await phone.open("/settings");
  await phone.page.getByRole("switch", { name: "Keep it quiet" }).click();
  await expect(await phone.widget("small")).toHaveText("100days together");
  await expect(bunting).toBeHidden();
});

test("a note ages with the app closed, and the Lock Screen can hide its words", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world);
  await writeNote(alex, "Miss you");
  await expect(await sam.widget("small", "notes")).toHaveText("Miss youAlexToday");
  await sam.close();
  await world.moveClock({ days: 1 });
  await expect(await sam.widget("small", "notes")).toHaveText("Miss youAlexYesterday");
  await world.moveClock({ days: 2 });
  await expect(await sam.widget("rectangular", "notes")).toHaveText("Alex3 days agoMiss you");
  await sam.expectAccessible();

  await sam.open("/settings");
  await sam.page.getByRole("switch", { name: "Hide note text" }).click();
  const locked = await sam.widget("rectangular", "notes");
  await expect(locked).toHaveText("Alex3 days agoLeft you a note");
  await expect(locked).toHaveAccessibleName("Alex left you a note (3 days ago)");
});

test("long words, as a browser draws them, stay legible and inside their frames", async ({
  world,
}) => {
  const widget = { style: "polaroid", caption: "ЛЮБЛЮ ЖДУ ЦЕЛУЮ МОЮ МАШУ ЛЮБЛЮ" };
  const dates = [{ ...DATES[0], title: "Our honeymoon in New Zealand" }];
  const counter = { ...COUPLE, label: "Anh yêu em nhiều", widget, dates };
  const phone = await world.phone({ counter, plus: "lifetime" });
  await expect(await phone.widget("small", "countdown")).toContainText("Our honeymoon");
  await expect(await phone.widget("large")).toContainText(widget.caption);

  const lines = phone.page.getByTestId(/^widget-/).getByText(/\S/);
  const drawn = await lines.evaluateAll((all) =>
    all.map((line) => {
      const letters = document.createRange();
      letters.selectNodeContents(line);
      const spare =
        line.parentElement.getBoundingClientRect().width - letters.getBoundingClientRect().width;
      return { text: line.textContent, size: parseFloat(getComputedStyle(line).fontSize), spare };
    }),
  );
  expect(drawn.length).toBeGreaterThan(15);
  expect(drawn.filter(({ size, spare }) => size < 9 || spare < 0)).toEqual([]);
});
