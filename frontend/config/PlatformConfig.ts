import type { ExpoConfig } from "expo/config";
import type { ConfigPlugin } from "expo/config-plugins";

/** A package's plugin by name, or one of ours as a function. */
export type Plugin = string | [name: string, options: unknown] | ConfigPlugin;

export type PlatformConfig = Pick<ExpoConfig, "ios" | "android"> & { plugins: Plugin[] };
