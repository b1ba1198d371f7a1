// Draws every icon and the splash from the mark: npx tsx frontend/scripts/renderIcons.ts
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import sharp from "sharp";

import { type Artwork, markSvg, plainMarkSvg } from "./markSvg";
import { ALTERNATE_APP_ICONS, MAIN_APP_ICON } from "../src/constants/appIcons";

const FOLDER = join(import.meta.dirname, "../assets/icons");
const PAGES_MARK = join(import.meta.dirname, "../../backend/public/mark.svg");
const ICON_SPAN = 104;

/** Android shows only the middle two thirds of an adaptive icon. */
const ADAPTIVE_SPAN = ICON_SPAN * 1.5;

async function render(name: string, pixels: number, artwork: Artwork): Promise<void> {
  const image = sharp(Buffer.from(markSvg(artwork, pixels)));
  // The App Store refuses an icon that has an alpha channel.
  const finished = artwork.ground ? image.removeAlpha() : image;
  await finished.png({ compressionLevel: 9 }).toFile(join(FOLDER, `${name}.png`));
}

await mkdir(FOLDER, { recursive: true });

for (const icon of [MAIN_APP_ICON, ...ALTERNATE_APP_ICONS]) {
  await render(icon.name, 1024, { ...icon, span: ICON_SPAN });
  await render(`${icon.name}-adaptive`, 432, { ...icon, span: ADAPTIVE_SPAN });
}
await render("monochrome", 432, { thread: "white", span: ADAPTIVE_SPAN, flatWidth: 5 });
await render("notification", 96, { thread: "white", span: 124, flatWidth: 8 });
await render("splash", 768, { thread: MAIN_APP_ICON.thread, span: 144 });
await render("favicon", 96, { ...MAIN_APP_ICON, span: ICON_SPAN, flatWidth: 7 });
await writeFile(PAGES_MARK, plainMarkSvg(MAIN_APP_ICON.thread));
