import { expect, test } from "./support";
import { pairedPhones } from "./support/pair";

const lockScreen = ({ page }) => page.getByRole("dialog", { name: "SinceWe is locked" });
const lockSwitch = ({ page }) => page.getByRole("switch", { name: "Lock the app" });

async function turnLockOn(phone) {
  await phone.open("/settings");
  await lockSwitch(phone).click();
  await expect(lockSwitch(phone)).toBeChecked();
}

async function comeBackAs(phone, screenLock) {
  await phone.set({ screenLock });
  await phone.show("home");
  await phone.open();
}

async function unlock(phone) {
  await phone.set({ screenLock: "unlocks" });
  await phone.page.getByRole("button", { name: "Unlock" }).last().click();
  await expect(lockScreen(phone)).toHaveCount(0);
}

/** Nothing else can be heard, and the screen looks the same without what lies under the lock. */
async function expectOnlyTheLock(phone) {
  const { page } = phone;
  await expect(page.getByRole("button", { name: "Unlock" }).last()).toBeEnabled();
  expect(await page.locator("body").ariaSnapshot()).not.toMatch(/\d{2}|Together|Settings|secret/);
  const picture = async (style) => (await page.screenshot({ style })).toString("base64");
  const bare =
    "#root [aria-hidden]:has([role=button]), [role=dialog] [aria-hidden]:has([role=button]) { display: none }";
  await expect.poll(async () => (await picture("")) === (await picture(bare))).toBe(true);
  await phone.expectAccessible();
}

test("a locked app shows nothing until its owner unlocks it, and the partner's stays open", async ({
  world,
}) => {
  const { alex, sam } = await pairedPhones(world);
  await turnLockOn(alex);
  await expect.poll(async () => (await alex.inspect()).hiddenFromAppSwitcher).toBe(true);

  await alex.set({ screenLock: "refuses" });
  await alex.restart();
  await expectOnlyTheLock(alex);
  await alex.open("/settings");
  await expectOnlyTheLock(alex);
  await unlock(alex);

  await comeBackAs(alex, "unlocks");
  await expect(lockSwitch(alex)).toBeChecked();

  await sam.open("/settings");
  await comeBackAs(sam, "refuses");
  await expect(lockSwitch(sam)).not.toBeChecked();
});

test("the lock covers an open sheet, and typed text survives it", async ({ world }) => {
  const phone = await world.phone({ counter: { photos: 1 } });
  const { page } = phone;
  await turnLockOn(phone);
  await page.getByRole("button", { name: /^Together\. Since/ }).click();
  await page.getByLabel("Start date").fill("2020-02-29");
  await comeBackAs(phone, "refuses");
  await expectOnlyTheLock(phone);
  await unlock(phone);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: /Since February 29, 2020/ })).toBeVisible();

  await phone.open("/support");
  await page.getByLabel("Your message").fill("A secret");
  await comeBackAs(phone, "refuses");
  await expectOnlyTheLock(phone);
  await unlock(phone);
  await expect(page.getByLabel("Your message")).toHaveValue("A secret");
});

test("a phone that loses its passcode opens, and can't be locked again without one", async ({
  world,
}) => {
  const phone = await world.phone({ counter: {} });
  await turnLockOn(phone);
  await comeBackAs(phone, "none");
  await expect(phone.page.getByText("the app lock is off")).toBeVisible();
  await lockSwitch(phone).click();
  await expect(phone.page.getByText("Set a passcode")).toBeVisible();
  await expect(lockSwitch(phone)).not.toBeChecked();
});
