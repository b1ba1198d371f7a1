import { expect, test } from "./support";
import { pairedPhones } from "./support/pair";

const counter = { days: 99, photos: 1 };
const button = ({ page }, name) => page.getByRole("button", { name });
const radio = ({ page }, name) => page.getByRole("radio", { name, exact: true });
const text = ({ page }, words) => page.getByText(words).filter({ visible: true });

for (const [plan, action, status] of [
  [/^Monthly, \$2\.99 a month/, "Subscribe", "Monthly plan, renews on July 15, 2026"],
  [/^Yearly, \$17\.99 a year, 7-day/, "Start free trial", "Yearly plan, renews on June 22, 2026"],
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
  await expect(phone.page).toHaveURL("/paywall");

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
