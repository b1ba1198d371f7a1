import { expect, test } from "./support";

/** The buttons wait while the first visit pairs its sample couple. */
const AFTER_SAMPLE = { timeout: 90_000 };

const phonesOn = (page) =>
  ["A", "B"].map((letter) => page.getByTitle(`Phone ${letter}`).contentFrame());

test("the two-phone page pairs a sample couple, and counts on with an app closed", async ({
  world,
}) => {
  const page = await world.twoPhonePage();
  const [first, second] = phonesOn(page);
  const controls = page.getByRole("complementary", { name: "Controls for phone B" });
  const widget = second.getByTestId("widget-counter-small");

  await page.getByRole("button", { name: "Day 99" }).click(AFTER_SAMPLE);
  await page.getByRole("button", { name: "Pair the phones" }).click();
  await expect(page.getByRole("button", { name: "Pair the phones" })).toBeEnabled();
  await page.getByRole("region", { name: "Phone B" }).getByRole("button", { name: "Home" }).click();
  await expect(widget).toHaveAccessibleName(/99 days/);

  await controls.getByRole("button", { name: "Close app" }).click();
  await expect(controls.getByText("App closed")).toBeVisible();
  await page.getByRole("region", { name: "Phone A" }).getByRole("button", { name: "Lock" }).click();
  await page.getByRole("button", { name: "Skip to tomorrow" }).click();
  await expect(widget).toHaveAccessibleName(/100 days/);
  await expect(first.locator(".alert")).toContainText("100 days");

  await widget.click();
  await expect(controls.getByText("App on screen")).toBeVisible();
  await page.getByRole("button", { name: "Start over" }).click();
  for (const phone of [first, second]) await expect(phone.getByLabel("Start date")).toBeVisible();
});

test("a link shared from one phone opens on the other", async ({ world }) => {
  const page = await world.twoPhonePage();
  const [first, second] = phonesOn(page);
  await page.getByRole("button", { name: "First anniversary" }).click(AFTER_SAMPLE);
  await expect(page.getByRole("button", { name: "Start over" })).toBeEnabled();
  await first.locator("body").evaluate(async () => {
    await window.phone.invite("Alex");
    await window.phone.open("/share");
  });

  await first.getByRole("button", { name: "Share link" }).press("Enter");
  await page.getByRole("button", { name: "Open on B" }).click();
  await expect(second.getByText(/Alex/).first()).toBeVisible();
});
