// npx tsx scripts/languageTour.ts LOCALE [FOLDER]: pictures each screen and sheet on a small phone.
import { tmpdir } from "node:os";
import { join } from "node:path";

import { misfitsOn } from "../e2e/support/pageText";
import type { Phone } from "../e2e/support/phone";
import {
  newReader,
  TOUR_COUPLE,
  tourOnboarding,
  tourPairing,
  tourScreens,
  tourWriting,
} from "../e2e/support/tour";
import { withBrowserWorld } from "../e2e/support/withBrowserWorld";

const [locale = "en-US", folder = join(tmpdir(), locale)] = process.argv.slice(2);
/** As narrow as the smallest phone, and tall enough to show what it would scroll to. */
const display = { locale, viewport: { width: 320, height: 1000 } };
let count = 0;

async function picture(phone: Phone, name: string): Promise<void> {
  const path = join(folder, `${String((count += 1)).padStart(2, "0")}-${name}.png`);
  await phone.page.screenshot({ path });
  console.log(path, ...(await misfitsOn(phone)).map((text) => `\n  doesn't fit: ${text}`));
}

await withBrowserWorld(async (world) => {
  await tourOnboarding(await newReader(world, display, picture));
  const options = { ...display, notifications: "granted" } as const;
  const inviter = await newReader(world, { ...options, ...TOUR_COUPLE }, picture);
  await tourPairing(inviter, await newReader(world, options, picture));
  await tourWriting(inviter);
  await tourScreens(inviter);
  for (const screen of ["home", "lock"] as const) {
    await inviter.phone.show(screen);
    await inviter.look(`widgets-${screen}`);
  }
});
