import sharp from "sharp";

import { button, expect, photo, test } from "./support";

const heading = ({ page }, name) => page.getByRole("heading", { name });
const homeTab = ({ page }) => page.getByRole("tab", { name: "Home", selected: true });
const NOTIFICATIONS_STEP = /Never miss a day\s+that matters/;

async function expectPage(phone, title) {
  await expect(heading(phone, title)).toBeVisible();
  await phone.expectAccessible();
}

async function phoneOnSecondStep(world) {
  const phone = await world.phone();
  await phone.page.getByLabel("Start date").fill("2026-03-08");
  await button(phone, "Continue").click();
  await expect(heading(phone, "Make it yours")).toBeVisible();
  return phone;
}

test("onboarding ends with adding a widget and inviting the partner", async ({ world }) => {
  const phone = await phoneOnSecondStep(world);
  await button(phone, "Continue").click();
  await expectPage(phone, NOTIFICATIONS_STEP);
  await button(phone, "Turn on notifications").click();
  await expectPage(phone, "Add your widget");

  // The system may end the app while its user is placing the widget.
  await expect(await phone.widget("small")).toHaveAccessibleName(/99 days/);
  await phone.restart();
  await expect(phone.page.getByText("4 of 5")).toBeVisible();
  await button(phone, "I've added it").click();

  await expectPage(phone, /One count,\s+two phones/);
  await button(phone, "Invite your partner").click();
  await expect(button(phone, "Create invite")).toBeVisible();
  await expect(phone.page.getByText("Your partner needs an iPhone too")).toBeInViewport();
  await button(phone, "Back").click();
  await expect(homeTab(phone)).toBeVisible();
});

test("each step can be skipped, and a double tap skips none", async ({ world }) => {
  const phone = await phoneOnSecondStep(world);
  async function doubleTap(name, leadsTo) {
    await button(phone, name).hover();
    const { x, y, width, height } = await button(phone, name).boundingBox();
    // In the page, so that a busy machine can't stretch the gap between the taps.
    await phone.page.evaluate(
      async (point) => {
        const first = document.elementFromPoint(...point);
        first.click();
        while (first.isConnected) await new Promise((resolve) => setTimeout(resolve));
        document
          .elementFromPoint(...point)
          .dispatchEvent(new MouseEvent("click", { bubbles: true }));
      },
      [x + width / 2, y + height / 2],
    );
    await leadsTo.hover();
  }

  await doubleTap("Continue", heading(phone, NOTIFICATIONS_STEP));
  await doubleTap("Skip for now", heading(phone, "Add your widget"));
  await doubleTap("Skip for now", heading(phone, /two phones/));
  await doubleTap("Skip for now", homeTab(phone));

  await phone.restart();
  await expect(homeTab(phone)).toBeVisible();
  expect(await phone.inspect()).toMatchObject({ notifications: "unasked", errors: [] });
});

test("a joiner gets the steps, and both phones celebrate and offer a first note", async ({
  world,
}) => {
  const alex = await world.phone({ counter: { photos: 1 }, route: "/share" });
  const sam = await world.phone({ route: `/join#${await alex.invite("Alex")}` });
  await sam.page.getByRole("textbox", { name: "Your name" }).fill("Sam");
  await button(sam, "Join Alex").click();

  await button(sam, "Turn on notifications").click();
  await button(sam, "I've added it").click();
  await expectPage(sam, "You and Alex are connected");
  expect((await sam.inspect()).notifications).toBe("granted");

  await expect(heading(alex, "You and Sam are connected")).toBeVisible();
  // Under the celebration, Alex has Share open and Sam has Home.
  for (const phone of [alex, sam]) {
    await button(phone, "Send a first note").click();
    await expect(phone.page.getByRole("textbox", { name: "Write a note" })).toBeVisible();
  }
});

test("the first note can be left for later", async ({ world }) => {
  const alex = await world.phone({ counter: {} });
  const sam = await world.phone();
  await sam.join(await alex.invite("Alex"), "Sam");
  await button(alex, "Write one later").click();
  await expect(homeTab(alex)).toBeVisible();
});

test("a new photo shows its widget crop, ready to adjust", async ({ world }) => {
  const top = await photo("lime", 800, 400);
  const buffer = await sharp(top.buffer).extend({ bottom: 1200, background: "blue" }).toBuffer();
  const phone = await world.phone({ counter: {}, route: "/photos" });
  const greenIn = async (view) => (await sharp(await view.screenshot()).stats()).channels[1].mean;
  await phone.pick(button(phone, "Add a photo"), { ...top, buffer });

  const crops = phone.page.getByRole("img", { name: /^Its crop/ });
  await expectPage(phone, "On your widgets");
  expect(await greenIn(crops)).toBeLessThan(40);
  await phone.page.getByRole("img", { name: /^Focus point/ }).click({ position: { x: 60, y: 25 } });
  await expect.poll(() => greenIn(crops)).toBeGreaterThan(150);

  await button(phone, "Keep this crop").click();
  await expect(phone.page.getByRole("dialog")).toBeHidden();
  await expect.poll(async () => greenIn(await phone.widget("medium"))).toBeGreaterThan(120);
});
