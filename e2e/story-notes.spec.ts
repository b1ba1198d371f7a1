import sharp from "sharp";

import { button, expect, photo, test } from "./support";
import {
  expectNotesWidget,
  noteRow,
  phonesOnNotes,
  sendDrawingNote,
  writeNote,
} from "./support/notes";

const NOT_A_PHOTO = { name: "us.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not a photo") };

const captionField = ({ page }) => page.getByRole("textbox", { name: "Caption" });
const results = ({ page }) => page.getByTestId("results").getByRole("button");
const search = ({ page }, query) => page.getByRole("searchbox").fill(query);
const filter = ({ page }, name) => page.getByRole("radio", { name }).click();
const highlighted = ({ page }) =>
  page.getByTestId("note").filter({ has: page.getByTestId("highlight") });

async function sendCaptioned(phone, caption) {
  await phone.pick(button(phone, "Take a photo"), await photo("teal"));
  await captionField(phone).fill(caption);
  await button(phone, "Send photo").click();
  await expect(phone.page.getByRole("dialog")).toBeHidden();
}

async function lastImage(phone, album) {
  await expect.poll(async () => (await phone.images(album)).length).toBe(1);
  return sharp((await phone.images(album))[0]);
}

async function pinch({ page }, { x, y }, from, to) {
  // A browser would zoom the whole page too, which a phone's app never does.
  await page.addStyleTag({ content: "* { touch-action: none }" });
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...offsets) =>
    devTools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
    });
  await touch("touchStart", -from, from);
  for (const reach of [(from + to) / 2, to]) await touch("touchMove", -reach, reach);
  await touch("touchEnd");
}

test("a photo from the camera brings its caption to the alert, the widget and the thread", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world);
  await sam.close();
  await sendCaptioned(alex, "Our beach");
  await expect
    .poll(async () => (await sam.inspect()).alerts)
    .toMatchObject([{ title: "Alex", body: "Photo: Our beach" }]);
  await sam.open("/notes");
  await expect(noteRow(sam, "Alex: a photo, Our beach")).toContainText("Our beach");
  await sam.expectAccessible();
  await expectNotesWidget(sam, "A photo from Alex: Our beach");
});

test("a refused camera or an unreadable photo says so, and loses no draft", async ({ world }) => {
  const { alex, sam } = await phonesOnNotes(world, { cameraAccess: "denied" });
  const { page } = alex;
  await page.getByLabel("Write a note").fill("Half a thought");
  await button(alex, "Take a photo").click();
  await expect(page.getByText("Camera access is off")).toBeVisible();
  await page.keyboard.press("Escape");

  await alex.pick(button(alex, "Pick a photo"), await photo("teal"));
  await captionField(alex).fill("a".repeat(61));
  await expect(page.getByText("Keep it to 60 characters.")).toBeVisible();
  await expect(button(alex, "Send photo")).toBeDisabled();
  await captionField(alex).fill("Our beach");
  await button(alex, "Take another photo").click();
  await expect(page.getByText("Camera access is off")).toBeVisible();
  await alex.expectAccessible();
  await alex.pick(button(alex, "Pick another photo"), NOT_A_PHOTO);
  await expect(page.getByText("That file couldn't be read as a photo.")).toBeVisible();
  await page.keyboard.press("Escape");
  await button(alex, "Keep editing").click();

  await button(alex, "Send photo").click();
  await expect(noteRow(sam, "Alex: a photo, Our beach").locator("img")).toBeAttached();
  await expect(page.getByLabel("Write a note")).toHaveValue("Half a thought");
});

test("a photo opens full screen, zooms, is saved and shared, and goes when unsent", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world, {}, { photoAccess: "denied" });
  await sendCaptioned(alex, "Our beach");
  await button(sam, "Alex: a photo, Our beach").click();
  const stage = sam.page.getByRole("img", { name: "Alex: a photo, Our beach" });
  const width = async () => Math.round((await sam.page.getByTestId("zoomed").boundingBox()).width);
  await expect.poll(width).toBe(390);
  await stage.dblclick();
  await expect.poll(width).toBe(975);
  await stage.dblclick();
  await expect.poll(width).toBe(390);
  await pinch(sam, { x: 195, y: 400 }, 40, 120);
  await expect.poll(width).toBe(1170);

  await button(sam, "Save to Photos").click();
  await expect(sam.page.getByText("Photo access is off")).toBeVisible();
  await sam.expectAccessible();
  await sam.set({ photoAccess: "granted" });
  for (const [action, album] of [
    ["Save to Photos", "saved"],
    ["Share", "shared"],
  ]) {
    await button(sam, action).click();
    expect(await (await lastImage(sam, album)).metadata()).toMatchObject({
      format: "jpeg",
      width: 800,
    });
  }

  await button(sam, "More for this note").click();
  await button(sam, "Put a heart on it").click();
  await button(alex, "You: a photo, Our beach, with a heart").click();
  await button(alex, "More for this note").click();
  await button(alex, "Unsend").click();
  await alex.page
    .getByRole("dialog", { name: "Unsend this note?" })
    .getByText("Unsend", { exact: true })
    .click();
  await expect(sam.page.getByText("This note isn't here")).toBeVisible();
});

