// SLOT android
import type { PlatformParts } from "../PlatformParts";

export function createPlatform(_serverUrl: string): PlatformParts {
  throw new Error("Android has no adapters");
}
