import sharp from "sharp";

import { expect, test } from "./support";

const CORNERS = { northwest: "red", northeast: "lime", southwest: "blue", southeast: "white" };
const CORNER_CHANNELS = ["100", "010", "001", "111"];

/** How a camera stores an upright scene under each EXIF orientation. */
const STORED = [
  { orientation: 1, how: "upright", turn: (image) => image },
  { orientation: 6, how: "sideways", turn: (image) => image.rotate(270) },
  { orientation: 2, how: "mirrored", turn: (image) => image.flop() },
  { orientation: 5, how: "sideways and mirrored", turn: (image) => image.flop().rotate(270) },
];

async function cameraPhoto({ orientation, turn }) {
  const plain = (background, scale) => ({
    create: { width: 1512 * scale, height: 2016 * scale, channels: 3, background },
  });
  const quarters = Object.entries(CORNERS).map(([gravity, color]) => ({
    gravity,
    input: plain(color, 1),
  }));
  const scene = await sharp(plain("black", 2)).composite(quarters).jpeg().toBuffer();
  const buffer = await turn(sharp(scene))
    .withMetadata({ orientation })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 3230/100", GPSMapDatum: "WGS-84" },
    })
    .jpeg()
    .toBuffer();
  return { name: "IMG_0001.jpg", mimeType: "image/jpeg", buffer };
}

async function cornerChannels(image) {
  const pixels = await image.resize(2, 2, { fit: "fill" }).raw().toBuffer();
  return [...pixels]
    .map((channel) => (channel > 127 ? 1 : 0))
    .join("")
    .match(/.../g);
}

for (const stored of STORED) {
  test(`a photo stored ${stored.how} is kept upright, small and without its position`, async ({
    world,
  }) => {
    const original = await cameraPhoto(stored);
    expect(await sharp(original.buffer).metadata()).toMatchObject({
      orientation: stored.orientation,
    });
    expect(original.buffer.includes("WGS-84")).toBe(true);

    const phone = await world.phone({ counter: { days: 99 }, route: "/photos" });
    await phone.pick(phone.page.getByRole("button", { name: "Add a photo" }), original);
    await expect(phone.page.getByText("Added by you")).toBeVisible();

    const [kept] = Object.values(await phone.files("files")).map((bytes) => Buffer.from(bytes));
    const { width, height, exif, xmp } = await sharp(kept).metadata();
    expect({ width, height, exif, xmp }).toEqual({ width: 1536, height: 2048 });
    expect(kept.includes("WGS-84")).toBe(false);
    expect(await cornerChannels(sharp(kept))).toEqual(CORNER_CHANNELS);
  });
}

test("black lines on a transparent PNG are kept on white", async ({ world }) => {
  const lines = '<svg width="200" height="200"><path d="M0 0h100v200h100V100H0z"/></svg>';
  const buffer = await sharp(Buffer.from(lines)).png().toBuffer();
  const phone = await world.phone({ counter: { days: 99 }, route: "/photos" });
  const add = phone.page.getByRole("button", { name: "Add a photo" });
  await phone.pick(add, { name: "sketch.png", mimeType: "image/png", buffer });
  await expect(phone.page.getByText("Added by you")).toBeVisible();

  const [kept] = Object.values(await phone.files("files")).map((bytes) => Buffer.from(bytes));
  expect(await cornerChannels(sharp(kept))).toEqual(["000", "111", "111", "000"]);
});
