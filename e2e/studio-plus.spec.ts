import { expect, test } from "./support";
import { pairedPhones } from "./support/pair";

const counter = { days: 99, photos: 1 };
const button = ({ page }, name) => page.getByRole("button", { name });
const radio = ({ page }, name) => page.getByRole("radio", { name, exact: true });
const text = ({ page }, words) => page.getByText(words).filter({ visible: true });

for (const [plan, action, status] of [
  [/^Monthly, \$2\.99 a month/, "Subscribe", "Monthly plan, renews on July 15, 2026"],
  [/^Yearly, \$17\.99 a year, 7-day/, "Start free trial", "You have Plus on a free trial"],
  [/^Lifetime, \$39\.99 once/, "Buy Plus", "Lifetime plan, nothing more to pay"],
] as const) {
  test(`"${action}" leads back to the locked style, unlocked`, async ({ world }) => {
    const phone = await world.phone({ counter, route: "/studio" });
    await radio(phone, "Stamp, needs Plus").click();
    const wanted = phone.page.getByTestId("wanted-option");
    await expect(wanted).toContainText("99");
    await expect(wanted.locator("image").first()).toHaveAttribute("href", /^blob:/);
    await expect(radio(phone, /^Yearly/)).toBeChecked();

    await radio(phone, plan).click();
    await button(phone, action).click();
    await expect(phone.page).toHaveURL("/studio");
    await expect(radio(phone, "Stamp")).toBeChecked();

    await phone.set({ online: false, storeAnswer: "refuse" });
    await phone.restart("/settings");
    await expect(text(phone, status)).toBeVisible();
  });
}

test("Restore finds a plan bought on another phone, or says why not", async ({ world }) => {
  const phone = await world.phone({ counter, route: "/settings" });
  const restore = () => button(phone, "Restore purchases").click();
  await restore();
  await expect(text(phone, "no Plus to restore")).toBeVisible();

  await phone.buyElsewhere("lifetime");
  await phone.set({ storeAnswer: "refuse" });
  await restore();
  await expect(text(phone, "didn't restore")).toBeVisible();

  await phone.set({ storeAnswer: "succeed" });
  await restore();
  await expect(text(phone, "You have Plus")).toBeVisible();
  await phone.expectAccessible();
});

test("nothing unlocks until the store says so", async ({ world }) => {
  const phone = await world.phone({ counter, storeAnswer: "refuse" });
  await phone.page.clock.install();
  await phone.restart("/paywall");
  await expect(text(phone, "The plans didn't load")).toBeVisible();
  await phone.set({ storeAnswer: "succeed" });
  await button(phone, "Try again").click();
  const buy = button(phone, "Start free trial");
  await expect(buy).toBeVisible();
  await phone.expectAccessible();
  const buyAndHear = (storeAnswer) => phone.set({ storeAnswer }).then(() => buy.click());

  await buyAndHear("cancel");
  await expect(buy).toBeEnabled();
  await expect(phone.page.getByRole("alert")).toHaveCount(0);

  await buyAndHear("refuse");
  await expect(text(phone, "didn't complete your purchase")).toBeVisible();

  await buyAndHear("hang");
  await expect(buy).toBeDisabled();
  await phone.page.clock.fastForward("01:30");
  await expect(text(phone, "The store hasn't answered")).toBeVisible();

  await buyAndHear("pend");
  await expect(text(phone, "Waiting for approval")).toBeVisible();
  await phone.restart("/settings");
  await expect(text(phone, "Waiting for approval")).toBeVisible();
  await phone.restart("/paywall");
  await expect(text(phone, "Waiting for approval")).toBeVisible();

  await phone.atStore("approvePending");
  await expect(phone.page).toHaveURL("/");
});

