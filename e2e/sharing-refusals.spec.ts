import { button, expect, test } from "./support";
import { acceptOnScreen, enterCode, inviteOnScreen } from "./support/sharing";

async function expectRefusal(phone, text, message) {
  await enterCode(phone, text);
  await expect(phone.page.getByRole("alert").filter({ hasText: message })).toBeVisible();
}

test("each reason that a join can't go on has its own message", async ({ world }) => {
  const alex = await world.phone({ counter: {} });
  const code = await inviteOnScreen(alex);
  await expectRefusal(alex, code, "That's your own invite");

  const sam = await world.phone({ route: "/join" });
  await expectRefusal(sam, "AB3", "A code has 6 letters and digits");
  await expectRefusal(sam, code === "ZZZZZZ" ? "YYYYYY" : "ZZZZZZ", "No invite has that code");
  await sam.set({ online: false });
  await expectRefusal(sam, code, "You're offline");
  await sam.set({ online: true, cloud: "off" });
  await expectRefusal(sam, code, "iCloud is off");
  await sam.expectAccessible();
  await button(sam, "Turn on iCloud").click();
  await expect(sam.page.getByText("iCloud is off")).toBeHidden();

  const kim = await world.phone({ route: "/join", platform: "android" });
  await expectRefusal(kim, code, "That invite is for another kind of phone");

  await enterCode(sam, code);
  await acceptOnScreen(sam);
  await expectRefusal(kim, code, "Invite already used");
  await sam.open(`/join#${code}`);
  await expect(sam.page.getByText("You're already sharing")).toBeVisible();
  await button(sam, "Open sharing").click();
  await expect(button(sam, "Leave sharing")).toBeVisible();
});

test("with the cloud off Share asks to turn it on, and an invite can be cancelled", async ({
  world,
}) => {
  const alex = await world.phone({ counter: {}, cloud: "off", route: "/share" });
  await expect(alex.page.getByText("iCloud is off")).toBeVisible();
  await expect(button(alex, "Create invite")).toBeHidden();
  await button(alex, "Turn on iCloud").click();

  const code = await inviteOnScreen(alex);
  await button(alex, "Cancel invite").click();
  await button(alex, "Cancel it").click();
  await expect(button(alex, "Create invite")).toBeVisible();
  await expectRefusal(alex, code, "Invite expired");
});

test("a join whose answer is lost finishes by itself at the next launch", async ({ world }) => {
  const alex = await world.phone({ counter: {} });
  const sam = await world.phone({ route: `/join#${await alex.invite("Alex")}` });
  await sam.page.route("**/v1/invites/accept", (route) => route.fetch().then(() => route.abort()));
  await sam.page.getByLabel("Your name").fill("Sam");
  await button(sam, "Join Alex").click();
  await expect(sam.page.getByText("Joining Alex was cut short")).toBeVisible();
  await sam.expectAccessible();

  await sam.close();
  await sam.page.unrouteAll({ behavior: "wait" });
  await sam.open();
  await expect(sam.page.getByTestId("count")).toHaveText("99 days");
  await expect(alex.page.getByText("You and Sam are connected")).toBeVisible();
});
