// Takes the README's picture: five screens of a paired couple's phone, side by side.
import { fileURLToPath } from "node:url";

import sharp from "sharp";

import { button } from "../e2e/support/locators";
import { phonesOnNotes, writeNote } from "../e2e/support/notes";
import { photo } from "../e2e/support/photos";
import { withBrowserWorld } from "../e2e/support/withBrowserWorld";

const PICTURE = fileURLToPath(new URL("../docs/images/app.jpg", import.meta.url));
const SIZE = { width: 1800, height: 800 };
const SCREEN = { width: 312, height: 675, pitch: 348, left: 48, top: 62 };
const ROUTES = ["/", "/dates", "/notes", "/studio", "/card?key=year_2"];
const ENTRANCE_MS = 2500;

const screens = await withBrowserWorld(async (world) => {
  const { alex, sam } = await phonesOnNotes(world, {
    now: "2026-06-15 09:41",
    plus: "lifetime",
    notch: true,
    deviceScaleFactor: 2,
    counter: {
      days: 968,
      photos: 1,
      widget: { style: "polaroid", caption: "Same sky" },
      dates: [
        { title: "Lisbon, at last", date: "2026-06-27", kind: "countdown" },
        { title: "Sam's birthday", date: "1996-09-01", kind: "birthday" },
        { title: "First kiss", date: "2023-11-04" },
      ],
    },
  });
  await writeNote(sam, "Good morning, you");
  await alex.pick(button(alex, "Pick a photo"), await photo(1, 1200, 800));
  await button(alex, "Send photo").click();
  await writeNote(alex, "Found our bench");
  await alex.open("/");
  await writeNote(sam, "Twelve more sleeps");
  await button(alex, /^New note from Sam: Twelve/).waitFor();

  const taken: Buffer[] = [];
  for (const route of ROUTES) {
    await alex.open(route);
    await alex.page.waitForTimeout(ENTRANCE_MS);
    taken.push(
      await sharp(await alex.page.screenshot())
        .resize(SCREEN.width)
        .toBuffer(),
    );
  }
  return taken;
});

const phones = screens.map((png, index) => {
  const { width, height, pitch, left, top } = SCREEN;
  const body = `x="-7" y="-7" width="${width + 14}" height="${height + 14}" rx="48"`;
  return `<g transform="translate(${left + index * pitch} ${top})">
    <rect ${body} fill="#5a1a2c" opacity="0.35" transform="translate(0 14)" filter="url(#blur)"/>
    <rect ${body} fill="#0d0c10" stroke="#45414b" stroke-width="2"/>
    <image width="${width}" height="${height}" clip-path="url(#screen)"
      href="data:image/png;base64,${png.toString("base64")}"/>
  </g>`;
});

const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE.width}" height="${SIZE.height}">
  <linearGradient id="ground" x2="1" y2="1">
    <stop stop-color="#ffe8d9"/><stop offset="1" stop-color="#eea5b3"/>
  </linearGradient>
  <filter id="blur" x="-30%" width="160%"><feGaussianBlur stdDeviation="16"/></filter>
  <clipPath id="screen"><rect width="${SCREEN.width}" height="${SCREEN.height}" rx="41"/></clipPath>
  <rect width="100%" height="100%" fill="url(#ground)"/>
  <path d="M0 500C140 400 260 580 400 525S620 340 740 378S1000 600 1140 500S1340 310 1440 350S1700 470 1800 368"
    fill="none" stroke="#e63946" stroke-width="3"/>
  ${phones.join("")}
</svg>`;

await sharp(Buffer.from(svg))
  .jpeg({ quality: 88, mozjpeg: true, chromaSubsampling: "4:4:4" })
  .toFile(PICTURE);
console.log(`Wrote ${PICTURE}`);
