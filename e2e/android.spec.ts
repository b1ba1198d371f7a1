import { isJpeg } from "@/domain/photos/isJpeg";

import { expect, test } from "./support";
import {
  expectNotesWidget,
  noteRow,
  phonesOnNotes,
  sendPhotoNote,
  writeNote,
} from "./support/notes";

const ANDROID = { platform: "android" } as const;

const sharedFiles = (world) =>
  [...world.server.drive.files.values()].filter(({ space }) => space === "drive");

async function expectSynced(phone) {
  await expect
    .poll(async () => {
      const { sync } = await phone.storeState();
      return sync.covered === sync.requested && sync.outcome.status;
    })
    .toBe("synced");
}

test("two Android phones pair on Google Drive, and a photo and a note cross", async ({ world }) => {
  const counter = { days: 99, photos: 1 };
  const { alex, sam } = await phonesOnNotes(world, { ...ANDROID, counter }, ANDROID);
  await writeNote(sam, "Hello from Sam");
  await expect(noteRow(alex, "Sam: Hello from Sam")).toBeVisible();

  const widget = await sam.widget("small");
  await expect(widget).toHaveAccessibleName(/99 days/);
  await expect(widget.locator("image")).toBeVisible();

  const files = sharedFiles(world);
  const owners = files.filter(({ openToLink }) => openToLink).map(({ owner }) => owner);
  expect(owners).toEqual(["phone-1", "phone-2"]);
  const contents = files.flatMap(({ content }) => content ?? []);
  expect(contents.length).toBeGreaterThan(2);
  for (const content of contents) {
    expect(isJpeg(content)).toBe(false);
    expect(content.toString()).not.toMatch(/Hello from Sam|startDate/);
  }
  expect(world.server.cloud.items("shared")).toEqual([]);
  for (const phone of [alex, sam]) expect((await phone.inspect()).errors).toEqual([]);
});

test("with no distributor, notes come by background sync and raise alerts", async ({ world }) => {
  const { alex, sam } = await phonesOnNotes(world, ANDROID, { ...ANDROID, pushDistributor: false });
  await sam.close();
  await sendPhotoNote(alex);
  await writeNote(alex, "Sleep well");
  await expectSynced(alex);
  await alex.close();
  expect(world.server.pushes).toEqual([]);
  expect((await sam.inspect()).alerts).toEqual([]);

  await sam.runBackgroundTask();
  expect((await sam.inspect()).alerts).toMatchObject([
    { title: "Alex", body: expect.stringMatching(/photo/i) },
    { title: "Alex", body: "Sleep well" },
  ]);
  await expectNotesWidget(sam, "Note from Alex: Sleep well");

  await sam.tapAlert();
  await expect(noteRow(sam, "Alex: a photo")).toBeVisible();
});

test("a new Android phone turns Google Drive on, and is offered its counter", async ({ world }) => {
  const sameAccount = { ...ANDROID, cloudAccount: "alex" };
  const old = await world.phone({ ...sameAccount, counter: { days: 99 } });
  await expectSynced(old);
  await old.close();

  const { page } = await world.phone({ ...sameAccount, cloud: "off" });
  await page.getByRole("button", { name: "Restore from Google Drive" }).click();
  await page.getByRole("button", { name: "Restore your counter" }).click();
  await expect(page.getByTestId("count")).toHaveText(/99\s*days/);
});

test("a new Android phone says so when its Google Drive holds no counter", async ({ world }) => {
  const { page } = await world.phone({ ...ANDROID, cloud: "off" });
  await page.getByRole("button", { name: "Restore from Google Drive" }).click();
  await expect(page.getByText("There's no counter in this Google Drive yet.")).toBeVisible();
});

test("the paywall says that Plus can't be bought on this phone", async ({ world }) => {
  const phone = await world.phone({ ...ANDROID, counter: {}, route: "/paywall" });
  const { page } = phone;
  await expect(page.getByText("Plus can't be bought on this phone")).toBeInViewport();
  await expect(page.getByRole("button", { name: /Subscribe|trial|Restore/ })).toHaveCount(0);
  await phone.expectAccessible();
});
