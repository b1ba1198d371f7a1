import { expect, test } from "./support";

const counter = { days: 400, photos: 1, dates: [{ title: "Lisbon", date: "2027-05-01" }] };
const hint = (phone) => phone.page.getByTestId("sync-hint");

test("a second phone is restored from the cloud, and the first one disconnects", async ({
  world,
}) => {
  const old = await world.phone({ counter, cloudAccount: "mine" });
  await expect(hint(old)).toHaveText("Synced");

  const fresh = await world.phone({ cloudAccount: "mine" });
  await expect(fresh.page.getByText("Your counter is in iCloud")).toBeVisible();
  await fresh.expectAccessible();
  await fresh.page.getByRole("button", { name: "Restore your counter" }).click();
  await fresh.page.getByRole("button", { name: "Turn on notifications" }).click();
  await expect(hint(fresh)).toHaveText("Synced");

  expect(Object.values(await fresh.files("files"))).toEqual(
    Object.values(await old.files("files")),
  );
  await expect
    .poll(async () => JSON.stringify((await fresh.inspect()).scheduled))
    .toContain("Lisbon");
  await expect(await fresh.widget("small")).toHaveAccessibleName(/400/);

  await old.restart();
  await expect(old.page.getByText("This phone is disconnected")).toBeVisible();
  await old.expectAccessible();
});

test("where two counters meet, the user chooses", async ({ world }) => {
  const old = await world.phone({ counter, cloudAccount: "mine" });
  await expect(hint(old)).toHaveText("Synced");

  const fresh = await world.phone({
    counter: { days: 3 },
    cloudAccount: "mine",
    cloud: "unreachable",
  });
  await expect(hint(fresh)).toHaveText("Waiting to sync");
  await fresh.set({ cloud: "on" });
  await fresh.page.getByRole("button", { name: "Choose a counter" }).click();
  await fresh.expectAccessible();
  await fresh.page.getByRole("button", { name: "Restore from iCloud" }).click();
  await expect(hint(fresh)).toHaveText("Synced");
  await expect(await fresh.widget("small")).toHaveAccessibleName(/400/);
});

test("Settings names a cloud that is off, slow or full", async ({ world }) => {
  const phone = await world.phone({ counter, cloud: "off", route: "/settings" });
  const says = (words) => expect(phone.page.getByText(words, { exact: true }).last()).toBeVisible();
  await says("Sync is off");
  await phone.page.getByRole("button", { name: "Turn on iCloud" }).click();
  await says("Synced");

  await phone.set({ cloud: "slow" });
  await phone.saveChanges({ counter: { only: { label: "Married" } } });
  await says("Syncing…");
  await says("Synced");

  await phone.set({ cloud: "full" });
  await phone.saveChanges({ counter: { only: { label: "Since we met" } } });
  await says("iCloud is full");
});
