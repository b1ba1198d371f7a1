import { defineConfig } from "vitest/config";

import base from "../../vitest.config.ts";

const MINUTES = 60_000;

export default defineConfig({
  resolve: base.resolve,
  test: {
    include: ["scripts/release/*.check.ts"],
    // Each runs a bundler or a compiler, which takes every core.
    fileParallelism: false,
    testTimeout: 15 * MINUTES,
    hookTimeout: 15 * MINUTES,
  },
});
