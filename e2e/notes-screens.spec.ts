import { button, expect, test } from "./support";
import { drawLoop, noteRow, phonesOnNotes, writeNote } from "./support/notes";

const SMALL = { width: 320, height: 568 };

test("without a partner, Notes invites to share", async ({ world }) => {
  const phone = await world.phone({ counter: {}, route: "/draw", viewport: SMALL });
  await expect(phone.page.getByText("A note on their Home Screen")).toBeVisible();
  await phone.expectAccessible();
  await button(phone, "Share with your partner").click();
  await phone.page.waitForURL("/share");
});

test("the composer counts characters as people do, and keeps its draft", async ({ world }) => {
  const { alex, sam } = await phonesOnNotes(
    world,
    { viewport: SMALL },
    { notifications: "denied" },
  );
  const full = "a".repeat(139) + "👩‍❤️‍👨";
  const field = alex.page.getByLabel("Write a note");
  await field.fill(`${full}!`);
  await expect(alex.page.getByText("Keep it to 140 characters.")).toBeVisible();
  await expect(button(alex, "Send")).toBeDisabled();
  await alex.expectAccessible();
  await alex.restart("/notes");
  await expect(field).toHaveValue(`${full}!`);

  // What a keyboard leaves of the smallest phone, with the tab bar that it would hide.
  await alex.page.setViewportSize({ ...SMALL, height: SMALL.height - 254 + 60 });
  await field.fill(full);
  await expect(alex.page.getByText("140/140")).toBeVisible();
  await expect(field).toBeInViewport({ ratio: 1 });
  await button(alex, "Send").click();
  await expect(noteRow(sam, `Alex: ${full}`)).toBeInViewport({ ratio: 0.99 });
});

test("a drawing can be undone and cleared, and is kept when the screen is left", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world, { viewport: SMALL });
  const strokes = alex.page.getByLabel("Drawing canvas").locator("path");
  await button(alex, "Draw a note").click();
  await expect(button(alex, "Undo")).toBeDisabled();
  await drawLoop(alex);
  for (const name of ["blue", "bold"]) await alex.page.getByRole("radio", { name }).click();
  await drawLoop(alex, 50);
  await drawLoop(alex, 20);
  await alex.expectAccessible();

  for (const [name, count] of [
    ["Undo", 2],
    ["Clear", 0],
    ["Undo", 2],
  ]) {
    await button(alex, name).click();
    await expect(strokes).toHaveCount(count);
  }
  await button(alex, "Back").click();
  await button(alex, "Draw a note").click();
  await expect(strokes).toHaveCount(2);
  await button(alex, "Send").click();

  const received = noteRow(sam, "Alex: a drawing").locator("path");
  await expect(received).toHaveCount(2);
  await expect(received.last()).toHaveAttribute("stroke", "#6DB8FF");
});

test("a photo note explains a file that is no photo, and access that is off", async ({ world }) => {
  const { alex } = await phonesOnNotes(world);
  const notPhoto = { name: "us.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not a photo") };
  await alex.pick(button(alex, "Pick a photo"), notPhoto);
  await expect(alex.page.getByText("That file couldn't be read as a photo.")).toBeVisible();
  await expect(alex.page.getByText("3 of 3 free drawings/photos left")).toBeVisible();

  await alex.set({ photoAccess: "denied" });
  await button(alex, "Pick a photo").click();
  await button(alex, "Open settings").click();
  expect((await alex.inspect()).openedLinks).toEqual(["app-settings:"]);
});

test("a note that the relay refuses three times has failed, and goes on a retry", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world);
  let refusing = true;
  await alex.page.routeWebSocket(/socket\.io/, (line) => {
    const relay = line.connectToServer();
    line.onMessage((frame) => {
      if (!refusing || !frame.includes("note:send")) return relay.send(frame);
      const [, { noteId }] = JSON.parse(frame.slice(2));
      line.send(`42${JSON.stringify(["refused", { reason: "unknown_room", noteId }])}`);
    });
  });
  await alex.set({ cloud: "unreachable", pushOutcome: "unavailable" });
  await alex.restart("/notes");

  await writeNote(alex, "Third time lucky");
  await expect(noteRow(alex, "You: Third time lucky")).toContainText("Failed");
  await alex.expectAccessible();
  refusing = false;
  await button(alex, "Retry").click();
  await expect(noteRow(sam, "Alex: Third time lucky")).toBeVisible();
  await expect(noteRow(alex, "You: Third time lucky")).toContainText("Delivered");
});

test("a long thread opens at its end, and scrolls back through every day", async ({ world }) => {
  const phone = await world.phone({ counter: { notes: 200 }, route: "/notes" });
  await phone.restart("/notes");
  const thread = phone.page.getByTestId("thread");
  await expect(thread.getByText("Today")).toBeInViewport();
  const { pages } = (await phone.storeState()).notes;
  expect(pages.flatMap(({ notes }) => notes).length).toBeLessThan(100);

  const days = new Set();
  await thread.hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -600);
    for (const day of await thread.getByText(/, 2026$/).allTextContents()) days.add(day);
    expect(days).toContain("Thu, May 21, 2026");
  }).toPass({ intervals: [50], timeout: 60_000 });
  expect(days.size).toBe(24);
});
