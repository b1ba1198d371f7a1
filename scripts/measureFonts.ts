// Writes the measurements that `fitText` works from. Run it after adding or changing a widget font.
import { readFile, writeFile } from "node:fs/promises";

import { chromium } from "@playwright/test";
import { format } from "prettier";

import { chromiumOptions } from "../e2e/support/chromium";
import { FONTS, SYSTEM_FONT } from "../frontend/src/domain/widget/fonts";

/** Latin with its accents, Greek, Cyrillic, Vietnamese, punctuation and the euro. */
const RANGES = [
  [0x20, 0x17f],
  [0x1a0, 0x1b0],
  [0x218, 0x21b],
  [0x386, 0x3ce],
  [0x400, 0x45f],
  [0x490, 0x491],
  [0x1ea0, 0x1ef9],
  [0x2013, 0x2026],
  [0x20ac, 0x20ac],
] as const;
const CHARACTERS = RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, index) => String.fromCharCode(first + index)),
).filter((character) => !/\p{C}/u.test(character));

/** Stands in for the phones' own fonts. It is a wide one, so what fits in it fits in theirs. */
const WIDE_FONT = 'local("DejaVu Sans")';

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();

async function measure(name: string, source: string): Promise<[string, unknown]> {
  const metrics = await page.evaluate(
    async (font) => {
      document.fonts.add(await new FontFace(font.name, font.source).load());
      // A character that the font lacks falls back to this one, and so measures nothing.
      const noSize = { sizeAdjust: "0%", display: "auto" } as const;
      document.fonts.add(await new FontFace("nothing", font.fallback, noSize).load());
      const pen = new OffscreenCanvas(1, 1).getContext("2d")!;
      pen.font = `1000px "${font.name}", nothing`;
      const characters = font.characters.filter((each) => pen.measureText(each).width > 1);
      // Any digit can take another's place from day to day, so each is given the ink of them all.
      const inks = characters.map((each) => pen.measureText(/\d/.test(each) ? "0123456789" : each));
      const digit = pen.measureText("7");
      return {
        ascent: digit.fontBoundingBoxAscent,
        descent: digit.fontBoundingBoxDescent,
        digitHeight: Math.round(digit.actualBoundingBoxAscent),
        xHeight: Math.round(pen.measureText("a").actualBoundingBoxAscent),
        characters: characters.join(""),
        advances: characters.map((each) => Math.ceil(pen.measureText(each).width)),
        tops: inks.map((ink) => Math.ceil(ink.actualBoundingBoxAscent)),
        bottoms: inks.map((ink) => Math.ceil(ink.actualBoundingBoxDescent)),
      };
    },
    { name, source, fallback: WIDE_FONT, characters: CHARACTERS },
  );
  return [name, metrics];
}

const measured = [];
for (const name of Object.values(FONTS)) {
  const file = new URL(`../frontend/assets/fonts/${name}.ttf`, import.meta.url);
  measured.push(await measure(name, `url(data:font/ttf;base64,${await readFile(file, "base64")})`));
}
measured.push(await measure(SYSTEM_FONT, WIDE_FONT));
await browser.close();
await writeFile(
  new URL("../frontend/src/domain/widget/text/fontMetrics.json", import.meta.url),
  await format(JSON.stringify(Object.fromEntries(measured)), { parser: "json", printWidth: 100 }),
);
