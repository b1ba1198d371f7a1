import { expect, test } from "./support";
import { pairedPhones } from "./support/pair";

test("a partner's time shows only by their choice, and explains why the counts differ", async ({
  world,
}) => {
  const { alex, sam } = await pairedPhones(
    world,
    { timeZone: "Europe/Berlin", now: "2026-06-15 14:00", counter: { days: 50, photos: 1 } },
    { timeZone: "Asia/Tokyo", route: "/share" },
  );
  const shareTime = ({ page }) => page.getByRole("switch", { name: "Share your local time" });
  const onThisTab = alex.page.locator(":not([aria-hidden=true] *)");
  const samsTime = alex.page.getByText(/M for Sam/).and(onThisTab);
  expect(JSON.stringify(await alex.storeState())).not.toContain("Tokyo");

  await shareTime(sam).click();
  await expect(samsTime).toHaveText(/^9:0\d\sPM/);
  await expect(alex.page.getByText("their count")).toBeHidden();

  await world.moveClock({ hours: 4 });
  await expect(samsTime).toHaveText(/^1:0\d\sAM/);
  await expect(
    alex.page.getByText("It's already Tuesday there, so their count is 1 day ahead."),
  ).toBeVisible();
  await expect(alex.page.getByTestId("count")).toHaveText("50 days");
  await alex.expectAccessible();

  await alex.open("/share");
  await shareTime(alex).click();
  for (const { page } of [alex, sam]) await page.getByRole("button", { name: "Back" }).click();
  await expect(sam.page.getByTestId("count")).toHaveText("51 days");
  await expect(
    sam.page.getByText("It's still Monday there, so their count is 1 day behind."),
  ).toBeVisible();

  await alex.page.getByRole("tab", { name: "Notes" }).click();
  await expect(alex.page.getByRole("heading", { name: "50 days" })).toBeHidden();
  await expect(samsTime).toHaveText(/^1:0\d\sAM/);
  await alex.expectAccessible();

  await sam.open("/share");
  await shareTime(sam).click();
  await expect(samsTime).toBeHidden();
});

test("their time follows them as they travel, and goes when the clocks agree", async ({
  world,
}) => {
  const { alex, sam } = await pairedPhones(
    world,
    { timeZone: "Europe/Berlin", now: "2026-06-15 14:00" },
    { timeZone: "America/New_York", route: "/share" },
  );
  await sam.page.getByRole("switch", { name: "Share your local time" }).click();
  await expect(alex.page.getByText(/^8:0\d\sAM for Sam/)).toBeVisible();
  await sam.set({ timeZone: "Europe/London" });
  await expect(alex.page.getByText(/^1:0\d\sPM for Sam/)).toBeVisible();
  await sam.set({ timeZone: "Europe/Paris" });
  await expect(alex.page.getByText(/M for Sam/)).toBeHidden();
});
