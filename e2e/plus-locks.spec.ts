import { button, expect, photo, test } from "./support";
import { phonesOnNotes, sendPhotoNote } from "./support/notes";

const counter = { days: 99, photos: 1 };
const radio = ({ page }, name) => page.getByRole("radio", { name, exact: true });
const toggle = ({ page }, name) => page.getByRole("switch", { name });
const buy = (phone) => button(phone, /^(Start free trial|Subscribe)$/).click();

for (const [route, role, name] of [
  ["/settings", "radio", "Jade"],
  ["/settings", "radio", "Midnight"],
  ["/settings", "switch", "Mark every 100 days"],
  ["/studio", "switch", "Rotate photos"],
] as const) {
  test(`buying from "${name}" turns it on`, async ({ world }) => {
    const phone = await world.phone({ counter, route });
    const option = phone.page.getByRole(role, { name, exact: true });
    await phone.page.getByRole(role, { name: `${name}, needs Plus` }).click();
    await buy(phone);
    await expect(option).toBeChecked();
    await expect(button(phone, "Discard changes")).toBeHidden();
    await phone.restart(route);
    await expect(option).toBeChecked();
  });
}

test("buying from an early reminder goes back to the date, with it on", async ({ world }) => {
  const phone = await world.phone({ counter, route: "/dates" });
  const title = phone.page.getByRole("textbox", { name: "Title" });
  await button(phone, "Add").click();
  await title.fill("Lisbon");
  await toggle(phone, "7 days before").click();
  await buy(phone);
  await expect(toggle(phone, "7 days before")).toBeChecked();
  await expect(title).toHaveValue("Lisbon");
});

test("buying from the caption puts the cursor in it", async ({ world }) => {
  const phone = await world.phone({ counter, route: "/studio" });
  await button(phone, /^Caption/).click();
  await buy(phone);
  await expect(phone.page.getByRole("textbox", { name: "Caption" })).toBeFocused();
});

test("buying from a second date opens its sheet", async ({ world }) => {
  const dates = [{ title: "Lisbon", date: "2026-07-01" }];
  const phone = await world.phone({ counter: { dates }, route: "/dates" });
  await button(phone, "Add").click();
  await buy(phone);
  await expect(phone.page.getByRole("dialog", { name: "New date" })).toBeVisible();
});

test("buying from a second photo opens the library, and the photos rotate", async ({ world }) => {
  const phone = await world.phone({ counter, route: "/photos" });
  await button(phone, "Add more with Plus").click();
  await phone.pick(button(phone, "Start free trial"), [await photo("red"), await photo("blue")]);
  await button(phone, "See next photo").click();
  await button(phone, "Keep this crop").click();
  await expect(phone.page.getByText(/^3 of 20/)).toBeVisible();
  await phone.open("/studio");
  await expect(toggle(phone, "Rotate photos")).toBeChecked();
});

test("buying from a fourth photo note goes on to pick the photo", async ({ world }) => {
  const { alex } = await phonesOnNotes(world);
  for (let sent = 0; sent < 3; sent += 1) await sendPhotoNote(alex);
  await button(alex, "Pick a photo").click();
  await alex.pick(button(alex, "Start free trial"), await photo("teal"));
  await expect(button(alex, "Send photo")).toBeVisible();
});

test("buying from a memory's photo goes on to pick it, and keeps the words", async ({ world }) => {
  const phone = await world.phone({ counter, route: "/dates" });
  const words = phone.page.getByLabel("What happened");
  await button(phone, "Memories of 3 months").click();
  await button(phone, "Add your memory").click();
  await words.fill("The picnic");
  await button(phone, "Add a photo with Plus").click();
  await phone.pick(button(phone, "Start free trial"), await photo("teal"));
  await expect(button(phone, "Remove the photo")).toBeVisible();
  await expect(words).toHaveValue("The picnic");
});

test("buying from a card's accent applies it, and not a style that was given up", async ({
  world,
}) => {
  const phone = await world.phone({ counter, route: "/card?key=d100" });
  await radio(phone, "Keepsake, needs Plus").click();
  await button(phone, "Close").click();
  await radio(phone, "Amber, needs Plus").click();
  await buy(phone);
  await expect(radio(phone, "Amber")).toBeChecked();
  await expect(radio(phone, "Thread")).toBeChecked();
});

test("a choice that was given up is not made by a later purchase", async ({ world }) => {
  const phone = await world.phone({ counter, route: "/settings" });
  await radio(phone, "Jade, needs Plus").click();
  await button(phone, "Close").click();
  await expect(phone.page).toHaveURL("/settings");
  await phone.open("/paywall");
  await buy(phone);
  await expect(radio(phone, "Jade")).toBeVisible();
  await expect(radio(phone, "Red")).toBeChecked();
});

test("trying a style after a lapse leaves the kept design alone", async ({ world }) => {
  const designed = { ...counter, widget: { style: "stamp" } };
  const phone = await world.phone({ counter: designed, route: "/studio" });
  await radio(phone, "Bold, needs Plus").click();
  await button(phone, "Close").click();
  await radio(phone, "Classic").click();
  await phone.grantPlus("monthly");
  await expect(radio(phone, "Stamp")).toBeChecked();
  await expect(button(phone, "Save")).toBeDisabled();
});
