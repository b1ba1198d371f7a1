// Writes the measurements that `fitText` works from. Run it after adding or changing a widget font.
import { readFile, writeFile } from "node:fs/promises";

import { chromium } from "@playwright/test";
import { format } from "prettier";

import { chromiumOptions } from "../e2e/support/chromium";
import { COUNT_FONTS, TEXT_FONTS } from "../frontend/src/domain/widget/fonts";

const COUNT_CHARACTERS = " ,.0123456789Tadmosy";
const ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();

async function measure(name: string, characters: string): Promise<[string, unknown]> {
  const file = await readFile(
    new URL(`../frontend/assets/fonts/${name}.ttf`, import.meta.url),
    "base64",
  );
  const metrics = await page.evaluate(
    async (font) => {
      const source = `url(data:font/ttf;base64,${font.file})`;
      document.fonts.add(await new FontFace(font.name, source).load());
      const pen = new OffscreenCanvas(1, 1).getContext("2d")!;
      pen.font = `1000px "${font.name}"`;
      const digit = pen.measureText("7");
      return {
        ascent: digit.fontBoundingBoxAscent,
        descent: digit.fontBoundingBoxDescent,
        digitHeight: Math.round(digit.actualBoundingBoxAscent),
        characters: font.characters,
        advances: [...font.characters].map((each) => Math.ceil(pen.measureText(each).width)),
      };
    },
    { name, file, characters },
  );
  return [name, metrics];
}

const measured = await Promise.all([
  ...Object.values(TEXT_FONTS).map((name) => measure(name, ASCII)),
  ...Object.values(COUNT_FONTS).map((name) => measure(name, COUNT_CHARACTERS)),
]);
await browser.close();
await writeFile(
  new URL("../frontend/src/domain/widget/text/fontMetrics.json", import.meta.url),
  await format(JSON.stringify(Object.fromEntries(measured)), { parser: "json", printWidth: 100 }),
);
