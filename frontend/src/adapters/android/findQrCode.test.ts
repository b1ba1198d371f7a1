import QRCode from "qrcode";
import sharp from "sharp";
import { expect, test } from "vitest";

import { CLOSE_LOOK, findQrCode, GLANCE } from "./findQrCode";
import { plainPhoto, sharpImageEditor, toDataUri } from "../../../../dev/testing/images";

const LINK = "https://sincewe.example.com/join#7K2M9Q";

async function pictureOfCode({ width, height, side, turn = 0 }) {
  const background = "#151318";
  const code = sharp(await QRCode.toBuffer(LINK, { width: side })).rotate(turn, { background });
  const picture = sharp({ create: { width, height, channels: 3, background } });
  const input = await code.blur(1).toBuffer();
  return toDataUri(await picture.composite([{ input }]).jpeg().toBuffer());
}

test("a glance reads a code that the camera holds askew", async () => {
  const still = await pictureOfCode({ width: 960, height: 1280, side: 480, turn: 17 });
  expect(await findQrCode(sharpImageEditor, still, GLANCE)).toBe(LINK);
});

test("a close look reads a small code in a screenshot", async () => {
  const screenshot = await pictureOfCode({ width: 1080, height: 2400, side: 200 });
  expect(await findQrCode(sharpImageEditor, screenshot, CLOSE_LOOK)).toBe(LINK);
});

test("a photo with no code gives nothing", async () => {
  const photo = toDataUri(await plainPhoto("teal"));
  expect(await findQrCode(sharpImageEditor, photo, CLOSE_LOOK)).toBeNull();
});
