// npx tsx scripts/screenshot.ts [--couple apart|none] [--out FOLDER] ROUTE...
import { tmpdir } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";

import { type CoupleName, COUPLES } from "../dev/samples/couples";
import { withBrowserWorld } from "../e2e/support/withBrowserWorld";

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const ENTRANCE_MS = 1200;

const { values, positionals: routes } = parseArgs({
  allowPositionals: true,
  options: {
    couple: { type: "string", default: "day99" },
    out: { type: "string", default: tmpdir() },
  },
});
const couple = values.couple === "none" ? undefined : (values.couple as CoupleName);
if (couple && !(couple in COUPLES)) {
  throw new Error(`--couple must be none, or one of ${Object.keys(COUPLES).join(", ")}`);
}

await withBrowserWorld(async (world) => {
  const phone = await world.phone({ couple, notifications: couple ? "granted" : "unasked" });
  for (const route of routes) {
    await phone.open(route);
    for (const viewport of VIEWPORTS) {
      const name = route.slice(1).replace(/\W+/g, "-") || "home";
      const path = join(values.out, `${name}-${viewport.width}.png`);
      await phone.page.setViewportSize(viewport);
      await phone.page.waitForTimeout(ENTRANCE_MS);
      await phone.page.screenshot({ path });
      console.log(path);
    }
  }
  for (const error of [...world.faults, ...(await phone.inspect()).errors]) console.error(error);
});
