// SLOT android
import { APP_ID } from "../src/constants/appIds";
import type { PlatformConfig } from "./PlatformConfig";

export function androidConfig(_server: URL): PlatformConfig {
  return { android: { package: APP_ID }, plugins: [] };
}
