import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./e2e/support/chromium";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  // A running Metro serves one browser at a time well.
  workers: process.env.APP_URL ? 1 : "50%",
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: chromiumOptions(), screenshot: "only-on-failure" },
});
