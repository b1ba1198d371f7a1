import { button, expect, photo, test } from "./support";
import { pairedPhones } from "./support/pair";
import {
  acceptOnScreen,
  enterCode,
  inviteOnScreen,
  photosOn,
  skipFirstMinutesOn,
} from "./support/sharing";

test("a code entered within 48 hours gives the same start date and photo, with the inviter closed", async ({
  world,
}) => {
  const alex = await world.phone({ counter: { startDate: "2025-02-14", photos: 1 } });
  await button(alex, /Invite your partner/).click();
  await button(alex, "Create invite").click();
  await expect(alex.page.getByText("Write a name for your partner to see.")).toBeVisible();
  await alex.expectAccessible();
  const code = await inviteOnScreen(alex);
  await expect(alex.page.getByText(/Works once · 4[78] hours left/)).toBeVisible();
  await alex.expectAccessible();
  const photos = await photosOn(alex);
  expect(photos).toHaveLength(1);
  await alex.close();
  await world.moveClock({ hours: 47 });

  const sam = await world.phone();
  await button(sam, "Join your partner").click();
  await sam.expectAccessible();
  await sam.page
    .getByLabel("Invite code")
    .pressSequentially(code.toLowerCase().replaceAll("0", "o"));
  await sam.page.keyboard.press("Enter");
  await expect(sam.page.getByText("Since February 14, 2025")).toBeVisible();
  await sam.expectAccessible();
  await acceptOnScreen(sam);
  await expect(sam.page.getByTestId("count")).toHaveText("488 days");
  await expect.poll(() => photosOn(sam)).toEqual(photos);
  await expect(await sam.widget("small")).toHaveAccessibleName(/488 days/);

  await alex.open("/share");
  await sam.open("/share");
  await expect(alex.page.getByRole("heading", { name: "You and Sam" })).toBeVisible();
  await expect(sam.page.getByRole("heading", { name: "You and Alex" })).toBeVisible();
  const [alexs, sams] = [alex, sam].map(({ page }) =>
    page.getByRole("img", { name: "Safety number" }),
  );
  await expect(alexs).toHaveText(/^\d{40}$/);
  await expect(sams).toHaveText(await alexs.textContent());
  await alex.expectAccessible();
});

test("a code used after 48 hours shows that the invite expired", async ({ world }) => {
  const alex = await world.phone({ counter: {} });
  const code = await inviteOnScreen(alex);
  await world.moveClock({ hours: 48, minutes: 1 });

  const sam = await world.phone({ route: "/join" });
  await enterCode(sam, code);
  await expect(sam.page.getByText("Invite expired", { exact: true })).toBeVisible();
  await expect(button(alex, "Create invite")).toBeVisible();
});

test("the shared link joins from a cold start", async ({ world }) => {
  const alex = await world.phone({ counter: {} });
  await inviteOnScreen(alex);
  await button(alex, "Share link").click();
  const [message] = (await alex.inspect()).sharedTexts;
  const link = new URL(/http\S+/.exec(message)[0]);
  expect(link.origin).toBe(new URL(world.server.url).origin);

  const sam = await world.phone({ route: link.pathname + link.hash });
  await acceptOnScreen(sam);
  await expect(sam.page.getByTestId("count")).toHaveText("99 days");
});

test("a picture of the QR code joins, and any other picture says why not", async ({ world }) => {
  const alex = await world.phone({ counter: {}, deviceScaleFactor: 2 });
  await inviteOnScreen(alex);
  const buffer = await alex.page.getByRole("group", { name: "Your invite" }).screenshot();

  const sam = await world.phone({ route: "/join" });
  await sam.pick(button(sam, "Pick QR image"), await photo("red"));
  await expect(sam.page.getByText("No QR code in that image")).toBeVisible();
  await sam.pick(button(sam, "Pick QR image"), {
    name: "invite.png",
    mimeType: "image/png",
    buffer,
  });
  await acceptOnScreen(sam);
  await expect(alex.page.getByRole("heading", { name: "You and Sam" })).toBeVisible();
});

