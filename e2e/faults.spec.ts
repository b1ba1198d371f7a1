import { button, expect, photo, test } from "./support";
import { noteRow, phonesOnNotes, writeNote } from "./support/notes";

const dates = [
  { title: "Lisbon", date: "2026-06-16" },
  { title: "Moving in", date: "2026-06-17" },
];

const statusOfNextPost = ({ page }) =>
  page
    .waitForResponse(
      (response) =>
        response.request().method() !== "OPTIONS" && /invites|support/.test(response.url()),
    )
    .then((response) => response.status());

test("with the database cut, notes flow, invites and support answer 503, and all recovers", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world);
  const solo = await world.phone({ counter: {}, route: "/share" });
  world.databaseLink.cut();

  await sam.restart("/notes");
  await writeNote(alex, "Still here");
  await expect(noteRow(sam, "Still here")).toBeVisible();
  await expect.poll(async () => (await sam.storeState()).relay.joined).toBe(true);
  await Promise.all([alex, sam].map((phone) => phone.set({ cloud: "unreachable" })));
  await writeNote(sam, "By the relay alone");
  await expect(noteRow(alex, "By the relay alone")).toBeVisible();

  await solo.page.getByLabel("Your name").fill("Kim");
  const [inviteStatus] = await Promise.all([
    statusOfNextPost(solo),
    button(solo, "Create invite").click(),
  ]);
  await expect(solo.page.getByText("Invites aren't answering")).toBeVisible();

  await alex.open("/support");
  await alex.page.getByLabel("Your message").fill("Is anyone there?");
  const [supportStatus] = await Promise.all([
    statusOfNextPost(alex),
    button(alex, "Send message").click(),
  ]);
  await expect(alex.page.getByText("Our server is having trouble")).toBeVisible();
  expect([inviteStatus, supportStatus]).toEqual([503, 503]);

  world.databaseLink.mend();
  await button(alex, "Send message").click();
  await expect(alex.page.getByText("Your message is sent")).toBeVisible();
  expect(await world.database.dump()).toContain("Is anyone there?");
  await button(solo, "Create invite").click();
  await expect(button(solo, "Copy code")).toBeVisible();
});

test("a full disk is named, keeps what was typed, and loses nothing", async ({ world }) => {
  const { alex, sam } = await phonesOnNotes(world, { counter: { days: 40 } });
  const complaint = alex.page.getByText("Your phone may be full");
  await alex.set({ diskFull: true });

  await alex.page.getByLabel("Write a note").fill("Room for this?");
  await button(alex, "Send").click();
  await expect(complaint).toBeVisible();
  await expect(alex.page.getByLabel("Write a note")).toHaveValue("Room for this?");

  await alex.set({ diskFull: false });
  await button(alex, "Send").click();
  await expect(noteRow(sam, "Room for this?")).toHaveCount(1);

  await alex.set({ diskFull: true });
  await alex.restart("/photos");
  await alex.pick(alex.page.getByRole("button", { name: /^Add/ }), await photo("teal"));
  await expect(complaint).toBeVisible();

  await alex.restart();
  await expect(alex.page.getByTestId("count")).toHaveText("40 days");
  await expect(await alex.widget("small")).toHaveAccessibleName(/40 days/);
});

test("a corrupt value is named, costs one record, and comes back from the cloud", async ({
  world,
}) => {
  const phone = await world.phone({ counter: { days: 40, dates } });
  const { page } = phone;
  await phone.runBackgroundTask();
  await phone.set({ cloud: "unreachable" });
  await page.evaluate(() => {
    const [key] = Object.entries(localStorage).find(
      ([name, value]) => name.includes("records/") && value.includes("Lisbon"),
    );
    localStorage.setItem(key, '{"format":1,"value":{"fie');
  });

  await phone.restart("/dates");
  await expect(page.getByText("Part of your saved data couldn't be read")).toBeVisible();
  await expect(page.getByText("Moving in")).toBeVisible();
  await expect(page.getByText("Lisbon")).toBeHidden();

  await phone.set({ cloud: "on" });
  await expect(page.getByText("Lisbon")).toBeVisible();
});

test("a missing photo file is named, hides nothing else, and comes back from the cloud", async ({
  world,
}) => {
  const phone = await world.phone({ counter: { days: 40, photos: 1 } });
  const { page } = phone;
  await phone.runBackgroundTask();
  const before = await phone.files("files");
  await phone.set({ cloud: "unreachable" });
  await page.evaluate(
    (name) => window.phone.appServices().files.remove(name),
    Object.keys(before)[0],
  );

  await phone.restart();
  await expect(page.getByTestId("count")).toHaveText("40 days");
  await expect(await phone.widget("small")).toHaveAccessibleName(/40 days/);
  await phone.open("/photos");
  await expect(page.getByText("Not on this phone")).toBeVisible();

  await phone.set({ cloud: "on" });
  await phone.runBackgroundTask();
  await expect(page.getByText("Not on this phone")).toBeHidden();
  expect(await phone.files("files")).toEqual(before);
});
