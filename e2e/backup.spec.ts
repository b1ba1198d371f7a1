import { createHash } from "node:crypto";

import { recordsIn } from "@/domain/backup/records";

import { button, expect, photo, test } from "./support";
import { pairedPhones } from "./support/pair";

const counter = {
  startDate: "2020-02-29",
  photos: 2,
  dates: [{ title: "First trip 👩‍❤️‍👨", date: "2021-06-01" }],
  widget: { style: "polaroid", caption: "Us" },
};
const exportFrom = (phone) => phone.sharedFile(button(phone, "Export a backup"));
const choose = (phone, file) => phone.pick(button(phone, "Import a backup"), file);
const recordsOf = async (phone) => recordsIn((await phone.storeState()).records.ledger);

async function imagesOf(phone) {
  const files = Object.entries(await phone.files("files")).map(([name, bytes]) => [
    name.replace(/^shelves\/[^/]+\//, ""),
    createHash("sha256").update(bytes).digest("hex"),
  ]);
  return Object.fromEntries(files);
}

test("export, delete all data and import brings back every record and image", async ({ world }) => {
  const phone = await world.phone({ counter, route: "/settings" });
  const { page } = phone;
  await page.getByRole("switch", { name: "Hide note text" }).click();
  const file = await exportFrom(phone);
  const [records, images] = [await recordsOf(phone), await imagesOf(phone)];
  expect(file.name).toBe("SinceWe 2026-06-15.zip");
  expect(Object.keys(images)).toHaveLength(2);

  await button(phone, "Delete all data").click();
  await button(phone, "Delete everything").click();
  await expect(page).toHaveURL("/welcome");
  await expect.poll(() => phone.files("files")).toEqual({});

  await choose(phone, { ...file, name: "backup (1).ZIP" });
  await expect(page.getByRole("dialog")).toContainText(/February 29, 2020.*Photos2.*Dates1/);
  await phone.expectAccessible();
  await button(phone, "Import backup").click();
  await expect(page.getByTestId("count")).toHaveText("2,298 days");

  await phone.restart();
  expect(await recordsOf(phone)).toEqual(records);
  expect(await imagesOf(phone)).toEqual(images);
  await expect(await phone.widget("small")).toHaveAccessibleName(/2,298/);
});

test("a bad file or a cancelled import changes nothing, and a confirmed one replaces", async ({
  world,
}) => {
  const phone = await world.phone({ counter, route: "/settings" });
  const { page } = phone;
  const file = await exportFrom(phone);
  await phone.saveChanges({ counter: { only: { startDate: "2024-01-01" } } });
  const before = await recordsOf(phone);

  await choose(phone, { ...file, buffer: file.buffer.subarray(0, -100) });
  await expect(page.getByText("That backup is cut short")).toBeVisible();
  await choose(phone, await photo("red"));
  await expect(page.getByText("That file isn't a SinceWe backup")).toBeVisible();
  await choose(phone, file);
  await button(phone, "Cancel").click();
  expect(await recordsOf(phone)).toEqual(before);

  await choose(phone, file);
  await button(phone, "Replace everything").click();
  await expect(page.getByRole("button", { name: /Since February 29, 2020/ })).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a long export shows its progress, and can be stopped", async ({ world }) => {
  const phone = await world.phone({ counter: { notes: 5000 }, cloud: "off", route: "/settings" });
  const { page } = phone;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setCPUThrottlingRate", { rate: 20 });

  await button(phone, "Export a backup").click();
  await expect(page.getByRole("progressbar", { name: "Export a backup" })).toBeVisible();
  await button(phone, "Stop").dispatchEvent("click");
  await devTools.send("Emulation.setCPUThrottlingRate", { rate: 1 });
  await expect(page.getByText("Stopped. Nothing has been changed.")).toBeVisible();
  expect(await phone.files("shared")).toEqual({});
});

test("while sharing, an import adds what is missing on both phones", async ({ world }) => {
  const { alex, sam } = await pairedPhones(world, { counter });
  const datesOf = async (phone) => (await recordsOf(phone)).dates;
  await alex.open("/settings");
  const [file, dates] = [await exportFrom(alex), await datesOf(alex)];
  await alex.saveChanges({ dates: { [Object.keys(dates)[0]]: null } });
  await expect.poll(() => datesOf(sam)).toEqual({});

  await choose(alex, file);
  await expect(button(alex, "Leave sharing and replace")).toBeVisible();
  await button(alex, "Add what's missing").click();
  await expect.poll(() => datesOf(sam)).toMatchObject(dates);
  expect(await datesOf(alex)).toMatchObject(dates);
});
