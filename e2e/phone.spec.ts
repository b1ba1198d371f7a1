import sharp from "sharp";

import { expect, photo, test } from "./support";
import { nodeCipher } from "../dev/testing/crypto";
import { toDataUri } from "../dev/testing/images";

test("a closed app has no views, and the phone's settings outlive it", async ({ world }) => {
  const phone = await world.phone({
    now: "2026-04-10 23:50",
    timeZone: "Asia/Seoul",
    couple: "day99",
  });
  await phone.set({ online: false });
  await phone.close();
  await expect(phone.page.locator("#root [inert]")).toBeEmpty();
  await world.moveClock({ minutes: 11 });
  await phone.runBackgroundTask();
  expect(await phone.storeState()).toBeUndefined();

  await (await phone.widget("small")).click();
  await expect(phone.page.getByRole("region", { name: "Home Screen" })).toBeHidden();
  expect(await phone.today()).toBe("2026-04-11");
  expect(await phone.inspect()).toMatchObject({ appOpen: true, online: false, errors: [] });
});

test("the phone's cipher and Node's open each other's work", async ({ world }) => {
  const { page } = await world.phone();
  const [key, plain, associated] = [32, 50, 9].map((size) => new Uint8Array(size).fill(size));
  const onPhone = (method, ...args) =>
    page.evaluate(
      ([name, given]) => window.phone.appServices().cipher[name](...given),
      [method, args],
    );

  const sealed = await onPhone("encrypt", key, plain, associated);
  expect(await nodeCipher.decrypt(key, sealed, associated)).toEqual(plain);
  const fromNode = await nodeCipher.encrypt(key, plain, associated);
  expect(await onPhone("decrypt", key, fromNode, associated)).toEqual(plain);
  await expect(onPhone("decrypt", key, fromNode, plain)).rejects.toThrow();
});

test("the image editor turns a photo upright and drops its metadata", async ({ world }) => {
  const { page } = await world.phone();
  const { buffer } = await photo("red", 400, 200);
  const sideways = await sharp(buffer).withMetadata({ orientation: 6 }).toBuffer();
  const jpeg = await page.evaluate(async (uri) => {
    const { images } = window.phone.appServices();
    return images.render(uri, { size: await images.measure(uri), quality: 0.8 });
  }, toDataUri(sideways));

  const { width, height, format, exif } = await sharp(jpeg).metadata();
  expect({ width, height, format, exif }).toEqual({ width: 200, height: 400, format: "jpeg" });
});

test("a push crosses the server to a closed phone's Lock Screen", async ({ world }) => {
  const sender = await world.phone();
  const receiver = await world.phone({ notifications: "granted" });
  const token = await receiver.page.evaluate(() => window.phone.appServices().push.register());
  await receiver.close();
  await receiver.show("lock");
  await sender.page.evaluate((push) => window.phone.appServices().push.notifyPartner(push), {
    token,
    alert: true,
  });

  await expect(receiver.page.getByText("Your partner left you a note.")).toBeVisible();
  await receiver.tapAlert();
  expect(await receiver.inspect()).toMatchObject({ appOpen: true, alerts: [] });
});

test("a reminder's tap opens its card from a closed app, and Photos keeps it", async ({
  world,
}) => {
  const phone = await world.phone({ couple: "day99", notifications: "granted" });
  await expect.poll(async () => (await phone.inspect()).scheduled).not.toEqual([]);
  await phone.close();
  await world.moveClock({ days: 1 });
  await phone.tapAlert();
  await expect(phone.page).toHaveURL(/card\?key=d100/);

  await phone.page.getByRole("button", { name: /^Save/ }).click();
  await expect.poll(async () => (await phone.inspect()).keptImages).toEqual(["saved"]);
  const [card] = await phone.images("saved");
  expect(await sharp(card).metadata()).toMatchObject({ format: "png", width: 1080, height: 1920 });
});

test("an uncaught error is held against the test", async ({ world }) => {
  const { page } = await world.phone();
  await page.evaluate(() => reportError(new Error("Left uncaught")));
  await expect.poll(() => world.faults.splice(0).join()).toContain("Left uncaught");
});
