import { button, expect, test } from "./support";
import {
  expectNotesWidget,
  noteRow,
  phonesOnNotes,
  sendDrawingNote,
  sendPhotoNote,
  writeNote,
} from "./support/notes";

const KINDS = [
  {
    send: (phone) => writeNote(phone, "Miss you"),
    said: "Miss you",
    widget: "Note from Alex: Miss you",
  },
  { send: sendDrawingNote, said: "a drawing", widget: "A drawing from Alex" },
  { send: sendPhotoNote, said: "a photo", widget: "A photo from Alex" },
];

test("the fourth photo note opens the paywall, and a text note still sends", async ({ world }) => {
  const { alex, sam } = await phonesOnNotes(world);
  for (const left of [2, 1, 0]) {
    await sendPhotoNote(alex);
    await expect(alex.page.getByText(`${left} of 3 free drawings/photos left`)).toBeVisible();
  }
  for (const locked of ["Pick a photo", "Draw a note"]) {
    await button(alex, locked).click();
    await expect(alex.page.getByRole("heading", { name: "SinceWe Plus" })).toBeVisible();
    await button(alex, "Close").click();
  }

  await writeNote(alex, "Words are free");
  await expect(noteRow(sam, "Alex: Words are free")).toBeInViewport();
  await expect(sam.page.getByText("3 of 3 free drawings/photos left")).toBeVisible();
});

test("a banner warns that the partner's notifications are off, and the widget still gets the note", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world, {}, { notifications: "denied" });
  const banner = alex.page.getByText("Partner's notifications are off");
  await sam.close();
  await alex.restart("/notes");
  await expect(banner).toBeVisible();
  await alex.expectAccessible();

  await writeNote(alex, "Quietly");
  await expectNotesWidget(sam, "Note from Alex: Quietly");
  expect((await sam.inspect()).alerts).toEqual([]);

  await sam.set({ notifications: "granted" });
  await sam.open();
  await expect(banner).toBeHidden();
});

test("a note written offline is sending, and sent once the phone is back online", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world);
  await Promise.all([alex, sam].map((phone) => phone.set({ online: false })));
  await writeNote(alex, "From the tunnel");
  await expect(noteRow(alex, "You: From the tunnel")).toContainText("Sending…");
  await alex.restart("/notes");
  await expect(noteRow(alex, "You: From the tunnel")).toContainText("Sending…");

  await alex.set({ online: true });
  await expect(noteRow(alex, "You: From the tunnel")).toContainText("Sent");
});

test("each kind of note reaches a partner who is open", async ({ world }) => {
  const { alex, sam } = await phonesOnNotes(world);
  for (const { send, said, widget } of KINDS) {
    await send(alex);
    await expect(noteRow(sam, `Alex: ${said}`)).toBeInViewport();
    await expect(noteRow(alex, `You: ${said}`)).toContainText("Delivered");
    await expectNotesWidget(sam, widget);
    await sam.open();
  }
  await expect(noteRow(sam, "Alex: a drawing").locator("path")).toHaveCount(1);
  await expect(noteRow(sam, "Alex: a photo").locator("img")).toHaveJSProperty("naturalWidth", 800);
  await Promise.all([alex, sam].map((phone) => phone.expectAccessible()));

  await sam.open("/");
  await expect(button(sam, "Latest note from Alex: Sent you a photo")).toBeVisible();
});

test("each kind of note reaches a partner who is closed, and the widget opens the thread", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world, {}, { route: "/", wakesForPush: true });
  await sam.close();
  for (const { send, widget } of KINDS) {
    await send(alex);
    await expectNotesWidget(sam, widget);
  }
  await expect
    .poll(async () => (await sam.inspect()).alerts.map(({ body }) => body))
    .toEqual(["Miss you", "Drew something for you", "Sent you a photo"]);

  const widget = await sam.widget("large", "notes");
  await expect(widget.locator("image")).toHaveCount(1);
  await widget.click();
  await expect(noteRow(sam, "Alex: a photo")).toBeInViewport({ timeout: 60_000 });
});

test("each kind of note waits for a partner who is offline", async ({ world }) => {
  const { alex, sam } = await phonesOnNotes(world);
  await sam.set({ online: false });
  for (const { send, said } of KINDS) {
    await send(alex);
    await expect(noteRow(alex, `You: ${said}`)).toContainText("Sent");
  }
  await alex.close();

  await sam.set({ online: true });
  for (const { said } of KINDS) await expect(noteRow(sam, `Alex: ${said}`)).toHaveCount(1);
  await expectNotesWidget(sam, "A photo from Alex");
});

test("a note's text is in no frame, request, push, log, table or shared item", async ({
  world,
}) => {
  const mark = "marmalade-on-the-moon";
  const { alex, sam } = await phonesOnNotes(world);
  const seen = [];
  world.server.cloud.onPut = ({ folder, name, bytes }) =>
    folder.startsWith("shared") && seen.push(name, Buffer.from(bytes));
  alex.page.on(
    "request",
    (request) => request.url().includes("/v1/") && seen.push(request.postData()),
  );
  alex.page.on("websocket", (socket) =>
    socket.on("framesent", ({ payload }) => seen.push(payload)),
  );
  await alex.restart("/notes");

  await sam.close();
  await writeNote(alex, mark);
  await expectNotesWidget(sam, `Note from Alex: ${mark}`);
  await expect.poll(() => world.server.pushes).toMatchObject([{ alert: true }]);
  // The push goes first, and the cloud's copy follows.
  await expect.poll(() => seen.join()).toMatch(/note:send.*_chunk_/s);

  const { logLines, pushes } = world.server;
  const text = seen.join() + JSON.stringify([logLines, pushes, await world.database.dump()]);
  const decoded = text.match(/[\w+/]{20,}/g).map((run) => Buffer.from(run, "base64"));
  expect(text + decoded.join()).not.toContain(mark);
});
