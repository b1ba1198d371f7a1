import { button, expect, test } from "./support";
import { pairedPhones } from "./support/pair";
import type { Phone } from "./support/phone";

async function fillBirthday(phone: Phone, title: string, date: string) {
  await button(phone, "Add").click();
  await phone.page.getByLabel("Title").fill(title);
  await phone.page.getByRole("radio", { name: "Birthday" }).click();
  await phone.page.getByLabel("Date", { exact: true }).fill(date);
}

test("a birthday reaches the partner with its age, reminder and card", async ({ world }) => {
  const both = { route: "/dates", notifications: "granted" } as const;
  const { alex, sam } = await pairedPhones(world, both, both);
  await fillBirthday(alex, "Sam's birthday", "1996-06-20");
  await expect(alex.page.getByRole("switch", { name: "Show the age" })).toBeChecked();
  await alex.expectAccessible();
  await button(alex, "Save date").click();
  await expect(button(sam, "Sam's birthday, Jun 20, 2026 · Turns 30, 5 days to go")).toBeVisible();
  const reminder = expect.objectContaining({
    title: "Sam's birthday",
    body: "Turns 30 today. The birthday card is ready.",
    day: "2026-06-20",
  });
  await expect.poll(async () => (await sam.inspect()).scheduled).toContainEqual(reminder);

  await world.moveClock({ days: 5 });
  await sam.page.getByRole("tab", { name: "Home" }).click();
  await expect(sam.page.getByRole("group", { name: "Today" })).toContainText("Happy birthday");
  await button(sam, "Open your card").click();
  const name = "Sam's birthday: 30 trips round the sun, June 20, 2026";
  await expect(sam.page.getByRole("img", { name, exact: true })).toBeVisible();
  await expect(sam.page.getByRole("radio", { name: "Party" })).toBeChecked();
  await sam.expectAccessible();
});

test("a birthday with no year comes round with no age", async ({ world }) => {
  const phone = await world.phone({ counter: {}, route: "/dates" });
  const { page } = phone;
  await fillBirthday(phone, "Mia", "2026-06-20");
  await expect(page.getByText("Only the day and month are saved.")).toBeVisible();
  await button(phone, "Save date").click();
  await expect(button(phone, "Mia, Sat, Jun 20, 2026, 5 days to go")).toBeVisible();

  await world.setClock("2027-06-20 12:00");
  await button(phone, "Edit Mia").click();
  await expect(page.getByLabel("Date", { exact: true })).toHaveValue("2027-06-20");
  await expect(page.getByRole("switch", { name: "Show the age" })).not.toBeChecked();
  await button(phone, "Close").click();
  await button(phone, "Mia, Sun, Jun 20, 2027, Today is the day").click();
  await expect(page.getByRole("img", { name: "Mia: Happy birthday, June 20, 2027" })).toBeVisible();
});
