import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";

import { findQrCode, images } from "./images";
import { bitmaps } from "../../../modules/bitmaps";

jest.mock("expo-image-manipulator", () => ({ ImageManipulator: {}, SaveFormat: {} }));
jest.mock("../../../modules/bitmaps", () => ({ bitmaps: {} }));

/** The native objects that haven't been released. */
const held = new Set();

function native(fields) {
  const object = { ...fields, release: () => held.delete(object) };
  held.add(object);
  return object;
}

ImageManipulator.manipulate = (source) => {
  if (typeof source !== "string") expect(held).toContain(source);
  let image = typeof source === "string" ? { width: 4000, height: 3000, ground: "clear" } : source;
  async function saveAsync() {
    const file = new File(Paths.cache, "saved.jpg");
    file.create();
    file.write(`${image.width} on ${image.ground}`);
    return file;
  }
  return native({
    resize(size) {
      image = { ...image, ...size };
      return this;
    },
    renderAsync: async () => native({ ...image, saveAsync }),
  });
};
bitmaps.putOnWhite = async (image) => native({ ...image, ground: "white" });

afterEach(() => {
  expect(held.size).toBe(0);
  expect(Paths.cache.list()).toEqual([]);
});

test("an image is scaled and put on white before it is saved", async () => {
  const rendering = { size: { width: 40, height: 30 }, quality: 1 };
  expect(atob(await images.renderBase64("file:///a.png", rendering))).toBe("40 on white");
});

test.each([
  { needed: 700, widths: [730], text: "a link" },
  { needed: 1500, widths: [730, 2000], text: "a link" },
  { needed: Infinity, widths: [730, 2000], text: null },
])("a code that needs $needed pixels is sought at $widths", async ({ needed, widths, text }) => {
  bitmaps.readQrCode = jest.fn(async ({ width }) => (width >= needed ? "a link" : null));
  expect(await findQrCode("file:///still.jpg")).toBe(text);
  expect(bitmaps.readQrCode.mock.calls.map(([{ width }]) => width)).toEqual(widths);
});
