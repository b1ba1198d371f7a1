import sharp from "sharp";

import { button, expect, photo, test } from "./support";
import { pairedPhones } from "./support/pair";

const COLORS = ["red", "lime", "blue"];
const BROKEN = { name: "holiday.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not a photo") };

const tiles = ({ page }) => page.getByRole("button", { name: /^Photo \d+, / });
const tile = ({ page }, place) => page.getByRole("button", { name: `Photo ${place}, ` });

/** Which of the three colours fills most of a view. */
async function colorOf(view) {
  const { channels } = await sharp(await view.screenshot()).stats();
  const means = channels.slice(0, 3).map(({ mean }) => mean);
  return COLORS[means.indexOf(Math.max(...means))];
}

async function expectGrid(phone, colors) {
  await expect(phone.page.getByRole("dialog")).toBeHidden();
  await expect(tiles(phone)).toHaveCount(colors.length);
  for (const [place, color] of colors.entries()) {
    await expect.poll(() => colorOf(tile(phone, place + 1))).toBe(color);
  }
}

async function expectWidget(phone, size, color) {
  await expect.poll(async () => colorOf(await phone.widget(size))).toBe(color);
  await phone.open();
}

async function phoneWithThree(world) {
  const phone = await world.phone({ counter: { days: 40 }, plus: "monthly", route: "/photos" });
  await phone.pick(
    button(phone, "Add photos"),
    await Promise.all(COLORS.map((color) => photo(color))),
  );
  await button(phone, "Close").click();
  await expectGrid(phone, COLORS);
  return phone;
}

