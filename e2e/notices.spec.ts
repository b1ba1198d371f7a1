import { button, expect, test } from "./support";

const DISK_FULL = "Your phone may be full";

/** Playwright taps only what nothing covers. */
const expectInReach = (locator) => locator.click({ trial: true, timeout: 3000 });

test("a save that fails in a sheet says so above it, and still once the sheet has gone", async ({
  world,
}) => {
  const viewport = { width: 320, height: 568 };
  const phone = await world.phone({ counter: {}, route: "/dates", viewport });
  const { page } = phone;
  await button(phone, "Add").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Lisbon");
  await phone.set({ diskFull: true });
  await button(phone, "Save date").click();

  await expect(page.getByText(DISK_FULL)).toHaveCount(1);
  await expectInReach(page.getByText(DISK_FULL));
  await expectInReach(button(phone, "Close"));

  await button(phone, "Save date").click();
  await button(phone, "Close").click();
  await button(phone, "Discard").click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expectInReach(page.getByText(DISK_FULL));
});

test("a message that goes on the second try takes the first one's error with it", async ({
  world,
}) => {
  const phone = await world.phone({ counter: {}, route: "/support" });
  const { page } = phone;
  await page.getByLabel("Your message").fill("Hello");
  await phone.set({ online: false });
  await button(phone, "Send message").click();
  await expect(page.getByRole("alert")).toBeVisible();

  await phone.set({ online: true });
  await button(phone, "Send message").click();
  await expect(page.getByText("Your message is sent")).toBeVisible();
  expect(await page.getByRole("alert").count()).toBe(0);
});

test("a tapped reminder opens above a sheet, which comes back with what was typed", async ({
  world,
}) => {
  const phone = await world.phone({ counter: {}, notifications: "granted", route: "/settings" });
  const startDate = phone.page.getByLabel("Start date");
  await button(phone, /^Together\. Since/).click();
  await startDate.fill("2020-02-29");
  await expect.poll(async () => (await phone.inspect()).scheduled).not.toEqual([]);
  await phone.show("lock");
  await world.moveClock({ days: 1 });
  await phone.tapAlert();

  await expect(phone.page).toHaveURL(/card/);
  await expect(phone.page.getByRole("dialog")).toBeHidden();
  await button(phone, "Back").click();
  await expect(startDate).toHaveValue("2020-02-29");
});

test("the camera's banner goes once access is allowed", async ({ world }) => {
  const phone = await world.phone({ route: "/join", cameraAccess: "denied" });
  await button(phone, "Scan QR code").click();
  await button(phone, "Open settings").click();
  await phone.show("home");
  await phone.set({ cameraAccess: "granted" });
  await phone.open();
  await expect(button(phone, "Scan QR code")).toBeVisible();
  await expect(button(phone, "Open settings")).toBeHidden();
});
