import { chromium } from "@playwright/test";

import { BrowserWorld } from "./BrowserWorld";
import { chromiumOptions } from "./chromium";
import { appUrl } from "./webBuild";

/** Browser phones outside a test, for benchmarks and screenshots. */
export async function withBrowserWorld<Result>(
  work: (world: BrowserWorld) => Promise<Result>,
): Promise<Result> {
  await appUrl();
  const browser = await chromium.launch(chromiumOptions());
  try {
    const world = await BrowserWorld.start(browser);
    return await work(world).finally(() => world.close());
  } finally {
    await browser.close();
  }
}