test("a cancelled plan lapses at its end, and all of it comes back with Plus", async ({
  world,
}) => {
  const phone = await world.phone({ counter, plus: "monthly", route: "/settings" });
  const appIcon = async () => (await phone.inspect()).appIcon;
  await radio(phone, "Jade").click();
  await radio(phone, "Midnight").click();
  await expect.poll(appIcon).toBe("Midnight");

  await world.moveClock({ days: 31 });
  await expect(text(phone, "renews on August 14, 2026")).toBeVisible();
  await phone.atStore("stopRenewing");
  await expect(text(phone, "ends on August 14, 2026")).toBeVisible();

  await world.moveClock({ days: 30 });
  await expect(radio(phone, "Red")).toBeChecked();
  await expect.poll(appIcon).toBeNull();

  await radio(phone, "Jade, needs Plus").click();
  await expect(radio(phone, /^Yearly/)).not.toContainText("trial");
  await button(phone, "Subscribe").click();
  await expect(radio(phone, "Jade")).toBeChecked();
  await expect.poll(appIcon).toBe("Midnight");
});

test("the paywall says when the partner's plan already covers both", async ({ world }) => {
  const { sam } = await pairedPhones(world, { counter, plus: "monthly" });
  await sam.open("/paywall");
  await expect(text(sam, "Plus is shared by your partner")).toBeVisible();
  await sam.expectAccessible();
});

test("a phone with no store says so, whatever the link holds", async ({ world }) => {
  const route = "/paywall?feature=constructor&style=a&style=b&font=toString&accent=none";
  const phone = await world.phone({ counter, platform: "android", route });
  await expect(text(phone, "Plus can't be bought on this phone")).toBeVisible();
  await expect(radio(phone, /^Yearly/)).toHaveCount(0);
  await button(phone, "Close").click();
  await expect(phone.page).toHaveURL("/");
});

test("on a small phone the chosen plan is in view, and an error leaves Close in reach", async ({
  world,
}) => {
  const viewport = { width: 320, height: 568 };
  const phone = await world.phone({ counter, viewport, route: "/paywall?feature=yearStats" });
  await expect(radio(phone, /^Yearly/)).toBeChecked();
  await expect.soft(radio(phone, /^Yearly/)).toBeInViewport({ ratio: 1 });

  const topOf = async (words) => (await text(phone, words).boundingBox()).y;
  expect.soft(await topOf("In every plan")).toBeLessThan(await topOf("Restore purchases"));

  await phone.set({ storeAnswer: "refuse" });
  await button(phone, "Start free trial").click();
  await text(phone, "didn't complete your purchase").hover();
  await button(phone, "Close").click({ timeout: 2000 });
});

test("subscribing again after cancelling closes the paywall", async ({ world }) => {
  const phone = await world.phone({ counter, plus: "yearly", route: "/settings" });
  await phone.atStore("stopRenewing");
  await button(phone, "ends on June 22, 2026").click();
  await button(phone, "Subscribe").click();
  await expect(phone.page).toHaveURL("/settings");
  await expect(text(phone, "Yearly plan, first payment on June 22, 2026")).toBeVisible();
});

test("a subscriber who buys Lifetime is reminded to cancel, until they do", async ({ world }) => {
  const phone = await world.phone({ counter, plus: "monthly", route: "/settings" });
  await button(phone, "You have Plus").click();
  await radio(phone, /^Lifetime/).click();
  await button(phone, "Buy Plus").click();
  await expect(phone.page).toHaveURL("/settings");

  await phone.restart("/settings");
  await expect(text(phone, "Your subscription still renews")).toBeVisible();
  await expect(text(phone, "nothing more to pay")).toBeHidden();
  await button(phone, "Manage subscription").click();
  await expect
    .poll(async () => (await phone.inspect()).openedLinks)
    .toEqual([expect.stringMatching(/subscriptions/)]);
  await phone.expectAccessible();

  await phone.atStore("stopRenewing");
  await expect(text(phone, "Lifetime plan, nothing more to pay")).toBeVisible();
  await expect(button(phone, "Manage subscription")).toBeHidden();
});

test("the paywall explains a partner's renewal that was never confirmed", async ({ world }) => {
  const { alex, sam } = await pairedPhones(world, { counter, plus: "monthly" });
  await alex.set({ online: false });
  await alex.close();
  await world.moveClock({ days: 34 });
  await sam.open("/paywall");
  await expect(text(sam, /due to renew on July 15, 2026\. Ask them to open SinceWe/)).toBeVisible();
});
