import type { Widget } from "react-native-android-widget";

import { PAGES } from "@sincewe/protocol/http";

import { UNWANTED_PERMISSIONS, withoutReporting } from "./androidPrivacy";
import type { PlatformConfig } from "./PlatformConfig";
import { withAndroidBuild } from "./withAndroidBuild";
import { withLauncherAliases } from "./withLauncherAliases";
import { MAIN_APP_ICON } from "../src/constants/appIcons";
import { ANDROID_WIDGETS, APP_ID } from "../src/constants/appIds";

const EVERY_WIDGET = {
  minWidth: "110dp",
  minHeight: "110dp",
  targetCellHeight: 2,
  resizeMode: "horizontal|vertical",
  // The least that Android allows. Each update also syncs.
  updatePeriodMillis: 30 * 60_000,
} as const;

const WIDGETS: Widget[] = [
  {
    ...EVERY_WIDGET,
    name: ANDROID_WIDGETS.counter,
    description: "Your photo and your days together.",
    previewImage: "./assets/widgets/counter.png",
    targetCellWidth: 2,
  },
  {
    ...EVERY_WIDGET,
    name: ANDROID_WIDGETS.countdown,
    description: "The days until your next date or milestone.",
    previewImage: "./assets/widgets/countdown.png",
    targetCellWidth: 2,
  },
  {
    ...EVERY_WIDGET,
    name: ANDROID_WIDGETS.notes,
    description: "The latest note from your partner.",
    previewImage: "./assets/widgets/notes.png",
    targetCellWidth: 4,
  },
];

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
      withLauncherAliases,
      withoutReporting,
      ["react-native-android-widget", { widgets: WIDGETS }],
    ],
  };
}
