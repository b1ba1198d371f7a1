import { permissionStrings } from "./nativeStrings";
import type { PlatformConfig } from "./PlatformConfig";
import { withBackgroundLaunch } from "./withBackgroundLaunch";
import { withWidgetResources } from "../plugins/withWidgetResources";
import { APP_GROUP, APP_ID } from "../src/constants/appIds";

/** Apple's reason codes for what React Native, AsyncStorage and the file system read. */
const API_REASONS = {
  DiskSpace: "E174.1",
  FileTimestamp: "C617.1",
  SystemBootTime: "35F9.1",
  UserDefaults: "CA92.1",
};

/** All that our server keeps and can read: a message to support, and its reply address. */
const COLLECTED = ["CustomerSupport", "EmailAddress"];

export function iosConfig(server: URL): PlatformConfig {
  return {
    ios: {
      bundleIdentifier: APP_ID,
      appleTeamId: process.env.APPLE_TEAM_ID,
      buildNumber: process.env.BUILD_NUMBER ?? "1",
      // The first with StandBy, and with widgets that draw to their edges.
      deploymentTarget: "17.0",
      associatedDomains: [`applinks:${server.host}`],
      infoPlist: {
        ...permissionStrings("en"),
        // A phone's backup always holds the photos, so it must hold the records that name them.
        RCTAsyncStorageExcludeFromBackup: false,
      },
      entitlements: {
        // An App Group is a keychain group too.
        "com.apple.security.application-groups": [APP_GROUP],
        "com.apple.developer.icloud-container-identifiers": [`iCloud.${APP_ID}`],
        "com.apple.developer.icloud-services": ["CloudKit"],
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reason]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: [reason],
        })),
        NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
        })),
      },
    },
    plugins: [
      // Built with the iOS 27 SDK, an app that has no scenes dies at launch.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      withBackgroundLaunch,
      withWidgetResources,
      "@bacons/apple-targets",
    ],
  };
}
