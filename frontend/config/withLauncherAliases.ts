import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

import { MAIN_APP_ICON } from "../src/constants/appIcons";
import { launcherAlias } from "../src/constants/appIds";

const { Manifest } = AndroidConfig;

function isLauncher({ category = [] }: AndroidConfig.Manifest.ManifestIntentFilter): boolean {
  return category.some(({ $ }) => $["android:name"] === "android.intent.category.LAUNCHER");
}

/**
 * Changing the icon switches a component off, and its links with it. So every icon, the main one
 * too, is an alias that only launches, and the links stay on an activity that is always on.
 */
export const withLauncherAliases: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = Manifest.getMainApplicationOrThrow(mod.modResults);
    const activity = Manifest.getMainActivityOrThrow(mod.modResults);
    const filters = activity["intent-filter"] ?? [];
    const launching = filters.filter(isLauncher);
    if (launching.length === 0) return mod;

    const main = {
      "android:name": launcherAlias(MAIN_APP_ICON.name),
      "android:enabled": "true",
      "android:exported": "true",
      "android:targetActivity": activity.$["android:name"],
    } as const;
    const alternates = (application["activity-alias"] ?? []).map(({ $ }) => $);
    application["activity-alias"] = [main, ...alternates].map(($) => ({
      $,
      "intent-filter": launching,
    }));
    activity["intent-filter"] = filters.filter((filter) => !isLauncher(filter));
    return mod;
  });
