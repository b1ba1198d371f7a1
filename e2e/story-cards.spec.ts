import sharp from "sharp";

import { button, expect, photo, test } from "./support";
import { phonesOnNotes, writeNote } from "./support/notes";

const LINE = "Still {number} times yours, Inês";

const card = ({ page }) => page.getByRole("img", { name: /days together/ });
const lineField = ({ page }) => page.getByRole("textbox", { name: "A line of your own" });

async function update(phone) {
  await button(phone, "Update the card").click();
  await expect(phone.page.getByRole("dialog")).toBeHidden();
}

/** Saves the card, and names the strongest colour in the middle of its photo. */
async function savedColor(phone) {
  const before = (await phone.images("saved")).length;
  await button(phone, "Save to Photos").click();
  await expect.poll(() => phone.images("saved")).toHaveLength(before + 1);
  const image = sharp((await phone.images("saved")).at(-1));
  const pixel = await image
    .extract({ left: 540, top: 700, width: 1, height: 1 })
    .removeAlpha()
    .raw()
    .toBuffer();
  return ["red", "green", "blue"].find(
    (_, channel) => pixel[channel] > 240 && Math.min(...pixel) < 15,
  );
}

test("a card takes a chosen photo and a line, and keeps the line through a backup", async ({
  world,
}) => {
  const phone = await world.phone({
    counter: { days: 120 },
    plus: "lifetime",
    route: "/card?key=d100",
  });
  const { page } = phone;
  await button(phone, "Personalise").click();
  await lineField(phone).fill("a".repeat(61));
  await button(phone, "Update the card").click();
  await expect(page.getByText("Keep it to 60 characters.")).toBeVisible();
  await lineField(phone).fill(LINE);

  const library = button(phone, "Pick from your library");
  await phone.pick(library, { name: "a.jpg", mimeType: "image/jpeg", buffer: Buffer.from("none") });
  await expect(page.getByText(/couldn't be read as a photo|Try another photo/)).toBeVisible();
  await expect(lineField(phone)).toHaveValue(LINE);
  await phone.pick(library, await photo("blue"));
  await expect(page.getByRole("radio", { name: "Photo 1" })).toBeChecked();
  await phone.expectAccessible();
  await update(phone);
  await expect(card(phone)).toContainText(LINE);
  expect(await savedColor(phone)).toBe("blue");
  await phone.expectAccessible();

  await phone.open("/settings");
  const backup = await phone.sharedFile(button(phone, "Export a backup"));
  const next = await world.phone({ notifications: "granted" });
  await next.pick(button(next, "Import a backup"), backup);
  await button(next, "Import backup").click();
  await expect.poll(async () => (await next.storeState()).records.ledger.cards).toBeDefined();
  await next.restart("/card?key=d100");
  await expect(card(next)).toContainText(LINE);
});

test("with Plus, Our Year opens on that year's own photos and days", async ({ world }) => {
  const counter = {
    startDate: "2024-02-14",
    photos: 1,
    dates: [
      { title: "Lisbon", date: "2024-09-01", kind: "countdown" },
      { title: "Our first flat", date: "2025-10-03", kind: "milestone" },
    ],
    memories: [
      { occasionKey: "d100", text: "Private words", picture: 2 },
      { occasionKey: "year_1", text: "", picture: 4 },
    ],
  };
  const phone = await world.phone({ counter, plus: "lifetime", route: "/our-year?year=1" });
  const firstPhoto = () =>
    card(phone)
      .locator("img")
      .first()
      .evaluate(async ({ src }) => (await (await fetch(src)).blob()).size);
  await expect(phone.page.getByRole("radio", { name: "Story" })).toBeChecked();
  await expect(card(phone)).toHaveAccessibleName(
    /366 days, 8,784 hours, 100 days, Lisbon, .*1 year$/,
  );
  await expect(card(phone)).not.toContainText(/Our first flat|Private words/);
  await expect(card(phone).locator("img")).toHaveCount(2);
  await phone.expectAccessible();

  const before = await firstPhoto();
  await button(phone, "Personalise").click();
  await phone.page.getByRole("radio", { name: "Photo 2" }).click();
  await update(phone);
  await phone.restart("/our-year?year=1");
  expect(await firstPhoto()).not.toBe(before);

  await button(phone, "Show the year after").click();
  await expect(card(phone)).toContainText("Our first flat");
  await expect(card(phone)).not.toContainText("Lisbon");
});

test("a hearted note goes on Our Year only when put there, and only on that phone", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world, { plus: "lifetime" });
  await writeNote(alex, "Buy milk");
  await writeNote(alex, "You are my home");
  await button(sam, "Alex: You are my home").click();
  await button(sam, "Put a heart on it").click();
  await expect(button(alex, "You: You are my home, with a heart")).toBeVisible();

  await sam.open("/our-year");
  await expect(card(sam)).toHaveAccessibleName(/2 notes sent/);
  await expect(card(sam)).not.toContainText("You are my home");
  await button(sam, "Personalise").click();
  const notes = sam.page.getByRole("radiogroup", { name: "A hearted note" }).getByRole("radio");
  await expect(notes).toHaveText(["No note", "You are my home"]);
  await notes.last().click();
  await sam.expectAccessible();
  await update(sam);
  await expect(card(sam)).toContainText("You are my homeAlex");

  await alex.open("/our-year");
  await expect(card(alex)).toHaveAccessibleName(/2 notes sent/);
  await expect(card(alex)).not.toContainText("You are my home");
});
