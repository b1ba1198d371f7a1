import { test as base, expect } from "@playwright/test";

import { BrowserWorld } from "./BrowserWorld";

export { expect };
export { button } from "./locators";
export { photo } from "./photos";

export const test = base.extend<{ world: BrowserWorld }>({
  world: async ({ browser }, run) => {
    const world = await BrowserWorld.start(browser);
    await run(world);
    await world.close();
    expect(world.faults).toEqual([]);
  },
});
