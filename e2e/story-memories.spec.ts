import { button, expect, photo, test } from "./support";
import { noteRow, phonesOnNotes, writeNote } from "./support/notes";
import { pairedPhones } from "./support/pair";
import type { Phone } from "./support/phone";

const startDate = "2026-01-20";

const tab = ({ page }: Phone, name: string) => page.getByRole("tab", { name }).click();

async function beginMemory(phone: Phone, text: string) {
  await button(phone, "Add your memory").click();
  await phone.page.getByLabel("What happened").fill(text);
}

test("each partner keeps a memory of a milestone, and both move by backup", async ({ world }) => {
  const route = "/dates";
  const alexs = { counter: { startDate }, plus: "lifetime", route } as const;
  const { alex, sam } = await pairedPhones(world, alexs, { route });
  await button(alex, "Memories of 4 months").click();
  await beginMemory(alex, "The picnic");
  const notAPhoto = { name: "a.jpg", mimeType: "image/jpeg", buffer: Buffer.from("text") };
  await alex.pick(button(alex, "Add a photo"), notAPhoto);
  await expect(alex.page.getByText("That file couldn't be read as a photo.")).toBeVisible();
  await alex.pick(button(alex, "Add a photo"), await photo("teal"));
  await expect(button(alex, "Remove the photo")).toBeVisible();
  await alex.expectAccessible();
  await button(alex, "Save memory").click();

  await button(sam, "Alex: The picnic").click();
  await beginMemory(sam, "The ants");
  await button(sam, "Save memory").click();
  await expect(alex.page.getByRole("group", { name: "Sam" })).toContainText("The ants");
  await alex.expectAccessible();

  await alex.open("/settings");
  const file = await alex.sharedFile(button(alex, "Export a backup"));
  const fresh = await world.phone({ cloud: "off", notifications: "granted" });
  await fresh.pick(button(fresh, "Import a backup"), file);
  await button(fresh, "Import backup").click();
  await expect(fresh.page.getByText("Your backup is imported.")).toBeVisible();
  await fresh.restart("/dates");
  await button(fresh, "Sam: The ants").scrollIntoViewIfNeeded();
  await expect(button(fresh, "You: The picnic").locator("img")).toBeAttached();
  await fresh.expectAccessible();
});

test("an own date's memory is edited, outlives its date, and is deleted", async ({ world }) => {
  const dates = [{ title: "Lisbon", date: "2026-06-01", kind: "countdown" as const }];
  const phone = await world.phone({ counter: { days: 800, dates }, route: "/dates" });
  const { page } = phone;
  await button(phone, "Edit Lisbon").click();
  await button(phone, "Memories of Jun 1, 2026").click();
  await beginMemory(phone, "a".repeat(501));
  await button(phone, "Save memory").click();
  await expect(page.getByText("Keep it to 500 characters.")).toBeVisible();
  await page.getByLabel("What happened").fill("Custard tarts");
  await button(phone, "Add a photo with Plus").click();
  await button(phone, "Start free trial").click();
  await expect(button(phone, "Add a photo")).toBeVisible();
  await button(phone, "Save memory").click();
  await button(phone, "Back").click();

  await button(phone, "Delete date").click();
  await button(phone, "Delete").click();
  await button(phone, "You: Custard tarts").click();
  await expect(page.getByRole("heading", { name: "Lisbon" })).toBeVisible();
  await button(phone, "Edit your memory").click();
  await page.getByLabel("What happened").fill("Six custard tarts");
  await button(phone, "Save memory").click();
  await expect(page.getByRole("group", { name: "You" })).toHaveText("YouSix custard tarts");
  await button(phone, "Edit your memory").click();
  await button(phone, "Delete memory").click();
  await button(phone, "Delete").click();
  await expect(page.getByText("There's no memory here")).toBeVisible();
});

test("On this day brings a memory or a hearted note to Home, unless it is kept quiet", async ({
  world,
}) => {
  const memories = [{ occasionKey: "month_1", text: "The picnic" }];
  const { alex, sam } = await phonesOnNotes(world, { counter: { startDate, memories } });
  await writeNote(alex, "Marry me");
  await noteRow(sam, "Marry me").getByRole("button").first().click();
  await sam.page.getByRole("dialog").getByRole("button", { name: /heart/i }).click();
  await tab(sam, "Home");

  await world.moveClock({ days: 5 });
  await button(sam, "4 months ago today: 1 month. The picnic").click();
  await expect(sam.page.getByRole("group", { name: "Alex" })).toContainText("The picnic");
  await button(sam, "Back").click();

  await world.moveClock({ days: 25 });
  await expect(button(sam, "1 month ago today: Marry me")).toBeInViewport();
  await sam.expectAccessible();
  await sam.saveChanges({ preferences: { only: { quiet: true } } });
  await expect(sam.page.getByText("ago today")).toBeHidden();
});