test("one photo is free and can be replaced; a second opens the paywall", async ({ world }) => {
  const phone = await world.phone({ counter: { days: 40 }, route: "/photos" });
  await expect(phone.page.getByText("Pick your favourite")).toBeVisible();
  await phone.expectAccessible();
  await phone.pick(button(phone, "Add a photo"), await photo("lime"));
  await button(phone, "Keep this crop").click();

  await tiles(phone).click();
  await phone.pick(button(phone, "Replace"), BROKEN);
  await expect(phone.page.getByText(/couldn't be read as a photo/)).toBeVisible();
  await expectGrid(phone, ["lime"]);
  await tiles(phone).click();
  await phone.pick(button(phone, "Replace"), await photo("blue"));
  await button(phone, "Keep this crop").click();
  await expectGrid(phone, ["blue"]);
  await expectWidget(phone, "small", "blue");

  await button(phone, "Add more with Plus").click();
  await expect(phone.page.getByRole("heading", { name: "SinceWe Plus" })).toBeVisible();
});

test("an unreadable file is named, the others are kept, and twenty is the most", async ({
  world,
}) => {
  const phone = await world.phone({ counter: { days: 40 }, plus: "monthly", route: "/photos" });
  const small = await photo("blue", 80, 60);
  await phone.pick(button(phone, "Add photos"), [small, BROKEN, ...Array(21).fill(small)]);
  await button(phone, "Close").click();

  await expect(phone.page.getByRole("alert")).toContainText(
    /1 file couldn't be read.*holiday\.jpg/,
  );
  await expect(phone.page.getByText("2 photos didn't fit")).toBeVisible();
  await expect(phone.page.getByText(/^20 of 20/)).toBeVisible();
  await expect(button(phone, "Add photos")).toBeHidden();
  await phone.expectAccessible();
});

test("photos are reordered, and deleted by a long press or a button", async ({ world }) => {
  const phone = await phoneWithThree(world);
  await tile(phone, 3).click();
  await phone.expectAccessible();
  await button(phone, "Move earlier").click();
  await expect(phone.page.getByRole("heading", { name: "Photo 2 of 3" })).toBeVisible();
  await button(phone, "Close").click();
  await expectGrid(phone, ["red", "blue", "lime"]);

  await tile(phone, 1).click({ delay: 900 });
  await button(phone, "Keep it").click();
  await expectGrid(phone, ["red", "blue", "lime"]);
  await tile(phone, 1).click({ delay: 900 });
  await phone.expectAccessible();
  await button(phone, "Delete photo").click();
  await expectGrid(phone, ["blue", "lime"]);

  await tile(phone, 2).click();
  await button(phone, "Delete").click();
  await button(phone, "Delete photo").click();
  await expectGrid(phone, ["blue"]);
  await expect.poll(async () => Object.keys(await phone.files("files"))).toHaveLength(1);
});

test("a focus point in a portrait's top quarter stays on the medium widget", async ({ world }) => {
  const top = await photo("lime", 800, 400);
  const buffer = await sharp(top.buffer).extend({ bottom: 1200, background: "blue" }).toBuffer();
  const phone = await world.phone({ counter: { days: 40 }, route: "/photos" });
  await phone.pick(button(phone, "Add a photo"), { ...top, buffer });
  await button(phone, "Keep this crop").click();
  await expectGrid(phone, ["blue"]);
  await expectWidget(phone, "medium", "blue");

  await tiles(phone).click();
  const picker = phone.page.getByRole("img", { name: /^Focus point/ });
  await picker.click({ position: { x: 60, y: 25 } });
  await expect(picker).toHaveAccessibleName(/10% down/);
  await button(phone, "Close").click();
  await expect(phone.page.getByRole("dialog")).toBeHidden();
  await expectWidget(phone, "medium", "lime");
});

test("when Plus ends nothing is deleted, and the couple picks the photo that stays", async ({
  world,
}) => {
  const phone = await phoneWithThree(world);
  const locked = phone.page.getByRole("button", { name: /^Photo .*needs Plus$/ });
  await phone.atStore("stopRenewing");
  await world.moveClock({ days: 31 });
  await expect(phone.page.getByText("One photo shows without Plus")).toBeVisible();
  await expect(locked).toHaveCount(2);
  await phone.expectAccessible();

  await tile(phone, 3).click();
  await button(phone, /^Show on Home/).click();
  await button(phone, "Close").click();
  await expectGrid(phone, COLORS);
  await expect(tile(phone, 3)).toHaveAccessibleName("Photo 3, Added by you, On Home");
  await expectWidget(phone, "small", "blue");

  await phone.grantPlus("lifetime");
  await expect(locked).toHaveCount(0);
  await expectGrid(phone, COLORS);
});

test("each partner sees who added a photo", async ({ world }) => {
  const { alex, sam } = await pairedPhones(world, { counter: { days: 40, photos: 1 } });
  await alex.open("/photos");
  await sam.open("/photos");
  await expect(alex.page.getByText("Added by you")).toBeVisible();
  await expect(sam.page.getByText("Added by Alex")).toBeVisible();
});

test("a photo whose file is missing says so, and the count still shows", async ({ world }) => {
  const phone = await world.phone({ counter: { days: 40 }, route: "/photos" });
  const size = { width: 800, height: 600, focus: { x: 0.5, y: 0.5 } };
  const key = Buffer.alloc(32).toString("base64");
  await phone.saveChanges({
    photos: { lost: { ...size, key, addedBy: "other", order: 0, createdAt: 1 } },
  });

  await expect(tiles(phone)).toContainText("Not on this phone");
  await expect(await phone.widget("small")).toHaveAccessibleName(/40 days/);
  await phone.open();
  await tiles(phone).click();
  await expect(phone.page.getByText("This photo isn't on this phone")).toBeVisible();
  await phone.expectAccessible();
});

for (const [route, action] of [
  ["/photos", "Add a photo"],
  ["/card?key=d100", "Save to Photos"],
]) {
  test(`after "${action}", the banner goes once photo access is allowed`, async ({ world }) => {
    const phone = await world.phone({ counter: { days: 100 }, photoAccess: "denied", route });
    const banner = phone.page.getByText("Photo access is off");
    await button(phone, action).click();
    await button(phone, "Open settings").click();
    await phone.show("home");
    await phone.open();
    await expect(banner).toBeVisible();

    await phone.show("home");
    await phone.set({ photoAccess: "granted" });
    await phone.open();
    await expect(banner).toBeHidden();
  });
}

test("an album that two phones filled past twenty says so, and never asks for Plus", async ({
  world,
}) => {
  const counter = { photos: Array(23).fill(0) };
  const phone = await world.phone({ counter, plus: "lifetime", route: "/photos" });
  await expect(phone.page.getByRole("status")).toContainText(/23 photos.*uses 20\. Delete 3/);
  await tile(phone, 2).click();
  await expect(phone.page.getByRole("dialog")).toContainText("Show on Home");
  await expect(phone.page.getByRole("dialog")).not.toContainText("Plus");
  await button(phone, "Close").click();

  await tile(phone, 2).hover();
  await phone.page.mouse.wheel(0, 5000);
  await expect(tile(phone, 23)).toHaveAccessibleName("Photo 23, Added by you, Not in use");
});
