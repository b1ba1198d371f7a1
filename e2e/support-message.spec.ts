import { button, expect, test } from "./support";
import { noteRow, phonesOnNotes, writeNote } from "./support/notes";

test("a support message survives failures, and reaches PostgreSQL once", async ({ world }) => {
  const phone = await world.phone({ counter: {}, route: "/settings" });
  const { page } = phone;
  const message = "Hello'); DROP TABLE support_messages; <b>👩‍❤️‍👨</b>";
  const sendAndSee = async (words) => {
    await button(phone, "Send message").click();
    await expect(page.getByText(words)).toBeVisible();
  };

  await button(phone, "Contact support").click();
  await sendAndSee("Write your message first.");
  await page.getByLabel("Your message").fill(message);
  await page.getByLabel("Your email").fill("sam@example");
  await sendAndSee("Enter an address like");
  await phone.expectAccessible();
  await page.getByLabel("Your email").fill("sam@example.com ");

  await button(phone, "Back").click();
  await button(phone, "Keep editing").click();

  await world.databaseLink.cut();
  await sendAndSee("Our server is having trouble");
  await world.databaseLink.mend();
  const loseTheAnswer = (route) => route.fetch().then(() => route.abort());
  await page.route("**/v1/support", loseTheAnswer, { times: 1 });
  await sendAndSee("Check your connection");
  await sendAndSee("We'll write back to sam@example.com.");

  expect(await world.database.query("select * from support_messages")).toMatchObject([
    { message, reply_to: "sam@example.com", app_version: expect.any(String), platform: "ios" },
  ]);
  await button(phone, "Go back").click();
  await expect(page).toHaveURL("/settings");
});

test("an unsent support message is discarded only on request", async ({ world }) => {
  const phone = await world.phone({ counter: {}, route: "/support" });
  await phone.page.getByLabel("Your message").fill("Half a thought");
  await button(phone, "Back").click();
  await expect(phone.page).toHaveURL("/support");
  await button(phone, "Discard").click();
  await expect(phone.page).toHaveURL("/");
});

test("a report holds the partner's note only once the user adds it", async ({ world }) => {
  const { alex, sam } = await phonesOnNotes(world);
  await writeNote(alex, "Something unkind");
  async function report(edit) {
    await noteRow(sam, "Alex: Something unkind").getByRole("button").click();
    await button(sam, "Report").click();
    await expect(sam.page.getByRole("heading", { name: "Report a note" })).toBeVisible();
    await edit();
    await button(sam, "Send message").click();
    await button(sam, "Go back").click();
  }

  await report(() => sam.expectAccessible());
  await report(() => button(sam, "Add the note").click());
  expect(await world.database.query("select message from support_messages order by 1")).toEqual([
    { message: "I'm reporting a note that I received." },
    { message: "I'm reporting a note that I received.\n\n“Something unkind”" },
  ]);

  await noteRow(alex, "You: Something unkind").getByRole("button").click();
  await expect(button(alex, "Unsend")).toBeVisible();
  await expect(button(alex, "Report")).toBeHidden();
});