test("the camera joins once it is allowed and sees an invite", async ({ world }) => {
  const alex = await world.phone({ counter: {} });
  const code = await alex.invite("Alex");
  const sam = await world.phone({ route: "/join", cameraAccess: "denied" });
  await button(sam, "Scan QR code").click();
  await button(sam, "Open settings").click();
  expect((await sam.inspect()).openedLinks).toEqual(["app-settings:"]);

  await sam.set({ cameraAccess: "granted", cameraSees: "https://cafe.example/menu" });
  await button(sam, "Scan QR code").click();
  await expect(sam.page.getByText("That QR code isn't an invite")).toBeVisible();
  await sam.expectAccessible();
  await sam.set({ cameraSees: `${world.server.url}/join#${code}` });
  await acceptOnScreen(sam);
});

test("a joiner with a counter picks a start date and what to bring", async ({ world }) => {
  const alex = await world.phone({ counter: { days: 99, photos: 1 } });
  await skipFirstMinutesOn(alex);
  const code = await alex.invite("Alex");
  const dates = [{ title: "Rome", date: "2025-08-01" }];
  const sam = await world.phone({ counter: { days: 120, photos: [3], dates }, route: "/share" });

  await enterCode(sam, `Count our days with me on SinceWe: ${world.server.url}/join#${code} xx`);
  await expect(sam.page.getByRole("radio", { name: "Theirs: Mar 8, 2026" })).toBeChecked();
  await sam.page.getByRole("radio", { name: "Yours: Feb 15, 2026" }).click();
  await sam.page.getByRole("checkbox", { name: /Rome/ }).click();
  await sam.expectAccessible();
  await acceptOnScreen(sam);

  await expect(alex.page.getByTestId("count")).toHaveText("120 days");
  await expect.poll(async () => (await photosOn(alex)).length).toBe(2);
  expect((await alex.storeState()).records.ledger.dates).toBeUndefined();
  await expect(alex.page.getByText("Sam changed your start date")).toBeVisible();
  await expect(
    alex.page.getByText("You now count from February 15, 2026. It was March 8, 2026."),
  ).toBeVisible();
  await expect(sam.page.getByText("changed your start date")).toBeHidden();
  await button(alex, "Dismiss").click();
  await expect(alex.page.getByText("changed your start date")).toBeHidden();
});

test("one partner's monthly Plus unlocks both phones, until it ends", async ({ world }) => {
  const { alex, sam } = await pairedPhones(world, { route: "/paywall" }, { route: "/studio" });
  const style = (phone, name) => phone.page.getByRole("radio", { name, exact: true });
  await expect(style(sam, "Polaroid, needs Plus")).toBeVisible();

  await alex.page.getByRole("radio", { name: /^Monthly/ }).click();
  await button(alex, "Subscribe").click();
  await expect(style(sam, "Polaroid")).toBeVisible();
  await sam.open("/paywall");
  await expect(sam.page.getByText("Plus is shared by your partner")).toBeVisible();
  await button(sam, "Close").click();

  await alex.atStore("stopRenewing");
  await world.moveClock({ days: 31 });
  await alex.open("/studio");
  for (const phone of [alex, sam]) await expect(style(phone, "Polaroid, needs Plus")).toBeVisible();
});

test("Share follows the partner's name and notifications", async ({ world }) => {
  const { alex, sam } = await pairedPhones(
    world,
    { route: "/share" },
    { route: "/share", notifications: "granted" },
  );
  const status = alex.page.getByText("Their notifications").locator("../..");
  await expect(status).toHaveText(/OnAs of today at 12:\d\d/);

  await sam.show("home");
  await sam.set({ notifications: "denied" });
  await sam.open();
  await expect(status).toContainText("Off");

  await button(sam, /^Your name/).click();
  await sam.page.getByRole("textbox", { name: "Your name" }).fill(" Sammy 🦊 ");
  await button(sam, "Save").click();
  await expect(alex.page.getByRole("heading", { name: "You and Sammy 🦊" })).toBeVisible();

  await sam.close();
  await world.moveClock({ days: 3 });
  await expect(status).toContainText("As of Jun 15, 2026");
});