test("a drawing is saved as a picture, and joins a full free album by way of Plus", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world, { counter: { photos: 1 } });
  await sendDrawingNote(alex);
  await button(sam, "Alex: a drawing").click();
  await button(sam, "Save to Photos").click();
  const saved = await lastImage(sam, "saved");
  expect(await saved.metadata()).toMatchObject({ format: "png", width: 1600 });
  expect((await saved.stats()).channels[0]).toMatchObject({ min: 0x2b, max: 0xf2 });

  await button(sam, "Add to our photos").click();
  await expect(sam.page).toHaveURL(/paywall\?feature=photos/);
  await button(sam, "Start free trial").click();
  await expect(sam.page.getByText("Added to your photos")).toBeVisible();
  await alex.open("/photos");
  await expect(alex.page.getByText(/^2 of 20/)).toBeVisible();
});

test("notes are found by word and filter, copied, and found again after an export and import", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world);
  for (const text of ["Un CAFÉ à Paris?", "我很想你", "No café after all"])
    await writeNote(alex, text);
  await sendCaptioned(alex, "The cafe by the sea");
  await sendDrawingNote(alex);
  await button(sam, "Alex: 我很想你").click();
  await button(sam, "Copy the text").click();
  await expect.poll(() => sam.clipboard()).toBe("我很想你");
  await sam.page.getByText("Copied").click();

  await button(sam, "Find a note").click();
  await search(sam, "cafe");
  await expect(sam.page.getByTestId("match")).toHaveCount(3);
  await sam.expectAccessible();
  await button(alex, "You: No café after all").click();
  await button(alex, "Unsend").click();
  await alex.page
    .getByRole("dialog", { name: "Unsend this note?" })
    .getByText("Unsend", { exact: true })
    .click();
  await expect(results(sam)).toHaveCount(2);

  await search(sam, "想");
  await expect(results(sam)).toHaveCount(1);
  await results(sam).click();
  await highlighted(sam).getByRole("button").click();
  await button(sam, "Put a heart on it").click();
  await expect(button(alex, "You: 我很想你, with a heart")).toBeAttached();
  await button(sam, "Back").click();
  await button(sam, "Clear the search").click();
  for (const [name, spoken] of [
    ["Hearted", /我很想你/],
    ["Drawings", /a drawing/],
    ["Photos", /a photo/],
  ]) {
    await filter(sam, name);
    await expect(results(sam)).toHaveAccessibleName(spoken);
  }
  await expect(results(sam).locator("img")).toHaveJSProperty("naturalWidth", 720);
  await sam.expectAccessible();
  await search(sam, "paris");
  await expect(sam.page.getByText("No note says that")).toBeVisible();
  await sam.expectAccessible();

  await sam.open("/settings");
  const backup = await sam.sharedFile(button(sam, "Export a backup"));
  const phone = await world.phone();
  await phone.pick(button(phone, "Import a backup"), backup);
  await button(phone, "Import backup").click();
  await phone.page.waitForURL("/");
  await phone.skipFirstMinutes();
  await phone.open("/search");
  await search(phone, "CAFÉ sea");
  await results(phone).click();
  await highlighted(phone).getByRole("button").click();
  await expect(phone.page.getByTestId("zoomed").locator("img")).toHaveJSProperty(
    "naturalWidth",
    800,
  );
});

test("a note for a later day is found by neither partner, and no link opens it", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world);
  await writeNote(alex, "No secret");
  await button(alex, "Open later").click();
  await alex.page.getByLabel("Opens on").fill("2026-06-20");
  await button(alex, "Choose this day").click();
  await alex.pick(button(alex, "Pick a photo"), await photo("teal"));
  await captionField(alex).fill("A secret");
  await button(alex, "Send for later").click();
  await expect(noteRow(sam, "Alex: Opens on")).toBeVisible();
  for (const phone of [alex, sam]) {
    await button(phone, "Find a note").click();
    await search(phone, "secret");
    await expect(results(phone)).toHaveAccessibleName(/No secret/);
  }
  const { id, stamp } = (await sam.storeState()).notes.pages.at(-1).notes.at(-1);
  await sam.open(`/picture?note=${id}&stamp=${stamp}`);
  await expect(sam.page.getByText("This note isn't here")).toBeVisible();
  await sam.open(`/support?note=${id}&stamp=${stamp}`);
  await expect(sam.page.getByRole("heading", { name: "Contact support" })).toBeVisible();
});

test("a month opens at its first note, and the thread reads on both ways from there", async ({
  world,
}) => {
  const phone = await world.phone({ counter: { days: 400, notes: 1500 }, route: "/notes" });
  const { page } = phone;
  await button(phone, "Find a note").click();
  await expect(button(phone, /^December 2025/)).toBeVisible();
  await phone.expectAccessible();
  await button(phone, "February 2026, 224 notes").click();
  await expect(highlighted(phone)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText("Sun, Feb 1, 2026")).toBeInViewport();
  await phone.expectAccessible();

  await page.mouse.move(195, 400);
  for (const [day, step] of [
    ["Tue, Jan 20, 2026", -500],
    ["Sat, Feb 14, 2026", 500],
  ]) {
    const scrolledTo = () => page.mouse.wheel(0, step).then(() => page.getByText(day).count());
    await expect.poll(scrolledTo, { intervals: [50], timeout: 30_000 }).toBe(1);
  }
  await button(phone, "Go to latest").click();
  await expect(page).toHaveURL("/notes");
});
