import { cp, readdir, rm } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";

import type { PhonePlatform } from "@/services/Device";

import { REPO, run, sourceFiles } from "./run";

export const SERVER_HOST = "sincewe.example.com";

export interface Library {
  sourceDir: string;
}

export interface Autolinking {
  resolve: { modules: { projects: Library[] }[]; configuration?: { buildFromSource?: string[] } };
  "react-native-config": { dependencies: Record<string, { platforms: { android?: Library } }> };
}

const EXPO = createRequire(import.meta.url).resolve("expo/bin/cli");
const SETTINGS = {
  EXPO_PUBLIC_SERVER_URL: `https://${SERVER_HOST}`,
  EXPO_PUBLIC_DRIVE_API_KEY: "example-key",
  EXPO_OFFLINE: "1",
  EXPO_NO_DOTENV: "1",
  EXPO_NO_GIT_STATUS: "1",
  EXPO_NO_TELEMETRY: "1",
  NODE_ENV: "production",
} as const;

export function expo(
  args: string[],
  { cwd = join(REPO, "frontend"), env = {} } = {},
): Promise<string> {
  return run(process.execPath, [EXPO, ...args], {
    cwd,
    env: { ...process.env, ...SETTINGS, ...env },
  });
}

/** Exports the release bundle into `dist/`, and gives the paths of its files. */
export async function exportRelease(
  platform: PhonePlatform,
  ...flags: string[]
): Promise<string[]> {
  const folder = join(REPO, "dist/export", platform);
  await expo(["export", "--platform", platform, "--output-dir", folder, ...flags]);
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
}

/** Prebuilds a copy of `frontend/` in `dist/`, so that a developer's own native project is safe. */
export async function prebuild(platform: PhonePlatform): Promise<string> {
  const copy = join(REPO, "dist/prebuild", platform);
  await rm(copy, { recursive: true, force: true });
  for (const file of await sourceFiles("frontend", "tsconfig.base.json")) {
    await cp(join(REPO, file), join(copy, file));
  }
  const cwd = join(copy, "frontend");
  await expo(["prebuild", "--platform", platform, "--no-install"], { cwd });
  return cwd;
}

/** The native code that a build links: Expo's modules, or React Native's. */
export async function autolinking<Command extends keyof Autolinking>(
  command: Command,
  platform: PhonePlatform,
): Promise<Autolinking[Command]> {
  const words = ["expo-modules-autolinking", command, "--platform", platform, "--json"];
  const answer = await run("npx", ["--no", "--", ...words], { cwd: join(REPO, "frontend") });
  return JSON.parse(answer) as Autolinking[Command];
}
