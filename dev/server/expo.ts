import { type ChildProcess, spawn } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

const EXPO = createRequire(import.meta.url).resolve("expo/bin/cli");
export const DEV_PROJECT = fileURLToPath(new URL("..", import.meta.url));

/** Expo calls nobody, and opens no browser or debugger. */
const QUIET = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
};

export function runExpo(
  project: string,
  args: string[],
  env: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [EXPO, ...args], {
    cwd: project,
    env: { ...process.env, ...QUIET, ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
}
