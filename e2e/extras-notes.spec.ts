import { button, expect, photo, test } from "./support";
import { expectNotesWidget, noteRow, phonesOnNotes, writeNote } from "./support/notes";

const noteAlerts = async (phone) =>
  (await phone.inspect()).alerts.filter(({ route }) => route === "/notes").map(({ body }) => body);

test("a tug is felt on the other phone, and joins the last note on the widget", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world, {}, { route: "/" });
  await writeNote(alex, "Lunch?");
  await alex.open("/");
  await alex.expectAccessible();
  await button(alex, "Tug the thread").click();

  const card = sam.page.getByText("Alex is thinking of you");
  await expect(card).toBeVisible();
  await sam.expectAccessible();
  await expect(card).toBeHidden();
  expect((await sam.inspect()).haptics.filter((feel) => feel === "tug")).toHaveLength(1);
  await expectNotesWidget(sam, "Thinking of you. Note from Alex: Lunch?");
});

test("a heart goes on a note, and comes off again", async ({ world }) => {
  const { alex, sam } = await phonesOnNotes(world);
  await writeNote(alex, "Got the job");
  await button(sam, "Alex: Got the job").click();
  await sam.expectAccessible();
  await button(sam, "Put a heart on it").click();
  await expect(button(alex, "You: Got the job, with a heart")).toBeVisible();
  await alex.expectAccessible();

  await button(sam, "Alex: Got the job, with a heart").click();
  await button(sam, "Take back your heart").click();
  await expect(button(alex, "You: Got the job")).toBeVisible();
});

test("a photo for a later day says when it opens before it is sent", async ({ world }) => {
  const { alex } = await phonesOnNotes(world, { viewport: { width: 320, height: 568 } });
  await button(alex, "Open later").click();
  await alex.page.getByLabel("Opens on").fill("2026-06-20");
  await button(alex, "Choose this day").click();
  await alex.pick(button(alex, "Pick a photo"), await photo("teal"));
  await expect(alex.page.getByRole("dialog")).toContainText("It opens on June 20, 2026.");
  await button(alex, "Send for later").click();
  await expect(noteRow(alex, "You: a photo")).toContainText("Opens Jun 20, 2026");
});

test("a note for a chosen day is on the widget that morning, with both apps closed", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world);
  await sam.close();
  await button(alex, "Open later").click();
  await alex.page.getByLabel("Opens on").fill("2026-06-15");
  await button(alex, "Choose this day").click();
  await expect(alex.page.getByText("Pick a day that is still ahead for you both.")).toBeVisible();
  await alex.expectAccessible();
  await alex.page.getByLabel("Opens on").fill("2026-06-20");
  await button(alex, "Choose this day").click();
  await expect(alex.page.getByRole("dialog")).toBeHidden();
  await writeNote(alex, "Happy birthday");
  await expect(noteRow(alex, "You: Happy birthday")).toContainText("Opens Jun 20, 2026 · Sent");
  expect(await noteAlerts(sam)).toEqual([]);

  await sam.open("/notes");
  await writeNote(alex, "No peeking");
  await expect(noteRow(sam, "Alex: No peeking")).toBeVisible();
  await expect(noteRow(sam, "Alex: Opens on June 20, 2026")).toBeVisible();
  expect(await sam.page.content()).not.toContain("Happy birthday");
  await sam.expectAccessible();

  await Promise.all([alex.close(), sam.close()]);
  await world.setClock("2026-06-19 23:50");
  await expectNotesWidget(sam, "Note from Alex: No peeking (4 days ago)");
  await world.setClock("2026-06-20 06:00");
  await expectNotesWidget(sam, "Note from Alex: Happy birthday");

  await sam.open("/notes");
  await button(sam, "Open your note for Jun 20").click();
  await expect(sam.page.getByRole("dialog")).toContainText("Happy birthday");
});

test("an unsent note leaves both phones, and the widget goes back to the one before", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world);
  await writeNote(alex, "See you soon");
  await writeNote(alex, "The surprise is a puppy");
  await button(sam, "Alex: The surprise is a puppy").click();
  await expect(button(sam, "Put a heart on it")).toBeVisible();
  await expect(button(sam, "Unsend")).toBeHidden();

  await button(alex, "You: The surprise is a puppy").click();
  await button(alex, "Unsend").click();
  await expect(button(alex, "Keep it")).toBeVisible();
  await alex.expectAccessible();
  await button(alex, "Unsend").click();
  for (const { page } of [alex, sam]) await expect(page.getByText("puppy")).toHaveCount(0);
  await expectNotesWidget(sam, "Note from Alex: See you soon");
});

test("hidden text is on neither the widget nor the alert, and is in the thread", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world, {}, { route: "/settings" });
  await sam.page.getByRole("switch", { name: /Hide note/ }).click();
  await expect
    .poll(async () => (await sam.inspect()).keychain["note-key"])
    .toContain('"hideText":true');
  await sam.close();

  await writeNote(alex, "For your eyes only");
  await expectNotesWidget(sam, "Alex left you a note");
  await expect.poll(() => noteAlerts(sam)).toEqual(["Left you a note"]);
  expect(await sam.page.content()).not.toContain("For your eyes only");
  await sam.tapAlert();
  await expect(noteRow(sam, "Alex: For your eyes only")).toBeVisible();
});
