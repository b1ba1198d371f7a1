import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "./support";

test("the two-phone page first opens on a paired couple, and says what to try", async ({
  world,
}) => {
  const page = await world.twoPhonePage();
  const [first, second] = ["A", "B"].map((letter) =>
    page.getByTitle(`Phone ${letter}`).contentFrame(),
  );
  const controls = page.getByRole("complementary", { name: "Controls for phone A" });
  await expect(page.getByRole("status")).toHaveText(/Write a note on phone A/, { timeout: 90_000 });

  await first.getByLabel("Write a note").fill("Hello from A");
  await first.getByRole("button", { name: "Send", exact: true }).press("Enter");
  await expect(second.getByTestId("widget-notes-small")).toHaveAccessibleName(/Hello from A/);
  await expect(second.getByTestId("widget-counter-small")).toHaveAccessibleName(/84\d days/);

  await expect(controls.getByLabel("Disk is full")).toBeHidden();
  await controls.getByText("Conditions").click();
  await controls.getByLabel("Cloud").selectOption("slow");
  const axe = new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa"])
    .exclude("iframe")
    .setLegacyMode();
  expect((await axe.analyze()).violations).toEqual([]);

  await controls.getByRole("button", { name: "Replace this phone" }).click();
  await expect(first.getByText("Your counter is in iCloud")).toBeVisible({ timeout: 60_000 });
  await expect(controls.getByLabel("Cloud")).toHaveValue("slow");

  await page.getByRole("button", { name: "Start over" }).click();
  await expect(page.getByRole("status")).toHaveText(/Pick a start date/);
  await page.reload();
  await expect(page.getByRole("status")).toHaveText(/Pick a start date/);
  for (const phone of [first, second]) await expect(phone.getByLabel("Start date")).toBeVisible();
});
