import { button, expect, test } from "./support";
import { pairedPhones } from "./support/pair";
import { acceptOnScreen, inviteOnScreen, photosOn } from "./support/sharing";
import { ownDate } from "../dev/samples/dates";

async function leave(phone, choice = "Leave and keep a copy") {
  await phone.open("/share");
  await button(phone, "Leave sharing").click();
  await button(phone, choice).click();
}

test("the inviter leaves, and the partner is told and keeps a quiet copy", async ({ world }) => {
  const { alex, sam } = await pairedPhones(
    world,
    { counter: { photos: 1 } },
    { notifications: "granted" },
  );
  const reminders = async () => (await sam.inspect()).scheduled.length;
  await expect.poll(reminders).toBeGreaterThan(0);
  await leave(alex);
  await expect(button(alex, /Invite your partner/)).toBeVisible();

  await expect(sam.page.getByText("Alex has stopped sharing")).toBeVisible();
  await button(sam, "Choose what to keep").click();
  await sam.expectAccessible();
  await button(sam, "Keep it, with reminders off").click();
  await expect(sam.page.getByText("Alex has stopped sharing")).toBeHidden();
  await expect.poll(reminders).toBe(0);
  await expect(sam.page.getByTestId("count")).toHaveText("99 days");
  for (const phone of [alex, sam]) expect(await photosOn(phone)).toHaveLength(1);
  await expect.poll(() => world.server.cloud.items("shared").length).toBe(0);
});

test("the joiner leaves offline and erases their copy, and the partner is told once they are online", async ({
  world,
}) => {
  const { alex, sam } = await pairedPhones(world);
  await sam.set({ online: false });
  await leave(sam, "Leave and erase your copy");
  await button(sam, "Erase everything").click();
  await expect(sam.page.getByLabel("Start date")).toBeVisible();
  await expect(button(alex, /You and Sam/)).toBeVisible();

  await sam.restart();
  await sam.set({ online: true });
  await button(alex, "Choose what to keep").click();
  await button(alex, "Keep everything").click();
  await expect(alex.page.getByText("Sam has stopped sharing")).toBeHidden();
  await expect(alex.page.getByTestId("count")).toHaveText("99 days");
});

test("a replaced phone goes on sharing after the old one is wiped", async ({ world }) => {
  const { alex, sam: old } = await pairedPhones(
    world,
    { counter: { photos: 1 } },
    { cloudAccount: "sam" },
  );
  const fresh = await world.phone({ cloudAccount: "sam", notifications: "granted" });
  await button(fresh, "Restore your counter").click();
  await expect(button(fresh, /You and Alex/)).toBeVisible();
  await expect.poll(async () => (await photosOn(fresh)).length).toBe(1);

  await old.restart("/share");
  await expect(old.page.getByText("This phone is disconnected")).toBeVisible();
  await expect(button(old, "Leave sharing")).toBeHidden();
  await old.open("/settings");
  await button(old, "Delete all data").click();
  await button(old, "Delete everything").click();
  await expect(old.page.getByLabel("Start date")).toBeVisible();

  // The old phone held its place in the relay's room.
  await expect.poll(async () => (await fresh.storeState()).relay.joined).toBe(true);
  await fresh.page.getByRole("radio", { name: /^Y\/M\/D/ }).click();
  await expect(alex.page.getByTestId("count")).toHaveText("3m 7d");
  await expect(button(alex, /You and Sam/)).toBeVisible();
});

test("a new partner gets nothing of the old one's", async ({ world }) => {
  const counter = {
    label: "Sam and me",
    photos: 1,
    dates: [{ title: "Sam's birthday", date: "1999-08-01" }],
  };
  const { alex, sam } = await pairedPhones(world, { counter });
  await sam.grantPlus("lifetime");
  const samsId = (await sam.storeState()).records.root.identity.memberId;
  const { id, ...rome } = ownDate({ id: crypto.randomUUID(), title: "Rome", date: "2025-08-01" });
  await sam.saveChanges({ dates: { [id]: { ...rome, addedBy: samsId } } });
  await sam.runBackgroundTask();
  await leave(alex);

  await button(alex, /Invite your partner/).click();
  await expect(alex.page.getByRole("radio", { name: "Someone new" })).toBeChecked();
  await expect(alex.page.getByRole("checkbox", { name: /Rome.*Added by Sam/ })).not.toBeChecked();
  // Like a date from format 1, it names no author.
  await expect(alex.page.getByRole("checkbox", { name: /Sam's birthday/ })).not.toBeChecked();
  await alex.page.getByRole("checkbox", { name: /Photo 1/, checked: true }).click();
  await alex.page.getByLabel("Your new start date").fill("2026-06-05");
  await alex.expectAccessible();
  const robin = await world.phone({ route: `/join#${await inviteOnScreen(alex)}` });
  await acceptOnScreen(robin, "Robin");
  await expect(alex.page.getByRole("heading", { name: "You and Robin" })).toBeVisible();
  for (const phone of [alex, robin]) await phone.runBackgroundTask();

  await expect(robin.page.getByTestId("count")).toHaveText("10 days");
  expect(JSON.stringify(await robin.storeState())).not.toMatch(
    new RegExp(`"Sam|Rome|${samsId}|"plan":"lifetime"`),
  );
  expect(await robin.files("files")).toEqual({});

  await leave(alex);
  await expect(button(alex, /Invite your partner/)).toBeVisible();
  await alex.open("/settings");
  await button(alex, /^Earlier counters/).click();
  await button(alex, "Bring back").click();
  await button(alex, "Switch counters").click();
  await expect(alex.page.getByTestId("count")).toHaveText("99 days");
  expect(await photosOn(alex)).toHaveLength(1);
});
