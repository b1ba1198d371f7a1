import { button, expect, test } from "./support";
import {
  expectNotesWidget,
  noteRow,
  phonesOnNotes,
  sendPhotoNote,
  writeNote,
} from "./support/notes";
import { pair, pairedPhones } from "./support/pair";

for (const role of ["inviter", "joiner"]) {
  test(`the ${role}'s phone is replaced on a full cloud, and the new one has every note`, async ({
    world,
  }) => {
    const { alex, sam } = await phonesOnNotes(
      world,
      { cloudAccount: "inviter" },
      { cloudAccount: "joiner" },
    );
    const [old, partner] = role === "inviter" ? [alex, sam] : [sam, alex];
    await writeNote(old, "Before it filled");
    await old.set({ cloud: "full" });
    await writeNote(old, "After it filled");
    await sendPhotoNote(partner);
    await writeNote(partner, "See you at eight");
    await expect(noteRow(partner, "See you at eight")).toContainText("Delivered");
    await old.close();

    const next = await world.phone({ cloudAccount: role, cloud: "full", notifications: "granted" });
    await button(next, "Restore your counter").click();
    await expect(next.page.getByText("iCloud is full").first()).toBeVisible();
    await next.open("/notes");
    await expect(next.page.getByTestId("note")).toHaveCount(4);
    await expectNotesWidget(next, /See you at eight/);
  });
}

test("an earlier counter can be exported, brought back and deleted", async ({ world }) => {
  const counter = { days: 900, photos: 2, dates: [{ title: "Rome", date: "2025-08-01" }] };
  const { sam } = await pairedPhones(world, { counter: { photos: [3] } }, { counter });
  await sam.open("/settings");
  await button(sam, /^Earlier counters/).click();
  const card = sam.page.getByTestId("earlier-counter");
  await expect(card).toContainText("2 photos · 1 date");
  await sam.expectAccessible();
  const file = await sam.sharedFile(button(sam, "Export this counter"));
  expect(file.buffer.includes("Rome")).toBe(true);

  await button(sam, "Bring back").click();
  await button(sam, "Open sharing").click();
  await button(sam, "Leave sharing").click();
  await button(sam, "Leave and keep a copy").click();
  await expect(sam.page.getByText("Sharing has ended")).toBeVisible();
  await sam.open("/earlier");
  await button(sam, "Bring back").click();
  await button(sam, "Switch counters").click();
  await expect(sam.page.getByTestId("count")).toHaveText("900 days");

  await sam.open("/earlier");
  await expect(card).toContainText("With Alex");
  await button(sam, "Delete this counter").click();
  await button(sam, "Delete counter").click();
  await expect(sam.page.getByText("No earlier counters")).toBeVisible();
});

test("two who pair again get their notes back once both have said so", async ({ world }) => {
  const { alex, sam } = await phonesOnNotes(world);
  await writeNote(sam, "From the first time");
  await expect(noteRow(alex, "From the first time")).toBeVisible();
  await sam.open("/share");
  await button(sam, "Leave sharing").click();
  await button(sam, "Leave and keep a copy").click();
  await alex.open("/");
  await expect(alex.page.getByText("Sam has stopped sharing")).toBeVisible();

  await pair(alex, sam);
  for (const [phone, name] of [
    [sam, "Alex"],
    [alex, "Sam"],
  ] as const) {
    await phone.open("/");
    await button(phone, "Bring your notes back").click();
    await phone.expectAccessible();
    await button(phone, `Yes, it's ${name}`).click();
    await expect(button(phone, "Bring your notes back")).toBeHidden();
  }
  for (const phone of [alex, sam]) {
    await phone.open("/notes");
    await expect(noteRow(phone, "From the first time")).toBeVisible();
  }
});

test("sharing pauses when its space has gone, and nothing is deleted", async ({ world }) => {
  const { sam } = await pairedPhones(world);
  const { folders } = world.server.cloud;
  for (const address of folders.keys()) if (address.startsWith("shared")) folders.delete(address);
  await sam.restart();
  await expect(sam.page.getByText("Sharing is paused")).toBeVisible();
  await button(sam, "Choose what to do").click();
  await sam.expectAccessible();
  await button(sam, "Pair again").click();
  await expect(button(sam, "Create invite")).toBeVisible();
});

test("Welcome says when the cloud isn't cleared yet, or couldn't be searched", async ({
  world,
}) => {
  const old = await world.phone({ counter: {}, cloudAccount: "mine" });
  await expect(old.page.getByTestId("sync-hint")).toHaveText("Synced");
  const next = await world.phone({ cloudAccount: "mine", cloud: "unreachable" });
  await expect(next.page.getByText("Couldn't look in iCloud")).toBeVisible();
  await next.expectAccessible();
  await next.set({ cloud: "on" });
  await expect(button(next, "Restore your counter")).toBeVisible();

  await old.set({ online: false });
  await old.open("/settings");
  await button(old, "Delete all data").click();
  await expect(old.page.getByRole("dialog")).toContainText("is cleared once it can");
  await button(old, "Delete everything").click();
  await expect(old.page.getByText("iCloud isn't cleared yet")).toBeVisible();
  await old.set({ online: true });
  await expect(old.page.getByText("iCloud isn't cleared yet")).toBeHidden();
  expect(world.server.cloud.items("private")).toEqual([]);
});
