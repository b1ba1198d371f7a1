import sharp from "sharp";

import { expect, photo, test } from "./support";

const SURFACES = { small: "Small", medium: "Medium", large: "Large", standBy: "StandBy" };

const choose = ({ page }, name) => page.getByRole("radio", { name, exact: true }).click();
const preview = ({ page }) =>
  page.getByRole("group", { name: "Preview", exact: true }).getByRole("img");
const pictureIn = (widget) => widget.locator("image");

async function save(phone) {
  const button = phone.page.getByRole("button", { name: "Save" });
  await button.click();
  await expect(phone.page.getByRole("button", { name: "Discard changes" })).toBeHidden();
  await expect(button).toHaveAttribute("aria-busy", "false");
  await expect(phone.page.getByText("Your widget is saved.", { exact: true })).toBeVisible();
}

/** Coarse enough to hide the two views' different scales, and without the wallpaper at the corners. */
async function thumbnail(view) {
  const small = await sharp(await view.screenshot())
    .resize(24, 24, { fit: "fill" })
    .toBuffer();
  return sharp(small)
    .extract({ left: 2, top: 2, width: 20, height: 20 })
    .removeAlpha()
    .raw()
    .toBuffer();
}

const distance = (a, b) =>
  a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length;

async function writtenImages(phone) {
  const files = Object.entries(await phone.files("widgets"));
  return files.filter(([name]) => name.startsWith("counter/images/")).map(([, bytes]) => bytes);
}

for (const [style, ...options] of [
  ["Glass", "Poster", "Warm", "Side by side"],
  ["Polaroid", "Round", "Fade", "Stacked"],
]) {
  test(`a saved ${style} widget equals its preview at every size`, async ({ world }) => {
    const phone = await world.phone({
      counter: { days: 847, photos: 2 },
      plus: "lifetime",
      route: "/studio",
    });
    const before = await thumbnail(preview(phone));
    for (const option of [style, ...options]) await choose(phone, option);
    await phone.page.getByLabel("Caption").fill("Same {count} sky");
    const previews = {};
    for (const [size, surface] of Object.entries(SURFACES)) {
      await choose(phone, surface);
      previews[size] = {
        pixels: await thumbnail(preview(phone)),
        words: await preview(phone).textContent(),
      };
    }
    expect(previews.large.words).toContain("Same {count} sky");
    expect(distance(before, previews.medium.pixels)).toBeGreaterThan(20);
    await phone.expectAccessible();
    await save(phone);

    await phone.close();
    for (const [size, { pixels, words }] of Object.entries(previews)) {
      const widget = await phone.widget(size);
      await expect(widget).toHaveText(words);
      await widget.evaluate((view) => view.scrollIntoView({ block: "center" }));
      await expect
        .poll(async () => distance(await thumbnail(widget), pixels), size)
        .toBeLessThan(4);
    }
  });
}

test("each filter changes the pixels of the written images", async ({ world }) => {
  const phone = await world.phone({ counter: {}, plus: "lifetime", route: "/photos" });
  await phone.pick(
    phone.page.getByRole("button", { name: /^Add .*photo/ }).last(),
    await photo("#4080B0"),
  );
  await phone.page.getByRole("button", { name: "Keep this crop" }).click();
  await expect.poll(() => writtenImages(phone)).toHaveLength(3);
  await phone.open("/studio");

  const expected = {
    Warm: [84, 133, 139],
    Mono: [119, 119, 119],
    Fade: [109, 139, 164],
    Vivid: [36, 132, 205],
    None: [64, 128, 176],
  };
  for (const [filter, color] of Object.entries(expected)) {
    await choose(phone, filter);
    await save(phone);
    const images = await writtenImages(phone);
    expect(images).toHaveLength(3);
    for (const image of images) {
      const means = (await sharp(image).stats()).channels.map(({ mean }) => mean);
      expect(distance(means, color), `${filter} gave ${means}`).toBeLessThan(3);
    }
  }
});

