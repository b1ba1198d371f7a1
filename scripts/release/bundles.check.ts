import { readFile } from "node:fs/promises";

import { beforeAll, describe, expect, test } from "vitest";

import { autolinking, expo, exportRelease, SERVER_HOST } from "./expo";

const FOREIGN = {
  ios: /\/adapters\/(android|drive)\/|react-native-android-widget/,
  android: /\/adapters\/ios\/|\/modules\/(cloud|store)-kit\/|apple-targets/,
};

test("a build with no server address stops and says so", async () => {
  await expect(expo(["export"], { env: { EXPO_PUBLIC_SERVER_URL: "" } })).rejects.toThrow(
    "Set EXPO_PUBLIC_SERVER_URL",
  );
});

describe.each(["ios", "android"] as const)("the %s release bundle", (platform) => {
  let sources: string[];
  let bytecode: Buffer;

  beforeAll(async () => {
    const files = await exportRelease(platform, "--source-maps");
    const bundle = String(files.find((file) => file.endsWith(".hbc")));
    bytecode = await readFile(bundle);
    ({ sources } = JSON.parse(await readFile(`${bundle}.map`, "utf8")) as { sources: string[] });
  });

  test("starts from the release entry, with its own platform's adapters", () => {
    expect(sources).toContain("/frontend/index.tsx");
    expect(sources).toContain(`/frontend/src/adapters/${platform}/index.ts`);
    expect(sources.filter((source) => FOREIGN[platform].test(source))).toEqual([]);
  });

  test("holds nothing from dev/, and no test", () => {
    const strays = /^\/(dev|e2e|bench|backend|scripts)\/|@sincewe\/dev|\.test\.tsx?$/;
    expect(sources.filter((source) => strays.test(source))).toEqual([]);
  });

  test("has no Reanimated, and links none of its native code", async () => {
    const { dependencies } = await autolinking("react-native-config", platform);
    const linked = Object.keys(dependencies);
    expect(linked).toContain("react-native-gesture-handler");
    const isReanimated = (name: string): boolean => /react-native-(reanimated|worklets)/.test(name);
    expect([...sources, ...linked].filter(isReanimated)).toEqual([]);
  });

  test("holds the server's address", () => {
    expect(bytecode.includes(`https://${SERVER_HOST}`)).toBe(true);
  });
});
