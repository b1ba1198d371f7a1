// Draws every widget style with the app's own renderer: sheets to check by eye, the README's
// picture, and the previews in Android's widget picker. Given a locale, it draws only the sheets.
import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";

import { chromium, type Page } from "@playwright/test";
import { build } from "esbuild";
import sharp from "sharp";

import { FONTS } from "@/domain/widget/fonts";
import { WIDGET_KINDS } from "@/domain/widget/kinds";

import { LOCALE } from "./samples";
import { chromiumOptions } from "../../e2e/support/chromium";

const inRepo = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));
const [locale = LOCALE] = Intl.getCanonicalLocales(process.argv[2]);
const SHEETS = inRepo(`test-results/widget-sheets/${locale}`);
const SHOWCASE = inRepo("docs/images/widgets.jpg");
const PREVIEWS = inRepo("frontend/assets/widgets");

const { outputFiles } = await build({
  entryPoints: [inRepo("dev/sheet/page.tsx")],
  bundle: true,
  write: false,
  jsx: "automatic",
  alias: { "react-native": "react-native-web" },
  resolveExtensions: [".web.js", ".tsx", ".ts", ".js", ".json"],
  loader: { ".js": "jsx" },
  define: { global: "window" },
});

const browser = await chromium.launch(chromiumOptions());
try {
  const page = await browser.newPage({ deviceScaleFactor: 1.5 });
  // The page takes its locale from here, and the browser its choice of CJK font.
  await page.setContent(`<html lang="${locale}"></html>`);
  for (const font of Object.values(FONTS)) {
    const file = await readFile(inRepo(`frontend/assets/fonts/${font}.ttf`), "base64");
    await page.addStyleTag({
      content: `@font-face { font-family: ${font}; src: url(data:font/ttf;base64,${file}) }`,
    });
  }
  await page.addScriptTag({ content: outputFiles.map(({ text }) => text).join("") });
  await page.locator("#showcase").waitFor({ timeout: 120_000 });
  for (const sheet of await page.locator("[data-sheet]").all()) {
    const path = `${SHEETS}/${await sheet.getAttribute("data-sheet")}.png`;
    await sheet.screenshot({ path, timeout: 120_000 });
  }
  console.log(`Wrote ${SHEETS}`);
  if (!process.argv[2]) await writePictures(page);
} finally {
  await browser.close();
}

async function writePictures(page: Page): Promise<void> {
  const showcase = await page.locator("#showcase").screenshot({ timeout: 120_000 });
  await sharp(showcase)
    .jpeg({ quality: 88, mozjpeg: true, chromaSubsampling: "4:4:4" })
    .toFile(SHOWCASE);
  for (const name of WIDGET_KINDS) {
    const preview = await page.locator(`#${name}`).screenshot({ omitBackground: true });
    await sharp(preview).png({ compressionLevel: 9 }).toFile(`${PREVIEWS}/${name}.png`);
  }
  console.log(`Wrote ${SHOWCASE} and ${PREVIEWS}`);
}