test("a locked option opens the paywall, and the draft is there afterwards", async ({ world }) => {
  const phone = await world.phone({ counter: { photos: 1 }, route: "/studio" });
  const { page } = phone;
  await phone.expectAccessible();
  await choose(phone, "Stamp, needs Plus");
  await expect(page).toHaveURL(/paywall\?feature=widgetStudio&style=stamp/);
  await page.getByRole("button", { name: "Close" }).click();
  await expect(preview(phone)).toContainText("BY AIR MAIL");
  await expect(page.getByRole("button", { name: "Unlock" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Save" })).toBeHidden();

  await phone.grantPlus("monthly");
  await expect(page.getByRole("radio", { name: "Stamp", exact: true })).toBeChecked();
  await save(phone);
  await expect(await phone.widget("medium")).toContainText("BY AIR MAIL");
});

test("a caption is counted as people count it, and a long one is kept but refused", async ({
  world,
}) => {
  const phone = await world.phone({ counter: {}, plus: "lifetime", route: "/studio" });
  const { page } = phone;
  await page.getByRole("textbox", { name: "Caption" }).fill("a".repeat(31));
  await expect(page.getByText("Keep it to 30 characters.")).toBeVisible();
  await expect(page.getByRole("button", { name: "Save" })).toBeDisabled();

  const couples = "👩‍❤️‍👨".repeat(4);
  await page.getByRole("textbox", { name: "Caption" }).fill(couples);
  await expect(page.getByText("4/30")).toBeVisible();
  await save(phone);
  await expect(await phone.widget("small")).toContainText(couples);

  await phone.open("/studio");
  await page.getByRole("textbox", { name: "Caption" }).clear();
  await save(phone);
  await expect(await phone.widget("small")).toHaveText("99days together");
});

test("the widget can count down to an own date", async ({ world }) => {
  const dates = [{ title: "Lisbon", date: "2026-06-27", kind: "countdown" }];
  const phone = await world.phone({ counter: { dates }, plus: "lifetime", route: "/studio" });
  const chips = phone.page.getByRole("radiogroup", { name: "What it counts" });
  await chips.getByRole("radio", { name: "Lisbon" }).click();
  await save(phone);
  await expect(await phone.widget("inline")).toHaveText("12 days to go · Lisbon");
});

for (const viewport of [
  { width: 375, height: 667 },
  { width: 320, height: 568 },
]) {
  test(`the preview stays in view at Filter, ${viewport.height} points high`, async ({ world }) => {
    const phone = await world.phone({
      counter: { photos: 1 },
      plus: "lifetime",
      route: "/studio",
      viewport,
    });
    const mono = phone.page.getByRole("radio", { name: "Mono" });
    await mono.evaluate((tile) => tile.scrollIntoView({ block: "center" }));
    await mono.click();
    await expect(preview(phone)).toBeInViewport({ ratio: 1 });
  });
}

const DESIGNED = { photos: 3, widget: { style: "stamp", collage: "side", rotation: true } };

test("when a plan lapses with the app closed, the widget is Classic with one photo", async ({
  world,
}) => {
  const phone = await world.phone({ counter: DESIGNED, plus: "monthly" });
  await phone.close();
  await phone.atStore("stopRenewing");
  await phone.runBackgroundTask();
  const widget = await phone.widget("medium");

  await world.moveClock({ days: 30, hours: 1 });
  await expect(widget).toContainText("BY AIR MAIL129");
  await expect(pictureIn(widget)).toHaveCount(2);
  await world.moveClock({ days: 1 });
  await expect(widget).toHaveText(/^130days together/);
  await expect(pictureIn(widget)).toHaveCount(1);

  await phone.open("/studio");
  await expect(phone.page.getByText("Your design is kept")).toBeVisible();
  await phone.grantPlus("lifetime");
  await expect(await phone.widget("medium")).toContainText("BY AIR MAIL130");
  await expect(pictureIn(widget)).toHaveCount(2);
});

test("a renewal with the app closed changes nothing", async ({ world }) => {
  const phone = await world.phone({ counter: DESIGNED, plus: "monthly" });
  const widget = await phone.widget("medium");
  await expect(widget).toContainText("BY AIR MAIL99");
  await phone.close();
  await world.moveClock({ days: 100 });
  await expect(widget).toContainText("BY AIR MAIL199");
  await expect(pictureIn(widget)).toHaveCount(2);
});

for (const [platform, step] of [
  ["ios", "Tap Edit, then Add Widget"],
  ["android", "Tap Widgets"],
]) {
  test(`the guide shows live widgets and four steps on ${platform}`, async ({ world }) => {
    const phone = await world.phone({ platform, counter: { photos: 1 }, route: "/studio" });
    const { page } = phone;
    await page.getByRole("button", { name: "Add a widget" }).click();
    await expect(page.getByRole("listitem")).toHaveCount(4);
    await expect(page.getByRole("listitem").nth(1)).toContainText(step);
    await expect(page.getByRole("img", { name: /^99 days together/ })).toHaveCount(3);
    await phone.expectAccessible();
  });
}
