import type { Widget } from "react-native-android-widget";

import { PAGES } from "@sincewe/protocol/http";

import { UNWANTED_PERMISSIONS, withoutReporting } from "./androidPrivacy";
import { translator } from "./locales";
import { withDefaultStrings } from "./nativeStrings";
import type { PlatformConfig } from "./PlatformConfig";
import { WIDGET_GALLERY } from "./systemTexts";
import { withAndroidBuild } from "./withAndroidBuild";
import { withLauncherAliases } from "./withLauncherAliases";
import { MAIN_APP_ICON } from "../src/constants/appIcons";
import { ANDROID_WIDGETS, APP_ID } from "../src/constants/appIds";
import { WIDGET_KINDS } from "../src/domain/widget/kinds";

const WIDGETS = WIDGET_KINDS.map((kind): Widget => ({
  name: ANDROID_WIDGETS[kind],
  label: `@string/widget_${kind}_name`,
  description: translator("en")(WIDGET_GALLERY[kind].description),
  previewImage: `./assets/widgets/${kind}.png`,
  minWidth: "110dp",
  minHeight: "110dp",
  targetCellWidth: kind === "notes" ? 4 : 2,
  targetCellHeight: 2,
  resizeMode: "horizontal|vertical",
  // The least that Android allows. Each update also syncs.
  updatePeriodMillis: 30 * 60_000,
}));

export function androidConfig(server: URL): PlatformConfig {
  return {
    android: {
      package: APP_ID,
      versionCode: Number(process.env.BUILD_NUMBER ?? 1),
      // Keys don't survive the system's backup. A new phone restores from Drive instead.
      allowBackup: false,
      blockedPermissions: UNWANTED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `./assets/icons/${MAIN_APP_ICON.name}-adaptive.png`,
        monochromeImage: "./assets/icons/monochrome.png",
        backgroundColor: MAIN_APP_ICON.ground[1],
      },
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: { scheme: "https", host: server.hostname, path: PAGES.join },
        },
      ],
    },
    plugins: [
      withAndroidBuild,
      withDefaultStrings,
      withLauncherAliases,
      withoutReporting,
      ["react-native-android-widget", { widgets: WIDGETS }],
    ],
  };
}
